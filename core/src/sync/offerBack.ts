import { pick } from "../collections";
import { isSameTick } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import type { Change, Envelope } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import { isAdult } from "../rules/members";
import { applyPatch } from "./patches";
import { purgePatch } from "./purge";
import { type Replay, replays } from "./replays";

/** A teen may repeat only what they did themselves. */
function isTeensOwn(replay: Replay, server: FamilyData, teenId: string): boolean {
  if (replay.type !== "tick.unset") return replay.firstBy === teenId;
  return replay.seen.every((untick) =>
    logOf(server, replay.stepId)
      .ticksOn(untick.date)
      .every((tick) => !isSameTick(tick, untick) || tick.memberId === teenId),
  );
}

/**
 * What a phone holds and a restored server lost, as ordinary changes with their first stamps. They
 * pass the usual checks and merge by the usual rules, whichever phone offers first.
 * `newEnvelope` gives each its id, and its time and day where the records hold none.
 */
export function offerBack(
  held: FamilyData,
  server: FamilyData,
  senderId: string,
  newEnvelope: () => Envelope,
): Change[] {
  const withoutPurged = Object.keys(held.members)
    .filter((id) => server.gone[id])
    .reduce((data, id) => applyPatch(data, purgePatch(data, id)), held);
  const all = [...replays(applyPatch(withoutPurged, { gone: server.gone }), server, senderId)];
  const sender = server.members[senderId];
  const envelope = () => pick(newEnvelope(), ["id", "at", "day"]);
  if (sender && isAdult(sender)) {
    return all.map((replay) => ({ ...envelope(), firstBy: senderId, ...replay }));
  }
  return all
    .filter((replay) => isTeensOwn(replay, server, senderId))
    .map(({ firstBy: _self, ...replay }) => ({ ...envelope(), ...replay }));
}
