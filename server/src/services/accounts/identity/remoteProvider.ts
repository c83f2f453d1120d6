import { SignJWT } from "jose";
import * as z from "zod";
import { lazyDiscovery, PROVIDER_TIMEOUT_MS } from "./discovery";
import type { AppleSettings, GoogleSettings } from "./providerSettings";
import type { TokenIssuer } from "./types";

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

export interface RemoteProvider extends TokenIssuer {
  /** The client that signs in through a browser. */
  browserClientId: string;
  /** The client that signs in through the system's own sheet, where there is one. */
  nativeClientId: string | undefined;
  authorizationEndpoint(): Promise<string>;
  /** Undefined when the provider refuses the code. */
  redeem(
    clientId: string,
    fields: Record<string, string>,
  ): Promise<z.infer<typeof tokensSchema> | undefined>;
  revoke(clientId: string, refreshToken: string): Promise<void>;
}

interface Client extends Pick<RemoteProvider, "browserClientId" | "nativeClientId"> {
  issuer: string;
  otherIssuers: string[];
  secretFor(clientId: string): Promise<string>;
}

function remoteProvider(client: Client): RemoteProvider {
  const { issuer, browserClientId, nativeClientId } = client;
  const discover = lazyDiscovery(issuer);

  async function post(url: string, clientId: string, fields: Record<string, string>) {
    const credentials = { client_id: clientId, client_secret: await client.secretFor(clientId) };
    return fetch(url, {
      method: "POST",
      body: new URLSearchParams({ ...fields, ...credentials }),
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
  }

  return {
    browserClientId,
    nativeClientId,
    issuers: [issuer, ...client.otherIssuers],
    audiences: nativeClientId ? [browserClientId, nativeClientId] : [browserClientId],
    algorithms: ["RS256"],
    keys: async (header, token) => (await discover()).keys(header, token),
    authorizationEndpoint: async () => (await discover()).authorization_endpoint,
    async redeem(clientId, fields) {
      const grant = { ...fields, grant_type: "authorization_code" };
      const response = await post((await discover()).token_endpoint, clientId, grant);
      if (response.status === 400 || response.status === 401) return undefined;
      return tokensSchema.parse(await response.json());
    },
    async revoke(clientId, token) {
      const endpoint = (await discover()).revocation_endpoint ?? `${issuer}/auth/revoke`;
      const response = await post(endpoint, clientId, { token, token_type_hint: "refresh_token" });
      if (!response.ok) throw new Error(`The provider answered ${response.status}.`);
    },
  };
}

export function googleProvider({ issuer, clientId, clientSecret }: GoogleSettings): RemoteProvider {
  return remoteProvider({
    issuer,
    // Google also writes its issuer without the scheme.
    otherIssuers: [new URL(issuer).host],
    browserClientId: clientId,
    nativeClientId: undefined,
    secretFor: () => Promise.resolve(clientSecret),
  });
}

export function appleProvider(apple: AppleSettings): RemoteProvider {
  return remoteProvider({
    issuer: apple.issuer,
    otherIssuers: [],
    browserClientId: apple.servicesId,
    nativeClientId: apple.bundleId,
    secretFor: (clientId) =>
      new SignJWT()
        .setProtectedHeader({ alg: "ES256", kid: apple.keyId })
        .setIssuer(apple.teamId)
        .setSubject(clientId)
        .setAudience(apple.issuer)
        .setIssuedAt()
        .setExpirationTime("5m")
        .sign(apple.privateKey),
  });
}
