import { createInterface } from "node:readline";
import { DAY_MS } from "../lib/clock";
import { connect, placeOf, type Database } from "../lib/database";
import { DamagedFolderError, setFolderAside } from "../lib/database/folderCheck";
import { appliedMigrations } from "../lib/database/migrate";
import { LaunchError } from "../lib/errors";
import { createLogger, type Logger } from "../lib/logger";
import { ENDING_DAYS } from "../services/accounts/endings";
import { restoreBackup } from "../services/backup/restoreBackup";
import { checkBackup } from "../services/backup/tables";
import type { Settings } from "../settings";
import { failed, familiesIn } from "./words";

type Confirm = (question: string) => Promise<void>;

async function askOperator(question: string): Promise<void> {
  process.stdout.write(`${question} [y/N] `);
  const lines = createInterface({ input: process.stdin });
  const { value: answer = "" } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (/^y(es)?$/i.test(answer.trim())) return;
  throw new LaunchError("Nothing was changed. To restore without being asked, add --yes.");
}

async function openTarget(settings: Settings, logger: Logger, confirm: Confirm): Promise<Database> {
  try {
    return await connect(settings, logger);
  } catch (error) {
    if (!(error instanceof DamagedFolderError)) throw error;
    await confirm(`The database in ${placeOf(settings)} is damaged. Set it aside and restore?`);
    console.log(`The damaged files are now in ${await setFolderAside(settings.DATA_DIR)}`);
    return connect(settings, logger);
  }
}

/** `family-trail restore FILE`. */
export async function restore(settings: Settings, file: string, { yes }: { yes: boolean }) {
  const { madeAt, familyCount } = await checkBackup(file);
  console.log(`${file} holds ${familiesIn(familyCount)}, as of ${new Date(madeAt).toUTCString()}.`);
  if (Date.now() - madeAt > ENDING_DAYS * DAY_MS) {
    console.log(`What was deleted or removed more than ${ENDING_DAYS} days ago will come back.`);
  }

  const confirm: Confirm = yes ? async () => undefined : askOperator;
  const logger = createLogger(settings.LOG_LEVEL);
  const database = await openTarget(settings, logger, confirm);
  try {
    if (await database.isUsedByOthers?.()) {
      throw new LaunchError("A Family Trail server is using this database. Stop it first.");
    }
    const isSetUp = (await appliedMigrations(database)).length > 0;
    const held = isSetUp ? await database.prisma.familyCounter.count() : 0;
    if (held > 0) await confirm(`Replace the ${familiesIn(held)} in ${placeOf(settings)}?`);
    await restoreBackup(database, { file, madeAt }, logger).catch((error: unknown) => {
      throw failed("The restore failed, and nothing was replaced", error);
    });
    console.log(`Restored into ${placeOf(settings)}. Start the server, and open an adult's app.`);
  } finally {
    await database.close();
  }
}
