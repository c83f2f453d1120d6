import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { Icon, type IconName } from "./Icon";
import { RowText, rowLabel } from "./RowText";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  start?: ReactNode;
  /** Replaces the arrow of a row that can be pressed; null leaves the place empty. */
  end?: ReactNode;
  onPress?: () => void;
  danger?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  detail,
  icon,
  start,
  end,
  onPress,
  danger,
  disabled,
  testID,
}: ListRowProps) {
  const palette = usePalette();
  const arrow = onPress && <Icon name="chevron-right" size={20} color={palette.secondary} />;
  const content = (
    <>
      {icon && (
        <View
          style={[styles.badge, { backgroundColor: danger ? palette.dangerTint : palette.tint }]}
        >
          <Icon name={icon} size={19} color={danger ? palette.danger : palette.accentStrong} />
        </View>
      )}
      {start}
      <RowText title={title} detail={detail} tone={danger ? "danger" : "text"} />
      {end === undefined ? arrow : end}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...{ onPress, disabled, testID }}
      role="button"
      aria-label={rowLabel(title, detail)}
      style={[styles.row, disabled && styles.off]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 6,
  },
  badge: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
  },
  off: { opacity: 0.5 },
});
