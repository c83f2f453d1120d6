import { type ReactElement, useRef } from "react";
import { FlatList, type ListRenderItemInfo, StyleSheet } from "react-native";
import { IDLE_MS, useWhileIdle } from "./idleness";
import { TILE_GAP } from "./layout";

interface ColumnListProps {
  /** Each has a key. Only those near the screen are mounted. */
  items: ReactElement[];
}

const keyOf = (item: ReactElement) => item.key ?? "";
const drawItem = ({ item }: ListRenderItemInfo<ReactElement>) => item;

/** The part of a child's column that scrolls. Left alone, it returns to its top. */
export function ColumnList({ items }: ColumnListProps) {
  const list = useRef<FlatList<ReactElement>>(null);
  useWhileIdle(IDLE_MS.tidy, () => list.current?.scrollToOffset({ offset: 0, animated: false }));
  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={drawItem}
      initialNumToRender={12}
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.items}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  items: { gap: TILE_GAP, paddingBottom: TILE_GAP },
});
