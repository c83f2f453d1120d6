// Each rule that skips or remembers work, against a plain definition that reads everything afresh.
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import * as core from "../src";
import { inOrderMade, MonthReader } from "../src/history/packedMonth";
import { benchFamily } from "../src/sample";
import { marksOn, sceneHolding, storyOf } from "../src/trail";
import { GOAL, ORGANIZER, TEEN, TestFamily } from "./support";
import { EVERYONE, longLife, playLongLife } from "./support/randomFamily";

const FIRST_DAY = "2026-12-01";

/** `fresh` is the same family without any cached identity. */
const forLongLives = (check, numRuns = 60) =>
  fc.assert(
    fc.property(longLife, (stretches) =>
      playLongLife(stretches, ({ data, today }) =>
        check({ data, today, fresh: structuredClone(data) }),
      ),
    ),
    { seed: 5, numRuns, endOnFailure: true },
  );

const dueRows = (data, day) =>
  core.listedSteps(data).flatMap((step) => core.dueOn(data, step, day) ?? []);
const keysOf = (rows) => rows.map((row) => JSON.stringify(row)).sort();

test("the streak equals a walk back through the days", () => {
  let longest = 0;
  forLongLives(({ data, fresh, today }) => {
    const days = core.daysFrom(FIRST_DAY, today).reverse();
    for (const memberId of EVERYONE) {
      let streak = 0;
      for (const day of days) {
        const outcomes = core
          .listedSteps(fresh)
          .map((step) => core.outcomeOn(fresh, step, memberId, day));
        if (!outcomes.includes("missed")) streak += outcomes.includes("done") ? 1 : 0;
        else if (day !== today) break;
      }
      expect(core.streakOf(data, memberId, today)).toBe(streak);
      longest = Math.max(longest, streak);
    }
  }, 150);
  expect(longest).toBeGreaterThan(62);
});

test("a once step counts for whom it was ticked, though its date has moved to another month", () => {
  const family = new TestFamily("2027-02-27");
  const stepId = family.addStep("Float", { recurrence: "once" }, { dueDate: family.today });
  family.do({ type: "step.edit", stepId, fields: { dueDate: "2027-03-01" } });
  family.tick(stepId, family.today, TEEN);
  expect(core.streakOf(family.data, TEEN, "2027-03-02")).toBe(1);
});

test("a day's list equals every step's row on that day", () => {
  forLongLives(({ data, fresh, today }) => {
    for (const day of [-45, -12, -1, 0, 1, 9, 40].map((days) => core.shiftDay(today, days))) {
      const rows = core.listedSteps(fresh).flatMap((s) => core.rowsOn(fresh, s, day));
      expect(keysOf(core.dayList(data, day))).toEqual(keysOf(rows));
    }
  });
});

test("the next due day and Later equal a walk forward", () => {
  forLongLives(({ data, fresh, today }) => {
    const days = core.daysFrom(core.dayAfter(core.sundayOf(today)), core.shiftDay(today, 100));
    const next = core.listedSteps(fresh).flatMap((step) => {
      const rows = days.flatMap((day) =>
        core.dueOn(fresh, step, day) ? core.rowsOn(fresh, step, day) : [],
      );
      const ownTurn = (id) =>
        rows.find(
          (row) => row.ownerId === id && core.dueOn(fresh, step, row.date).ownerId === id,
        ) ?? [];
      const turns = (core.currentPlan(step).turns ?? []).flatMap(ownTurn);
      return core.distinctBy(
        [...rows.filter((row) => row.date === rows[0].date), ...turns],
        (row) => row.ownerId,
      );
    });
    const near = core.laterList(data, today).filter((row) => days.includes(row.date));
    expect(keysOf(near)).toEqual(keysOf(next));
  });
});

test("the day that reaches a target is the nth of the ticked dates", () => {
  forLongLives(({ data }) => {
    for (const stepId of Object.keys(data.steps)) {
      const log = core.logOf(data, stepId);
      const dates = [...new Set(log.ticks().map((tick) => tick.date))].sort();
      expect(log.count).toBe(dates.length);
      expect([...dates, null].map((_, index) => log.nthDay(index + 1))).toEqual([...dates, null]);
    }
  });
});

test("stones are each completion's first tick, in the order they were made", () => {
  let most = 0;
  forLongLives(({ data, fresh }) => {
    const plain = core
      .everyStepOf(fresh, GOAL)
      .flatMap((step) =>
        core.distinctBy(
          core.logOf(fresh, step.id).ticks(),
          ({ memberId, date }) => memberId + (core.isOnceStep(step) ? "" : date),
        ),
      )
      .sort(inOrderMade);
    const ticks = core.stonesOf(data, GOAL);
    expect(ticks.at(-1)).toEqual(plain.at(-1));
    expect(ticks.slice(2, 7)).toEqual(plain.slice(2, 7));
    expect(ticks.slice()).toEqual(plain);
    expect(plain.map((tick) => ticks.indexOf(tick))).toEqual([...plain.keys()]);
    expect(new Set(ticks.memberIds())).toEqual(new Set(plain.map((tick) => tick.memberId)));
    most = Math.max(most, plain.length);
  }, 150);
  expect(most).toBeGreaterThan(10);
});

