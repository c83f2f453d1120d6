import { clampTo } from "./geometry";

export interface Milestone {
  stepId: string;
  /** The stone whose tick completed it, or null while it waits. */
  earnedAt: number | null;
}

export interface Flag {
  stepId: string;
  place: number;
  planted: boolean;
}

/**
 * Earned milestones stand where they were earned. Waiting ones are spread along the trail in
 * their order and stay put, unless the walker would pass them: then they keep just ahead.
 */
export function placeFlags(milestones: readonly Milestone[], done: number, total: number): Flag[] {
  let waiting = milestones.filter(({ earnedAt }) => earnedAt === null).length;
  let previous = done;
  return milestones.map(({ stepId, earnedAt }, order) => {
    if (earnedAt !== null) return { stepId, place: earnedAt, planted: true };
    const home = Math.round((total * (order + 1)) / (milestones.length + 0.5));
    previous = clampTo(home, previous + 1, total - --waiting);
    return { stepId, place: previous, planted: false };
  });
}
