import { type FamilyData, groupBy, partOfDay, type PartOfDay } from "@family-trail/core";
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

/** A day's rows under the parts of the day, with nothing folded. */
export function partsOf(rows: Row[], steps: FamilyData["steps"]): Part[] {
  const byPart = groupBy(rows, (row) => partOfDay(steps[row.stepId]?.timeOfDay ?? null));
  return PARTS.flatMap((name) => {
    const inPart = byPart.get(name);
    return inPart ? { name, rows: inPart, folded: [], isPassed: false } : [];
  });
}

/** Today's parts as they open at a time of day, so that the next thing to do is near the top. */
export function openedAt(time: string, parts: Part[], doneEarlier: Row[]): Part[] {
  const isEarlier = ({ name }: Part) => PARTS.indexOf(name) < PARTS.indexOf(partOfDay(time));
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
export function nextForEach(rows: Row[], room: number, opened: FamilyData): Row[] {
  if (rows.length <= room) return rows;
  const open = rows.filter((row) => !tickOf(opened, row));
  const queues = [...groupBy(open, (row) => row.ownerId).values()];
  return queues
    .flatMap((queue) => queue.map((row, place) => ({ row, place })))
    .sort((a, b) => a.place - b.place)
    .slice(0, Math.max(room, queues.length))
    .map(({ row }) => row);
}
