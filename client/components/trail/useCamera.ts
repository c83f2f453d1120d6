import {
  cameraOn,
  sceneHolding,
  sceneIndexAt,
  skyTop,
  standOnTrail,
  STRETCH_HEIGHT,
  trailHeight,
  type TrailFrame,
} from "@family-trail/core/trail";
import {
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { shallowEqual } from "react-redux";

/** Scenes are drawn this many drawing units before they scroll into view. */
const DRAW_AHEAD = 330;
/** The walker is brought back into view when its feet come this close to an edge. */
const EDGE = { top: 150, bottom: 62 };

/** Scrolls the full trail, and tells which scenes are near enough to draw. */
export function useCamera(frame: TrailFrame, place: number) {
  const calm = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const { scale, width, height } = frame;
  const whole = useMemo(() => trailHeight(frame), [frame]);
  const walkerY = useMemo(() => standOnTrail(frame, place).y, [frame, place]);

  const sightFrom = (top: number, margin = DRAW_AHEAD) => ({
    from: sceneIndexAt(frame, top + height + margin),
    middle: sceneIndexAt(frame, top + Math.min(height, STRETCH_HEIGHT) / 2),
    to: sceneIndexAt(frame, top - margin),
    walkerInView: walkerY > top && walkerY < top + height,
  });

  const [opening] = useState(() => cameraOn(frame, place));
  const [contentOffset] = useState({ x: 0, y: (opening + whole) * scale });
  const top = useRef(opening);
  // The first frame draws only what shows.
  const [sight, setSight] = useState(() => sightFrom(opening, -1));
  const asked = useRef(sight);

  function look(from: number) {
    top.current = from;
    const next = sightFrom(from);
    if (shallowEqual(asked.current, next)) return;
    asked.current = next;
    // In a transition, so that drawing a scene gives way to the frames of a scroll.
    startTransition(() => setSight(next));
  }

  function moveTo(to: number, glide: boolean) {
    const animated = glide && !calm && Math.abs(to - top.current) < STRETCH_HEIGHT * 1.5;
    scrollRef.current?.scrollTo({ y: (to + whole) * scale, animated });
    if (!animated) look(to);
  }

  const showWalker = (glide = true) => moveTo(cameraOn(frame, place), glide);

  // The trail grows and shrinks at its top, which is where a scroll view counts from.
  const holdStill = useEffectEvent(() => moveTo(Math.max(top.current, -whole), false));
  useLayoutEffect(() => holdStill(), [whole]);

  const settle = useEffectEvent(() => showWalker(false));
  useLayoutEffect(() => settle(), [scale, width, height]);

  const follow = useEffectEvent(() => {
    const landmarkTop = skyTop(frame, sceneHolding(frame, place).index);
    const fromTop = walkerY - top.current;
    const wantsLandmark = cameraOn(frame, place) === landmarkTop && top.current > landmarkTop;
    if (wantsLandmark || fromTop < EDGE.top || fromTop > height - EDGE.bottom) showWalker();
  });
  useEffect(() => follow(), [place, whole]);

  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    look(event.nativeEvent.contentOffset.y / scale - whole);

  const showScene = (index: number) => moveTo(skyTop(frame, index), false);

  return { scrollRef, contentOffset, whole, sight, onScroll, showWalker, showScene };
}
