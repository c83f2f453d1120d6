import { type FamilyData, type Patch, TABLES } from "../model/familyData";

function mergeHistory(history: FamilyData["history"], changed: FamilyData["history"]) {
  let merged = history;
  for (const [stepId, pages] of Object.entries(changed)) {
    const known = history[stepId];
    // An acknowledgement repeats what the phone already shows; keeping identity saves a render.
    if (known && Object.entries(pages).every(([month, page]) => known[month] === page)) continue;
    if (merged === history) merged = { ...history };
    merged[stepId] = { ...known, ...pages };
  }
  return merged;
}

/** Takes a patch into family data, or into an earlier patch. Untouched tables keep their identity. */
export function applyPatch<Data extends Patch | FamilyData>(data: Data, patch: Patch): Data {
  const { family, history, ...tables } = patch;
  const next: Data = { ...data };
  if (family) next.family = family;
  if (history) next.history = mergeHistory(data.history ?? {}, history);
  for (const table of [...TABLES, "gone"] as const) {
    if (table !== "history" && tables[table]) {
      Object.assign(next, { [table]: { ...data[table], ...tables[table] } });
    }
  }
  if (patch.gone) {
    for (const table of TABLES) {
      const records = Object.entries(next[table] ?? {});
      const kept = records.filter(([id]) => !patch.gone?.[id]);
      if (kept.length < records.length) Object.assign(next, { [table]: Object.fromEntries(kept) });
    }
  }
  return next;
}
