import NetInfo from "@react-native-community/netinfo";
import * as z from "zod/mini";
import { callServer, serverUrl } from "@/src/services/http";
import { http } from "@/src/services/http/clients";
import { watchNetwork } from "@/src/services/sync/watchNetwork";

jest.mock("@/src/services/auth/sessionToken", () => ({
  sessionToken: { read: async () => "secret" },
}));

/** Answers in place of the network, so nothing is sent anywhere. */
const adapter = jest.fn(async (config) => {
  return { status: 200, statusText: "", headers: {}, data: { success: true, data: 7 }, config };
});
http.defaults.adapter = adapter;

afterEach(() => {
  global.__DEV__ = true;
  adapter.mockClear();
});

test("a call carries the session token and the format, and gives the checked data", async () => {
  expect(await callServer({ url: "/health" }, z.number())).toBe(7);
  expect(adapter.mock.lastCall[0].headers.Authorization).toBe("Bearer secret");
  expect(adapter.mock.lastCall[0].headers["Trail-Format"]).toBe("2");
  await expect(callServer({ url: "/health" }, z.string())).rejects.toMatchObject({
    code: "bad_reply",
  });
});

test.each([
  ["https://trail.test", true],
  ["http://localhost:3000", true],
  ["http://127.0.0.1:3000", true],
  ["http://trail.test", false],
  ["http://localhost.trail.test", false],
  ["http://localhost:80@trail.test", false],
])("a release build may talk to %s: %s", async (baseURL, isAllowed) => {
  global.__DEV__ = false;
  const outcome = await callServer({ baseURL, url: "/health" }, z.number()).catch(
    ({ code }) => code,
  );
  expect(outcome).toBe(isAllowed ? 7 : "https_required");
  expect(adapter).toHaveBeenCalledTimes(isAllowed ? 1 : 0);
});

test("NetInfo checks our server only, and each real change of network reconnects", () => {
  const reconnect = jest.fn();
  watchNetwork(reconnect);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${serverUrl}/health` }),
  );
  const [tell] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  tell({ type: "wifi", isConnected: true, isInternetReachable: null });
  tell({ type: "wifi", isConnected: true, isInternetReachable: true });
  expect(reconnect).not.toHaveBeenCalled();
  tell({ type: "none", isConnected: false, isInternetReachable: false });
  tell({ type: "cellular", isConnected: true, isInternetReachable: null });
  expect(reconnect).toHaveBeenCalledTimes(2);
});
