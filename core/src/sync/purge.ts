import { encodePage, type Page } from "../history/page";
import { logOf } from "../history/stepLog";
import type { FamilyData, Patch } from "../model/familyData";
import type { Step } from "../model/records";
import { FORMER_MEMBER } from "../model/values";
import { currentPlan } from "../rules/plans";

/**
 * Erases a member: their record and photo, goals, steps, rest days, reviews and cheers. On steps
 * that now belong to others, their ticks stay without a name, so that no child's trail shrinks.
 */
export function purgePatch(data: FamilyData, memberId: string): Patch {
  const goals = Object.values(data.goals).filter((goal) => goal.childId === memberId);
  const isTheirs = (step: Step) =>
    currentPlan(step).ownerId === memberId || data.goals[step.goalId]?.childId === memberId;
  const erased = [
    { id: memberId },
    ...goals,
    ...Object.values(data.steps).filter(isTheirs),
    ...Object.values(data.rests).filter((rest) => rest.memberId === memberId),
    ...Object.values(data.reviews).filter((review) => review.authorId === memberId),
  ];

  const unnamed = (id: string) => (id === memberId ? FORMER_MEMBER : id);
  const unnameVersion = (version: Step["plans"][0]) => ({
    ...version,
    plan: { ...version.plan, ownerId: unnamed(version.plan.ownerId) },
  });
  const unnamePage = (page: Page): Page => ({
    unticks: page.unticks,
    ticks: page.ticks.map((tick) => ({
      ...tick,
      memberId: unnamed(tick.memberId),
      byMemberId: unnamed(tick.byMemberId),
    })),
    cheers: page.cheers.filter(({ fromId, toId }) => fromId !== memberId && toId !== memberId),
    exceptions: page.exceptions.map((exception) =>
      exception.handedTo === memberId ? { ...exception, handedTo: null } : exception,
    ),
  });

  const steps: FamilyData["steps"] = {};
  const history: FamilyData["history"] = {};
  for (const step of Object.values(data.steps).filter((each) => !isTheirs(each))) {
    if (step.plans.some(({ plan }) => plan.ownerId === memberId)) {
      const [first, ...later] = step.plans;
      steps[step.id] = { ...step, plans: [unnameVersion(first), ...later.map(unnameVersion)] };
    }
    const log = logOf(data, step.id);
    for (const month of log.months.filter((each) => log.mentionsIn(each, memberId))) {
      (history[step.id] ??= {})[month] = encodePage(unnamePage(log.page(month)));
    }
  }
  return { steps, history, gone: Object.fromEntries(erased.map(({ id }) => [id, true])) };
}
