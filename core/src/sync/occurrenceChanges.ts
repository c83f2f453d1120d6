import type { Exception } from "../history/packedMonth";
import { logOf } from "../history/stepLog";
import type { ChangeOf } from "../model/changes";
import type { FamilyData, Patch } from "../model/familyData";
import type { Day } from "../model/values";
import { moveRefusal, plannedDateOf } from "../rules/moves";
import { plannedAssignment } from "../rules/owners";
import {
  type Handlers,
  needKnownMember,
  needLiveStep,
  needPresentMember,
  refuseWith,
} from "./guards";
import { monthAround, withMonth } from "./historyChanges";
import { beats } from "./lastWrite";

export const exceptionOrBlank = (data: FamilyData, stepId: string, date: Day): Exception =>
  logOf(data, stepId).exceptionOn(date) ?? {
    date,
    skipped: false,
    skippedAt: 0,
    handedTo: null,
    handedAt: 0,
    movedTo: null,
    movedFor: null,
    movedAt: 0,
  };

function withException(data: FamilyData, stepId: string, exception: Exception): Patch {
  const month = monthAround(data, stepId, exception.date);
  const others = month.exceptions.filter(({ date }) => date !== exception.date);
  return withMonth(stepId, exception.date, { ...month, exceptions: [...others, exception] });
}

/** A change names the day on which its row shows. One that is offered back names where it is kept. */
function exceptionMeant(data: FamilyData, change: ChangeOf<"occurrence.skip" | "occurrence.hand">) {
  const { stepId, date, firstBy } = change;
  const step = needLiveStep(data, change, stepId, date);
  return exceptionOrBlank(data, stepId, firstBy ? date : plannedDateOf(data, step, date));
}

export const occurrenceChanges: Handlers<
  "occurrence.skip" | "occurrence.hand" | "occurrence.move"
> = {
  "occurrence.skip": (data, change) => {
    const { stepId, skipped, at } = change;
    const held = exceptionMeant(data, change);
    if (!beats({ at, value: skipped }, { at: held.skippedAt, value: held.skipped })) return {};
    return withException(data, stepId, { ...held, skipped, skippedAt: at });
  },

  "occurrence.hand": (data, change) => {
    const { stepId, toId, at } = change;
    if (toId) needPresentMember(data, change, toId);
    const held = exceptionMeant(data, change);
    if (!beats({ at, value: toId }, { at: held.handedAt, value: held.handedTo })) return {};
    return withException(data, stepId, { ...held, handedTo: toId, handedAt: at });
  },

  "occurrence.move": (data, change) => {
    const { stepId, date, at, firstBy } = change;
    const to = change.to === date ? null : change.to;
    const step = needLiveStep(data, change, stepId);
    const held = exceptionOrBlank(data, stepId, date);
    if (!beats({ at, value: to }, { at: held.movedAt, value: held.movedTo })) return {};
    if (!firstBy) refuseWith(moveRefusal(data, step, date, to ?? date));
    if (change.ownerId) needKnownMember(data, change, change.ownerId);
    const movedFor =
      to && (change.ownerId ?? plannedAssignment(data, step, held.movedTo ?? date).ownerId);
    // Whoever moves a skipped occurrence wants it done after all.
    const isUnskipped = !firstBy && held.skipped && held.skippedAt < at;
    const skip = isUnskipped && { skipped: false, skippedAt: at };
    return withException(data, stepId, { ...held, ...skip, movedTo: to, movedFor, movedAt: at });
  },
};
