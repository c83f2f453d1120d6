import {
  type Day,
  dayAfter,
  expectedLastDay,
  isOnce,
  type logOf,
  type Plan,
  planSchema,
  type StepFields,
} from "@family-trail/core";
import { t } from "i18next";
import { formatDay, formatTime, weekdayName } from "@/src/i18n/dates";
import { formatList, spoken } from "@/src/i18n/lists";

interface PlanFacts extends Pick<StepFields, "dueDate" | "timeOfDay"> {
  ownerName: string;
  plan: Plan;
  today: Day;
}

/** The year is named only when it is not this one. */
const dayWords = (day: Day, today: Day) =>
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "full");

function onceWords(dueDate: Day | null, today: Day): string {
  if (!dueDate) return t("editor.plan.anyTime");
  if (dueDate === today) return t("editor.plan.once", { when: t("editor.plan.today") });
  if (dueDate === dayAfter(today))
    return t("editor.plan.once", { when: t("editor.plan.tomorrow") });
  return t("editor.plan.once", { when: t("editor.plan.onDay", { day: dayWords(dueDate, today) }) });
}

function recurringWords({ recurrence, weekdays }: Plan): string {
  const days = [...weekdays].sort();
  if (recurrence === "daily" || days.length === 7) return t("editor.plan.daily");
  if (days.length === 0) return t("editor.plan.noWeekday");
  if (days.join("") === "12345") return t("editor.plan.weekdays");
  if (days.join("") === "67") return t("editor.plan.weekends");
  return formatList(
    days.map((day) => t("editor.plan.everyWeekday", { weekday: weekdayName(day) })),
  );
}

/** The first day on which a recurring step is due, when its plan has not begun. Otherwise null. */
export function comingStart(plan: Plan, today: Day): Day | null {
  if (isOnce(plan) || plan.firstDay <= today) return null;
  return expectedLastDay({ ...plan, targetCount: 1 }, today) ?? plan.firstDay;
}

/** "Mia, Mondays and Thursdays at 17:00, 8 times". */
export function planSummary({ ownerName, plan, dueDate, timeOfDay, today }: PlanFacts): string {
  const rhythm = isOnce(plan) ? onceWords(dueDate, today) : recurringWords(plan);
  const start = comingStart(plan, today);
  return spoken(
    ownerName,
    timeOfDay ? t("editor.plan.atTime", { rhythm, time: formatTime(timeOfDay) }) : rhythm,
    !!start && t("editor.plan.from", { day: dayWords(start, today) }),
    !isOnce(plan) && plan.targetCount > 0 && t("editor.plan.times", { count: plan.targetCount }),
    !isOnce(plan) && plan.keepGoing && t("editor.plan.keepGoing"),
  );
}

/** The summary and how it ends: "…, until about 25 March". The log holds the ticks so far. */
export function planSentence(facts: PlanFacts, log?: ReturnType<typeof logOf>): string {
  const { plan, today } = facts;
  const summary = planSummary(facts);
  if (isOnce(plan) || plan.keepGoing || !planSchema.safeParse(plan).success) return summary;
  const last = expectedLastDay(plan, today, log);
  return spoken(
    summary,
    last ? t("editor.plan.until", { day: dayWords(last, today) }) : t("editor.plan.reached"),
  );
}
