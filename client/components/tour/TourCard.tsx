import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText, Button, useAnnouncement } from "@/components/ui";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

interface TourCardProps {
  number: number;
  total: number;
  title: string;
  text: string;
  action: { label: string; onPress: () => void };
  /** Left out on the last card. */
  onSkip?: () => void;
}

export function TourCard({ number, total, title, text, action, onSkip }: TourCardProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useAnnouncement(text);

  const bottom = Math.max(insets.bottom, sizes.tabBar.margin) + sizes.tabBar.height + spacing.md;
  return (
    <View style={[styles.dock, { bottom }]}>
      <View
        role="dialog"
        aria-label={t("tour.label")}
        style={[styles.card, { backgroundColor: palette.raised, borderColor: palette.border }]}
      >
        <ScrollView tabIndex={0} aria-live="polite" contentContainerStyle={styles.words}>
          <AppText variant="label" tone="accent">
            {t("tour.count", { number, total })}
          </AppText>
          <AppText variant="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
          <AppText tone="secondary">{text}</AppText>
        </ScrollView>
        <View style={styles.buttons}>
          {onSkip && <Button compact variant="quiet" label={t("tour.skip")} onPress={onSkip} />}
          <Button compact {...action} style={styles.next} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    top: "33%",
    start: sizes.tabBar.margin,
    end: sizes.tabBar.margin,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  card: {
    ...shadows.floating,
    flexShrink: 1,
    width: "100%",
    maxWidth: 440,
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.lg,
  },
  words: { gap: spacing.xs },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
  next: { minWidth: 96 },
});
