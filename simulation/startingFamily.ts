import {
  dayAfter,
  dayList,
  type FamilyData,
  goalDraft,
  MEMBER_COLORS,
  momentOf,
  newMember,
  stepDraft,
  tickDraft,
} from "@family-trail/core";
import { GUARDIAN, idOf, KID, TEEN, TestFamily } from "@family-trail/core/testing";
import { FIRST_DAY } from "./world";

/** These two can be removed and purged. Both have laid stones on the kid's trail. */
export const [SIBLING, GRANDPARENT] = [idOf("sibling"), idOf("grandparent")];

/** A made-up family after a few good days, so that there are stones and streaks to lose. */
export function startingFamily(): FamilyData {
  const family = new TestFamily("2027-02-24");
  const color = MEMBER_COLORS[5];
  const grandparent = newMember(GRANDPARENT, { displayName: "Jo", ageBand: "Adult", color }, 4);
  const members = {
    ...family.data.members,
    [GRANDPARENT]: { ...grandparent, hasSignIn: true },
    [SIBLING]: newMember(SIBLING, { displayName: "Ava", ageBand: "Kid", color }, 5),
  };
  family.data = { ...family.data, members };

  family.addStep("Swim");
  family.addStep("Read", { ownerId: TEEN });
  family.addStep("Drive", { ownerId: GRANDPARENT, recurrence: "weekly", weekdays: [1, 3, 6] });
  family.addStep("Dishes", { turns: [KID, SIBLING, TEEN, GUARDIAN] });
  family.addStep("Book", { ownerId: TEEN, recurrence: "once" }, { dueDate: FIRST_DAY });
  const ids = { goalId: idOf("cycling"), stepId: idOf("ride") };
  const plan = { ownerId: SIBLING, recurrence: "daily" as const, every: 2, firstDay: family.today };
  family.do(goalDraft(ids.goalId, { title: "Ride a bike", childId: SIBLING }));
  family.do(stepDraft(ids, { title: "Ride" }, plan));

  for (; family.today < FIRST_DAY; family.today = dayAfter(family.today)) {
    family.advanceTo(momentOf(family.today).getTime());
    for (const row of dayList(family.data, family.today)) family.do(tickDraft(row, family.today));
  }
  return family.data;
}
