import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  end?: ReactNode;
  /** Replaces going back, for a screen that is first on its stack. */
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, end, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = onBack ?? (navigation.canGoBack() ? navigation.goBack : undefined);
  return (
    <View style={styles.header}>
      {goBack && <IconButton icon="chevron-left" label={t("common.back")} onPress={goBack} />}
      <View style={[styles.titles, !goBack && styles.alone]}>
        <AppText variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" tone="secondary" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        )}
      </View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
    // The offline banner hangs in the top padding.
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
  alone: { paddingStart: spacing.md },
});
