import { launchServer, type LaunchOptions, type RunningServer } from "../../src/launch";
import { readSettings } from "../../src/settings";
import { freshDatabase, type TestDatabase } from "./databases";

export { freshDatabase, TEST_DATABASE_URL, type TestDatabase } from "./databases";

interface TestServerOptions extends LaunchOptions {
  /** Settings, named as in the environment. */
  env?: Record<string, string>;
  /** A database that outlives this server. Without one it gets its own, which `close` removes. */
  database?: TestDatabase;
}

/** The real server in this process, on a free loopback port. */
export async function launchTestServer(options: TestServerOptions = {}): Promise<RunningServer> {
  const database = options.database ?? (await freshDatabase());
  const cleanUp = async () => (options.database ? undefined : database.remove());
  try {
    const settings = readSettings({
      PORT: "0",
      HOST: "127.0.0.1",
      ...database.env,
      ...options.env,
    });
    const server = await launchServer(settings, options);
    return { ...server, close: () => server.close().finally(cleanUp) };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
