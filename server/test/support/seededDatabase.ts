import { onTestFinished } from "vitest";
import { realBackend } from "./backends";
import { freshDatabase, launchTestServer } from "./harness";
import { seedFamily } from "./phones";

/** A database with one family in it and no server on it, removed when the test ends. */
export async function seededDatabase() {
  const database = await freshDatabase();
  onTestFinished(database.remove);
  const server = await launchTestServer({ database });
  const family = await seedFamily(realBackend(server)).finally(server.close);
  return { database, ...family };
}
