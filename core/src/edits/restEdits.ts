import type { FamilyData } from "../model/familyData";
import type { Rest, RestFields } from "../model/records";
import type { Day } from "../model/values";
import { dayBefore } from "../rules/days";
import { membersOf } from "../rules/members";
import { restEndOf, restsOf } from "../rules/rests";
import { restFieldsOf } from "../sync/restChanges";
import { together, type Undoable, undoable } from "./undoable";

export type NewRest = Omit<RestFields, "cancelled">;

export function editRest(
  rest: RestFields & { id: string },
  edit: Partial<Omit<RestFields, "memberId">>,
): Undoable {
  const set = { type: "rest.set", restId: rest.id } as const;
  const fields = restFieldsOf(rest);
  return undoable({ ...set, fields: { ...fields, ...edit } }, { ...set, fields });
}

export const addRest = (id: string, rest: NewRest): Undoable =>
  editRest({ id, ...rest, cancelled: true }, { cancelled: false });

export const removeRest = (rest: Rest): Undoable => editRest(rest, { cancelled: true });

/** "We are all away": one rest for each member. */
export const restEveryone = (
  data: FamilyData,
  rest: Omit<NewRest, "memberId">,
  newId: () => string,
): Undoable =>
  together(membersOf(data).map(({ id }) => addRest(newId(), { ...rest, memberId: id })));

/** Today becomes an ordinary day again, and the days already rested stay so. */
export function endRest(rest: Rest, today: Day): Undoable {
  if (rest.from >= today) return removeRest(rest);
  return editRest(rest, rest.repeatWeeks ? { until: dayBefore(today) } : { to: dayBefore(today) });
}

/** Ends, from today, every rest of a member that has begun. */
export function endRests(data: FamilyData, memberId: string, today: Day): Undoable {
  const begun = restsOf(data, memberId).filter(
    (rest) => rest.from <= today && today <= restEndOf(rest),
  );
  return together(begun.map((rest) => endRest(rest, today)));
}
