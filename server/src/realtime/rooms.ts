import type { SocketTarget } from "../context";
import type { Seat } from "../services/sync/ledger";

/** Sent just before the server disconnects a socket for good, with `{ code }`. */
export const CLOSED_EVENT = "session:closed";

export function roomOf(target: SocketTarget): string {
  if ("sessionId" in target) return `session:${target.sessionId}`;
  const { familyId, memberId } = target;
  return memberId ? `member:${familyId}:${memberId}` : `family:${familyId}`;
}

export function roomsFor(sessionId: string, seat: Seat): string[] {
  return [{ sessionId }, seat, { familyId: seat.familyId }].map(roomOf);
}
