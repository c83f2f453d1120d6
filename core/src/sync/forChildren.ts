import { mapValues } from "../collections";
import type { Patch } from "../model/familyData";
import type { Goal } from "../model/records";

const withoutNotes = ({ notesBy, lostNotes, ...goal }: Goal): Goal => ({ ...goal, notes: null });

/** The records as a child's phone may hold them: a goal's notes are for adults. */
export const forChildren = <Records extends Patch>(records: Records): Records =>
  records.goals ? { ...records, goals: mapValues(records.goals, withoutNotes) } : records;
