import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

/** A server with real providers must know its own address before it starts. */
export async function addressSettings() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return { PORT: `${port}`, PUBLIC_URL: `http://localhost:${port}` };
}
