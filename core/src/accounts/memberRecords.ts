import { oldestFirst } from "../collections";
import type { FamilyData } from "../model/familyData";
import { allCheers, ticksOfMember } from "../rules/completions";
import { currentPlan } from "../rules/plans";
import { restsOf } from "../rules/rests";

/** What is kept about one member, deleted records included. History comes newest first. */
export function recordsOf(data: FamilyData, memberId: string) {
  return {
    goals: Object.values(data.goals)
      .filter((goal) => goal.childId === memberId)
      .sort(oldestFirst),
    steps: Object.values(data.steps)
      .filter((step) => currentPlan(step).ownerId === memberId)
      .sort(oldestFirst),
    ticks: ticksOfMember(data, memberId).sort((a, b) => b.completedAt - a.completedAt),
    cheers: allCheers(data)
      .filter(({ fromId, toId }) => fromId === memberId || toId === memberId)
      .sort((a, b) => b.createdAt - a.createdAt),
    rests: restsOf(data, memberId),
    reviews: Object.values(data.reviews)
      .filter((review) => review.authorId === memberId)
      .sort((a, b) => b.updatedAt - a.updatedAt),
  };
}
