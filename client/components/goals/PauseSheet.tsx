import { dayAfter, pauseGoal, shiftDay, type Day } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useEditWithUndo } from "@/components/today/useEditWithUndo";
import type { Trail } from "@/components/trail/useTrail";
import { Button, Chip, DateField, Sheet } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useToday";
import { formatDay } from "@/src/i18n/dates";

const WEEKS = [1, 2, 4];

/** Pauses a goal through a day, changes that day, or ends the pause. */
export function PauseSheet({ trail, onClose }: { trail: Trail; onClose: () => void }) {
  const { t } = useTranslation();
  const make = useEditWithUndo();
  const today = useToday();
  const goal = useFamily((data) => data.goals[trail.goalId]);
  const lastDayOf = (weeks: number) => shiftDay(today, weeks * 7 - 1);
  const [through, setThrough] = useState(trail.pausedThrough ?? lastDayOf(1));
  const isPast = through < today;

  function save(day: Day | null) {
    const said = day
      ? t("goals.pause.paused", { day: formatDay(day, "long") })
      : t("goals.pause.resumed");
    if (goal && make(pauseGoal(goal, day, today), said)) onClose();
  }

  return (
    <Sheet
      visible
      title={t("goals.pause.title", { title: trail.title })}
      subtitle={t("goals.pause.detail")}
      onClose={onClose}
      footer={
        <Button
          label={t(trail.pausedThrough ? "goals.pause.save" : "goals.pause.confirm")}
          disabled={isPast}
          onPress={() => save(through)}
        />
      }
    >
      <View role="radiogroup" aria-label={t("goals.pause.length")} style={styles.chips}>
        {WEEKS.map((count) => (
          <Chip
            key={count}
            label={t("goals.pause.weeks", { count })}
            selected={through === lastDayOf(count)}
            onPress={() => setThrough(lastDayOf(count))}
          />
        ))}
      </View>
      <DateField
        label={t("goals.pause.through")}
        value={through}
        min={today}
        hint={
          isPast ? undefined : t("goals.pause.back", { day: formatDay(dayAfter(through), "long") })
        }
        error={isPast ? t("goals.pause.past") : undefined}
        onChange={setThrough}
      />
      {!!trail.pausedThrough && (
        <Button
          variant="secondary"
          icon="play"
          label={t("goals.pause.resume")}
          onPress={() => save(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
