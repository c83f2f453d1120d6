import { lookOf } from "@family-trail/core/trail";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GroupHeading } from "@/components/today/GroupHeading";
import { type Row, rowKey } from "@/components/today/useRow";
import { useViewer } from "@/hooks/useFamily";
import { useTextScale } from "@/hooks/useTextScale";
import { TILE_GAP, tilesIn } from "./layout";
import { StepLine } from "./StepLine";
import { StepTile } from "./StepTile";

type DrawSteps = (rows: Row[], heading?: { title: string; picture: string }) => ReactElement[];

/** Turns rows into a list's items: lines of picture tiles, or plain rows for the older look. */
export function useDrawSteps(columnWidth: number): DrawSteps {
  const hasPictures = lookOf(useViewer()) === "storybook";
  const tiles = tilesIn(columnWidth, useTextScale());

  const asTiles = (rows: Row[]) =>
    Array.from({ length: Math.ceil(rows.length / tiles.count) }, (_, line) =>
      rows.slice(line * tiles.count, (line + 1) * tiles.count),
    ).map((inLine) => (
      <View key={inLine.map(rowKey).join()} style={styles.line}>
        {inLine.map((row) => (
          <StepTile key={rowKey(row)} row={row} width={tiles.width} />
        ))}
      </View>
    ));

  return (rows, heading) => {
    const items = hasPictures
      ? asTiles(rows)
      : rows.map((row) => <StepLine key={rowKey(row)} row={row} />);
    if (!heading || rows.length === 0) return items;
    const picture = hasPictures ? heading.picture : undefined;
    return [<GroupHeading key={heading.title} title={heading.title} picture={picture} />, ...items];
  };
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: TILE_GAP },
});
