import { logOf } from "../history/stepLog";
import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import type { Step } from "../model/records";
import type { RefusalCode } from "../model/refusals";
import type { Day } from "../model/values";
import { hasSetDays } from "../rhythm";
import { isClosedOn } from "./closings";
import { daysBetween, daysFrom, laterDay, shiftDay } from "./days";
import { isPlannedOn, isRestingOn } from "./occurrences";
import { assignmentOn, moveOnto } from "./owners";
import { planOn } from "./plans";

/** Where the occurrence that is now on a day was planned. */
export const plannedDateOf = (data: FamilyData, step: Step, day: Day): Day =>
  moveOnto(data, step, day)?.date ?? day;

/** Why the occurrence planned for a date cannot go to a day, or null if it can. */
export function moveRefusal(
  data: FamilyData,
  step: Step,
  planned: Day,
  to: Day,
): RefusalCode | null {
  const log = logOf(data, step.id);
  const movedTo = log.moves().from.get(planned)?.movedTo;
  if (to === (movedTo ?? planned)) return null;
  const isMovable =
    movedTo ?? (hasSetDays(planOn(step, planned)) && isPlannedOn(data, step, planned));
  if (!isMovable || log.isTicked(movedTo ?? planned) || !hasSetDays(planOn(step, to)))
    return "cannotMove";
  if (Math.abs(daysBetween(planned, to)) > LIMITS.moveDays) return "movedTooFar";
  return isPlannedOn(data, step, to) || log.moves().onto.has(to) || log.isTicked(to)
    ? "dayTaken"
    : null;
}

/** The days from today on that a row can move to, and on which it would then be on a list. */
export function moveTargets(data: FamilyData, step: Step, day: Day, today: Day): Day[] {
  const planned = plannedDateOf(data, step, day);
  const { ownerId } = assignmentOn(data, step, day);
  const first = laterDay(today, shiftDay(planned, -LIMITS.moveDays));
  return daysFrom(first, shiftDay(planned, LIMITS.moveDays)).filter(
    (to) =>
      to !== day &&
      !moveRefusal(data, step, planned, to) &&
      !isClosedOn(data, step, to) &&
      !isRestingOn(data, step, ownerId, to),
  );
}
