import { groupBy, oldestFirst } from "../collections";
import { memoBySources } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Goal, Step } from "../model/records";
import { isPresent } from "./members";
import { currentPlan } from "./plans";

interface Outline {
  goals: Goal[];
  stepsByGoal: Map<string, Step[]>;
  /** Deleted steps too, since their earlier days still count. */
  listedSteps: Step[];
}

function inGoalOrder(goal: Goal, steps: Step[]): Step[] {
  const rank = (step: Step) => {
    const index = goal.stepOrder.indexOf(step.id);
    return index < 0 ? goal.stepOrder.length : index;
  };
  return steps.sort((a, b) => rank(a) - rank(b) || oldestFirst(a, b));
}

function buildOutline(data: FamilyData): Outline {
  const goals = Object.values(data.goals)
    .filter((goal) => isPresent(data, goal.childId))
    .sort(oldestFirst);
  const owned = Object.values(data.steps).filter((step) =>
    isPresent(data, currentPlan(step).ownerId),
  );
  const unordered = groupBy(owned, (step) => step.goalId);
  const listedSteps = goals.flatMap((goal) => inGoalOrder(goal, unordered.get(goal.id) ?? []));
  return {
    goals: goals.filter((goal) => !goal.deletedOn),
    stepsByGoal: groupBy(
      listedSteps.filter((step) => !step.deletedOn),
      (step) => step.goalId,
    ),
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

/** Every step that can be on a list on some day, in goal and step order. */
export const listedSteps = (data: FamilyData): Step[] => outlineOf(data).listedSteps;
