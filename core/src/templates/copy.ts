import type { ChangeDraft } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { Plan } from "../model/plan";
import type { Member, StepFields } from "../model/records";
import type { Day } from "../model/values";
import { shiftDay } from "../rules/days";
import { childrenOf } from "../rules/members";
import { goalDraft, stepDraft } from "../sync/drafts";
import type { Template, TemplateStep } from "./template";

const FIRST_TEEN_YEAR = 13;

export interface TemplateCasting {
  childId: string;
  adultId: string;
  /** Owners picked for single steps, by the step's index. */
  ownerIds?: Record<number, string>;
}

/** The first child whose age band holds the middle of the template's ages, else the first child. */
export function suggestedChild(data: FamilyData, { ages }: Template): Member | undefined {
  const band = (ages.from + ages.to) / 2 >= FIRST_TEEN_YEAR ? "Teen" : "Kid";
  const children = childrenOf(data);
  return children.find((child) => child.ageBand === band) ?? children[0];
}

export const castOwner = (casting: TemplateCasting, step: TemplateStep, index: number): string =>
  casting.ownerIds?.[index] ?? (step.ownerKind === "child" ? casting.childId : casting.adultId);

/** A template's step as it would be saved today. A once step without an offset stays undated. */
export function datedStep(
  step: TemplateStep,
  ownerId: string,
  today: Day,
): { fields: StepFields; plan: Plan } {
  const { title, picture, milestone, recurrence, targetCount, startOffset } = step;
  const { timeOfDay = null, keepGoing = false } = step;
  const firstDay = shiftDay(today, startOffset ?? 0);
  const dueDate = recurrence === "once" && startOffset !== undefined ? firstDay : null;
  return {
    fields: { title, picture, milestone, dueDate, timeOfDay, reminder: false },
    plan: { ownerId, recurrence, weekdays: [...step.weekdays], targetCount, keepGoing, firstDay },
  };
}

/** The changes that save a template as a goal of the family's own, starting today. */
export function copyTemplate(
  template: Template,
  casting: TemplateCasting,
  today: Day,
  newId: () => string,
): { goalId: string; drafts: ChangeDraft[] } {
  const goalId = newId();
  const steps = template.steps.map((step) => ({ ...step, stepId: newId() }));
  const goal = goalDraft(goalId, {
    title: template.title,
    childId: casting.childId,
    category: template.category,
    templateId: template.id,
    notes: template.advice,
    stepOrder: steps.map(({ stepId }) => stepId),
  });
  const stepDrafts = steps.map(({ stepId, ...step }, index) => {
    const { fields, plan } = datedStep(step, castOwner(casting, step, index), today);
    return stepDraft({ stepId, goalId }, fields, plan);
  });
  return { goalId, drafts: [goal, ...stepDrafts] };
}
