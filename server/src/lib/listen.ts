import { once } from "node:events";
import type { Server } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { errorCodeOf, LaunchError } from "./errors";

const LOOPBACK = ["127.0.0.1", "::1", "localhost"];
const EVERY_ADDRESS = ["0.0.0.0", "::"];

/** The address to listen on. Nothing means every address. */
export function chooseHost(host: string | undefined, loopbackOnly: boolean): string | undefined {
  if (!loopbackOnly) return host;
  if (host && !LOOPBACK.includes(host)) {
    throw new LaunchError(
      "Bad setting HOST: the server stays on loopback until Apple or Google sign-in is configured.",
    );
  }
  return host ?? "127.0.0.1";
}

export function urlOf(host: string | undefined, port: number): string {
  if (!host || [...LOOPBACK, ...EVERY_ADDRESS].includes(host)) return `http://localhost:${port}`;
  return `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
}

/** Starts listening and resolves to the port, which the system chooses when asked for 0. */
export async function listenOn(server: Server, port: number, host?: string): Promise<number> {
  try {
    await once(server.listen({ port, host, backlog: 4096 }), "listening");
  } catch (error) {
    const code = errorCodeOf(error);
    throw new LaunchError(
      code === "EADDRINUSE"
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host ?? "all addresses"}, port ${port} (${code}). Check HOST and PORT.`,
    );
  }
  const address = server.address();
  return address && typeof address === "object" ? address.port : port;
}

/** Stops taking connections, and gives the requests under way `graceMs` to be answered. */
export async function drain(server: Server, graceMs: number): Promise<void> {
  server.prependListener("request", (_request, response) =>
    response.setHeader("Connection", "close"),
  );
  const idleSweep = setInterval(() => server.closeIdleConnections(), 20);
  await Promise.race([once(server.close(), "close"), sleep(graceMs, undefined, { ref: false })]);
  clearInterval(idleSweep);
  server.closeAllConnections();
}
