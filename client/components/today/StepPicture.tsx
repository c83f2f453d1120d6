import type { Step } from "@family-trail/core";
import { memo } from "react";
import { type StyleProp, StyleSheet, type TextStyle, View } from "react-native";
import { Emoji, Icon } from "@/components/ui";
import { radii } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface StepPictureProps {
  step: Step;
  size: number;
  style?: StyleProp<Pick<TextStyle, "margin" | "transform">>;
}

/** A step's emoji, with a flag on it for a milestone. */
export const StepPicture = memo(function StepPicture({ step, size, style }: StepPictureProps) {
  const palette = usePalette();
  const square = { width: size * 1.3, height: size * 1.3 };
  if (!step.milestone)
    return (
      <Emoji size={size} style={[square, style]}>
        {step.picture}
      </Emoji>
    );
  const mark = Math.max(18, size / 2);
  return (
    <View aria-hidden style={[styles.picture, square, style]}>
      <Emoji size={size}>{step.picture}</Emoji>
      <View
        testID="milestone-mark"
        style={[styles.mark, { width: mark, height: mark, backgroundColor: palette.milestone }]}
      >
        <Icon name="flag" size={mark * 0.6} color={palette.page} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  picture: { alignItems: "center", justifyContent: "center" },
  mark: {
    position: "absolute",
    top: -6,
    end: -6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
