import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Apple from "expo-apple-authentication";
import * as SecureStore from "expo-secure-store";
import { openAuthSessionAsync } from "expo-web-browser";
import { createHash } from "node:crypto";
import { Linking, Platform } from "react-native";
import { TestFamily } from "@family-trail/core/testing";
import { launchLink } from "@/src/services/auth/launchLink";
import { endSession, resumeSession } from "@/src/services/auth/session";
import { sessionToken } from "@/src/services/auth/sessionToken";
import { http } from "@/src/services/http/clients";
import { accountSealed, accountWiped } from "@/src/store/accountSlice";
import { createPreloadedStore } from "../support/preloadedStore";
import { renderApp } from "../support/render";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationButton: require("react-native").Pressable,
  AppleAuthenticationButtonStyle: {},
  AppleAuthenticationButtonType: {},
  isAvailableAsync: async () => require("react-native").Platform.OS === "ios",
  signInAsync: jest.fn(),
}));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ createURL: (path, { scheme }) => `${scheme}://${path}` }));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    getRandomValues: (bytes) => crypto.getRandomValues(bytes),
    digestStringAsync: async (algorithm, text, { encoding = "hex" } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const sha256 = (text, encoding) => createHash("sha256").update(text).digest(encoding);
const flow = (name) => ({
  clientId: `${name}-client`,
  authorizationEndpoint: `https://${name}.example/authorize`,
  callbackUrl: "https://trail.example/auth/callback",
});
const account = {
  accountId: "account",
  provider: "google",
  membership: null,
  consentPending: false,
};

let requests, answers;
beforeEach(async () => {
  jest.clearAllMocks();
  await sessionToken.save(null);
  requests = {};
  answers = {
    "get /auth/providers": {
      apple: flow("apple"),
      google: flow("google"),
      local: null,
      hasToken: false,
    },
    "post /auth/token": { idToken: "from-the-code" },
    "post /auth/session": { token: "session-token", account },
    "get /auth/session": account,
    "delete /auth/session": null,
  };
  http.defaults.adapter = async (config) => {
    const route = `${config.method} ${config.url}`;
    requests[route] = { ...JSON.parse(config.data ?? "{}"), bearer: config.headers.Authorization };
    const { status = 200, error } = answers[route] ?? {};
    const data = error ? { success: false, error } : { success: true, data: answers[route] };
    return { status, data, headers: {}, config };
  };
  browserAnswers((state) => ({ state, code: "the-code" }));
});

function browserAnswers(paramsFor) {
  openAuthSessionAsync.mockImplementation(async (address, returnUrl) => {
    const params = paramsFor(new URL(address).searchParams.get("state"));
    return { type: "success", url: `${returnUrl}#${new URLSearchParams(params)}` };
  });
}

function storeAfter(action) {
  const store = createPreloadedStore({ data: new TestFamily().data });
  store.dispatch(action);
  return store;
}

async function pressProvider(name, door = "Start a family") {
  const store = storeAfter(accountWiped(null));
  renderApp({ store });
  fireEvent.press(screen.getByRole("button", { name: door }));
  const button = () => screen.getByRole("button", { name: `Continue with ${name}` });
  await waitFor(() => expect(button()).toBeEnabled());
  await act(async () => fireEvent.press(button()));
  return store;
}

const authorizeParams = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.calls[0][0]).searchParams);

test("Google signs in through the browser with PKCE, and the token goes to the keychain", async () => {
  const store = await pressProvider("Google");
  expect(await screen.findByText("Your consent")).toBeVisible();

  const { secret, idToken, transport } = requests["post /auth/session"];
  expect([idToken, transport]).toEqual(["from-the-code", "bearer"]);
  expect(authorizeParams()).toMatchObject({
    client_id: "google-client",
    redirect_uri: "https://trail.example/auth/callback",
    scope: "openid profile",
    state: expect.stringMatching(/^\w{16}~familytrail:\/\/signed-in$/),
    nonce: sha256(secret, "hex"),
    code_challenge: sha256(requests["post /auth/token"].codeVerifier, "base64url"),
  });
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session-token", "session-token", {
    keychainAccessible: "this device only",
  });
  expect(JSON.stringify(store.getState())).not.toContain("session-token");
});

test("Apple uses its own sheet on iOS and the browser elsewhere, asking for no scope", async () => {
  Apple.signInAsync.mockResolvedValue({ identityToken: "from-the-sheet", authorizationCode: "c" });
  await pressProvider("Apple", "Join with a code");
  expect(await screen.findByLabelText("Code")).toBeVisible();

  const { secret, idToken } = requests["post /auth/session"];
  const nonce = sha256(secret, "hex");
  if (Platform.OS === "ios") {
    expect(Apple.signInAsync).toHaveBeenCalledWith({ nonce, requestedScopes: [] });
    expect(idToken).toBe("from-the-sheet");
    expect(requests["post /auth/token"]).toMatchObject({ code: "c", native: true });
  } else {
    expect(authorizeParams()).toMatchObject({
      nonce,
      response_type: "code",
      response_mode: "query",
    });
    expect(authorizeParams().scope).toBeUndefined();
  }
});

test("an invitation that opens the app gives its code", async () => {
  Linking.getInitialURL.mockResolvedValue("https://trail.example/join#ABCD2345");
  const codes = [];
  launchLink.watchInvitations((code) => codes.push(code));
  await Promise.resolve();
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  for (const url of ["familytrail://signed-in#code=1", "https://trail.example/join#WXYZ6789"])
    onLink({ url });
  expect(codes).toEqual(["ABCD2345", "WXYZ6789"]);
});

test("cancelling returns to Welcome", async () => {
  Apple.signInAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_REQUEST_CANCELED" }));
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  await pressProvider("Apple");
  expect(await screen.findByRole("button", { name: "Start a family" })).toBeVisible();
  expect(requests["post /auth/session"]).toBeUndefined();
});

test("a refusal returns to Welcome and says so", async () => {
  answers["post /auth/session"] = { status: 401, error: { code: "bad_id_token", message: "" } };
  await pressProvider("Google");
  expect(await screen.findByText(/sign-in was not accepted/)).toBeTruthy();
  expect(screen.getByRole("button", { name: "Start a family" })).toBeVisible();
});

test("an answer with another state is not used", async () => {
  browserAnswers(() => ({ state: "someone-elses", code: "their-code" }));
  await pressProvider("Google");
  expect(await screen.findByText(/That did not work/)).toBeTruthy();
  expect(requests["post /auth/token"]).toBeUndefined();
});

test("a token that outlived a reinstall is dropped, but a sealed phone tries its own", async () => {
  await sessionToken.save("left-over");
  await storeAfter(accountWiped(null)).dispatch(resumeSession());
  expect([await sessionToken.read(), requests]).toEqual([null, {}]);

  await sessionToken.save("still-good");
  const sealed = storeAfter(accountSealed());
  await sealed.dispatch(resumeSession());
  expect(requests["get /auth/session"].bearer).toBe("Bearer still-good");
  expect(sealed.getState().account.accountId).toBe("account");
});

test("signing out revokes the token that the wipe has just removed", async () => {
  await sessionToken.save("to-revoke");
  const store = createPreloadedStore({ data: new TestFamily().data });
  store.subscribe(() => void sessionToken.save(null));
  await store.dispatch(endSession());
  expect(requests["delete /auth/session"].bearer).toBe("Bearer to-revoke");
  expect(store.getState()).toMatchObject({ localCopy: null, prefs: { signOutUnsent: false } });
});
