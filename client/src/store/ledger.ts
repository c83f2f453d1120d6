import {
  applyChange,
  applyPatch,
  type Change,
  type ChangeResult,
  emptyFamilyData,
  type FamilyData,
  holdToServerTime,
  type Patch,
  type Refusal,
  type RefusalCode,
} from "@family-trail/core";
import { keepIdentities } from "./keepIdentities";

export interface Queued {
  /** Its place in line, which storage does not otherwise keep. */
  serial: number;
  change: Change;
}

export interface Parked extends Queued {
  refusal: Refusal;
}

/** One member's copy of their family on this phone. */
export interface Ledger {
  accountId: string;
  memberId: string;
  /** The server's data at `cursor`. */
  confirmed: FamilyData | null;
  cursor: string | null;
  /** False until the last page of the first sync. */
  whole: boolean;
  queue: Queued[];
  parked: Parked[];
  /** What screens show: the confirmed data plus the queue. It is worked out, never stored. */
  visible: FamilyData | null;
  /** The latest stamp that this phone has made or seen. */
  latestStamp: number;
  /** The server's time less this phone's. */
  clockOffset: number;
}

export const blankLedger = (accountId: string, memberId: string): Ledger => ({
  accountId,
  memberId,
  confirmed: null,
  cursor: null,
  whole: false,
  queue: [],
  parked: [],
  visible: null,
  latestStamp: 0,
  clockOffset: 0,
});

/** What the server said, by an answer or a socket event. */
export interface News {
  patch: Patch;
  cursor: string;
  serverTime: number;
  clockOffset?: number;
  /** The patch starts from nothing and takes the place of the confirmed data. */
  replaces?: boolean;
  /** A page of a first sync, but not the last. */
  partial?: boolean;
  results?: ChangeResult[];
  /** Changes that were offered back to a restored server, and refused. */
  unwanted?: Omit<Parked, "serial">[];
}

/** These can mend by themselves, as when a parent's phone brings back a step after a restore. */
const MAY_MEND: RefusalCode[] = ["unknownRecord", "notTicked", "notYourStep", "consentNeeded"];

const appended = <Entry>(list: (Entry & { serial: number })[], entries: Entry[]) => {
  const next = (list.at(-1)?.serial ?? 0) + 1;
  if (entries.length === 0) return list;
  return [...list, ...entries.map((entry, index) => ({ ...entry, serial: next + index }))];
};

export const withQueued = (ledger: Ledger, changes: Change[]): Ledger => ({
  ...ledger,
  queue: appended(
    ledger.queue,
    changes.map((change) => ({ change })),
  ),
});

export const withoutParked = (ledger: Ledger, ids: string[]): Ledger => {
  const leaving = new Set(ids);
  return { ...ledger, parked: ledger.parked.filter(({ change }) => !leaving.has(change.id)) };
};

/** Takes in the server's word. What is visible stays as it is until `rebased`. */
export function withNews(ledger: Ledger, news: News): Ledger {
  const { patch, serverTime, results = [], unwanted = [] } = news;
  const base =
    (!news.replaces && ledger.confirmed) || (patch.family && emptyFamilyData(patch.family));
  if (!base) return ledger;

  const patched = applyPatch(base, patch);
  const refusals = new Map(results.map(({ id, refusal }) => [id, refusal]));
  const queue = ledger.queue.filter(({ change }) => !refusals.has(change.id));
  const refused = ledger.queue.flatMap(({ change }) => {
    const refusal = refusals.get(change.id);
    return refusal ? [{ change: holdToServerTime(change, serverTime), refusal }] : [];
  });
  return {
    ...ledger,
    confirmed: news.replaces ? keepIdentities(ledger.confirmed, patched) : patched,
    cursor: news.cursor,
    whole: !news.partial,
    queue: results.length ? queue : ledger.queue,
    parked: appended(ledger.parked, [...unwanted, ...refused]),
    // A clock that ran ahead comes back only once its stamps have left the queue. Until then new
    // stamps follow them, and the server holds them all to its own time in the order they were made.
    latestStamp: queue.reduce((latest, { change }) => Math.max(latest, change.at), serverTime),
    clockOffset: news.clockOffset ?? ledger.clockOffset,
  };
}

/** Plays the queue over the confirmed data, and sends again what was refused but would now pass. */
export function rebased(ledger: Ledger): Ledger {
  if (!ledger.confirmed || !ledger.whole) return ledger;
  let data = ledger.confirmed;
  const play = ({ change }: Queued) => {
    const outcome = applyChange(data, change, ledger.memberId);
    if (outcome.ok) data = applyPatch(data, outcome.patch);
    return outcome.ok;
  };
  ledger.queue.forEach(play);
  const mended = ledger.parked
    .filter((entry) => MAY_MEND.includes(entry.refusal.code) && play(entry))
    .map(({ change }) => change);

  const visible = keepIdentities(ledger.visible, data);
  if (mended.length > 0) {
    const ids = mended.map(({ id }) => id);
    return { ...withQueued(withoutParked(ledger, ids), mended), visible };
  }
  // With nothing queued the two are equal, and as one object they cost nothing to compare.
  return { ...ledger, visible, confirmed: ledger.queue.length ? ledger.confirmed : visible };
}
