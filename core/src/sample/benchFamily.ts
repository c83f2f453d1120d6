import type { FamilyData } from "../model/familyData";
import { CATEGORIES } from "../model/values";
import { dayBefore, daysFrom, shiftDay } from "../rules/days";
import type { Occurrence } from "../rules/occurrences";
import { goalDraft, stepDraft } from "../sync/drafts";
import { Chronicle, type SampleOptions } from "./chronicle";

/**
 * Small and large have the same six members and the same fifty steps a day, so that only their
 * past differs. Each round of goals is archived when the next one starts.
 */
const BENCH_SIZES = {
  small: { days: 11, rounds: 1, stepsPerDay: 50, completions: 500 },
  large: { days: 1096, rounds: 4, stepsPerDay: 50, completions: 50_000 },
  tenfold: { days: 1096, rounds: 4, stepsPerDay: 500, completions: 500_000 },
};
export type BenchSize = keyof typeof BENCH_SIZES;

const STEPS_PER_GOAL = 5;
const CHEERED_SHARE = 0.03;
const PICTURES = ["🪥", "📖", "🏊", "🎹", "🧹", "🥕", "🚲", "🎒"];
const TIMES = ["07:15", "07:45", "12:30", "16:00", "17:30", "19:00"];

type Row = Pick<Occurrence, "stepId" | "ownerId">;

function sixPeople(firstDay: string, seed?: number) {
  const family = new Chronicle("Made-up bench family", "Sam", firstDay, seed);
  const kid = family.addMember("Mia", "Kid");
  const others = [
    ["Noa", "Kid"],
    ["Leo", "Teen"],
    ["Ada", "Teen"],
  ] as const;
  const children = [kid, ...others.map(([name, band]) => family.addMember(name, band))];
  const everyone = [...children, family.addMember("Alex", "Adult"), family.organizerId];
  return { family, kid, children, everyone };
}

function addGoal(
  family: Chronicle,
  title: string,
  childId: string,
  ownerIds: string[],
  targetCount: number,
) {
  const goalId = family.newId();
  family.make(goalDraft(goalId, { title, childId, category: family.pick(CATEGORIES) }));
  const rows = ownerIds.map((ownerId, index): Row => {
    const stepId = family.newId();
    const fields = {
      title: `${title}, step ${index + 1}`,
      picture: family.pick(PICTURES),
      timeOfDay: family.pick(TIMES),
      reminder: true,
    };
    const plan = { ownerId, targetCount, firstDay: family.day, keepGoing: true };
    family.make(stepDraft({ stepId, goalId }, fields, { ...plan, recurrence: "daily" }));
    return { stepId, ownerId };
  });
  return { goalId, rows };
}

const onDay = (rows: Row[], date: string) => rows.map((row) => ({ ...row, date, tick: null }));

/** A made-up family with exactly the size's completions, none today. Mia never missed a day. */
export function benchFamily(size: BenchSize, { today, seed }: SampleOptions): FamilyData {
  const { days, rounds, stepsPerDay, completions } = BENCH_SIZES[size];
  const history = daysFrom(shiftDay(today, -days), dayBefore(today));
  const { family, kid, children, everyone } = sixPeople(shiftDay(today, -days), seed);
  const owners = Array.from(
    { length: stepsPerDay },
    (_, i) => everyone[i % everyone.length] ?? kid,
  );
  let missable = days * owners.filter((ownerId) => ownerId !== kid).length;
  let misses = days * stepsPerDay - completions;
  let goals: ReturnType<typeof addGoal>[] = [];

  history.forEach((day, dayIndex) => {
    family.day = day;
    family.clock("00:00");
    if (dayIndex % (days / rounds) === 0) {
      for (const { goalId } of goals) family.make({ type: "goal.archive", goalId, archived: true });
      const round = dayIndex / (days / rounds) + 1;
      goals = Array.from({ length: stepsPerDay / STEPS_PER_GOAL }, (_, index) => {
        const ownerIds = owners.slice(index * STEPS_PER_GOAL, (index + 1) * STEPS_PER_GOAL);
        const childId = children[index % children.length] ?? kid;
        return addGoal(
          family,
          `Goal ${round}.${index + 1}`,
          childId,
          ownerIds,
          round < rounds ? 200 : 365,
        );
      });
    }
    const done = onDay(
      goals.flatMap(({ rows }) => rows),
      day,
    ).filter(({ ownerId }) => {
      const missed = ownerId !== kid && family.random() * missable-- < misses;
      if (missed) misses--;
      return !missed;
    });
    family.tick(done);
    family.cheer(...done.filter(() => family.random() < CHEERED_SHARE));
  });
  return family.data;
}

/** A made-up family with the goals "30 stones" and "900 stones", each half walked. */
export function trailsFamily({ today, seed }: SampleOptions): FamilyData {
  const { family, kid } = sixPeople(shiftDay(today, -150), seed);
  for (const stones of [900, 30]) {
    const days = daysFrom(shiftDay(today, -stones / 6), dayBefore(today));
    family.day = shiftDay(today, -days.length);
    const { rows } = addGoal(family, `${stones} stones`, kid, [kid, kid, kid], stones / 3);
    for (const day of days) {
      family.day = day;
      family.tick(onDay(rows, day));
    }
  }
  return family.data;
}
