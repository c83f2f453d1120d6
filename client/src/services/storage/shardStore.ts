/**
 * Named pieces of text on AsyncStorage that change together or not at all.
 *
 * A commit writes each changed shard under a new key, `name@generation`, then raises the generation
 * in the head entry, and only then removes what it replaced. A reader takes each shard's latest
 * copy that the head vouches for, so a kill between any two writes leaves the old state or the new.
 */
import * as z from "zod/mini";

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
const headSchema = z.extend(versionSchema, {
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

/** One head, and the keys that are left over beside it. */
interface Commit {
  head: string | null;
  generation: number;
  checksum: number;
  leftovers: string[];
}

/** Each shard's new text, or null for one that is deleted. */
type Changes = Map<string, string | null>;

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
  const { shards, leftovers } = findShards(keys, upTo, new Set(head?.dropped));
  const generation = head?.generation ?? Math.max(0, ...shards.values());
  const checksum = sumOf(shards);

  const names = [...shards.keys()];
  const shardKeys = [...shards].map(([name, written]) => keyOf(name, written));
  const read = new Map(shardKeys.length ? await storage.multiGet(shardKeys) : []);
  return {
    texts: new Map(names.map((name, index) => [name, read.get(shardKeys[index] ?? "")])),
    version,
    intact: headText === null || head?.checksum === checksum,
    writer: new ShardWriter(storage, shards, { head: headText, generation, checksum, leftovers }),
  };
}

/** Its methods must not overlap. */
class ShardWriter {
  /** A commit whose head was sent to storage without a reply. It may have landed. */
  private unsure: { commit: Commit; changes: Changes } | null = null;

  constructor(
    private readonly storage: KeyValueStore,
    /** The generation of each shard that the last head vouches for. */
    private readonly shards: Map<string, number>,
    private last: Commit,
  ) {}

  /** Makes sure that the store is as this writer left it, and removes leftovers. */
  async tidy(): Promise<void> {
    const head = await this.storage.getItem(HEAD_KEY);
    if (head === this.unsure?.commit.head) this.noteLanded();
    else if (head !== this.last.head) throw new StoreRefusal("elsewhere");
    this.unsure = null;
    await this.removeLeftovers();
  }

  /** Writes the given shards and deletes those given as null. After a failure, give them again. */
  async commit(changes: Changes): Promise<void> {
    await this.tidy();
    const generation = this.last.generation + 1;
    let { checksum } = this.last;
    const entries: [string, string][] = [];
    const replaced: string[] = [];
    const dropped: string[] = [];
    for (const [name, text] of changes) {
      const before = this.shards.get(name) ?? 0;
      if (before) replaced.push(keyOf(name, before));
      if (text !== null) entries.push([keyOf(name, generation), text]);
      else if (before) dropped.push(name);
      checksum += (text === null ? 0 : generation) - before;
    }
    const head = JSON.stringify({ version: STORED_VERSION, generation, checksum, dropped });

    this.last.leftovers = entries.map(([key]) => key);
    if (entries.length > 0) await this.storage.multiSet(entries);
    this.unsure = { commit: { head, generation, checksum, leftovers: replaced }, changes };
    await this.storage.setItem(HEAD_KEY, head);
    this.noteLanded();
    // The commit stands whether or not this works, and the next one tries again.
    await this.removeLeftovers().catch(() => undefined);
  }

  /** Empties the store without writing to it, which works even when it is full. */
  async erase(): Promise<void> {
    await this.tidy();
    const leftovers = [...this.shards].map(([name, written]) => keyOf(name, written));
    const changes = new Map([...this.shards.keys()].map((name) => [name, null]));
    this.unsure = { commit: { head: null, generation: 0, checksum: 0, leftovers }, changes };
    await this.storage.multiRemove([HEAD_KEY]);
    await this.tidy();
  }

  private noteLanded(): void {
    if (!this.unsure) return;
    const { commit, changes } = this.unsure;
    for (const [name, text] of changes) {
      if (text === null) this.shards.delete(name);
      else this.shards.set(name, commit.generation);
    }
    [this.last, this.unsure] = [commit, null];
  }

  private async removeLeftovers(): Promise<void> {
    if (this.last.leftovers.length > 0) await this.storage.multiRemove(this.last.leftovers);
    this.last.leftovers = [];
  }
}
