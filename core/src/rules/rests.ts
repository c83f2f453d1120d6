import { compareText, groupBy } from "../collections";
import { memoByIdentity } from "../memo";
import type { FamilyData } from "../model/familyData";
import type { Rest, RestFields } from "../model/records";
import { type Day, LAST_DAY } from "../model/values";
import { daysBetween } from "./days";

const restsByMember = memoByIdentity((rests: FamilyData["rests"]) =>
  groupBy(
    Object.values(rests)
      .filter((rest) => !rest.cancelled)
      .sort((a, b) => compareText(a.from, b.from) || compareText(a.id, b.id)),
    (rest) => rest.memberId,
  ),
);

const NO_RESTS: Rest[] = [];

/** By first day, without cancelled ones. */
export const restsOf = (data: FamilyData, memberId: string): Rest[] =>
  restsByMember(data.rests).get(memberId) ?? NO_RESTS;

/** No day after this is rested. */
export const restEndOf = (rest: RestFields): Day =>
  rest.repeatWeeks ? (rest.until ?? LAST_DAY) : rest.to;

export function restCovers(rest: RestFields, day: Day): boolean {
  const { from, to, repeatWeeks } = rest;
  if (rest.cancelled || day < from || day > restEndOf(rest)) return false;
  return !repeatWeeks || daysBetween(from, day) % (7 * repeatWeeks) <= daysBetween(from, to);
}

export const restOn = (data: FamilyData, memberId: string, day: Day): Rest | undefined =>
  restsOf(data, memberId).find((rest) => restCovers(rest, day));

/** Whether a child's rest takes the adults' steps in that child's goals along on a day. */
export const restsWithGoals = (data: FamilyData, childId: string, day: Day): boolean =>
  restsOf(data, childId).some((rest) => rest.withGoals && restCovers(rest, day));
