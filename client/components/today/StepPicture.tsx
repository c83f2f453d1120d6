import type { Step } from "@family-trail/core";
import { StyleSheet, View } from "react-native";
import { Emoji, Icon } from "@/components/ui";
import { radii } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface StepPictureProps {
  step: Step;
  size: number;
}

/** A step's emoji, with a flag on it for a milestone. */
export function StepPicture({ step, size }: StepPictureProps) {
  const palette = usePalette();
  const mark = Math.max(18, size / 2);
  return (
    <View aria-hidden style={[styles.picture, { width: size * 1.3, height: size * 1.3 }]}>
      <Emoji size={size}>{step.picture}</Emoji>
      {step.milestone && (
        <View
          testID="milestone-mark"
          style={[styles.mark, { width: mark, height: mark, backgroundColor: palette.milestone }]}
        >
          <Icon name="flag" size={mark * 0.6} color={palette.page} />
        </View>
      )}
    </View>
  );
}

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
