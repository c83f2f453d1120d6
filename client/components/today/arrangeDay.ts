import {
  type FamilyData,
  groupBy,
  isFlexibleRow,
  partOfDay,
  type PartOfDay,
} from "@family-trail/core";
import type { Opening } from "./useOpening";
import { type Row, tickOf } from "./useRow";

const PARTS: PartOfDay[] = ["morning", "afternoon", "evening", "anyTime"];

/** So many finished rows would push the next one too far down, so they fold in any part. */
const MANY_DONE = 4;

/** So few rows left from earlier are still the next thing to do. More are scrolled past. */
const FEW_LEFT = 2;

export interface Part {
  name: PartOfDay;
  rows: Row[];
  /** The rows that open as one line of pictures. */
  folded: Row[];
  /** The list opens below this part. */
  isPassed: boolean;
}

const partOf = (row: Row, steps: FamilyData["steps"]) =>
  partOfDay(steps[row.stepId]?.timeOfDay ?? null);

const isOver = (part: PartOfDay, time: string) =>
  PARTS.indexOf(part) < PARTS.indexOf(partOfDay(time));

/** A day's rows under the parts of the day, with nothing folded. */
export function partsOf(rows: Row[], steps: FamilyData["steps"]): Part[] {
  const byPart = groupBy(rows, (row) => partOf(row, steps));
  return PARTS.flatMap((name) => {
    const inPart = byPart.get(name);
    return inPart ? { name, rows: inPart, folded: [], isPassed: false } : [];
  });
}

/** Today's parts as they open at a time of day, so that the next thing to do is near the top. */
export function openedAt(time: string, parts: Part[], doneEarlier: Row[]): Part[] {
  const isEarlier = ({ name }: Part) => isOver(name, time);
  const leftIn = (some: Part[]) =>
    some.flatMap(({ rows }) => rows).filter((row) => !doneEarlier.includes(row)).length;
  const leftFromEarlier = leftIn(parts.filter(isEarlier));
  const passesEarlier = leftFromEarlier > FEW_LEFT && leftIn(parts) > leftFromEarlier;

  return parts.map((part) => {
    const done = part.rows.filter((row) => doneEarlier.includes(row));
    const isFinished = part.name !== "anyTime" && done.length === part.rows.length;
    const folds = isFinished || isEarlier(part) || done.length >= MANY_DONE;
    return { ...part, folded: folds ? done : [], isPassed: passesEarlier && isEarlier(part) };
  });
}

/**
 * The rows that Everyone has room for: the whole day if it fits, else each person's next steps,
 * dealt in turn. Whoever has something left gets one at least.
 */
export function nextForEach(
  rows: Row[],
  room: number,
  { data, time }: Pick<Opening, "data" | "time">,
): Row[] {
  if (rows.length <= room) return rows;
  const canWait = (row: Row) => isFlexibleRow(data, row) || isOver(partOf(row, data.steps), time);
  const open = rows
    .filter((row) => !tickOf(data, row))
    .sort((a, b) => Number(canWait(a)) - Number(canWait(b)));
  const queues = [...groupBy(open, (row) => row.ownerId).values()];
  const dealt = queues
    .flatMap((queue) => queue.map((row, place) => ({ row, place })))
    .sort((a, b) => a.place - b.place)
    .slice(0, Math.max(room, queues.length));
  return rows.filter((row) => dealt.some((each) => each.row === row));
}
