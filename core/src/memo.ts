/** Remembers a result for as long as the immutable object it was derived from is alive. */
export function memoByIdentity<Source extends object, Result>(
  derive: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    let result = results.get(source);
    if (result === undefined) results.set(source, (result = derive(source)));
    return result;
  };
}

export function memoByKey<Key, Result>(derive: (key: Key) => Result): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = derive(key)));
    return result;
  };
}

/** Remembers one result for each owner, until any of the other things it was derived from changes. */
export function memoBySources<Owner extends object, Result>() {
  const results = new WeakMap<Owner, { sources: unknown[]; result: Result }>();
  return (owner: Owner, sources: unknown[], derive: () => Result): Result => {
    let known = results.get(owner);
    if (!known || !isSameList(known.sources, sources)) {
      results.set(owner, (known = { sources, result: derive() }));
    }
    return known.result;
  };
}

function isSameList(a: unknown[], b: unknown[]): boolean {
  for (let index = 0; index < a.length; index++) if (a[index] !== b[index]) return false;
  return a.length === b.length;
}
