import fc from "fast-check";
import {
  type ChangeDraft,
  dayList,
  occurrenceOf,
  currentPlan,
  RECURRENCES,
  shiftDay,
  stepDraft,
  tickDraft,
  untickDraft,
} from "../../src";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "./testFamily";

export const EVERYONE = [KID, TEEN, ORGANIZER, GUARDIAN];

const KINDS = [
  ...["add", "add", "plan", "rename", "date", "delete", "archive"],
  ...["tick", "tick", "tick", "tick", "untick", "cheer", "skip", "hand", "rest", "review"],
  ...["sleep", "sleep"],
];

const action = fc.record({
  kind: fc.constantFrom(...KINDS),
  step: fc.integer({ min: 0, max: 2 }),
  member: fc.constantFrom(...EVERYONE),
  by: fc.constantFrom(ORGANIZER, GUARDIAN),
  offset: fc.integer({ min: -3, max: 4 }),
  flag: fc.boolean(),
  recurrence: fc.constantFrom(...RECURRENCES),
  weekdays: fc.uniqueArray(fc.integer({ min: 1, max: 7 }), { minLength: 1 }),
  count: fc.integer({ min: 1, max: 6 }),
});
type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

/** Some days in a family's life: edits, ticks, hand-overs and rest days in any order. */
export const familyActions = fc.array(action, { minLength: 10, maxLength: 70, size: "max" });

/** Months in which every due row is ticked, with actions in between that reach weeks back. */
export const longLife = fc.array(
  fc.record({
    act: action,
    reach: fc.constantFrom(1, 1, 4, 15),
    goodDays: fc.constantFrom(0, 0, 0, 0, 1, 5, 20),
  }),
  { minLength: 10, maxLength: 30, size: "max" },
);
type Stretch = typeof longLife extends fc.Arbitrary<(infer Value)[]> ? Value : never;

function draftOf({ data, today }: TestFamily, act: Action): ChangeDraft | null {
  const { member, flag, recurrence, weekdays, count } = act;
  const stepId = idOf(`step${act.step}x`);
  const date = shiftDay(today, act.offset);
  const plan = { ownerId: member, recurrence, weekdays, targetCount: count, keepGoing: flag };
  const step = data.steps[stepId];
  if (!step) {
    const fields = { title: "Step", dueDate: flag ? date : null };
    return stepDraft({ stepId, goalId: GOAL }, fields, { ...plan, firstDay: date });
  }
  const row = occurrenceOf(data, step, date, date);
  const rest = { memberId: member, from: date, to: shiftDay(date, count - 1), cancelled: !flag };
  const drafts: Record<string, ChangeDraft> = {
    plan: { type: "step.edit", stepId, fields: {}, plan: { ...currentPlan(step), ...plan } },
    rename: { type: "step.edit", stepId, fields: { title: `Step ${count}` } },
    date: { type: "step.edit", stepId, fields: { dueDate: date } },
    delete: { type: "step.delete", stepId, deleted: flag },
    archive: { type: "goal.archive", goalId: GOAL, archived: flag && count > 3 },
    tick: tickDraft(row, today),
    untick: untickDraft(data, row),
    cheer: { type: "cheer.send", stepId, date, toId: row.ownerId, emoji: "❤️" },
    skip: { type: "occurrence.skip", stepId, date, skipped: flag },
    hand: { type: "occurrence.hand", stepId, date, toId: flag ? member : null },
    rest: { type: "rest.set", restId: idOf(`rest${count}x`), fields: rest },
    review: { type: "review.write", weekStart: date, text: `Went well ${count}` },
  };
  return drafts[act.kind] ?? null;
}

/** Refusals are part of life, so they are passed over. */
export function playActions(actions: Action[], family = new TestFamily("2027-02-24")): TestFamily {
  for (const act of actions) {
    if (act.kind === "sleep") family.today = shiftDay(family.today, act.flag ? 1 : 2);
    const draft = draftOf(family, act);
    if (draft) family.try(draft, { by: act.by });
  }
  return family;
}

/** Checks after every stretch, so that each check also meets what earlier ones left in caches. */
export function playLongLife(stretches: Stretch[], check: (family: TestFamily) => void): void {
  const family = new TestFamily("2027-01-25");
  for (const { act, reach, goodDays } of stretches) {
    playActions([{ ...act, offset: act.offset * reach }], family);
    for (let left = goodDays; left > 0; left--) {
      for (const row of dayList(family.data, family.today)) {
        if (!row.tick) family.try(tickDraft(row, family.today));
      }
      family.today = shiftDay(family.today, 1);
    }
    check(family);
  }
}
