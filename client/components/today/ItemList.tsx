import { type ReactElement, useRef } from "react";
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from "react-native";
import { useBottomClearance } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import type { Opening } from "./useOpening";

interface ItemListProps {
  /** Each has a key. Only those near the screen are mounted. */
  items: ReactElement[];
  /** Items above the place where the list opens. */
  passed?: ReactElement[];
  opening: Opening;
}

export const ITEM_GAP = 6;

const keyOf = (item: ReactElement) => item.key ?? "";

const drawItem = ({ item }: ListRenderItemInfo<ReactElement>) => item;

export function ItemList({ items, passed = [], opening }: ItemListProps) {
  const list = useRef<FlatList<ReactElement>>(null);
  // "Back to today" floats above the tab bar.
  const paddingBottom = useBottomClearance() + sizes.touch;
  function openBelow(offset: number) {
    if (!opening.isUsed()) list.current?.scrollToOffset({ offset, animated: false });
  }
  return (
    <FlatList
      ref={list}
      testID="day-list"
      data={items}
      keyExtractor={keyOf}
      renderItem={drawItem}
      ListHeaderComponent={
        <View
          onLayout={(event) => openBelow(event.nativeEvent.layout.height)}
          style={styles.passed}
        >
          {passed}
        </View>
      }
      initialNumToRender={12}
      windowSize={3}
      onTouchStart={opening.noteUse}
      contentContainerStyle={[styles.items, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  items: { paddingHorizontal: spacing.gutter, gap: ITEM_GAP },
  passed: { gap: ITEM_GAP },
});
