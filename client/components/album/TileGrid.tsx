import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import { useTextScale } from "@/hooks/useTextScale";

/** With its gap. The longest name of a keepsake or a companion fits this on one line. */
const NARROWEST_TILE = 92;
export const MOST_COLUMNS = 4;

/** Three on a phone, fewer with large text and more on a tablet. */
export function useTileColumns(): number {
  const room = Math.min(useWindowDimensions().width, sizes.column) - spacing.gutter * 2;
  const fitting = Math.floor(
    (room + spacing.gutter) / (NARROWEST_TILE * Math.max(1, useTextScale())),
  );
  return Math.max(1, Math.min(fitting, room < sizes.column * 0.7 ? 3 : MOST_COLUMNS));
}

/** Tiles of one width, in rows that are each as high as their highest. */
export function TileGrid({ children, ...group }: ViewProps & { children: ReactElement[] }) {
  // Rounded down, or the last tile of a row can wrap for want of a hundredth of a point.
  const width = `${Math.floor(1000 / useTileColumns()) / 10}%` as const;
  return (
    <View {...group} style={styles.grid}>
      {children.map((tile) => (
        <View key={tile.key} style={[styles.cell, { width }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
