import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { Member } from "../model/records";
import type { Day } from "../model/values";
import { type GoalOutline, newGoalDrafts, type StepOutline } from "../planning/outlines";
import { type StepEdit, withEdit } from "../planning/stepEdits";
import { isOnce, rhythmOf, settingsOf } from "../rhythm";
import { shiftDay } from "../rules/days";
import { childrenOf } from "../rules/members";
import { tickDraft } from "../sync/drafts";
import { TEEN_YEARS } from "./ages";
import type { Template, TemplateStep } from "./template";

/** What a parent decided about one step before saving. */
export interface StepChoice {
  edit?: StepEdit;
  leftOut?: boolean;
  /** Only a once step can be done already. It is saved with its tick. */
  done?: boolean;
}

export interface TemplateChoices {
  childId: string;
  adultId: string;
  /** By the step's index. */
  steps?: Record<number, StepChoice>;
}

export type ChosenStep = StepOutline & StepChoice;

/** The first child whose age band holds the middle of the template's ages, else the first child. */
export function suggestedChild(data: FamilyData, { ages }: Template): Member | undefined {
  const band = (ages.from + ages.to) / 2 >= TEEN_YEARS.from ? "Teen" : "Kid";
  const children = childrenOf(data);
  return children.find((child) => child.ageBand === band) ?? children[0];
}

/** A template's step as it would be saved today. A once step without an offset stays undated. */
function datedStep(step: TemplateStep, ownerId: string, today: Day): Omit<StepOutline, "id"> {
  const { title, picture, milestone, targetCount, startOffset } = step;
  const { timeOfDay = null, keepGoing = false } = step;
  const firstDay = shiftDay(today, startOffset ?? 0);
  const dueDate = isOnce(step) && startOffset !== undefined ? firstDay : null;
  return {
    fields: { title, picture, milestone, dueDate, timeOfDay, reminder: false },
    plan: { ownerId, ...settingsOf(rhythmOf(step)), targetCount, keepGoing, firstDay },
  };
}

/** Every step of a template as the parent has set it. Until it is saved, its index is its id. */
export const chosenSteps = (
  template: Template,
  choices: TemplateChoices,
  today: Day,
): ChosenStep[] =>
  template.steps.map((step, index) => {
    const choice = choices.steps?.[index];
    const ownerId = step.ownerKind === "child" ? choices.childId : choices.adultId;
    return {
      id: String(index),
      ...withEdit(datedStep(step, ownerId, today), choice?.edit),
      ...choice,
    };
  });

/** The goal that these choices come to. What is done already waits on no day's list. */
export function outlineOfTemplate(
  template: Template,
  choices: TemplateChoices,
  today: Day,
): Pick<GoalOutline, "fields"> & { steps: ChosenStep[] } {
  const { id: templateId, title, category, advice: notes } = template;
  const undated = { fields: { dueDate: null, reminder: false }, plan: {} };
  return {
    fields: { title, childId: choices.childId, category, templateId, targetDate: null, notes },
    steps: chosenSteps(template, choices, today)
      .filter((step) => !step.leftOut)
      .map((step) => (step.done ? withEdit(step, undated) : step)),
  };
}

/** The changes that save a template as a goal of the family's own, starting today. */
export function copyTemplate(
  template: Template,
  choices: TemplateChoices,
  today: Day,
  newId: () => string,
): { goalId: string; drafts: ChangeDraft[] } {
  const goalId = newId();
  const goal = outlineOfTemplate(template, choices, today);
  const steps = goal.steps.map((step) => ({ ...step, id: newId() }));
  const ticks = steps
    .filter((step) => step.done)
    .map(({ id, plan }) => tickDraft({ stepId: id, date: null, ownerId: plan.ownerId }, today));
  return { goalId, drafts: [...newGoalDrafts(goalId, { ...goal, steps }), ...ticks] };
}
