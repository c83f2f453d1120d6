import { oldestFirst } from "../collections";
import { memoByIdentity } from "../memo";
import type { FamilyData } from "../model/familyData";
import { isAdult } from "../rules/members";
import { seededDice } from "../trail/random";

/** Defaults are picked by place in this list, so changing it changes who walks with whom. */
export const COMPANIONS = [
  "fox",
  "penguin",
  "rabbit",
  "bear",
  "cat",
  "dog",
  "owl",
  "hedgehog",
  "frog",
  "panda",
  "elephant",
  "dragon",
] as const;
export type CompanionId = (typeof COMPANIONS)[number];

/** Each id seeds its own, and gives way only to an elder's, so a new sibling changes nobody's. */
const defaultCompanions = memoByIdentity((members: FamilyData["members"]) => {
  const inTurn = Object.values(members).sort(
    (a, b) => Number(isAdult(a)) - Number(isAdult(b)) || oldestFirst(a, b),
  );
  const given = new Map<string, CompanionId | undefined>();
  for (const { id } of inTurn) {
    const start = Math.floor(seededDice(id)(0, COMPANIONS.length));
    const wishes = [...COMPANIONS.slice(start), ...COMPANIONS.slice(0, start)];
    const taken = [...given.values()];
    given.set(id, wishes.find((wish) => !taken.includes(wish)) ?? wishes[0]);
  }
  return given;
});

/** A choice that only a newer app knows falls back to the default. */
export function companionOf(data: FamilyData, memberId: string): CompanionId {
  const chosen = COMPANIONS.find((companion) => companion === data.members[memberId]?.companion);
  return chosen ?? defaultCompanions(data.members).get(memberId) ?? COMPANIONS[0];
}
