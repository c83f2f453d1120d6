import { GOAL, GUARDIAN, KID, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Text } from "react-native";
import { OfflineBanner } from "@/components/sync/OfflineBanner";
import { StoreGate } from "@/components/sync/StoreGate";
import { deviceClockAndIds } from "@/src/services/clockAndIds";
import { createPhone } from "@/src/services/sync/phone";
import { commitDrafts } from "@/src/store/commitDrafts";
import { connectionChanged } from "@/src/store/healthSlice";
import { serverUpdateReceived } from "@/src/store/localCopy";
import { selectParked, selectQueuedCount } from "@/src/store/selectors";
import { memoryStorage } from "../../../simulation/memoryStorage";
import { renderApp, renderPart, setToday } from "../support/render";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const { data } = new TestFamily();
const press = (name) => act(async () => void fireEvent.press(screen.getByRole("button", { name })));

beforeEach(() => setToday("2027-03-01"));

function refuseAnEdit(store, code = "memberRemoved", patch = {}) {
  act(() => {
    store.dispatch(
      commitDrafts([{ type: "goal.edit", goalId: GOAL, fields: { notes: "Bring goggles" } }]),
    );
    const results = store
      .getState()
      .localCopy.queue.map(({ change }) => ({ id: change.id, refusal: { code } }));
    store.dispatch(serverUpdateReceived({ patch, cursor: "1", serverTime: Date.now(), results }));
  });
}

test("the banner shows only while offline, and a refusal raises a toast", () => {
  const { store } = renderPart(<OfflineBanner />, { data });
  expect(screen.queryByText("Offline – changes will sync")).toBeNull();
  act(() => void store.dispatch(connectionChanged("offline")));
  screen.getByText("Offline – changes will sync");
  refuseAnEdit(store);
  screen.getByText("A change could not be saved.");
});

test("a refused change shows its text and reason, and can be sent again", () => {
  const { store, family } = renderApp({ data }, { name: "UnsentChanges" });
  screen.getByText("Everything is saved");
  refuseAnEdit(store);
  screen.getByText("Bring goggles");
  screen.getByText("That person is no longer in the family.");
  fireEvent.press(screen.getByRole("button", { name: "Try again: Edit a goal: Learn to swim" }));
  expect(selectQueuedCount(store.getState())).toBe(1);
  expect(family().goals[GOAL].notes).toBe("Bring goggles");
  screen.getByText(/One change is waiting/);
});

test("a refused change is discarded only after a question", async () => {
  const { store } = renderApp({ data }, { name: "UnsentChanges" });
  refuseAnEdit(store);
  fireEvent.press(screen.getByRole("button", { name: /^Discard: / }));
  await screen.findByText("Discard this change?");
  expect(selectParked(store.getState())).toHaveLength(1);
  fireEvent.press(screen.getByLabelText("Discard"));
  await screen.findByText("Everything is saved");
});

test("what waits is listed, with the reason why", () => {
  const family = new TestFamily();
  const stepId = family.addStep("Swim");
  const { store } = renderApp({ data: family.data }, { name: "UnsentChanges" });
  act(() => {
    store.dispatch(connectionChanged("appOutdated"));
    store.dispatch(
      commitDrafts([
        { type: "tick.set", stepId, date: "2027-03-01", memberId: KID },
        { type: "review.write", weekStart: "2027-02-22", text: "A calm week" },
      ]),
    );
  });
  screen.getByText(/^2 changes are waiting.*until this app is updated/);
  screen.getByText("Tick: Swim");
  screen.getByText(/^Mia · Monday,? 1 March/);
  screen.getByText(/A calm week/);
});

test("work on a goal that was deleted elsewhere can be copied, or go on with the goal", async () => {
  const { store, family } = renderApp({ data }, { name: "UnsentChanges" });
  const { goals } = new TestFamily().do({ type: "goal.delete", goalId: GOAL, deleted: true }).data;
  refuseAnEdit(store, "deleted", { goals });
  screen.getByText("“Learn to swim” was deleted on another phone.");
  await press(/^Copy/);
  expect(setStringAsync).toHaveBeenLastCalledWith("Bring goggles");
  await press(/^Bring it back/);
  expect(family().goals[GOAL]).toMatchObject({ deletedOn: null, notes: "Bring goggles" });
  expect(selectParked(store.getState())).toEqual([]);
});

describe("notes that lost to the other parent's", () => {
  const write = (notes) => ({ type: "goal.edit", goalId: GOAL, fields: { notes }, replaces: null });
  const clash = new TestFamily().do(write("Mine")).do(write("Theirs"), { by: GUARDIAN }).data;
  const open = (memberId?) => renderApp({ data: clash, memberId }, { name: "UnsentChanges" });

  test("are offered to their author only", () => {
    open(GUARDIAN);
    screen.getByText("Everything is saved");
  });

  test("can be used, with Undo, or kept beside the others", async () => {
    const { family } = open();
    await press(/^Use mine/);
    expect(family().goals[GOAL].notes).toBe("Mine");
    screen.getByText("Your words are back.");
    await act(async () => void jest.advanceTimersByTime(1000));
    await press("Undo");
    expect(family().goals[GOAL].notes).toBe("Theirs");
    await act(async () => void jest.advanceTimersByTime(1000));
    await press(/^Keep both/);
    expect(family().goals[GOAL].notes).toBe("Theirs\n\nMine");
    expect(screen.queryByText("You wrote")).toBeNull();
  });

  test("are dismissed only after a question", async () => {
    const { family } = open();
    await press(/^Dismiss: /);
    screen.getByText("Dismiss what you wrote?");
    expect(family().goals[GOAL].lostNotes).toHaveLength(1);
    await act(async () => void fireEvent.press(screen.getByLabelText("Dismiss")));
    expect(family().goals[GOAL]).toMatchObject({ notes: "Theirs", lostNotes: undefined });
  });
});

test("the app is held back after a failed read, and opens on a retry", async () => {
  const read = jest.fn().mockRejectedValueOnce(new Error("Busy"));
  const phone = createPhone({
    storage: memoryStorage(new Map(), read),
    clockAndIds: deviceClockAndIds,
  });
  await phone.open();
  render(
    <StoreGate phone={phone}>
      <Text>The app</Text>
    </StoreGate>,
  );
  screen.getByText("Could not read this phone’s storage");
  expect(screen.queryByText("The app")).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await screen.findByText("The app");
});
