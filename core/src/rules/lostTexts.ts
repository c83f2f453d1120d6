import type { ChangeOf } from "../model/changes";
import type { FamilyData } from "../model/familyData";
import type { LostText } from "../model/records";
import { isAdult } from "./members";

export interface OfferedText extends LostText {
  about: ChangeOf<"text.dismiss">["about"];
}

/** A member's notes and reviews that lost to a write which had not seen them, oldest first. */
export function lostTextsOf(data: FamilyData, memberId: string): OfferedText[] {
  const member = data.members[memberId];
  const goals = member && isAdult(member) ? Object.values(data.goals) : [];
  const notes = goals.flatMap(({ id: goalId, lostNotes = [], deletedOn }) =>
    deletedOn ? [] : lostNotes.map((lost) => ({ ...lost, about: { goalId } })),
  );
  const reviews = Object.values(data.reviews).flatMap(({ weekStart, lostTexts = [] }) =>
    lostTexts.map((lost) => ({ ...lost, about: { weekStart } })),
  );
  return [...notes, ...reviews]
    .filter(({ authorId }) => (authorId ?? memberId) === memberId)
    .sort((a, b) => a.at - b.at);
}
