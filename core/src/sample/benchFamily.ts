import { groupBy } from "../collections";
import type { FamilyData } from "../model/familyData";
import type { Plan } from "../model/plan";
import { CATEGORIES, type Day } from "../model/values";
import { type Rhythm, settingsOf } from "../rhythm";
import { dateInMonth, dayAfter, dayBefore, daysBetween, daysFrom, shiftDay } from "../rules/days";
import { dayList, isFlexibleRow } from "../rules/lists";
import { goalDraft, stepDraft } from "../sync/drafts";
import { BulkTicks } from "./bulkTicks";
import { Chronicle, type SampleOptions } from "./chronicle";

/**
 * Small and large have the same six members and the same fifty open steps, so that only their
 * past differs. Each round of goals is archived when the next one starts.
 */
const BENCH_SIZES = {
  small: { days: 11, rounds: 1, openSteps: 50, completions: 500 },
  large: { days: 1096, rounds: 4, openSteps: 50, completions: 50_000 },
  tenfold: { days: 1096, rounds: 4, openSteps: 500, completions: 500_000 },
};
export type BenchSize = keyof typeof BENCH_SIZES;

const STEPS_PER_GOAL = 5;
const CHEERED_SHARE = 0.03;
const PICTURES = ["🪥", "📖", "🏊", "🎹", "🧹", "🥕", "🚲", "🎒"];
const TIMES = ["07:15", "07:45", "12:30", "16:00", "17:30", "19:00"];

/** By a step's place among every fifty. The others are daily. */
const RHYTHMS: Record<number, Rhythm> = {
  6: { kind: "flexible", timesPerWeek: 5 },
  7: { kind: "monthlyByDate", monthDay: 15 },
  13: { kind: "monthlyByWeekday", nth: -1, weekday: 7 },
  20: { kind: "weekly", weekdays: [1, 2, 3, 4, 5], every: 1 },
  39: { kind: "daily", every: 2 },
};
const IN_TURNS = [24, 25, 26, 27, 28, 29];

type StepPlan = Partial<Plan> & Pick<Plan, "ownerId" | "targetCount">;

function sixPeople(firstDay: string, seed?: number) {
  const family = new Chronicle("Made-up bench family", "Sam", firstDay, seed);
  const kid = family.addMember("Mia", "Kid");
  const sibling = family.addMember("Noa", "Kid");
  const children = [kid, sibling, family.addMember("Leo", "Teen"), family.addMember("Ada", "Teen")];
  const everyone = [...children, family.addMember("Alex", "Adult"), family.organizerId];
  return { family, kid, sibling, children, everyone };
}

function addGoal(family: Chronicle, title: string, childId: string, plans: StepPlan[]) {
  const goalId = family.newId();
  family.make(goalDraft(goalId, { title, childId, category: family.pick(CATEGORIES) }));
  const stepIds = plans.map((plan, index) => {
    const stepId = family.newId();
    const fields = {
      title: `${title}, step ${index + 1}`,
      picture: family.pick(PICTURES),
      timeOfDay: family.pick(TIMES),
      reminder: true,
    };
    const daily = { recurrence: "daily", firstDay: family.day, keepGoing: true } as const;
    family.make(stepDraft({ stepId, goalId }, fields, { ...daily, ...plan }));
    return stepId;
  });
  return { goalId, stepIds };
}

/** Steps are dealt to the members in order. Six of every fifty go round all of them. */
function dealtPlan(index: number, everyone: string[], targetCount: number): StepPlan {
  const place = index % everyone.length;
  const [ownerId = "", ...others] = [...everyone.slice(place), ...everyone.slice(0, place)];
  const rhythm = RHYTHMS[index % 50];
  return {
    ownerId,
    targetCount,
    ...(rhythm && settingsOf(rhythm)),
    ...(IN_TURNS.includes(index % 50) && { turns: [ownerId, ...others] }),
  };
}

/** Two days in every fortnight, and last five days ago, so that today is alike at every size. */
function restEveryFortnight(family: Chronicle, memberId: string, today: Day) {
  const from = shiftDay(family.day, (daysBetween(family.day, today) - 5) % 14);
  const fields = { memberId, from, to: dayAfter(from), repeatWeeks: 2, cancelled: false };
  family.make({ type: "rest.set", restId: family.newId(), fields });
}

/** A made-up family with exactly the size's completions, none today. Mia never missed a day. */
export function benchFamily(size: BenchSize, { today, seed }: SampleOptions): FamilyData {
  const { days, rounds, openSteps, completions } = BENCH_SIZES[size];
  const history = daysFrom(shiftDay(today, -days), dayBefore(today));
  const { family, kid, sibling, children, everyone } = sixPeople(shiftDay(today, -days), seed);
  restEveryFortnight(family, sibling, today);
  const bulk = new BulkTicks(family, CHEERED_SHARE);
  let goalIds: string[] = [];
  let ticked = 0;

  function startRound(round: number) {
    for (const goalId of goalIds) family.make({ type: "goal.archive", goalId, archived: true });
    goalIds = Array.from({ length: openSteps / STEPS_PER_GOAL }, (_, goal) => {
      const plans = Array.from({ length: STEPS_PER_GOAL }, (_, step) =>
        dealtPlan(goal * STEPS_PER_GOAL + step, everyone, round < rounds ? 200 : 365),
      );
      const childId = children[goal % children.length] ?? kid;
      return addGoal(family, `Goal ${round}.${goal + 1}`, childId, plans).goalId;
    });
  }

  history.forEach((day, dayIndex) => {
    family.day = day;
    family.clock("00:00");
    if (dayIndex % (days / rounds) === 0) startRound(dayIndex / (days / rounds) + 1);
    // Steps are missed only while the family is far enough ahead to make up for a rest.
    const pace = Math.floor((completions * (dayIndex + 1)) / days + openSteps / 3);
    const done = new Set(dayList(family.data, day));
    const missable = [...done].filter(({ ownerId }) => ownerId !== kid);
    while (ticked + done.size > Math.min(pace, completions)) done.delete(family.pick(missable));
    ticked += done.size;
    // Whether a flexible step is due tomorrow depends on today's tick, so that one cannot wait.
    const byFlexible = groupBy([...done], (row) => isFlexibleRow(family.data, row));
    family.tick(byFlexible.get(true) ?? []);
    bulk.add(byFlexible.get(false) ?? []);
    if (dayAfter(day) === today || dateInMonth(dayAfter(day)) === 1) bulk.pack();
  });
  return family.data;
}

/** A made-up family with the goals "30 stones" and "900 stones", each half walked. */
export function trailsFamily({ today, seed }: SampleOptions): FamilyData {
  const { family, kid } = sixPeople(shiftDay(today, -150), seed);
  for (const stones of [900, 30]) {
    const days = daysFrom(shiftDay(today, -stones / 6), dayBefore(today));
    family.day = shiftDay(today, -days.length);
    const plan = { ownerId: kid, targetCount: stones / 3 };
    const { stepIds } = addGoal(family, `${stones} stones`, kid, [plan, plan, plan]);
    for (const date of days) {
      family.day = date;
      family.tick(stepIds.map((stepId) => ({ stepId, ownerId: kid, date, tick: null })));
    }
  }
  return family.data;
}
