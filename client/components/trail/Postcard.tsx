import { LANDMARK_SIZE, stretchHolding } from "@family-trail/core/trail";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Companion } from "@/components/companions/Companion";
import { usePalette } from "@/hooks/usePalette";
import { paintMapVista } from "./art/map";
import { Painting } from "./art/Painting";
import { destinationSetting } from "./art/sceneries";
import { paintPostcard } from "./art/scenes";
import type { Trail } from "./useTrail";

interface PostcardProps {
  trail: Trail;
  width: number;
  height: number;
}

const UNITS_HIGH = LANDMARK_SIZE.height + 10;

/** A still picture of a finished trail's destination. */
export const Postcard = memo(function Postcard({ trail, ...points }: PostcardProps) {
  const { goalId, seed, scenery, look, color, destination } = trail;
  const night = usePalette().isDark;
  const scale = points.height / UNITS_HIGH;
  const size = useMemo(
    () => ({ width: points.width / scale, height: UNITS_HIGH }),
    [points.width, scale],
  );
  const drawing = useMemo(
    () =>
      look === "map"
        ? paintMapVista(seed, size, color, true)
        : paintPostcard(
            destinationSetting({ goalId, seed, scenery }, stretchHolding(destination)),
            seed,
            size,
            true,
          ),
    [color, destination, goalId, look, scenery, seed, size],
  );
  return (
    <View style={[styles.frame, points]}>
      <Painting drawing={drawing} night={night} scale={scale} {...size} />
      {look === "storybook" && (
        <Companion memberId={trail.childId} pose="glad" size={points.height / 2} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { justifyContent: "flex-end", overflow: "hidden" },
});
