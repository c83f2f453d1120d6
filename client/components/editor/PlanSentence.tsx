import { hasSetDays, isOnce, logOf, planSchema } from "@family-trail/core";
import { rowsIfAdded, rowsIfEdited } from "@family-trail/core/planning";
import { t } from "i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { formatDay } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";
import { ownerWords, planSentence } from "./planWords";
import { planFrom } from "./readStepValues";
import type { StepFormProps } from "./useStepContext";

/** The next three dates as they would really fall, with rests, moves and turns. */
function nextDatesWords({ form: { values }, context }: StepFormProps): string | null {
  const { data, today, goal, saved } = context;
  const plan = planSchema.safeParse(planFrom(values)).data;
  if (!plan || isOnce(plan)) return null;
  const rows = saved
    ? rowsIfEdited(data, saved, plan, today)
    : rowsIfAdded(data, goal, plan, today);
  if (!rows) return null;
  if (rows.length === 0) return t("editor.plan.noDates");
  const dates = rows.map(({ date, ownerId }) => {
    const day = formatDay(date);
    const words = plan.turns
      ? t("editor.plan.turnOn", { day, name: data.members[ownerId]?.displayName })
      : day;
    return words.replaceAll(" ", "\u00a0");
  });
  return t(hasSetDays(plan) ? "editor.plan.next" : "editor.plan.onOffer", {
    dates: dotted(...dates),
  });
}

/** Says the plan back, so that a slip is seen before it is saved. */
export function PlanSentence(props: StepFormProps) {
  const palette = usePalette();
  const { values } = props.form;
  const { data, today, saved } = props.context;
  const plan = planFrom(values);
  const next = nextDatesWords(props);
  return (
    <View
      aria-live="polite"
      style={[
        styles.sentence,
        { backgroundColor: palette.tintSoft, borderColor: palette.tintBorder },
      ]}
    >
      <AppText variant="label" tone="accent" center testID="plan-sentence">
        {planSentence(
          { ...values, ownerName: ownerWords(data, plan), plan, today },
          saved && logOf(data, saved.id),
        )}
      </AppText>
      {next !== null && (
        <AppText variant="caption" tone="secondary" center testID="next-dates">
          {next}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
