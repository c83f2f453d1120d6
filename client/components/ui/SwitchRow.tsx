import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { haptic } from "@/src/services/haptics";
import { RowText } from "./RowText";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  label: string;
  detail?: string;
  start?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ label, detail, start, value, onChange, disabled }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        haptic("select");
        onChange(!value);
      }}
      style={[styles.row, disabled && styles.off]}
    >
      {start}
      <RowText title={label} detail={detail} />
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? palette.accentStrong : palette.outline },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: palette.page }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  on: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
  off: { opacity: 0.5 },
});
