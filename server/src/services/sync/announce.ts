import {
  eventNameOf,
  FORMAT,
  type Change,
  type FamilyEvent,
  type FamilyEventName,
  type Patch,
} from "@family-trail/core";
import type { Sockets } from "../../context";
import type { Clock } from "../../lib/clock";
import { writeCursor } from "./cursor";
import type { Write } from "./ledger";

/** The way to a family's connected phones. */
export interface Relay extends Sockets {
  emit(familyId: string, name: FamilyEventName, event: FamilyEvent): void;
}

export interface Announcer {
  relay: Relay;
  clock: Clock;
}

/** Tells the family of a committed write. Whoever it removed is cut off first. */
export function announce(
  { relay, clock }: Announcer,
  write: Write,
  patch: Patch,
  changes: Change[] = [],
): void {
  const { familyId, from, to, acceptedIds: changeIds, pushes, departure } = write;
  for (const memberId of departure ? [...departure.removedIds, ...departure.purgedIds] : []) {
    relay.close({ familyId, memberId }, "member_removed");
  }
  if (to.seq === from.seq) return;
  const event = { from: writeCursor(from), cursor: writeCursor(to), patch, changeIds, pushes };
  relay.emit(familyId, eventNameOf(changes), { ...event, format: FORMAT, serverTime: clock() });
}
