import { allTicks } from "@family-trail/core";
import { GOAL, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { columnsIn, screenful, tilesIn } from "@/components/board/layout";
import { IN_CHILD_VIEW, ON_BOARD, openAt, press, tick, tile, titles, TODAY, wait } from "./support";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

let family;
let ids;

beforeEach(() => {
  family = new TestFamily(TODAY);
  const times = { Dress: "07:00", Bed: "07:30", Snack: "15:00", Bath: "18:30", Draw: null };
  ids = Object.fromEntries(
    Object.entries(times).map(([title, timeOfDay]) => [
      title,
      family.addStep(title, {}, { timeOfDay }),
    ]),
  );
});

describe("what the board shows", () => {
  test("the present part of the day, untimed steps and what is still open; the rest after one tap", async () => {
    await openAt("15:30", family.tick(ids.Dress), ON_BOARD);
    expect(screen.getByText("Wednesday afternoon")).toBeOnTheScreen();
    expect(titles()).toEqual(["Snack", "Draw", "Bed"]);
    await press("The rest");
    expect(titles()).toEqual(["Snack", "Draw", "Bed", "Bath", "Dress"]);
    await wait(4 * 60_000);
    expect(titles()).toEqual(["Snack", "Draw", "Bed"]);
  });

  test("no tile moves while a child is ticking, even as the evening begins", async () => {
    await openAt("16:59:55", family.tick(ids.Dress), ON_BOARD);
    await tick("Bed");
    await wait(8000);
    expect(titles()).toEqual(["Snack", "Draw", "Bed"]);
    await wait(30_000);
    expect(titles()).toEqual(["Bath", "Draw", "Snack"]);
  });

  test("One more stays apart from the day's steps, also once it is ticked", async () => {
    family = new TestFamily("2027-03-02");
    family.tick(family.addStep("Float", { targetCount: 1 }));
    family.addStep("Book lessons", { recurrence: "once", ownerId: ORGANIZER });
    const app = await openAt("09:00", family, ON_BOARD);
    await tick("Float");
    await wait(60_000);
    expect(screen.getByText("One more, if you like")).toBeOnTheScreen();
    expect(titles()).toEqual(["Float"]);
    expect(allTicks(app.family()).at(-1)).toMatchObject({ date: TODAY, byMemberId: KID });
  });

  test("a child who is removed elsewhere leaves it, and it stays locked", async () => {
    const app = await openAt("09:00", family, ON_BOARD);
    await app.sync(() => family.do({ type: "member.remove", memberId: KID }));
    expect(screen.queryByText("Mia")).toBeNull();
    expect(screen.getByLabelText("Leo")).toBeOnTheScreen();
    expect(app.prefs()).toMatchObject({ boardOpen: true, childViewMemberId: TEEN });
  });
});

describe("touch", () => {
  const finger = (title) => {
    const { handlerTag } = getByGestureTestId(tile(title).props["aria-label"]);
    const move = (oldState, state) =>
      DeviceEventEmitter.emit("onGestureHandlerStateChange", { handlerTag, oldState, state });
    return {
      land: () => act(async () => move(State.UNDETERMINED, State.BEGAN)),
      lift: () => act(async () => [move(State.BEGAN, State.ACTIVE), move(State.ACTIVE, State.END)]),
      slideOff: () => act(async () => move(State.BEGAN, State.FAILED)),
    };
  };

  test("two fingers that are down together each tick, in their own child's name", async () => {
    const run = family.addStep("Run", { ownerId: TEEN });
    const app = await openAt("09:00", family, ON_BOARD);
    const [mia, leo, scrolling] = ["Dress", "Run", "Bed"].map(finger);
    for (const move of [
      mia.land,
      leo.land,
      scrolling.land,
      scrolling.slideOff,
      leo.lift,
      mia.lift,
    ]) {
      await move();
    }
    expect(allTicks(app.family())).toMatchObject([
      { stepId: run, memberId: TEEN, byMemberId: TEEN },
      { stepId: ids.Dress, memberId: KID, byMemberId: KID },
    ]);
  });

  test("a screen reader ticks without a finger", async () => {
    await openAt("09:00", family, ON_BOARD);
    fireEvent(tile("Dress"), "accessibilityAction", { nativeEvent: { actionName: "activate" } });
    expect(tile("Dress")).toBeChecked();
  });

  test("a finger's bounce is one tap, and a later tap unticks", async () => {
    await openAt("09:00", family, IN_CHILD_VIEW);
    await tick("Dress");
    await wait(200);
    fireEvent.press(tile("Dress"));
    expect(tile("Dress")).toBeChecked();
    await tick("Dress");
    expect(tile("Dress")).not.toBeChecked();
  });
});

describe("left on", () => {
  test("the board stays awake, dims in quiet hours and wakes on the new day", async () => {
    await openAt("23:57", family.tick(ids.Draw), ON_BOARD);
    expect(useKeepAwake).toHaveBeenCalled();
    expect(tile("Draw")).toBeChecked();
    await wait(4 * 60_000);
    expect(titles()).toEqual([]);
    await press("Tap to wake the board");
    expect(screen.getByText("Thursday morning")).toBeOnTheScreen();
    expect(tile("Draw")).not.toBeChecked();
  });

  test("child view leaves the screen to the phone", async () => {
    useKeepAwake.mockClear();
    await openAt("22:00", family, IN_CHILD_VIEW);
    await wait(4 * 60_000);
    expect(useKeepAwake).not.toHaveBeenCalled();
    expect(titles()).toContain("Bath");
  });

  test("a trail that was left open gives way to the board, and never shows the adults' notes", async () => {
    family.do({
      type: "goal.edit",
      goalId: GOAL,
      fields: { notes: "She is scared of the deep end" },
    });
    const app = await openAt("09:00", family, ON_BOARD);
    await press(/^Learn to swim/);
    expect(screen.queryByText("Wednesday morning")).toBeNull();
    expect(screen.queryByText(/deep end/, { includeHiddenElements: true })).toBeNull();
    await wait(6 * 60_000);
    expect(screen.getByText("Wednesday morning")).toBeOnTheScreen();
    expect(app.prefs().boardOpen).toBe(true);
  });
});

test.each([
  // width, children, text size → columns, tiles in each
  [320, 3, 1, 1, 2],
  [320, 3, 2, 1, 1],
  [768, 3, 1, 3, 2],
  [768, 3, 2, 2, 1],
  [1024, 2, 1, 2, 3],
  [1024, 6, 1, 4, 2],
])(
  "%i points for %i children at text size %i hold %i columns of %i",
  (width, children, scale, columns, tiles) => {
    const fitted = columnsIn(width, children, scale);
    expect([fitted.count, tilesIn(fitted.width, scale).count]).toEqual([columns, tiles]);
  },
);

test("five children on three columns share two full screens", () => {
  const screens = [..."abcde"].map((child) => screenful([..."abcde"], child, 3).join(""));
  expect(screens).toEqual(["abc", "abc", "abc", "cde", "cde"]);
});
