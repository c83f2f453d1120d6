import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { GoalFields, Plan, StepFields } from "../model/records";
import { type Day, DEFAULT_PICTURE } from "../model/values";
import { type Occurrence, ticksOf } from "../rules/occurrences";

type Row = Pick<Occurrence, "stepId" | "date" | "ownerId">;

/** Credits the row's own date; a step without one is credited to today. */
export const tickDraft = ({ stepId, date, ownerId }: Row, today: Day): ChangeDraft => ({
  type: "tick.set",
  stepId,
  date: date ?? today,
  memberId: ownerId,
});

/** Names the ticks that this phone sees, so that one made elsewhere meanwhile survives. */
export function untickDraft(data: FamilyData, row: Pick<Row, "stepId" | "date">): ChangeDraft {
  const step = data.steps[row.stepId];
  const seen = step ? ticksOf(data, step, row.date).map(({ date, tag }) => ({ date, tag })) : [];
  return { type: "tick.unset", stepId: row.stepId, seen };
}

type Given<Fields, Required extends keyof Fields> = Pick<Fields, Required> & Partial<Fields>;

/** A new goal, with defaults for whatever is left out. */
export const goalDraft = (
  goalId: string,
  fields: Given<GoalFields, "title" | "childId">,
): ChangeDraft => ({
  type: "goal.add",
  goalId,
  fields: {
    category: null,
    templateId: null,
    targetDate: null,
    notes: null,
    stepOrder: [],
    ...fields,
  },
});

/** A new step, with defaults for whatever is left out: once, undated and silent. */
export const stepDraft = (
  ids: { stepId: string; goalId: string },
  fields: Given<StepFields, "title">,
  plan: Given<Plan, "ownerId" | "firstDay">,
): ChangeDraft => ({
  type: "step.add",
  ...ids,
  fields: {
    picture: DEFAULT_PICTURE,
    dueDate: null,
    timeOfDay: null,
    reminder: false,
    milestone: false,
    ...fields,
  },
  plan: { recurrence: "once", weekdays: [], targetCount: 1, keepGoing: false, ...plan },
});
