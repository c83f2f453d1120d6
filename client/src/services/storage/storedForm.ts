import {
  changeSchema,
  emptyFamilyData,
  type FamilyData,
  familySchema,
  memoByIdentity,
  refusalSchema,
  TABLES,
} from "@family-trail/core";
import * as z from "zod";
import { accountStateSchema, NO_ACCOUNT } from "@/src/store/accountSlice";
import { blankCopy, type LocalCopy, type Queued, rebased } from "@/src/store/localCopy";
import { prefsSchema } from "@/src/store/prefsSlice";
import type { PhoneState } from "@/src/store/rootReducer";
import { type Records, type Sections, trusted } from "./sections";

export const STORED_SLICES = ["account", "prefs", "localCopy", "sealedCopies"] as const;
export type StoredState = Pick<PhoneState, (typeof STORED_SLICES)[number]>;

const FLAT_TABLES = [...TABLES.filter((table) => table !== "history"), "gone" as const];

const progressSchema = z.object({
  accountId: z.string(),
  cursor: z.string().nullable(),
  whole: z.boolean(),
  latestStamp: z.number(),
  clockOffset: z.number(),
  family: familySchema.optional(),
});
const queuedSchema = z.object({ serial: z.number(), change: changeSchema });
const parkedSchema = queuedSchema.extend({ refusal: refusalSchema });
// Checking every record would make each launch slower than the last. They were checked on arrival.
const familyDataSchema = trusted<FamilyData>();

const byChangeId = memoByIdentity((entries: Queued[]) =>
  Object.fromEntries(entries.map((entry) => [entry.change.id, entry])),
);

export const copyIn = ({ localCopy, sealedCopies }: StoredState, memberId: string) =>
  [localCopy, ...sealedCopies].find((each) => each?.memberId === memberId);

/** Leaves out the histories that `other` shares, so that a tick need not compare every step. */
export function toSections(state: StoredState, other?: StoredState): Sections {
  const { account, prefs, localCopy, sealedCopies } = state;
  const sections: Sections = new Map<string, Records>([
    ["account", account],
    ["prefs", prefs],
  ]);
  for (const each of localCopy ? [localCopy, ...sealedCopies] : sealedCopies) {
    const { memberId, confirmed, queue, parked, visible: _derived, ...progress } = each;
    sections.set(`${memberId}/progress`, { ...progress, family: confirmed?.family });
    sections.set(`${memberId}/queue`, byChangeId(queue));
    sections.set(`${memberId}/parked`, byChangeId(parked));
    if (!confirmed) continue;
    for (const table of FLAT_TABLES) sections.set(`${memberId}/${table}`, confirmed[table]);
    const shared = other && copyIn(other, memberId)?.confirmed?.history;
    if (shared === confirmed.history) continue;
    for (const [stepId, pages] of Object.entries(confirmed.history)) {
      if (pages !== shared?.[stepId]) sections.set(`${memberId}/history/${stepId}`, pages);
    }
  }
  return sections;
}

/**
 * Whatever cannot be read is left out, and `isWhole` is then false. With `refetch` the confirmed
 * data is left out too, to come from the server again.
 */
export function fromSections(sections: Sections, refetch: boolean) {
  let isWhole = true;

  function read<Value>(schema: z.ZodType<Value>, value: unknown): Value | undefined {
    const parsed = schema.safeParse(value);
    isWhole &&= parsed.success;
    return parsed.data;
  }

  const readLine = <Entry extends Queued>(schema: z.ZodType<Entry>, section: string) =>
    Object.values(sections.get(section) ?? {})
      .flatMap((entry) => read(schema, entry) ?? [])
      .sort((a, b) => a.serial - b.serial);

  function readData(memberId: string, family: FamilyData["family"]): FamilyData {
    const history: Record<string, Records> = {};
    const data: Records = { ...emptyFamilyData(family), history };
    for (const table of FLAT_TABLES) data[table] = sections.get(`${memberId}/${table}`) ?? {};
    const prefix = `${memberId}/history/`;
    for (const [name, pages] of sections) {
      if (name.startsWith(prefix)) history[name.slice(prefix.length)] = pages;
    }
    return familyDataSchema.parse(data);
  }

  const account = read(accountStateSchema, sections.get("account") ?? NO_ACCOUNT) ?? NO_ACCOUNT;

  function readCopy(memberId: string): LocalCopy {
    const { family, ...progress } =
      read(progressSchema, sections.get(`${memberId}/progress`)) ?? {};
    const localCopy = {
      ...blankCopy(account.accountId ?? "", memberId),
      ...progress,
      queue: readLine(queuedSchema, `${memberId}/queue`),
      parked: readLine(parkedSchema, `${memberId}/parked`),
    };
    if (!family || refetch) return { ...localCopy, cursor: null, whole: false };
    return { ...localCopy, confirmed: readData(memberId, family) };
  }

  const others = new Set([...sections.keys()].map((name) => name.slice(0, name.indexOf("/") + 1)));
  for (const notAnother of ["", `${account.memberId}/`]) others.delete(notAnother);
  const state: StoredState = {
    account,
    prefs: prefsSchema.parse(sections.get("prefs") ?? {}),
    localCopy: account.memberId ? readCopy(account.memberId) : null,
    sealedCopies: [...others].map((prefix) => readCopy(prefix.slice(0, -1))),
  };
  return { state, isWhole };
}

/** Works out what is not stored. */
export const revived = (state: StoredState): StoredState => ({
  ...state,
  localCopy: state.localCopy && rebased(state.localCopy),
});
