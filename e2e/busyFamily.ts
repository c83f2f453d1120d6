import {
  dayList,
  daysFrom,
  goalDraft,
  MEMBER_COLORS,
  shiftDay,
  stepDraft,
} from "@family-trail/core";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { TODAY } from "./support";

export const AVA = idOf("ava");

export const stepId = (title: string) => idOf(title.replace(/\W/g, ""));

const GOALS = {
  days: ["Calm days", KID, "independence"],
  books: ["First books", KID, "learning"],
  run: ["Run 5 km", TEEN, "health"],
  dog: ["Look after the dog", AVA, "responsibility"],
};

const STEPS = [
  ["days", KID, "07:00", "🛏️", "Make the bed"],
  ["days", KID, "07:05", "👕", "Get dressed"],
  ["days", KID, "07:20", "🥣", "Eat breakfast"],
  ["days", KID, "07:40", "🪥", "Morning teeth"],
  ["days", KID, "07:50", "🎒", "Pack the bag"],
  ["days", KID, "08:00", "👟", "Shoes on"],
  ["days", KID, "17:00", "🎹", "Piano"],
  ["goal", KID, "17:30", "🏊", "Swimming lesson"],
  ["days", KID, "18:00", "🍽️", "Lay the table"],
  ["days", KID, "18:30", "🧸", "Tidy up toys"],
  ["goal", KID, "18:45", "🛁", "Blow bubbles in the bath"],
  ["days", KID, "19:00", "🪥", "Brush teeth"],
  ["books", KID, "19:15", "📖", "Read together"],
  ["run", TEEN, "07:00", "🤸", "Stretch"],
  ["run", TEEN, "17:30", "🏃", "Easy run"],
  ["run", TEEN, "19:00", "📐", "Maths practice"],
  ["run", TEEN, null, "🧺", "Laundry"],
  ["dog", AVA, "07:30", "🐶", "Feed the dog"],
  ["dog", AVA, "16:00", "🦮", "Walk to the park"],
  ["dog", AVA, "18:30", "💧", "Fresh water"],
  ["days", ORGANIZER, "07:15", "🥪", "Pack lunches"],
  ["goal", ORGANIZER, "17:10", "🚗", "Drive to the pool"],
  ["books", GUARDIAN, "19:10", "📚", "Choose a book"],
  ["days", GUARDIAN, "20:00", "🧦", "Lay out clothes"],
];

/** Made up: a family of five with two months behind it. Today's morning is done. */
export function busyFamily() {
  const since = shiftDay(TODAY, -60);
  const family = new TestFamily(since);
  const ava = { displayName: "Ava", ageBand: "Kid", color: MEMBER_COLORS[4] };
  family.do({ type: "member.add", memberId: AVA, fields: ava });
  for (const [name, [title, childId, category]] of Object.entries(GOALS)) {
    family.do(goalDraft(idOf(name), { title, childId, category }));
  }
  for (const [goal, ownerId, timeOfDay, picture, title] of STEPS) {
    const isHabit = idOf(goal) !== GOAL && goal !== "books";
    family.do(
      stepDraft(
        { stepId: stepId(title), goalId: idOf(goal) },
        { title, picture, timeOfDay },
        { ownerId, firstDay: since, recurrence: "daily", targetCount: 90, keepGoing: isHabit },
      ),
    );
  }
  for (const day of daysFrom(since, TODAY)) {
    family.today = day;
    for (const row of dayList(family.data, day)) {
      const isDone = day < TODAY || (family.data.steps[row.stepId].timeOfDay ?? "~") < "12:00";
      if (isDone) family.tick(row.stepId, day, row.ownerId, { by: ORGANIZER });
    }
  }
  return family;
}
