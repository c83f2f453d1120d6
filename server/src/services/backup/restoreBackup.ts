import type { Database } from "../../lib/database";
import { atomically } from "../../lib/database/atomically";
import { applyMigrations } from "../../lib/database/migrate";
import type { Logger } from "../../lib/logger";
import { MIGRATIONS_DIR } from "../../paths";
import { createFamilies } from "../families";
import { upgradeFamilies } from "../families/upgrade";
import { FamilyCache } from "../sync/familyCache";
import { createSqlStore } from "../sync/sqlStore";
import { carryAccessOver, readAccess } from "./carryOver";
import { replaceTables } from "./tables";

const CACHE_MB = 80;

/** No server runs during a restore, so no phone is listening. */
const NO_PHONES = { emit: () => undefined, close: () => undefined };

/** Replaces all data with a checked backup's, in one transaction. */
export function restoreBackup(
  database: Database,
  { file, madeAt }: { file: string; madeAt: number },
  logger: Logger,
): Promise<void> {
  return atomically(database, async (inside) => {
    await applyMigrations(inside, MIGRATIONS_DIR);
    const access = await readAccess(inside.prisma);
    await replaceTables(inside, file);
    await upgradeFamilies(inside);

    const parts = { prisma: inside.prisma, clock: Date.now, logger };
    const [store, cache] = [createSqlStore(inside), new FamilyCache(CACHE_MB)];
    const families = createFamilies({ ...parts, store, cache, relay: NO_PHONES });
    await carryAccessOver({ ...parts, families }, access, madeAt);
  });
}
