import { describe, expect, it } from "vitest";
import {
  cheerKey,
  comingDays,
  inboxOf,
  recentCheerKeys,
  reviewsByWeek,
  untickDraft,
  weekSummary,
  weekToReview,
} from "../src";
import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "./support";

const cheer = (family, stepId, date, toId, by, at = Date.parse(`${family.today}T12:00`)) =>
  family.do({ type: "cheer.send", stepId, date, toId, emoji: "👏" }, { by, at });

describe("a week's summary", () => {
  it("counts Monday to Sunday, a day once, and a once step in the week it was ticked", () => {
    const family = new TestFamily("2027-02-22");
    const daily = family.addStep("Read");
    const once = family.addStep(
      "Float",
      { recurrence: "once" },
      { dueDate: "2027-02-23", milestone: true },
    );
    family.today = "2027-03-03";
    family.tick(once, "2027-02-23");
    family.today = "2027-03-08";
    for (const day of ["02-28", "03-01", "03-01", "03-07", "03-08"])
      family.tick(daily, `2027-${day}`);
    family.tick(daily, "2027-03-02", TEEN);
    cheer(family, once, "2027-02-23", KID, GUARDIAN);

    const [kid, teen, organizer] = weekSummary(family.data, "2027-03-04");
    expect(kid).toMatchObject({ completed: 3, byDay: [1, 0, 1, 0, 0, 0, 1], cheers: 1 });
    expect(kid.steps.map(({ step, count }) => [step.title, count])).toEqual([
      ["Float", 1],
      ["Read", 2],
    ]);
    expect([teen.completed, organizer.completed]).toEqual([1, 0]);
    expect(weekSummary(family.data, "2027-02-22")[0].completed).toBe(1);
  });

  it("is of the last whole week until the next Monday", () => {
    expect(["2027-03-06", "2027-03-07", "2027-03-08"].map(weekToReview)).toEqual([
      "2027-02-22",
      "2027-02-22",
      "2027-03-01",
    ]);
  });

  it("lists entries by week, newest first, without emptied ones", () => {
    const family = new TestFamily();
    const write = (weekStart, text, by) =>
      family.do({ type: "review.write", weekStart, text }, { by });
    write("2027-02-15", "Snow", ORGANIZER);
    write("2027-02-22", "Swam", ORGANIZER);
    write("2027-02-22", "Baked", TEEN);
    write("2027-02-08", "", GUARDIAN);
    expect(
      reviewsByWeek(family.data.reviews).map((w) => [w.weekStart, ...w.entries.map((e) => e.text)]),
    ).toEqual([
      ["2027-02-22", "Swam", "Baked"],
      ["2027-02-15", "Snow"],
    ]);
  });
});

it("looks ahead from tomorrow for seven days, past what is already ticked", () => {
  const family = new TestFamily();
  const stepId = family.addStep("Swim", { recurrence: "weekly", weekdays: [1, 2, 4] });
  family.tick(stepId, "2027-03-04");
  expect(comingDays(family.data, "2027-03-01").map(({ day }) => day)).toEqual([
    "2027-03-02",
    "2027-03-08",
  ]);
});

describe("the inbox", () => {
  it("holds one's own cheers and, for adults, those of children without a sign-in", () => {
    const family = new TestFamily();
    for (const ownerId of [KID, TEEN, ORGANIZER]) {
      const stepId = family.addStep(`For ${ownerId}`, { ownerId });
      cheer(family.tick(stepId, family.today, ownerId), stepId, family.today, ownerId, GUARDIAN);
    }
    const recipients = (id) => inboxOf(family.data, family.data.members[id]).map((c) => c.toId);
    expect(recipients(ORGANIZER)).toEqual([KID, ORGANIZER]);
    expect(recipients(TEEN)).toEqual([TEEN]);
    expect(recipients(KID)).toEqual([KID]);
  });

  it("counts as new what others sent lately, also on an old once step, while it is ticked", () => {
    const family = new TestFamily();
    const stepId = family.addStep("Float", { recurrence: "once" }, { dueDate: "2026-10-01" });
    cheer(family.tick(stepId, "2026-10-01"), stepId, "2026-10-01", KID, GUARDIAN);
    const keys = (id, day = family.today) =>
      recentCheerKeys(family.data, family.data.members[id], day);
    const key = cheerKey({ stepId, date: "2026-10-01", toId: KID, fromId: GUARDIAN });
    expect([keys(KID), keys(ORGANIZER), keys(GUARDIAN)]).toEqual([[key], [key], []]);
    expect([keys(KID, "2027-03-15"), keys(KID, "2027-03-16")]).toEqual([[key], []]);
    family.do(untickDraft(family.data, { stepId, date: "2026-10-01" }));
    expect(keys(KID)).toEqual([]);
  });
});
