// Changes that cross: each was made on a phone that had not seen the other.
import { describe, expect, test } from "vitest";
import * as core from "../src";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN, TestFamily } from "./support";

const editPlan = (stepId, plan) => ({ type: "step.edit", stepId, fields: {}, plan }) as const;
const stonesIn = (family) => core.goalProgress(family.data, GOAL).stones;

/** Plays two changes in both orders of arrival, with the stamps of the order given. */
function inBothOrders(prepare, cross, check) {
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    const family = new TestFamily();
    const prepared = prepare(family);
    const made = cross(prepared).map(([draft, sending]) => [
      draft,
      { ...family.envelope(), ...sending },
    ]);
    for (const index of order) family.do(...made[index]);
    check(family, prepared);
  }
}

function withStreak(days) {
  const family = new TestFamily();
  const read = family.addStep("read");
  for (family.today of core.daysFrom(family.today, core.shiftDay(family.today, days - 1)))
    family.tick(read);
  return { family, read, streak: () => core.streakOf(family.data, KID, family.today) };
}

test("a new owner and new weekdays both survive", () => {
  inBothOrders(
    (family) => family.addStep("swim", { recurrence: "weekly", weekdays: [2], every: 2 }),
    (id) => [
      [editPlan(id, { ownerId: TEEN }), { day: "2027-03-03" }],
      [editPlan(id, { weekdays: [5] }), { day: "2027-03-02" }],
    ],
    ({ data }, id) =>
      expect(core.currentPlan(data.steps[id])).toMatchObject({
        ownerId: TEEN,
        weekdays: [5],
        every: 2,
      }),
  );
});

test("of two edits with one stamp, the same one wins in either order", () => {
  const at = Date.UTC(2027, 5, 1);
  const rename = (stepId, title) => [{ type: "step.edit", stepId, fields: { title } }, { at }];
  inBothOrders(
    (family) => family.addStep("swim"),
    (id) => [rename(id, "Dive"), rename(id, "Wade")],
    ({ data }, id) => expect(data.steps[id].title).toBe("Wade"),
  );
});

describe("words that lose unseen", () => {
  const notes = (text, replaces) => ({
    type: "goal.edit",
    goalId: GOAL,
    fields: { notes: text },
    replaces,
  });
  const lostBy = (family, id) => core.lostTextsOf(family.data, id).map(({ text }) => text);

  test("are offered back to their author until they are used or dismissed", () => {
    inBothOrders(
      () => {},
      () => [[notes("Goggles", null), { by: GUARDIAN }], [notes("Towel", null)]],
      (family) => {
        expect([
          family.data.goals[GOAL].notes,
          lostBy(family, GUARDIAN),
          lostBy(family, ORGANIZER),
        ]).toEqual(["Towel", ["Goggles"], []]);
        expect(JSON.stringify(core.forChildren(family.data))).not.toMatch(/Goggles|Towel/);
        const [{ about, at }] = core.lostTextsOf(family.data, GUARDIAN);
        family.do({ type: "text.dismiss", about, writtenAt: at });
        expect(lostBy(family, GUARDIAN)).toEqual(["Goggles"]);
        family.do(notes("Goggles", "Towel"), { by: GUARDIAN });
        expect([lostBy(family, GUARDIAN), lostBy(family, ORGANIZER)]).toEqual([[], []]);
      },
    );
  });

  test("include one author's review from a second phone", () => {
    const review = (text) => [
      { type: "review.write", weekStart: "2027-02-22", text, replaces: "" },
    ];
    inBothOrders(
      () => {},
      () => [review("One"), review("Two")],
      (family) => expect(lostBy(family, ORGANIZER)).toEqual(["One"]),
    );
  });
});

describe("a teen's offline tick on a day that went to a sibling", () => {
  test.each([
    [
      "by a hand-over",
      (stepId) => ({ type: "occurrence.hand", stepId, date: "2027-03-01", toId: KID }),
    ],
    ["with the step", (stepId) => editPlan(stepId, { ownerId: KID })],
  ])("%s leaves each their own tick, cheer and stone", (_how, giveAway) => {
    const family = new TestFamily();
    const stepId = family.addStep("bins", { ownerId: TEEN });
    const offline = { ...family.envelope(), by: TEEN };
    const date = family.today;
    family.do(giveAway(stepId)).tick(stepId, date, KID, { as: KID });
    family
      .do({ type: "cheer.send", stepId, date, toId: KID, emoji: "👏" })
      .tick(stepId, date, TEEN, offline);
    const doneFor = () => core.dayList(family.data, date).map((row) => row.tick?.memberId);
    expect(doneFor()).toEqual([TEEN, KID]);
    expect(core.goalProgress(family.data, GOAL)).toMatchObject({ stones: 2, done: 1 });
    expect([KID, TEEN].map((id) => core.streakOf(family.data, id, date))).toEqual([1, 1]);
    family.do(core.untickDraft(family.data, { stepId, date, ownerId: TEEN }), { by: TEEN });
    expect(doneFor()).toEqual([KID]);
    expect(core.cheersOn(family.data, { stepId, date, memberId: KID })).toHaveLength(1);
  });
});

