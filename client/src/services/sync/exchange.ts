import {
  applyPatch,
  type Change,
  emptyFamilyData,
  LIMITS,
  offerBack,
  type PushMessage,
  type SyncAnswer,
  syncAnswerSchema,
  type PullAnswer,
  pullAnswerSchema,
} from "@family-trail/core";
import { readReply } from "@/src/services/http/serverError";
import type { AppStore, ClockAndIds } from "@/src/store/createAppStore";
import {
  type LocalCopy,
  type ServerUpdate,
  queueReplayed,
  serverUpdateReceived,
} from "@/src/store/localCopy";
import type { Transport } from "./links";

export interface ExchangeParts {
  store: AppStore;
  clockAndIds: ClockAndIds;
  transport: Transport;
  /** Resolves when the present state has been written to disk. */
  flush(): Promise<void>;
  announce(pushes: PushMessage[]): void;
}

/** A character takes up to three bytes, which leaves room for the rest of the request. */
const BATCH_CHARACTERS = LIMITS.requestBytes / 4;
/** A smaller change in the clock's offset is the network's delay, and not worth a write. */
const CLOCK_NOISE_MS = 2000;

function fitBatch(changes: Change[]): Change[] {
  let size = 0;
  return changes.filter((change, index) => {
    size += JSON.stringify(change).length;
    return index === 0 || size <= BATCH_CHARACTERS;
  });
}

/** Sends the whole queue and takes in all that is new. After `signal` it touches nothing more. */
export async function exchange(parts: ExchangeParts, signal: AbortSignal): Promise<void> {
  const { store, clockAndIds, transport, flush, announce } = parts;
  let isRebaseOwed = false;

  function localCopy(): LocalCopy {
    const held = store.getState().localCopy;
    if (signal.aborted || !held) throw new Error("The exchange was called off.");
    return held;
  }

  const pull = async (since: string) =>
    readReply(await transport.pull(since, signal), pullAnswerSchema);

  /** Sends as many of the changes as fit. A proxy may allow less than our server does. */
  async function push(since: string, changes: Change[]): Promise<SyncAnswer> {
    const reply = await transport.push({ since, changes }, signal);
    if (reply.status !== 413) return readReply(reply, syncAnswerSchema);
    if (changes.length > 1) return push(since, changes.slice(0, changes.length / 2));
    const results = changes.map(({ id }) => ({ id, refusal: { code: "invalid" as const } }));
    return { ...(await pull(since)), results };
  }

  /** One answer made of all its pages, since only the whole is consistent and holds the results. */
  async function ask(since: string, changes: Change[]): Promise<SyncAnswer> {
    let answer = changes.length
      ? await push(since, fitBatch(changes))
      : { ...(await pull(since)), results: [] };
    if (changes.length > 0 && !answer.behind && answer.results[0]?.id !== changes[0]?.id) {
      throw new Error("The reply left out a change.");
    }
    while (answer.more) {
      const page = await pull(answer.cursor);
      answer = page.behind
        ? { ...page, results: [] }
        : {
            ...answer,
            ...page,
            behind: answer.behind,
            patch: applyPatch(answer.patch, page.patch),
            pushes: [...answer.pushes, ...page.pushes],
          };
    }
    return answer;
  }

  function takeIn(
    { patch, cursor, serverTime, pushes }: PullAnswer,
    details: Partial<ServerUpdate>,
  ): void {
    const { cursor: held, queue, clockOffset: heldOffset } = localCopy();
    const clockOffset = serverTime - clockAndIds.now();
    const answered = details.results?.length ?? 0;
    const isSameClock = Math.abs(clockOffset - heldOffset) < CLOCK_NOISE_MS;
    if (cursor === held && answered === 0 && isSameClock) return;
    isRebaseOwed = answered > 0 && queue.length - answered >= LIMITS.changesPerRequest;
    const update = { patch, cursor, serverTime, clockOffset, ...details };
    store.dispatch(serverUpdateReceived({ ...update, more: isRebaseOwed }));
    announce(pushes);
  }

  /**
   * Gives a restored server what it lost. The phone keeps its own data and cursor until the end, so
   * the screen never goes back in time, and after a kill it finds the server behind once more.
   */
  async function offerTo(restored: SyncAnswer): Promise<void> {
    const { confirmed, memberId } = localCopy();
    if (!confirmed || !restored.patch.family) throw new Error("There is nothing to compare.");
    let data = applyPatch(emptyFamilyData(restored.patch.family), restored.patch);
    const offers = offerBack(confirmed, data, memberId, () => ({
      id: clockAndIds.newId(),
      at: restored.serverTime,
      day: clockAndIds.today(),
    }));
    const unwanted: ServerUpdate["unwanted"] = [];
    let answer = restored;
    for (let sent = 0; sent < offers.length; sent += answer.results.length) {
      answer = await ask(answer.cursor, offers.slice(sent, sent + LIMITS.changesPerRequest));
      if (answer.behind) return offerTo(answer);
      data = applyPatch(data, answer.patch);
      for (const [index, { refusal }] of answer.results.entries()) {
        const change = offers[sent + index];
        if (change && refusal) unwanted.push({ change, refusal });
      }
    }
    takeIn({ ...answer, patch: data }, { replaces: true, unwanted });
  }

  /** Each page is stored as it comes, so a first sync goes on where it stopped. */
  async function firstSync(): Promise<void> {
    while (!localCopy().whole) {
      const page = await pull(localCopy().cursor ?? "");
      takeIn(page, { replaces: page.behind, partial: page.more });
      if (localCopy().cursor !== page.cursor) throw new Error("The first page had no family.");
    }
  }

  const wasWhole = localCopy().whole;
  await firstSync();
  if (!wasWhole && localCopy().queue.length === 0) return;
  try {
    do {
      const { queue, cursor } = localCopy();
      const batch = queue.slice(0, LIMITS.changesPerRequest).map(({ change }) => change);
      if (batch.length > 0) await flush();
      const answer = await ask(cursor ?? "", batch);
      if (answer.behind) await offerTo(answer);
      else takeIn(answer, { results: answer.results });
    } while (localCopy().queue.length > 0);
  } finally {
    if (isRebaseOwed) store.dispatch(queueReplayed());
  }
}
