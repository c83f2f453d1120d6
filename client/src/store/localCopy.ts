import {
  applyChange,
  applyPatch,
  type Change,
  type ChangeResult,
  emptyFamilyData,
  type FamilyData,
  FORMAT,
  holdToServerTime,
  type Refusal,
  type RefusalCode,
} from "@family-trail/core";
import { createAction, type UnknownAction } from "@reduxjs/toolkit";
import { keepIdentities } from "./keepIdentities";
import { type Received, unreadAfter, type UnreadRecords } from "./unreadRecords";

export interface Queued {
  /** Its place in line, which storage does not otherwise keep. */
  serial: number;
  change: Change;
}

export interface Parked extends Queued {
  refusal: Refusal;
}

interface Fetched {
  /** The server's data at `cursor`. */
  confirmed: FamilyData | null;
  unread: UnreadRecords;
  cursor: string | null;
  /** False until the last page of the first sync. */
  whole: boolean;
  /** The format of the app that fetched it. Format 1 stripped the fields that it did not know. */
  fetchedIn: number;
}

export const NOTHING_FETCHED: Fetched = {
  confirmed: null,
  unread: {},
  cursor: null,
  whole: false,
  fetchedIn: FORMAT,
};

/** One member's copy of their family on this phone. */
export interface LocalCopy extends Fetched {
  accountId: string;
  memberId: string;
  queue: Queued[];
  parked: Parked[];
  /** What screens show: the confirmed data plus the queue. It is worked out, never stored. */
  visible: FamilyData | null;
  /** The latest stamp that this phone has made or seen. */
  latestStamp: number;
  /** The server's time less this phone's. */
  clockOffset: number;
}

export const blankCopy = (accountId: string, memberId: string): LocalCopy => ({
  accountId,
  memberId,
  ...NOTHING_FETCHED,
  queue: [],
  parked: [],
  visible: null,
  latestStamp: 0,
  clockOffset: 0,
});

/** What the server said, by an answer or a socket event. */
export interface ServerUpdate extends Received {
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
const MAY_MEND: RefusalCode[] = [
  "unknownRecord",
  "deleted",
  "notTicked",
  "notYourStep",
  "consentNeeded",
];

export const appended = <Entry>(list: (Entry & { serial: number })[], entries: Entry[]) => {
  const next = (list.at(-1)?.serial ?? 0) + 1;
  if (entries.length === 0) return list;
  return [...list, ...entries.map((entry, index) => ({ ...entry, serial: next + index }))];
};

const withQueued = (copy: LocalCopy, changes: Change[]): LocalCopy => ({
  ...copy,
  queue: appended(
    copy.queue,
    changes.map((change) => ({ change })),
  ),
});

const withoutParked = (copy: LocalCopy, ids: string[]): LocalCopy => {
  const leaving = new Set(ids);
  return { ...copy, parked: copy.parked.filter(({ change }) => !leaving.has(change.id)) };
};

/** Takes in the server's word. What is visible stays as it is until `rebased`. */
function withServerUpdate(copy: LocalCopy, update: ServerUpdate): LocalCopy {
  const { patch, serverTime, results = [], unwanted = [] } = update;
  const base =
    (!update.replaces && copy.confirmed) || (patch.family && emptyFamilyData(patch.family));
  if (!base) return copy;

  const patched = applyPatch(base, patch);
  const refusals = new Map(results.map(({ id, refusal }) => [id, refusal]));
  const queue = copy.queue.filter(({ change }) => !refusals.has(change.id));
  const refused = copy.queue.flatMap(({ change }) => {
    const refusal = refusals.get(change.id);
    return refusal ? [{ change: holdToServerTime(change, serverTime), refusal }] : [];
  });
  return {
    ...copy,
    confirmed: update.replaces ? keepIdentities(copy.confirmed, patched) : patched,
    unread: unreadAfter(update.replaces ? {} : copy.unread, update),
    cursor: update.cursor,
    whole: !update.partial,
    fetchedIn: update.replaces ? FORMAT : copy.fetchedIn,
    queue: results.length ? queue : copy.queue,
    parked: appended(copy.parked, [...unwanted, ...refused]),
    // A clock that ran ahead comes back only once its stamps have left the queue. Until then new
    // stamps follow them, and the server holds them all to its own time in the order they were made.
    latestStamp: queue.reduce((latest, { change }) => Math.max(latest, change.at), serverTime),
    clockOffset: update.clockOffset ?? copy.clockOffset,
  };
}

/** The data with one more change, or null if the change is refused. */
export function afterChange(data: FamilyData, change: Change, memberId: string) {
  const outcome = applyChange(data, change, memberId);
  return outcome.ok ? applyPatch(data, outcome.patch) : null;
}

/** Plays the queue over the confirmed data, and sends again what was refused but would now pass. */
export function rebased(copy: LocalCopy): LocalCopy {
  if (!copy.confirmed || !copy.whole) return copy;
  let data = copy.confirmed;
  const play = ({ change }: Queued) => {
    const played = afterChange(data, change, copy.memberId);
    data = played ?? data;
    return played;
  };
  copy.queue.forEach(play);
  const mended = copy.parked
    .filter((entry) => MAY_MEND.includes(entry.refusal.code) && play(entry))
    .map(({ change }) => change);

  const visible = keepIdentities(copy.visible, data);
  if (mended.length > 0) {
    const ids = mended.map(({ id }) => id);
    return { ...withQueued(withoutParked(copy, ids), mended), visible };
  }
  // With nothing queued the two are equal, and as one object they cost nothing to compare.
  return { ...copy, visible, confirmed: copy.queue.length ? copy.confirmed : visible };
}

export const changesMade = createAction<{ changes: Change[]; visible: FamilyData }>(
  "localCopy/made",
);
/** `more` puts off the rebase, so that a long queue is replayed once and not after every batch. */
export const serverUpdateReceived = createAction<ServerUpdate & { more?: boolean }>(
  "localCopy/received",
);
export const queueReplayed = createAction("localCopy/rebased");
export const parkedDiscarded = createAction<string[]>("localCopy/discarded");

/** A plain reducer, since `createSlice` would have immer proxy and freeze years of history. */
export function localCopyReducer(
  copy: LocalCopy | null = null,
  action: UnknownAction,
): LocalCopy | null {
  if (!copy) return null;
  if (changesMade.match(action)) {
    const { changes, visible } = action.payload;
    const latestStamp = changes.at(-1)?.at ?? copy.latestStamp;
    return { ...withQueued(copy, changes), visible, latestStamp };
  }
  if (serverUpdateReceived.match(action)) {
    const informed = withServerUpdate(copy, action.payload);
    return action.payload.more ? informed : rebased(informed);
  }
  if (queueReplayed.match(action)) return rebased(copy);
  if (parkedDiscarded.match(action)) return withoutParked(copy, action.payload);
  return copy;
}
