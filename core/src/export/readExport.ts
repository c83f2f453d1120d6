import * as z from "zod/mini";
import type { FamilyData } from "../model/familyData";
import { LIMITS } from "../model/limits";
import { memberFieldsSchema } from "../model/records";
import { idSchema } from "../model/values";
import { asNewFamily, type Importer } from "./asNewFamily";
import { checkCounts, checkReferences } from "./checkImport";
import { checkHeading, damagedAt, ImportProblem, notAnExport, readAt } from "./importProblem";
import { HISTORY_LISTS, HistoryReader } from "./readHistory";
import { readRecords, RECORD_LISTS, type RecordRows } from "./readRecords";
import { instantTextSchema, timeReader } from "./times";

const rowSchema = z.looseObject({});
const NEEDED_LISTS = [...RECORD_LISTS, ...HISTORY_LISTS].filter(
  (list) => list !== "cancelledRestDays",
);

/** Reads an export of either version row by row, so that the file is never in memory at once. */
export class ExportReader {
  private readonly fields = new Map<unknown, unknown>();
  private readonly rows: RecordRows = {
    family: {},
    avatars: new Map(),
    members: [],
    goals: [],
    steps: [],
    weekReviews: [],
    restDays: [],
    cancelledRestDays: [],
  };
  private readonly history: HistoryReader;
  private readonly withTimes: ReturnType<typeof timeReader>;
  private rowBytes = 0;

  constructor(private readonly now: number) {
    this.history = new HistoryReader(now);
    this.withTimes = timeReader(now);
  }

  /** Takes one of the file's own fields. What a list or object holds comes through `takeRow`. */
  takeField(field: unknown, value: unknown): void {
    checkHeading(field, value);
    if (["format", "version", ...NEEDED_LISTS].includes(String(field)))
      this.fields.set(field, value);
  }

  /** Sign-ins, codes and consent are passed over. */
  takeRow(field: unknown, key: string | number, value: unknown): void {
    const historyList = HISTORY_LISTS.find((list) => list === field);
    const recordList = RECORD_LISTS.find((list) => list === field);
    if (historyList) {
      this.history[historyList](`${historyList}.${key}`, value);
    } else if (recordList) {
      this.rows[recordList].push(this.withTimes(readAt(`${recordList}.${key}`, rowSchema, value)));
    } else if (field === "family") {
      Object.assign(this.rows.family, this.withTimes({ [key]: value }));
    } else if (field === "avatars") {
      this.rows.avatars.set(key, value);
    }
    // Even an empty row takes memory.
    if (!historyList) this.rowBytes += Math.max(150, JSON.stringify([key, value]).length);
    if (this.rowBytes + this.history.bytes > LIMITS.familyBytes) {
      throw new ImportProblem(
        "export_too_large",
        `The family is over ${LIMITS.familyBytes} bytes.`,
      );
    }
  }

  /** Gives the new family in the end, and pauses on the way. */
  *finish(importer: Importer): Generator<undefined, FamilyData> {
    if (!this.fields.has("format") || !this.fields.has("version")) throw notAnExport();
    const lacking = NEEDED_LISTS.find((list) => !Array.isArray(this.fields.get(list)));
    if (lacking) throw damagedAt(lacking, "the list is missing");

    const history = this.history.pack();
    const data = { ...(yield* readRecords(this.rows, this.history.lastTicks, this.now)), history };
    checkReferences(data, this.history.memberIds);
    checkCounts(data);
    return yield* asNewFamily(data, importer);
  }
}

const outlineSchema = z.object({
  exportedAt: instantTextSchema,
  family: z.object({ name: z.string() }),
  members: z.array(
    z.object({ ...memberFieldsSchema.shape, id: idSchema, removedAt: z.nullable(z.string()) }),
  ),
  goals: z.array(z.object({ deletedAt: z.nullable(z.string()) })),
  completions: z.array(z.unknown()),
});

/** What to show of a file before it is sent. Throws an `ImportProblem`. */
export function outlineOfExport(text: string) {
  let whole;
  try {
    whole = rowSchema.parse(JSON.parse(text.trim()));
  } catch {
    throw text.includes('"family-trail-export"')
      ? damagedAt("The file", "cut short or not JSON")
      : notAnExport();
  }
  // The API's answer may have been saved with its envelope.
  const file = rowSchema.safeParse(whole.data).data ?? whole;
  for (const field of ["format", "version"]) checkHeading(field, file[field]);
  const { exportedAt, family, members, goals, completions } = readAt("file", outlineSchema, file);
  const present = members.filter((member) => !member.removedAt);
  return {
    exportedAt: Date.parse(exportedAt),
    familyName: family.name,
    adults: present.filter((member) => member.ageBand === "Adult"),
    memberCount: present.length,
    goalCount: goals.filter((goal) => !goal.deletedAt).length,
    tickCount: completions.length,
  };
}
export type ExportOutline = ReturnType<typeof outlineOfExport>;
