import type { Tick } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { laterDay } from "../rules/days";
import { isPresent } from "../rules/members";
import { plannedDateOf } from "../rules/moves";
import { isSkippedOn, type Occurrence, ticksOf } from "../rules/occurrences";
import { handedTo, plannedAssignment } from "../rules/owners";
import { isOnceStep } from "../rules/plans";
import { editPlan } from "./planEdits";
import { together, type Undoable, undoable } from "./undoable";

/** Ticks the rows that are open. Each tick gets its tag here, so that Undo can name it. */
export function tickRows(
  rows: Occurrence[],
  today: Day,
  tagFor: (tick: Pick<Tick, "stepId" | "date">) => string,
): Undoable {
  const open = rows.filter((row) => !row.tick);
  return together(
    open.map(({ stepId, date: rowDate, ownerId: memberId }) => {
      const date = rowDate ?? today;
      const tag = tagFor({ stepId, date });
      return undoable(
        { type: "tick.set", stepId, date, memberId, tag },
        { type: "tick.unset", stepId, seen: [{ date, tag }] },
      );
    }),
  );
}

/** A once step that is skipped goes to Still open, or waits in Later as "Any time". */
export function setSkipped(stepId: string, date: Day, skipped: boolean): Undoable {
  const skip = { type: "occurrence.skip", stepId, date } as const;
  return undoable({ ...skip, skipped }, { ...skip, skipped: !skipped });
}

/** Moves the occurrence that is now on `date`. Moving a once step changes its date. */
export function moveRow(data: FamilyData, step: Step, date: Day | null, to: Day): Undoable {
  const stepId = step.id;
  if (date === null || isOnceStep(step)) {
    const edit = { type: "step.edit", stepId } as const;
    return together([
      undoable(
        { ...edit, fields: { dueDate: to } },
        { ...edit, fields: { dueDate: step.dueDate } },
      ),
      ...(logOf(data, stepId).exceptionOn(to)?.skipped ? [setSkipped(stepId, to, false)] : []),
    ]);
  }
  const move = { type: "occurrence.move", stepId, date: plannedDateOf(data, step, date) } as const;
  const skipAgain = isSkippedOn(data, step, date) ? setSkipped(stepId, date, true).drafts : [];
  return { drafts: [{ ...move, to }], undo: [{ ...move, to: date }, ...skipAgain] };
}

/** An open once step belongs to today's owner, however old its date is. */
const ownerDayOf = (step: Step, date: Day | null, today: Day): Day =>
  date && !isOnceStep(step) ? date : laterDay(date ?? today, today);

function handDraft(step: Step, date: Day, toId: string | null) {
  return { type: "occurrence.hand", stepId: step.id, date, toId } as const;
}

function holderOf(data: FamilyData, step: Step, day: Day): string | null {
  const id = handedTo(data, step, day);
  return id && isPresent(data, id) ? id : null;
}

/** Handing a row back to its planned owner clears the hand-over, so it follows later edits again. */
export function handOverRow(
  data: FamilyData,
  step: Step,
  date: Day | null,
  toId: string,
  today: Day,
): Undoable {
  const day = ownerDayOf(step, date, today);
  const isPlanned = plannedAssignment(data, step, day).ownerId === toId;
  return undoable(
    handDraft(step, date ?? today, isPlanned ? null : toId),
    handDraft(step, date ?? today, holderOf(data, step, day)),
  );
}

/** A new owner applies from today. The open row that was tapped goes to them too, whatever its day. */
export function handOverForGood(
  data: FamilyData,
  step: Step,
  date: Day | null,
  toId: string,
  today: Day,
): Undoable {
  const newOwner = editPlan(step, { ownerId: toId }, today);
  const holder = holderOf(data, step, ownerDayOf(step, date, today));
  if (ticksOf(data, step, date).length > 0) return newOwner;
  const wanted = date && date < today && !isOnceStep(step) ? toId : null;
  if (wanted === holder) return newOwner;
  return {
    drafts: [...newOwner.drafts, handDraft(step, date ?? today, wanted)],
    undo: [...newOwner.undo, handDraft(step, date ?? today, holder)],
  };
}
