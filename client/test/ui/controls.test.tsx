import { MEMBER_COLORS, PROBLEM_CODES } from "@family-trail/core";
import { TestFamily } from "@family-trail/core/testing";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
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
import { palettes } from "@/constants/theme";
import { problemText } from "@/src/i18n/problems";
import { renderPart } from "../support/render";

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

describe("date and time fields", () => {
  /** Picks through this platform's own picker, and gives the moment at which it opened. */
  function pick(name: RegExp, picked: Date): Date {
    if (Platform.OS === "android") {
      const dialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => {});
      press(name);
      const [options] = dialog.mock.lastCall;
      act(() => options.onValueChange({}, picked));
      return options.value;
    }
    press(name);
    const picker = screen.getByTestId("moment-picker");
    const opened = new Date(picker.props.date);
    fireEvent(picker, "change", { nativeEvent: { timestamp: picked.getTime(), utcOffset: 0 } });
    press("Done");
    return opened;
  }

  it("reads and gives local calendar days", () => {
    const onChange = jest.fn();
    show(<DateField clearable label="Due" value="2027-03-01" onChange={onChange} />);
    expect(pick(/^Due, 1 March 2027/, new Date(2027, 2, 28, 23, 30)).getDate()).toBe(1);
    press("Clear Due");
    expect(onChange.mock.calls).toEqual([["2027-03-28"], [null]]);
  });

  it("reads and gives wall-clock times", () => {
    const onChange = jest.fn();
    show(<TimeField label="At" value="18:00" onChange={onChange} />);
    expect(pick(/^At, 18:00/, new Date(2024, 0, 1, 7, 5)).getHours()).toBe(18);
    expect(onChange.mock.calls).toEqual([["07:05"]]);
  });
});

it.each([
  ["mia", "M"],
  ["👩🏽‍🚀 Zoë", "Z"],
  ["👩🏽‍🚀", "👩🏽‍🚀"],
  ["🇳🇿", "🇳🇿"],
  ["美咲", "美"],
  ["", ""],
])("takes from %j the initial %j", (name, initial) => {
  expect(initialOf(name)).toBe(initial);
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
