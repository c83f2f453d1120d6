import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  allTicks,
  applyChange,
  applyPatch,
  inboxOf,
  dayList,
  FORMER_MEMBER,
  goalProgress,
  holdToServerTime,
  lostTextsOf,
  offerBack,
  currentPlan,
  readChange,
  stepsOf,
  untickDraft,
} from "../src";
import { GOAL, GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "./support";
import { familyActions, playActions } from "./support/randomFamily";

function withStep(plan = {}) {
  const family = new TestFamily();
  const stepId = family.addStep("read", plan);
  const row = { stepId, date: family.today };
  return { family, stepId, row, done: () => goalProgress(family.data, GOAL).done };
}

const LATER = Date.UTC(2028, 0, 1);

describe("last write wins per field", () => {
  test("a rename and a new time both survive, and an older rename loses", () => {
    const { family, stepId } = withStep();
    family.do({ type: "step.edit", stepId, fields: { title: "New" } }, { at: LATER });
    family.do({ type: "step.edit", stepId, fields: { title: "Old", timeOfDay: "08:00" } });
    expect(family.data.steps[stepId]).toMatchObject({ title: "New", timeOfDay: "08:00" });
  });

  test("plan versions end the same in any order of arrival", () => {
    const edits = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 2, maxLength: 6 });
    fc.assert(
      fc.property(edits, (days) => {
        const play = (order: number[]) => {
          const { family, stepId } = withStep();
          for (const index of order) {
            const plan = { ...currentPlan(family.data.steps[stepId]), targetCount: index + 1 };
            const sending = { at: LATER + index, day: `2027-03-0${days[index]}` };
            family.do({ type: "step.edit", stepId, fields: {}, plan }, sending);
          }
          return family.data.steps[stepId].plans;
        };
        expect(play([...days.keys()].reverse())).toEqual(play([...days.keys()]));
      }),
      { seed: 3 },
    );
  });

  test("a phone set to next year does not win for ever", () => {
    const { family, stepId } = withStep();
    const fromTheFuture = holdToServerTime({ at: LATER }, family.envelope().at);
    family.do({ type: "step.edit", stepId, fields: { title: "Future" } }, fromTheFuture);
    family.do({ type: "step.edit", stepId, fields: { title: "Now" } });
    expect(family.data.steps[stepId].title).toBe("Now");
  });

  test("an edit never revives a deleted step, but undo does", () => {
    const { family, stepId } = withStep();
    family.do({ type: "step.delete", stepId, deleted: true });
    const edit = { type: "step.edit", stepId, fields: { title: "Edited" } } as const;
    expect(family.try(edit)).toEqual({ code: "deleted" });
    expect(stepsOf(family.data, GOAL)).toEqual([]);
    family.do({ type: "step.delete", stepId, deleted: false }).do(edit);
    expect(stepsOf(family.data, GOAL)).toMatchObject([{ title: "Edited" }]);
  });

  test("two parents' reviews of one week stand side by side", () => {
    const family = new TestFamily();
    family.do({ type: "review.write", weekStart: "2027-02-22", text: "One" });
    family.do({ type: "review.write", weekStart: "2027-02-24", text: "Two" }, { by: GUARDIAN });
    expect(Object.values(family.data.reviews)).toMatchObject([
      { weekStart: "2027-02-22", text: "One" },
      { weekStart: "2027-02-22", text: "Two" },
    ]);
  });
});

describe("completions are a set", () => {
  test("a tick made elsewhere survives an untick that had not seen it", () => {
    const { family, stepId, row, done } = withStep();
    family.tick(stepId);
    const untick = untickDraft(family.data, row);
    family.tick(stepId, row.date, KID, { by: GUARDIAN });
    expect(done()).toBe(1);
    expect(allTicks(family.data)).toHaveLength(1);
    family.do(untick);
    expect(dayList(family.data, row.date)[0].tick?.byMemberId).toBe(GUARDIAN);
  });

  test("an old tick sent again stays removed", () => {
    const { family, stepId, row, done } = withStep();
    const first = family.envelope();
    family.tick(stepId, row.date, KID, first).do(untickDraft(family.data, row));
    family.tick(stepId, row.date, KID, first);
    expect(done()).toBe(0);
  });

  test("a cheer is kept once, hides with its tick and returns with it", () => {
    const { family, stepId, row } = withStep();
    const cheer = { type: "cheer.send", ...row, toId: KID } as const;
    expect(family.try({ ...cheer, emoji: "👏" })).toEqual({ code: "notTicked" });
    family
      .tick(stepId)
      .do({ ...cheer, emoji: "❤️" })
      .do({ ...cheer, emoji: "🎉" });
    family.do(untickDraft(family.data, row));
    expect(inboxOf(family.data, family.data.members[KID])).toEqual([]);
    family.tick(stepId);
    expect(inboxOf(family.data, family.data.members[KID])).toMatchObject([
      { fromId: ORGANIZER, emoji: "❤️" },
    ]);
  });

  test("a patch that repeats known history keeps its identity", () => {
    const { family, stepId } = withStep();
    const { history } = family.tick(stepId).data;
    expect(applyPatch(family.data, { history: structuredClone(history) }).history).toBe(history);
  });
});

