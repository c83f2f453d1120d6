import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";

export const accountStateSchema = z.object({
  status: z.enum(["signedOut", "noFamily", "inFamily"]),
  accountId: z.nullable(z.string()),
  familyId: z.nullable(z.string()),
  memberId: z.nullable(z.string()),
  /** Why the last session ended, for Welcome to explain: "sealed", or the reason for a wipe. */
  endedBy: z.nullable(z.string()),
});
export type AccountState = z.infer<typeof accountStateSchema>;

export interface AccountIdentity {
  accountId: string;
  familyId: string | null;
  memberId: string | null;
}

export const NO_ACCOUNT: AccountState = {
  status: "signedOut",
  accountId: null,
  familyId: null,
  memberId: null,
  endedBy: null,
};

export const accountSlice = createSlice({
  name: "account",
  initialState: NO_ACCOUNT,
  reducers: {
    /** After signing in, starting a family or joining one. A member gets their sealed cache back. */
    accountOpened: (_state, { payload }: PayloadAction<AccountIdentity>): AccountState => ({
      status: payload.familyId && payload.memberId ? "inFamily" : "noFamily",
      accountId: payload.accountId,
      familyId: payload.familyId,
      memberId: payload.memberId,
      endedBy: null,
    }),
    /** The session is no longer accepted. The cache and queue stay on the phone, out of sight. */
    accountSealed: (state): AccountState =>
      state.status === "signedOut" ? state : { ...state, status: "signedOut", endedBy: "sealed" },
    /** Erases the account's data from the phone: on signing out, or on the server's explicit word. */
    accountWiped: (_state, { payload }: PayloadAction<string | null>): AccountState => ({
      ...NO_ACCOUNT,
      endedBy: payload,
    }),
  },
});

export const { accountOpened, accountSealed, accountWiped } = accountSlice.actions;
