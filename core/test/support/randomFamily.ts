import fc from "fast-check";
import {
  type ChangeDraft,
  dayList,
  hasSetDays,
  NTHS,
  occurrenceOf,
  plannedDateOf,
  type Rhythm,
  settingsOf,
  shiftDay,
  stepDraft,
  tickDraft,
  untickDraft,
} from "../../src";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "./testFamily";

export const EVERYONE = [KID, TEEN, ORGANIZER, GUARDIAN];

const KINDS = [
  ...["add", "add", "plan", "setting", "setting", "rename", "date", "delete", "archive"],
  ...["tick", "tick", "tick", "tick", "tickFor", "untick", "cheer", "skip", "hand", "move", "move"],
  ...["rest", "review", "notes", "pause", "finish", "treat", "style", "sleep", "sleep", "sleep"],
];

const weekday = fc.integer({ min: 1, max: 7 });
const ofKind = (kind, settings = {}) => fc.record({ kind: fc.constant(kind), ...settings });
const every = fc.constantFrom(1, 1, 1, 2, 3);

const rhythm = fc.oneof(
  { weight: 4, arbitrary: ofKind("once") },
  { weight: 4, arbitrary: ofKind("daily", { every }) },
  {
    weight: 4,
    arbitrary: ofKind("weekly", { every, weekdays: fc.uniqueArray(weekday, { minLength: 1 }) }),
  },
  ofKind("monthlyByDate", { monthDay: fc.integer({ min: 1, max: 31 }) }),
  ofKind("monthlyByWeekday", { weekday, nth: fc.constantFrom(...NTHS) }),
  ofKind("flexible", { timesPerWeek: weekday }),
) as fc.Arbitrary<Rhythm>;

const actionOf = (kinds: string[]) =>
  fc.record({
    kind: fc.constantFrom(...kinds),
    step: fc.integer({ min: 0, max: 2 }),
    member: fc.constantFrom(...EVERYONE),
    other: fc.constantFrom(null, null, ...EVERYONE),
    by: fc.constantFrom(ORGANIZER, GUARDIAN),
    offset: fc.integer({ min: -3, max: 4 }),
    flag: fc.boolean(),
    rhythm,
    count: fc.integer({ min: 1, max: 6 }),
  });
const action = actionOf(KINDS);
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

/** Some days in a family's life: every kind of change, in any order. */
export const familyActions = fc.array(action, { minLength: 10, maxLength: 70, size: "max" });

const lifeOf = (act: typeof action) =>
  fc.array(
    fc.record({
      act,
      reach: fc.constantFrom(1, 1, 4, 15),
      goodDays: fc.constantFrom(0, 0, 0, 0, 1, 5, 20),
    }),
    { minLength: 10, maxLength: 30, size: "max" },
  );

/** Months in which every due row is ticked, with actions in between that reach weeks back. */
export const longLife = lifeOf(action);
/** The same, with members leaving and with changes that reach the server days late. */
export const troubledLife = lifeOf(
  actionOf([...KINDS, "leave", "latePlan", "latePlan", "latePause"]),
);
type Stretch = typeof longLife extends fc.Arbitrary<(infer Value)[]> ? Value : never;

