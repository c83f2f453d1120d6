/** The changes that would turn a server's records into those that a phone holds. */
import * as z from "zod/mini";
import { groupBy, isSameValue, pick } from "../collections";
import { isSameTick } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import type { ChangeDraft, Envelope } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import { PLAN_SETTINGS } from "../model/plan";
import {
  type Goal,
  goalFieldsSchema,
  type LostText,
  memberFieldsSchema,
  memberStyleSchema,
  type Step,
  stepFieldsSchema,
} from "../model/records";
import { CHEER_EMOJI } from "../model/values";
import { planVersionOn } from "../rules/plans";
import { withFormerOwners } from "./formerOwners";
import { beats, type Dated, isOverruled, type Stamps } from "./lastWrite";
import { exceptionOrBlank } from "./occurrenceChanges";
import { restBeats, restFieldsOf } from "./restChanges";

/** A change as it was first made, as far as the records still tell. */
export type Replay = ChangeDraft & Partial<Pick<Envelope, "at" | "day" | "firstBy">>;

type Stamped<Fields> = Fields & { stamps: Stamps };

/** One entry for each field that the phone holds a later edit of. */
function laterEdits<Item, Key extends keyof Item & string>(
  held: Stamped<Item>,
  known: Stamped<Item> | undefined,
  keys: Key[],
) {
  return keys.flatMap((key) => {
    const [at, value] = [held.stamps[key], held[key] ?? null];
    const isLater =
      at !== undefined &&
      beats({ at, value }, { at: known?.stamps[key] ?? -1, value: known?.[key] });
    return isLater ? [{ at, fields: { [key]: value } as Pick<Item, Key> }] : [];
  });
}

const unknownVersions = <Version extends Dated>(held: Version[] = [], known: Version[] = []) =>
  held
    .filter((version) => !isOverruled(known, version))
    .map(({ from, ...version }) => ({ ...version, day: from }));

/**
 * A phone cannot tell whether a restored server's text is one that its own had replaced. So it
 * offers its texts as unseen, and whichever loses is kept for its author.
 */
const unknownTexts = (held: LostText[], inUse?: string | null, kept: LostText[] = []) =>
  held.filter(({ text }) => text && text !== inUse && !kept.some((each) => each.text === text));

type Remembering = Pick<Step, "id" | "lateDays" | "formerOwners">;

function* recalls(held: Remembering, known: Remembering = { id: held.id }): Generator<Replay> {
  const { id: recordId, formerOwners = [] } = held;
  const lateDays = held.lateDays?.filter((day) => !known.lateDays?.includes(day)) ?? [];
  if (lateDays.length > 0 || withFormerOwners(known, formerOwners) !== known) {
    yield { type: "record.recall", recordId, lateDays, formerOwners };
  }
}

function* familyReplays(held: FamilyData, server: FamilyData): Generator<Replay> {
  for (const { at, fields } of laterEdits(held.family, server.family, ["name"])) {
    yield { type: "family.rename", ...fields, at };
  }
  const keys = z.keyof(memberFieldsSchema).options;
  for (const [memberId, member] of Object.entries(held.members)) {
    const known = server.members[memberId];
    if (!known)
      yield { type: "member.add", memberId, fields: pick(member, keys), at: member.createdAt };
    const { unlinked = 0 } = member.stamps;
    if (unlinked > (known?.stamps.unlinked ?? 0))
      yield { type: "member.unlink", memberId, at: unlinked };
    for (const edit of laterEdits(member, known, keys))
      yield { type: "member.edit", memberId, ...edit };
    for (const edit of laterEdits(member, known, z.keyof(memberStyleSchema).options)) {
      yield { type: "member.style", memberId, ...edit, firstBy: memberId };
    }
  }
  for (const [memberId, { jpeg, at }] of Object.entries(held.photos)) {
    const known = server.photos[memberId];
    if (!known || beats({ at, value: jpeg }, { at: known.at, value: known.jpeg })) {
      yield { type: "photo.set", memberId, jpeg, at };
    }
  }
  for (const rest of Object.values(held.rests)) {
    const { id: restId, at, createdOn } = rest;
    if (restBeats(rest, server.rests[restId])) {
      yield {
        type: "rest.set",
        restId,
        fields: restFieldsOf(rest),
        at,
        day: createdOn ?? rest.from,
      };
    }
    yield* recalls(rest, server.rests[restId]);
  }
}

