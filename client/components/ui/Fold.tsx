import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { rowLabel } from "./RowText";
import { Touchable } from "./Touchable";

interface FoldProps {
  title: string;
  count?: number;
  open: boolean;
  onToggle: () => void;
  /** Leave out when a list draws the rows itself. */
  children?: ReactNode;
}

export function Fold({ title, count, open, onToggle, children }: FoldProps) {
  const palette = usePalette();
  return (
    <View>
      <Touchable
        role="button"
        aria-label={rowLabel(title, count?.toString())}
        aria-expanded={open}
        onPress={onToggle}
        style={styles.head}
      >
        <AppText variant="heading" style={styles.title}>
          {title}
          {count !== undefined && (
            <AppText variant="label" tone="secondary">{`  ${count}`}</AppText>
          )}
        </AppText>
        <Icon name={open ? "chevron-up" : "chevron-down"} color={palette.secondary} />
      </Touchable>
      {open && children && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: sizes.touch, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  body: { gap: spacing.sm, paddingTop: spacing.xs },
});
