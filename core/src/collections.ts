/** Orders by code unit, so that every phone sorts alike whatever its locale. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const oldestFirst = (
  a: { createdAt: number; id: string },
  b: { createdAt: number; id: string },
): number => a.createdAt - b.createdAt || compareText(a.id, b.id);

/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first item of each key, in their order. */
export function distinctBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => seen.size < seen.add(keyOf(item)).size);
}

export const isEmpty = (fields: object): boolean => Object.keys(fields).length === 0;

/** Never negative, unlike `%`. */
export const modulo = (value: number, size: number): number => ((value % size) + size) % size;

export function pick<Item, Key extends keyof Item>(
  item: Item,
  keys: readonly Key[],
): Pick<Item, Key> {
  const entries = keys.flatMap((key) => (item[key] === undefined ? [] : [[key, item[key]]]));
  return Object.fromEntries(entries) as Pick<Item, Key>;
}

/** For plain data. A missing value is the same as null. */
export const isSameValue = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export const mapValues = <Value, Result>(
  table: Record<string, Value>,
  change: (value: Value, key: string) => Result,
): Record<string, Result> =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, change(value, key)]));
