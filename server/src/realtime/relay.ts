import type { FamilyEvent, FamilyEventName } from "@family-trail/core";
import type { Server, Socket } from "socket.io";
import type { Database } from "../lib/database";
import type { Logger } from "../lib/logger";
import type { Relay } from "../services/sync/announce";
import { linkToPeers } from "./peerLink";
import { CLOSED_EVENT, roomOf } from "./rooms";

type Order = { room: string } & ({ name: FamilyEventName; event: FamilyEvent } | { code: string });

const RECONNECT_SPREAD_MS = 3000;

export function dismissSocket(socket: Socket, code: string): void {
  socket.emit(CLOSED_EVENT, { code });
  socket.disconnect(true);
}

/** Reaches this process's phones at once, and those of other processes through the database. */
export async function openRelay(io: Server, database: Database, logger: Logger) {
  function carryOut(order: Order): void {
    const { adapter, sockets } = io.sockets;
    const socketIds = adapter.rooms.get(order.room);
    if (!socketIds) return;
    if ("event" in order) {
      io.local.to(order.room).emit(order.name, order.event);
      return;
    }
    for (const id of [...socketIds]) {
      const socket = sockets.get(id);
      if (socket) dismissSocket(socket, order.code);
    }
  }

  /** A phone whose connection closes pulls and connects again, which also checks its session. */
  function reconnectPhones(): void {
    for (const { conn } of io.sockets.sockets.values()) {
      setTimeout(() => conn.close(), Math.random() * RECONNECT_SPREAD_MS).unref();
    }
  }

  const pool = database.openPool?.(3);
  const peers =
    pool && (await linkToPeers(io, pool, logger, { receive: carryOut, afterGap: reconnectPhones }));
  function give(order: Order): void {
    carryOut(order);
    peers?.send(order);
  }

  const relay: Relay = {
    emit: (familyId, name, event) => give({ room: roomOf({ familyId }), name, event }),
    close: (target, code) => give({ room: roomOf(target), code }),
  };
  return { relay, endRelay: async () => peers?.end() };
}
