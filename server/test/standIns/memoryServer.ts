import { EventEmitter } from "node:events";
import { syncRequestSchema, type FamilyData } from "@family-trail/core";
import type { SocketTarget } from "../../src/context";
import type { Clock } from "../../src/lib/clock";
import { HttpError } from "../../src/lib/errors";
import { parseInput } from "../../src/lib/route";
import { checkFormat } from "../../src/middleware/protocol";
import { CLOSED_EVENT, roomOf, roomsFor } from "../../src/realtime/relay";
import { syncQuerySchema } from "../../src/routes/sync";
import { usualTagOf } from "../../src/services/accounts/sessions";
import { createSyncService } from "../../src/services/sync";
import { ORIGIN, ownCommitOf, type Commit } from "../../src/services/sync/commits";
import { FamilyCache } from "../../src/services/sync/familyCache";
import type { Membership, Relay } from "../../src/services/sync/types";
import { MemoryStore } from "./memoryStore";

interface MemoryServerOptions {
  clock?: Clock;
  /** Small values make a small family take several pulls. */
  pageBytes?: number;
}

export interface MemoryRequest {
  method: string;
  path: string;
  token?: string;
  format?: number | string;
  query?: unknown;
  body?: unknown;
}

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

/** The real sync service on a list of commits, with an event emitter for each socket. */
export function createMemoryServer({ clock = Date.now, pageBytes }: MemoryServerOptions = {}) {
  /** By token: its member, or the code of the 410 that it is owed. */
  let sessions = new Map<string, Membership | string>();
  let sessionCount = 0;

  function authenticate(token = ""): Membership {
    const session = sessions.get(token);
    if (!session) throw new HttpError(401, "signed_out", "Sign in first.");
    if (typeof session === "string") throw new HttpError(410, session, "This session has ended.");
    return session;
  }

  function endSessions(target: SocketTarget, code: string): void {
    for (const [token, session] of sessions) {
      if (typeof session === "string") continue;
      if (roomsFor(token, session).includes(roomOf(target))) sessions.set(token, code);
    }
  }

  const sockets = new Map<EventEmitter, string[]>();
  const socketsOf = (targets: SocketTarget[]) =>
    [...sockets]
      .filter(([, rooms]) => targets.some((target) => rooms.includes(roomOf(target))))
      .map(([socket]) => socket);
  const relay: Relay = {
    emit(targets, name, event) {
      for (const socket of socketsOf(targets)) socket.emit(name, overTheWire(event));
    },
    close(target, code) {
      for (const socket of socketsOf([target])) {
        sockets.delete(socket);
        socket.emit(CLOSED_EVENT, { code });
        socket.emit("disconnect", "io server disconnect");
      }
    },
  };

  const store = new MemoryStore(async ({ familyId, removedIds, purgedIds }) => {
    for (const memberId of [...removedIds, ...purgedIds]) {
      endSessions({ familyId, memberId }, "member_removed");
    }
  }, pageBytes);
  const cache = new FamilyCache(64);
  const sync = createSyncService({ store, cache, relay, clock, logger: console });

  async function route({ method, path, token, format, query = {}, body = {} }: MemoryRequest) {
    checkFormat(format);
    switch (`${method.toUpperCase()} ${path}`) {
      case "GET /health":
        return { status: "ok" };
      case "GET /sync":
        return {
          ...(await sync.pull(authenticate(token), parseInput(syncQuerySchema, query).since)),
          usualTag: usualTagOf(token ?? ""),
        };
      case "POST /sync":
        return sync.push(authenticate(token), parseInput(syncRequestSchema, overTheWire(body)));
      default:
        throw new HttpError(404, "not_found", `There is no ${method} ${path}.`);
    }
  }

  return {
    store,

    /** Answers as the HTTP server does, envelope included. */
    async request(request: MemoryRequest): Promise<{ status: number; body: unknown }> {
      try {
        return { status: 200, body: { success: true, data: overTheWire(await route(request)) } };
      } catch (error) {
        if (!(error instanceof HttpError)) throw error;
        const { status, code, message } = error;
        return { status, body: { success: false, error: { code, message } } };
      }
    },

    /** A socket with the real one's events. Rejects with the `HttpError` that a pull would get. */
    async connect(token: string, format?: number): Promise<EventEmitter & { disconnect(): void }> {
      checkFormat(format);
      const socket = new EventEmitter();
      sockets.set(socket, roomsFor(token, authenticate(token)));
      return Object.assign(socket, { disconnect: () => void sockets.delete(socket) });
    },

    async addFamily(data: FamilyData): Promise<void> {
      await store.save(
        ownCommitOf(data.family.id, { head: ORIGIN, latestStamp: 0 }, data, clock()),
      );
    },

    readFamily: async (familyId: string) =>
      (await new FamilyCache(1).catchUp(store, familyId)).data,

    deleteFamily(familyId: string): void {
      store.commits = store.commits.filter((commit) => commit.familyId !== familyId);
      endSessions({ familyId }, "family_deleted");
      relay.close({ familyId }, "family_deleted");
    },

    /** Signs a member in, and gives the token. */
    openSession(member: Membership): string {
      const token = `token-${++sessionCount}`;
      sessions.set(token, member);
      return token;
    },

    /** From now on the token gets a 401. */
    endSession(token: string): void {
      sessions.delete(token);
      relay.close({ sessionId: token }, "signed_out");
    },

    backUp: () => ({ commits: [...store.commits], sessions: new Map(sessions) }),

    /** Replaces the storage under the running service, which is not told. */
    restore(backup: { commits: Commit[]; sessions: typeof sessions }): void {
      store.commits = [...backup.commits];
      sessions = new Map(backup.sessions);
    },
  };
}
