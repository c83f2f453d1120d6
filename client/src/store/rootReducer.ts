import { combineReducers, type UnknownAction } from "@reduxjs/toolkit";
import { type AccountIdentity, accountOpened, accountSlice, accountWiped } from "./accountSlice";
import { healthSlice } from "./healthSlice";
import { blankCopy, type LocalCopy, rebased, localCopyReducer } from "./localCopy";
import { prefsSlice, withoutFamilyPrefs } from "./prefsSlice";
import { DEFAULT_LIST, shownListSlice } from "./shownListSlice";

const slices = combineReducers({
  account: accountSlice.reducer,
  localCopy: localCopyReducer,
  /** Sealed copies of members who used this phone before someone else signed in. */
  sealedCopies: (sealedCopies: LocalCopy[] = []) => sealedCopies,
  prefs: prefsSlice.reducer,
  shownList: shownListSlice.reducer,
  health: healthSlice.reducer,
});

export type PhoneState = ReturnType<typeof slices>;

const withoutTraces = (state: PhoneState): PhoneState => ({
  ...state,
  prefs: withoutFamilyPrefs(state.prefs),
  shownList: DEFAULT_LIST,
});

/** An empty or wrong database gives people new ids, so signing in never erases another's copy. */
function opened(state: PhoneState, { accountId, memberId }: AccountIdentity): PhoneState {
  const held = state.localCopy ? [state.localCopy, ...state.sealedCopies] : state.sealedCopies;
  const own = held.find((localCopy) => localCopy.memberId === memberId);
  return {
    ...(state.localCopy && state.localCopy !== own ? withoutTraces(state) : state),
    localCopy: memberId ? rebased({ ...(own ?? blankCopy(accountId, memberId)), accountId }) : null,
    sealedCopies: held.filter((localCopy) => localCopy !== own),
  };
}

const wiped = (state: PhoneState): PhoneState => ({
  ...withoutTraces(state),
  localCopy: null,
  sealedCopies: state.sealedCopies.filter(
    (localCopy) => localCopy.accountId !== state.account.accountId,
  ),
});

export function rootReducer(state: PhoneState | undefined, action: UnknownAction): PhoneState {
  if (state && accountOpened.match(action)) return slices(opened(state, action.payload), action);
  if (state && accountWiped.match(action)) return slices(wiped(state), action);
  return slices(state, action);
}
