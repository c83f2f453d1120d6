// Records hold times as milliseconds and `stamps`; a file holds them as ISO text and `editedAt`.
import * as z from "zod/mini";

/** Some tools save a time with a space in place of its "T". */
export const instantTextSchema = z.string().check(
  z.overwrite((text) => text.replace(" ", "T")),
  z.iso.datetime({ offset: true }),
);

const namesTime = (key: string) => key === "at" || key.endsWith("At") || key === "stamps";

/** No record is nested deeper. */
const MOST_DEPTH = 6;

function timeConverter(from: string, to: string, convert: (time: unknown) => unknown) {
  function walk(value: unknown, isTime: boolean, depth: number): unknown {
    if (typeof value !== "object") return isTime ? convert(value) : value;
    if (value === null || depth > MOST_DEPTH) return null;
    if (Array.isArray(value)) return value.map((item) => walk(item, isTime, depth + 1));
    return inRecord(value, isTime, depth);
  }
  function inRecord(record: object, isTime = false, depth = 0): Record<string, unknown> {
    return Object.fromEntries(
      Object.entries(record).map(([key, value]) => [
        key === from ? to : key,
        walk(value, isTime || namesTime(key), depth + 1),
      ]),
    );
  }
  return (record: object) => inRecord(record);
}

export const iso = (time: number): string => new Date(time).toISOString();

export const withTimesAsText = timeConverter("stamps", "editedAt", (time) =>
  typeof time === "number" ? iso(time) : time,
);

/** A time after `now` becomes `now`, or what it stamps could never be edited again. */
export const timeReader = (now: number) =>
  timeConverter("editedAt", "stamps", (time) => {
    const text = instantTextSchema.safeParse(time).data;
    return text ? Math.min(Date.parse(text), now) : NaN;
  });
