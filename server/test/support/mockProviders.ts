import { generateKeyPairSync } from "node:crypto";
import { text } from "node:stream/consumers";
import { OAuth2Server } from "oauth2-mock-server";

export const GOOGLE_CLIENT = "google-client";
export const APPLE_SERVICES_ID = "app.familytrail.web";
export const APPLE_BUNDLE_ID = "app.familytrail";

/** An independent OpenID provider on loopback. It signs in whoever `subject` names. */
async function startProvider(clock: () => number) {
  const server = new OAuth2Server();
  await server.issuer.keys.generate("RS256");
  await server.start(0, "127.0.0.1");
  const url = (server.issuer.url = `http://127.0.0.1:${server.address().port}`);
  const provider = {
    server,
    url,
    subject: "first-person",
    tokenRequests: [] as Record<string, string>[],
    revocations: [] as Promise<URLSearchParams>[],
    times() {
      const iat = Math.floor(clock() / 1000);
      return { iat, nbf: iat - 10, exp: iat + 3600 };
    },
  };
  server.service.on("beforeTokenSigning", ({ payload }) =>
    Object.assign(payload, { sub: provider.subject }, provider.times()),
  );
  server.service.on("beforeResponse", (_response, { body }) => provider.tokenRequests.push(body));
  server.service.on("beforeRevoke", (_response, request) =>
    provider.revocations.push(
      Promise.resolve(request.body ?? text(request)).then((body) => new URLSearchParams(body)),
    ),
  );
  return provider;
}

/** A Google and an Apple, and the settings that turn them on. */
export async function startMockProviders(clock: () => number = Date.now) {
  const [google, apple] = await Promise.all([startProvider(clock), startProvider(clock)]);
  const appleKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const pem = appleKey.privateKey.export({ type: "pkcs8", format: "pem" }).toString();
  return {
    google,
    apple,
    applePublicKey: appleKey.publicKey,
    env: {
      GOOGLE_ISSUER: google.url,
      GOOGLE_CLIENT_ID: GOOGLE_CLIENT,
      GOOGLE_CLIENT_SECRET: "google-secret",
      APPLE_ISSUER: apple.url,
      APPLE_SERVICES_ID,
      APPLE_BUNDLE_ID,
      APPLE_TEAM_ID: "TEAM",
      APPLE_KEY_ID: "KEY",
      APPLE_PRIVATE_KEY: pem.replaceAll("\n", "\\n"),
    },
    stop: () => Promise.all([google, apple].map(({ server }) => server.listening && server.stop())),
  };
}
