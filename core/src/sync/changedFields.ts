import { isSameValue } from "../collections";

/** Only what was edited is sent, so that another phone's edit of a different field survives. */
export function changedFields<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  const changed: Partial<Fields> = {};
  for (const field in after) {
    if (!isSameValue(before[field], after[field])) changed[field] = after[field];
  }
  return changed;
}
