import { cheersOn, dayAfter, daysFrom, logOf, momentOf } from "@family-trail/core";
import { GUARDIAN, KID, ORGANIZER, TEEN, TestFamily } from "@family-trail/core/testing";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { CheerButton } from "@/components/cheers/CheerButton";
import { NotificationsRunner } from "@/components/reminders/NotificationsRunner";
import { CardList } from "@/components/ui/CardList";
import { navigationRef } from "@/src/navigation/navigationRef";
import { RootNavigator } from "@/src/navigation/RootNavigator";
import { keepNotifying } from "@/src/services/notifications/keepNotifying";
import { onPush, openStore, syncNow } from "@/src/services/sync";
import { serverUpdateReceived } from "@/src/store/localCopy";
import { createPreloadedStore } from "../support/preloadedStore";
import { renderApp, renderPart, setToday } from "../support/render";
import { system } from "./fakeSystem";
import { createLocalPushChannel } from "./localPushChannel";

jest.mock("expo-notifications", () => require("./fakeSystem").fakeNotifications);
jest.mock("expo-task-manager", () => ({
  defineTask: (name, run) => ((globalThis.tasks ??= {})[name] = run),
}));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock("@/src/services/sync", () => ({
  onPush: jest.fn(() => () => {}),
  openStore: jest.fn(),
  syncNow: jest.fn(async () => true),
}));
jest.mock("@/src/services/auth/deviceFacts", () => ({ readDeviceId: async () => "this-device" }));

const date = "2027-03-01";
let family: TestFamily;
let stepId: string;
let push;

const sendCheer = (toId, id = stepId) =>
  family.do(
    { type: "cheer.send", stepId: id, date, toId, emoji: "🎉" },
    { by: GUARDIAN, at: Date.now() },
  );

beforeEach(() => {
  setToday(date);
  system.reset();
  family = new TestFamily(date);
  stepId = family.addStep("Run", { ownerId: TEEN });
  family.tick(stepId, date, TEEN);
  push = { stepId, date, fromId: GUARDIAN, toId: TEEN, emoji: "🎉" };
});

describe("the Cheer button (check 8)", () => {
  const button = () => <CheerButton stepId={stepId} memberId={TEEN} date={date} />;
  const sent = (data) =>
    cheersOn(data, { stepId, memberId: TEEN, date }).map((c) => [c.fromId, c.emoji]);

  it("sends with one tap, and then is disabled", () => {
    const phone = renderPart(button(), { data: family.data });
    fireEvent.press(screen.getByRole("button", { name: "Cheer Leo for Run" }));
    expect(sent(phone.family())).toEqual([[ORGANIZER, "👏"]]);
    expect(screen.getByRole("button", { name: "Cheered Leo with 👏 for Run" })).toBeDisabled();
  });

  it("offers a choice of emoji, and sends in the child's name in child view", () => {
    const phone = renderPart(button(), { data: family.data, prefs: { childViewMemberId: KID } });
    fireEvent.press(screen.getByRole("button", { name: "Choose an emoji for Run" }));
    fireEvent.press(screen.getByRole("button", { name: "Superstar" }));
    expect(sent(phone.family())).toEqual([[KID, "⭐"]]);
  });

  it("opens the choice with a long press where only its emoji fits", () => {
    renderPart(<CheerButton iconOnly stepId={stepId} memberId={TEEN} date={date} />, {
      data: family.data,
    });
    fireEvent(screen.getByRole("button", { name: "Cheer Leo for Run" }), "longPress");
    expect(screen.getByRole("button", { name: "Big hug" })).toBeOnTheScreen();
  });

  it("is absent from one's own step", () => {
    renderPart(button(), { data: family.data, memberId: TEEN });
    expect(screen.queryByRole("button")).toBeNull();
  });
});

describe("a cheer's notification (check 8)", () => {
  it("is shown once however often it is delivered, and only on its recipient's phone", async () => {
    sendCheer(TEEN);
    for (const memberId of [ORGANIZER, TEEN]) {
      const channel = createLocalPushChannel();
      const stop = keepNotifying(createPreloadedStore({ data: family.data, memberId }), channel);
      channel.deliver(push);
      channel.register("this-device");
      channel.deliver(push);
      await jest.advanceTimersByTimeAsync(1000);
      stop();
    }
    expect(system.shown).toEqual([
      {
        identifier: `cheer:${stepId}:${date}:${TEEN}:${GUARDIAN}`,
        content: {
          title: "🎉 Alex cheered you",
          body: "Run",
          data: { opens: "cheers" },
          sound: false,
        },
        trigger: { channelId: "cheers" },
      },
    ]);
  });

  it("is a toast on a phone that refused notifications", async () => {
    system.permission = { status: "denied", granted: false, canAskAgain: false };
    sendCheer(TEEN);
    renderPart(<NotificationsRunner />, { data: family.data, memberId: TEEN });
    await act(async () => {});
    await act(async () => jest.mocked(onPush).mock.lastCall[0](push));
    expect(await screen.findByText(/Alex cheered you/)).toBeOnTheScreen();
    expect([system.shown, system.calls]).toEqual([[], []]);
  });

  it("comes from the background task, which also refills the reminders", async () => {
    const store = createPreloadedStore({ data: family.data, memberId: TEEN });
    jest.mocked(openStore).mockResolvedValue(store);
    jest.mocked(syncNow).mockImplementationOnce(async () => {
      sendCheer(TEEN).addStep("Pack", { ownerId: TEEN }, { reminder: true, timeOfDay: "18:00" });
      store.dispatch(
        serverUpdateReceived({ patch: family.data, cursor: "1", serverTime: Date.now() }),
      );
      jest.mocked(onPush).mock.lastCall[0](push);
      return true;
    });
    expect(await globalThis.tasks["refresh-reminders"]()).toBe(BackgroundTaskResult.Success);
    expect(system.shown.map(({ content }) => content.title)).toEqual(["🎉 Alex cheered you"]);
    expect([...system.pending.keys()].filter((id) => id.startsWith("reminder:"))).toHaveLength(60);
  });
});

