import type { Change, ReceivedChange } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import { type Day, FIRST_DAY, LAST_DAY } from "../model/values";
import { earlierDay, laterDay, shiftDay } from "../rules/days";

/** A stamp later than any this phone has made or seen. `now` is its estimate of the server's time. */
export const nextStamp = (latest: number, now: number): number =>
  Math.max(latest + 1, Math.floor(now));

/** No change is later than the server's time, so a phone set to next year cannot win for ever. */
export const holdToServerTime = <Stamped extends { at: number }>(
  change: Stamped,
  serverTime: number,
): Stamped => (change.at > serverTime ? { ...change, at: serverTime } : change);

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
/** Hours ahead of UTC. The server knows no phone's zone, only that it lies between these. */
const [WESTMOST, EASTMOST] = [-12, 14];

const dayIn = (zone: number, at: number): Day =>
  earlierDay(LAST_DAY, laterDay(FIRST_DAY, new Date(at + zone * HOUR).toISOString().slice(0, 10)));

function heldDay({ day, firstBy }: Change, at: number): Day {
  const nearest = earlierDay(dayIn(EASTMOST, at), laterDay(dayIn(WESTMOST, at), day));
  return nearest === day || firstBy ? nearest : dayIn(0, at);
}

/** No phone changes a record long before it was made, so such a stamp is a wrong clock's. */
function predatesItsRecord(data: FamilyData, change: Change): boolean {
  const step = "stepId" in change ? data.steps[change.stepId] : undefined;
  const goal = "goalId" in change ? data.goals[change.goalId] : undefined;
  return !change.firstBy && change.at < (step ?? goal ?? data.family).createdAt - 2 * DAY;
}

/**
 * A change as the server takes it: its stamp held to the server's time, its day held to that stamp,
 * and with the day of its arrival. That errs late, since a day is better forgiven than held unfairly.
 */
export function asReceived(data: FamilyData, change: Change, serverTime: number): ReceivedChange {
  const at = predatesItsRecord(data, change) ? serverTime : holdToServerTime(change, serverTime).at;
  const day = heldDay(change, at);
  const daysLate = Math.ceil((serverTime - at - HOUR) / DAY);
  if (daysLate <= 0) return { ...change, at, day };
  return {
    ...change,
    at,
    day,
    arrivedOn: earlierDay(shiftDay(day, daysLate), dayIn(EASTMOST, serverTime)),
  };
}
