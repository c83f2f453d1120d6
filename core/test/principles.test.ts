// What must hold through any history: earned things stay, and no day is unfair.
import fc from "fast-check";
import { expect, test } from "vitest";
import * as core from "../src";
import { GOAL } from "./support";
import { playLongLife, troubledLife } from "./support/randomFamily";

const forEveryAction = (check) =>
  fc.assert(
    fc.property(troubledLife, (stretches) => playLongLife(stretches, () => {}, check)),
    { seed: 6, numRuns: 250, endOnFailure: true },
  );

test("nothing but an untick lowers a goal's stones", () => {
  let most = 0;
  forEveryAction(({ data }, before, kind) => {
    const { stones } = core.goalProgress(data, GOAL);
    expect(core.stonesOf(data, GOAL).length).toBe(stones);
    const was = core.goalProgress(before, GOAL).stones;
    if (kind.startsWith("tick")) expect([was, was + 1]).toContain(stones);
    else if (kind !== "untick") expect(stones).toBe(was);
    most = Math.max(most, stones);
  });
  expect(most).toBeGreaterThan(100);
});

test("no edit of a plan, hand-over, move, pause or rest lowers a streak through yesterday", () => {
  const EDITS = [
    "plan",
    "setting",
    "latePlan",
    "date",
    "hand",
    "move",
    "skip",
    "rest",
    "pause",
    "latePause",
    "finish",
    "archive",
    "leave",
  ];
  // A streak passes over an unfinished last day, so a miss on it has to be looked for.
  function throughYesterday(data, memberId, today) {
    const day = core.dayBefore(today);
    const missed = core
      .listedSteps(data)
      .some((step) => core.outcomeOn(data, step, memberId, day) === "missed");
    return missed ? 0 : core.streakOf(data, memberId, day);
  }
  let atStake = 0;
  forEveryAction(({ data, today }, before, kind) => {
    if (!EDITS.includes(kind) || data === before) return;
    for (const { id } of core.membersOf(data)) {
      const streak = throughYesterday(before, id, today);
      expect(throughYesterday(data, id, today), kind).toBeGreaterThanOrEqual(streak);
      if (streak > 0) atStake++;
    }
  });
  expect(atStake).toBeGreaterThan(500);
});

test("every open once step with a present owner is on exactly one list", () => {
  let checked = 0;
  forEveryAction(({ data, today }) => {
    const goal = data.goals[GOAL];
    if (core.isGoalClosedOn(goal, today) || core.earlyFinishOf(goal)) return;
    const rows = core
      .membersOf(data)
      .flatMap(({ id }) => Object.values(core.listsFor(data, id, today)).flat());
    for (const step of core.stepsOf(data, GOAL)) {
      if (!core.isOnceStep(step) || core.logOf(data, step.id).count > 0) continue;
      expect(rows.filter((row) => row.stepId === step.id)).toHaveLength(1);
      checked++;
    }
  });
  expect(checked).toBeGreaterThan(500);
});

test("a phone can read every record that a change makes", () => {
  fc.assert(
    fc.property(troubledLife, (stretches) => {
      let last;
      playLongLife(stretches, ({ data }) => (last = data));
      const sent = JSON.parse(JSON.stringify(last));
      expect(core.readPatch(sent).passedOver).toBeNull();
      expect(core.upgradePatch(sent)).toEqual(sent);
    }),
    { seed: 7, numRuns: 60, endOnFailure: true },
  );
});
