const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

function share(before: unknown, after: unknown): unknown {
  if (before === after || !isRecord(before) || !isRecord(after)) return after;
  if (Array.isArray(before) !== Array.isArray(after)) return after;
  const keys = Object.keys(after);
  let isSame = keys.length === Object.keys(before).length;
  let shared = after;
  for (const key of keys) {
    const was = before[key];
    const is = after[key];
    if (was === is && was !== undefined) continue;
    const value = share(was, is);
    isSame &&= key in before && value === was;
    if (value === is) continue;
    if (shared === after) shared = Object.assign(Array.isArray(after) ? [] : {}, after);
    shared[key] = value;
  }
  return isSame ? before : shared;
}

/**
 * The JSON value `after`, in which each part that equals its place in `before` is that same object.
 * Rules and rows cache on identity, so what did not really change is not worked out again.
 */
export const keepIdentities = <Value>(before: Value | null, after: Value): Value =>
  share(before, after) as Value;
