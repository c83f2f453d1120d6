import type { Member } from "@family-trail/core";
import type { Keepsake } from "@family-trail/core/album";
import { lookOf } from "@family-trail/core/trail";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Drawing } from "@/components/trail/art/drawing";
import { paintMapVista } from "@/components/trail/art/map";
import { Painting } from "@/components/trail/art/Painting";
import { LANDS } from "@/components/trail/art/sceneries";
import { paintVista } from "@/components/trail/art/scenes";
import { SKIES } from "@/components/trail/art/sky";
import { useMeasuredSize } from "@/components/trail/useMeasuredSize";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

export type Place = Pick<Keepsake, "land" | "landmark">;

interface LandViewProps {
  member: Member;
  place?: Place;
  /** Stands in front, beside the landmark. */
  children?: ReactNode;
}

const HEIGHT = 196;
const HORIZON = 122;
const HOME: Place = { land: "meadow", landmark: "treehouse" };

function paintPlace(member: Member, { land, landmark }: Place, width: number): Drawing {
  const size = { width, height: HEIGHT };
  if (lookOf(member) === "map") return paintMapVista(member.id, size, member.color, false);
  const setting = { land: LANDS[land], sky: SKIES[LANDS[land].sky], landmark };
  const site = { x: width * 0.8, y: HORIZON + 16, size: Math.min(width / 470, 0.8) };
  return paintVista(setting, member.id, { ...size, horizon: HORIZON, landmark: site });
}

/** A wide picture of a place on a trail, in the member's look. */
export function LandView({ member, place: { land, landmark } = HOME, children }: LandViewProps) {
  const palette = usePalette();
  const [size, onLayout] = useMeasuredSize();
  const width = size?.width ?? 0;
  const drawing = useMemo(
    () => width > 0 && paintPlace(member, { land, landmark }, width),
    [member, land, landmark, width],
  );
  return (
    <View onLayout={onLayout} style={[styles.frame, { backgroundColor: palette.muted }]}>
      {drawing && (
        <Painting
          drawing={drawing}
          night={palette.isDark}
          width={width}
          height={HEIGHT}
          scale={1}
        />
      )}
      <View style={styles.foreground}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, overflow: "hidden", borderRadius: radii.lg },
  foreground: {
    flex: 1,
    width: "76%",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: spacing.sm,
  },
});
