import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import type { Plan } from "../model/plan";
import type { GoalFields, StepFields } from "../model/records";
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

/** Names the ticks that this phone sees for the row's owner, so that any other survives. */
export function untickDraft(
  data: FamilyData,
  { stepId, date, ownerId }: Omit<Row, "ownerId"> & Partial<Row>,
): ChangeDraft {
  const step = data.steps[stepId];
  const seen = (step ? ticksOf(data, step, date) : [])
    .filter((tick) => tick.memberId === (ownerId ?? tick.memberId))
    .map((tick) => ({ date: tick.date, tag: tick.tag }));
  return { type: "tick.unset", stepId, seen: seen.slice(0, LIMITS.ticksPerUntick) };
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