test("a second background task refills the reminders without a network", async () => {
  family.addStep("Pack", { ownerId: TEEN }, { reminder: true, timeOfDay: "18:00" });
  jest
    .mocked(openStore)
    .mockResolvedValue(createPreloadedStore({ data: family.data, memberId: TEEN }));
  jest.mocked(syncNow).mockClear();
  await globalThis.tasks["refill-reminders"]();
  expect(syncNow).not.toHaveBeenCalled();
  expect([...system.pending.keys()].filter((id) => id.startsWith("reminder:"))).toHaveLength(60);
});

describe("a tap on a notification", () => {
  const reminder = { content: { data: { opens: "list", memberId: KID, date: "2027-02-28" } } };
  const cheer = { content: { data: { opens: "cheers" } } };
  const launch = (prefs = {}) =>
    renderPart(
      <>
        <RootNavigator />
        <NotificationsRunner />
      </>,
      { data: family.data, prefs },
    );
  const route = () => navigationRef.getCurrentRoute()?.name;

  it("opens the inbox from a cold start, and a reminder's person and day from there", async () => {
    system.tap(cheer);
    const { store } = launch();
    await waitFor(() => expect(route()).toBe("Cheers"));
    await act(async () => system.tap(reminder));
    expect(route()).toBe("Today");
    expect(store.getState().prefs.shownMemberId).toBe(KID);
    expect(store.getState().shownList.day).toBe("2027-02-28");
    expect(system.lastTap).toBeNull();
    expect(registerTaskAsync).toHaveBeenCalledWith("refresh-reminders", { minimumInterval: 15 });
  });

  it("stays in child view", async () => {
    const { store } = launch({ childViewMemberId: KID });
    await act(async () => [reminder, cheer].forEach(system.tap));
    expect([route(), store.getState().prefs.shownMemberId]).toEqual(["ChildHome", null]);
  });

  it.each([
    ["child view", { childViewMemberId: KID }],
    ["the board", { childViewMemberId: TEEN, boardOpen: true, boardChildIds: [KID, TEEN] }],
  ])("credits a reminder's own day when it opens %s after midnight", async (_place, prefs) => {
    const stepId = family.addStep("Read", {}, { timeOfDay: "23:59", reminder: true });
    jest.setSystemTime(momentOf(dayAfter(family.today), "00:10"));
    system.tap({ content: { data: { opens: "list", memberId: KID, date: family.today } } });
    const app = launch(prefs);
    await screen.findByText("Yesterday");
    fireEvent.press(screen.getByRole("checkbox", { name: /^Read/ }));
    expect(logOf(app.family(), stepId).ticks()).toMatchObject([
      { date: family.today, byMemberId: KID },
    ]);
  });
});

it("marks a kid's cheer as new once for the parent and once more for the kid", () => {
  const kidsStep = family.addStep("Float");
  family.tick(kidsStep);
  sendCheer(KID, kidsStep);
  function visit(prefs) {
    const { store, unmount } = renderApp({ data: family.data, prefs }, { name: "Cheers" });
    const label = screen.getByLabelText(/Float/).props["aria-label"];
    unmount();
    return { label, readCheers: store.getState().prefs.readCheers };
  }
  const { label, readCheers } = visit({});
  expect(label).toBe("New, Alex cheered Mia, 🎉, Float, Mon 1 Mar");
  expect(visit({ readCheers }).label).toBe("Alex cheered Mia, 🎉, Float, Mon 1 Mar");
  expect(visit({ readCheers, childViewMemberId: KID }).label).toMatch(/^New, Alex cheered you/);
});

it("reads cheers older than three months once the list reaches its end", () => {
  const kidsStep = family.addStep("Float", { keepGoing: true });
  for (const day of [date, ...daysFrom("2027-08-01", "2027-08-20")]) {
    setToday((family.today = day));
    family.tick(kidsStep, day);
    const cheer = { type: "cheer.send", stepId: kidsStep, date: day, toId: KID, emoji: "🎉" };
    family.do(cheer, { by: GUARDIAN, at: momentOf(day).getTime() });
  }
  renderApp({ data: family.data }, { name: "Cheers" });
  const list = () => screen.UNSAFE_getAllByType(CardList).at(-1);
  expect(list().props.data).toHaveLength(20);
  fireEvent(list(), "endReached");
  expect(list().props.data).toHaveLength(21);
});
