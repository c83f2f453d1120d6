// Equal stamps go to the later arrival: changes held to the server's time can share one.
import type { Day } from "../model/values";

/** Writes each field unless it has a later edit. */
export function writeFields<Stamped extends { stamps: Record<string, number> }>(
  record: Stamped,
  fields: Partial<Stamped>,
  at: number,
): Stamped {
  const winners = Object.entries(fields).filter(
    ([field, value]) => value !== undefined && at >= (record.stamps[field] ?? 0),
  );
  return {
    ...record,
    ...Object.fromEntries(winners),
    stamps: { ...record.stamps, ...Object.fromEntries(winners.map(([field]) => [field, at])) },
  };
}

/**
 * A version holds from its day on, so it replaces older ones that start on or after that day, and
 * is itself void if a newer one starts on or before it. The order of arrival does not matter.
 */
export function writeVersion<Version extends { from: Day; at: number }>(
  versions: Version[],
  version: Version,
): Version[] {
  if (versions.some(({ from, at }) => from <= version.from && at > version.at)) return versions;
  return [
    ...versions.filter(({ from }) => from < version.from),
    version,
    ...versions.filter(({ from, at }) => from > version.from && at > version.at),
  ];
}
