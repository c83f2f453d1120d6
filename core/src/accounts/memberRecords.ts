import { oldestFirst } from "../collections";
import type { MonthLog } from "../history/monthLog";
import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import { currentPlan } from "../rules/plans";
import { restsOf } from "../rules/rests";

const monthsWith = (data: FamilyData, memberId: string): MonthLog[] =>
  Object.keys(data.history).flatMap((stepId) => {
    const log = logOf(data, stepId);
    return log.months
      .filter((month) => log.mentionsIn(month, memberId))
      .map((month) => log.month(month));
  });

const ticksFor = (month: MonthLog, memberId: string) =>
  month
    .run()
    .decode()
    .filter((tick) => tick.memberId === memberId);

function countFor(month: MonthLog, memberId: string): number {
  const { soleMemberId, length } = month.run();
  if (!soleMemberId) return ticksFor(month, memberId).length;
  return soleMemberId === memberId ? length : 0;
}

/** What is kept about one member, deleted records included. History comes newest first. */
export function recordsOf(data: FamilyData, memberId: string) {
  const months = monthsWith(data, memberId);
  return {
    goals: Object.values(data.goals)
      .filter((goal) => goal.childId === memberId)
      .sort(oldestFirst),
    steps: Object.values(data.steps)
      .filter((step) => currentPlan(step).ownerId === memberId)
      .sort(oldestFirst),
    tickCount: months.reduce((sum, month) => sum + countFor(month, memberId), 0),
    /** There can be thousands, so they are decoded only when asked for. */
    ticks: () =>
      months
        .flatMap((month) => ticksFor(month, memberId))
        .sort((a, b) => b.completedAt - a.completedAt),
    cheers: months
      .flatMap((month) => month.cheers())
      .filter(({ fromId, toId }) => fromId === memberId || toId === memberId)
      .sort((a, b) => b.createdAt - a.createdAt),
    rests: restsOf(data, memberId),
    reviews: Object.values(data.reviews)
      .filter((review) => review.authorId === memberId)
      .sort((a, b) => b.updatedAt - a.updatedAt),
  };
}
