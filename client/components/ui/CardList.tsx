import { FlatList, type FlatListProps, StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { useBottomClearance } from "./Screen";

// Not a `gap`: when the edge of its window falls between two cells, a FlatList mounts every row.
const Space = () => <View style={styles.space} />;

/** Spaced cards within the gutters, of which only those near the screen are mounted. */
export function CardList<Item>(props: Omit<FlatListProps<Item>, "contentContainerStyle">) {
  const ends = { paddingTop: spacing.xs, paddingBottom: useBottomClearance() };
  return (
    <FlatList
      windowSize={3}
      ItemSeparatorComponent={Space}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[styles.gutters, !props.horizontal && ends]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.gutter },
  space: { width: spacing.md, height: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
