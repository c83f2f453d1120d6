import { type ReactElement, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";
import { ElementList } from "@/components/ui/ElementList";
import { IDLE_MS, useWhileIdle } from "./idleness";
import { TILE_GAP } from "./layout";

interface ColumnListProps {
  /** Each has a key. Only those near the screen are mounted. */
  items: ReactElement[];
}

/** The part of a child's column that scrolls. Left alone, it returns to its top. */
export function ColumnList({ items }: ColumnListProps) {
  const list = useRef<FlatList<ReactElement>>(null);
  useWhileIdle(IDLE_MS.tidy, () => list.current?.scrollToOffset({ offset: 0, animated: false }));
  return (
    <ElementList
      ref={list}
      tabIndex={0}
      items={items}
      firstCount={9}
      gap={TILE_GAP}
      style={styles.list}
      contentContainerStyle={styles.items}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  items: { paddingBottom: TILE_GAP },
});
