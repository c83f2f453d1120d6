import { GOAL, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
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
import { renderApp, renderPart } from "../support/render";

const { data } = new TestFamily();

function refuseAnEdit(store) {
  act(() => {
    store.dispatch(
      commitDrafts([{ type: "goal.edit", goalId: GOAL, fields: { notes: "Bring goggles" } }]),
    );
    const results = store
      .getState()
      .localCopy.queue.map(({ change }) => ({ id: change.id, refusal: { code: "memberRemoved" } }));
    store.dispatch(
      serverUpdateReceived({ patch: {}, cursor: "1", serverTime: Date.now(), results }),
    );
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
