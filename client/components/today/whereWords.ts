/**
 * Toasts that say where a step is, read from the lists as they are after an edit.
 * The title comes last, where a long one can be cut short.
 */
import {
  type Day,
  type FamilyData,
  isOnceStep,
  type Occurrence,
  pausedThrough,
  rowsOn,
  whereListed,
} from "@family-trail/core";
import { t } from "i18next";
import { formatDay } from "@/src/i18n/dates";
import { dayWord } from "./dayWords";

function onListWords(data: FamilyData, { stepId, ownerId, date }: Occurrence, today: Day) {
  return {
    title: data.steps[stepId]?.title,
    name: data.members[ownerId]?.displayName,
    when: date && dayWord(date, today),
  };
}

/** The first list that holds a step. */
export function whereStepIs(data: FamilyData, stepId: string, today: Day): string {
  const found = whereListed(data, stepId, today);
  if (found) {
    const place = found.list === "stillOpen" ? "stillOpen" : found.row.date ? "onDay" : "anyTime";
    return t(`today.where.${place}`, onListWords(data, found.row, today));
  }
  const step = data.steps[stepId];
  const goal = step && data.goals[step.goalId];
  const through = goal && pausedThrough(goal, today);
  return through
    ? t("today.where.paused", { title: step.title, when: formatDay(through) })
    : t("today.where.nowhere", { title: step?.title });
}

/** The list that holds a step's row of one day. A once step has only that row, wherever it waits. */
export function whereRowIs(data: FamilyData, stepId: string, date: Day | null, today: Day): string {
  const step = data.steps[stepId];
  if (!step || !date || isOnceStep(step)) return whereStepIs(data, stepId, today);
  const [row] = rowsOn(data, step, date);
  return row
    ? t("today.where.onDay", onListWords(data, row, today))
    : t("today.where.offDay", { title: step.title, when: dayWord(date, today) });
}
