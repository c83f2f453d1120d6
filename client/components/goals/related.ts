import { goalsOf, type FamilyData, type Goal } from "@family-trail/core";
import { allTemplates, type Template } from "@family-trail/core/templates";

/** Two ready-made goals that the child has not had, from the same group where there are any. */
export function relatedTemplates(data: FamilyData, goal: Goal): Template[] {
  const had = goalsOf(data).flatMap(({ childId, templateId }) =>
    childId === goal.childId ? templateId : [],
  );
  const nearness = ({ category }: Template) => Number(category === goal.category);
  return allTemplates()
    .filter(({ id }) => !had.includes(id))
    .sort((a, b) => nearness(b) - nearness(a))
    .slice(0, 2);
}
