/**
 * Named pieces of text on AsyncStorage that change together or not at all.
 *
 * A commit writes each changed shard under a new key, `name@generation`, then raises the generation
 * in the head entry, and only then removes what it replaced. A reader takes each shard's latest
 * copy that the head vouches for, so a kill between any two writes leaves the old state or the new.
 */
import * as z from "zod";

/** The part of AsyncStorage that is used. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export const STORED_VERSION = 2;
const PREFIX = "trail/";
export const HEAD_KEY = `${PREFIX}head`;

const versionSchema = z.object({ version: z.number() });
const headSchema = versionSchema.extend({
  generation: z.int(),
  /** The sum of all shards' generations, which shows when one has gone missing. */
  checksum: z.int(),
  /** Shards that this commit deleted. Their keys may still be there. */
  dropped: z.array(z.string()),
});

export class StoreRefusal extends Error {
  constructor(readonly reason: "tooNew" | "elsewhere") {
    super(reason);
  }
}

export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? "");
  } catch {
    return undefined;
  }
}

const keyOf = (name: string, generation: number) => `${PREFIX}${name}@${generation}`;
const sumOf = (shards: Map<string, number>) => [...shards.values()].reduce((a, b) => a + b, 0);

/** What one head vouches for, and the keys that are left over beside it. */
interface Commit {
  head: string | null;
  generation: number;
  shards: Map<string, number>;
  leftovers: string[];
}

function findShards(keys: string[], upTo: number, dropped: Set<string>) {
  const shards = new Map<string, number>();
  const copies = keys.map((key) => {
    const at = key.lastIndexOf("@");
    const [name, generation] = [key.slice(PREFIX.length, at), Number(key.slice(at + 1))];
    if (generation <= upTo && generation > (shards.get(name) ?? 0) && !dropped.has(name)) {
      shards.set(name, generation);
    }
    return { key, name, generation };
  });
  const leftovers = copies.filter(({ name, generation }) => shards.get(name) !== generation);
  return { shards, leftovers: leftovers.map(({ key }) => key) };
}

/** Only reads, so it is safe to give up on and to try again. */
export async function openShards(storage: KeyValueStore) {
  const [allKeys, headText] = await Promise.all([storage.getAllKeys(), storage.getItem(HEAD_KEY)]);
  if (headText === null && allKeys.includes(HEAD_KEY)) throw new Error("The head was not read.");
  const stated = parseJson(headText);
  const version = versionSchema.safeParse(stated).data?.version ?? STORED_VERSION;
  if (version > STORED_VERSION) throw new StoreRefusal("tooNew");

  const head = headSchema.safeParse(stated).data;
  const keys = allKeys.filter((key) => key.startsWith(PREFIX) && key !== HEAD_KEY);
  // With a garbled head, the newest copies are the best guess that there is.
  const upTo = head?.generation ?? (headText === null ? 0 : Infinity);
  const found = findShards(keys, upTo, new Set(head?.dropped));
  const generation = head?.generation ?? Math.max(0, ...found.shards.values());

  const names = [...found.shards.keys()];
  const shardKeys = [...found.shards].map(([name, written]) => keyOf(name, written));
  const read = new Map(shardKeys.length ? await storage.multiGet(shardKeys) : []);
  return {
    texts: new Map(names.map((name, index) => [name, read.get(shardKeys[index] ?? "")])),
    version,
    intact: headText === null || head?.checksum === sumOf(found.shards),
    writer: new ShardWriter(storage, { head: headText, generation, ...found }),
  };
}

/** Its methods must not overlap. */
class ShardWriter {
  /** A commit whose head was sent to storage without a reply. It may have landed. */
  private unsure: Commit | null = null;

  constructor(
    private readonly storage: KeyValueStore,
    private last: Commit,
  ) {}

  /** Makes sure that the store is as this writer left it, and removes leftovers. */
  async tidy(): Promise<void> {
    const head = await this.storage.getItem(HEAD_KEY);
    if (head === this.unsure?.head) this.last = this.unsure;
    else if (head !== this.last.head) throw new StoreRefusal("elsewhere");
    this.unsure = null;
    await this.removeLeftovers();
  }

  /** Writes the given shards and deletes those given as null. After a failure, give them again. */
  async commit(changes: Map<string, string | null>): Promise<void> {
    await this.tidy();
    const generation = this.last.generation + 1;
    const shards = new Map(this.last.shards);
    const entries: [string, string][] = [];
    const replaced: string[] = [];
    const dropped: string[] = [];
    for (const [name, text] of changes) {
      const before = shards.get(name);
      if (before) replaced.push(keyOf(name, before));
      if (text !== null) {
        shards.set(name, generation);
        entries.push([keyOf(name, generation), text]);
      } else if (shards.delete(name)) dropped.push(name);
    }
    const checksum = sumOf(shards);
    const head = JSON.stringify({ version: STORED_VERSION, generation, checksum, dropped });

    this.last.leftovers = entries.map(([key]) => key);
    if (entries.length > 0) await this.storage.multiSet(entries);
    const next = { head, generation, shards, leftovers: replaced };
    this.unsure = next;
    await this.storage.setItem(HEAD_KEY, head);
    [this.last, this.unsure] = [next, null];
    // The commit stands whether or not this works, and the next one tries again.
    await this.removeLeftovers().catch(() => undefined);
  }

  /** Empties the store without writing to it, which works even when it is full. */
  async erase(): Promise<void> {
    await this.tidy();
    const leftovers = [...this.last.shards].map(([name, written]) => keyOf(name, written));
    const next = { head: null, generation: 0, shards: new Map(), leftovers };
    this.unsure = next;
    await this.storage.multiRemove([HEAD_KEY]);
    await this.tidy();
  }

  private async removeLeftovers(): Promise<void> {
    if (this.last.leftovers.length > 0) await this.storage.multiRemove(this.last.leftovers);
    this.last.leftovers = [];
  }
}
