import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Icon } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

const POINTS = [
  ["what", "list"],
  ["why", "map"],
  ["who", "users"],
  ["howLong", "clock"],
  ["control", "shield"],
] as const;

export function ConsentNotice() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card style={styles.card}>
      {POINTS.map(([point, icon]) => (
        <View key={point} style={styles.point}>
          <Icon name={icon} size={20} color={palette.accentStrong} />
          <View style={styles.words}>
            <AppText variant="bodyStrong" role="heading" aria-level={2}>
              {t(`auth.consent.notice.${point}.title`)}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {t(`auth.consent.notice.${point}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  point: { flexDirection: "row", gap: spacing.md },
  words: { flex: 1 },
});
