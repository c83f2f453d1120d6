import { openDisk } from "@/src/services/storage/disk";
import type { KeyValueStore } from "@/src/services/storage/shardStore";
import type { Prefs } from "@/src/store/prefsSlice";

export type Operation = "read" | "write" | "remove";

/** Runs before each operation on one key, and may delay it, fail it or never let it happen. */
export type Obstacle = (operation: Operation, key: string, value?: string) => void | Promise<void>;

/** AsyncStorage on a map. As in a browser, an operation on several keys is not atomic. */
export function memoryStorage(entries: Map<string, string>, before?: Obstacle): KeyValueStore {
  async function getItem(key: string) {
    await before?.("read", key);
    return entries.get(key) ?? null;
  }
  async function setItem(key: string, value: string) {
    await before?.("write", key, value);
    entries.set(key, value);
  }
  return {
    getItem,
    setItem,
    getAllKeys: async () => [...entries.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),
    async multiSet(pairs) {
      for (const [key, value] of pairs) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await before?.("remove", key);
        entries.delete(key);
      }
    },
  };
}

/** The storage entries of a phone that has saved these preferences and nothing else. */
export async function storedPrefs(prefs: Partial<Prefs>): Promise<[string, string][]> {
  const entries = new Map<string, string>();
  const disk = await openDisk(memoryStorage(entries));
  await disk.save({ ...disk.state, prefs: { ...disk.state.prefs, ...prefs } });
  return [...entries];
}