test("the inbox holds the cheers whose completion is ticked, and its news are among them", () => {
  let newsCount = 0;
  forLongLives(({ data, fresh }) => {
    const ticks = core.allTicks(fresh);
    const reader = data.members[ORGANIZER];
    const readable = core.remindableMembers(data, reader).map(({ id }) => id);
    const plain = core
      .allCheers(fresh)
      .filter(({ toId }) => readable.includes(toId))
      .filter((c) =>
        ticks.some(
          (t) =>
            t.stepId === c.stepId &&
            (t.date === c.date || core.isOnceStep(fresh.steps[c.stepId])) &&
            t.memberId === c.toId,
        ),
      );
    expect(keysOf(core.inboxOf(data, reader))).toEqual(keysOf(plain));
    // The test family's stamps all fall on this day.
    const news = core.recentCheerKeys(data, reader, "2027-01-02");
    const fromOthers = plain.filter(
      ({ fromId, date }) => fromId !== ORGANIZER && date >= FIRST_DAY,
    );
    expect(news.sort()).toEqual(fromOthers.map(core.cheerKey).sort());
    newsCount += news.length;
  }, 300);
  expect(newsCount).toBeGreaterThan(5);
});

test("reminders equal one for each open row of the days ahead", () => {
  forLongLives(({ data: silent, today }) => {
    const times = ["06:30", "18:00", "22:00"];
    const steps = Object.values(silent.steps).map((step, index) => [
      step.id,
      { ...step, reminder: true, timeOfDay: times[index] },
    ]);
    const data = { ...silent, steps: Object.fromEntries(steps) };
    const memberIds = EVERYONE.slice(0, 3);
    const now = core.momentOf(today, "06:00");
    const momentFor = ({ stepId, date }) =>
      ({
        "06:30": core.momentOf(date, "07:00"),
        "18:00": core.momentOf(date, "18:00"),
        "22:00": core.momentOf(core.dayAfter(date), "07:00"),
      })[data.steps[stepId].timeOfDay].getTime();
    const plain = core
      .daysFrom(core.dayBefore(today), core.shiftDay(today, 400))
      .flatMap((day) => dueRows(data, day))
      .filter((row) => !row.tick && memberIds.includes(row.ownerId))
      .map(({ stepId, date, ownerId }) => ({
        stepId,
        date,
        ownerId,
        at: momentFor({ stepId, date }),
      }))
      .filter(({ at }) => at > now.getTime());
    const moments = [...new Set(plain.map(({ at }) => at))].sort().slice(0, 4);
    const quiet = core.DEFAULT_QUIET_HOURS;
    expect(core.planReminders(data, { now, memberIds, quiet, limit: 4 })).toEqual(
      moments.map((at) => ({ at, reminders: plain.filter((row) => row.at === at) })),
    );
  }, 25);
});

test("Today reads no old page of a three-year family, nor does anything after a tick", () => {
  const today = "2027-03-10";
  let data = structuredClone(benchFamily("large", { today }));
  const months = new Set();
  for (const part of ["ticks", "unticks", "cheers", "exceptions"]) {
    const decode = MonthReader.prototype[part];
    vi.spyOn(MonthReader.prototype, part).mockImplementation(function () {
      months.add(this.month);
      return decode.call(this);
    });
  }
  const [row] = core.dayList(data, today);
  const { goalId } = data.steps[row.stepId];
  const showToday = () => {
    core.listsFor(data, row.ownerId, today);
    core.recentCheerKeys(data, data.members[data.family.organizerId], today);
    const { way, ticks } = storyOf(data, goalId);
    marksOn(data, goalId, sceneHolding(way, ticks.length));
  };
  const countStreaks = () => core.membersOf(data).map(({ id }) => core.streakOf(data, id, today));
  showToday();
  expect([...months].sort()).toEqual(["2027-02", "2027-03"]);

  countStreaks();
  const change = { ...core.tickDraft(row, today), id: GOAL, at: Date.parse(today), day: today };
  data = core.applyPatch(data, core.applyChange(data, change, data.family.organizerId).patch);
  months.clear();
  showToday();
  countStreaks();
  expect([...months]).toEqual(["2027-03"]);
  vi.restoreAllMocks();
});

test("a tick leaves the inbox the same list, and a cheer or an untick does not", () => {
  const today = "2027-03-10";
  let data = benchFamily("small", { today });
  const { organizerId } = data.family;
  let count = 0;
  const inboxAfter = (draft) => {
    const id = `${++count}`.padEnd(core.ID_LENGTH, "x");
    const change = { ...draft, id, at: core.momentOf(today).getTime() + count, day: today };
    data = core.applyPatch(data, core.applyChange(data, change, organizerId).patch);
    return core.inboxOf(data, data.members[organizerId]);
  };
  const before = core.inboxOf(data, data.members[organizerId]);
  const { stepId, toId } = before[0];
  expect(inboxAfter({ type: "tick.set", stepId, date: today, memberId: toId })).toBe(before);
  const cheer = { stepId, date: today, toId, emoji: "👏" };
  expect(inboxAfter({ type: "cheer.send", ...cheer })).toMatchObject([cheer, ...before]);
  const seen = core.logOf(data, stepId).ticksOn(today);
  expect(inboxAfter({ type: "tick.unset", stepId, seen })).toEqual(before);
});
