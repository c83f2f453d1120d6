import { allTicks } from "@family-trail/core";
import { GUARDIAN, KID, TEEN, TestFamily } from "@family-trail/core/testing";
import { act, screen } from "@testing-library/react-native";
import { serverUpdateReceived } from "@/src/store/localCopy";
import { dayShown } from "@/src/store/shownListSlice";
import {
  MONDAY,
  openToday,
  press,
  rowOf,
  shownTitles,
  THURSDAY,
  TODAY,
  TUESDAY,
  wait,
} from "./support";

const MINUTE = 60_000;

function routine() {
  const family = new TestFamily(MONDAY);
  const times = { Dress: "07:00", Teeth: "07:30", Bath: "18:30", Read: "19:00" };
  const [dress, teeth] = Object.entries(times).map(([title, timeOfDay]) =>
    family.addStep(title, {}, { timeOfDay }),
  );
  family.today = TODAY;
  return { family, dress, teeth };
}

const receive = (store, family) =>
  act(async () => {
    const patch = { history: family.data.history };
    store.dispatch(serverUpdateReceived({ patch, cursor: "1", serverTime: Date.now() }));
  });

test("a part that is finished under the finger folds only after time away", async () => {
  openToday(routine().family, { time: "07:30" });
  await press("All done, Morning");
  await wait(4 * MINUTE);
  expect(shownTitles()).toEqual(["Dress", "Teeth", "Bath", "Read"]);
  await wait(2 * MINUTE);
  expect(shownTitles()).toEqual(["Bath", "Read"]);

  await press("Morning, 2 done");
  await press(/^Dress/, "checkbox");
  await press(/^Dress/, "checkbox");
  expect(shownTitles()).toEqual(["Dress", "Teeth", "Bath", "Read"]);
});

test("what is left of an earlier part stays in sight", () => {
  const { family, dress } = routine();
  openToday(family.tick(dress));
  expect(shownTitles()).toEqual(["Teeth", "Bath", "Read"]);
});

test("another phone's earlier ticks fold as they arrive, and its new ones do not", async () => {
  const { family, dress, teeth } = routine();
  const { store } = openToday(family);
  await receive(store, family.tick(dress));
  expect(shownTitles()).toEqual(["Teeth", "Bath", "Read"]);
  await receive(store, family.tick(teeth, TODAY, KID, { at: Date.now() + 1000 }));
  expect(rowOf("Teeth")).toBeChecked();
});

test("a day asked for on coming back, as by a reminder, is not taken for an old one", async () => {
  const { store } = openToday(routine().family);
  jest.setSystemTime(Date.now() + 60 * MINUTE);
  await act(async () => void store.dispatch(dayShown(TUESDAY)));
  await wait(MINUTE);
  expect(screen.getByRole("button", { name: "Back to today" })).toBeVisible();
});

test("a long day on Everyone shows each person's next steps", () => {
  const { family, dress } = routine();
  for (let n = 0; n < 40; n++) family.addStep(`Chore ${n} x`, { ownerId: TEEN });
  family.addStep("Bins", { ownerId: GUARDIAN });
  openToday(family.tick(dress), { shown: null });
  expect(shownTitles().slice(0, 4)).toEqual(["Teeth", "Bath", "Read", "Chore 0 x"]);
  expect(screen.getByRole("button", { name: "Leo's list, 40 left" })).toBeVisible();
});

test("a teen can tick the last seven days, and ahead only a once step", async () => {
  const family = new TestFamily("2027-02-01");
  family.addStep("Run", { ownerId: TEEN, keepGoing: true });
  family.addStep("Sign up", { ownerId: TEEN, recurrence: "once" }, { dueDate: THURSDAY });
  const phone = openToday(family, { memberId: TEEN });
  const show = (day) => act(async () => void phone.store.dispatch(dayShown(day)));

  await show(THURSDAY);
  expect(rowOf("Run")).toBeDisabled();
  expect(rowOf("Sign up")).toBeEnabled();
  await show("2027-02-23");
  expect(rowOf("Run")).toBeDisabled();
  expect(screen.queryByRole("button", { name: /^All done/ })).toBeNull();
  await show("2027-02-24");
  await press(/^All done/);
  expect(allTicks(phone.family()).map(({ date }) => date)).toEqual(["2027-02-24"]);
});
