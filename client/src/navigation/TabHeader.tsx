import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { InboxButton } from "@/components/cheers/InboxButton";
import { AppText } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { HeaderMenu } from "./HeaderMenu";

interface TabHeaderProps {
  title: string;
  /** Text for the date pill, or a control to stand in its place. */
  pill?: ReactNode;
}

export function TabHeader({ title, pill }: TabHeaderProps) {
  const palette = usePalette();

  return (
    <View style={HOME_HEADER}>
      <View style={styles.lead}>
        <AppText variant="display" role="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
          {title}
        </AppText>
        {typeof pill === "string" ? (
          <View style={[styles.pill, { backgroundColor: palette.muted }]}>
            <AppText variant="label" maxFontSizeMultiplier={1.3}>
              {pill}
            </AppText>
          </View>
        ) : (
          pill
        )}
      </View>
      <InboxButton />
      <HeaderMenu />
    </View>
  );
}

/** The row at the top of a home screen. The offline banner hangs in its top padding. */
export const HOME_HEADER: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  paddingStart: spacing.gutter,
  paddingEnd: 10,
  paddingTop: 14,
  paddingBottom: spacing.xs,
};

const styles = StyleSheet.create({
  lead: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
    paddingEnd: spacing.xs,
  },
  title: { maxWidth: "100%" },
  pill: { paddingHorizontal: spacing.md, paddingVertical: 7, borderRadius: radii.pill },
});
