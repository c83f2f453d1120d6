import { once } from "node:events";
import type { Server } from "node:http";
import { errorCodeOf, LaunchError } from "./errors";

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
  const idleSweep = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleSweep);
  clearTimeout(deadline);
}
