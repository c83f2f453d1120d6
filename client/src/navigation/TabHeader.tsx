import { isAdult } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUnreadCheers } from "@/components/cheers/useUnreadCheers";
import { AppText, IconButton, ListRow, Sheet } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useViewer } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";

interface TabHeaderProps {
  title: string;
  /** Text for the date pill, or a control to stand in its place. */
  pill?: ReactNode;
}

const MENU = [
  { route: "Insights", icon: "bar-chart-2" },
  { route: "WeekReview", icon: "book-open" },
  { route: "Family", icon: "users" },
  { route: "Settings", icon: "settings" },
] as const;

export function TabHeader({ title, pill }: TabHeaderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const viewer = useViewer();
  const unread = useUnreadCheers();
  const navigation = useNavigation();
  const [menuOpen, setMenuOpen] = useState(false);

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
      <IconButton icon="menu" label={t("common.header.menu")} onPress={() => setMenuOpen(true)} />
      <Sheet visible={menuOpen} title={t("common.header.menu")} onClose={() => setMenuOpen(false)}>
        {MENU.filter(({ route }) => route !== "Family" || isAdult(viewer)).map(
          ({ route, icon }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(`common.menu.${route}.title`)}
              detail={t(`common.menu.${route}.detail`)}
              onPress={() => {
                setMenuOpen(false);
                navigation.navigate(route);
              }}
            />
          ),
        )}
      </Sheet>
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
