import { randomBytes } from "node:crypto";
import { FORMAT_HEADER, type FamilyData } from "@family-trail/core";
import { io } from "socket.io-client";
import type { ServerContext } from "../../src/context";
import { hashToken } from "../../src/services/accounts/sessions";
import type { Membership } from "../../src/services/sync/types";
import type { MemoryRequest } from "../standIns/memoryServer";

/** What a phone can do, over the network. The in-memory stand-in offers the same. */
export function networkAccess(url: string) {
  return {
    async request({ method, path, token, format, query = {}, body }: MemoryRequest) {
      const response = await fetch(`${url}${path}?${new URLSearchParams(Object(query))}`, {
        method,
        headers: {
          "Content-Type": "application/json",
          Authorization: `Bearer ${token ?? ""}`,
          ...(format !== undefined && { [FORMAT_HEADER]: `${format}` }),
        },
        body: JSON.stringify(body),
      });
      return { status: response.status, body: await response.json() };
    },

    connect(token: string, format?: unknown) {
      const socket = io(url, {
        transports: ["websocket"],
        auth: { token, format },
        reconnection: false,
        forceNew: true,
      });
      return new Promise<typeof socket>((resolve, reject) => {
        socket.once("connect", () => resolve(socket));
        socket.once("connect_error", (error) => reject("data" in error ? error.data : error));
      });
    },
  };
}

/** Puts families and sessions straight into a real server's database. */
function seedingAccess({ families, prisma, sockets, clock }: ServerContext) {
  return {
    addFamily: (data: FamilyData) => families.create(data.family.id, async () => data),
    readFamily: (familyId: string) => families.read(familyId),

    async openSession(member: Membership): Promise<string> {
      const id = `${member.familyId}:${member.memberId}`;
      const account = { id, provider: "google", signedInAt: new Date(clock()), ...member };
      await prisma.account.upsert({ where: { id }, create: account, update: {} });
      const token = randomBytes(32).toString("base64url");
      const expiresAt = new Date(clock() + 90 * 86_400_000);
      await prisma.session.create({ data: { id: hashToken(token), accountId: id, expiresAt } });
      return token;
    },

    async endSession(token: string): Promise<void> {
      await prisma.session.delete({ where: { id: hashToken(token) } });
      sockets.close({ sessionId: hashToken(token) }, "signed_out");
    },
  };
}

export function realBackend(server: { url: string; context: ServerContext }) {
  return { ...networkAccess(server.url), ...seedingAccess(server.context) };
}
