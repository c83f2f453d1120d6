import { allTicks, goalDraft, tickDraft } from "@family-trail/core";
import { KID, TEEN, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import React from "react";
// Loaded here, so that compiling them does not count against a test's time.
import "@/app/(tabs)/ScheduleScreen";
import "@/app/(tabs)/TodayScreen";
import "@/app/child/ChildHomeScreen";
import { commitDrafts } from "@/src/store/commitDrafts";
import { renderApp, setToday } from "../support/render";

// Each part is watched through something that it calls on every render.
const mockRendered = [];
function mockWatch(path, name, describe) {
  const actual = jest.requireActual(path);
  return {
    ...actual,
    [name]: (...given) => {
      mockRendered.push(describe(...given));
      return actual[name](...given);
    },
  };
}
jest.mock("@/components/today/useRow", () =>
  mockWatch("@/components/today/useRow", "useRow", (row) => `row ${row.stepId} ${row.date}`),
);
jest.mock("@/components/today/dayState", () =>
  mockWatch(
    "@/components/today/dayState",
    "useDayState",
    (scope) => `ring ${scope.memberId} ${scope.day}`,
  ),
);
jest.mock("@/components/today/useBelowDay", () =>
  mockWatch("@/components/today/useBelowDay", "useBelowDay", () => "list"),
);
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
}));

const TODAY = "2027-03-03";

function familyWithChores(count) {
  setToday(TODAY);
  const family = new TestFamily(TODAY);
  const steps = Array.from({ length: count }, (_, n) =>
    family.addStep(`Chore ${n} x`, { ownerId: n % 2 ? TEEN : KID }),
  );
  return { data: family.data, steps };
}

async function rendersOfTick(name) {
  await act(async () => void jest.advanceTimersByTime(1000));
  mockRendered.length = 0;
  await act(async () => fireEvent.press(screen.getAllByRole("checkbox", { name })[0]));
  expect(screen.getAllByRole("checkbox", { name })[0]).toBeChecked();
  await act(async () => void jest.advanceTimersByTime(100));
  return [...new Set(mockRendered)].sort();
}

test("a tick renders its row and the rings that count it, and not the list", async () => {
  const { data, steps } = familyWithChores(6);
  renderApp({ data, prefs: { tourDone: true } });
  expect(await rendersOfTick(/^Chore 2 /)).toEqual([
    `ring ${KID} ${TODAY}`,
    `ring null ${TODAY}`,
    `row ${steps[2]} ${TODAY}`,
  ]);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test("in child view it renders its row alone", async () => {
  const { data, steps } = familyWithChores(6);
  renderApp({ data, prefs: { tourDone: true, childViewMemberId: KID } });
  expect(await rendersOfTick(/^Chore 2 /)).toEqual([`row ${steps[2]} ${TODAY}`]);
});

test("a long list starts with a screenful of rows, and a closed fold with none", () => {
  const { data } = familyWithChores(150);
  mockRendered.length = 0;
  renderApp({ data, prefs: { tourDone: true, shownMemberId: KID } });
  const rows = new Set(mockRendered.filter((entry) => entry.startsWith("row")));
  expect(rows.size).toBeGreaterThan(5);
  expect(rows.size).toBeLessThan(12);
  expect([...rows].every((entry) => entry.endsWith(TODAY))).toBe(true);
});

test("two taps within one frame leave the step open", async () => {
  const { data } = familyWithChores(1);
  const { family } = renderApp({ data, prefs: { tourDone: true } });
  fireEvent.press(screen.getByRole("checkbox"));
  fireEvent.press(screen.getByRole("checkbox"));
  await act(async () => void jest.advanceTimersByTime(100));
  expect(screen.getByRole("checkbox")).not.toBeChecked();
  expect(allTicks(family())).toEqual([]);
});

test("a tick is made as it is tapped, and its box is drawn before all else", async () => {
  const { data } = familyWithChores(1);
  const { family } = renderApp({ data, prefs: { tourDone: true } });
  mockRendered.length = 0;
  fireEvent.press(screen.getByRole("checkbox"));
  expect(allTicks(family())).toHaveLength(1);
  expect(screen.getByRole("checkbox")).toBeChecked();
  expect(mockRendered).toEqual([]);

  await act(async () => void jest.advanceTimersByTime(1));
  expect(screen.getByText("All done for today")).toBeVisible();
});

test("a first trail comes at once, so that it moves no row afterwards", async () => {
  setToday(TODAY);
  const { data } = new TestFamily(TODAY);
  // Deferred values keep their first value, as if the phone never had time for them.
  const useFirstValue = (value) => React.useState(value)[0];
  const deferring = jest.spyOn(React, "useDeferredValue").mockImplementation(useFirstValue);
  const { store, unmount } = renderApp({ data: { ...data, goals: {} }, prefs: { tourDone: true } });
  expect(screen.queryByTestId("mini-trail")).toBeNull();
  const goal = goalDraft("firstgoal0000000", { title: "Calm mornings", childId: KID });
  await act(async () => void store.dispatch(commitDrafts([goal])));
  expect(screen.getByTestId("mini-trail")).toBeVisible();
  unmount();
  deferring.mockRestore();
});

test("a hidden Today draws nothing, and is up to date when it comes back", async () => {
  const { data, steps } = familyWithChores(1);
  const { store } = renderApp({ data, prefs: { tourDone: true } });
  await act(async () => fireEvent.press(screen.getByLabelText("Schedule")));
  await act(async () => void jest.advanceTimersByTime(1000));
  mockRendered.length = 0;
  const tick = tickDraft({ stepId: steps[0], date: TODAY, ownerId: KID }, TODAY);
  await act(async () => void store.dispatch(commitDrafts([tick])));
  expect(mockRendered).toEqual([]);

  await act(async () => fireEvent.press(screen.getByLabelText("Today")));
  expect(screen.getByRole("checkbox")).toBeChecked();
});

test("a step that keeps going is counted up to its target and no further", () => {
  setToday(TODAY);
  const family = new TestFamily("2027-03-01");
  for (const [title, targetCount] of [
    ["Brush", 2],
    ["Read", 3],
  ]) {
    const stepId = family.addStep(title, { targetCount, keepGoing: true });
    for (const date of ["2027-03-01", "2027-03-02"]) {
      family.do({ type: "tick.set", stepId, memberId: KID, date });
    }
  }
  renderApp({ data: family.data, prefs: { tourDone: true } });
  expect(screen.getByRole("checkbox", { name: /^Read.*2 of 3/ })).toBeVisible();
  expect(screen.getByRole("checkbox", { name: /^Brush/ })).not.toHaveAccessibleName(/2 of 2/);
});
