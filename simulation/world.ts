import {
  asReceived,
  type Change,
  changeSchema,
  dayOf,
  type FamilyData,
  logOf,
  memoByIdentity,
  momentOf,
  syncAnswerSchema,
  syncRequestSchema,
} from "@family-trail/core";
import { deepStrictEqual } from "node:assert/strict";
import * as z from "zod/mini";
import { readReply } from "@/src/services/http/serverError";
import { afterChange } from "@/src/store/localCopy";
import { createMemoryServer, type MemoryRequest } from "../server/test/standIns/memoryServer";
import { Dice } from "./dice";
import { Logbook } from "./logbook";
import { checkOnceSteps, checkStones, checkStreaks } from "./principles";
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
  checksPrinciples?: boolean;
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
  const familyAt = memoByIdentity((_commit: object) => server.readFamily(start.family.id));
  const readFamily = () => familyAt(server.store.commits.at(-1) ?? {});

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
    const blind = z
      .array(changeSchema)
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

  /** Holds each of some changes, which came one after another, to the principles. */
  function checkEach(start: FamilyData, changes: Change[], senderId: string): void {
    changes.reduce((before, change) => {
      const after = afterChange(before, change, senderId) ?? before;
      checkStones(before, after, change);
      // A wrong date cannot be told from another time zone, where it would be right.
      if (logbook.isTimely(change)) checkStreaks(before, after, change, dayOf(timeline.now));
      return after;
    }, start);
  }

  return {
    checkEach,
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
      const isDeleted = server.store.commits.length === 0;
      if (request.method !== "POST" || isDeleted) return server.request(request);
      const sent = z.array(changeSchema).parse(syncRequestSchema.parse(request.body).changes);
      const isRepeat = sent.every(({ id }) => logbook.isKnownToServer(id));
      const before = await readFamily();
      let latest = server.store.commits.at(-1)?.latestStamp ?? 0;
      const body = sabotage === "untick" ? await withBlindUnticks(request.body) : request.body;
      const reply = await server.request({ ...request, body });
      if (isRepeat) deepStrictEqual(await readFamily(), before, "A repeated request changed data.");
      if (reply.status !== 200) return reply;
      const accepted: Change[] = [];
      for (const [index, { refusal }] of readReply(reply, syncAnswerSchema).results.entries()) {
        const change = sent[index];
        if (change && refusal) logbook.noteRefused(change.id);
        if (!change || refusal || logbook.isKnownToServer(change.id)) continue;
        const serverTime = Math.max(timeline.now, latest + 1);
        const stamp = Math.min(change.at, serverTime);
        latest = Math.max(latest, stamp);
        logbook.noteAccepted(change, senderId, stamp);
        accepted.push(asReceived(before, change, serverTime));
      }
      if (options.checksPrinciples) {
        checkEach(before, accepted, senderId);
        checkOnceSteps(await readFamily(), dayOf(timeline.now));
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