test("work on a goal that was deleted elsewhere is refused, and a tick on a deleted step is a stone", () => {
  const family = new TestFamily();
  const [read, swim] = [family.addStep("read"), family.addStep("swim")];
  family.do({ type: "step.delete", stepId: swim, deleted: true }).tick(swim);
  expect(stonesIn(family)).toBe(1);
  family.do({ type: "goal.delete", goalId: GOAL, deleted: true });
  const work = [
    core.stepDraft(
      { stepId: idOf("new"), goalId: GOAL },
      { title: "New" },
      { ownerId: KID, firstDay: family.today },
    ),
    { type: "goal.edit", goalId: GOAL, fields: { notes: "Goggles" } },
    editPlan(read, { targetCount: 3 }),
    { type: "tick.set", stepId: read, date: family.today, memberId: KID },
  ];
  expect(work.map((draft) => family.try(draft)?.code)).toEqual(work.map(() => "deleted"));
});

describe("a change that reaches the server days late", () => {
  function sendLate(family, draft) {
    const made = { ...family.envelope(), at: Date.UTC(2027, 2, 4, 20), day: "2027-03-04" };
    const { at, day, arrivedOn } = core.asReceived(
      family.data,
      { ...draft, ...made },
      Date.UTC(2027, 2, 10, 7),
    );
    expect([at, day, arrivedOn]).toEqual([made.at, made.day, "2027-03-10"]);
    family.do(draft, { at, day, arrivedOn });
  }

  test("holds no rows against their owner, who never saw them", () => {
    const { family, read, streak } = withStreak(10);
    const plan = {
      ownerId: KID,
      recurrence: "daily",
      targetCount: 30,
      firstDay: "2027-03-04",
    } as const;
    sendLate(family, core.stepDraft({ stepId: idOf("new"), goalId: GOAL }, { title: "New" }, plan));
    expect(streak()).toBe(9);
    family.today = "2027-03-11";
    family.tick(read);
    expect(streak()).toBe(0);
  });

  test("leaves done the days that it takes away", () => {
    const { family, read, streak } = withStreak(9);
    sendLate(family, editPlan(read, { recurrence: "weekly", weekdays: [7] }));
    expect(streak()).toBe(9);
  });
});

test.each([
  ["a day a year ahead", { day: "2028-03-10" }],
  ["a day a year behind", { day: "2026-03-10" }],
  ["a clock a year ahead", { day: "2028-03-10", at: Date.UTC(2028, 2, 10) }],
  ["a clock a year behind", { day: "2026-03-10", at: Date.UTC(2026, 2, 10) }],
])("%s is held to the server's day", (_name, wrong) => {
  const { family, read } = withStreak(1);
  const now = Date.UTC(2027, 2, 10, 12);
  const change = {
    ...family.envelope(),
    type: "step.delete",
    stepId: read,
    deleted: true,
    at: now,
    ...wrong,
  };
  expect(core.asReceived(family.data, change, now)).toEqual({
    ...change,
    at: now,
    day: "2027-03-10",
  });
});

test("an old once step or yesterday's row, handed over for good, costs no streak and follows the editor", () => {
  const { family, streak } = withStreak(10);
  const made = { day: "2027-03-01" };
  const [form, bins] = [idOf("form"), idOf("bins")];
  const plan = { ownerId: TEEN, firstDay: made.day };
  family.do(
    core.stepDraft({ stepId: form, goalId: GOAL }, { title: "Form", dueDate: "2027-03-05" }, plan),
    made,
  );
  family.do(
    core.stepDraft(
      { stepId: bins, goalId: GOAL },
      { title: "Bins" },
      { ...plan, recurrence: "weekly", weekdays: [2], targetCount: 9 },
    ),
    made,
  );
  const ownerOfForm = () => core.whereListed(family.data, form, family.today).row.ownerId;
  family.tryAll(
    core.handOverForGood(family.data, family.data.steps[bins], "2027-03-09", KID, family.today)
      .drafts,
  );
  family.tryAll(
    core.handOverRow(family.data, family.data.steps[form], "2027-03-05", KID, family.today).drafts,
  );
  expect([streak(), ownerOfForm(), core.dayList(family.data, "2027-03-09").at(-1).ownerId]).toEqual(
    [10, KID, KID],
  );
  family.do(editPlan(form, { ownerId: TEEN }));
  expect(ownerOfForm()).toBe(TEEN);
});

test("stones outlast their step's new owner, and two people's nameless ticks of one day stay two", () => {
  const { family, read, streak } = withStreak(3);
  family.today = "2027-03-04";
  family.do(editPlan(read, { ownerId: TEEN }));
  for (const id of [TEEN, TEEN, GUARDIAN]) family.tick(read, family.today, id);
  family.do({ type: "member.remove", memberId: TEEN });
  expect([stonesIn(family), streak()]).toEqual([5, 3]);
  for (const memberId of [TEEN, GUARDIAN]) family.do({ type: "member.purge", memberId });
  expect([stonesIn(family), streak()]).toEqual([5, 3]);
  expect(JSON.stringify({ ...family.data, gone: {} })).not.toMatch(`${TEEN}`);
  expect(core.setAsideSteps(family.data, GOAL)).toMatchObject([{ id: read }]);
});
