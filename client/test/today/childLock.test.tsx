import { KID, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
// Loaded here, so that compiling them does not count against a test's time.
import "@/app/(tabs)/TodayScreen";
import "@/app/child/ChildHomeScreen";
import { afterWrongTry, heldToClock, lockWith, opens } from "@/components/child/pinLock";
import { reauthenticate } from "@/components/auth/reauthenticate";
import { renderApp, setToday } from "../support/render";

jest.mock("@/components/auth/reauthenticate", () => ({ reauthenticate: jest.fn() }));

const TODAY = "2027-03-03";
const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

async function inChildView(family = new TestFamily(TODAY)) {
  setToday(TODAY);
  const prefs = { tourDone: true, childViewMemberId: KID, childViewLock: lockWith("2468") };
  return renderApp({ data: family.data, prefs });
}

test("a PIN is kept only as a salted hash", () => {
  const [lock, again] = [lockWith("2468"), lockWith("2468")];
  expect(lock.hash).not.toBe(again.hash);
  expect(Object.values(lock)).not.toContain("2468");
  expect([opens(lock, "2468"), opens(lock, "2469")]).toEqual([true, false]);
});

test("two slips are free; then the wait doubles up to a quarter of an hour", () => {
  let lock = lockWith("2468");
  const waits = Array.from({ length: 9 }, () => (lock = afterWrongTry(lock, 0)).waitUntil / 1000);
  expect(waits).toEqual([0, 0, 30, 60, 120, 240, 480, 900, 900]);
});

test("a clock set back a year does not lock the adult out for a year", () => {
  const lock = { salt: "", hash: "", wrongTries: 3, waitUntil: Date.UTC(2028, 0, 1) };
  expect(heldToClock(lock, Date.UTC(2027, 0, 1)).waitUntil).toBe(Date.UTC(2027, 0, 1, 0, 0, 30));
});

test("signing in again leaves child view and drops the PIN; a cancelled sign-in does neither", async () => {
  const { store } = await inChildView();
  await press("Leave child view");
  reauthenticate.mockResolvedValueOnce(false);
  await press(/Sign in again/);
  expect(store.getState().prefs.childViewMemberId).toBe(KID);
  reauthenticate.mockResolvedValueOnce(true);
  await press(/Sign in again/);
  expect(store.getState().prefs).toMatchObject({ childViewMemberId: null, childViewLock: null });
});

test("a finger's bounce is one tap, and a later tap unticks", async () => {
  const family = new TestFamily(TODAY);
  family.addStep("Brush teeth");
  await inChildView(family);
  const row = () => screen.getByRole("checkbox", { name: /^Brush teeth/ });
  for (let tap = 0; tap < 2; tap++) {
    jest.setSystemTime(new Date(`${TODAY}T12:01:00.${tap * 2}00`));
    fireEvent.press(row());
  }
  expect(row()).toBeChecked();
  jest.setSystemTime(new Date(`${TODAY}T12:01:02`));
  fireEvent.press(row());
  expect(row()).not.toBeChecked();
});

test.each(["member.remove", "member.purge"])(
  "after %s the phone stays locked and shows no list",
  async (type) => {
    const family = new TestFamily(TODAY);
    family.addStep("Brush teeth");
    await inChildView(family.do({ type, memberId: KID }));
    expect(screen.getByText("Please ask a grown-up")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox")).toBeNull();
  },
);
