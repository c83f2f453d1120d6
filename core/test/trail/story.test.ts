import { describe, expect, it } from "vitest";
import { type FamilyData, goalProgress } from "../../src";
import { relatedTemplates, suitsMember, templatesIn } from "../../src/templates";
import {
  arrivalOf,
  cheersOfGoal,
  isUnderWay,
  lookOf,
  nextMilestone,
  standingOf,
  stoneFace,
  storyOf,
  walkersOf,
} from "../../src/trail";
import { GOAL, GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "../support";

const facesOf = (data: FamilyData) =>
  storyOf(data, GOAL)
    .ticks.slice()
    .map((tick) => stoneFace(data, tick));

function swimming() {
  const family = new TestFamily("2027-03-10");
  const early = { firstDay: "2027-03-01" };
  const lesson = family.addStep("Lesson", { ...early, targetCount: 3 }, { picture: "🏊" });
  const bag = family.addStep("Bag", { ...early, targetCount: 2, ownerId: ORGANIZER });
  const float = family.addStep("Float", { recurrence: "once" }, { milestone: true });
  return { family, lesson, bag, float };
}

describe("a goal's story", () => {
  it("lays stones in the order earned, with their picture, owner and cheers", () => {
    const { family, lesson, bag } = swimming();
    family.tick(bag, "2027-03-09", ORGANIZER).tick(lesson, "2027-03-02");
    family.do(
      { type: "cheer.send", stepId: lesson, date: "2027-03-02", toId: KID, emoji: "👏" },
      { by: GUARDIAN },
    );
    const { members } = family.data;
    expect(facesOf(family.data)[0]).toMatchObject({
      title: "Bag",
      color: members[ORGANIZER].color,
      cheers: 0,
    });
    expect(facesOf(family.data)[1]).toMatchObject({
      picture: "🏊",
      color: members[KID].color,
      cheers: 1,
    });
    expect(walkersOf(family.data, GOAL).map(({ id }) => id)).toEqual([KID, ORGANIZER]);
  });

  it("plants a milestone where it was earned, and keeps it there when the path grows", () => {
    const { family, lesson, float } = swimming();
    family.tick(lesson);
    expect(storyOf(family.data, GOAL).flags).toEqual([{ stepId: float, place: 4, planted: false }]);
    expect(nextMilestone(family.data, GOAL)?.title).toBe("Float");

    family.tick(float).addStep("Kick", { targetCount: 40 });
    expect(storyOf(family.data, GOAL).flags).toEqual([{ stepId: float, place: 2, planted: true }]);
    expect(nextMilestone(family.data, GOAL)).toBeUndefined();
  });

  it("is the same object until one of its own steps changes", () => {
    const { family, lesson } = swimming();
    const story = storyOf(family.data, GOAL);
    family.do({ type: "review.write", weekStart: "2027-03-08", text: "A good week" });
    expect(storyOf(family.data, GOAL)).toBe(story);
    expect(storyOf(family.tick(lesson).data, GOAL).ticks).toHaveLength(1);
  });
});

describe("what was earned", () => {
  it("keeps a deleted step's stones, flag and cheers", () => {
    const { family, float } = swimming();
    family
      .tick(float)
      .do({ type: "cheer.send", stepId: float, date: family.today, toId: KID, emoji: "👏" });
    const earned = ({ data }) => [
      facesOf(data),
      storyOf(data, GOAL).flags,
      cheersOfGoal(data, GOAL),
    ];
    const before = earned(family);
    expect(before.map(({ length }) => length)).toEqual([1, 1, 1]);
    expect(earned(family.do({ type: "step.delete", stepId: float, deleted: true }))).toEqual(
      before,
    );
  });

  it("leaves the stones of someone who was removed, and then purged, nameless", () => {
    const { family } = swimming();
    family.tick(family.addStep("Drive", { ownerId: GUARDIAN }), family.today, GUARDIAN);
    for (const type of ["member.remove", "member.purge"] as const) {
      family.do({ type, memberId: GUARDIAN });
      expect(facesOf(family.data)).toMatchObject([{ ownerName: null, color: null }]);
    }
  });

  it("shows on a once step's stone the day it was done", () => {
    const { family } = swimming();
    const book = family.addStep("Book", { recurrence: "once" }, { dueDate: "2027-03-20" });
    expect(facesOf(family.tick(book, "2027-03-20").data)).toMatchObject([{ day: "2027-03-10" }]);
  });
});

describe("the destination", () => {
  function allButTheBag() {
    const goal = swimming();
    for (const day of [1, 2, 3]) goal.family.tick(goal.lesson, `2027-03-0${day}`);
    goal.family.tick(goal.bag, "2027-03-01", ORGANIZER).tick(goal.float);
    return goal;
  }

  it("waits beyond the next landmark while the child practises past the target", () => {
    const { family, lesson } = allButTheBag();
    expect(storyOf(family.data, GOAL).way).toEqual({ destination: 6, length: 6 });
    expect(storyOf(family.tick(lesson).data, GOAL).way).toEqual({ destination: 11, length: 11 });
  });

  it("is reached by the last tick, and stays there through later ticks and edits", () => {
    const { family, lesson, bag } = allButTheBag();
    expect(arrivalOf(family.data, GOAL)).toBeNull();
    const arrival = arrivalOf(family.tick(bag, "2027-03-02", ORGANIZER).data, GOAL);
    expect(arrival).toMatchObject({ by: "tick", place: 6, day: "2027-03-10" });

    family.today = "2027-03-11";
    family
      .tick(lesson)
      .do({ type: "step.edit", stepId: lesson, fields: {}, plan: { targetCount: 1 } });
    family.do({ type: "step.delete", stepId: bag, deleted: true });
    expect(storyOf(family.data, GOAL)).toMatchObject({
      arrival,
      way: { destination: 6, length: 10 },
    });
  });

  it.each(["deleting a step", "lowering a count"])("is not earned by %s", (how) => {
    const { family, bag: stepId } = allButTheBag();
    family.do(
      how === "deleting a step"
        ? { type: "step.delete", stepId, deleted: true }
        : { type: "step.edit", stepId, fields: {}, plan: { targetCount: 1 } },
    );
    expect(arrivalOf(family.data, GOAL)).toMatchObject({ by: "edit", place: 5 });
  });

  it("is still earned by a tick that follows a deletion", () => {
    const { family, lesson, bag, float } = swimming();
    for (const stepId of [lesson, bag]) family.do({ type: "step.delete", stepId, deleted: true });
    expect(arrivalOf(family.tick(float).data, GOAL)?.by).toBe("tick");
  });

  it("stays earned when the habit is kept on the day the step was made", () => {
    const family = new TestFamily();
    const stepId = family.addStep("Lesson", { targetCount: 1 });
    const arrival = arrivalOf(family.tick(stepId).data, GOAL);
    family.do({ type: "step.edit", stepId, fields: {}, plan: { keepGoing: true } });
    expect(arrivalOf(family.data, GOAL)).toEqual({ ...arrival, by: "tick" });
  });

  it("comes to the walker with “We did it”, as a new arrival each time", () => {
    const { family, lesson } = swimming();
    const say = (finished) =>
      storyOf(family.do({ type: "goal.finish", goalId: GOAL, finished }).data, GOAL);
    family.tick(lesson);
    const first = say(true);
    expect(first).toMatchObject({ arrival: { by: "weDidIt", place: 1 }, flags: [] });
    expect(say(false)).toMatchObject({ arrival: null, way: { destination: 6 } });
    expect(say(true).arrival?.at).toBeGreaterThan(first.arrival!.at);
    expect(goalProgress(family.data, GOAL).percent).toBe(100);
  });
});

it("gives each step its next date, and offers what is not due as an extra", () => {
  const family = new TestFamily("2027-03-03");
  const standing = (stepId) => standingOf(family.data, family.data.steps[stepId], family.today);
  const fridays = family.addStep("Lesson", { recurrence: "weekly", weekdays: [5] });
  expect(standing(fridays)).toMatchObject({
    isOffered: false,
    takesExtra: true,
    next: "2027-03-05",
  });
  expect(standing(family.addStep("Kick"))).toMatchObject({ isOffered: true, next: "2027-03-04" });
  expect(standing(family.addStep("Last", { targetCount: 1 }))).toMatchObject({
    isOffered: true,
    next: null,
  });
  family.do({ type: "goal.pause", goalId: GOAL, through: "2027-03-09" });
  expect(standing(fridays)).toMatchObject({ takesExtra: false, next: "2027-03-12" });
});

it("gives a teen the map until they choose otherwise", () => {
  const family = new TestFamily();
  const looks = () => [KID, TEEN].map((id) => lookOf(family.data.members[id]));
  expect(looks()).toEqual(["storybook", "map"]);
  family.do({ type: "member.style", memberId: TEEN, fields: { look: "storybook" } }, { by: TEEN });
  expect(looks()).toEqual(["storybook", "storybook"]);
});

it("keeps a finished goal under way for as long as a habit is kept", () => {
  const family = new TestFamily();
  const stepId = family.addStep("Brush", { targetCount: 1 });
  const underWay = ({ data, today }) => isUnderWay(data, GOAL, today);
  expect(underWay(family.tick(stepId))).toBe(false);
  expect(
    underWay(family.do({ type: "step.edit", stepId, fields: {}, plan: { keepGoing: true } })),
  ).toBe(true);
});

it.each([KID, TEEN])(
  "offers next two other ready-made goals that suit the child, from the same group first",
  (childId) => {
    const [{ id: templateId, category }] = templatesIn("money");
    const { data } = new TestFamily().do({
      type: "goal.edit",
      goalId: GOAL,
      fields: { templateId, category, childId },
    });
    const related = relatedTemplates(data, data.goals[GOAL]);
    expect(
      related.filter((each) => each.id !== templateId && suitsMember(each, data.members[childId])),
    ).toHaveLength(2);
    expect(related[0].category).toBe("money");
  },
);
