import { groupBy } from "@family-trail/core";
import * as z from "zod";
import { parseJson } from "./shardStore";

export type Records = Record<string, unknown>;

/** The stored state as flat maps by name. Each map is cut into shards named `section/group`. */
export type Sections = Map<string, Records>;

const NO_RECORDS: Records = {};
const BUCKETS = 32;

function bucketOf(id: string): string {
  let hash = 0;
  for (let index = 0; index < id.length; index++)
    hash = (hash * 33 + id.charCodeAt(index)) % 65_521;
  return String(hash % BUCKETS);
}

/** Records that change together share a shard, and no shard grows with the years. */
function groupOf(section: string, key: string): string {
  const [owner, kind = owner] = section.split("/");
  switch (kind) {
    case "history":
      return key.slice(0, 4);
    case "goals":
    case "steps":
    case "rests":
    case "reviews":
    case "gone":
      return bucketOf(key);
    case "prefs":
    case "photos":
    case "queue":
    case "parked":
      return key;
    default:
      return "all";
  }
}

/** The shards that differ, found by identity. An emptied shard is given as null. */
export function changedShards(before: Sections, after: Sections): Map<string, string | null> {
  const changes = new Map<string, string | null>();
  for (const section of new Set([...before.keys(), ...after.keys()])) {
    const [old, now] = [before.get(section) ?? NO_RECORDS, after.get(section) ?? NO_RECORDS];
    if (old === now) continue;
    const changed = Object.keys({ ...old, ...now }).filter((key) => old[key] !== now[key]);
    if (changed.length === 0) continue;
    const groups = groupBy(Object.entries(now), ([key]) => groupOf(section, key));
    for (const group of new Set(changed.map((key) => groupOf(section, key)))) {
      const entries = groups.get(group);
      const text = entries ? JSON.stringify(Object.fromEntries(entries)) : null;
      changes.set(`${section}/${group}`, text);
    }
  }
  return changes;
}

/** Takes any object for the given type, without walking it. */
export const trusted = <Value>() =>
  z.custom<Value>((value) => typeof value === "object" && value !== null);

const shardSchema = trusted<Records>();

/** Puts shards back together. `garbled` names those that could not be read. */
export function joinShards(texts: Map<string, string | null | undefined>) {
  const sections: Sections = new Map();
  const garbled: string[] = [];
  for (const [name, text] of texts) {
    const records = shardSchema.safeParse(parseJson(text)).data;
    const section = name.slice(0, name.lastIndexOf("/"));
    const known = sections.get(section);
    if (!records) garbled.push(name);
    else if (known) Object.assign(known, records);
    else sections.set(section, records);
  }
  return { sections, garbled };
}
