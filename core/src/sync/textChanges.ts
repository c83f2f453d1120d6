import type { Patch } from "../model/familyData";
import { type WeekReview, weekReviewId } from "../model/records";
import { mondayOf } from "../rules/days";
import { isAdult } from "../rules/members";
import { withGoal } from "./goalChanges";
import { authorOf, type Handlers, need, refuseIf } from "./guards";
import { lostTextsAfter, withoutText } from "./keptTexts";
import { beats } from "./lastWrite";

const withReview = (review: WeekReview): Patch => ({ reviews: { [review.id]: review } });

export const textChanges: Handlers<"review.write" | "text.dismiss"> = {
  "review.write": (data, change, actor) => {
    const { text, at, replaces } = change;
    const authorId = authorOf(data, change, actor);
    const weekStart = mondayOf(change.weekStart);
    const id = weekReviewId(weekStart, authorId);
    const held = data.reviews[id];
    if (!held) return withReview({ id, weekStart, authorId, text, updatedAt: at });
    // Anyone's phone may bring back a lost entry, but only its author changes one.
    if (authorId !== actor.member.id) {
      refuseIf(text !== held.text, "notYourWords");
      return {};
    }
    const hasWon = beats({ at, value: text }, { at: held.updatedAt, value: held.text });
    const lostTexts = lostTextsAfter(held.lostTexts, {
      held: { authorId, text: held.text, at: held.updatedAt },
      written: { authorId, text, at },
      hasWon,
      replaces,
    });
    return withReview({ ...held, lostTexts, ...(hasWon && { text, updatedAt: at }) });
  },

  "text.dismiss": (data, { about, writtenAt }, { member }) => {
    if ("goalId" in about) {
      refuseIf(!isAdult(member), "adultsOnly");
      const goal = need(data, data.goals, about.goalId);
      return withGoal({ ...goal, lostNotes: withoutText(goal.lostNotes, member.id, writtenAt) });
    }
    const review = data.reviews[weekReviewId(mondayOf(about.weekStart), member.id)];
    if (!review) return {};
    return withReview({
      ...review,
      lostTexts: withoutText(review.lostTexts, member.id, writtenAt),
    });
  },
};
