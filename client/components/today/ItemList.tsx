import { type ReactElement, useRef } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useBottomClearance } from "@/components/ui";
import { ElementList } from "@/components/ui/ElementList";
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

export function ItemList({ items, passed = [], opening }: ItemListProps) {
  const list = useRef<FlatList<ReactElement>>(null);
  // "Back to today" floats above the tab bar.
  const paddingBottom = useBottomClearance() + sizes.touch;
  function openBelow(offset: number) {
    if (!opening.isUsed()) list.current?.scrollToOffset({ offset, animated: false });
  }
  return (
    <ElementList
      ref={list}
      testID="day-list"
      items={items}
      firstCount={12}
      gap={ITEM_GAP}
      ListHeaderComponent={
        <View
          onLayout={(event) => openBelow(event.nativeEvent.layout.height)}
          style={styles.passed}
        >
          {passed}
        </View>
      }
      onTouchStart={opening.noteUse}
      contentContainerStyle={[styles.items, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  items: { paddingHorizontal: spacing.gutter },
  passed: { gap: ITEM_GAP },
});
