import cron from "node-cron";
import type { Clock } from "../lib/clock";
import type { Database } from "../lib/database";
import type { Logger } from "../lib/logger";

export interface Housekeeping {
  /** Resolves when a round that starts now, or after the one under way, has ended. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

interface HousekeepingParts {
  database: Database;
  clock: Clock;
  logger: Logger;
  sweeps: (() => Promise<unknown>)[];
}

/** Deletes what has expired, every hour. One failing chore does not stop the others. */
export function scheduleHousekeeping(parts: HousekeepingParts): Housekeeping {
  const { database, clock, logger, sweeps } = parts;
  const chores = [
    ...sweeps,
    () => database.prisma.rateWindow.deleteMany({ where: { resetAt: { lt: new Date(clock()) } } }),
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
