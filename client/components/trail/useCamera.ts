import {
  cameraOn,
  clampTo,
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

/** How far beyond the view scenes are drawn. Most visits never scroll, and need only what shows. */
const DRAW_AHEAD = { still: -1, scrolled: 150 };
const GLIDE_MS = 600;
/** The walker is brought back into view when its feet come this close to an edge. */
const EDGE = { top: 150, bottom: 62 };

/** Scrolls the full trail, and tells which scenes are near enough to draw. */
export function useCamera(frame: TrailFrame, place: number) {
  const calm = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const { scale, width, height } = frame;
  const whole = useMemo(() => trailHeight(frame), [frame]);
  const walkerY = useMemo(() => standOnTrail(frame, place).y, [frame, place]);

  const [opening] = useState(() => cameraOn(frame, place));
  const [contentOffset] = useState({ x: 0, y: (opening + whole) * scale });
  const top = useRef(opening);
  const glideEnds = useRef(0);

  /** What shows at `to`, and on the way there. */
  function sightOf(to: number, margin: number, from = to) {
    const middle = sceneIndexAt(frame, to + Math.min(height, STRETCH_HEIGHT) / 2);
    // Both neighbours, so that a scroll renders once for each scene that it passes.
    const beside = margin > 0 ? 1 : 0;
    return {
      from: clampTo(middle - beside, 0, sceneIndexAt(frame, Math.max(from, to) + height + margin)),
      middle,
      to: Math.max(middle + beside, sceneIndexAt(frame, Math.min(from, to) - margin)),
      walkerInView: walkerY > to && walkerY < to + height,
    };
  }

  const [sight, setSight] = useState(() => sightOf(opening, DRAW_AHEAD.still));
  const asked = useRef(sight);

  function show(next: typeof sight) {
    if (shallowEqual(asked.current, next)) return;
    asked.current = next;
    // In a transition, so that drawing a scene gives way to the frames of a scroll.
    startTransition(() => setSight(next));
  }

  function moveTo(to: number, glide: boolean, margin = DRAW_AHEAD.still) {
    const animated = glide && !calm && Math.abs(to - top.current) < STRETCH_HEIGHT * 1.5;
    if (!animated) top.current = to;
    glideEnds.current = animated ? performance.now() + GLIDE_MS : 0;
    scrollRef.current?.scrollTo({ y: (to + whole) * scale, animated });
    show(sightOf(to, margin, top.current));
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
    else show({ ...asked.current, walkerInView: true });
  });
  useEffect(() => follow(), [place, whole]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const to = nativeEvent.contentOffset.y / scale - whole;
    if (Math.abs(to - top.current) < 2) return;
    top.current = to;
    if (performance.now() > glideEnds.current) show(sightOf(to, DRAW_AHEAD.scrolled));
  }

  const showScene = (index: number) => moveTo(skyTop(frame, index), false, DRAW_AHEAD.scrolled);

  return { scrollRef, contentOffset, whole, sight, onScroll, showWalker, showScene };
}
