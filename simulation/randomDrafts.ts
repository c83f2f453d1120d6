import * as core from "@family-trail/core";
import type {
  ChangeDraft,
  ChangeType,
  Day,
  FamilyData,
  PlanEdit,
  Rhythm,
} from "@family-trail/core";
import { GUARDIAN, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import { TINY_JPEG } from "../server/test/support/pictures";
import type { Dice } from "./dice";
import { FIRST_DAY } from "./world";

/** The other kinds are made only when a phone offers back to a restored server. */
type ChosenType = Exclude<ChangeType, "record.recall" | "member.unlink">;

const STAYING = [ORGANIZER, GUARDIAN, TEEN, KID];

/** How many times likelier than the rest. */
const WEIGHTS: Record<string, number> = {
  "tick.set": 14,
  "tick.unset": 7,
  "cheer.send": 3,
  "step.edit": 9,
  "goal.edit": 4,
  "occurrence.hand": 3,
  "occurrence.move": 3,
  "rest.set": 2,
  "review.write": 2,
  "family.rename": 2,
};

function randomRhythm(dice: Dice): Rhythm {
  const [weekday, every] = [dice.between(1, 7), dice.pick([1, 1, 2])];
  return dice.pick<Rhythm>([
    { kind: "once" },
    { kind: "daily", every },
    { kind: "weekly", weekdays: [weekday, dice.between(1, 7)], every },
    { kind: "monthlyByDate", monthDay: weekday },
    { kind: "monthlyByWeekday", nth: 1, weekday },
    { kind: "flexible", timesPerWeek: weekday },
  ]);
}

/** Something that a person might do next. Few steps and days, so that phones keep colliding. */
export function randomDrafts(data: FamilyData, dice: Dice, selfId: string, today: Day) {
  const [text, newId, flag] = [`Text ${dice.id()}`, dice.id(), dice.chance(0.5)];
  const seldom = dice.chance(0.3);
  const step = dice.pick(Object.values(data.steps));
  const { id: stepId, goalId } = step;
  const date = core.shiftDay(today, dice.pick([-2, -1, 0, 0, 0, 1]));
  const rowDate = core.isOnceStep(step) ? step.dueDate : date;
  const row = core.occurrenceOf(data, step, rowDate, today);
  const memberId = dice.pick(core.membersOf(data)).id;
  const childId = dice.pick(core.childrenOf(data)).id;
  const leaving = Object.keys(data.members).filter((id) => !STAYING.includes(id));
  const oneOf = <Item>(items: Item[]) => (items.length > 0 ? [dice.pick(items)] : []);

  function addStep(goal: string) {
    const plan = { ownerId: memberId, firstDay: date, ...core.settingsOf(randomRhythm(dice)) };
    const fields = { title: text, dueDate: flag ? date : null };
    return core.stepDraft({ stepId: dice.id(), goalId: goal }, fields, plan);
  }

  function editStep(): ChangeDraft[] {
    if (dice.chance(0.1)) return core.handOverForGood(data, step, rowDate, memberId, today).drafts;
    const fields = flag ? { title: text } : { timeOfDay: `1${dice.between(0, 9)}:00` };
    if (seldom) return [{ type: "step.edit", stepId, fields }];
    const plan = dice.pick<PlanEdit>([
      { ownerId: memberId },
      core.settingsOf(randomRhythm(dice)),
      { weekdays: [dice.between(1, 7)] },
      { targetCount: dice.pick([1, 3, 6, 30]) },
      { keepGoing: flag },
      { firstDay: core.shiftDay(date, flag ? -9 : 0) },
      { lastDay: flag ? date : null },
      { turns: [memberId, childId], turnBy: flag ? "time" : "week" },
    ]);
    return core.editPlan(step, plan, today).drafts;
  }

  function setRest(): ChangeDraft[] {
    const to = core.shiftDay(date, dice.between(0, 3));
    const rest = { memberId, from: date, to, repeatWeeks: flag ? 2 : null, withGoals: seldom };
    const edits = [
      core.addRest(newId, rest),
      core.addRest(newId, rest),
      core.endRests(data, memberId, today),
      ...oneOf(Object.values(data.rests)).map((held) => core.editRest(held, { to, label: text })),
    ];
    return dice.pick(edits).drafts;
  }

  const makers: Record<ChosenType, () => ChangeDraft[]> = {
    "tick.set": () => [core.tickDraft(row, today)],
    "tick.unset": () => [core.untickDraft(data, row)],
    "cheer.send": () => [
      { type: "cheer.send", stepId, date: row.tick?.date ?? date, toId: row.ownerId, emoji: "👏" },
    ],
    "occurrence.skip": () => core.setSkipped(stepId, rowDate ?? today, flag).drafts,
    "occurrence.hand": () => core.handOverRow(data, step, rowDate, memberId, today).drafts,
    "occurrence.move": () =>
      core.moveRow(data, step, rowDate, core.shiftDay(date, flag ? 1 : -1)).drafts,
    "step.add": () => [addStep(goalId)],
    "step.edit": editStep,
    "step.delete": () => [{ type: "step.delete", stepId, deleted: flag }],
    "goal.add": () => [core.goalDraft(newId, { title: text, childId }), addStep(newId)],
    "goal.edit": () => [
      {
        type: "goal.edit",
        goalId,
        fields: seldom ? { title: text } : { notes: `${text}, for adults` },
        replaces: data.goals[goalId]?.notes,
      },
    ],
    "goal.archive": () => [{ type: "goal.archive", goalId, archived: seldom }],
    "goal.pause": () => [{ type: "goal.pause", goalId, through: flag ? date : null }],
    "goal.finish": () => core.finishGoal(goalId, seldom).drafts,
    "goal.delete": () => [{ type: "goal.delete", goalId, deleted: seldom }],
    "treat.set": () => [
      {
        type: "treat.set",
        goalId,
        place: flag ? "1" : "end",
        treat: seldom ? null : { title: text, picture: "🥞" },
      },
    ],
    "rest.set": setRest,
    "review.write": () => {
      const replaces = data.reviews[core.weekReviewId(FIRST_DAY, selfId)]?.text ?? "";
      return [{ type: "review.write", weekStart: FIRST_DAY, text, replaces }];
    },
    "text.dismiss": () =>
      oneOf(core.lostTextsOf(data, selfId)).map(({ about, at }) => ({
        type: "text.dismiss",
        about,
        writtenAt: at,
      })),
    "family.rename": () => [{ type: "family.rename", name: text }],
    "member.add": () => {
      const fields = { displayName: text, ageBand: "Kid" as const, color: core.MEMBER_COLORS[4] };
      return [{ type: "member.add", memberId: newId, fields }];
    },
    "member.edit": () => [{ type: "member.edit", memberId, fields: { displayName: text } }],
    "member.style": () => [
      {
        type: "member.style",
        memberId: childId,
        fields: flag ? { companion: newId } : { look: dice.pick(core.LOOKS) },
      },
    ],
    "member.remove": () => oneOf(leaving).map((id) => ({ type: "member.remove", memberId: id })),
    "member.purge": () => oneOf(leaving).map((id) => ({ type: "member.purge", memberId: id })),
    "photo.set": () => [{ type: "photo.set", memberId, jpeg: flag ? TINY_JPEG : null }],
    "pin.ask": () => [{ type: "pin.ask", requestId: newId }],
    "pin.answer": () =>
      oneOf(data.members[ORGANIZER]?.pinRequests ?? []).map(({ id }) => ({
        type: "pin.answer",
        memberId: ORGANIZER,
        requestId: id,
        approved: flag,
      })),
  };

  // Or the rest of the run would have little to work on.
  if (data.goals[goalId]?.deletedOn && dice.chance(0.2)) return makers["goal.delete"]();
  const weighted = Object.entries(makers).flatMap(([type, make]) =>
    Array.from({ length: WEIGHTS[type] ?? 1 }, () => make),
  );
  return dice.pick(weighted)();
}
