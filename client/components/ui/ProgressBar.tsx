import { View } from "react-native";
import Bar from "react-native-progress/Bar";
import { useReducedMotion } from "react-native-reanimated";
import { usePalette } from "@/hooks/usePalette";

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: string;
  height?: number;
}

export function ProgressBar({ value, label, color, height = 8 }: ProgressBarProps) {
  const palette = usePalette();
  const calm = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      // Rounds down, less the error of a float: 0.29 × 100 is just under 29.
      aria-valuenow={Math.floor(value * 100 + 1e-9)}
    >
      <Bar
        progress={value}
        animated={!calm}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={color ?? palette.accent}
        unfilledColor={palette.border}
      />
    </View>
  );
}
