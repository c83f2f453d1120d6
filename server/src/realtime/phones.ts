import { Server, type Socket } from "socket.io";
import { HttpError } from "../lib/errors";
import type { Logger } from "../lib/logger";
import { checkTransport } from "../middleware/transport";
import { hashToken, sessionTokenOf } from "../services/accounts/sessionToken";
import type { SyncService } from "../services/sync";
import type { Settings } from "../settings";
import { dismissSocket } from "./relay";
import { roomsFor } from "./rooms";

interface Doorkeepers {
  sync: SyncService;
  settings: Settings;
  logger: Logger;
}

const RECHECK_MS = 60_000;

export function createSocketServer(): Server {
  // WebSocket alone needs no sticky routing. Phones only listen, so nothing large is read.
  return new Server({ transports: ["websocket"], serveClient: false, maxHttpBufferSize: 10_000 });
}

function tokenOf({ handshake: { auth, headers } }: Socket): string | undefined {
  return typeof auth.token === "string" && auth.token ? auth.token : sessionTokenOf(headers);
}

/** Lets signed-in phones into their family's room. Returns a function that stops the rechecks. */
export function admitPhones(io: Server, { sync, settings, logger }: Doorkeepers): () => void {
  io.use(async (socket, next) => {
    const token = tokenOf(socket);
    try {
      checkTransport(settings, socket.request);
      socket.data.rooms = roomsFor(hashToken(token ?? ""), await sync.admit(token));
      next();
    } catch (error) {
      if (!(error instanceof HttpError)) logger.error({ error }, "socket check failed");
      const { status, code } =
        error instanceof HttpError ? error : { status: 500, code: "internal" };
      next(Object.assign(new Error(code), { data: { status, code } }));
    }
  });

  async function recheck(socket: Socket): Promise<void> {
    try {
      await sync.readmit(tokenOf(socket));
    } catch (error) {
      if (error instanceof HttpError) dismissSocket(socket, error.code);
    }
  }

  io.on("connection", (socket) => {
    void socket.join(socket.data.rooms);
    // A session that ended between the check and the join missed its order to close.
    void recheck(socket);
  });

  // Sessions also expire, and an order from another process can get lost.
  const rechecks = setInterval(async () => {
    for (const socket of io.sockets.sockets.values()) await recheck(socket);
  }, RECHECK_MS).unref();
  return () => clearInterval(rechecks);
}
