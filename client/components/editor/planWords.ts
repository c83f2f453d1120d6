import {
  type Day,
  dayAfter,
  expectedLastDay,
  type FamilyData,
  isOnce,
  isPresent,
  type logOf,
  nextDates,
  ownersOf,
  type Plan,
  planSchema,
  rhythmOf,
  type StepFields,
} from "@family-trail/core";
import { t } from "i18next";
import { formatDay, formatTime } from "@/src/i18n/dates";
import { formatList, spoken } from "@/src/i18n/lists";
import { rhythmWords } from "@/src/i18n/rhythmWords";

interface PlanFacts extends Pick<StepFields, "dueDate" | "timeOfDay"> {
  ownerName: string;
  plan: Plan;
  today: Day;
}

/** The year is named only when it is not this one. */
const dayWords = (day: Day, today: Day) =>
  formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "dayMonth" : "full");

function onceWords(dueDate: Day | null, today: Day): string {
  if (!dueDate) return t("editor.plan.anyDay");
  if (dueDate === today) return t("editor.plan.today");
  if (dueDate === dayAfter(today)) return t("editor.plan.tomorrow");
  return t("editor.plan.onDay", { day: dayWords(dueDate, today) });
}

/** "Mia", or "Mia and Leo in turn". Those who have left the family are left out. */
export function ownerWords(data: FamilyData, plan: Plan): string {
  const present = ownersOf(plan).filter((id) => isPresent(data, id));
  const names = formatList(present.map((id) => data.members[id]?.displayName ?? ""));
  return present.length > 1 ? t(`editor.plan.inTurn.${plan.turnBy ?? "time"}`, { names }) : names;
}

/** The first day on which a recurring step is due, when its plan has not begun. Otherwise null. */
function comingStart(plan: Plan, today: Day): Day | null {
  if (isOnce(plan) || plan.firstDay <= today) return null;
  return nextDates(plan, today, 1)[0] ?? plan.firstDay;
}

/** Who and when, without how it ends. */
function whoAndWhen({ ownerName, plan, dueDate, timeOfDay, today }: PlanFacts): string {
  const rhythm = spoken(rhythmWords(rhythmOf(plan)), isOnce(plan) && onceWords(dueDate, today));
  const start = comingStart(plan, today);
  return spoken(
    ownerName,
    timeOfDay ? t("editor.plan.atTime", { rhythm, time: formatTime(timeOfDay) }) : rhythm,
    !!start && t("editor.plan.from", { day: dayWords(start, today) }),
  );
}

const timesWords = ({ targetCount: count }: Plan) => count > 0 && t("editor.plan.times", { count });

const lastDayWords = ({ plan, today }: PlanFacts) =>
  !!plan.lastDay && t("editor.plan.until", { day: dayWords(plan.lastDay, today) });

/** "Mia, Mondays and Thursdays at 17:00, 8 times". A count that ends nothing is left out. */
export function planSummary(facts: PlanFacts): string {
  const { plan } = facts;
  if (isOnce(plan)) return whoAndWhen(facts);
  return spoken(whoAndWhen(facts), !plan.keepGoing && timesWords(plan), lastDayWords(facts));
}

type Log = ReturnType<typeof logOf>;

function endWords(facts: PlanFacts, log?: Log) {
  const { plan, today } = facts;
  if (!planSchema.safeParse(plan).success) return null;
  if (plan.keepGoing) return t("editor.plan.keepGoing");
  if (log && log.count >= plan.targetCount) return t("editor.plan.reached");
  const last = expectedLastDay(plan, today, log);
  return last ? t("editor.plan.untilAbout", { day: dayWords(last, today) }) : lastDayWords(facts);
}

/** The summary and how it ends: "…, until about 25 March". The log holds the ticks so far. */
export function planSentence(facts: PlanFacts, log?: Log): string {
  const { plan } = facts;
  if (isOnce(plan) || (plan.keepGoing && plan.lastDay)) return planSummary(facts);
  return spoken(whoAndWhen(facts), timesWords(plan), endWords(facts, log));
}
