import { createHash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { decodeJwt, jwtVerify, SignJWT, UnsecuredJWT } from "jose";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { hashToken } from "../../src/services/accounts/sessions";
import { launchTestServer } from "../support/harness";
import { dataOf, DAY, launchWorld, LOCAL_KEY, newSecret, outcomeOf } from "../support/households";
import {
  APPLE_BUNDLE_ID,
  APPLE_SERVICES_ID,
  GOOGLE_CLIENT,
  startMockProviders,
} from "../support/mockProviders";

const PUBLIC_URL = "https://trail.example";
let mocks, world;

beforeAll(async () => {
  mocks = await startMockProviders();
  world = await launchWorld({ env: { ...mocks.env, PUBLIC_URL } });
});
afterAll(() => Promise.all([world.server.close(), mocks.stop()]));

const open = (proof) => world.nobody.call("POST /auth/session", proof);

async function proofWith(
  claims = {},
  { signer = "google", provider = "google", kid = undefined } = {},
) {
  const secret = newSecret();
  const idToken = await mocks[signer].server.issuer.buildToken({
    kid,
    scopesOrTransform: (_header, payload) =>
      Object.assign(
        payload,
        { sub: "someone", aud: GOOGLE_CLIENT, nonce: hashToken(secret) },
        claims,
      ),
  });
  return { provider, idToken, secret };
}

/** Plays the browser's part, up to the code. */
async function codeFrom(provider, params) {
  const flow = dataOf(await world.nobody.call("GET /auth/providers"))[provider];
  const query = { response_type: "code", client_id: flow.clientId, redirect_uri: flow.callbackUrl };
  const address = `${flow.authorizationEndpoint}?${new URLSearchParams({ ...query, ...params })}`;
  const { headers } = await fetch(address, { redirect: "manual" });
  return new URL(headers.get("location")).searchParams.get("code");
}

async function signInByCode(provider, exchange = {}, params = {}) {
  const secret = newSecret();
  const code = await codeFrom(provider, { nonce: hashToken(secret), ...params });
  const { idToken } = dataOf(
    await world.nobody.call("POST /auth/token", { provider, code, ...exchange }),
  );
  return { idToken, ...dataOf(await open({ provider, idToken, secret })) };
}

describe("an ID token", () => {
  const secondsAgo = (seconds) => Math.floor(Date.now() / 1000) - seconds;

  test("opens the same account each time, and another for another provider", async () => {
    const first = dataOf(await open(await proofWith()));
    const second = dataOf(await open(await proofWith()));
    const apple = { signer: "apple", provider: "apple" };
    const other = dataOf(await open(await proofWith({ aud: APPLE_BUNDLE_ID }, apple)));
    expect(second.account).toEqual(first.account);
    expect(second.token).not.toBe(first.token);
    expect(other.account.accountId).not.toBe(first.account.accountId);
  });

  test("may name Google's issuer without the scheme", async () => {
    const proof = await proofWith({ iss: new URL(mocks.google.url).host });
    expect(outcomeOf(await open(proof))).toBe("200");
  });

  const resigned = async (sign) => {
    const proof = await proofWith();
    return { ...proof, idToken: await sign(decodeJwt(proof.idToken)) };
  };

  test.each([
    ["is for another app", () => proofWith({ aud: "another-app" })],
    ["names another issuer", () => proofWith({ iss: "https://elsewhere.example" })],
    ["has expired", () => proofWith({ exp: secondsAgo(120) })],
    ["never expires", () => proofWith({ exp: undefined })],
    ["was issued long ago", () => proofWith({ iat: secondsAgo(1200) })],
    ["has no nonce", () => proofWith({ nonce: undefined })],
    ["has no subject", () => proofWith({ sub: undefined })],
    ["comes without its secret", async () => ({ ...(await proofWith()), secret: newSecret() })],
    ["is signed by another key", () => proofWith({ iss: mocks.google.url }, { signer: "apple" })],
    ["is not signed", () => resigned((claims) => new UnsecuredJWT(claims).encode())],
    [
      "is signed with a shared secret",
      () =>
        resigned((claims) =>
          new SignJWT(claims).setProtectedHeader({ alg: "HS256" }).sign(Buffer.from(newSecret())),
        ),
    ],
    ["is not a token", () => resigned(() => "nonsense")],
  ])("is refused when it %s", async (_why, makeProof) => {
    expect(outcomeOf(await open(await makeProof()))).toBe("401 bad_id_token");
  });

  test("works once, even when sent several times at once", async () => {
    const proof = await proofWith();
    const outcomes = (await Promise.all([open(proof), open(proof), open(proof)])).map(outcomeOf);
    expect(outcomes.sort()).toEqual(["200", "401 bad_id_token", "401 bad_id_token"]);
  });

  test("is accepted under a key that the provider has just brought in", async () => {
    dataOf(await open(await proofWith()));
    const { kid } = await mocks.google.server.issuer.keys.generate("RS256");
    // Keys are downloaded at most once a second.
    await sleep(1100);
    expect(outcomeOf(await open(await proofWith({}, { kid })))).toBe("200");
  });
});

describe("the code flow", () => {
  test("passes Google the PKCE verifier, the client secret and the callback", async () => {
    const codeVerifier = newSecret();
    const code_challenge = createHash("sha256").update(codeVerifier).digest("base64url");
    await signInByCode(
      "google",
      { codeVerifier },
      { code_challenge, code_challenge_method: "S256" },
    );
    expect(mocks.google.tokenRequests.at(-1)).toMatchObject({
      code_verifier: codeVerifier,
      client_secret: "google-secret",
      redirect_uri: `${PUBLIC_URL}/auth/callback`,
    });
  });

  test("answers 401 when the provider refuses the code", async () => {
    mocks.google.server.service.once("beforeResponse", (response) =>
      Object.assign(response, { statusCode: 400, body: { error: "invalid_grant" } }),
    );
    const reply = await world.nobody.call("POST /auth/token", { provider: "google", code: "old" });
    expect(outcomeOf(reply)).toBe("401 bad_code");
  });

  test.each([
    ["a browser", false, APPLE_SERVICES_ID],
    ["the iOS sheet", true, APPLE_BUNDLE_ID],
  ])(
    "revokes Apple's token from %s when the account is deleted",
    async (subject, native, clientId) => {
      mocks.apple.subject = subject;
      const { token, account } = await signInByCode("apple", { native });
      const { client_secret } = mocks.apple.tokenRequests.at(-1);
      const expected = { issuer: "TEAM", subject: clientId, audience: mocks.apple.url };
      const { protectedHeader } = await jwtVerify(client_secret, mocks.applePublicKey, expected);
      expect(protectedHeader).toEqual({ alg: "ES256", kid: "KEY" });

      const { prisma } = world.server.context;
      const stored = await prisma.account.findUnique({ where: { id: account.accountId } });
      dataOf(await world.personWith(token).call("DELETE /account"));
      expect(Object.fromEntries(await mocks.apple.revocations.at(-1))).toMatchObject({
        token: stored.appleRefreshToken,
        token_type_hint: "refresh_token",
        client_id: clientId,
      });
    },
  );

  async function deleteFamilyWhileAppleFails() {
    const fail = (response) => (response.statusCode = 500);
    const recover = () => void mocks.apple.server.service.off("beforeRevoke", fail);
    mocks.apple.subject = "organizer";
    const person = world.personWith((await signInByCode("apple")).token);
    dataOf(await person.call("POST /family", { familyName: "Made-up", displayName: "Sam" }));
    mocks.apple.revocations.length = 0;
    mocks.apple.server.service.on("beforeRevoke", fail);
    onTestFinished(recover);
    expect(outcomeOf(await person.call("DELETE /family"))).toBe("200");
    return recover;
  }

  test("deletes a family although Apple fails to revoke, and asks again until it does", async () => {
    const recover = await deleteFamilyWhileAppleFails();
    await world.server.housekeep();
    recover();
    await world.server.housekeep();
    await world.server.housekeep();

    const asked = (await Promise.all(mocks.apple.revocations)).map((form) => form.get("token"));
    expect(asked).toEqual([expect.any(String), asked[0], asked[0]]);
    expect(JSON.stringify(await world.tableRows())).not.toContain(asked[0]);
  });

  test("keeps a token that Apple never revokes for 30 days", async () => {
    await deleteFamilyWhileAppleFails();
    onTestFinished(() => world.advance(-30 * DAY));
    world.advance(29 * DAY);
    await world.server.housekeep();
    expect((await world.tableRows()).pending_revocations).toHaveLength(1);
    world.advance(DAY);
    await world.server.housekeep();
    expect((await world.tableRows()).pending_revocations).toBeUndefined();
    expect(world.log.join()).toMatch(/"code":"http_500".*an Apple token was not revoked/);
    expect(world.log.join()).toContain("gave up revoking Apple tokens");
  });

  test("logs an Apple account that leaves no token to revoke", async () => {
    const claims = { sub: "never-exchanged", aud: APPLE_BUNDLE_ID };
    const { token } = dataOf(
      await open(await proofWith(claims, { signer: "apple", provider: "apple" })),
    );
    dataOf(await world.personWith(token).call("DELETE /account"));
    expect(world.log.at(-1)).toContain("an Apple token cannot be revoked");
  });

  test("logs credentials that the provider refuses, without them or its free text", async () => {
    const body = { error: "invalid_client", error_description: "google-secret is wrong" };
    mocks.google.server.service.once("beforeResponse", (response) =>
      Object.assign(response, { statusCode: 401, body }),
    );
    const reply = await world.nobody.call("POST /auth/token", { provider: "google", code: "any" });
    expect(outcomeOf(reply)).toBe("401 bad_code");
    expect(JSON.parse(world.log.at(-1))).toMatchObject({
      provider: "google",
      reason: "invalid_client",
      msg: "the sign-in settings look wrong: run family-trail check",
    });
    expect(world.log.join()).not.toContain("google-secret");
  });
});

describe("the callback", () => {
  async function forwardedTo(returnUrl, method = "GET") {
    const answer = new URLSearchParams({ state: `random~${returnUrl}`, code: "the-code" });
    const address = `${world.server.url}/auth/callback`;
    const response = await (method === "GET"
      ? fetch(`${address}?${answer}`, { redirect: "manual" })
      : fetch(address, { method, body: answer, redirect: "manual" }));
    return response.headers.get("location")?.replace(`#${answer}`, "") ?? response.status;
  }

  test.each(["familytrail://signed-in", `${PUBLIC_URL}/signed-in.html`])(
    "forwards a redirect and a form post to %s",
    async (address) => {
      expect(await forwardedTo(address)).toBe(address);
      expect(await forwardedTo(address, "POST")).toBe(address);
    },
  );

  test.each(["https://elsewhere.example/", `${PUBLIC_URL}.elsewhere.example/signed-in.html`, ""])(
    "does not forward to '%s'",
    async (address) => expect(await forwardedTo(address)).toBe(400),
  );
});

describe("settings", () => {
  test("turn the local provider off once a real one is set", async () => {
    const request = { key: LOCAL_KEY, name: "Sam", secret: newSecret() };
    const reply = await world.nobody.call("POST /auth/local-token", request);
    expect(outcomeOf(reply)).toBe("400 provider_off");
    expect(outcomeOf(await open({ ...(await proofWith()), provider: "local" }))).toBe(
      "400 provider_off",
    );
    expect(dataOf(await world.nobody.call("GET /auth/providers")).local).toBeNull();
    expect(world.server.link).toBe(PUBLIC_URL);
  });

  test.each([
    [{ GOOGLE_CLIENT_SECRET: "" }, "GOOGLE_CLIENT_SECRET is needed for Google sign-in."],
    [{ APPLE_PRIVATE_KEY: "not a key" }, "APPLE_PRIVATE_KEY must be the text of the .p8 file"],
    [{ PUBLIC_URL: "" }, "PUBLIC_URL is needed"],
    [{ HOME_NETWORK_TRIAL: "true" }, "HOME_NETWORK_TRIAL cannot be used"],
  ])("that do not fit together stop the launch: %o", async (change, line) => {
    const env = { ...mocks.env, PUBLIC_URL, ...change };
    await expect(launchTestServer({ env })).rejects.toThrow(line);
  });
});

test("a provider that is down is a 503 to retry, and does not hold up the other", async () => {
  const own = await startMockProviders();
  const { server, nobody } = await launchWorld({ env: { ...own.env, PUBLIC_URL } });
  onTestFinished(() => Promise.all([server.close(), own.stop()]));
  await own.google.server.stop();

  const reply = await nobody.call("POST /auth/session", await proofWith());
  expect(outcomeOf(reply)).toBe("503 provider_unreachable");
  expect(dataOf(await nobody.call("GET /auth/providers"))).toMatchObject({
    google: null,
    apple: { clientId: APPLE_SERVICES_ID },
  });
});
