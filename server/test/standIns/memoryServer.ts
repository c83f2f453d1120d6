import { EventEmitter } from "node:events";
import { syncRequestSchema, type FamilyData } from "@family-trail/core";
import type { Clock } from "../../src/lib/clock";
import { parseInput } from "../../src/lib/envelope";
import { HttpError } from "../../src/lib/errors";
import { CLOSED_EVENT, roomOf, roomsFor } from "../../src/realtime/rooms";
import { syncQuerySchema } from "../../src/routes/sync";
import { hashToken } from "../../src/services/accounts/sessionToken";
import { createSyncService } from "../../src/services/sync";
import type { Relay } from "../../src/services/sync/announce";
import { ORIGIN } from "../../src/services/sync/cursor";
import type { Token } from "../../src/services/sync/gate";
import type { Ledger, Seat } from "../../src/services/sync/ledger";
import { Snapshots, writeOf } from "../../src/services/sync/snapshots";
import { emptyStoredFamily, MemoryLedger, type MemoryTables } from "./memoryLedger";

interface MemoryServerOptions {
  clock?: Clock;
  /** Small values make a small family span several pages. */
  pageBytes?: number;
  requestsPerMinute?: number;
  /** Stands between the service and its storage, to watch or break it on purpose. */
  wrapLedger?(ledger: Ledger): Ledger;
}

export interface MemoryRequest {
  method: string;
  path: string;
  token?: string;
  query?: unknown;
  body?: unknown;
}

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

/** The real sync service on in-memory storage, with an event emitter for each socket. */
export function createMemoryServer(options: MemoryServerOptions = {}) {
  const { clock = Date.now, pageBytes, requestsPerMinute = Infinity } = options;
  const ledger = new MemoryLedger();
  const snapshots = new Snapshots(64);
  const sockets = new Map<EventEmitter, string[]>();
  const socketsIn = (room: string) =>
    [...sockets].filter(([, rooms]) => rooms.includes(room)).map(([socket]) => socket);

  const relay: Relay = {
    emit(familyId, name, event) {
      for (const socket of socketsIn(roomOf({ familyId }))) socket.emit(name, overTheWire(event));
    },
    close(target, code) {
      for (const socket of socketsIn(roomOf(target))) {
        sockets.delete(socket);
        socket.emit(CLOSED_EVENT, { code });
        socket.emit("disconnect", "io server disconnect");
      }
    },
  };

  async function authenticate(token: Token): Promise<void> {
    const session = ledger.tables.sessions.get(hashToken(token ?? ""));
    if (!session) throw new HttpError(401, "signed_out", "Sign in again.");
    if ("farewell" in session)
      throw new HttpError(410, session.farewell, "This session has ended.");
  }

  const sync = createSyncService({
    ledger: options.wrapLedger?.(ledger) ?? ledger,
    snapshots,
    relay,
    clock,
    pageBytes,
    requestsPerMinute,
    authenticate,
    logger: console,
  });

  async function route({ method, path, token, query = {}, body = {} }: MemoryRequest) {
    switch (`${method.toUpperCase()} ${path}`) {
      case "GET /health":
        return { status: "ok" };
      case "GET /sync":
        return sync.pull(token, parseInput(syncQuerySchema, query).since);
      case "POST /sync":
        return sync.push(token, parseInput(syncRequestSchema, overTheWire(body)));
      default:
        throw new HttpError(404, "not_found", `There is no ${method} ${path}.`);
    }
  }

  let sessionCount = 0;
  return {
    sync,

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
    async connect(token: string): Promise<EventEmitter & { disconnect(): void }> {
      const rooms = roomsFor(hashToken(token), await sync.admit(token));
      const socket = new EventEmitter();
      sockets.set(socket, rooms);
      return Object.assign(socket, { disconnect: () => void sockets.delete(socket) });
    },

    async addFamily(data: FamilyData): Promise<void> {
      ledger.tables.families.set(data.family.id, emptyStoredFamily());
      await ledger.commit(writeOf(data.family.id, ORIGIN, data));
    },

    readFamily: async (familyId: string) => (await new Snapshots(1).catchUp(ledger, familyId)).data,

    deleteFamily(familyId: string): void {
      ledger.tables.families.delete(familyId);
      ledger.endSessions(familyId, undefined, "family_deleted");
      relay.close({ familyId }, "family_deleted");
    },

    /** Signs a member in, and gives the token. */
    openSession(seat: Seat): string {
      const token = `token-${++sessionCount}`;
      ledger.tables.sessions.set(hashToken(token), seat);
      return token;
    },

    /** From now on the token gets a 401. */
    endSession(token: string): void {
      ledger.tables.sessions.delete(hashToken(token));
      relay.close({ sessionId: hashToken(token) }, "signed_out");
    },

    backUp: (): MemoryTables => structuredClone(ledger.tables),

    /** Replaces the storage under the running service, which is not told. */
    restore(backup: MemoryTables): void {
      ledger.tables = structuredClone(backup);
    },
  };
}
