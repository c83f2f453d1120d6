import {
  cameraOn,
  stretchesNear,
  stretchHolding,
  skyTop,
  walkerOnTrail,
  type TrailFrame,
} from "@family-trail/core/trail";
import {
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { shallowEqual } from "react-redux";

/** Stretches are drawn this many drawing units before they scroll into view. */
const DRAW_AHEAD = 330;
/** The walker is brought back into view when it comes this close to an edge. */
const EDGE = 60;

/** Scrolls the full trail, and tells which stretches are near enough to draw. */
export function useCamera(frame: TrailFrame, viewPoints: number, done: number) {
  const calm = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const { scale } = frame;
  const viewHeight = viewPoints / scale;
  const walkerY = walkerOnTrail(frame, done).y;

  const sightFrom = (top: number, margin = DRAW_AHEAD) => ({
    ...stretchesNear(frame, top, viewHeight, margin),
    middle: stretchesNear(frame, top + viewHeight / 2, 0, 0).from,
    walkerInView: walkerY > top && walkerY < top + viewHeight,
  });

  const [opening] = useState(() => cameraOn(frame, viewHeight, done));
  const top = useRef(opening);
  // The first frame draws only what shows.
  const [sight, setSight] = useState(() => sightFrom(opening, -1));

  const asked = useRef(sight);

  function look(from: number) {
    top.current = from;
    const next = sightFrom(from);
    if (shallowEqual(asked.current, next)) return;
    asked.current = next;
    // In a transition, so that drawing a stretch gives way to the frames of a scroll.
    startTransition(() => setSight(next));
  }

  function moveTo(to: number, glide: boolean) {
    const animated = glide && !calm && Math.abs(to - top.current) < frame.height * 1.5;
    scrollRef.current?.scrollTo({ y: to * scale, animated });
    if (!animated) look(to);
  }

  const showWalker = (glide = true) => moveTo(cameraOn(frame, viewHeight, done), glide);

  // Opening, turning the tablet or editing steps lays the trail out anew.
  const settle = useEffectEvent(() => showWalker(false));
  useLayoutEffect(() => settle(), [frame]);

  const follow = useEffectEvent(() => {
    const landmarkTop = skyTop(frame, stretchHolding(frame.total, done).index);
    const fromTop = walkerY - top.current;
    const wantsLandmark =
      cameraOn(frame, viewHeight, done) === landmarkTop && top.current > landmarkTop;
    if (wantsLandmark || fromTop < EDGE * 2 || fromTop > viewHeight - EDGE * 1.5) showWalker();
  });
  useEffect(() => follow(), [done]);

  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    look(event.nativeEvent.contentOffset.y / scale);

  const showStretch = (index: number) => moveTo(skyTop(frame, index), false);

  return { scrollRef, opening: opening * scale, sight, onScroll, showWalker, showStretch };
}