function draftOf({ data, today }: TestFamily, act: Action): ChangeDraft | null {
  const { member, other, flag, count } = act;
  const stepId = idOf(`step${act.step}x`);
  const date = shiftDay(today, act.offset);
  const settings = settingsOf(act.rhythm);
  const turns = other && other !== member ? [member, other] : null;
  const plan = {
    ...settings,
    ownerId: member,
    targetCount: count,
    keepGoing: flag,
    turns: hasSetDays(settings) ? turns : null,
  };
  const step = data.steps[stepId];
  if (!step) {
    const fields = { title: "Step", dueDate: flag ? date : null };
    return stepDraft({ stepId, goalId: GOAL }, fields, { ...plan, firstDay: date });
  }
  const row = occurrenceOf(data, step, date, date);
  const rest = { memberId: member, from: date, to: shiftDay(date, count - 1), cancelled: !flag };
  const repeats = other ? {} : { repeatWeeks: count, withGoals: count > 3 };
  const setting = [
    { ownerId: member },
    { firstDay: date },
    { lastDay: flag ? date : null },
    { turns, turnBy: flag ? ("week" as const) : null },
    { keepGoing: flag },
    settings,
  ][count - 1];
  const rarely = flag && count > 3;
  const drafts: Record<string, ChangeDraft> = {
    plan: { type: "step.edit", stepId, fields: {}, plan },
    setting: { type: "step.edit", stepId, fields: {}, plan: setting },
    rename: { type: "step.edit", stepId, fields: { title: `Step ${count}` } },
    date: { type: "step.edit", stepId, fields: { dueDate: date } },
    delete: { type: "step.delete", stepId, deleted: rarely },
    archive: { type: "goal.archive", goalId: GOAL, archived: rarely },
    pause: { type: "goal.pause", goalId: GOAL, through: flag ? date : null },
    finish: { type: "goal.finish", goalId: GOAL, finished: rarely },
    notes: {
      type: "goal.edit",
      goalId: GOAL,
      fields: { notes: `Note ${count}` },
      replaces: data.goals[GOAL].notes,
    },
    treat: {
      type: "treat.set",
      goalId: GOAL,
      place: `${count}`,
      treat: flag ? { title: "Pancakes", picture: "🥞" } : null,
    },
    style: { type: "member.style", memberId: member, fields: { look: flag ? "map" : null } },
    tick: tickDraft(row, today),
    tickFor: tickDraft({ ...row, ownerId: member }, today),
    untick: untickDraft(data, row),
    cheer: { type: "cheer.send", stepId, date, toId: row.ownerId, emoji: "❤️" },
    skip: { type: "occurrence.skip", stepId, date, skipped: flag },
    hand: { type: "occurrence.hand", stepId, date, toId: flag ? member : null },
    move: {
      type: "occurrence.move",
      stepId,
      date: plannedDateOf(data, step, date),
      to: shiftDay(date, count - 3),
    },
    rest: {
      type: "rest.set",
      restId: idOf(`rest${count % 2}${member}`),
      fields: { ...rest, ...repeats },
    },
    review: { type: "review.write", weekStart: date, text: `Went well ${count}` },
    leave: { type: flag ? "member.remove" : "member.purge", memberId: count > 3 ? TEEN : GUARDIAN },
  };
  return { ...drafts, latePlan: drafts.plan, latePause: drafts.pause }[act.kind] ?? null;
}

/** Refusals are part of life, so they are passed over. */
export function playActions(actions: Action[], family = new TestFamily("2027-02-24")): TestFamily {
  for (const act of actions) {
    if (act.kind === "sleep") family.today = shiftDay(family.today, act.flag ? 1 : 2);
    const draft = draftOf(family, act);
    const late = act.kind.startsWith("late") && {
      day: shiftDay(family.today, -act.count),
      arrivedOn: family.today,
    };
    if (draft) family.try(draft, { by: act.by, ...late });
  }
  return family;
}

/**
 * Checks after every stretch, so that each check also meets what earlier ones left in caches.
 * `checkAction` sees each action on its own, with the data from before it.
 */
export function playLongLife(
  stretches: Stretch[],
  check: (family: TestFamily) => void,
  checkAction?: (family: TestFamily, before: TestFamily["data"], kind: string) => void,
): void {
  const family = new TestFamily("2027-01-25");
  for (const { act, reach, goodDays } of stretches) {
    const before = family.data;
    playActions([{ ...act, offset: act.offset * reach }], family);
    checkAction?.(family, before, act.kind);
    for (let left = goodDays; left > 0; left--) {
      for (const row of dayList(family.data, family.today)) {
        if (!row.tick) family.try(tickDraft(row, family.today));
      }
      family.today = shiftDay(family.today, 1);
    }
    check(family);
  }
}
