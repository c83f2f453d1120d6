import type { Account, IdentityProof } from "@family-trail/core/accounts";
import { handOut } from "@/src/services/export/handOut";
import { syncNow } from "@/src/services/sync";
import { accountOpened, accountWiped, type AccountState } from "@/src/store/accountSlice";
import type { AppThunk } from "@/src/store/createAppStore";
import { prefsChanged } from "@/src/store/prefsSlice";
import { accountApi } from "./accountApi";
import { deviceFacts } from "./deviceFacts";
import { hasCode } from "./failures";
import { sessionToken } from "./sessionToken";

/** Brings the phone in line with what the server says of the account. */
export const adoptAccount =
  ({ accountId, membership, consentPending }: Account): AppThunk<void> =>
  (dispatch, getState) => {
    const { familyId = null, memberId = null } = membership ?? {};
    const { account } = getState();
    const isOpen = account.status !== "signedOut" && account.accountId === accountId;
    if (!isOpen || account.memberId !== memberId) {
      dispatch(accountOpened({ accountId, familyId, memberId }));
    }
    if (getState().prefs.consentPending !== consentPending) {
      dispatch(prefsChanged({ consentPending }));
    }
    if (membership && getState().prefs.invitation) dispatch(prefsChanged({ invitation: null }));
  };

export const beginSession =
  (proof: IdentityProof): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const { token, account } = await accountApi.openSession(proof);
    await sessionToken.save(token);
    dispatch(prefsChanged({ signOutUnsent: false }));
    dispatch(adoptAccount(account));
  };

export const giveConsent =
  (signatureName: string, proof: IdentityProof): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const account = await accountApi.giveConsent(signatureName, proof);
    dispatch(adoptAccount(account));
    if (account.membership) await syncNow();
  };

/** Starts or joins a family. If an earlier try got through unheard, that one counts. */
export const enterFamily =
  (call: () => Promise<Account>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const account = await call().catch((error: unknown) => {
      if (hasCode(error, "already_in_family")) return accountApi.account();
      throw error;
    });
    dispatch(adoptAccount(account));
  };

const tellServerOfSignOut =
  (token: string | null = null): AppThunk<Promise<void>> =>
  async (dispatch) => {
    dispatch(prefsChanged({ signOutUnsent: true }));
    const isHeard = await accountApi.closeSession(token).then(
      () => true,
      () => false,
    );
    if (isHeard) dispatch(prefsChanged({ signOutUnsent: false }));
  };

/** The phone is wiped first, so signing out never waits for the network. */
export const endSession = (): AppThunk<Promise<void>> => async (dispatch) => {
  const token = await sessionToken.read().catch(() => null);
  dispatch(accountWiped(null));
  await dispatch(tellServerOfSignOut(token));
};

/** What a wipe leaves outside the store. Only the server can take a cookie away. */
export const clearTraces = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  handOut.tidyUp();
  await deviceFacts.forget("localName");
  const wasOrdered = getState().account.endedBy !== null;
  if (wasOrdered && sessionToken.transport === "cookie") await dispatch(tellServerOfSignOut());
};

/** Whether a signed-out phone holds a token that the server might still accept. */
async function hasTokenToTry({ accountId }: AccountState): Promise<boolean> {
  if (sessionToken.transport === "cookie") return (await accountApi.signInOptions()).hasToken;
  // The keychain can outlive the app, and a reinstall must not sign anyone in.
  if (accountId === null) await sessionToken.save(null);
  return (await sessionToken.read()) !== null;
}

/** At launch: renews the session and learns what changed while the app was closed. */
export const resumeSession = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { account: before, prefs } = getState();
  if (before.status === "signedOut") {
    if (prefs.signOutUnsent) return dispatch(tellServerOfSignOut());
    if (!(await hasTokenToTry(before))) return;
  }
  const account = await accountApi.account();
  if (getState().account === before) dispatch(adoptAccount(account));
};
