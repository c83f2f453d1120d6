import { LIMITS, NTHS, type Rhythm, type RhythmSettings } from "@family-trail/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Field } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { ChipRow } from "./ChipRow";
import { NumberField } from "./NumberField";
import {
  type ChosenRhythm,
  EVERYDAY_CHOICES,
  type RhythmChoice,
  rhythmIn,
  withChoice,
  withRhythm,
} from "./rhythmChoices";
import { WeekdayPicker } from "./WeekdayPicker";

type ErrorOf = (setting: keyof RhythmSettings, typed?: boolean) => string | undefined;

interface RhythmFieldProps {
  value: ChosenRhythm;
  onChange: (value: ChosenRhythm) => void;
  errorOf: ErrorOf;
  /** A step with a tick cannot change between once and recurring. */
  lock: "staysOnce" | "staysRecurring" | null;
  showsMore: boolean;
  /** Absent while something under More is in use, which must stay in sight. */
  onToggleMore?: () => void;
}

/** The one control for a rhythm: its kind, and then whatever that kind needs to know. */
export function RhythmField({
  value,
  onChange,
  errorOf,
  lock,
  showsMore,
  onToggleMore,
}: RhythmFieldProps) {
  const { t } = useTranslation();
  const others = (Object.keys(value.rhythms) as RhythmChoice[]).filter(
    (choice) => !EVERYDAY_CHOICES.includes(choice),
  );
  const chips = {
    value: value.choice,
    nameOf: (choice: RhythmChoice) => t(`rhythm.choices.${choice}`),
    isLocked: (choice: RhythmChoice) =>
      lock === (choice === "once" ? "staysRecurring" : "staysOnce"),
    onChange: (choice: RhythmChoice) => onChange(withChoice(value, choice)),
  };
  return (
    <>
      <Field label={t("rhythm.question")} hint={lock ? t(`rhythm.${lock}`) : undefined}>
        <ChipRow {...chips} label={t("rhythm.question")} options={EVERYDAY_CHOICES}>
          {lock !== "staysOnce" && (
            <Button
              compact
              variant="quiet"
              icon={showsMore ? "chevron-up" : "chevron-down"}
              label={t("rhythm.more")}
              aria-label={t("rhythm.moreSpoken")}
              aria-expanded={showsMore}
              disabled={!onToggleMore}
              onPress={() => onToggleMore?.()}
              style={styles.more}
            />
          )}
        </ChipRow>
        {showsMore && <ChipRow {...chips} label={t("rhythm.more")} options={others} />}
      </Field>
      <RhythmDetails
        key={value.choice}
        rhythm={rhythmIn(value)}
        asksInterval={!EVERYDAY_CHOICES.includes(value.choice)}
        errorOf={errorOf}
        onChange={(rhythm) => onChange(withRhythm(value, rhythm))}
      />
    </>
  );
}

interface RhythmDetailsProps {
  rhythm: Rhythm;
  asksInterval: boolean;
  errorOf: ErrorOf;
  onChange: (rhythm: Rhythm) => void;
}

const SHORTEST_MONTH = 28;

function RhythmDetails({
  rhythm,
  asksInterval,
  errorOf,
  onChange,
}: RhythmDetailsProps): ReactElement | null {
  const { t } = useTranslation();
  const interval = (label: string, max: number) =>
    asksInterval && "every" in rhythm ? (
      <NumberField
        {...{ label, max }}
        min={2}
        hint={t("rhythm.everyHint")}
        value={rhythm.every}
        error={errorOf("every", rhythm.every > 0)}
        onChange={(every) => onChange({ ...rhythm, every })}
      />
    ) : null;

  switch (rhythm.kind) {
    case "once":
      return null;
    case "daily":
      return interval(t("rhythm.everyDays"), LIMITS.everyDays);
    case "weekly":
      return (
        <>
          <WeekdayPicker
            label={t("rhythm.weekdays")}
            value={rhythm.weekdays}
            error={errorOf("weekdays")}
            onChange={(weekdays) => onChange({ ...rhythm, weekdays })}
          />
          {interval(t("rhythm.everyWeeks"), LIMITS.everyWeeks)}
        </>
      );
    case "flexible":
      return (
        <NumberField
          label={t("rhythm.timesPerWeek")}
          hint={t("rhythm.timesPerWeekHint")}
          max={7}
          value={rhythm.timesPerWeek}
          error={errorOf("timesPerWeek", rhythm.timesPerWeek > 0)}
          onChange={(timesPerWeek) => onChange({ ...rhythm, timesPerWeek })}
        />
      );
    case "monthlyByDate":
      return (
        <NumberField
          label={t("rhythm.monthDay")}
          hint={rhythm.monthDay > SHORTEST_MONTH ? t("rhythm.monthDayHint") : undefined}
          max={31}
          value={rhythm.monthDay}
          error={errorOf("monthDay", rhythm.monthDay > 0)}
          onChange={(monthDay) => onChange({ ...rhythm, monthDay })}
        />
      );
    case "monthlyByWeekday":
      return (
        <>
          <WeekdayPicker
            single
            label={t("rhythm.weekday")}
            value={[rhythm.weekday]}
            onChange={([weekday = rhythm.weekday]) => onChange({ ...rhythm, weekday })}
          />
          <Field label={t("rhythm.whichWeek")}>
            <ChipRow
              label={t("rhythm.whichWeek")}
              options={NTHS}
              nameOf={(nth) => t(`rhythm.nthChoices.${nth}`)}
              value={rhythm.nth}
              onChange={(nth) => onChange({ ...rhythm, nth })}
            />
          </Field>
        </>
      );
  }
}

const styles = StyleSheet.create({
  more: { gap: 2, paddingHorizontal: spacing.xs },
});
