import {
  changedFields,
  type ChangeDraft,
  type Day,
  isEmpty,
  isOnce,
  type Plan,
  currentPlan,
  planSchema,
  type Step,
  type StepFields,
  stepFieldsSchema,
} from "@family-trail/core";
import { fieldErrors } from "@/src/i18n/problems";
import { suggestPicture } from "./pictures";

/** A step as the editors handle it, saved or not. */
export interface StepOutline {
  id: string;
  fields: StepFields;
  plan: Plan;
}

/** What the form holds. It keeps what was typed for each recurrence while another is chosen. */
export interface StepValues extends Omit<StepFields, "picture">, Omit<Plan, "targetCount"> {
  /** Null while the picture follows the title. */
  picture: string | null;
  targetCount: string;
}

const USUAL_COUNT = "10";

export function outlineOf(step: Step): StepOutline {
  const { id, title, picture, dueDate, timeOfDay, reminder, milestone } = step;
  return {
    id,
    fields: { title, picture, dueDate, timeOfDay, reminder, milestone },
    plan: currentPlan(step),
  };
}

export function blankStepValues(ownerId: string, today: Day): StepValues {
  return {
    title: "",
    picture: null,
    ownerId,
    recurrence: "once",
    weekdays: [],
    dueDate: today,
    firstDay: today,
    timeOfDay: null,
    targetCount: USUAL_COUNT,
    keepGoing: false,
    reminder: false,
    milestone: false,
  };
}

/** The fields that the step's recurrence does not use start as they do on a new step. */
export function stepValuesOf({ fields, plan }: StepOutline, today: Day): StepValues {
  return isOnce(plan)
    ? { ...fields, ...plan, firstDay: today, targetCount: USUAL_COUNT }
    : { ...fields, ...plan, dueDate: today, targetCount: String(plan.targetCount) };
}

export const pictureOf = (values: StepValues): string =>
  values.picture ?? suggestPicture(values.title);

export const remindsOf = (values: StepValues): boolean =>
  values.reminder && values.timeOfDay !== null;

/** The plan as typed, which may not be valid yet. */
export function planFrom(values: StepValues): Plan {
  const { ownerId, recurrence, firstDay } = values;
  const count = /^\s*\d+\s*$/.test(values.targetCount) ? Number(values.targetCount) : 0;
  const recurs = recurrence !== "once";
  return {
    ownerId,
    recurrence,
    weekdays: recurrence === "weekly" ? values.weekdays : [],
    targetCount: recurs ? count : 1,
    keepGoing: recurs && values.keepGoing,
    firstDay,
  };
}

/** Checks the form against the same shapes as the server, and cleans its text. */
export function readStepValues(values: StepValues, today: Day) {
  const once = values.recurrence === "once";
  const plan = planSchema.safeParse(planFrom(once ? { ...values, firstDay: today } : values));
  const fields = stepFieldsSchema.safeParse({
    title: values.title,
    picture: pictureOf(values),
    dueDate: once ? values.dueDate : null,
    timeOfDay: values.timeOfDay,
    reminder: remindsOf(values),
    milestone: values.milestone,
  });
  return {
    errors: { ...fieldErrors(fields.error), ...fieldErrors(plan.error) },
    step: fields.success && plan.success ? { fields: fields.data, plan: plan.data } : null,
  };
}

/** The change that turns one outline into another, or null if they are the same. */
export function stepEditDraft(before: StepOutline, after: StepOutline): ChangeDraft | null {
  const fields = changedFields(before.fields, after.fields);
  // A step that starts to recur keeps its old date, which its earlier days still rest on.
  if (!isOnce(after.plan)) delete fields.dueDate;
  const samePlan =
    isOnce(before.plan) && isOnce(after.plan)
      ? before.plan.ownerId === after.plan.ownerId
      : isEmpty(changedFields(before.plan, after.plan));
  if (samePlan && isEmpty(fields)) return null;
  return { type: "step.edit", stepId: before.id, fields, ...(!samePlan && { plan: after.plan }) };
}
