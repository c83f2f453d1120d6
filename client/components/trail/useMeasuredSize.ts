import type { Size } from "@family-trail/core/trail";
import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's size once laid out. It keeps the last real one while a hidden screen reports none. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    if (width === 0 || height === 0) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }, []);
  return [size, onLayout];
}
