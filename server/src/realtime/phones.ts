import { Server, type Socket } from "socket.io";
import type { ServerContext } from "../context";
import { HttpError } from "../lib/errors";
import { checkEncryption, checkFormat } from "../middleware/protocol";
import { noFamily } from "../services/accounts/access";
import { sessionTokenOf } from "../services/accounts/sessions";
import { closeSocket, roomsFor } from "./relay";

const RECHECK_MS = 60_000;

export function createSocketServer(): Server {
  return new Server({
    // WebSocket alone needs no sticky routing.
    transports: ["websocket"],
    serveClient: false,
    // Phones only listen, so nothing large is read.
    maxHttpBufferSize: 10_000,
    // A phone notices a dead connection after the sum of these, and must be in sync within 10 s.
    pingInterval: 5000,
    pingTimeout: 3000,
  });
}

function tokenOf({ handshake: { auth, headers } }: Socket): string | undefined {
  return typeof auth.token === "string" && auth.token ? auth.token : sessionTokenOf(headers);
}

/** Lets signed-in phones into their family's room. Returns a function that stops the rechecks. */
export function admitPhones(io: Server, context: ServerContext): () => void {
  io.use(async (socket, next) => {
    try {
      checkEncryption(context.settings, socket.request);
      checkFormat(socket.handshake.auth.format);
      const { sessionId, membership } = await context.authenticate(tokenOf(socket));
      if (!membership) throw noFamily();
      socket.data.rooms = roomsFor(sessionId, membership);
      next();
    } catch (error) {
      if (!(error instanceof HttpError)) context.logger.error({ error }, "socket check failed");
      const { status, code } =
        error instanceof HttpError ? error : { status: 500, code: "internal" };
      next(Object.assign(new Error(code), { data: { status, code } }));
    }
  });

  async function recheck(socket: Socket): Promise<void> {
    try {
      await context.authenticate(tokenOf(socket));
    } catch (error) {
      const hasEnded = error instanceof HttpError && [401, 410].includes(error.status);
      if (hasEnded) closeSocket(socket, error.code);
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
