import * as z from "zod/mini";
import { companionOf } from "../album/companions";
import { compareText, mapValues, pick } from "../collections";
import type { FamilyData } from "../model/familyData";
import { type Member, memberFieldsSchema, memberStyleSchema } from "../model/records";
import { ImportProblem } from "./importProblem";

export interface Importer {
  /** The adult who starts the family, by their id in the file. */
  memberId: string;
  consentId: string;
  newId(): string;
}

/** An id by itself, at the end of a review's id, or among the people of a packed month. */
const ID = /(^|[:,|])([a-z0-9]{16})(?=$|[,|])/g;

const OWN_FIELDS = [...z.keyof(memberFieldsSchema).options, ...z.keyof(memberStyleSchema).options];

function idSwapper({ family, members, goals, steps, rests }: FamilyData, newId: () => string) {
  // Ids break ties wherever records are sorted, so the new ones keep the order of the old.
  const oldIds = [family.id, ...[members, goals, steps, rests].flatMap(Object.keys)].sort(
    compareText,
  );
  const newIds = oldIds.map(() => newId()).sort(compareText);
  const swaps = new Map(oldIds.map((id, index) => [id, newIds[index]]));
  const inText = (text: string) =>
    text.replace(ID, (_whole, before: string, id: string) => before + (swaps.get(id) ?? id));

  function swap(value: unknown): unknown {
    if (typeof value === "string") return inText(value);
    if (typeof value !== "object" || value === null) return value;
    if (Array.isArray(value)) return value.map(swap);
    const entries = Object.entries(value).filter(([, each]) => each !== undefined);
    return Object.fromEntries(entries.map(([key, each]) => [inText(key), swap(each)]));
  }
  return <Value>(value: Value) => swap(value) as Value;
}

/**
 * The same family under new ids, in which only the importer has a sign-in, as its Organizer.
 * It pauses after each step, so that a server can answer others.
 */
export function* asNewFamily(old: FamilyData, { memberId, consentId, newId }: Importer) {
  const importer = old.members[memberId];
  if (importer?.ageBand !== "Adult" || importer.removedAt !== null) {
    throw new ImportProblem("not_an_adult", "memberId must name one of the file's adults.");
  }
  const swapped = idSwapper(old, newId);
  const withAccess = (member: Member): Member => ({
    ...member,
    role: member === importer ? "organizer" : member.ageBand === "Adult" ? "guardian" : "child",
    hasSignIn: member === importer,
    // The old ids seeded a default companion and each trail's country, which must not change.
    companion: member.companion ?? companionOf(old, member.id),
    stamps: pick(member.stamps, OWN_FIELDS),
  });
  const data = swapped<FamilyData>({
    ...old,
    family: { ...old.family, organizerId: memberId, consentId },
    members: mapValues(old.members, withAccess),
    goals: {},
    steps: {},
    history: {},
  });
  for (const [id, goal] of Object.entries(old.goals)) {
    data.goals[swapped(id)] = { ...swapped(goal), trailSeed: goal.trailSeed ?? id };
  }
  for (const [id, step] of Object.entries(old.steps)) {
    const months = old.history[id];
    data.steps[swapped(id)] = swapped(step);
    if (months) data.history[swapped(id)] = swapped(months);
    yield;
  }
  return data;
}
