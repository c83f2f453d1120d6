import { KID, TEEN } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
// Loaded here, so that compiling it does not count against a test's time.
import "@/app/child/ChildHomeScreen";
import { lockWith } from "@/components/child/pinLock";
import { serverUpdateReceived } from "@/src/store/localCopy";
import { renderApp } from "../support/render";

export const TODAY = "2027-03-03";
export const IN_CHILD_VIEW = {
  tourDone: true,
  childViewMemberId: KID,
  childViewLock: lockWith("2468"),
};
export const ON_BOARD = { ...IN_CHILD_VIEW, boardOpen: true, boardChildIds: [KID, TEEN] };

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function openAt(time, family, prefs) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T${time}`) });
  const app = renderApp({ data: family.data, prefs });
  await wait(0);
  /** The server confirms this device's queue, and tells what other phones did to `family`. */
  function sync(meanwhile = () => {}) {
    const sent = app.store.getState().localCopy.queue.map(({ change }) => change);
    sent.forEach((change) => family.do(change));
    meanwhile();
    const update = { patch: family.data, cursor: "1", serverTime: Date.now(), results: sent };
    return act(async () => void app.store.dispatch(serverUpdateReceived(update)));
  }
  return { ...app, sync, prefs: () => app.store.getState().prefs };
}

export const tile = (title) => screen.getByRole("checkbox", { name: new RegExp(`^${title}`) });

export const titles = () =>
  screen.queryAllByRole("checkbox").map((each) => each.props["aria-label"].split(",")[0]);

/** Presses a second after whatever came before, as a deliberate tap would. */
export async function press(name, role = "button") {
  await wait(1000);
  await act(async () => void fireEvent.press(screen.getAllByRole(role, { name })[0]));
}

export const tick = (title) => press(new RegExp(`^${title}`), "checkbox");
