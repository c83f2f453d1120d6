import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { screen } from "@testing-library/react-native";
// Loaded here, so that compiling it does not count against a test's time.
import "@/app/(tabs)/TodayScreen";
import { LockSettings } from "@/components/child/LockSettings";
import { afterWrongTry, heldToClock, lockWith, opens } from "@/components/child/pinLock";
import { UnlockRequestBanner } from "@/components/child/UnlockRequests";
import { askServerTime } from "@/src/services/sync";
import { selectActor } from "@/src/store/selectors";
import { renderPart, setToday } from "../support/render";
import { IN_CHILD_VIEW, openAt, press, TODAY, wait } from "./support";

jest.mock("@/src/services/sync", () => ({
  ...jest.requireActual("@/src/services/sync"),
  askServerTime: jest.fn(),
}));

const HOUR = 3_600_000;

async function type(digits) {
  for (const digit of digits) await press(digit);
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

test("the PIN is changed in Settings, once it is typed the same twice", async () => {
  setToday(TODAY);
  const prefs = { childViewLock: lockWith("2468") };
  const { store } = renderPart(<LockSettings />, { data: new TestFamily(TODAY).data, prefs });
  const opensWith = (pin) => opens(store.getState().prefs.childViewLock, pin);
  await press(/^Change the PIN/);
  await type("13571358");
  expect([opensWith("2468"), opensWith("1357")]).toEqual([true, false]);
  await type("13571357");
  expect([opensWith("2468"), opensWith("1357")]).toEqual([false, true]);
});

describe("a forgotten PIN", () => {
  const isGranted = () => screen.queryByText("You can choose a new PIN now.") !== null;
  const requestsIn = (data) => data.members[ORGANIZER].pinRequests;
  const serverSays = (time) => (askServerTime.mockResolvedValue(time), wait(30_000));

  async function ask(family = new TestFamily(TODAY)) {
    askServerTime.mockResolvedValue(null);
    const app = await openAt("12:00", family, IN_CHILD_VIEW);
    for (const name of ["Leave child view", "Forgot the PIN?", "Ask to unlock"]) await press(name);
    const [{ id: requestId }] = requestsIn(app.family());
    const answer = (approved) =>
      app.sync(() =>
        family.do(
          { type: "pin.answer", memberId: ORGANIZER, requestId, approved },
          { by: GUARDIAN },
        ),
      );
    return { ...app, answer };
  }

  test("is replaced once another adult approves, and the approval is then spent", async () => {
    const app = await ask();
    expect(isGranted()).toBe(false);
    await app.answer(true);
    await type("13571357");
    expect(app.prefs()).toMatchObject({ childViewMemberId: null, unlockRequest: null });
    expect(opens(app.prefs().childViewLock, "1357")).toBe(true);
  });

  test("waits 24 hours of the server's clock, from when the server has the request", async () => {
    const app = await ask();
    jest.setSystemTime(Date.now() + 100 * HOUR);
    await serverSays(null);
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    await serverSays(0);
    await app.sync();
    await serverSays(50 * HOUR);
    expect(screen.getByText(/in 24 hours/)).toBeOnTheScreen();

    jest.setSystemTime(Date.now() + 100 * HOUR);
    await serverSays(74 * HOUR - 1);
    expect(screen.getByText(/within the hour/)).toBeOnTheScreen();
    await serverSays(74 * HOUR);
    expect(isGranted()).toBe(true);
  });

  test("stays locked for good once an adult cancels", async () => {
    const app = await ask();
    await app.sync();
    await serverSays(0);
    await app.answer(false);
    await serverSays(48 * HOUR);
    expect(screen.getByText("An adult cancelled the request to unlock.")).toBeOnTheScreen();
    expect(isGranted()).toBe(false);
  });

  test("is called off by the right PIN, whose owner is told that someone asked", async () => {
    const app = await ask();
    await type("2468");
    expect(requestsIn(app.family())).toMatchObject([{ answer: "cancelled" }]);
    expect(screen.getByText(/^Someone had asked to unlock/)).toBeOnTheScreen();
  });

  test.each(["member.remove", "member.purge"])(
    "can be asked for after %s, which leaves the phone locked",
    async (type) => {
      const app = await ask(new TestFamily(TODAY).do({ type, memberId: KID }));
      expect(selectActor(app.store.getState())).toMatchObject({
        inChildView: true,
        member: { role: "child" },
      });
      await press("Back");
      expect(screen.getByText("Please ask a grown-up")).toBeOnTheScreen();
    },
  );

  test.each([
    ["another adult", { memberId: GUARDIAN }, true],
    ["the same adult's other device", { memberId: ORGANIZER }, true],
    ["a teen", { memberId: TEEN }, false],
    ["another locked device", { memberId: GUARDIAN, prefs: IN_CHILD_VIEW }, false],
  ])("is put to adults only: %s", (_who, phone, isAsked) => {
    const { data } = new TestFamily(TODAY).do({ type: "pin.ask", requestId: "request000000000" });
    renderPart(<UnlockRequestBanner />, { data, ...phone });
    expect(screen.queryByRole("button", { name: "Approve" }) !== null).toBe(isAsked);
  });
});
