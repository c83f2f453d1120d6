import { describe, expect, it } from "vitest";
import {
  allTicks,
  currentPlan,
  daysFrom,
  inboxOf,
  familyDataSchema,
  goalProgress,
  goalsOf,
  listsFor,
  membersOf,
  rhythmOf,
  streakOf,
} from "../src";
import { benchFamily, demoFamily, trailsFamily } from "../src/sample";

const today = "2027-03-03";
const progressOf = (data) => goalsOf(data).map((goal) => goalProgress(data, goal.id));

describe("the demo family", () => {
  it("depends on its seed alone", () => {
    expect(demoFamily({ today, seed: 7 })).toEqual(demoFamily({ today, seed: 7 }));
    expect(demoFamily({ today, seed: 8 })).not.toEqual(demoFamily({ today, seed: 7 }));
  });

  it.each(daysFrom("2027-03-01", "2027-03-07"))("has something on every screen on %s", (day) => {
    const { data, cast } = demoFamily({ today: day });
    expect(familyDataSchema.parse(data)).toEqual(data);
    expect(progressOf(data).map(({ status }) => status)).toEqual(
      expect.arrayContaining(["active", "completed"]),
    );
    for (const child of [cast.kid, cast.teen]) {
      expect(listsFor(data, child, day).today.some((row) => !row.tick)).toBe(true);
      expect(inboxOf(data, data.members[child]).length).toBeGreaterThan(0);
      expect(streakOf(data, child, day)).toBeGreaterThanOrEqual(3);
    }
    expect(Object.keys(data.reviews).length).toBeGreaterThan(0);
  });
});

describe("the bench families", () => {
  it.each([
    ["small", 50, 500, 11],
    ["large", 200, 50_000, 1096],
  ])("%s has %i steps, %i completions and a streak of %i", (size, steps, completions, streak) => {
    const data = benchFamily(size, { today });
    const members = membersOf(data);
    expect(members).toHaveLength(6);
    expect(Object.keys(data.steps)).toHaveLength(steps);
    expect(allTicks(data)).toHaveLength(completions);
    expect(streakOf(data, members.find((m) => m.displayName === "Mia").id, today)).toBe(streak);
  });

  it("small has its 500 completions on every day of a month, from steps of every rhythm", () => {
    const families = daysFrom("2027-03-01", "2027-03-31").map((day) =>
      benchFamily("small", { today: day }),
    );
    expect(new Set(families.map((data) => allTicks(data).length))).toEqual(new Set([500]));
    const plans = Object.values(families[0].steps).map(currentPlan);
    expect(new Set(plans.map((plan) => rhythmOf(plan).kind)).size).toBe(5);
    expect(plans.filter((plan) => plan.turns)).toHaveLength(6);
    expect(Object.values(families[0].rests)).toMatchObject([{ repeatWeeks: 2 }]);
  });

  it("has a long and a short trail, both half walked", () => {
    expect(progressOf(trailsFamily({ today }))).toMatchObject([
      { done: 450, total: 900 },
      { done: 15, total: 30 },
    ]);
  });
});
