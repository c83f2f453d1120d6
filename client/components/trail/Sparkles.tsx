import { cycled, seededDice, type Point } from "@family-trail/core/trail";
import { memo, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useReducedMotion } from "react-native-reanimated";
import { INK } from "./art/colour";
import { motion } from "./motion";

interface SparklesProps {
  /** Where they burst from, and how far they fly, in points. */
  from: Point;
  reach: number;
  count: number;
  duration: number;
  testID: string;
}

interface FleckProps {
  index: number;
  reach: number;
  duration: number;
}

const COLOURS = [INK.gold, INK.white, INK.pink, "#5eead4", INK.violet, INK.red] as const;
const GOLDEN_ANGLE = 2.4;
const POSES = 12;

const Fleck = memo(function Fleck({ index, reach, duration }: FleckProps) {
  const calm = useReducedMotion();
  const dice = seededDice(`fleck/${index}`);
  const distance = reach * dice(0.45, 1);
  const [dx, dy] = [
    Math.cos(index * GOLDEN_ANGLE) * distance,
    Math.sin(index * GOLDEN_ANGLE) * distance,
  ];
  const [size, spin] = [dice(6, 11), dice(-400, 400)];
  const flying = motion(duration, POSES, (time) => {
    // With reduced motion they only fade, each where it would have been.
    const t = calm ? 0.5 : time;
    const spread = 1 - (1 - t) ** 4;
    return {
      opacity: interpolate(time, [0, 0.08, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: dx * spread },
        { translateY: dy * spread + t * t * reach * 0.5 },
        { rotate: `${spin * t}deg` },
      ],
    };
  });
  const shape =
    index % 3 ? { height: size * 0.55, borderRadius: 1.5 } : { height: size, borderRadius: size };
  return (
    <Animated.View
      style={[
        styles.loose,
        shape,
        { width: size, backgroundColor: cycled(COLOURS, index) },
        flying,
      ]}
    />
  );
});

/** One soft burst of confetti, which then takes itself away. */
export function Sparkles({ from, reach, count, duration, testID }: SparklesProps) {
  const [over, setOver] = useState(false);
  useEffect(() => {
    const ending = setTimeout(() => setOver(true), duration);
    return () => clearTimeout(ending);
  }, [duration]);
  if (over) return null;
  return (
    <View aria-hidden testID={testID} style={[styles.loose, { start: from.x, top: from.y }]}>
      {Array.from({ length: count }, (_, index) => (
        <Fleck key={index} index={index} reach={reach} duration={duration} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  loose: { position: "absolute", pointerEvents: "none" },
});
