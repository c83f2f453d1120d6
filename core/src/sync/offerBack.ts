import { logOf } from "../history/stepLog";
import type { Change, ChangeDraft, Envelope } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import {
  type Goal,
  goalFieldsSchema,
  memberFieldsSchema,
  type Step,
  stepFieldsSchema,
} from "../model/records";
import { CHEER_EMOJI } from "../model/values";
import { isAdult } from "../rules/members";
import { isSameTick } from "./historyChanges";
import { applyPatch } from "./patches";
import { purgePatch } from "./purge";

/** A change as it was first made, as far as the records still tell. */
type Replay = ChangeDraft & Partial<Pick<Envelope, "at" | "day" | "firstBy">>;

interface Stamped {
  stamps: Record<string, number>;
}

function pick<Item, Key extends keyof Item>(item: Item, keys: Key[]): Pick<Item, Key> {
  return Object.fromEntries(keys.map((key) => [key, item[key]])) as Pick<Item, Key>;
}

/** One entry for each field that the phone holds a later edit of. */
function laterEdits<Item extends Stamped, Key extends keyof Item & string>(
  held: Item,
  known: Stamped | undefined,
  keys: Key[],
) {
  return keys.flatMap((key) => {
    const at = held.stamps[key] ?? 0;
    return at > (known?.stamps[key] ?? 0) ? [{ at, fields: pick(held, [key]) }] : [];
  });
}

const deletions = (held: Goal | Step, known: Stamped | undefined) =>
  laterEdits(held, known, ["deletedOn"]).map(({ at, fields: { deletedOn } }) => ({
    at,
    deleted: deletedOn !== null,
    ...(deletedOn && { day: deletedOn }),
  }));

const unknownVersions = <Version extends { from: string; at: number }>(
  held: Version[],
  known: Version[] = [],
) =>
  held.filter((version) => !known.some(({ from, at }) => from <= version.from && at >= version.at));

function* familyReplays(held: FamilyData, server: FamilyData): Generator<Replay> {
  for (const { at, fields } of laterEdits(held.family, server.family, ["name"])) {
    yield { type: "family.rename", ...fields, at };
  }
  const keys = memberFieldsSchema.keyof().options;
  for (const [memberId, member] of Object.entries(held.members)) {
    const known = server.members[memberId];
    if (!known)
      yield { type: "member.add", memberId, fields: pick(member, keys), at: member.createdAt };
    for (const edit of laterEdits(member, known, keys))
      yield { type: "member.edit", memberId, ...edit };
  }
  for (const [memberId, photo] of Object.entries(held.photos)) {
    if (photo.at > (server.photos[memberId]?.at ?? 0))
      yield { type: "photo.set", memberId, ...photo };
  }
  for (const { id, at, ...fields } of Object.values(held.rests)) {
    if (at > (server.rests[id]?.at ?? 0)) yield { type: "rest.set", restId: id, fields, at };
  }
  for (const { id, weekStart, text, authorId, updatedAt } of Object.values(held.reviews)) {
    if (updatedAt <= (server.reviews[id]?.updatedAt ?? 0)) continue;
    yield { type: "review.write", weekStart, text, at: updatedAt, firstBy: authorId };
  }
}

function* goalReplays(goal: Goal, known: Goal | undefined): Generator<Replay> {
  const goalId = goal.id;
  const keys = goalFieldsSchema.keyof().options;
  if (!known) yield { type: "goal.add", goalId, fields: pick(goal, keys), at: goal.createdAt };
  for (const edit of laterEdits(goal, known, keys)) yield { type: "goal.edit", goalId, ...edit };
  for (const { from, at, archived } of unknownVersions(goal.archiving, known?.archiving)) {
    yield { type: "goal.archive", goalId, archived, at, day: from };
  }
  for (const deletion of deletions(goal, known)) yield { type: "goal.delete", goalId, ...deletion };
}

