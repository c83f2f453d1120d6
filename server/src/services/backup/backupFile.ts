// A backup is gzipped JSON, one value a line: a header, batches of each table's rows, and an end.
import { createReadStream, createWriteStream, rmSync } from "node:fs";
import { createInterface } from "node:readline";
import { pipeline as pipe } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import * as z from "zod";
import { moveIntoPlace } from "../../lib/database/files";
import { errorCodeOf, LaunchError } from "../../lib/errors";

export const BACKUP_FORMAT = { format: "family-trail-backup", version: 1 } as const;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT.format),
  version: z.int(),
  madeAt: z.iso.datetime(),
  /** The migrations that shaped the rows, which say what tables and columns they have. */
  migrations: z.array(z.string()),
});
const batchSchema = z.object({ table: z.string(), rows: z.array(z.unknown()) });
const endSchema = z.object({ rowCount: z.int() });

export type Header = z.infer<typeof headerSchema>;
export type Batch = z.infer<typeof batchSchema>;

/** Some readers end a line at Unicode's own separators, which JSON leaves as they are. */
const lineOf = (value: object) =>
  `${JSON.stringify(value).replaceAll("\u2028", "\\u2028").replaceAll("\u2029", "\\u2029")}\n`;

async function* linesOf(header: Header, batches: AsyncIterable<Batch>) {
  yield lineOf(header);
  let rowCount = 0;
  for await (const batch of batches) {
    rowCount += batch.rows.length;
    yield lineOf(batch);
  }
  yield lineOf({ rowCount });
}

/** The file appears, or takes an older one's place, only when all of it is on disk. */
export async function writeBackupFile(file: string, header: Header, batches: AsyncIterable<Batch>) {
  const draft = `${file}.${process.pid}.part`;
  const discard = () => rmSync(draft, { force: true });
  process.once("exit", discard);
  try {
    const output = createWriteStream(draft, { flags: "wx", mode: 0o600 });
    await pipeline(linesOf(header, batches), createGzip(), output);
    moveIntoPlace(draft, file);
  } finally {
    process.off("exit", discard);
    discard();
  }
}

async function* valuesIn(file: string): AsyncGenerator<unknown> {
  // A failure of either stream reaches the reader of the lines.
  const input = pipe(createReadStream(file), createGunzip(), () => undefined);
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } finally {
    input.destroy();
  }
}

/** Reads the header. The batches throw, at the latest after the last, if the file is not whole. */
export async function readBackupFile(file: string) {
  const values = valuesIn(file);
  const header = await values
    .next()
    .then(({ value }) => headerSchema.parse(value))
    .catch((error: unknown) => {
      const code = errorCodeOf(error);
      throw new LaunchError(
        code?.startsWith("E")
          ? `Cannot read ${file} (${code}).`
          : `${file} is damaged, or was not made by "family-trail backup".`,
      );
    });

  async function* batches(): AsyncGenerator<Batch> {
    const damaged = new LaunchError(`${file} is damaged or cut short.`);
    let rowCount = 0;
    let isWhole = false;
    try {
      for await (const value of values) {
        isWhole = endSchema.safeParse(value).data?.rowCount === rowCount;
        if (isWhole) continue;
        const batch = batchSchema.parse(value);
        rowCount += batch.rows.length;
        yield batch;
      }
    } catch {
      throw damaged;
    }
    if (!isWhole) throw damaged;
  }
  return { header, batches: batches() };
}
