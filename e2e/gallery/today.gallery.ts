import { dayList, goalDraft, momentOf, stepDraft, untickDraft } from "@family-trail/core";
import { busyFamily } from "@family-trail/core/sample";
import { idOf } from "@family-trail/core/testing";
import { choice, fromMenu, goToDay, row } from "../dailySteps";
import { test, TODAY } from "../support";
import { button } from "../support/accountSteps";
import { setTextSize, shoot } from "./shoot";

test.use({ startsAt: momentOf(TODAY, "18:00") });

const { data, cast } = busyFamily({ today: TODAY });

const stepId = (title: string) => Object.values(data.steps).find((step) => step.title === title).id;

/** Leo has done all his practice for a goal that waits for Sam, and forgot to tick yesterday. */
function looseEnds() {
  const [goalId, knots, trip] = ["camping", "knots", "trip"].map(idOf);
  const firstDay = "2027-03-01";
  return [
    goalDraft(goalId, { title: "Go camping", childId: cast.leo, category: "independence" }),
    stepDraft(
      { goalId, stepId: knots },
      { title: "Tie a knot", picture: "🪢" },
      { ownerId: cast.leo, firstDay, recurrence: "daily" },
    ),
    stepDraft(
      { goalId, stepId: trip },
      { title: "Book a pitch", picture: "⛺" },
      { ownerId: cast.sam, firstDay },
    ),
    { type: "tick.set", stepId: knots, date: firstDay, memberId: cast.leo },
    ...dayList(data, "2027-03-02").flatMap((each) =>
      each.ownerId === cast.leo ? untickDraft(data, each) : [],
    ),
  ];
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`Today, ${colorScheme}`, async ({ seed }) => {
    const family = await seed(data);
    await family.send(cast.sam, ...looseEnds());
    const page = await family.open(cast.sam, { colorScheme });
    const as = (name: string, phone = page) => shoot(phone, `today-${name}-${colorScheme}`);
    await choice(page, "Mia").waitFor();
    await as("everyone");
    await choice(page, "Mia").click();
    await as("evening");
    await button(page, "All done, Evening").click();
    await as("all-done");
    await button(page, "Undo").click();
    await button(page, "Options for Swimming lesson").click();
    await as("row-menu");
    await button(page, /^Move/).click();
    await as("move");
    await button(page, "Tomorrow").click();
    await button(page, /^Later/).scrollIntoViewIfNeeded();
    await as("below-the-day");
    await choice(page, "Sam").click();
    await as("awaited");
    await button(page, "Add a step").click();
    await as("quick-add");
    await button(page, "Close").click();
    await choice(page, "Leo").click();
    await as("one-more");
    await button(page, "Rest days").click();
    await as("rest-days");
    await button(page, /^Change/).click();
    await as("repeating-rest");
    await button(page, "Close").click();
    await goToDay(page, "Tuesday 2 March");
    await as("forgotten-day");
    await choice(page, "Friday 5 March").click();
    await as("resting");
    const teen = await family.open(cast.ava, { colorScheme });
    await row(teen, "Easy run").click();
    await as("teen", teen);
    await button(page, "Back to today").click();
    await page.setViewportSize({ width: 844, height: 390 });
    await as("on-its-side");
  });
}

for (const textSize of [100, 200]) {
  test(`Today at 320 px and ${textSize}% text`, async ({ seed }) => {
    const family = await seed(data);
    const title =
      "Swimming lesson at the big pool, with the new goggles and a warm towel from Nana";
    await family.send(
      cast.sam,
      { type: "step.edit", stepId: stepId("Swimming lesson"), fields: { title } },
      { type: "occurrence.hand", stepId: stepId("Lay the table"), date: TODAY, toId: cast.mia },
      { type: "member.edit", memberId: cast.leo, fields: { displayName: "ليلى" } },
      { type: "member.edit", memberId: cast.ava, fields: { displayName: "श्रेया" } },
    );
    const page = await family.open(cast.sam, { viewport: { width: 320, height: 640 } });
    await setTextSize(page, textSize);
    const as = (name: string) => shoot(page, `today-small-${name}-${textSize}`);
    await choice(page, "Mia").waitFor();
    await as("everyone");
    await choice(page, "Mia").click();
    await row(page, "Lay the table").scrollIntoViewIfNeeded();
    await as("evening");
    await fromMenu(page, title.slice(0, 80), "Move");
    await as("move");
    await button(page, "Tomorrow").click();
    await goToDay(page, "Tuesday 2 March");
    await as("toast");
  });
}
