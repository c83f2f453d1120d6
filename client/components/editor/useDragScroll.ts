import { useRef, useState, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from "react-native";
import { edgePull } from "./reorder";

/** The page under a drag. It holds still for the finger, and creeps when that nears an edge. */
export interface DragPage {
  hold(fingerY: number): void;
  moveFinger(fingerY: number): void;
  release(): void;
  /** How far the finger has come over the content, the scrolling included. */
  distance(): number;
  /** Scrolls for one frame, if there is more to pass in that direction: -1 up or 1 down. */
  creep(hasMore: (direction: number) => boolean): void;
}

export function useDragScroll(scrollRef: RefObject<ScrollView | null>) {
  const [scrollLocked, setScrollLocked] = useState(false);
  const offset = useRef(0);
  const finger = useRef({ y: 0, startY: 0, startOffset: 0 });
  const edges = useRef({ top: -Infinity, bottom: Infinity });

  const page: DragPage = {
    hold(y) {
      setScrollLocked(true);
      finger.current = { y, startY: y, startOffset: offset.current };
      scrollRef.current?.getNativeScrollRef()?.measure((_x, _y, _width, height, _left, top) => {
        edges.current = { top, bottom: top + height };
      });
    },
    moveFinger(y) {
      // The row stays in sight when the finger slides onto the header or the footer.
      finger.current.y = Math.min(Math.max(y, edges.current.top), edges.current.bottom);
    },
    release: () => setScrollLocked(false),
    distance() {
      const { y, startY, startOffset } = finger.current;
      return y - startY + offset.current - startOffset;
    },
    creep(hasMore) {
      const { y, startY } = finger.current;
      const pull = edgePull(y, edges.current);
      // A row that is picked up near an edge waits until it is moved towards it.
      if (pull * (y - startY) <= 0 || !hasMore(Math.sign(pull))) return;
      scrollRef.current?.scrollTo({ y: offset.current + pull, animated: false });
    },
  };

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    offset.current = nativeEvent.contentOffset.y;
  }

  return { page, scrollLocked, onScroll };
}
