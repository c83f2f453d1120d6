import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { planOn, shiftDay } from "../src";
import {
  buildCrashReport,
  crashReportSchema,
  memberDrafts,
  reassignDrafts,
  recordsOf,
  stepsLeftBy,
} from "../src/accounts";
import { exportJsonOf, familyExportSchema } from "../src/export";
import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "./support";

describe("a crash report", () => {
  const context = {
    source: "render",
    platform: "android",
    appVersion: "1.2.0",
    systemVersion: "35",
  } as const;
  const errorWith = (message: string, frames: string) =>
    Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${frames}` });

  test.each([
    ["Hermes", "    at tick (address at index.android.bundle:1:4821)"],
    ["Hermes on iOS", "    at tick (address at /private/App.app/main.jsbundle:1:4821)"],
    ["V8", "    at tick (https://trail.example/_expo/static/js/web/index-ab86.js:1:4821)"],
    ["JavaScriptCore", "tick@https://trail.example/_expo/static/js/web/index-ab86.js:1:4821"],
  ])("keeps the positions from a stack of %s", (_engine, frame) => {
    expect(buildCrashReport(errorWith("Mia", frame), context)).toEqual({
      ...context,
      errorType: "TypeError",
      frames: [{ line: 1, column: 4821 }],
    });
  });

  test("does not depend on the message, even one that looks like a frame", () => {
    const frame = "    at tick (index.js:3:7)";
    const plain = buildCrashReport(errorWith("x", frame), context);
    const lines = fc.oneof(fc.string(), fc.constantFrom(frame, "at a.js:555:1234", "index", ":3"));
    const messages = fc.array(lines, { maxLength: 4 }).map((parts) => parts.join("\n"));
    fc.assert(
      fc.property(messages, (message) => {
        expect(buildCrashReport(errorWith(message, frame), context)).toEqual(plain);
      }),
      { seed: 1 },
    );
  });

  test.each([
    "Mia",
    { name: "Mia", stack: "at Mia (a.js:1:1)" },
    Object.assign(new Error("Mia"), { name: "Mia", cause: "Mia" }),
    null,
  ])("of %o names nobody", (thrown) => {
    const report = buildCrashReport(thrown, { ...context, systemVersion: "Mia's phone" });
    expect(JSON.stringify(crashReportSchema.parse(report))).not.toContain("Mia");
  });
});

test("editing a member sends only what changed", () => {
  const before = { displayName: "Mia", ageBand: "Kid", color: "#c2410c", jpeg: "/9j/" } as const;
  expect(memberDrafts(KID, before, before)).toEqual([]);
  expect(memberDrafts(KID, { ...before, ageBand: "Teen", jpeg: null }, before)).toEqual([
    { type: "member.edit", memberId: KID, fields: { ageBand: "Teen" } },
    { type: "photo.set", memberId: KID, jpeg: null },
  ]);
});

test("reassigning passes an adult's live steps on from today", () => {
  const family = new TestFamily();
  const firstDay = family.today;
  const kept = family.addStep("Book lessons", { ownerId: GUARDIAN });
  const stepId = family.addStep("Deleted", { ownerId: GUARDIAN });
  family.do({ type: "step.delete", stepId, deleted: true });
  family.today = shiftDay(firstDay, 3);

  const drafts = reassignDrafts(family.data, GUARDIAN, ORGANIZER);
  expect(drafts).toHaveLength(1);
  family.do(drafts[0]);
  const ownerOn = (day) => planOn(family.data.steps[kept], day).ownerId;
  expect([ownerOn(firstDay), ownerOn(family.today)]).toEqual([GUARDIAN, ORGANIZER]);
});

test("review finds a member's ticks on a step that was theirs for one day", () => {
  const family = new TestFamily();
  const stepId = family.addStep("Float");
  family.do({ type: "occurrence.hand", stepId, date: family.today, toId: TEEN });
  family.tick(stepId, family.today, TEEN);

  expect(recordsOf(family.data, TEEN).ticks()).toMatchObject([{ stepId, memberId: TEEN }]);
  expect(recordsOf(family.data, KID).ticks()).toEqual([]);
  expect([TEEN, KID].map((id) => recordsOf(family.data, id).tickCount)).toEqual([1, 0]);
});

test("review and export show what is deleted but still kept", () => {
  const family = new TestFamily();
  const stepId = family.addStep("Float");
  family.tick(stepId).tick(family.addStep("Lifeguard", { ownerId: TEEN }), family.today, TEEN);
  family.do({ type: "occurrence.skip", stepId, date: "2027-03-02", skipped: true });
  family.do({ type: "step.delete", stepId, deleted: true });

  const records = recordsOf(family.data, KID);
  expect(records).toMatchObject({ steps: [{ title: "Float" }], tickCount: 1 });
  expect(records.ticks()).toMatchObject([{ stepId }]);
  const accounts = { authUids: {}, consentRecords: [], joinCodes: [] };
  const exported = JSON.parse([...exportJsonOf(family.data, accounts, 0)].join(""));
  expect(familyExportSchema.parse(exported)).toEqual(exported);
  expect(exported.steps).toMatchObject([
    { title: "Lifeguard", order: 0, deletedAt: null },
    { title: "Float", order: 1, deletedAt: expect.stringMatching(/^2027-/) },
  ]);
  expect(exported.completions).toHaveLength(2);
  expect(exported.occurrenceChanges).toEqual([
    {
      stepId,
      date: "2027-03-02",
      skipped: true,
      skippedAt: "2027-01-01T00:00:00.006Z",
      handedTo: null,
      handedAt: null,
      movedTo: null,
      movedFor: null,
      movedAt: null,
    },
  ]);
});

test("a leaving child drops out of turns, and only their steps in others' goals need an heir", () => {
  const family = new TestFamily();
  family.addStep("three", { turns: [TEEN, KID, GUARDIAN] });
  family.addStep("two", { turns: [TEEN, KID] });
  const alone = family.addStep("alone", { ownerId: TEEN });
  expect(stepsLeftBy(family.data, TEEN)).toMatchObject([{ id: alone }]);
  expect(reassignDrafts(family.data, TEEN).map(({ plan }) => plan)).toEqual([
    { turns: [KID, GUARDIAN] },
    { ownerId: KID },
  ]);
  expect(reassignDrafts(family.data, KID, ORGANIZER)).toEqual([]);
});
