import { addRest, currentPlan, dayList, membersOf, restOn, restsOf } from "@family-trail/core";
import { GOAL, idOf, KID, ORGANIZER, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { dayShown } from "@/src/store/shownListSlice";
import {
  FRIDAY,
  MONDAY,
  openToday,
  press,
  rowOf,
  shownTitles,
  THURSDAY,
  TODAY,
  TUESDAY,
} from "./support";

let family;
beforeEach(() => void (family = new TestFamily(MONDAY)));

const rest = (name: string, days) =>
  family.do(addRest(idOf(name), { memberId: KID, ...days }).drafts[0]);
const expectSaid = (words: string | RegExp) => expect(screen.getAllByText(words)).not.toEqual([]);

async function quickAdd(title: string, howOften = "Once") {
  await press("Add a step");
  fireEvent.changeText(screen.getByLabelText("What is the step?"), title);
  await press(howOften, "radio");
  await press("Add");
}

describe("rows", () => {
  it("a flexible one counts its week and does not hold up the day", async () => {
    family.tick(family.addStep("Piano", { recurrence: "flexible", timesPerWeek: 3 }));
    family.addStep("Lesson", { lastDay: TODAY });
    openToday(family);
    expect(rowOf("Lesson")).toHaveAccessibleName(/last time/);
    await press(/^Lesson/, "checkbox");
    expectSaid("All done for today");
    await press(/^Piano.*1 of 3 this week/, "checkbox");
    expect(rowOf("Piano")).toHaveAccessibleName(/2 of 3 this week/);
  });

  it("an extra tick is listed, and stays under the finger when it is taken back", async () => {
    family.addStep("Swim", { recurrence: "weekly", weekdays: [5] });
    const phone = openToday(family);
    await press("Extra tick");
    await press(/^Swim/);
    expect(dayList(phone.family(), TODAY)).toMatchObject([{ extra: true, ownerId: KID }]);
    await press(/^Swim/, "checkbox");
    expect(rowOf("Swim")).not.toBeChecked();
  });

  it("a child is offered one more, and an adult the step that the goal waits for", async () => {
    family.tick(family.addStep("Practise", { targetCount: 1 }));
    family.addStep("Book the test", { recurrence: "once", ownerId: ORGANIZER });
    openToday(family, { shown: null });
    expectSaid("One more");
    await press("Later, 0");
    await press(/^Practise/, "checkbox");
    await press(/^Book the test/, "checkbox");
    expect(shownTitles()).toEqual(["Practise", "Book the test"]);
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
  });

  it("an awaited step that recurs is shown once when it gets its extra tick", async () => {
    family.addStep("Drive", { recurrence: "weekly", weekdays: [5], ownerId: ORGANIZER });
    openToday(family, { shown: ORGANIZER });
    await press(/^Drive/, "checkbox");
    expect(rowOf("Drive")).toBeChecked();
  });
});

describe("toasts say where a step went", () => {
  it("when it is added on a rest day, and then put off", async () => {
    rest("ill", { from: TODAY, to: THURSDAY });
    openToday(family);
    await quickAdd("Take medicine");
    expectSaid("On Mia's list for today: Take medicine");
    await press("Options for Take medicine");
    await press(/^Not today/);
    expectSaid("On Mia's list under Still open: Take medicine");
    expect(shownTitles()).toEqual(["Take medicine"]);
  });

  it("when one in Later is put off", async () => {
    family.addStep("Buy goggles", { recurrence: "once" }, { dueDate: "2027-03-20" });
    openToday(family);
    await press("Later, 1");
    await press("Options for Buy goggles");
    await press(/^Not this day/);
    expectSaid("On Mia's list under Later: Buy goggles");
    expect(shownTitles()).toEqual(["Buy goggles"]);
  });

  it("when a recurring one, which keeps going, starts after a rest", async () => {
    rest("ill", { from: TODAY, to: THURSDAY });
    const phone = openToday(family);
    await quickAdd("Floss", "Every day");
    expectSaid("On Mia's list for Friday: Floss");
    expect(Object.values(phone.family().steps).map(currentPlan)).toMatchObject([
      { keepGoing: true },
    ]);
  });

  it("when its goal is paused", async () => {
    openToday(family.do({ type: "goal.pause", goalId: GOAL, through: "2027-03-19" }));
    await quickAdd("Find a towel");
    expectSaid(/^Waiting while its goal is paused, through .*19.*: Find a towel/);
  });
});

test.each([
  ["Once", TUESDAY],
  ["Every day", TODAY],
])(
  "a step added from yesterday (%s) starts on %s, and Undo leaves no row",
  async (howOften, first) => {
    const phone = openToday(family);
    const listedOn = () =>
      [TUESDAY, TODAY].filter((day) => dayList(phone.family(), day).length > 0);
    await act(async () => void phone.store.dispatch(dayShown(TUESDAY)));
    await quickAdd("Floss", howOften);
    expect(listedOn()).toEqual([first]);
    await press("Undo");
    expect(listedOn()).toEqual([]);
  },
);

describe("rest days", () => {
  it("End now ends rests that overlap", async () => {
    family.addStep("Read");
    rest("ill", { from: MONDAY, to: THURSDAY });
    rest("away", { from: TUESDAY, to: FRIDAY });
    const phone = openToday(family);
    await press("Rest days");
    await press(/^End now: Mia, Mon/);
    await press("Close");
    expect(shownTitles()).toEqual(["Read"]);
    expect(restOn(phone.family(), KID, TUESDAY)).toBeDefined();
  });

  it("a rest is made longer", async () => {
    rest("ill", { from: TUESDAY, to: TODAY, label: "ill" });
    const phone = openToday(family);
    await press("Rest days");
    await press(/^Change: Mia/);
    await press("A week", "radio");
    await press("Save rest days");
    expect(restsOf(phone.family(), KID)).toMatchObject([
      { from: TUESDAY, to: "2027-03-08", label: "ill" },
    ]);
  });

  it("the family's holiday is added and ended as one, and leaves a repeating rest alone", async () => {
    rest("homes", { from: MONDAY, to: FRIDAY, repeatWeeks: 2 });
    const phone = openToday(family, { shown: null });
    const resting = () =>
      membersOf(phone.family()).filter(({ id }) => restOn(phone.family(), id, TODAY));
    await press("We are all away");
    await press("Add rest days");
    expect(resting()).toHaveLength(4);
    await press("Rest days");
    await press(/^End now: Everyone/);
    expect(resting()).toMatchObject([{ id: KID }]);
    expectSaid(/Mia still has others today/);
  });
});
