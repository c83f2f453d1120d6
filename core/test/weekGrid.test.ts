import { expect, test } from "vitest";
import { weekGrid } from "../src";
import { busyFamily } from "../src/sample";
import { GOAL, TestFamily } from "./support";
import { EVERYONE } from "./support/randomFamily";

const MONDAY = "2027-03-01";
const SIGNS = {
  done: "x",
  partly: "/",
  open: "o",
  offered: "?",
  moved: ">",
  skipped: "-",
  resting: "z",
};

const drawn = (data, monday, today) =>
  weekGrid(data, monday, today).flatMap(({ member, lines }) =>
    lines.map((line) => {
      const name = line.step?.title ?? `${line.part} ${line.lines.length}`;
      return `${line.marks.map((mark) => SIGNS[mark] ?? ".").join("")} ${member.displayName} ${name}`;
    }),
  );

test("shows routines, moves, turns, rests and ticks as they fall", () => {
  const lines = drawn(busyFamily({ today: "2027-03-03" }).data, MONDAY, "2027-03-03");
  expect(lines.slice(0, 6)).toEqual([
    "xxxoooo Mia morning 6",
    ".>o.... Mia Swimming lesson",
    "xx????? Mia Piano",
    ".x.oooo Mia Lay the table",
    "xxooooo Mia evening 4",
    "xxxozzz Leo Feed the dog",
  ]);
  expect(lines).toContain("x.o.z.z Leo Lay the table");
});

test("holds recurring steps by time, without the days after they are met, deleted or archived", () => {
  const family = new TestFamily();
  family.addStep("Starts later", { firstDay: "2027-03-06" });
  family.addStep("Once", { recurrence: "once" }, { dueDate: "2027-03-02" });
  family.tick(family.addStep("Finished", { targetCount: 1 }, { timeOfDay: "18:00" }));
  const kept = family.addStep("Kept", { targetCount: 1, keepGoing: true }, { timeOfDay: "07:00" });
  family
    .tick(kept)
    .do({ type: "occurrence.skip", stepId: kept, date: "2027-03-03", skipped: true });
  family.do({ type: "step.delete", stepId: family.addStep("Deleted"), deleted: true });
  expect(drawn(family.data, MONDAY, MONDAY)).toEqual([
    "xo-oooo Mia Kept",
    "x...... Mia Finished",
    ".....oo Mia Starts later",
  ]);
  family.do({ type: "goal.archive", goalId: GOAL, archived: true });
  expect(drawn(family.data, "2027-03-08", MONDAY)).toEqual([]);
});

test("folds thirty unlike steps until they fit two screens, and loses none", () => {
  const family = new TestFamily();
  for (let n = 0; n < 30; n++) {
    family.addStep(`s${n}x`, {
      ownerId: EVERYONE[n % 4],
      recurrence: "weekly",
      weekdays: [(n % 7) + 1],
    });
  }
  const lines = weekGrid(family.data, MONDAY, MONDAY).flatMap((block) => block.lines);
  expect(lines).toHaveLength(23);
  expect(lines.flatMap((line) => line.lines ?? line)).toHaveLength(30);
});
