import { KID } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
// Loaded here, so that compiling it does not count against a test's time.
import "@/app/(tabs)/TodayScreen";
import { renderApp } from "../support/render";

export const [MONDAY, TUESDAY, TODAY, THURSDAY, FRIDAY] = [1, 2, 3, 4, 5].map(
  (date) => `2027-03-0${date}`,
);

export const wait = (ms: number) => act(async () => void jest.advanceTimersByTime(ms));

/** Opens Mia's list on Wednesday evening, unless told otherwise. */
export function openToday(family, { time = "18:00", shown = KID, memberId = undefined } = {}) {
  jest.useFakeTimers({ now: new Date(`${TODAY}T${time}`) });
  return renderApp({
    data: family.data,
    memberId,
    prefs: { tourDone: true, shownMemberId: shown },
  });
}

export async function press(name: string | RegExp, role = "button") {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await wait(600);
}

export const rowOf = (title: string) =>
  screen.getByRole("checkbox", { name: new RegExp(`^${title}`) });

export const shownTitles = () =>
  screen.queryAllByRole("checkbox").map((row) => row.props.accessibilityLabel.split(",")[0]);
