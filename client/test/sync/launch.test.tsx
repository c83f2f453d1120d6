import { ORGANIZER } from "@family-trail/core/testing";
import { act, render } from "@testing-library/react-native";
import { CrashGuard } from "@/components/crash/CrashGuard";
import { StoreGate } from "@/components/sync/StoreGate";
import { deviceClockAndIds } from "@/src/services/clockAndIds";
import { beginLaunch } from "@/src/services/launch";
import { createPhone } from "@/src/services/sync/phone";
import { accountOpened } from "@/src/store/accountSlice";
import { memoryStorage } from "../../../simulation/memoryStorage";

jest.mock("@/src/services/crash/crashSink", () => ({ reportCrash: jest.fn() }));
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function launch() {
  beginLaunch();
  const pull = jest.fn(() => new Promise(() => {}));
  const phone = createPhone({
    storage: memoryStorage(new Map()),
    clockAndIds: deviceClockAndIds,
    transport: { pull },
    openSocket: () => () => {},
    setTimer: () => () => {},
  });
  await phone.open();
  await phone.ready;
  phone.store.dispatch(accountOpened({ accountId: "a", familyId: "f", memberId: ORGANIZER }));
  await pass(5000);
  expect(pull).not.toHaveBeenCalled();
  return { phone, pull };
}

test("sync starts once the first screen has been painted", async () => {
  const { phone, pull } = await launch();
  render(<StoreGate phone={phone} />);
  await pass(50);
  expect(pull).toHaveBeenCalledTimes(1);
});

test("sync starts though the first screen crashes", async () => {
  const { pull } = await launch();
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  function Broken() {
    throw new Error("Broken");
  }
  render(
    <CrashGuard>
      <Broken />
    </CrashGuard>,
  );
  await pass(50);
  expect(pull).toHaveBeenCalledTimes(1);
});

test("a background task syncs without any screen", async () => {
  const { phone, pull } = await launch();
  void phone.syncNow();
  await pass(0);
  expect(pull).toHaveBeenCalledTimes(1);
});
