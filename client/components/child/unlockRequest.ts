/** A locked device whose PIN is forgotten asks the family's adults to let it out. */
import type { ChangeDraft, PinRequest } from "@family-trail/core";
import { commitDrafts } from "@/src/store/commitDrafts";
import type { AppThunk } from "@/src/store/createAppStore";
import { prefsChanged } from "@/src/store/prefsSlice";
import type { PhoneState } from "@/src/store/rootReducer";
import { selectLocalCopy, selectSignedInMember } from "@/src/store/selectors";

/** A request that no adult cancels is granted after this long. */
export const WAIT_HOURS = 24;

/** This device's request, unless it was cancelled. */
export const selectOwnRequest = (state: PhoneState): PinRequest | undefined =>
  selectSignedInMember(state).pinRequests?.find(
    ({ id, answer }) => id === state.prefs.unlockRequest?.id && answer !== "cancelled",
  );

function serverHasRequest(state: PhoneState): boolean {
  const adult = selectLocalCopy(state)?.confirmed?.members[selectSignedInMember(state).id];
  return !!adult?.pinRequests?.some(({ id }) => id === state.prefs.unlockRequest?.id);
}

/** In the adult's name, since the child may have been removed meanwhile. */
const send =
  (draft: ChangeDraft): AppThunk<void> =>
  (dispatch, getState) =>
    void dispatch(commitDrafts([draft], selectSignedInMember(getState()).id));

export const askToUnlock: AppThunk<void> = (dispatch, _getState, { newId }) => {
  const id = newId();
  dispatch(send({ type: "pin.ask", requestId: id }));
  dispatch(prefsChanged({ unlockRequest: { id, waitsFrom: null } }));
};

export const withdrawRequest: AppThunk<void> = (dispatch, getState) => {
  const request = selectOwnRequest(getState());
  const memberId = selectSignedInMember(getState()).id;
  if (request)
    dispatch(send({ type: "pin.answer", memberId, requestId: request.id, approved: false }));
  dispatch(prefsChanged({ unlockRequest: null }));
};

/**
 * Gives the milliseconds left to wait, or null before the server has the request. The wait runs on
 * the server's clock, and only from when the other adults could see it.
 */
export const countWait =
  (serverTime: number): AppThunk<number | null> =>
  (dispatch, getState) => {
    const asked = getState().prefs.unlockRequest;
    if (!asked || !serverHasRequest(getState())) return null;
    const waitsFrom = asked.waitsFrom ?? serverTime;
    if (asked.waitsFrom === null)
      dispatch(prefsChanged({ unlockRequest: { ...asked, waitsFrom } }));
    return waitsFrom + WAIT_HOURS * 3_600_000 - serverTime;
  };
