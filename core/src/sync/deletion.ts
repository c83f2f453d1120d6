import type { ChangeOf } from "../model/changes";
import type { Goal, Step } from "../model/records";
import type { Day } from "../model/values";
import { writeVersion } from "./lastWrite";

/** Deletion has dated versions of its own: an edit never revives, and the days between stay empty. */
export function writeDeletion<Item extends Goal | Step>(
  item: Item,
  { deleted, day, at }: ChangeOf<"goal.delete" | "step.delete">,
): Item {
  const deleting = writeVersion(item.deleting, { from: day, at, deleted });
  const deletedOn = deleting.reduce<Day | null>(
    (since, version) => (version.deleted ? (since ?? version.from) : null),
    null,
  );
  return {
    ...item,
    deleting,
    deletedOn,
    stamps: { ...item.stamps, deletedOn: deleting.at(-1)?.at ?? at },
  };
}
