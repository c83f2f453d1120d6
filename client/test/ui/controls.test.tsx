import { MEMBER_COLORS, PROBLEM_CODES } from "@family-trail/core";
import { TestFamily } from "@family-trail/core/testing";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { t } from "i18next";
import { useState } from "react";
import { Modal, Platform } from "react-native";
import {
  Button,
  confirm,
  DateField,
  initialOf,
  Sheet,
  showToast,
  TimeField,
} from "@/components/ui";
import { initialsAmong } from "@/components/ui/initials";
import { palettes } from "@/constants/theme";
import { formatDay, formatTime, formatWeek } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";
import { problemText } from "@/src/i18n/problems";
import { renderPart } from "../support/render";

const localization = jest.requireMock("expo-localization");

const show = (part) => renderPart(part, { data: new TestFamily().data });
const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const pressAndroidBack = () =>
  act(() => screen.UNSAFE_getAllByType(Modal).at(-1).props.onRequestClose());

function SheetWith({ onPress }) {
  const [open, setOpen] = useState(true);
  return (
    <Sheet visible={open} title="Choices" onClose={() => setOpen(false)}>
      <Button label="Act" onPress={() => onPress(() => setOpen(false))} />
    </Sheet>
  );
}

describe("a sheet", () => {
  it("hands its toast to the screen when it closes", () => {
    const undo = jest.fn();
    show(<SheetWith onPress={(close) => [close(), showToast("Skipped", { undo })]} />);
    press("Act");
    expect(screen.queryByText("Choices")).toBeNull();
    press("Undo");
    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("Skipped")).toBeNull();
  });

  it("answers the back button with no to its question first, and then closes", async () => {
    let answer;
    show(<SheetWith onPress={() => (answer = confirm({ title: "Sure?", confirmLabel: "Yes" }))} />);
    press("Act");
    expect(screen.getAllByText("Sure?")).toHaveLength(1);
    pressAndroidBack();
    expect(await answer).toBe(false);
    expect(screen.getByText("Choices")).toBeTruthy();
    pressAndroidBack();
    expect(screen.queryByText("Choices")).toBeNull();
  });
});

it("presents again, on iOS, a modal that opened as another closed and never showed", () => {
  jest.useFakeTimers();
  show(
    <SheetWith onPress={(close) => [close(), confirm({ title: "Sure?", confirmLabel: "Yes" })]} />,
  );
  press("Act");
  const first = screen.UNSAFE_getByType(Modal).instance;
  act(() => jest.advanceTimersByTime(300));
  expect(screen.UNSAFE_getByType(Modal).instance !== first).toBe(Platform.OS === "ios");
  expect(screen.getByText("Sure?")).toBeTruthy();
  jest.useRealTimers();
});

describe("date and time fields", () => {
  /** Picks through this platform's own picker, and gives the moment at which it opened. */
  function pick(name: RegExp, picked: Date) {
    if (Platform.OS === "android") {
      const dialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
      press(name);
      const [options] = dialog.mock.lastCall;
      act(() => options.onValueChange({}, picked));
      return { opened: options.value, zone: options.timeZoneName };
    }
    press(name);
    const picker = screen.getByTestId("moment-picker");
    const opened = new Date(picker.props.date);
    const zone = picker.props.timeZoneName;
    fireEvent(picker, "change", { nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } });
    press("Done");
    return { opened, zone };
  }

  it("reads and gives local calendar days", () => {
    const onChange = jest.fn();
    show(<DateField clearable label="Due" value="2027-03-01" onChange={onChange} />);
    expect(pick(/^Due, 1 March 2027/, new Date(2027, 2, 28, 23, 30)).opened.getDate()).toBe(1);
    press("Clear Due");
    expect(onChange.mock.calls).toEqual([["2027-03-28"], [null]]);
  });

  it("carries a time of day in UTC, on which Hermes and the system agree", () => {
    const onChange = jest.fn();
    show(<TimeField label="At" value="18:00" onChange={onChange} />);
    const { opened, zone } = pick(/^At, 18:00/, new Date("2024-01-01T07:05Z"));
    expect([opened.getUTCHours(), zone]).toEqual([18, "UTC"]);
    expect(onChange.mock.calls).toEqual([["07:05"]]);
  });
});

