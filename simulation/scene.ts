import { type ChangeDraft, type FamilyData, logOf, shiftDay } from "@family-trail/core";
import { KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { signedInPhone } from "./simulatedPhone";
import { createWorld, FIRST_DAY, type WorldOptions } from "./world";

export const tickOf = (stepId: string, daysAgo = 0, memberId = KID): ChangeDraft => ({
  type: "tick.set",
  stepId,
  date: shiftDay(FIRST_DAY, -daysAgo),
  memberId,
});

export const countTicks = (data: FamilyData, stepId: string): number => logOf(data, stepId).count;

/** For scripted tests: a calm world, a step each for the kid and the teen, and the Organizer's phone. */
export async function scene(options?: WorldOptions) {
  const family = new TestFamily("2027-02-01");
  const [swim, read] = [family.addStep("Swim"), family.addStep("Read", { ownerId: TEEN })];
  const world = await createWorld(family.data, options);
  const phone = await signedInPhone(world, ORGANIZER);
  return { world, phone, swim, read, pass: (ms = 2000) => world.timeline.pass(ms) };
}
