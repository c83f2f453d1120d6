import type { Change, ChangeOf } from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import { LIMITS } from "../model/limits";
import type { Goal } from "../model/records";
import { isAdult } from "../rules/members";
import { writeDeletion } from "./deletion";
import {
  authorOf,
  type Handlers,
  need,
  needLiveGoal,
  needPresentMember,
  needUnusedId,
  refuseIf,
  refuseProblem,
} from "./guards";
import { lostTextsAfter } from "./keptTexts";
import { beats, writeFields, writeVersion } from "./lastWrite";
import { needRoomForGoal } from "./room";

export const withGoal = (goal: Goal): Patch => ({ goals: { [goal.id]: goal } });

function needChild(data: FamilyData, change: Change, childId: string): void {
  needPresentMember(data, change, childId);
  refuseIf(isAdult(need(data, data.members, childId)), "notAChild");
}

function withNotesKept(
  before: Goal,
  edited: Goal,
  change: ChangeOf<"goal.edit">,
  authorId: string,
): Goal {
  const { fields, at, replaces } = change;
  const hasWon = edited.notes === fields.notes && edited.stamps.notes === at;
  const lostNotes = lostTextsAfter(before.lostNotes, {
    held: {
      authorId: before.notesBy ?? null,
      text: before.notes ?? "",
      at: before.stamps.notes ?? before.createdAt,
    },
    written: { authorId, text: fields.notes ?? "", at },
    hasWon,
    replaces,
  });
  return { ...edited, lostNotes, ...(hasWon && { notesBy: authorId }) };
}

export const goalChanges: Handlers<
  | "goal.add"
  | "goal.edit"
  | "goal.archive"
  | "goal.pause"
  | "goal.finish"
  | "goal.delete"
  | "treat.set"
> = {
  "goal.add": (data, change, actor) => {
    const { goalId: id, fields, at } = change;
    if (data.goals[id]) return {};
    needUnusedId(data, id);
    needChild(data, change, fields.childId);
    needRoomForGoal(data, id);
    const notesBy = fields.notes ? authorOf(data, change, actor) : undefined;
    return withGoal({
      id,
      ...fields,
      notesBy,
      archiving: [],
      deletedOn: null,
      createdAt: at,
      stamps: {},
    });
  },

  "goal.edit": (data, change, actor) => {
    const { goalId, fields, at } = change;
    const goal = needLiveGoal(data, change, goalId);
    if (fields.childId) needChild(data, change, fields.childId);
    const edited = writeFields(goal, fields, at);
    if (fields.notes === undefined) return withGoal(edited);
    return withGoal(withNotesKept(goal, edited, change, authorOf(data, change, actor)));
  },

  "goal.archive": (data, change) => {
    const { goalId, archived, day, at } = change;
    const goal = needLiveGoal(data, change, goalId);
    return withGoal({
      ...goal,
      archiving: writeVersion(goal.archiving, { from: day, at, archived }),
    });
  },

  "goal.pause": (data, change) => {
    const { goalId, through, day, at } = change;
    const goal = needLiveGoal(data, change, goalId);
    if (through && through < day) refuseProblem({ field: "through", code: "endsBeforeStart" });
    return withGoal({ ...goal, pausing: writeVersion(goal.pausing, { from: day, at, through }) });
  },

  "goal.finish": (data, change) => {
    const { goalId, finished, day, at } = change;
    const goal = needLiveGoal(data, change, goalId);
    return withGoal({
      ...goal,
      finishing: writeVersion(goal.finishing, { from: day, at, finished }),
    });
  },

  "goal.delete": (data, change) => {
    const goal = need(data, data.goals, change.goalId);
    const written = writeDeletion(goal, change);
    if (goal.deletedOn && !written.deletedOn) needRoomForGoal(data, goal.id);
    return withGoal(written);
  },

  "treat.set": (data, change) => {
    const { goalId, place, treat, at } = change;
    const goal = needLiveGoal(data, change, goalId);
    const held = goal.treats?.[place];
    if (held && !beats({ at, value: treat }, { at: held.at, value: held.treat })) return {};
    const treats = { ...goal.treats, [place]: { treat, at } };
    const inUse = Object.values(treats).filter((each) => each.treat);
    refuseIf(inUse.length > LIMITS.treatsPerGoal, "tooManyTreats");
    return withGoal({ ...goal, treats });
  },
};
