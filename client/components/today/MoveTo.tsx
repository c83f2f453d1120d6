import {
  type Day,
  daySchema,
  daysFrom,
  type FamilyData,
  isClosedOn,
  isOnceStep,
  isRestingOn,
  moveRefusal,
  moveTargets,
  type Occurrence,
  plannedDateOf,
  shiftDay,
  type Step,
} from "@family-trail/core";
import { t } from "i18next";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Chip, DateField, Field } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useTextScale } from "@/hooks/useTextScale";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";
import { fieldErrors } from "@/src/i18n/problems";
import { wordRefusal } from "@/src/i18n/refusals";
import { nearDayTitle } from "./dayWords";

interface MoveToProps {
  step: Step;
  row: Occurrence;
  onMove: (to: Day) => void;
}

/** The days at one tap start this far before the row's own. */
const NEAR = { before: 3, count: 9 };

/** The free days nearest to a row's date, from today on. */
export function daysToMoveTo(data: FamilyData, step: Step, date: Day | null, today: Day): Day[] {
  const own = date && date > today ? date : today;
  const free =
    date && !isOnceStep(step)
      ? moveTargets(data, step, date, today)
      : daysFrom(shiftDay(own, -NEAR.before), shiftDay(own, NEAR.count));
  return free
    .filter((day) => day !== date && day >= today && day >= shiftDay(own, -NEAR.before))
    .slice(0, NEAR.count);
}

function problemWith(data: FamilyData, step: Step, { date, ownerId }: Occurrence, to: Day) {
  const badDate = fieldErrors(daySchema.safeParse(to).error)[""];
  if (badDate || !date || isOnceStep(step)) return badDate;
  const code =
    to === date ? "dayTaken" : moveRefusal(data, step, plannedDateOf(data, step, date), to);
  if (code) return wordRefusal({ code });
  if (isRestingOn(data, step, ownerId, to)) return t("today.move.isRestDay");
  return isClosedOn(data, step, to) ? t("today.move.isPaused") : undefined;
}

/** Chooses the day that a row moves to: a near one at a tap, or any other by its date. */
export function MoveTo({ step, row, onMove }: MoveToProps) {
  const today = useToday();
  const data = useFamily((all) => all);
  const textScale = useTextScale();
  const [other, setOther] = useState<Day | null>(null);
  const error = other ? problemWith(data, step, row, other) : undefined;
  return (
    <>
      <Field label={t("today.move.where")}>
        <View style={styles.days}>
          {daysToMoveTo(data, step, row.date, today).map((day) => (
            <Chip
              key={day}
              label={nearDayTitle(day, today) ?? formatDay(day)}
              onPress={() => onMove(day)}
              style={[styles.day, { flexBasis: 100 * textScale }]}
            />
          ))}
        </View>
      </Field>
      <DateField label={t("today.move.other")} value={other} error={error} onChange={setOther} />
      {other && !error && (
        <Button
          label={t("today.move.save", { when: formatDay(other) })}
          onPress={() => onMove(other)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  day: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
