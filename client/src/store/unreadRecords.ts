/** Records that this version cannot read are kept as they came, for a later one that can. */
import { applyPatch, type FamilyData, isEmpty, type Patch, readPatch } from "@family-trail/core";

/** By path, such as "goals/ID". Each value is a patch that holds that one record. */
export type UnreadRecords = Record<string, unknown>;

export interface Received {
  patch: Patch;
  unread?: UnreadRecords;
}

const PATH_LENGTHS: Record<string, number> = { family: 1, history: 3 };

function byPath(value: unknown, path: string[] = []): [string, unknown][] {
  const isRecord = path.length === (PATH_LENGTHS[path[0] ?? ""] ?? 2);
  if (isRecord || typeof value !== "object" || value === null) {
    return [[path.join("/"), path.reduceRight((inner, key) => ({ [key]: inner }), value)]];
  }
  return Object.entries(value).flatMap(([key, inner]) => byPath(inner, [...path, key]));
}

export function readRecords(input: unknown): Received {
  const { patch, passedOver } = readPatch(input);
  return passedOver ? { patch, unread: Object.fromEntries(byPath(passedOver)) } : { patch };
}

/** A record that has come again, or was purged, needs no keeping. */
export function unreadAfter(held: UnreadRecords, { patch, unread }: Received): UnreadRecords {
  if (isEmpty(held)) return unread ?? held;
  const arrived = new Map(byPath(patch));
  const isKept = (path: string) => !arrived.has(path) && !patch.gone?.[path.split("/")[1] ?? ""];
  return {
    ...Object.fromEntries(Object.entries(held).filter(([path]) => isKept(path))),
    ...unread,
  };
}

/** Takes in whatever an update of the app has made readable. */
export function readAgain(confirmed: FamilyData, unread: UnreadRecords) {
  return Object.values(unread)
    .map((record) => readPatch(record))
    .reduce(
      (held, { patch }) => ({
        confirmed: applyPatch(held.confirmed, patch),
        unread: unreadAfter(held.unread, { patch }),
      }),
      { confirmed, unread },
    );
}
