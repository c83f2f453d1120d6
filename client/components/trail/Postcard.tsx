import { isAtLandmark, LANDMARK_SIZE, stretchHolding } from "@family-trail/core/trail";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { Painting } from "./art/Painting";
import { settingOf } from "./art/sceneries";
import { paintPostcard } from "./art/scenes";
import { useMeasuredSize } from "./useMeasuredSize";
import type { Trail } from "./useTrail";

interface PostcardProps {
  trail: Trail;
  height: number;
}

const UNITS_HIGH = LANDMARK_SIZE.height + 10;

/** A still picture of the walker's landmark, as wide as its place allows. A reached one's way is gold. */
export const Postcard = memo(function Postcard({ trail, height }: PostcardProps) {
  const { goalId, scenery, done, total } = trail;
  const night = usePalette().isDark;
  const [size, onLayout] = useMeasuredSize();
  const scale = height / UNITS_HIGH;
  const width = (size?.width ?? 0) / scale;
  const { index, isLast } = stretchHolding(total, done);
  const reached = isAtLandmark(total, done);
  const setting = useMemo(
    () => settingOf(scenery, goalId, { index, isLast }),
    [goalId, index, isLast, scenery],
  );
  const drawing = useMemo(
    () => width > 0 && paintPostcard(setting, goalId, { width, height: UNITS_HIGH }, reached),
    [goalId, reached, setting, width],
  );
  return (
    <View
      testID={`postcard-${setting.landmark}`}
      onLayout={onLayout}
      style={[styles.frame, { height }]}
    >
      {drawing && (
        <Painting drawing={drawing} night={night} width={width} height={UNITS_HIGH} scale={scale} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignSelf: "stretch", overflow: "hidden" },
});
