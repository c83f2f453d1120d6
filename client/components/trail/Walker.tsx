import { WALKER_RADIUS, type Point } from "@family-trail/core/trail";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { MemberAvatar } from "@/components/ui";
import { radii } from "@/constants/theme";
import { INK } from "./art/colour";
import { LONGEST_WALK, type Walk } from "./useWalk";

interface WalkerProps {
  memberId: string;
  walk: Walk;
  done: number;
  /** Where the head is at a place, in drawing units. */
  locate: (place: number) => Point;
  scale: number;
  /** What a screen reader says of it. Leave out where its card speaks for it. */
  label?: string;
}

const HOP_HEIGHT = 22;

/** The child's avatar, as a pin over its stone. */
export function Walker({
  memberId,
  walk: { place, opacity },
  done,
  locate,
  scale,
  label,
}: WalkerProps) {
  const radius = WALKER_RADIUS * scale;
  const places = Array.from({ length: LONGEST_WALK * 2 + 1 }, (_, n) => done - LONGEST_WALK + n);
  const heads = places.map(locate);
  const xs = heads.map(({ x }) => x * scale - radius);
  const ys = heads.map(({ y }) => y * scale - radius);

  const moving = useAnimatedStyle(() => {
    const at = place.get();
    const air = Math.abs(Math.sin(at * Math.PI));
    return {
      opacity: opacity.get(),
      transform: [
        // Gives the walker a layer of its own in a browser, so a hop repaints no scenery.
        { perspective: 1000 },
        { translateX: interpolate(at, places, xs, "clamp") },
        { translateY: interpolate(at, places, ys, "clamp") - air * HOP_HEIGHT * scale },
        { scaleY: 1 + air * 0.08 },
      ],
    };
  });

  const tip = radius * 0.7;
  return (
    <Animated.View
      accessible={!!label}
      role="img"
      aria-label={label}
      testID="walker"
      style={[styles.walker, { width: radius * 2, height: radius * 2 }, moving]}
    >
      <View style={[styles.pointer, { width: tip, height: tip, bottom: -tip * 0.22 }]} />
      <MemberAvatar memberId={memberId} size={radius * 1.7} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  walker: {
    position: "absolute",
    top: 0,
    start: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: INK.white,
    boxShadow: `0 2px 6px ${INK.shadow}55`,
    pointerEvents: "none",
  },
  pointer: {
    position: "absolute",
    borderRadius: 2,
    backgroundColor: INK.white,
    transform: [{ rotate: "45deg" }],
  },
});
