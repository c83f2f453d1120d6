import { momentOf, untickDraft } from "@family-trail/core";
import { KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { getCalendars } from "expo-localization";
import { AppState, Platform } from "react-native";
import { keepNotifying, PLAN_AFTER_MS } from "@/src/services/notifications/keepNotifying";
import { accountSealed, accountWiped } from "@/src/store/accountSlice";
import { commitDrafts } from "@/src/store/commitDrafts";
import { prefsChanged } from "@/src/store/prefsSlice";
import { selectFamily } from "@/src/store/selectors";
import { createPreloadedStore } from "../support/preloadedStore";
import { fakeNotifications, system } from "./fakeSystem";
import { createLocalPushChannel } from "./localPushChannel";

jest.mock("expo-notifications", () => require("./fakeSystem").fakeNotifications);

const MONDAY = "2027-03-01";
const TUESDAY = "2027-03-02";
const at = (day, time) => momentOf(day, time).getTime();
const idAt = (day, time) => `reminder:${at(day, time)}`;
const settle = () => jest.advanceTimersByTimeAsync(PLAN_AFTER_MS + 1);
const reminderIds = () => [...system.pending.keys()].filter((id) => id.startsWith("reminder:"));
const wording = () =>
  [...system.pending.values()].map(({ content }) => [content.title, content.body]);

let family: TestFamily;
let stop = () => {};
let appStateListeners;

const remind = (title, timeOfDay, plan = {}) =>
  family.addStep(
    title,
    { recurrence: "once", ...plan },
    { picture: "📖", timeOfDay, dueDate: MONDAY, reminder: true },
  );

function moveApp(status) {
  AppState.currentState = status;
  appStateListeners.forEach((listener) => listener(status));
  return jest.advanceTimersByTimeAsync(0);
}

async function launch(memberId = ORGANIZER, prefs = {}) {
  const store = createPreloadedStore({ data: family.data, memberId, prefs });
  stop = keepNotifying(store, createLocalPushChannel());
  await settle();
  /** Makes a change, and gives the calls that the system got for it. */
  async function change(action) {
    system.calls = [];
    store.dispatch("type" in action && !("payload" in action) ? commitDrafts([action]) : action);
    await settle();
    return system.calls;
  }
  return { store, change };
}

beforeEach(() => {
  jest.useFakeTimers({ now: at(MONDAY, "09:00") });
  family = new TestFamily(MONDAY);
  system.reset();
  appStateListeners = new Set();
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  stop();
  await settle();
});

describe("a step at 18:00 with its reminder on (check 9)", () => {
  it("is scheduled for 18:00, cancelled by its tick and scheduled again by an untick", async () => {
    const stepId = remind("Read", "18:00");
    const { store, change } = await launch();
    expect([...system.pending.values()]).toEqual([
      {
        identifier: idAt(MONDAY, "18:00"),
        content: {
          title: "📖 Read",
          body: "For Mia · 18:00",
          data: { opens: "list", memberId: KID, date: MONDAY },
          sound: true,
        },
        trigger: { type: "date", date: at(MONDAY, "18:00"), channelId: "reminders" },
      },
    ]);

    const tick = { type: "tick.set", stepId, date: MONDAY, memberId: KID };
    expect(await change(tick)).toEqual([`cancel ${idAt(MONDAY, "18:00")}`]);
    const untick = untickDraft(selectFamily(store.getState()), { stepId, date: MONDAY });
    expect(await change(untick)).toEqual([`schedule ${idAt(MONDAY, "18:00")}`]);
    expect(await change({ type: "step.delete", stepId, deleted: true })).toEqual([
      `cancel ${idAt(MONDAY, "18:00")}`,
    ]);
  });

  it("follows a new time or title, and is left alone by other changes", async () => {
    const stepId = remind("Read", "18:00");
    const { change } = await launch();
    expect(await change({ type: "family.rename", name: "Another name" })).toEqual([]);
    expect(await change({ type: "step.edit", stepId, fields: { timeOfDay: "18:30" } })).toEqual([
      `cancel ${idAt(MONDAY, "18:00")}`,
      `schedule ${idAt(MONDAY, "18:30")}`,
    ]);
    await change({ type: "step.edit", stepId, fields: { title: "Story" } });
    expect(wording()).toEqual([["📖 Story", "For Mia · 18:30"]]);
  });

  it("is not planned during the tick, but is before the app goes to sleep", async () => {
    const stepId = remind("Read", "18:00");
    const { store } = await launch();
    store.dispatch(commitDrafts([{ type: "tick.set", stepId, date: MONDAY, memberId: KID }]));
    await jest.advanceTimersByTimeAsync(0);
    expect(system.pending.size).toBe(1);
    await moveApp("background");
    expect(system.pending.size).toBe(0);
  });

  it("is left to arrive when the system is late with it, but never scheduled in the past", async () => {
    remind("Read", "18:00");
    await launch();
    system.calls = [];
    jest.setSystemTime(at(MONDAY, "18:20"));
    await moveApp("active");
    expect([system.calls, system.pending.size]).toEqual([[], 1]);
  });
});

it("keeps the soonest 60, and a tick swaps today's for the 61st", async () => {
  const stepId = remind("Read", "18:00", { recurrence: "daily", keepGoing: true });
  const { change } = await launch();
  expect(reminderIds()).toHaveLength(60);
  expect(await change({ type: "tick.set", stepId, date: MONDAY, memberId: KID })).toEqual([
    `cancel ${idAt(MONDAY, "18:00")}`,
    `cancel ranOut:${at("2027-04-30", "18:00")}`,
    `schedule ${idAt("2027-04-30", "18:00")}`,
    `schedule ranOut:${at("2027-05-01", "18:00")}`,
  ]);
});

describe("a phone that stays offline, where the background task never runs", () => {
  const remindDaily = (hours) =>
    hours.forEach((hour) =>
      remind(`At ${hour}`, `${hour}:00`, { recurrence: "daily", keepGoing: true }),
    );
  const lastNotice = () => [...system.pending.values()].at(-1);

  it("holds all that its system allows, and then says that they have run out", async () => {
    remindDaily([10, 11, 12, 13, 14, 15, 16, 17, 18, 19]);
    await launch();
    const [count, day] = Platform.OS === "ios" ? [60, "2027-03-07"] : [240, "2027-03-25"];
    expect(reminderIds()).toHaveLength(count);
    expect(lastNotice()).toMatchObject({
      content: { title: "Open Family Trail to keep your reminders" },
      trigger: { date: at(day, "10:00") },
    });

    jest.setSystemTime(at(day, "11:30"));
    await moveApp("active");
    expect(reminderIds()[0]).toBe(idAt(day, "12:00"));
  });

  it("plans past 60 notices only for four weeks", async () => {
    remindDaily([10, 14, 18]);
    await launch();
    expect(reminderIds()).toHaveLength(Platform.OS === "ios" ? 60 : 84);
  });

  it("says nothing when the plan itself ends", async () => {
    remind("Read", "18:00");
    await launch();
    expect(lastNotice().content.title).toBe("📖 Read");
  });
});

it("moves a reminder to the end of quiet hours, where it names its own day", async () => {
  remind("Read", "21:30");
  remind("Tidy", "22:00", { ownerId: ORGANIZER });
  const { change } = await launch();
  expect([...system.pending.keys()]).toEqual([idAt(TUESDAY, "07:00")]);
  expect(wording()).toEqual([
    ["2 steps", "📖 Read · For Mia · Mon 1 Mar, 21:30\n📖 Tidy · For you · Mon 1 Mar, 22:00"],
  ]);
  expect(await change(prefsChanged({ quietStart: "23:00" }))).toEqual([
    `cancel ${idAt(TUESDAY, "07:00")}`,
    `schedule ${idAt(MONDAY, "21:30")}`,
    `schedule ${idAt(MONDAY, "22:00")}`,
  ]);
});

describe("whose steps", () => {
  beforeEach(() => {
    remind("Float", "15:00");
    remind("Run", "16:00", { ownerId: TEEN });
    remind("Pack", "17:00", { ownerId: ORGANIZER });
  });
  const titles = () => wording().map(([title]) => title);

  it("on an adult's phone: their own and a kid's, each of which can be muted", async () => {
    const { change } = await launch();
    expect(titles()).toEqual(["📖 Float", "📖 Pack"]);
    expect(await change(prefsChanged({ mutedMemberIds: [KID] }))).toEqual([
      `cancel ${idAt(MONDAY, "15:00")}`,
    ]);
  });

  it("on a teen's phone: the teen's alone", async () => {
    await launch(TEEN);
    expect(titles()).toEqual(["📖 Run"]);
  });

  it.each([accountWiped(null), accountSealed()])("nobody's after $type", async (action) => {
    const { store } = await launch();
    system.shown.push({ identifier: "an earlier notice" });
    store.dispatch(action);
    stop();
    await jest.advanceTimersByTimeAsync(0);
    expect([system.pending.size, system.shown]).toEqual([0, []]);
  });
});

it("sets its alarms again on resume on Android, where a force stop drops them", async () => {
  remind("Read", "18:00");
  await launch();
  system.calls = [];
  await moveApp("active");
  expect(system.calls).toEqual(
    Platform.OS === "android" ? [`schedule ${idAt(MONDAY, "18:00")}`] : [],
  );
});

it("follows the phone to another zone while the engine stays in the old one", async () => {
  remind("Read", "18:00", { recurrence: "daily", keepGoing: true });
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true, timeZone: "Asia/Kolkata" }]);
  await launch();
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true }]);
  expect([...system.pending.keys()]).toContain(`reminder:${Date.parse(`${TUESDAY}T18:00+05:30`)}`);
});