/** Another's entry can be brought back where there is none, but never changed. */
function* reviewReplays(held: FamilyData, server: FamilyData, senderId: string): Generator<Replay> {
  for (const { id, weekStart, text, authorId, updatedAt: at, lostTexts } of Object.values(
    held.reviews,
  )) {
    const known = server.reviews[id];
    const write = { type: "review.write", weekStart, firstBy: authorId, replaces: "" } as const;
    if (!known) yield { ...write, text, at };
    if (authorId !== senderId) continue;
    const isLater = known && beats({ at, value: text }, { at: known.updatedAt, value: known.text });
    if (isLater) yield { ...write, text, at };
    const own = [...(lostTexts ?? []), ...(known && !isLater ? [{ authorId, text, at }] : [])];
    for (const lost of unknownTexts(own, known?.text, known?.lostTexts))
      yield { ...write, text: lost.text, at: lost.at };
  }
}

function* goalReplays(goal: Goal, known: Goal | undefined): Generator<Replay> {
  const goalId = goal.id;
  const keys = z.keyof(goalFieldsSchema).options;
  const by = (authorId?: string | null) => authorId && { firstBy: authorId };
  if (!known)
    yield {
      type: "goal.add",
      goalId,
      fields: pick(goal, keys),
      at: goal.createdAt,
      ...by(goal.notesBy),
    };
  const write = { type: "goal.edit", goalId, replaces: null } as const;
  const edits = laterEdits(goal, known, keys);
  for (const edit of edits) yield { ...write, ...edit, ...by(goal.notesBy) };
  const notes = {
    authorId: goal.notesBy ?? null,
    text: goal.notes ?? "",
    at: goal.stamps.notes ?? goal.createdAt,
  };
  const hasLost = known && !edits.some(({ fields }) => "notes" in fields);
  const own = [...(goal.lostNotes ?? []), ...(hasLost ? [notes] : [])];
  for (const { text, at, authorId } of unknownTexts(own, known?.notes, known?.lostNotes)) {
    yield { ...write, fields: { notes: text }, at, ...by(authorId) };
  }
  for (const version of unknownVersions(goal.archiving, known?.archiving))
    yield { type: "goal.archive", goalId, ...version };
  for (const version of unknownVersions(goal.pausing, known?.pausing))
    yield { type: "goal.pause", goalId, ...version };
  for (const version of unknownVersions(goal.finishing, known?.finishing))
    yield { type: "goal.finish", goalId, ...version };
  for (const version of unknownVersions(goal.deleting, known?.deleting))
    yield { type: "goal.delete", goalId, ...version };
  for (const [place, { treat, at }] of Object.entries(goal.treats ?? {})) {
    const before = known?.treats?.[place];
    if (!before || beats({ at, value: treat }, { at: before.at, value: before.treat })) {
      yield { type: "treat.set", goalId, place, treat, at };
    }
  }
  yield* recalls(goal, known);
}

/** Each write of a setting, from the first day on which it holds. */
function planReplays(step: Step, known: Step | undefined): Replay[] {
  const flat = ({ plan, stamps }: Step["plans"][0]) => ({ ...plan, stamps });
  const writes = step.plans.flatMap((version, index) => {
    const before = step.plans[index - 1];
    const changed = PLAN_SETTINGS.filter(
      (key) =>
        version.stamps[key] !== before?.stamps[key] ||
        !isSameValue(version.plan[key], before?.plan[key]),
    );
    const edits = laterEdits(
      flat(version),
      known && flat(planVersionOn(known, version.from)),
      changed,
    );
    return [...groupBy(edits, ({ at }) => at)].map(([at, together]) => ({
      at,
      day: version.from,
      plan: together.reduce((plan, { fields }) => ({ ...plan, ...fields }), {}),
    }));
  });
  return writes.map((write) => ({ type: "step.edit", stepId: step.id, fields: {}, ...write }));
}