function* stepReplays(step: Step, known: Step | undefined): Generator<Replay> {
  const { id: stepId, goalId, createdAt, createdOn } = step;
  const keys = stepFieldsSchema.keyof().options;
  if (!known) {
    const [fields, { plan }] = [pick(step, keys), step.plans[0]];
    yield { type: "step.add", stepId, goalId, fields, plan, at: createdAt, day: createdOn };
  }
  for (const edit of laterEdits(step, known, keys)) yield { type: "step.edit", stepId, ...edit };
  for (const { from, at, plan } of unknownVersions(step.plans, known?.plans)) {
    yield { type: "step.edit", stepId, fields: {}, plan, at, day: from };
  }
  for (const deletion of deletions(step, known)) yield { type: "step.delete", stepId, ...deletion };
}

function* historyReplays(held: FamilyData, server: FamilyData, stepId: string): Generator<Replay> {
  for (const [month, text] of Object.entries(held.history[stepId] ?? {})) {
    if (text === server.history[stepId]?.[month]) continue;
    const page = logOf(held, stepId).page(month);
    const known = logOf(server, stepId).page(month);
    for (const { date, skipped, skippedAt, handedTo, handedAt } of page.exceptions) {
      const before = known.exceptions.find((exception) => exception.date === date);
      if (skippedAt > (before?.skippedAt ?? 0)) {
        yield { type: "occurrence.skip", stepId, date, skipped, at: skippedAt };
      }
      if (handedAt > (before?.handedAt ?? 0)) {
        yield { type: "occurrence.hand", stepId, date, toId: handedTo, at: handedAt };
      }
    }
    for (const untick of page.unticks) {
      if (known.unticks.some((each) => isSameTick(each, untick))) continue;
      yield { type: "tick.unset", stepId, seen: [untick] };
    }
    for (const tick of page.ticks) {
      if ([...known.ticks, ...known.unticks].some((each) => isSameTick(each, tick))) continue;
      const { date, memberId, tag, completedAt: at, tickedOn: day, byMemberId: firstBy } = tick;
      yield { type: "tick.set", stepId, date, memberId, tag, at, day, firstBy };
    }
    for (const { date, toId, fromId, createdAt: at, ...cheer } of page.cheers) {
      const emoji = CHEER_EMOJI.find((each) => each === cheer.emoji);
      const isKnown = known.cheers.some(
        (c) => c.date === date && c.toId === toId && c.fromId === fromId,
      );
      if (emoji && !isKnown)
        yield { type: "cheer.send", stepId, date, toId, emoji, at, firstBy: fromId };
    }
  }
}

/** In an order in which each record exists before anything names it. */
function* replays(held: FamilyData, server: FamilyData): Generator<Replay> {
  yield* familyReplays(held, server);
  for (const goal of Object.values(held.goals)) yield* goalReplays(goal, server.goals[goal.id]);
  for (const step of Object.values(held.steps)) yield* stepReplays(step, server.steps[step.id]);
  for (const stepId of Object.keys(held.history)) yield* historyReplays(held, server, stepId);
  for (const { id: memberId, removedAt } of Object.values(held.members)) {
    if (removedAt !== null && !server.members[memberId]?.removedAt) {
      yield { type: "member.remove", memberId, at: removedAt };
    }
  }
  for (const id of Object.keys(held.gone)) {
    // Purging a member takes their other records along, and reviews have ids of another shape.
    const isOtherRecord =
      server.goals[id] ?? server.steps[id] ?? server.rests[id] ?? id.includes(":");
    if (!server.gone[id] && !isOtherRecord) yield { type: "member.purge", memberId: id };
  }
}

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
  const all = [...replays(applyPatch(withoutPurged, { gone: server.gone }), server)];
  const sender = server.members[senderId];
  const envelope = () => pick(newEnvelope(), ["id", "at", "day"]);
  if (sender && isAdult(sender)) {
    return all.map((replay) => ({ ...envelope(), firstBy: senderId, ...replay }));
  }
  return all
    .filter((replay) => isTeensOwn(replay, server, senderId))
    .map(({ firstBy: _self, ...replay }) => ({ ...envelope(), ...replay }));
}
