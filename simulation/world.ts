import {
  changeSchema,
  type FamilyData,
  logOf,
  momentOf,
  syncAnswerSchema,
  syncRequestSchema,
} from "@family-trail/core";
import { deepStrictEqual } from "node:assert/strict";
import { readReply } from "@/src/services/http/serverError";
import { createMemoryServer, type MemoryRequest } from "../server/test/standIns/memoryServer";
import { Dice } from "./dice";
import { Logbook } from "./logbook";
import { Timeline } from "./timeline";

export const FIRST_DAY = "2027-03-01";

/** How likely each mishap is, per request, socket event or write. */
export const CALM = {
  droppedRequest: 0,
  doubledRequest: 0,
  lateRequest: 0,
  lostReply: 0,
  serverFailure: 0,
  lostEvent: 0,
  failedWrite: 0,
};

/** Faults put into the server on purpose, to show that the checks notice them. */
export const SABOTAGES = ["dedupe", "untick"] as const;
export type Sabotage = (typeof SABOTAGES)[number];

export interface WorldOptions {
  seed?: number;
  pageBytes?: number;
  requestsPerMinute?: number;
  sabotage?: Sabotage;
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** One family on the server's real sync service, with simulated time around it. */
export async function createWorld(start: FamilyData, options: WorldOptions = {}) {
  const { seed = 1, sabotage, pageBytes, requestsPerMinute = Infinity } = options;
  const timeline = new Timeline(momentOf(FIRST_DAY).getTime());
  const logbook = new Logbook(start);
  const server = createMemoryServer({ pageBytes, clock: () => timeline.now });
  if (sabotage === "dedupe") {
    const save = server.store.save.bind(server.store);
    server.store.save = (commit) => save({ ...commit, changeIds: [] });
  }
  await server.addFamily(start);
  const readFamily = () => server.readFamily(start.family.id);

  const requestsByMinute = new Map<number, number>();
  function isOverLimit(): boolean {
    const minute = Math.floor(timeline.now / 60_000);
    const count = (requestsByMinute.get(minute) ?? 0) + 1;
    requestsByMinute.set(minute, count);
    return count > requestsPerMinute;
  }

  /** Makes each untick remove every tick of its day, seen or not. */
  async function withBlindUnticks(body: unknown) {
    const data = await readFamily();
    const { since, changes } = syncRequestSchema.parse(body);
    const blind = changeSchema
      .array()
      .parse(changes)
      .map((change) => {
        if (change.type !== "tick.unset") return change;
        const all = change.seen.flatMap(({ date }) => logOf(data, change.stepId).ticksOn(date));
        return {
          ...change,
          seen: [...change.seen, ...all.map(({ date, tag }) => ({ date, tag }))],
        };
      });
    return { since, changes: blind };
  }

  return {
    timeline,
    logbook,
    server,
    readFamily,
    familyId: start.family.id,
    dice: new Dice(seed),
    weather: { ...CALM },
    /** Every request that reached the server. */
    requests: [] as MemoryRequest[],

    /** A request arrives. What the server accepts goes into the logbook, answered or not. */
    async receive(request: MemoryRequest, senderId: string) {
      this.requests.push(request);
      if (isOverLimit()) return { status: 429, body: "" };
      if (request.method !== "POST") return server.request(request);
      const sent = changeSchema.array().parse(syncRequestSchema.parse(request.body).changes);
      const before = sent.every(({ id }) => logbook.isKnownToServer(id)) && (await readFamily());
      const body = sabotage === "untick" ? await withBlindUnticks(request.body) : request.body;
      const reply = await server.request({ ...request, body });
      if (before) deepStrictEqual(await readFamily(), before, "A repeated request changed data.");
      if (reply.status !== 200) return reply;
      for (const [index, { refusal }] of readReply(reply, syncAnswerSchema).results.entries()) {
        const change = sent[index];
        if (change && !refusal) logbook.noteAccepted(change, senderId, timeline.now);
        if (change && refusal) logbook.noteRefused(change.id);
      }
      return reply;
    },

    /** Gives the function that restores the backup. */
    backUp(): () => void {
      const [tables, forgetSince] = [server.backUp(), logbook.noteBackup()];
      return () => {
        server.restore(tables);
        forgetSince();
      };
    },
  };
}
