import { oldestFirst } from "../collections";
import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import { everyStepOf, stepsOf } from "../rules/goals";
import { newStepDrafts, outlineAsHeld, type StepOutline } from "./outlines";
import { type StepEdit, stepEditDrafts, withEdit } from "./stepEdits";

/**
 * What was done to a goal's steps and is not saved yet. It lies over the family's data, so another
 * phone's changes show through, and dropping it leaves no trace.
 */
export interface PendingSteps {
  added: StepOutline[];
  /** Of saved steps, by id. */
  edits: Record<string, StepEdit>;
  deleted: string[];
  restored: string[];
  order: string[] | null;
}

export const NOTHING_PENDING: PendingSteps = {
  added: [],
  edits: {},
  deleted: [],
  restored: [],
  order: null,
};

export type StepChange =
  | { kind: "add"; steps: StepOutline[] }
  | { kind: "edit"; stepId: string; edit: StepEdit }
  /** "keep" takes back a deletion that is pending; "restore" one that was saved. */
  | { kind: "delete" | "keep"; stepId: string }
  | { kind: "restore"; stepId: string; edit?: StepEdit }
  | { kind: "reorder"; order: string[] };

export function withStepChange(pending: PendingSteps, change: StepChange): PendingSteps {
  switch (change.kind) {
    case "add":
      return { ...pending, added: [...pending.added, ...change.steps] };
    case "edit": {
      const draft = pending.added.find(({ id }) => id === change.stepId);
      if (draft) {
        const edited = withEdit(draft, change.edit);
        return { ...pending, added: pending.added.map((step) => (step === draft ? edited : step)) };
      }
      const edit = withEdit(pending.edits[change.stepId] ?? change.edit, change.edit);
      return { ...pending, edits: { ...pending.edits, [change.stepId]: edit } };
    }
    case "delete":
      return { ...pending, deleted: [...pending.deleted, change.stepId] };
    case "keep":
      return { ...pending, deleted: pending.deleted.filter((id) => id !== change.stepId) };
    case "restore": {
      const { stepId, edit } = change;
      const restored = { ...pending, restored: [...pending.restored, stepId] };
      return edit ? withStepChange(restored, { kind: "edit", stepId, edit }) : restored;
    }
    case "reorder":
      return { ...pending, order: change.order };
  }
}

/** The goal's steps in order as they would be saved, with those to be deleted still in place. */
export function shownSteps(data: FamilyData, goalId: string, pending: PendingSteps): StepOutline[] {
  const restored = pending.restored.flatMap((id) => data.steps[id] ?? []);
  const saved = [...new Set([...stepsOf(data, goalId), ...restored])].sort(oldestFirst);
  const order = pending.order ?? data.goals[goalId]?.stepOrder ?? [];
  const rank = ({ id }: StepOutline) => (order.includes(id) ? order.indexOf(id) : order.length);
  return [...saved.map((step) => outlineAsHeld(data, step)), ...pending.added]
    .map((step) => withEdit(step, pending.edits[step.id]))
    .sort((a, b) => rank(a) - rank(b));
}

export const keptSteps = (data: FamilyData, goalId: string, pending: PendingSteps): StepOutline[] =>
  shownSteps(data, goalId, pending).filter(({ id }) => !pending.deleted.includes(id));

/** How many more steps the goal can take. A step without an owner keeps its place. */
export function roomForSteps(data: FamilyData, goalId: string, pending = NOTHING_PENDING): number {
  const saved = everyStepOf(data, goalId).filter(
    ({ id, deletedOn }) => !deletedOn || pending.restored.includes(id),
  );
  const kept = [...saved, ...pending.added].filter(({ id }) => !pending.deleted.includes(id));
  return LIMITS.stepsPerGoal - kept.length;
}

/** The changes that save it. Deletions go first, to make room for the rest. */
export function pendingDrafts(
  data: FamilyData,
  goalId: string,
  pending: PendingSteps,
): ChangeDraft[] {
  const drafts = everyStepOf(data, goalId)
    .filter(({ id, deletedOn }) => !deletedOn && pending.deleted.includes(id))
    .map(({ id }): ChangeDraft => ({ type: "step.delete", stepId: id, deleted: true }));
  const kept = keptSteps(data, goalId, pending);
  for (const step of kept) {
    const saved = data.steps[step.id];
    const edit = pending.edits[step.id];
    if (!saved) drafts.push(...newStepDrafts(goalId, [step]));
    if (saved?.deletedOn) drafts.push({ type: "step.delete", stepId: step.id, deleted: false });
    if (saved && edit) drafts.push(...stepEditDrafts(data, saved.id, edit));
  }
  if (pending.order) {
    drafts.push({ type: "goal.edit", goalId, fields: { stepOrder: kept.map(({ id }) => id) } });
  }
  return drafts;
}
