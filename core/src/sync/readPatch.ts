import type * as z from "zod/mini";
import { isReadableMonth } from "../history/packedMonth";
import type { Patch } from "../model/familyData";
import { familyDataSchema } from "../model/familySchemas";

type Table = Record<string, unknown>;

const isTable = (value: unknown): value is Table =>
  typeof value === "object" && value !== null && !Array.isArray(value);

const { family: familySchema, history: _history, ...tableSchemas } = familyDataSchema.shape;
const RECORD_SCHEMAS = new Map<string, z.ZodMiniType>(
  Object.entries(tableSchemas).map(([table, schema]) => [table, schema.def.valueType]),
);

const MONTH = /^20\d\d-(0[1-9]|1[0-2])$/;

/** What can be read of a value, and what cannot. Either is undefined if there is none. */
type Halves = [readable: unknown, passedOver: unknown];

const whole = (value: unknown, isReadable: boolean): Halves =>
  isReadable ? [value, undefined] : [undefined, value];

const tableOf = (entries: [string, unknown][]) =>
  entries.length > 0 ? Object.fromEntries(entries) : undefined;

function byEntry(table: unknown, split: (value: unknown, key: string) => Halves): Halves {
  if (!isTable(table)) return whole(table, false);
  const readable: [string, unknown][] = [];
  const passedOver: [string, unknown][] = [];
  let isIntact = true;
  for (const key of Object.keys(table)) {
    const halves = split(table[key], key);
    if (halves[0] !== undefined) readable.push([key, halves[0]]);
    if (halves[1] !== undefined) passedOver.push([key, halves[1]]);
    isIntact &&= halves[0] !== undefined && halves[0] === table[key];
  }
  return [isIntact && readable.length > 0 ? table : tableOf(readable), tableOf(passedOver)];
}

function splitTable(table: unknown, name: string): Halves {
  if (name === "family") return whole(table, familySchema.safeParse(table).success);
  if (name === "history") {
    return byEntry(table, (months) =>
      byEntry(months, (packed, month) =>
        whole(packed, MONTH.test(month) && isReadableMonth(packed)),
      ),
    );
  }
  const schema = RECORD_SCHEMAS.get(name);
  return byEntry(table, (record) => whole(record, schema?.safeParse(record).success ?? false));
}

/**
 * Checks records one by one, so that one that cannot be read never stops the rest. They are kept as
 * they came, with any fields of a later version. `passedOver` is the remainder, in a patch's shape.
 */
export function readPatch(input: unknown): { patch: Patch; passedOver: Table | null } {
  const [patch, passedOver] = byEntry(input, splitTable);
  return { patch: (patch ?? {}) as Patch, passedOver: isTable(passedOver) ? passedOver : null };
}
