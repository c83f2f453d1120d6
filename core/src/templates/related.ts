import type { FamilyData } from "../model/familyData";
import type { Goal } from "../model/records";
import { goalsOf } from "../rules/goals";
import { allTemplates, templateById } from "./catalogue";
import { suitsMember } from "./search";
import type { Template } from "./template";

/** Two ready-made goals that a child has not had: of the same group first, then nearest in age. */
export function relatedTemplates(data: FamilyData, goal: Goal): Template[] {
  const child = data.members[goal.childId];
  const had = goalsOf(data).filter(({ childId }) => childId === goal.childId);
  const isNew = ({ id, title }: Template) =>
    !had.some((own) => own.templateId === id || own.title === title);
  const age = templateById(goal.templateId ?? "")?.ages.from;
  const groupGap = ({ category }: Template) => Number(category !== goal.category);
  const ageGap = ({ ages }: Template) => Math.abs(ages.from - (age ?? ages.from));
  return allTemplates()
    .filter((template) => child && suitsMember(template, child) && isNew(template))
    .sort((a, b) => groupGap(a) - groupGap(b) || ageGap(a) - ageGap(b))
    .slice(0, 2);
}
