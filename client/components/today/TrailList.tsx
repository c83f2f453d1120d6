import type { ReactElement, ReactNode } from "react";
import {
  FlatList,
  type ListRenderItemInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useBottomClearance } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useTextScale } from "@/hooks/useTextScale";
import { PinnedTrail } from "./PinnedTrail";
import { openGoals } from "./trailGoal";
import type { ListScope } from "./useAgenda";

interface TrailListProps extends ListScope {
  /** Scrolls away above the trail. */
  top?: ReactNode;
  /** Each has a key. Only those near the screen are mounted. */
  items: ReactElement[];
  /** Leaves room at the end for a floating button. */
  underButton?: boolean;
}

/** Shorter windows, counted in lines of text, get the low trail card. */
const TALL_FROM = 740;
const TRAIL = "trail";
/** The list's header is its child 0. */
const PINNED = [1];

const keyOf = (item: ReactElement) => item.key ?? "";

const drawItem = ({ item }: ListRenderItemInfo<ReactElement>) =>
  item.key === TRAIL ? item : <View style={styles.item}>{item}</View>;

/** A day's list, with its trail kept in view so that every tick is seen to move it. */
export function TrailList({ top, items, underButton, ...scope }: TrailListProps) {
  const paddingBottom = useBottomClearance() + (underButton ? sizes.control : 0);
  const aboveTrail = spacing.sm;
  return (
    <FlatList
      testID="day-list"
      data={[<PinnedTrail key={TRAIL} {...scope} />, ...items]}
      keyExtractor={keyOf}
      renderItem={drawItem}
      ListHeaderComponent={<View style={{ paddingBottom: aboveTrail }}>{top}</View>}
      stickyHeaderIndices={PINNED}
      initialNumToRender={10}
      windowSize={3}
      // Android's clipping detaches pinned headers.
      removeClippedSubviews={false}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
