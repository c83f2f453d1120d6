import {
  applyPatch,
  type Change,
  familyEventSchema,
  FORMAT,
  LIMITS,
  pullAnswerSchema,
  pushMessageSchema,
  SERVER_OUTDATED,
  syncAnswerSchema,
  UPDATE_REQUIRED,
} from "@family-trail/core";
import * as z from "zod/mini";
import { readReply, type Reply, ServerError } from "@/src/services/http/serverError";
import { readRecords, unreadAfter } from "@/src/store/unreadRecords";
import type { Network } from "./network";

/** A character takes up to three bytes, which leaves room for the rest of the request. */
const BATCH_CHARACTERS = LIMITS.requestBytes / 4;
const PATIENCE_MS = 4000;

/** The first release named no format. */
const formatSchema = z.object({ format: z._default(z.int(), 1) });

/** An answer in another format is left for `readAnswer` to name. */
const pagingSchema = z.catch(z.pick(pullAnswerSchema, { more: true, cursor: true }), {
  more: false,
  cursor: "",
});

/** Records and cheers are read one by one, so that an unreadable one never stops the rest. */
const oneByOne = {
  patch: z.pipe(
    z.looseObject({}),
    z.transform((patch) => readRecords(patch)),
  ),
  pushes: z.pipe(
    z.array(z.unknown()),
    z.transform((pushes) => pushes.flatMap((push) => pushMessageSchema.safeParse(push).data ?? [])),
  ),
};

const answerSchema = z.pipe(
  z.extend(pullAnswerSchema, {
    ...oneByOne,
    results: z._default(syncAnswerSchema.shape.results, []),
  }),
  z.transform((answer) => ({ ...answer, ...answer.patch })),
);
export type Answer = z.infer<typeof answerSchema>;

export const eventSchema = z.pipe(
  z.extend(familyEventSchema, { ...oneByOne, format: z.literal(FORMAT) }),
  z.transform((event) => ({ ...event, ...event.patch })),
);
export type SocketEvent = z.infer<typeof eventSchema>;

export const formatError = ({ status, code }: { status: number; code: string }) =>
  new ServerError(status, code, "The app and the server use different formats.");

function readAnswer(reply: Reply): Answer {
  const { format } = readReply(reply, formatSchema);
  if (format === FORMAT) return readReply(reply, answerSchema);
  throw formatError(format > FORMAT ? UPDATE_REQUIRED : SERVER_OUTDATED);
}

function fitBatch(changes: Change[]): Change[] {
  let size = 0;
  return changes.slice(0, LIMITS.changesPerRequest).filter((change, index) => {
    size += JSON.stringify(change).length;
    return index === 0 || size <= BATCH_CHARACTERS;
  });
}

/** Asks `/sync` until `signal`. `onSilence` hears when an answer is overdue. */
export function syncRequests(network: Network, signal: AbortSignal, onSilence: () => void) {
  const { transport, setTimer } = network;

  /**
   * Silence may be a slow link or a dead connection. So the first try is left running, and fresh
   * ones take turns beside it. The server ignores a change that it has had before.
   */
  function patiently(send: (signal: AbortSignal) => Promise<Reply>): Promise<Reply> {
    const first = new AbortController();
    let latest: AbortController | undefined;
    let cancelTimer = () => {};
    function stop() {
      cancelTimer();
      first.abort();
      latest?.abort();
      signal.removeEventListener("abort", stop);
    }
    return new Promise<Reply>((resolve, reject) => {
      function tryAgain() {
        onSilence();
        latest?.abort();
        latest = new AbortController();
        send(latest.signal).then(resolve, () => undefined);
        cancelTimer = setTimer(tryAgain, PATIENCE_MS);
      }
      if (signal.aborted) throw new Error("The request was called off.");
      signal.addEventListener("abort", stop);
      cancelTimer = setTimer(tryAgain, PATIENCE_MS);
      send(first.signal).then(resolve, reject);
    }).finally(stop);
  }

  const pull = (since: string) => patiently((each) => transport.pull(since, each));
  const pullPage = async (since: string) => readAnswer(await pull(since));

  /** Hands over each page after a cursor, with the next one on its way meanwhile. */
  async function pullPages(since: string, onPage: (page: Answer) => void): Promise<void> {
    let coming: Promise<Reply> | null = pull(since);
    while (coming) {
      const reply: Reply = await coming;
      const { more, cursor } = readReply(reply, pagingSchema);
      coming = more ? pull(cursor) : null;
      // Its failure is met in the next turn. It leaves only once this task is over.
      coming?.catch(() => undefined);
      if (coming) await new Promise<void>((resolve) => setTimer(resolve, 0));
      onPage(readAnswer(reply));
    }
  }

  /** A proxy may allow less than our server does. */
  async function push(since: string, changes: Change[]): Promise<Answer> {
    const reply = await patiently((each) => transport.push({ since, changes }, each));
    if (reply.status !== 413) return readAnswer(reply);
    if (changes.length > 1) return push(since, changes.slice(0, changes.length / 2));
    const results = changes.map(({ id }) => ({ id, refusal: { code: "invalid" as const } }));
    return { ...(await pullPage(since)), results };
  }

  /**
   * Sends as many of the changes as fit. The answer is made of all its pages, since only the whole
   * is consistent and holds what the results speak of.
   */
  async function ask(since: string, changes: Change[] = []): Promise<Answer> {
    let answer = await (changes.length ? push(since, fitBatch(changes)) : pullPage(since));
    if (!answer.behind && answer.results[0]?.id !== changes[0]?.id) {
      throw new Error("The reply left out a change.");
    }
    while (answer.more) {
      const page = await pullPage(answer.cursor);
      answer = page.behind
        ? page
        : {
            ...page,
            behind: answer.behind,
            results: answer.results,
            patch: applyPatch(answer.patch, page.patch),
            unread: unreadAfter(answer.unread ?? {}, page),
            pushes: [...answer.pushes, ...page.pushes],
          };
    }
    return answer;
  }

  return { pullPages, ask };
}