it.each([
  ["mia", "M"],
  ["👩🏽‍🚀 Zoë", "Z"],
  ["👩🏽‍🚀", "👩🏽‍🚀"],
  ["🇳🇿", "🇳🇿"],
  ["美咲", "美"],
  ["प्रिया", "प्रि"],
  ["क्षमा", "क्ष"],
  ["เมย์", "เม"],
  ["", ""],
])("takes from %j the initial %j", (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});

it("tells apart members who share an initial", () => {
  const names = ["Ava", "Alex", "Mia", "Mila", "Sam", "Tom A", "Tom B"];
  const initials = names.map((name) =>
    initialsAmong(
      name,
      names.filter((other) => other !== name),
    ),
  );
  expect(initials).toEqual(["Av", "Al", "Ma", "Ml", "S", "TA", "TB"]);
});

it("keeps an Arabic name from reordering the words around it", () => {
  expect(t("common.labelled", { label: "ليلى", value: 3 })).toBe("\u200e\u2068ليلى\u2069, 3");
  expect(dotted("17:00", "ليلى", "<Mia>")).toBe("17:00 · \u200e\u2068ليلى\u2069 · <Mia>");
});

it("writes dates and times as the phone's region does", () => {
  const written = () => [
    formatDay("2027-03-03"),
    formatWeek("2027-03-01", "2027-03-03"),
    formatTime("00:05"),
  ];
  expect(written()).toEqual(["Wed 3 Mar", "1 – 7 March", "0:05"]);
  const locales = jest
    .spyOn(localization, "getLocales")
    .mockReturnValue([{ languageTag: "en-US" }]);
  localization.getCalendars.mockReturnValueOnce([{ uses24hourClock: false }]);
  expect(written()).toEqual(["Wed, Mar 3", "March 1 – 7", "12:05 am"]);
  locales.mockRestore();
});

it("drops the second half of a double tap on a control that has gone, and no other tap", () => {
  jest.useFakeTimers();
  const beneath = jest.fn();
  show(
    <>
      <Button label="Beneath" onPress={beneath} />
      <SheetWith onPress={(close) => close()} />
    </>,
  );
  const tapAt = (name, pageY) =>
    fireEvent.press(screen.getByRole("button", { name }), { nativeEvent: { pageX: 100, pageY } });
  tapAt("Act", 500);
  tapAt("Beneath", 505);
  expect(beneath).not.toHaveBeenCalled();
  tapAt("Beneath", 300);
  act(() => jest.advanceTimersByTime(400));
  tapAt("Beneath", 505);
  tapAt("Beneath", 505);
  expect(beneath).toHaveBeenCalledTimes(3);
  jest.useRealTimers();
});

it("words every problem that a form can have", () => {
  expect(
    PROBLEM_CODES.filter((code) => /problems\.|{{/.test(problemText({ code, max: 3 }))),
  ).toEqual([]);
});

describe.each(Object.entries(palettes))("the %s palette", (_name, palette) => {
  function luminance(hex: string) {
    const [r, g, b] = [1, 3, 5]
      .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
      .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
  }
  const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));
  const below = (least, inks, grounds) =>
    inks.flatMap((ink) =>
      grounds
        .filter((ground) => contrast(palette[ink], palette[ground] ?? ground) < least)
        .map((ground) => `${ink} on ${ground}`),
    );

  it("keeps text and the edges of controls readable on their grounds", () => {
    expect([
      ...below(
        4.5,
        ["text", "secondary", "accentStrong"],
        ["page", "card", "raised", "muted", "tint", "tintSoft", "note"],
      ),
      ...below(4.5, ["danger", "heart", "milestone"], ["page", "card", "tintSoft", "dangerTint"]),
      ...below(4.5, ["onAccent"], ["accentStrong"]),
      ...below(4.5, ["onBar", "barAccent"], ["bar"]),
      ...below(4.5, ["onGradient"], ["gradientStart", "gradientEnd"]),
      ...below(4.5, ["onMember"], ["everyone", ...MEMBER_COLORS]),
      ...below(3, ["outline", "accent"], ["page", "card", "tintSoft"]),
    ]).toEqual([]);
  });
});
