import { KID, TestFamily } from "@family-trail/core/testing";
import { fireEvent, screen } from "@testing-library/react-native";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { getAvailableVoicesAsync, speak } from "expo-speech";
import { MOVE_ON_MS } from "@/components/board/OneAtATime";
import { IN_CHILD_VIEW, openAt, press, tick, tile, titles, TODAY, wait } from "./support";

let family;

beforeEach(() => {
  family = new TestFamily(TODAY);
  ["Wash", "Dress", "Eat"].forEach((title, minute) =>
    family.addStep(title, {}, { timeOfDay: `07:0${minute}` }),
  );
});

test("without a voice there is nothing to read aloud with", async () => {
  await openAt("07:00", family, IN_CHILD_VIEW);
  expect(screen.queryByRole("button", { name: /^Read aloud/ })).toBeNull();
});

test("a tile is read aloud without being ticked", async () => {
  getAvailableVoicesAsync.mockResolvedValue([{ identifier: "own", language: "en-GB" }]);
  await openAt("07:00", family, IN_CHILD_VIEW);
  await press("Read aloud: Dress");
  expect(speak.mock.calls).toEqual([["Dress", { rate: 0.9, useApplicationAudioSession: false }]]);
  expect(tile("Dress")).not.toBeChecked();
});

test("a tick is silent by default", async () => {
  await openAt("07:00", family, IN_CHILD_VIEW);
  await tick("Wash");
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test("with the sound on, a tick plays beside other audio and an untick does not", async () => {
  await openAt("07:00", family, { ...IN_CHILD_VIEW, tickSound: true });
  for (const title of ["Wash", "Wash", "Dress"]) await tick(title);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalledTimes(2);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: "mixWithOthers",
    playsInSilentMode: false,
  });
});

describe("One at a time", () => {
  test("moves on after each tick, comes back to a step that was passed, and is remembered", async () => {
    const app = await openAt("07:00", family, IN_CHILD_VIEW);
    await press("One at a time", "radio");
    expect(titles()).toEqual(["Wash"]);
    await press("Next: Dress");
    for (const title of ["Dress", "Eat", "Wash"]) {
      expect(titles()).toEqual([title]);
      await tick(title);
      expect(tile(title)).toBeChecked();
      await wait(MOVE_ON_MS);
    }
    expect(screen.getByText("That was everything!")).toBeOnTheScreen();
    expect(app.prefs().oneAtATime).toEqual({ [KID]: true });
  });

  test("drumming on the picture does not tick the whole routine", async () => {
    await openAt("07:00", family, { ...IN_CHILD_VIEW, oneAtATime: { [KID]: true } });
    await wait(1000);
    for (let tap = 0; tap < 10; tap++) {
      fireEvent.press(screen.getByRole("checkbox"));
      await wait(400);
    }
    expect(screen.getByLabelText("1 of 3 done")).toBeOnTheScreen();
  });
});
