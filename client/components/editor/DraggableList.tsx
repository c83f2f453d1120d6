import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from "react-native-reanimated";
import { spacing, springs } from "@/constants/theme";
import { haptic } from "@/src/services/haptics";
import { landingIndex } from "./reorder";
import type { DragPage } from "./useDragScroll";

interface DraggableListProps<Item> {
  items: Item[];
  /** Spread `grip` on the view by which the row is dragged. */
  renderItem: (item: Item, row: { index: number; lifted: boolean; grip: ViewProps }) => ReactNode;
  onMove: (from: number, to: number) => void;
  page: DragPage;
}

interface Drag {
  from: number;
  to: number;
  height: number;
}

const FRAME_MS = 16;

export function DraggableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
  page,
}: DraggableListProps<Item>) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const distance = useSharedValue(0);
  const [heights] = useState(() => new Map<string, number>());

  /** Puts the lifted row under the finger, and gives the place where it would land. */
  function follow(from: number): number {
    const moved = page.distance();
    distance.set(moved);
    const to = landingIndex(
      items.map(({ id }) => heights.get(id) ?? 0),
      from,
      moved,
    );
    if (drag && to !== drag.to) {
      haptic("select");
      setDrag({ ...drag, to });
    }
    return to;
  }

  const creep = useEffectEvent(() => {
    if (!drag) return;
    const to = follow(drag.from);
    page.creep((direction) => items[to + direction] !== undefined);
  });
  const dragging = drag !== null;
  useEffect(() => {
    if (!dragging) return;
    const frames = setInterval(creep, FRAME_MS);
    return () => clearInterval(frames);
  }, [dragging]);

  function drop() {
    setDrag(null);
    page.release();
  }

  const gripFor = ({ id }: Item, from: number): ViewProps => ({
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageY } }) {
      page.hold(pageY);
      distance.set(0);
      setDrag({ from, to: from, height: heights.get(id) ?? 0 });
      haptic("select");
      // Keeps Android's scroll view from taking the gesture.
      return true;
    },
    onResponderMove({ nativeEvent }) {
      page.moveFinger(nativeEvent.pageY);
      follow(from);
    },
    onResponderRelease({ nativeEvent }) {
      page.moveFinger(nativeEvent.pageY);
      const to = follow(from);
      drop();
      if (to !== from) onMove(from, to);
    },
    onResponderTerminate: drop,
  });

  return (
    <View role="list">
      {items.map((item, index) => (
        <Slot
          key={item.id}
          {...{ drag, index, distance }}
          onLayout={({ nativeEvent }) => heights.set(item.id, nativeEvent.layout.height)}
        >
          {renderItem(item, { index, lifted: drag?.from === index, grip: gripFor(item, index) })}
        </Slot>
      ))}
    </View>
  );
}

interface SlotProps extends Pick<ViewProps, "children" | "onLayout"> {
  drag: Drag | null;
  index: number;
  distance: SharedValue<number>;
}

/** Follows the finger when lifted, and steps aside for a row that is dragged past. */
function Slot({ drag, index, distance, ...view }: SlotProps) {
  const dragging = drag !== null;
  const lifted = drag?.from === index;
  const passed = drag && (index - drag.from) * (index - drag.to) <= 0;
  const aside = passed ? Math.sign(drag.from - index) * drag.height : 0;
  const shift = useAnimatedStyle(() => {
    const resting = dragging ? withSpring(aside, springs.glide) : 0;
    return { transform: [{ translateY: lifted ? distance.get() : resting }] };
  });
  return (
    <Animated.View
      {...view}
      role="listitem"
      style={[styles.slot, lifted && styles.lifted, shift]}
    />
  );
}

const styles = StyleSheet.create({
  slot: { paddingBottom: spacing.sm },
  lifted: { zIndex: 1 },
});
