import {
  canRemind,
  hasSetDays,
  isDateLocked,
  isOnce,
  logOf,
  type Plan,
  planSchema,
  settingsOf,
  stepFieldsSchema,
  targetOf,
  titleSchema,
} from "@family-trail/core";
import { editBetween, type StepEdit, type StepOutline } from "@family-trail/core/planning";
import { fieldErrors } from "@/src/i18n/problems";
import { suggestPicture } from "./pictures";
import { rhythmIn } from "./rhythmChoices";
import type { StepValues } from "./stepValues";
import { listError, titlesIn } from "./typedList";
import type { StepContext } from "./useStepContext";

type TypedStep = Omit<StepOutline, "id">;

export const pictureOf = (values: StepValues): string =>
  values.picture ?? suggestPicture(values.title);

/** The plan as typed, which may not be valid yet. */
export function planFrom(values: StepValues): Plan {
  const { ownerId, firstDay, lastDay, targetCount, keepGoing, turnBy } = values;
  const rhythm = settingsOf(rhythmIn(values.rhythm));
  if (isOnce(rhythm)) return { ...rhythm, ownerId, firstDay, targetCount: 1, keepGoing: false };
  const turns = values.turns && hasSetDays(rhythm) && { turns: [ownerId, ...values.turns], turnBy };
  return { ...rhythm, ownerId, firstDay, lastDay, targetCount, keepGoing, ...turns };
}

/** Why a reminder at this time could never fire, or null if it could. */
export function reminderObstacle(
  values: StepValues,
  timeOfDay: string,
  { data, saved, now }: StepContext,
) {
  const plan = planFrom(values);
  if (!planSchema.safeParse(plan).success) return null;
  if (saved && !plan.keepGoing && logOf(data, saved.id).count >= targetOf(plan)) return "done";
  if (isOnce(plan) && !values.dueDate) return "noDate";
  return canRemind({ dueDate: values.dueDate, timeOfDay }, plan, now) ? null : "passed";
}

function remindsOf(values: StepValues, context: StepContext): boolean {
  if (!values.reminder || !values.timeOfDay) return false;
  const obstacle = reminderObstacle(values, values.timeOfDay, context);
  // One that has had its day stays on, for when the step is moved or unticked.
  return !obstacle || (obstacle !== "noDate" && !!context.saved?.reminder);
}

export function stepFrom(values: StepValues, context: StepContext): TypedStep {
  const plan = planFrom(values);
  const fields = {
    title: titleSchema.safeParse(values.title).data ?? values.title,
    picture: pictureOf(values),
    dueDate: isOnce(plan) ? values.dueDate : null,
    timeOfDay: values.timeOfDay,
    reminder: remindsOf(values, context),
    milestone: values.milestone && !values.list,
  };
  return { fields, plan: isOnce(plan) ? { ...plan, firstDay: context.today } : plan };
}

/** The step, or one for each line of the list. */
export function stepsFrom(values: StepValues, context: StepContext): TypedStep[] {
  const { fields, plan } = stepFrom(values, context);
  const titles = values.list ? titlesIn(values.list) : [fields];
  return titles.map((titled) => ({ fields: { ...fields, ...titled }, plan }));
}

/** Measured from the form as it was opened, not from the step as a sync has changed it since. */
export function editFrom(opened: StepValues, values: StepValues, context: StepContext): StepEdit {
  const before = stepFrom(opened, context);
  before.fields.reminder = opened.reminder;
  const edit = editBetween(before, stepFrom(values, context));
  // A tick from another phone may have locked the date since it was typed.
  if (context.saved && isDateLocked(context.data, context.saved)) delete edit.fields.dueDate;
  return edit;
}

/** Checks the form against the same shapes as the server. A list may have `room` lines. */
export function stepErrors(
  values: StepValues,
  context: StepContext,
  room = 1,
): Record<string, string> {
  const { fields, plan } = stepFrom(values, context);
  const errors = {
    ...fieldErrors(stepFieldsSchema.safeParse(fields).error),
    ...fieldErrors(planSchema.safeParse(plan).error),
  };
  if (!values.list) return errors;
  const { title, ...shared } = errors;
  const list = listError(values.list, room);
  return list ? { ...shared, list } : shared;
}
