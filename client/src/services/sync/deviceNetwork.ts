import { FAMILY_EVENTS, FORMAT } from "@family-trail/core";
import * as z from "zod/mini";
import { sessionToken } from "@/src/services/auth/sessionToken";
import { fetchReply } from "@/src/services/http";
import { loadClients } from "@/src/services/http/loadClients";
import { mayTalkTo, serverUrl } from "@/src/services/http/serverAddress";
import type { Network, SocketListener } from "./network";

const reasonSchema = z.object({ code: z.string() });

async function connect({ onConnect, onEvent, onClose }: SocketListener) {
  const { io } = await loadClients();
  const socket = io(serverUrl, {
    transports: ["websocket"],
    forceNew: true,
    // Socket.IO gives up after a refusal or a close by the server, so the session does all retries.
    reconnection: false,
    auth: (send) =>
      void sessionToken.read().then(
        (token) => send({ token, format: FORMAT }),
        () => onClose(),
      ),
  });
  socket.on("connect", onConnect);
  socket.on("connect_error", () => onClose());
  socket.on("disconnect", () => onClose());
  socket.on("session:closed", (reason) => onClose(reasonSchema.safeParse(reason).data?.code));
  for (const name of FAMILY_EVENTS) socket.on(name, onEvent);
  return socket;
}

function openSocket(listener: SocketListener): () => void {
  if (!mayTalkTo(serverUrl)) return () => undefined;
  const connecting = connect(listener).catch(() => listener.onClose());
  return () => void connecting.then((socket) => socket?.disconnect());
}

export const deviceNetwork: Network = {
  transport: {
    pull: (since, signal) => fetchReply({ url: "/sync", params: { since }, signal }),
    push: (data, signal) => fetchReply({ url: "/sync", method: "POST", data, signal }),
  },
  openSocket,
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  random: Math.random,
};
