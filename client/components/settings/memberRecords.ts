import { dayOf, goalProgress, type FamilyData } from "@family-trail/core";
import { recordsOf } from "@family-trail/core/accounts";
import { t } from "i18next";
import { formatDay } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";

export interface RecordList {
  title: string;
  count: number;
  /** Words the first so many, since a child can have thousands of ticks. */
  lines(most: number): { title: string; detail: string }[];
}

const fullDay = (day: string) => formatDay(day, "full");

function listOf<Item>(
  title: string,
  items: Pick<Item[], "length" | "slice">,
  word: (item: Item) => [string, string],
) {
  const line = ([title, detail]: [string, string]) => ({ title, detail });
  return {
    title,
    count: items.length,
    lines: (most: number) => items.slice(0, most).map(word).map(line),
  };
}

/** Everything kept about a member, in words. */
export function wordRecords(data: FamilyData, memberId: string): RecordList[] {
  const { goals, steps, tickCount, ticks, cheers, rests, reviews } = recordsOf(data, memberId);
  const packedTicks = {
    length: tickCount,
    slice: (start?: number, end?: number) => (start === end ? [] : ticks().slice(start, end)),
  };
  const nameOf = (id: string) => data.members[id]?.displayName ?? t("settings.review.someone");
  const stepTitle = (id: string) => data.steps[id]?.title ?? "";
  const deleted = t("settings.review.deleted");
  return [
    listOf(t("settings.review.goals"), goals, (goal) => [
      goal.title,
      dotted(
        goal.deletedOn
          ? deleted
          : t(`settings.review.status.${goalProgress(data, goal.id).status}`),
        goal.notes,
      ),
    ]),
    listOf(t("settings.review.steps"), steps, (step) => [
      step.title,
      dotted(data.goals[step.goalId]?.title, step.deletedOn && deleted),
    ]),
    listOf(t("settings.review.ticks"), packedTicks, ({ stepId, date, byMemberId }) => [
      stepTitle(stepId),
      dotted(fullDay(date), t("settings.review.tickedBy", { name: nameOf(byMemberId) })),
    ]),
    listOf(t("settings.review.cheers"), cheers, ({ emoji, fromId, toId, stepId, createdAt }) => [
      t("settings.review.cheer", { emoji, from: nameOf(fromId), to: nameOf(toId) }),
      dotted(stepTitle(stepId), fullDay(dayOf(createdAt))),
    ]),
    listOf(t("settings.review.rests"), rests, ({ from, to }) => [
      t("settings.review.range", { from: fullDay(from), to: fullDay(to) }),
      "",
    ]),
    listOf(t("settings.review.reviews"), reviews, ({ weekStart, text }) => [
      t("settings.review.week", { date: fullDay(weekStart) }),
      text,
    ]),
  ];
}
