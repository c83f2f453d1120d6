import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import { CrashGuard } from "@/components/crash/CrashGuard";
import { crashReporter, serverCrashSink } from "@/src/services/crash/crashSink";
import { watchUncaught } from "@/src/services/crash/uncaught";
import { http } from "@/src/services/http/clients";

let logged;
beforeEach(() => {
  logged = jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.spyOn(console, "error").mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

const reports = () => logged.mock.calls.map(([, json]) => JSON.parse(json));

test("a screen that throws is reported without its words, and can be tried again", () => {
  let broken = true;
  function Fragile() {
    if (broken) throw new RangeError("Mia cannot swim");
    return <Text>Mended</Text>;
  }
  render(<Fragile />, { wrapper: CrashGuard });
  expect(reports()).toMatchObject([
    { errorType: "RangeError", source: "render", platform: Platform.OS },
  ]);
  expect(JSON.stringify(reports())).not.toContain("Mia");

  broken = false;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(screen.getByText("Mended")).toBeVisible();
});

test("an uncaught error is reported, and then still reaches the system", async () => {
  const system = jest.fn();
  let handler = system;
  global.ErrorUtils = {
    ...global.ErrorUtils,
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  };
  const { unmount } = render(<CrashGuard>{null}</CrashGuard>);
  const error = new TypeError("Mia");
  handler(error, true);
  await waitFor(() => expect(system).toHaveBeenCalledWith(error, true));
  expect(reports()).toMatchObject([{ errorType: "TypeError", source: "global" }]);
  unmount();
  expect(handler).toBe(system);
});

test("a release build reports a promise that nobody caught", () => {
  const enablePromiseRejectionTracker = jest.fn();
  global.HermesInternal = { enablePromiseRejectionTracker };
  jest.replaceProperty(global, "__DEV__", false);
  const report = jest.fn();
  const stop = watchUncaught(report);
  const error = new TypeError("Mia");
  const reject = () => enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);
  reject();
  stop();
  reject();
  expect(report.mock.calls).toEqual([[error, "promise"]]);
  delete global.HermesInternal;
});

test("a crash loop sends ten reports, and a failure to send throws nothing", async () => {
  const post = jest.spyOn(http, "post").mockRejectedValue(new Error("Offline"));
  const report = crashReporter(serverCrashSink);
  for (let crash = 0; crash < 25; crash++) await report(new Error("Mia"), "global");
  expect(post).toHaveBeenCalledTimes(10);
  expect(post).toHaveBeenCalledWith("/crash", expect.objectContaining({ errorType: "Error" }));
});