describe("removing a member", () => {
  test("hides their steps from lists and progress", () => {
    const { family } = withStep({ ownerId: GUARDIAN });
    family.do({ type: "member.remove", memberId: GUARDIAN });
    expect(dayList(family.data, family.today)).toEqual([]);
    expect(goalProgress(family.data, GOAL).total).toBe(0);
  });

  test("a purge leaves their id only as a tombstone, and the trail keeps its stones", () => {
    const { family, stepId, row, done } = withStep({ ownerId: GUARDIAN });
    family.tick(stepId, row.date, GUARDIAN, { by: GUARDIAN });
    family.do({ type: "cheer.send", ...row, toId: GUARDIAN, emoji: "👏" });
    family.do({ type: "review.write", weekStart: row.date, text: "Mine" }, { by: GUARDIAN });
    family.today = "2027-03-02";
    const plan = { ...currentPlan(family.data.steps[stepId]), ownerId: ORGANIZER };
    family.do({ type: "step.edit", stepId, fields: {}, plan });
    family.do({ type: "member.purge", memberId: GUARDIAN });
    expect(JSON.stringify({ ...family.data, gone: {} })).not.toContain(GUARDIAN);
    expect(done()).toBe(1);
    expect(allTicks(family.data)).toMatchObject([{ memberId: FORMER_MEMBER }]);
  });

  test("purging a child takes their goals, and nothing brings them back", () => {
    const { family, stepId } = withStep({ ownerId: ORGANIZER });
    const { displayName, ageBand, color } = family.data.members[KID];
    family.tick(stepId, family.today, ORGANIZER).do({ type: "member.purge", memberId: KID });
    expect([family.data.goals, family.data.steps, family.data.history]).toEqual([{}, {}, {}]);
    const fields = { displayName, ageBand, color };
    expect(family.try({ type: "member.add", memberId: KID, fields })).toEqual({ code: "purged" });
  });
});

describe("offering back after a restore", () => {
  function restore(family: TestFamily, backup: TestFamily["data"], senderId: string) {
    const offered = offerBack(family.data, backup, senderId, () => family.envelope());
    return offered.reduce((server, change) => {
      const outcome = readChange(change).ok && applyChange(server, change, senderId);
      expect(outcome, JSON.stringify(change)).toMatchObject({ ok: true });
      return outcome && outcome.ok ? applyPatch(server, outcome.patch) : server;
    }, backup);
  }

  test("an adult's phone rebuilds all that the server lost", () => {
    fc.assert(
      fc.property(familyActions, fc.nat(30), (actions, cut) => {
        const family = playActions(actions.slice(0, cut));
        const backup = family.data;
        playActions(actions.slice(cut), family);
        const byOne = restore(family, backup, GUARDIAN);
        // A review that was changed comes back only from its author's phone.
        const left = offerBack(family.data, byOne, ORGANIZER, () => family.envelope());
        expect(left.filter(({ type }) => type !== "review.write")).toEqual([]);
        const restored = new TestFamily();
        restored.data = restore(family, byOne, ORGANIZER);
        // The backup's own texts are on offer, in case that the phone had never seen them.
        for (const by of [ORGANIZER, GUARDIAN]) {
          for (const { about, at, text } of lostTextsOf(restored.data, by)) {
            expect(JSON.stringify(backup)).toContain(text);
            restored.do({ type: "text.dismiss", about, writtenAt: at }, { by });
          }
        }
        const server = restored.data;
        expect({ ...server, history: null }).toEqual({ ...family.data, history: null });
        expect(allTicks(server)).toEqual(expect.arrayContaining(allTicks(family.data)));
        expect(offerBack(family.data, server, GUARDIAN, () => family.envelope())).toEqual([]);
        expect(offerBack(server, family.data, GUARDIAN, () => family.envelope())).toEqual([]);
      }),
      { seed: 4, numRuns: 500, endOnFailure: true },
    );
  });

  test.each([
    [0, 1],
    [1, 0],
  ])("notes written on both sides of a restore both stay", (...delays) => {
    const family = new TestFamily();
    const backup = family.data;
    const write = (notes, delay) =>
      family.do(
        { type: "goal.edit", goalId: GOAL, fields: { notes }, replaces: null },
        { at: LATER + delay },
      );
    const sinceRestore = write("Towel", delays[0]).data;
    family.data = backup;
    write("Goggles", delays[1]);
    const server = restore(family, sinceRestore, ORGANIZER);
    const kept = lostTextsOf(server, ORGANIZER).map(({ text }) => text);
    expect([server.goals[GOAL].notes, ...kept].sort()).toEqual(["Goggles", "Towel"]);
  });

  test("a teen's phone offers only what the teen did", () => {
    const { family, stepId } = withStep({ ownerId: TEEN });
    const backup = family.data;
    family.tick(stepId, "2027-03-01", TEEN, { by: TEEN }).tick(stepId, "2027-03-02", TEEN);
    family.do({ type: "step.edit", stepId, fields: { title: "Edited" } });
    family.today = "2027-04-01";
    expect(allTicks(restore(family, backup, TEEN))).toEqual([allTicks(family.data)[0]]);
  });

  test("a purge is offered back, and a stale phone cannot undo it", () => {
    const { family, stepId } = withStep();
    const backup = family.data;
    const stale = family.tick(stepId).data;
    family.do({ type: "member.purge", memberId: KID });
    const server = restore(family, backup, ORGANIZER);
    expect(server).toEqual(family.data);
    expect(offerBack(stale, server, ORGANIZER, () => family.envelope())).toEqual([]);
  });
});
