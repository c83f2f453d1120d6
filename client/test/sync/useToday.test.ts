import { act, renderHook } from "@testing-library/react-native";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { useToday } from "@/hooks/useToday";

function todayFrom(now: Date) {
  jest.useFakeTimers({ now });
  const listen = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove() {} });
  const { result } = renderHook(useToday);
  return { result, resume: () => act(() => listen.mock.lastCall[1]("active")) };
}

afterEach(() => jest.useRealTimers());

test("it rolls over at midnight, and not before", () => {
  const { result } = todayFrom(new Date(2027, 2, 27, 23, 50));
  act(() => jest.advanceTimersByTime(599_999));
  expect(result.current).toBe("2027-03-27");
  act(() => jest.advanceTimersByTime(1));
  expect(result.current).toBe("2027-03-28");
});

test("it catches up on resume, though no timer ran", () => {
  const { result, resume } = todayFrom(new Date(2027, 2, 1, 9));
  jest.setSystemTime(new Date(2027, 2, 4, 9));
  resume();
  expect(result.current).toBe("2027-03-04");
});

test("it follows a clock that is set back", () => {
  const { result } = todayFrom(new Date(2027, 2, 1, 9));
  jest.setSystemTime(new Date(2027, 1, 20, 9));
  act(() => jest.advanceTimersByTime(30_000));
  expect(result.current).toBe("2027-02-20");
});

test("it follows the system's zone, even where Date keeps the old one", () => {
  const { result, resume } = todayFrom(new Date("2027-03-01T10:30Z"));
  const days = ["Pacific/Kiritimati", "Pacific/Pago_Pago"].map((timeZone) => {
    jest.mocked(getCalendars).mockReturnValue([{ timeZone }]);
    resume();
    return result.current;
  });
  expect(days).toEqual(["2027-03-02", "2027-02-28"]);
});
