import {
  applyChange,
  applyPatch,
  type Change,
  type ChangeDraft,
  nextStamp,
  readChange,
  type Refusal,
} from "@family-trail/core";
import type { AppThunk } from "./createAppStore";
import { changesMade, parkedDiscarded } from "./localCopy";
import { selectActor, selectLocalCopy } from "./selectors";
import { tagForTick } from "./tagForTick";

/** Stamps, checks and queues changes that lack only their stamp: all of them, or none. */
const queueChanges =
  (unstamped: object[]): AppThunk<Refusal | null> =>
  (dispatch, getState, { now }) => {
    const localCopy = selectLocalCopy(getState());
    if (!localCopy?.visible) return { code: "notAMember" };
    let { visible, latestStamp: at } = localCopy;
    const changes: Change[] = [];
    for (const each of unstamped) {
      at = nextStamp(at, now() + localCopy.clockOffset);
      const read = readChange({ ...each, at });
      if (!read.ok) return read.refusal;
      const outcome = applyChange(visible, read.change, localCopy.memberId);
      if (!outcome.ok) return outcome.refusal;
      visible = applyPatch(visible, outcome.patch);
      changes.push(read.change);
    }
    if (changes.length > 0) dispatch(changesMade({ changes, visible }));
    return null;
  };

/** Makes changes as the viewer, or as a given child. Gives the first refusal, or null. */
export const commitDrafts =
  (drafts: ChangeDraft[], childId?: string): AppThunk<Refusal | null> =>
  (dispatch, getState, { today, newId }) => {
    const { member, inChildView } = selectActor(getState(), childId);
    const envelope = { day: today(), ...(inChildView && { as: member.id }) };
    const changes = drafts.map((draft) => {
      const change = { ...draft, ...envelope, id: newId() };
      if (change.type === "tick.set") change.tag ??= tagForTick(getState(), change, change.id);
      return change;
    });
    return dispatch(queueChanges(changes));
  };

/** Puts a refused change back in line. Asking again is a new write, so it gets a new stamp. */
export const retryParked =
  (change: Change): AppThunk<Refusal | null> =>
  (dispatch) => {
    const refusal = dispatch(queueChanges([change]));
    if (!refusal) dispatch(parkedDiscarded([change.id]));
    return refusal;
  };
