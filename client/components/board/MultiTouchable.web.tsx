import { useRef } from "react";
import type { GestureResponderEvent } from "react-native";
import { Touchable } from "@/components/ui";
import { type MultiTouchableProps, TAP } from "./MultiTouchable.types";

let severalFingers = false;
addEventListener("touchstart", ({ touches }) => (severalFingers = touches.length > 1), true);

/** Fingers that land or lift together are all listed in each other's events. */
function fingerOf({ nativeEvent: { changedTouches, target }, timeStamp }: GestureResponderEvent) {
  const own = Array.from(changedTouches).find((touch) => touch.target === target);
  return { x: own?.pageX ?? NaN, y: own?.pageY ?? NaN, at: timeStamp };
}

/** A browser sends no click once a second finger has been down, so those taps are read here. */
export function MultiTouchable(props: MultiTouchableProps) {
  const landed = useRef({ x: NaN, y: NaN, at: NaN });

  function lift(event: GestureResponderEvent) {
    const [from, to] = [landed.current, fingerOf(event)];
    const isTap =
      Math.hypot(to.x - from.x, to.y - from.y) <= TAP.maxDistance && to.at - from.at <= TAP.maxMs;
    if (!severalFingers || !isTap || props.disabled) return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Touchable
      {...props}
      onTouchStart={(event) => void (landed.current = fingerOf(event))}
      onTouchEnd={lift}
    />
  );
}
