import { DEFAULT_QUIET_HOURS, timeSchema } from "@family-trail/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";

const flag = z.catch(z.boolean(), false);
const names = z.catch(z.array(z.string()), []);
const byName = <Value extends z.ZodMiniType>(value: Value) =>
  z.catch(z.record(z.string(), value), {});

/** These belong to the phone, and outlast a sign-out. */
const phonePrefsSchema = z.object({
  tourDone: flag,
  quietStart: z.catch(timeSchema, DEFAULT_QUIET_HOURS.quietStart),
  quietEnd: z.catch(timeSchema, DEFAULT_QUIET_HOURS.quietEnd),
  reminderAsked: flag,
  tickSound: flag,
  /** Welcome was left by "Join with a code". */
  wantsToJoin: flag,
  /** The code of an invitation link, until it is used or refused. */
  invitation: z.catch(z.nullable(z.string()), null),
  /** The server has not yet heard of the last sign-out. */
  signOutUnsent: flag,
});

/** What this phone alone remembers. A value that is missing or unreadable takes its `catch`. */
export const prefsSchema = z.object({
  ...phonePrefsSchema.shape,
  consentPutOff: flag,
  /** Consent is given, and the family is not yet set up. */
  consentPending: flag,
  /** Set while the device is locked. On the board, it is the child who last chose something. */
  childViewMemberId: z.catch(z.nullable(z.string()), null),
  boardOpen: flag,
  boardChildIds: names,
  /** Whether each child's steps show one at a time. */
  oneAtATime: byName(z.boolean()),
  /** This device's request to be unlocked without the PIN. Its wait runs on the server's clock. */
  unlockRequest: z.catch(
    z.nullable(z.object({ id: z.string(), waitsFrom: z.nullable(z.number()) })),
    null,
  ),
  /** The adult's PIN, salted and hashed, and the wrong tries at it. */
  childViewLock: z.catch(
    z.nullable(
      z.object({
        salt: z.string(),
        hash: z.string(),
        wrongTries: z.number(),
        waitUntil: z.number(),
      }),
    ),
    null,
  ),
  /** Whose list Today last showed. Null is everyone. */
  shownMemberId: z.catch(z.nullable(z.string()), null),
  /** Today and child view show this goal's trail. */
  lastTickedGoalId: z.catch(z.nullable(z.string()), null),
  mutedMemberIds: names,
  /** Whether each named fold is open. */
  folds: byName(z.boolean()),
  /** Unsaved form values by form. Their reader validates them. */
  drafts: byName(z.unknown()),
  /** How many stones of each goal's trail this phone has shown. */
  seenProgress: byName(z.number()),
  /** When each goal was finished, as of its last celebration on this phone. */
  celebratedFinishes: byName(z.number()),
  readCheers: names,
  notifiedCheers: names,
});
export type Prefs = z.infer<typeof prefsSchema>;
export type PrefKey = keyof Prefs;

const DEFAULT_PREFS = prefsSchema.parse({});

export const withoutFamilyPrefs = (prefs: Prefs): Prefs => ({
  ...DEFAULT_PREFS,
  ...phonePrefsSchema.parse(prefs),
});

export const prefsSlice = createSlice({
  name: "prefs",
  initialState: DEFAULT_PREFS,
  reducers: {
    prefsChanged: (state, { payload }: PayloadAction<Partial<Prefs>>) => {
      Object.assign(state, payload);
    },
  },
});

export const { prefsChanged } = prefsSlice.actions;
