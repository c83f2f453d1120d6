import { dayOf } from "@family-trail/core";
import { demoFamily } from "@family-trail/core/sample";
import { randomInt } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { launchServer } from "../../server/src/launch";
import { seedFamily } from "../../server/src/services/accounts/seeding";
import { readSettings } from "../../server/src/settings";

/**
 * A server with a made-up family in a folder that goes when the process does. It takes no setting
 * from the environment but the port, so it can never touch a real database.
 */
export async function launchTryOut(settings: Record<string, string> = {}) {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), "family-trail-try-out-"));
  process.on("exit", () => rmSync(DATA_DIR, { recursive: true, force: true }));
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit());

  const server = await launchServer(
    readSettings({
      // A new port is a new origin, so the browser holds nothing of an earlier try-out.
      PORT: process.env.PORT ?? "0",
      DATA_DIR,
      DEMO_PEOPLE: "Sam:parent,Alex:guardian,Leo:teen",
      ...settings,
    }),
  );
  // With new ids each time, a phone cannot mistake this family for the last one.
  const { data } = demoFamily({ today: dayOf(Date.now()), seed: randomInt(2 ** 32) });
  await seedFamily(server.context, data);
  return server;
}