it("follows that zone's own clock change, which the old zone does not share", async () => {
  remind("Read", "18:00", { recurrence: "daily", keepGoing: true });
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: "Australia/Adelaide" }]);
  await launch();
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true }]);
  const moments = ["2027-04-03T18:00+10:30", "2027-04-04T18:00+09:30"];
  expect([...system.pending.keys()]).toEqual(
    expect.arrayContaining(moments.map((moment) => `reminder:${Date.parse(moment)}`)),
  );
});

describe("permission", () => {
  const notYetAsked = { status: "denied", granted: false, canAskAgain: true };

  it("is asked for once, when the first reminder reaches this phone", async () => {
    const stepId = family.addStep(
      "Read",
      { recurrence: "once" },
      { dueDate: MONDAY, timeOfDay: "18:00" },
    );
    system.permission = notYetAsked;
    const { change } = await launch(ORGANIZER, { tourDone: true });
    expect(system.calls).toEqual([]);
    await change({ type: "step.edit", stepId, fields: { reminder: true } });
    await settle();
    expect(system.calls).toEqual(["ask", `schedule ${idAt(MONDAY, "18:00")}`]);
    const channels = fakeNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channels).toEqual(Platform.OS === "android" ? ["reminders", "cheers"] : []);
  });

  it("is not asked for again after a no, and reminders start once it is given", async () => {
    const stepId = remind("Read", "18:00");
    const { answer: granted } = system;
    system.permission = system.answer = notYetAsked;
    const { change } = await launch(ORGANIZER, { tourDone: true });
    expect(system.calls).toEqual(["ask"]);
    expect(await change({ type: "step.edit", stepId, fields: { title: "Story" } })).toEqual([]);
    system.permission = granted;
    await moveApp("active");
    expect(system.pending.size).toBe(1);
  });
});
