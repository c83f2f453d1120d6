import cron from "node-cron";
import type { ServerContext } from "../context";
import { DAY_MS } from "../lib/clock";
import type { Database } from "../lib/database";
import type { Identity } from "./accounts/identity";
import { sweepAccounts } from "./accounts/sweep";

/** A cheer that no device collected in this time is no longer news. It stays in the inbox. */
const PUSH_LIFE_MS = 30 * DAY_MS;

export interface Housekeeping {
  /** Resolves when a round that starts now, or after the one under way, has ended. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

/** Deletes what has expired, every hour. One failing chore does not stop the others. */
export function scheduleHousekeeping(
  context: ServerContext,
  database: Database,
  identity: Identity,
): Housekeeping {
  const { prisma, clock, logger } = context;
  const before = (ms: number) => ({ lt: new Date(clock() - ms) });
  const chores = [
    () => sweepAccounts(context, identity),
    () => prisma.cheerPush.deleteMany({ where: { queuedAt: before(PUSH_LIFE_MS) } }),
    () => prisma.rateWindow.deleteMany({ where: { resetAt: before(0) } }),
    () => database.compact(),
  ];

  let round = Promise.resolve();
  const run = () =>
    (round = round.then(async () => {
      for (const chore of chores) {
        await chore().catch((error: unknown) => logger.error({ error }, "housekeeping failed"));
      }
    }));
  const task = cron.schedule("17 * * * *", run, { suppressMissedWarning: true });

  return {
    run,
    async stop() {
      await task.destroy();
      await round;
    },
  };
}
