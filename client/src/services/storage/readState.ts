/** Turns stored shards back into the state. `disk.ts` cuts them. */
import {
  type Change,
  emptyFamilyData,
  type Family,
  type FamilyData,
  readChange,
  type Refusal,
  refusalSchema,
  TABLES,
} from "@family-trail/core";
import * as z from "zod/mini";
import { accountStateSchema, NO_ACCOUNT } from "@/src/store/accountSlice";
import {
  appended,
  blankCopy,
  type LocalCopy,
  NOTHING_FETCHED,
  type Queued,
  rebased,
} from "@/src/store/localCopy";
import { prefsSchema } from "@/src/store/prefsSlice";
import type { PhoneState } from "@/src/store/rootReducer";
import { readAgain } from "@/src/store/unreadRecords";
import { parseJson } from "./shardStore";
import { upgradeCopy } from "./upgradeCopy";

export const STORED_SLICES = ["account", "prefs", "localCopy", "sealedCopies"] as const;
export type StoredState = Pick<PhoneState, (typeof STORED_SLICES)[number]>;

export type Records = Record<string, unknown>;

/** The stored state as flat maps by name. Each map is cut into shards named `section/group`. */
export type Sections = Map<string, Records>;

export const FLAT_TABLES = [...TABLES.filter((table) => table !== "history"), "gone" as const];

/** Records were checked on arrival. To check them again would make each launch slower than the last. */
const trusted = <Value>() =>
  z.custom<Value>((value) => typeof value === "object" && value !== null);

const shardSchema = trusted<Records>();
const progressSchema = z.looseObject({
  accountId: z.string(),
  cursor: z.nullable(z.string()),
  whole: z.boolean(),
  fetchedIn: z._default(z.int(), 1),
  latestStamp: z.number(),
  clockOffset: z.number(),
  family: z.optional(trusted<Family>()),
});
const queuedSchema = z.looseObject({ serial: z.number(), change: trusted<Change>() });
const parkedSchema = z.extend(queuedSchema, { refusal: refusalSchema });

/** Puts shards back together. `garbled` names those that could not be read. */
export function joinShards(texts: Map<string, string | null | undefined>) {
  const sections: Sections = new Map();
  const garbled: string[] = [];
  for (const [name, text] of texts) {
    const records = shardSchema.safeParse(parseJson(text)).data;
    const section = name.slice(0, name.lastIndexOf("/"));
    const known = sections.get(section);
    if (!records) garbled.push(name);
    else if (known) Object.assign(known, records);
    else sections.set(section, records);
  }
  return { sections, garbled };
}

/**
 * Whatever cannot be read is left out, and `isWhole` is then false. With `refetch` the confirmed
 * data is left out too, to come from the server again.
 */
export function fromSections(sections: Sections, refetch: boolean) {
  let isWhole = true;

  function read<Value>(schema: z.ZodMiniType<Value>, value: unknown): Value | undefined {
    const parsed = schema.safeParse(value);
    isWhole &&= parsed.success;
    return parsed.data;
  }

  const readLine = <Entry extends Queued>(schema: z.ZodMiniType<Entry>, section: string) =>
    Object.values(sections.get(section) ?? {})
      .flatMap((entry) => read(schema, entry) ?? [])
      .sort((a, b) => a.serial - b.serial);

  function readData(memberId: string, family: FamilyData["family"]): FamilyData {
    const history: Record<string, Records> = {};
    const data: Records = { ...emptyFamilyData(family), history };
    for (const table of FLAT_TABLES) data[table] = sections.get(`${memberId}/${table}`) ?? {};
    const prefix = `${memberId}/history/`;
    for (const [name, months] of sections) {
      if (name.startsWith(prefix)) history[name.slice(prefix.length)] = months;
    }
    return trusted<FamilyData>().parse(data);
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
    if (!family || refetch) return { ...localCopy, ...NOTHING_FETCHED };
    return {
      ...localCopy,
      confirmed: readData(memberId, family),
      unread: sections.get(`${memberId}/unread`) ?? {},
    };
  }

  const others = new Set([...sections.keys()].map((name) => name.slice(0, name.indexOf("/") + 1)));
  for (const notAnother of ["", `${account.memberId}/`]) others.delete(notAnother);
  const prefs = sections.get("prefs") ?? {};
  const state: StoredState = {
    account,
    prefs: { ...prefs, ...prefsSchema.parse(prefs) },
    localCopy: account.memberId ? readCopy(account.memberId) : null,
    sealedCopies: [...others].map((prefix) => readCopy(prefix.slice(0, -1))),
  };
  return { state, isWhole };
}

/** A change that another version queued and this one cannot play is parked, just as it is. */
function withOddChangesParked(copy: LocalCopy): LocalCopy {
  const odd = new Set(
    [...copy.parked, ...copy.queue].filter(({ change }) => !readChange(change).ok),
  );
  if (odd.size === 0) return copy;
  const isPlayable = (entry: Queued) => !odd.has(entry);
  const refusal: Refusal = { code: "invalid" };
  const refused = [...odd].map(({ change }) => ({ change, refusal }));
  return {
    ...copy,
    queue: copy.queue.filter(isPlayable),
    parked: appended(copy.parked.filter(isPlayable), refused),
  };
}

/** Makes what was stored, by whichever version, fit for this one. */
export function revived(state: StoredState, version: number): StoredState {
  function revive(stored: LocalCopy): LocalCopy {
    const copy = upgradeCopy(withOddChangesParked(stored), version);
    return { ...copy, ...(copy.confirmed && readAgain(copy.confirmed, copy.unread)) };
  }
  return {
    ...state,
    localCopy: state.localCopy && rebased(revive(state.localCopy)),
    sealedCopies: state.sealedCopies.map(revive),
  };
}
