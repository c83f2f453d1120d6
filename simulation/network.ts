import { FAMILY_EVENTS } from "@family-trail/core";
import type { Reply } from "@/src/services/http/serverError";
import type { Network, SocketListener } from "@/src/services/sync/network";
import { CLOSED_EVENT } from "../server/src/realtime/relay";
import type { MemoryRequest } from "../server/test/standIns/memoryServer";
import type { World } from "./world";

const TIMEOUT_MS = 20_000;

export interface Handset {
  memberId: string;
  token: string;
  isOnline: boolean;
  /** Added to each message, in each direction. */
  extraLagMs: number;
}

/** The network as one launch of the app meets it. After `isAlive` turns false it hears nothing. */
export function simulatedNetwork(world: World, handset: Handset, isAlive: () => boolean) {
  const { timeline, dice, weather, server } = world;
  const later = (delayMs: number, callback: () => unknown) =>
    timeline.after(delayMs, () => isAlive() && callback());
  const lag = () => dice.between(5, 300) + handset.extraLagMs;

  function call(request: MemoryRequest, signal: AbortSignal): Promise<Reply> {
    const { token, memberId } = handset;
    const arrive = () => world.receive({ ...request, token }, memberId);
    return new Promise((resolve, reject) => {
      const fail = () => reject(new Error("No answer"));
      if (!handset.isOnline || signal.aborted) return later(1, fail);
      signal.onabort = fail;
      later(TIMEOUT_MS, fail);
      if (dice.chance(weather.droppedRequest)) return;
      if (dice.chance(weather.serverFailure)) {
        return later(lag(), () => resolve({ status: dice.pick([429, 500, 503]), body: "" }));
      }
      // What has left the phone arrives even if the app is killed meanwhile.
      if (dice.chance(weather.doubledRequest)) timeline.after(dice.between(5, 40_000), arrive);
      const delayMs = dice.chance(weather.lateRequest) ? dice.between(1000, 40_000) : lag();
      timeline.after(delayMs, async () => {
        const answer = await arrive();
        if (!dice.chance(weather.lostReply))
          later(lag(), () => handset.isOnline && resolve(answer));
      });
    });
  }

  const sockets = new Set<{ hangUp(): void; onClose(): void }>();

  function openSocket({ onConnect, onEvent, onClose }: SocketListener): () => void {
    let connection: Awaited<ReturnType<typeof server.connect>> | undefined;
    let lastArrival = 0;
    /** A socket keeps its messages in order. */
    const deliver = (callback: () => void) => {
      lastArrival = Math.max(lastArrival, timeline.now + lag());
      later(lastArrival - timeline.now, () => sockets.has(socket) && callback());
    };
    const socket = {
      onClose,
      hangUp() {
        sockets.delete(socket);
        connection?.disconnect();
      },
    };
    sockets.add(socket);
    later(lag(), async () => {
      if (!sockets.has(socket)) return;
      const isBlocked = !handset.isOnline || dice.chance(weather.droppedRequest);
      connection = isBlocked
        ? undefined
        : await server.connect(handset.token).catch(() => undefined);
      if (!connection) return deliver(onClose);
      deliver(onConnect);
      connection.on(CLOSED_EVENT, ({ code }) => deliver(() => onClose(code)));
      for (const name of FAMILY_EVENTS) {
        connection.on(
          name,
          (event) => dice.chance(weather.lostEvent) || deliver(() => onEvent(event)),
        );
      }
    });
    return socket.hangUp;
  }

  const network: Network = {
    transport: {
      pull: (since, signal) => call({ method: "GET", path: "/sync", query: { since } }, signal),
      push: (body, signal) => call({ method: "POST", path: "/sync", body }, signal),
    },
    openSocket,
    setTimer: (callback, delayMs) => later(delayMs, callback),
    random: dice.random,
  };

  function cutSockets(): void {
    for (const socket of [...sockets]) {
      socket.hangUp();
      later(lag(), socket.onClose);
    }
  }

  return { network, cutSockets };
}
