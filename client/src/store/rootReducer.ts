import { combineReducers, type UnknownAction } from "@reduxjs/toolkit";
import { type AccountIdentity, accountOpened, accountSlice, accountWiped } from "./accountSlice";
import { healthSlice } from "./healthSlice";
import { blankLedger, type Ledger, rebased } from "./ledger";
import { ledgerReducer } from "./ledgerSlice";
import { prefsSlice, withoutFamilyPrefs } from "./prefsSlice";
import { DEFAULT_LIST, shownListSlice } from "./shownListSlice";

const slices = combineReducers({
  account: accountSlice.reducer,
  ledger: ledgerReducer,
  /** Sealed ledgers of members who used this phone before someone else signed in. */
  shelf: (shelf: Ledger[] = []) => shelf,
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

/** An empty or wrong database gives people new ids, so signing in never erases another's ledger. */
function opened(state: PhoneState, { accountId, memberId }: AccountIdentity): PhoneState {
  const held = state.ledger ? [state.ledger, ...state.shelf] : state.shelf;
  const own = held.find((ledger) => ledger.memberId === memberId);
  return {
    ...(state.ledger && state.ledger !== own ? withoutTraces(state) : state),
    ledger: memberId ? rebased({ ...(own ?? blankLedger(accountId, memberId)), accountId }) : null,
    shelf: held.filter((ledger) => ledger !== own),
  };
}

const wiped = (state: PhoneState): PhoneState => ({
  ...withoutTraces(state),
  ledger: null,
  shelf: state.shelf.filter((ledger) => ledger.accountId !== state.account.accountId),
});

export function rootReducer(state: PhoneState | undefined, action: UnknownAction): PhoneState {
  if (state && accountOpened.match(action)) return slices(opened(state, action.payload), action);
  if (state && accountWiped.match(action)) return slices(wiped(state), action);
  return slices(state, action);
}
