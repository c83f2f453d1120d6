import type { MemberWeek } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Emoji } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { weekdayName } from "@/src/i18n/dates";
import { dotted, spoken } from "@/src/i18n/lists";
import { MemberCard } from "./MemberCard";

const STEPS_SHOWN = 3;

/** Only what was done: a look back lists nothing as missed. */
export function MemberWeekCard({ member, completed, byDay, steps, cheers }: MemberWeek) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (completed === 0) return <MemberCard member={member} detail={t("review.quiet")} />;
  const totals = [
    t("review.done", { count: completed }),
    cheers > 0 && t("review.cheers", { count: cheers }),
  ];
  // "and 1 more" would take the room of the step that it hides.
  const shown = steps.length > STEPS_SHOWN + 1 ? steps.slice(0, STEPS_SHOWN) : steps;
  const dayLabels = byDay.map((count, index) =>
    t("review.dayLabel", { weekday: weekdayName(index + 1), count }),
  );
  return (
    <MemberCard member={member} detail={dotted(...totals)}>
      <View accessible role="img" aria-label={spoken(...dayLabels)} style={styles.week}>
        {byDay.map((count, index) => (
          <View
            key={index}
            style={[styles.day, { backgroundColor: count ? palette.tint : palette.muted }]}
          >
            <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
              {weekdayName(index + 1, "narrow")}
            </AppText>
            <AppText
              variant="label"
              tone={count ? "accent" : "secondary"}
              maxFontSizeMultiplier={1.3}
            >
              {count || "·"}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.steps}>
        {shown.map(({ step, count }) => (
          <View key={step.id} accessible style={styles.step}>
            <Emoji size={16}>{step.picture}</Emoji>
            <AppText variant="caption" style={styles.title}>
              {step.title}
            </AppText>
            <AppText
              variant="label"
              tone={step.milestone ? "milestone" : "secondary"}
              maxFontSizeMultiplier={1.3}
            >
              {step.milestone ? t("review.milestone") : t("review.times", { count })}
            </AppText>
          </View>
        ))}
        {steps.length > shown.length && (
          <AppText variant="caption" tone="secondary">
            {t("review.more", { count: steps.length - shown.length })}
          </AppText>
        )}
      </View>
    </MemberCard>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row", gap: spacing.xs },
  day: { flex: 1, alignItems: "center", paddingVertical: spacing.xs, borderRadius: radii.sm },
  steps: { gap: spacing.xs },
  step: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
