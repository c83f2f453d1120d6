import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUnreadCheers } from "@/components/cheers/useUnreadCheers";
import { AppText, IconButton } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { HeaderMenu } from "./HeaderMenu";

interface TabHeaderProps {
  title: string;
  /** Text for the date pill, or a control to stand in its place. */
  pill?: ReactNode;
}

export function TabHeader({ title, pill }: TabHeaderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const unread = useUnreadCheers();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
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
      <IconButton
        icon="heart"
        label={t(unread > 0 ? "common.header.cheersUnread" : "common.header.cheers", {
          count: unread,
        })}
        marked={unread > 0}
        color={unread > 0 ? palette.heart : undefined}
        onPress={() => navigation.navigate("Cheers")}
      />
      <HeaderMenu />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: spacing.gutter,
    paddingEnd: 10,
    paddingVertical: spacing.sm,
  },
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
