import type { RunningServer } from "../../server/src/launch";
import { freshDatabase, launchTestServer } from "../../server/test/support/harness";
import type { TestClock } from "./clock";

export interface TestServer extends RunningServer {
  /** Starts again on the same port and database. `close` may come first, for an outage. */
  restart(): Promise<void>;
}

export async function withServer(
  env: Record<string, string>,
  clock: TestClock,
  use: (server: TestServer) => Promise<void>,
): Promise<void> {
  const database = await freshDatabase();
  const launch = (port: string) =>
    launchTestServer({ database, clock: clock.now, env: { PORT: port, ...env } });
  const server: TestServer = {
    ...(await launch("0")),
    async restart() {
      await server.close();
      Object.assign(server, await launch(new URL(server.url).port));
    },
  };
  await use(server);
  await server.close();
  await database.remove();
}
