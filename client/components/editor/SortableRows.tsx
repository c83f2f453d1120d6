import { type ScrollView, StyleSheet, View } from "react-native";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";
import { Icon } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface SortableRowsProps<Item> {
  items: Item[];
  /** A row is dragged by the `Grip` in it. */
  renderItem: SortableGridRenderItem<Item>;
  onMove: (from: number, to: number) => void;
  /** The page, which scrolls when a row is held at its edge. */
  scrollRef: AnimatedRef<ScrollView>;
}

export function SortableRows<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
  scrollRef,
}: SortableRowsProps<Item>) {
  return (
    <Sortable.Grid
      customHandle
      hapticsEnabled
      data={items}
      renderItem={renderItem}
      rowGap={spacing.sm}
      scrollableRef={scrollRef}
      // The grip does nothing else, so it need not wait for a long press or a still finger.
      dragActivationDelay={0}
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      overDrag="vertical"
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      onDragEnd={({ fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) onMove(fromIndex, toIndex);
      }}
    />
  );
}

/** Hidden from screen readers, which reorder with the arrows. */
export function Grip() {
  const palette = usePalette();
  return (
    <Sortable.Handle style={styles.handle}>
      <View aria-hidden testID="step-grip" style={styles.grip}>
        <Icon name="menu" size={18} color={palette.outline} />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: "stretch" },
  grip: {
    flex: 1,
    width: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    touchAction: "none",
  },
});
