import { mapValues } from "../collections";
import type { Patch } from "../model/familyData";
import type { Goal, Member } from "../model/records";
import { isAdult } from "../rules/members";

const withoutNotes = ({ notesBy, lostNotes, ...goal }: Goal): Goal => ({ ...goal, notes: null });

/** The records as a child's phone may hold them: a goal's notes are for adults. */
export const forChildren = <Records extends Patch>(records: Records): Records =>
  records.goals ? { ...records, goals: mapValues(records.goals, withoutNotes) } : records;

/** The records as one member's phone may hold them. */
export const visibleTo = (member: Member | undefined, records: Patch): Patch =>
  member && isAdult(member) ? records : forChildren(records);
