import {
  type Day,
  isOnce,
  ownersOf,
  type Plan,
  rhythmOf,
  type StepFields,
} from "@family-trail/core";
import { type StepOutline, USUAL_LENGTH } from "@family-trail/core/planning";
import { type ChosenRhythm, chosenRhythmOf } from "./rhythmChoices";
import { type TypedList, typedList } from "./typedList";

/** What a step's form holds. It keeps what was set for a once step and for a recurring one. */
export interface StepValues
  extends
    Omit<StepFields, "picture">,
    Pick<Plan, "ownerId" | "targetCount" | "keepGoing" | "firstDay"> {
  /** Null while the picture follows the title. */
  picture: string | null;
  /** Takes the place of the title and picture, when several steps are written at once. */
  list: TypedList | null;
  rhythm: ChosenRhythm;
  lastDay: Day | null;
  /** Those whose turns follow the owner's, in order. Null without turns. */
  turns: string[] | null;
  turnBy: NonNullable<Plan["turnBy"]>;
}

const SCHOOL_DAYS = [1, 2, 3, 4, 5];

const recurringDefaults = (today: Day) => ({
  firstDay: today,
  lastDay: null,
  ...USUAL_LENGTH,
});

export function blankStepValues(ownerId: string, today: Day): StepValues {
  return {
    title: "",
    picture: null,
    list: null,
    ownerId,
    turns: null,
    turnBy: "time",
    rhythm: chosenRhythmOf({ kind: "once" }, today),
    dueDate: today,
    ...recurringDefaults(today),
    timeOfDay: null,
    reminder: false,
    milestone: false,
  };
}

/** A typed title becomes the first line. A routine is daily at first, and one tap from school days. */
export function asRoutine(values: StepValues, today: Day): StepValues {
  const daily = chosenRhythmOf({ kind: "daily", every: 1 }, today, SCHOOL_DAYS);
  return {
    ...values,
    list: typedList(values.title && `${values.title}\n`),
    rhythm: values.rhythm.choice === "once" ? daily : values.rhythm,
  };
}

/** The fields that the step's rhythm does not use start as they do on a new step. */
export function stepValuesOf({ fields, plan }: StepOutline, today: Day): StepValues {
  const { firstDay, lastDay = null, targetCount, keepGoing } = plan;
  const [ownerId = plan.ownerId, ...others] = ownersOf(plan);
  return {
    ...fields,
    list: null,
    ownerId,
    turns: others.length > 0 ? others : null,
    turnBy: plan.turnBy ?? "time",
    rhythm: chosenRhythmOf(rhythmOf(plan), today),
    ...(isOnce(plan)
      ? recurringDefaults(today)
      : { dueDate: today, firstDay, lastDay, targetCount, keepGoing }),
  };
}

/** When someone else in the round goes first, the round keeps its order. */
export function withOwner(values: StepValues, ownerId: string): StepValues {
  const { turns } = values;
  if (!turns?.includes(ownerId)) return { ...values, ownerId };
  const place = turns.indexOf(ownerId);
  return {
    ...values,
    ownerId,
    turns: [...turns.slice(place + 1), values.ownerId, ...turns.slice(0, place)],
  };
}
