import { currentPlan, isOnceStep, stepProgress, type Step } from "@family-trail/core";
import { standingOf } from "@family-trail/core/trail";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { ownerWords, planSummary } from "@/components/editor/planWords";
import { StepPicture } from "@/components/today/StepPicture";
import { StepRow } from "@/components/today/StepRow";
import { useRow, type Row } from "@/components/today/useRow";
import { useTick } from "@/components/today/useTick";
import { useNameOf } from "@/components/trail/useNameOf";
import { Card, Icon, IconButton, RowText } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";

function ExtraTick({ row }: { row: Row }) {
  const { t } = useTranslation();
  const facts = useRow(row);
  const [, tick] = useTick(row);
  if (!facts?.mayTick) return null;
  return (
    <IconButton
      icon="plus"
      variant="tinted"
      label={t("goals.step.extra", { title: facts.step.title })}
      onPress={tick}
    />
  );
}

const unbroken = (words: string) => words.replaceAll(" ", "\u00a0");

/** A step with its next date: a row to tick while it is on a list, and else a card. */
export const GoalStep = memo(function GoalStep({
  step,
  readOnly,
}: {
  step: Step;
  readOnly?: boolean;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const largeText = useLargeText();
  const today = useToday();
  const nameOf = useNameOf();
  const { isOffered, isDone, takesExtra, next, ...row } = useFamily(
    (data) => standingOf(data, step, today),
    shallowEqual,
  );
  const { done, target } = useFamily((data) => stepProgress(data, step), shallowEqual);
  const ownerName = useFamily((data) => ownerWords(data, currentPlan(step)));
  const nextWords = next && unbroken(t("goals.step.next", { day: formatDay(next) }));
  const rowDay =
    row.date === today
      ? t("goals.step.today")
      : row.date
        ? formatDay(row.date)
        : t("goals.step.anyTime");
  // Large text wraps, so there both are always said and a tick does not resize the row.
  const when = largeText ? dotted(rowDay, nextWords) : (isDone && nextWords) || rowDay;
  if (isOffered && !readOnly)
    return <StepRow row={row} detail={dotted(nameOf(row.ownerId), when)} doneDetail={nextWords} />;

  // The count is said after it, so the summary leaves out how many times.
  const plan = { ...currentPlan(step), targetCount: 0 };
  const rhythm = planSummary({ ...step, plan, today, ownerName });
  return (
    <Card style={styles.resting}>
      {!largeText && <StepPicture step={step} size={26} />}
      <RowText
        title={step.title}
        detail={dotted(
          rhythm,
          !isOffered && nextWords,
          !isOnceStep(step) && unbroken(t("trail.count", { done, total: target })),
        )}
      />
      {done === target && <Icon name="check" color={palette.accentStrong} />}
      {takesExtra && !readOnly && <ExtraTick row={row} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  resting: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.md,
    paddingEnd: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.md,
  },
});