function* stepReplays(step: Step, known: Step | undefined): Generator<Replay> {
  const { id: stepId, goalId, createdAt: at, createdOn: day } = step;
  const keys = z.keyof(stepFieldsSchema).options;
  if (!known)
    yield {
      type: "step.add",
      stepId,
      goalId,
      fields: pick(step, keys),
      plan: pick(step.plans[0].plan, PLAN_SETTINGS),
      at,
      day,
    };
  for (const edit of laterEdits(step, known, keys)) yield { type: "step.edit", stepId, ...edit };
  yield* planReplays(step, known);
  for (const version of unknownVersions(step.deleting, known?.deleting))
    yield { type: "step.delete", stepId, ...version };
  yield* recalls(step, known);
}

function* historyReplays(held: FamilyData, server: FamilyData, stepId: string): Generator<Replay> {
  for (const [label, packed] of Object.entries(held.history[stepId] ?? {})) {
    if (packed === server.history[stepId]?.[label]) continue;
    const month = logOf(held, stepId).month(label).whole();
    const known = logOf(server, stepId).month(label).whole();
    for (const exception of month.exceptions) {
      const { date, skipped, skippedAt, handedTo, handedAt, movedTo, movedFor, movedAt } =
        exception;
      const before = exceptionOrBlank(server, stepId, date);
      if (
        beats({ at: skippedAt, value: skipped }, { at: before.skippedAt, value: before.skipped })
      ) {
        yield { type: "occurrence.skip", stepId, date, skipped, at: skippedAt };
      }
      if (
        beats({ at: handedAt, value: handedTo }, { at: before.handedAt, value: before.handedTo })
      ) {
        yield { type: "occurrence.hand", stepId, date, toId: handedTo, at: handedAt };
      }
      if (beats({ at: movedAt, value: movedTo }, { at: before.movedAt, value: before.movedTo })) {
        yield {
          type: "occurrence.move",
          stepId,
          date,
          to: movedTo,
          ownerId: movedFor ?? undefined,
          at: movedAt,
        };
      }
    }
    for (const untick of month.unticks) {
      if (known.unticks.some((each) => isSameTick(each, untick))) continue;
      yield { type: "tick.unset", stepId, seen: [untick] };
    }
    for (const tick of month.ticks) {
      if ([...known.ticks, ...known.unticks].some((each) => isSameTick(each, tick))) continue;
      const { date, memberId, tag, completedAt: at, tickedOn: day, byMemberId: firstBy } = tick;
      yield { type: "tick.set", stepId, date, memberId, tag, at, day, firstBy };
    }
    for (const { date, toId, fromId, createdAt: at, ...cheer } of month.cheers) {
      const emoji = CHEER_EMOJI.find((each) => each === cheer.emoji);
      const isKnown = known.cheers.some(
        (c) => c.date === date && c.toId === toId && c.fromId === fromId,
      );
      if (emoji && !isKnown)
        yield { type: "cheer.send", stepId, date, toId, emoji, at, firstBy: fromId };
    }
  }
}

/** Deleted records come first, so that they have left their room when the others need it. */
const deletedFirst = <Item extends Goal | Step>(table: Record<string, Item>) =>
  Object.values(table).sort((a, b) => Number(!a.deletedOn) - Number(!b.deletedOn));

/** In an order in which each record exists before anything names it. */
export function* replays(
  held: FamilyData,
  server: FamilyData,
  senderId: string,
): Generator<Replay> {
  yield* familyReplays(held, server);
  yield* reviewReplays(held, server, senderId);
  for (const goal of deletedFirst(held.goals)) yield* goalReplays(goal, server.goals[goal.id]);
  for (const step of deletedFirst(held.steps)) yield* stepReplays(step, server.steps[step.id]);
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
