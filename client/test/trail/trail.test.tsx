import { shiftDay } from "@family-trail/core";
import { GOAL, idOf, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { GoalCard } from "@/components/goals/GoalCard";
import { MiniTrail } from "@/components/trail/MiniTrail";
import { TrailReplay } from "@/components/trail/TrailReplay";
import { commitDrafts } from "@/src/store/commitDrafts";
import { renderApp, renderPart, setToday } from "../support/render";

const DRAWN = { includeHiddenElements: true };
const KICK = idOf("Kick");

function kicking(days: number, targetCount = 30) {
  const family = new TestFamily("2027-03-28");
  setToday(family.today);
  family.addStep("Kick", { targetCount, firstDay: "2027-03-01" }, { picture: "🦵" });
  for (let day = 0; day < days; day++) family.tick(KICK, shiftDay("2027-03-01", day));
  return family;
}

const layOut = async (testID: string, width: number, height: number) =>
  fireEvent(await screen.findByTestId(testID, DRAWN), "layout", {
    nativeEvent: { layout: { width, height } },
  });

async function openDetail({ data }: TestFamily, phone = {}) {
  const view = renderApp(
    { data, memberId: ORGANIZER, ...phone },
    { name: "GoalDetail", params: { goalId: GOAL } },
  );
  await layOut("goal-detail", 390, 720);
  fireEvent.press(screen.getByLabelText("Show steps and cheers"));
  return view;
}

async function showStrip(part, { data }: TestFamily) {
  const view = renderPart(part, { data, memberId: ORGANIZER });
  await layOut("strip", 350, 88);
  return view;
}

const wait = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const pose = () => screen.getByTestId(/^companion-/, DRAWN).props.testID.split("-")[2];

it("lets a screen reader hear the progress, move along the trail and open a stone", async () => {
  const family = kicking(7, 29);
  family.addStep("float", { recurrence: "once" }, { milestone: true });
  await openDetail(family);

  expect(await screen.findByLabelText(/^7 of 30, next milestone: float, 3 to the /)).toBeTruthy();
  expect(screen.getByRole("button", { name: /^After stone 10: the / })).toBeTruthy();
  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({
    text: "Stones 11 to 20 of 30",
  });
  fireEvent.press(screen.getByRole("button", { name: /^Stone 7: Kick, Mia/ }));
  expect(screen.getByText("Stone 7")).toBeTruthy();
});

it.each([
  ["an adult", {}, true],
  ["a teen", { memberId: TEEN }, false],
  ["child view", { prefs: { childViewMemberId: KID } }, false],
])("shows notes and the adults' controls to %s only if they are one", async (_, phone, shown) => {
  await openDetail(
    kicking(2).do({ type: "goal.edit", goalId: GOAL, fields: { notes: "Go gently" } }),
    phone,
  );
  const seen = ["Go gently", "We did it", "Pause this goal", "Add a treat at the castle"].map(
    (text) => !!screen.queryByText(text),
  );
  expect(seen).toEqual([shown, shown, shown, shown]);
});

it("refuses a treat without words, and keeps a parent's own when the picture changes", async () => {
  const { family } = await openDetail(kicking(2));
  const save = () => act(async () => fireEvent.press(screen.getByText("Save treat")));
  fireEvent.press(screen.getByText("Add a treat at the castle"));
  await save();
  expect(family().goals[GOAL].treats).toBeUndefined();
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText("Treat"), " Waffles at Gran's "),
  );
  await act(async () => fireEvent.press(screen.getByLabelText("Pancake breakfast")));
  await save();
  expect(family().goals[GOAL].treats.end.treat).toEqual({
    title: "Waffles at Gran's",
    picture: "🥞",
  });
});

it.each([
  [0, 0],
  [7, 7],
  [10, 10],
  [11, 1],
])("shows on a card after %i ticks %i real stones", async (days, stones) => {
  await showStrip(<GoalCard goalId={GOAL} />, kicking(days));
  expect(screen.queryAllByText("🦵", DRAWN)).toHaveLength(stones);
  expect(pose()).toBe(days === 10 ? "glad" : "standing");
});

it("has the companion hop with a tick, be glad at a landmark and rest on a rest day, and says so", async () => {
  const family = kicking(9).do({
    type: "treat.set",
    goalId: GOAL,
    place: "1",
    treat: { title: "Pancakes", picture: "🥞" },
  });
  const { today } = family;
  const { store } = await showStrip(<MiniTrail goalId={GOAL} compact />, family);
  const commit = (draft) => act(() => void store.dispatch(commitDrafts([draft])));
  wait(1000);
  expect(screen.getByLabelText(/9 of 30, 1 to the .*, Treat ahead: Pancakes$/)).toBeTruthy();

  commit({ type: "tick.set", stepId: KICK, date: today, memberId: KID });
  expect(pose()).toBe("walking");
  wait(1000);
  expect(pose()).toBe("glad");
  expect(
    screen.getByLabelText(/Time for a treat: Pancakes, Mia's companion jumps for joy$/),
  ).toBeTruthy();

  commit({
    type: "rest.set",
    restId: idOf("rest"),
    fields: { memberId: KID, from: today, to: today, cancelled: false },
  });
  expect(pose()).toBe("resting");
  expect(screen.getByLabelText(/is resting today$/)).toBeTruthy();
});

it("replays a finished trail from landmark to landmark", async () => {
  await showStrip(<TrailReplay goalId={GOAL} />, kicking(23, 23));
  const told = () => screen.getByTestId("trail-replay").props.accessibilityLabel.match(/\d+/)[0];
  fireEvent.press(screen.getByLabelText("Learn to swim, 23 stones to the castle, Walk it again"));
  const beats = [2400, 900, 2400, 900, 2400, 0].map((ms) => {
    const beat = `${pose()} ${told()}`;
    wait(ms);
    return beat;
  });
  expect(beats).toEqual([
    "walking 10",
    "glad 10",
    "walking 20",
    "glad 20",
    "walking 23",
    "glad 23",
  ]);
});
