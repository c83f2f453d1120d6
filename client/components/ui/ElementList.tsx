import type { ReactElement, Ref } from "react";
import { FlatList, type FlatListProps, type ListRenderItemInfo, View } from "react-native";

interface ElementListProps extends Omit<FlatListProps<ReactElement>, "data" | "renderItem"> {
  /** Each has a key. */
  items: ReactElement[];
  /** How many fill the list's window. Of the others, only those near it are mounted. */
  firstCount: number;
  gap: number;
  ref: Ref<FlatList<ReactElement>>;
}

const keyOf = (item: ReactElement) => item.key ?? "";
const drawItem = ({ item }: ListRenderItemInfo<ReactElement>) => item;

export function ElementList({
  items,
  firstCount,
  gap,
  contentContainerStyle,
  ...list
}: ElementListProps) {
  // A FlatList measures every cell and then renders again, so what is always mounted is one cell.
  const first = (
    <View key="first" style={{ gap }}>
      {items.slice(0, firstCount)}
    </View>
  );
  return (
    <FlatList
      {...list}
      data={[first, ...items.slice(firstCount)]}
      keyExtractor={keyOf}
      renderItem={drawItem}
      initialNumToRender={1}
      windowSize={3}
      contentContainerStyle={[{ gap }, contentContainerStyle]}
    />
  );
}
