import {
  type ChangeDraft,
  childrenOf,
  type FamilyData,
  goalDraft,
  logOf,
  MEMBER_COLORS,
  membersOf,
  occurrenceOf,
  currentPlan,
  shiftDay,
  stepDraft,
  tickDraft,
  untickDraft,
} from "@family-trail/core";
import { GUARDIAN, KID, TEEN } from "@family-trail/core/testing";
import type { Dice } from "./dice";
import { FIRST_DAY } from "./world";

/** Something that a person might do next. Few steps and days, so that phones keep colliding. */
export function randomDrafts(data: FamilyData, dice: Dice): ChangeDraft[] {
  const text = `Text ${dice.id()}`;
  const newId = dice.id();
  const step = dice.pick(Object.values(data.steps));
  const { id: stepId, goalId } = step;
  const date = shiftDay(FIRST_DAY, dice.between(-1, 1));
  const row = occurrenceOf(data, step, date, date);
  const memberId = dice.pick(membersOf(data)).id;
  const childId = dice.pick(childrenOf(data)).id;
  const flag = dice.chance(0.5);
  const plan = { ownerId: memberId, recurrence: "daily" as const, firstDay: date };
  const newStep = (goal: string) =>
    stepDraft({ stepId: dice.id(), goalId: goal }, { title: text }, plan);
  const signedIn = dice.pick([KID, TEEN, GUARDIAN]);
  const newcomer = Object.values(data.members).find((m) => !m.hasSignIn && m.id !== KID)?.id;

  if (dice.chance(0.45)) {
    const isTicked = logOf(data, stepId).isTicked(date);
    if (!isTicked) return [tickDraft(row, date)];
    const cheer: ChangeDraft = { type: "cheer.send", stepId, date, toId: row.ownerId, emoji: "👏" };
    return [dice.chance(0.7) ? untickDraft(data, row) : cheer];
  }
  const rest = { memberId, from: date, to: shiftDay(date, dice.between(0, 9)), cancelled: flag };
  const newPlan = { ...currentPlan(step), ownerId: signedIn, targetCount: dice.between(1, 365) };
  const fields = { displayName: text, ageBand: "Kid" as const, color: MEMBER_COLORS[4] };
  return dice.pick<ChangeDraft[]>([
    [{ type: "step.edit", stepId, fields: { title: text } }],
    [{ type: "step.edit", stepId, fields: { title: text } }],
    [{ type: "step.edit", stepId, fields: { timeOfDay: `1${dice.between(0, 9)}:00` } }],
    [{ type: "step.edit", stepId, fields: {}, plan: newPlan }],
    [{ type: "step.delete", stepId, deleted: flag }],
    [{ type: "goal.edit", goalId, fields: flag ? { title: text } : { notes: text } }],
    [{ type: "goal.archive", goalId, archived: flag }],
    [{ type: "family.rename", name: text }],
    [{ type: "family.rename", name: text }],
    [{ type: "member.edit", memberId, fields: { displayName: text } }],
    [{ type: "occurrence.skip", stepId, date, skipped: flag }],
    [{ type: "occurrence.hand", stepId, date, toId: flag ? signedIn : null }],
    [{ type: "rest.set", restId: newId, fields: rest }],
    [{ type: "review.write", weekStart: FIRST_DAY, text }],
    flag ? [newStep(goalId)] : [goalDraft(newId, { title: text, childId }), newStep(newId)],
    newcomer
      ? [{ type: flag ? "member.remove" : "member.purge", memberId: newcomer }]
      : [{ type: "member.add", memberId: newId, fields }],
  ]);
}
