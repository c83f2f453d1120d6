import { type MonthHistory, packMonth, type Tick } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import type { FamilyData, Patch, StepHistory } from "../model/familyData";
import type { Goal, PlanVersion, Step } from "../model/records";
import { FORMER_MEMBER } from "../model/values";
import { ownersOf } from "../rules/plans";
import { stonesOfStep } from "../rules/progress";

const unnamed = <Id extends string | null | undefined>(id: Id, memberId: string) =>
  id === memberId ? FORMER_MEMBER : id;

function unnameStep(step: Step, memberId: string): Step {
  const unname = ({ plan, ...version }: PlanVersion): PlanVersion => ({
    ...version,
    plan: {
      ...plan,
      ownerId: unnamed(plan.ownerId, memberId),
      ...(plan.turns && { turns: plan.turns.map((id) => unnamed(id, memberId)) }),
    },
  });
  const [first, ...later] = step.plans;
  const others = step.formerOwners?.filter((former) => former.memberId !== memberId);
  return {
    ...step,
    plans: [unname(first), ...later.map(unname)],
    formerOwners: others?.length ? others : undefined,
  };
}

function unnameGoal(goal: Goal, memberId: string): Goal {
  const others = goal.lostNotes?.filter((lost) => lost.authorId !== memberId);
  const notesBy = goal.notesBy === memberId ? undefined : goal.notesBy;
  return { ...goal, notesBy, lostNotes: others?.length ? others : undefined };
}

function unnameHistory(data: FamilyData, step: Step, memberId: string): StepHistory {
  const log = logOf(data, step.id);
  const months = log.months.filter((month) => log.mentionsIn(month, memberId));
  // Each nameless tick is a stone of its own, so a second tick of one completion must go.
  const stones = new Set(months.length ? stonesOfStep(data, step).slice() : []);
  const isSpare = (tick: Tick) => tick.memberId === memberId && !stones.has(tick);
  const unname = ({ ticks, unticks, cheers, exceptions }: MonthHistory): MonthHistory => ({
    ticks: ticks
      .filter((tick) => !isSpare(tick))
      .map((tick) => ({
        ...tick,
        memberId: unnamed(tick.memberId, memberId),
        byMemberId: unnamed(tick.byMemberId, memberId),
      })),
    unticks: [...unticks, ...ticks.filter(isSpare)].map((untick) =>
      untick.memberId === memberId ? { date: untick.date, tag: untick.tag } : untick,
    ),
    cheers: cheers.filter(({ fromId, toId }) => fromId !== memberId && toId !== memberId),
    exceptions: exceptions.map((exception) => ({
      ...exception,
      handedTo: unnamed(exception.handedTo, memberId),
      movedFor: unnamed(exception.movedFor, memberId),
    })),
  });
  return Object.fromEntries(
    months.map((month) => [month, packMonth(unname(log.month(month).whole()))]),
  );
}

/**
 * Erases a member: their record and photo, goals, rest days, reviews and cheers, and steps that
 * only ever were theirs and were never done. On other trails their ticks stay, without a name.
 */
export function purgePatch(data: FamilyData, memberId: string): Patch {
  const isUntouched = (step: Step) =>
    logOf(data, step.id).count === 0 &&
    [
      ...step.plans.flatMap(({ plan }) => ownersOf(plan)),
      ...(step.formerOwners ?? []).map((f) => f.memberId),
    ].every((id) => id === memberId);
  const erased = [
    { id: memberId },
    ...Object.values(data.goals).filter((goal) => goal.childId === memberId),
    ...Object.values(data.steps).filter(
      (step) => data.goals[step.goalId]?.childId === memberId || isUntouched(step),
    ),
    ...Object.values(data.rests).filter((rest) => rest.memberId === memberId),
    ...Object.values(data.reviews).filter((review) => review.authorId === memberId),
  ];
  const gone = Object.fromEntries(erased.map(({ id }) => [id, true as const]));
  const namesThem = (record: Goal | Step) =>
    !gone[record.id] && JSON.stringify(record).includes(memberId);

  const patch: Patch = { gone };
  for (const goal of Object.values(data.goals).filter(namesThem)) {
    (patch.goals ??= {})[goal.id] = unnameGoal(goal, memberId);
  }
  for (const step of Object.values(data.steps).filter(({ id }) => !gone[id])) {
    if (namesThem(step)) (patch.steps ??= {})[step.id] = unnameStep(step, memberId);
    const months = unnameHistory(data, step, memberId);
    if (Object.keys(months).length > 0) (patch.history ??= {})[step.id] = months;
  }
  return patch;
}
