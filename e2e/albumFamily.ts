import { goalDraft, LIMITS, stepDraft } from "@family-trail/core";
import { idOf, KID, type TestFamily } from "@family-trail/core/testing";
import { TODAY } from "./support";

/** As long as a title can be, and not to be read as HTML. */
export const AWKWARD_TITLE = `</title><img src=x> "Swim" & float 🏊 `
  .padEnd(LIMITS.title, "Wonderfully ")
  .trim();

const CHORES = [
  { title: "Brush teeth", picture: "🪥", timeOfDay: "07:15" },
  { title: "Pack the school bag for tomorrow", picture: "🎒", timeOfDay: "07:45" },
  { title: "Piano", picture: "🎹", timeOfDay: "16:00" },
  { title: "Lay the table", picture: "🍽️", timeOfDay: "18:00" },
  { title: "Read together", picture: "📖", timeOfDay: "19:15" },
  { title: "Water the plants", picture: "🪴" },
];
const RHYTHMS = [
  { recurrence: "daily" },
  { recurrence: "weekly", weekdays: [1, 2, 3, 4, 5] },
  { recurrence: "flexible", timesPerWeek: 3 },
  { recurrence: "weekly", weekdays: [3, 6] },
];

/** Gives Mia a made-up goal of many steps, all of them milestones. */
export function addBusyWeek(family: TestFamily, steps: number) {
  const goalId = idOf("busy");
  family.do(goalDraft(goalId, { title: AWKWARD_TITLE, childId: KID }));
  for (let n = 0; n < steps; n++) {
    const fields = {
      ...CHORES[n % CHORES.length],
      milestone: true,
      ...(n === 6 && { title: AWKWARD_TITLE }),
    };
    const plan = {
      ownerId: KID,
      firstDay: TODAY,
      targetCount: 1,
      keepGoing: true,
      ...RHYTHMS[n % RHYTHMS.length],
    };
    family.do(stepDraft({ stepId: idOf(`busy${n}x`), goalId }, fields, plan));
  }
}
