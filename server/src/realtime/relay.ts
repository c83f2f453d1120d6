import type { FamilyEvent, FamilyEventName } from "@family-trail/core";
import type { Server, Socket } from "socket.io";
import type { SocketTarget } from "../context";
import type { Database } from "../lib/database";
import type { Logger } from "../lib/logger";
import type { Membership, Relay } from "../services/sync/types";
import { linkToPeers } from "./peerLink";

/** An event for the sockets in some rooms, or the reason for closing those in one. */
type Message =
  { rooms: string[]; name: FamilyEventName; event: FamilyEvent } | { room: string; code: string };

/** Sent just before the server disconnects a socket for good, with `{ code }`. */
export const CLOSED_EVENT = "session:closed";

const RECONNECT_SPREAD_MS = 3000;

export function roomOf(target: SocketTarget): string {
  if ("sessionId" in target) return `session:${target.sessionId}`;
  const { familyId, memberId } = target;
  return memberId ? `member:${familyId}:${memberId}` : `family:${familyId}`;
}

export function roomsFor(sessionId: string, member: Membership): string[] {
  return [{ sessionId }, member, { familyId: member.familyId }].map(roomOf);
}

export function closeSocket(socket: Socket, code: string): void {
  socket.emit(CLOSED_EVENT, { code });
  socket.disconnect(true);
}

/** Reaches this process's phones at once, and those of other processes through the database. */
export async function openRelay(io: Server, database: Database, logger: Logger) {
  function deliver(message: Message): void {
    const { adapter, sockets } = io.sockets;
    if ("event" in message) {
      const rooms = message.rooms.filter((room) => adapter.rooms.has(room));
      // To Socket.IO, an empty list of rooms means everyone.
      if (rooms.length > 0) io.local.to(rooms).emit(message.name, message.event);
      return;
    }
    for (const id of [...(adapter.rooms.get(message.room) ?? [])]) {
      const socket = sockets.get(id);
      if (socket) closeSocket(socket, message.code);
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
    pool && (await linkToPeers(io, pool, logger, { receive: deliver, afterGap: reconnectPhones }));
  function send(message: Message): void {
    deliver(message);
    peers?.send(message);
  }

  const relay: Relay = {
    emit: (targets, name, event) => send({ rooms: targets.map(roomOf), name, event }),
    close: (target, code) => send({ room: roomOf(target), code }),
  };
  return { relay, endRelay: async () => peers?.end() };
}
