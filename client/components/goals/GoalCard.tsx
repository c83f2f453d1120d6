import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { standingAt } from "@/components/trail/leg";
import { StripScene } from "@/components/trail/StripScene";
import { useTrail } from "@/components/trail/useTrail";
import { countWords, headlineOf, pauseWords, spokenProgress } from "@/components/trail/words";
import { AppText, ProgressBar, Touchable } from "@/components/ui";
import { radii, shadows, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { spoken } from "@/src/i18n/lists";

export const GoalCard = memo(function GoalCard({ goalId }: { goalId: string }) {
  const palette = usePalette();
  const navigation = useNavigation();
  const trail = useTrail(goalId);
  if (!trail) return null;
  const { title, done, total, stones } = trail;
  return (
    <Touchable
      role="button"
      testID="goal-card"
      aria-label={spoken(title, spokenProgress(trail))}
      onPress={() => navigation.navigate("GoalDetail", { goalId })}
      style={[styles.card, { backgroundColor: palette.raised, borderColor: palette.border }]}
    >
      <StripScene
        trail={trail}
        place={stones}
        walk={{ leg: standingAt(stones), arrived: false }}
        height={108}
      />
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant="heading" style={styles.wide}>
            {title}
          </AppText>
          <AppText variant="heading" tone="accent" maxFontSizeMultiplier={1.3}>
            {t("goals.percent", { percent: trail.percent })}
          </AppText>
        </View>
        <ProgressBar value={total ? done / total : 0} label={t("goals.progressOf", { title })} />
        <View style={[styles.line, styles.wrapping]}>
          <AppText variant="caption" tone="secondary">
            {pauseWords(trail) ?? headlineOf(trail)}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {countWords(trail)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { ...shadows.soft, overflow: "hidden", borderWidth: 1, borderRadius: radii.lg },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: "row", justifyContent: "space-between", columnGap: spacing.md },
  wrapping: { flexWrap: "wrap" },
  wide: { flex: 1 },
});
