import type { Day } from "../model/values";

export interface Write {
  at: number;
  value: unknown;
}

const textOf = (value: unknown) =>
  value === null || value === undefined ? "" : JSON.stringify(value);

/**
 * Whether a write takes the place of another. Equal stamps go by the values, which every replica
 * sees alike whatever their order of arrival. The longer wins, so that fewer words are lost.
 */
export function beats(write: Write, held: Write): boolean {
  if (write.at !== held.at) return write.at > held.at;
  const [text, heldText] = [textOf(write.value), textOf(held.value)];
  return text.length === heldText.length ? text > heldText : text.length > heldText.length;
}

export type Stamps = Record<string, number>;

/** The fields that beat what is held, and the stamps once they are written. */
export function winningFields<Fields extends object>(
  held: Fields,
  stamps: Stamps,
  fields: Partial<Fields>,
  at: number,
): { winners: Partial<Fields>; stamps: Stamps } {
  const result = { winners: {} as Partial<Fields>, stamps: { ...stamps } };
  for (const field in fields) {
    const value = fields[field];
    if (value === undefined) continue;
    if (!beats({ at, value }, { at: stamps[field] ?? -1, value: held[field] })) continue;
    result.winners[field] = value;
    result.stamps[field] = at;
  }
  return result;
}

/** Writes each field unless it has a later edit. */
export function writeFields<Stamped extends { stamps: Stamps }>(
  record: Stamped,
  fields: Partial<Stamped>,
  at: number,
): Stamped {
  const { winners, stamps } = winningFields(record, record.stamps, fields, at);
  return { ...record, ...winners, stamps };
}

export interface Dated {
  from: Day;
  at: number;
}

const writeOf = ({ from, at, ...value }: Dated): Write => ({ at, value });

/** Whether a version is void, because one that it does not beat starts on or before its day. */
export const isOverruled = (versions: Dated[], version: Dated): boolean =>
  versions.some((held) => held.from <= version.from && !beats(writeOf(version), writeOf(held)));

/**
 * A version holds from its day on, so it replaces older ones that start on or after that day. The
 * order of arrival does not matter.
 */
export function writeVersion<Version extends Dated>(
  versions: Version[] | undefined = [],
  version: Version,
): Version[] {
  if (isOverruled(versions, version)) return versions;
  return [
    ...versions.filter(({ from }) => from < version.from),
    version,
    ...versions.filter((held) => held.from > version.from && !isOverruled([version], held)),
  ];
}
