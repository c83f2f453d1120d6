import { groupBy, oldestFirst } from "../collections";
import { memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Goal, Step } from "../model/records";
import { isPresent } from "./members";
import { currentPlan, ownersOf } from "./plans";

interface Outline {
  goals: Goal[];
  stepsByGoal: Map<string, Step[]>;
  /** These hold deleted and ownerless steps too, since their earlier days still count. */
  everyStepByGoal: Map<string, Step[]>;
  listedSteps: Step[];
}

function inGoalOrder(goal: Goal, steps: Step[]): Step[] {
  const rank = (step: Step) => {
    const index = goal.stepOrder.indexOf(step.id);
    return index < 0 ? goal.stepOrder.length : index;
  };
  return steps.sort((a, b) => rank(a) - rank(b) || oldestFirst(a, b));
}

const isSetAside = (data: FamilyData, step: Step): boolean =>
  !!step.deletedOn || !ownersOf(currentPlan(step)).some((id) => isPresent(data, id));

function buildOutline(data: FamilyData): Outline {
  const goals = Object.values(data.goals)
    .filter((goal) => isPresent(data, goal.childId))
    .sort(oldestFirst);
  const unordered = groupBy(Object.values(data.steps), (step) => step.goalId);
  const listedSteps = goals.flatMap((goal) => inGoalOrder(goal, unordered.get(goal.id) ?? []));
  return {
    goals: goals.filter((goal) => !goal.deletedOn),
    stepsByGoal: groupBy(
      listedSteps.filter((step) => !isSetAside(data, step)),
      (step) => step.goalId,
    ),
    everyStepByGoal: groupBy(listedSteps, (step) => step.goalId),
    listedSteps,
  };
}

const outlines = memoBySources<FamilyData["steps"], Outline>();

/** Survives ticks, which change none of its sources, so the arrays below keep their identity. */
const outlineOf = (data: FamilyData): Outline =>
  outlines(data.steps, [data.goals, data.members], () => buildOutline(data));

/** Goals that are neither deleted nor a removed child's, oldest first. Archived ones too. */
export const goalsOf = (data: FamilyData): Goal[] => outlineOf(data).goals;

const NO_STEPS: Step[] = [];

/** A goal's steps in order, without those that are deleted or hidden with a removed member. */
export const stepsOf = (data: FamilyData, goalId: string): Step[] =>
  outlineOf(data).stepsByGoal.get(goalId) ?? NO_STEPS;

/** A goal's steps with those that `stepsOf` leaves out, whose stones and cheers stay. */
export const everyStepOf = (data: FamilyData, goalId: string): Step[] =>
  outlineOf(data).everyStepByGoal.get(goalId) ?? NO_STEPS;

/** The steps that can be brought back: deleted ones, and those whose owner has left. */
export const setAsideSteps = (data: FamilyData, goalId: string): Step[] =>
  everyStepOf(data, goalId).filter((step) => isSetAside(data, step));

/** Every step that can be on a list on some day, in goal and step order. */
export const listedSteps = (data: FamilyData): Step[] => outlineOf(data).listedSteps;
