import { describe, expect, it } from "vitest";
import { logOf, type Plan } from "../src";
import { expectedLastDay } from "../src/rules/forecast";
import { KID, TestFamily } from "./support";

const MONDAY = "2027-03-01";
const lessons: Plan = {
  ownerId: KID,
  recurrence: "weekly",
  weekdays: [1, 4],
  targetCount: 8,
  keepGoing: false,
  firstDay: MONDAY,
};

describe("the expected last day", () => {
  it("counts matching days from the first day, or from today once that has passed", () => {
    expect(expectedLastDay(lessons, "2027-02-01")).toBe("2027-03-25");
    expect(expectedLastDay(lessons, "2027-03-02")).toBe("2027-03-29");
  });

  it("does not move when today's occurrence is ticked", () => {
    const family = new TestFamily(MONDAY);
    const stepId = family.addStep("Lesson", lessons);
    family.tick(stepId);
    expect(expectedLastDay(lessons, MONDAY, logOf(family.data, stepId))).toBe("2027-03-25");
  });

  it("is absent for a plan that is finished or never recurs", () => {
    expect(expectedLastDay(lessons, MONDAY, { count: 8, isTicked: () => false })).toBeNull();
    expect(expectedLastDay({ ...lessons, weekdays: [] }, MONDAY)).toBeNull();
    expect(expectedLastDay({ ...lessons, recurrence: "once" }, MONDAY)).toBeNull();
  });
});
