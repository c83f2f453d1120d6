import { connectToRead, placeOf } from "../lib/database";
import { dumpTables } from "../services/backup/tables";
import type { Settings } from "../settings";
import { failed, familiesIn } from "./words";

/** `family-trail backup FILE`. */
export async function backUp(settings: Settings, file: string): Promise<void> {
  // Taken first, so that all that happened before this time is in the backup.
  const madeAt = Date.now();
  const database = await connectToRead(settings);
  try {
    const { familyCount } = await dumpTables(database, file, madeAt);
    console.log(`Backed up ${familiesIn(familyCount)} from ${placeOf(settings)} to ${file}`);
  } catch (error) {
    throw failed(`No backup was written to ${file}`, error);
  } finally {
    await database.close();
  }
}
