import { KID, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
// Loaded here, so that compiling them does not count against a test's time.
import "@/app/(tabs)/TodayScreen";
import "@/app/child/ChildHomeScreen";
import "@/app/child/ChildUnlockScreen";
import { prefsChanged } from "@/src/store/prefsSlice";
import { renderApp, setToday } from "../support/render";

/** Android asks the newest listener first, and leaves the app when none answers true. */
function standInBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return function press() {
    let staysInApp;
    act(() => void (staysInApp = [...listeners].reverse().some((listener) => listener())));
    return staysInApp;
  };
}

test("Android's back button goes back within child view, and never out of it", () => {
  setToday("2027-03-03");
  const pressBack = standInBackButton();
  const { store } = renderApp({ data: new TestFamily().data, prefs: { tourDone: true } });
  expect(pressBack()).toBe(false);

  act(() => void store.dispatch(prefsChanged({ childViewMemberId: KID })));
  fireEvent.press(screen.getByRole("button", { name: "Leave child view" }));
  expect(screen.getByText("For grown-ups")).toBeTruthy();
  expect([pressBack(), pressBack()]).toEqual([true, true]);
  expect(screen.queryByText("For grown-ups")).toBeNull();
  expect(screen.getByText("Hello, Mia!")).toBeTruthy();

  act(() => void store.dispatch(prefsChanged({ childViewMemberId: null })));
  expect(pressBack()).toBe(false);
});
