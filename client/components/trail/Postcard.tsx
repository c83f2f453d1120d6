import { LANDMARK_SIZE } from "@family-trail/core/trail";
import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { Painting } from "./art/Painting";
import { settingOf, type SceneryId } from "./art/sceneries";
import { paintPostcard } from "./art/scenes";
import { useMeasuredSize } from "./useMeasuredSize";

interface PostcardProps {
  scenery: SceneryId;
  seed: string;
  height: number;
  /** Paves the way to the destination in gold. */
  finished?: boolean;
}

const UNITS_HIGH = LANDMARK_SIZE.height + 10;

/** A still picture of a goal's destination, as wide as its place allows. */
export const Postcard = memo(function Postcard({
  scenery,
  seed,
  height,
  finished = false,
}: PostcardProps) {
  const night = usePalette().isDark;
  const [size, onLayout] = useMeasuredSize();
  const scale = height / UNITS_HIGH;
  const width = (size?.width ?? 0) / scale;
  const drawing = useMemo(() => {
    const setting = settingOf(scenery, seed, { index: 0, isLast: true });
    return width > 0 && paintPostcard(setting, seed, { width, height: UNITS_HIGH }, finished);
  }, [finished, scenery, seed, width]);
  return (
    <View onLayout={onLayout} style={[styles.frame, { height }]}>
      {drawing && (
        <Painting drawing={drawing} night={night} width={width} height={UNITS_HIGH} scale={scale} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignSelf: "stretch", overflow: "hidden" },
});
