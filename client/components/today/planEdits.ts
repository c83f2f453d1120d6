import {
  type ChangeDraft,
  type Day,
  dayBefore,
  type FamilyData,
  logOf,
  currentPlan,
  planOn,
  type Rest,
  type Step,
} from "@family-trail/core";
import { isRowDone } from "./agenda";
import type { Row } from "./useTick";

/** Changes to make, and the changes that take them back. */
export interface Undoable {
  drafts: ChangeDraft[];
  undo: ChangeDraft[];
}

const pair = (draft: ChangeDraft, undo: ChangeDraft): Undoable => ({
  drafts: [draft],
  undo: [undo],
});

export const together = (edits: Undoable[]): Undoable => ({
  drafts: edits.flatMap((edit) => edit.drafts),
  undo: edits.flatMap((edit) => edit.undo),
});

export function setSkipped(stepId: string, date: Day, skipped: boolean): Undoable {
  const skip = { type: "occurrence.skip", stepId, date } as const;
  return pair({ ...skip, skipped }, { ...skip, skipped: !skipped });
}

export function moveToDay(step: Step, dueDate: Day): Undoable {
  const edit = { type: "step.edit", stepId: step.id } as const;
  return pair({ ...edit, fields: { dueDate } }, { ...edit, fields: { dueDate: step.dueDate } });
}

function setHandedTo(data: FamilyData, stepId: string, date: Day, toId: string | null): Undoable {
  const hand = { type: "occurrence.hand", stepId, date } as const;
  const before = logOf(data, stepId).exceptionOn(date)?.handedTo ?? null;
  return before === toId ? together([]) : pair({ ...hand, toId }, { ...hand, toId: before });
}

/** Handing a day back to its planned owner clears the hand-over, so it follows later edits again. */
export function handOverDay(data: FamilyData, step: Step, date: Day, toId: string): Undoable {
  return setHandedTo(data, step.id, date, planOn(step, date).ownerId === toId ? null : toId);
}

/** A new owner applies from today. The open row that was tapped goes to them too, whatever its day. */
export function handOverForGood(
  data: FamilyData,
  step: Step,
  row: Row,
  toId: string,
  today: Day,
): Undoable {
  const edit = { type: "step.edit", stepId: step.id, fields: {} } as const;
  const plan = currentPlan(step);
  const newOwner = pair({ ...edit, plan: { ...plan, ownerId: toId } }, { ...edit, plan });
  if (row.date === null || isRowDone(data, row)) return newOwner;
  return together([newOwner, setHandedTo(data, step.id, row.date, row.date < today ? toId : null)]);
}

type RestEdit = Partial<Pick<Rest, "to" | "cancelled">>;

function editRest({ id, at, ...fields }: Rest, edit: RestEdit): Undoable {
  const set = { type: "rest.set", restId: id } as const;
  return pair({ ...set, fields: { ...fields, ...edit } }, { ...set, fields });
}

export function addRest(restId: string, days: Pick<Rest, "memberId" | "from" | "to">): Undoable {
  return editRest({ id: restId, at: 0, ...days, cancelled: true }, { cancelled: false });
}

export const removeRest = (rest: Rest): Undoable => editRest(rest, { cancelled: true });

/** Today becomes an ordinary day again, and the days already rested stay so. */
export const endRest = (rest: Rest, today: Day): Undoable =>
  rest.from < today ? editRest(rest, { to: dayBefore(today) }) : removeRest(rest);
