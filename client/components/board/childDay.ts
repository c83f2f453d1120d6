import { type Day, type FamilyData, partOfDay, type PartOfDay } from "@family-trail/core";
import { type Row, tickOf } from "@/components/today/useRow";

/** The moment that tiles are laid out for, and the family as it stood then. */
export interface Arrangement {
  day: Day;
  part: PartOfDay;
  data: FamilyData;
}

export interface ChildDay {
  /** The present part of the day, then the steps without a time. */
  now: Row[];
  openFromEarlier: Row[];
  doneEarlier: Row[];
  coming: { part: PartOfDay; rows: Row[] }[];
}

const TIMED_PARTS: PartOfDay[] = ["morning", "afternoon", "evening"];

export const PART_PICTURES = { morning: "🌅", afternoon: "☀️", evening: "🌙", anyTime: "🌈" };

export function childDayOf(
  rows: Row[],
  steps: FamilyData["steps"],
  { part: present, data }: Arrangement,
): ChildDay {
  const rowsIn = (part: PartOfDay) =>
    rows.filter((row) => partOfDay(steps[row.stepId]?.timeOfDay ?? null) === part);
  const place = TIMED_PARTS.indexOf(present);
  const earlier = TIMED_PARTS.slice(0, place).flatMap(rowsIn);
  return {
    now: [...rowsIn(present), ...rowsIn("anyTime")],
    openFromEarlier: earlier.filter((row) => !tickOf(data, row)),
    doneEarlier: earlier.filter((row) => tickOf(data, row)),
    coming: TIMED_PARTS.slice(place + 1)
      .map((part) => ({ part, rows: rowsIn(part) }))
      .filter((later) => later.rows.length > 0),
  };
}
