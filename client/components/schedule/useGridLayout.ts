import { useWindowDimensions, type ViewStyle } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import { useLargeText } from "@/hooks/useTextScale";

export const GRID_INSETS: ViewStyle = { paddingStart: spacing.lg, paddingEnd: spacing.sm };
const TITLE_SHARE = 0.41;

export interface GridLayout {
  cellWidth: number;
  /** Large text puts each title above its cells. */
  isStacked: boolean;
}

/** The header and the lines share these, so that their columns line up. */
export function useGridLayout(): GridLayout {
  const width = Math.min(useWindowDimensions().width, sizes.column) - spacing.lg - spacing.sm;
  const isStacked = useLargeText();
  return { isStacked, cellWidth: Math.floor((width * (isStacked ? 1 : 1 - TITLE_SHARE)) / 7) };
}
