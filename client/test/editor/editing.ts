import { stepsOf } from "@family-trail/core";
import { GOAL, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { navigationRef } from "@/src/navigation/navigationRef";
import { commitDrafts } from "@/src/store/commitDrafts";
import { renderApp, setToday } from "../support/render";

/** A Monday. */
export const TODAY = "2027-03-01";

export let family: TestFamily;
beforeEach(() => {
  setToday(TODAY);
  family = new TestFamily(TODAY);
});

export const open = (name: string, params?: object) =>
  renderApp({ data: family.data }, { name: "UnsentChanges" }, { name, params });

/** Taps come a second apart, so that none is taken for the second of a double tap. */
export async function press(name: string | RegExp, role = "button") {
  act(() => jest.advanceTimersByTime(1000));
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}
export const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

/** Sets a date or a time. The phone's own pickers have their tests. */
export const choose = (label: string, value: string) =>
  act(async () => screen.UNSAFE_getByProps({ label }).props.onChange(value));

export const route = () => navigationRef.getCurrentRoute()?.name;
export const titles = (app, goalId = GOAL) =>
  stepsOf(app.family(), goalId).map(({ title }) => title);
export const sent = (app) =>
  app.store.getState().localCopy.queue.map((entry) => entry.change ?? entry);

/** A change that arrives while a form is open. */
export const meanwhile = (app, ...drafts) =>
  act(() => void app.store.dispatch(commitDrafts(drafts)));
