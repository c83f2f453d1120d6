import { SignJWT } from "jose";
import * as z from "zod";
import { lazyDiscovery, PROVIDER_TIMEOUT_MS } from "./discovery";
import type { AppleSettings, GoogleSettings } from "./providerSettings";
import type { TokenIssuer } from "./types";

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

const refusalSchema = z.object({ error: z.string().regex(/^[a-z_]{1,40}$/) });

/** A provider's "no". Its reason is one of OAuth's fixed words, so it is safe to log. */
export class ProviderRefusal extends Error {
  constructor(readonly code: string) {
    super(`The provider refused: ${code}.`);
  }

  /** Whether our own id or secret is at fault, and not what the person brought. */
  get blamesSettings(): boolean {
    return ["invalid_client", "unauthorized_client", "redirect_uri_mismatch"].includes(this.code);
  }
}

export interface RemoteProvider extends TokenIssuer {
  /** The client that signs in through a browser. */
  browserClientId: string;
  /** The client that signs in through the system's own sheet, where there is one. */
  nativeClientId: string | undefined;
  authorizationEndpoint(): Promise<string>;
  /** This and `revoke` throw a `ProviderRefusal` when the provider answers and says no. */
  redeem(clientId: string, fields: Record<string, string>): Promise<z.infer<typeof tokensSchema>>;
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
    const response = await fetch(url, {
      method: "POST",
      body: new URLSearchParams({ ...fields, ...credentials }),
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    if (response.ok) return response;
    const status = `http_${response.status}`;
    if (response.status > 401) throw Object.assign(new Error(status), { code: status });
    const refusal = refusalSchema.safeParse(await response.json().catch(() => undefined));
    throw new ProviderRefusal(refusal.data?.error ?? status);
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
      return tokensSchema.parse(await response.json());
    },
    async revoke(clientId, token) {
      const endpoint = (await discover()).revocation_endpoint ?? `${issuer}/auth/revoke`;
      await post(endpoint, clientId, { token, token_type_hint: "refresh_token" });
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
