import { createRemoteJWKSet, type JWTVerifyGetKey } from "jose";
import * as z from "zod";

export const PROVIDER_TIMEOUT_MS = 10_000;

/** How soon an unknown key id may trigger another download of the provider's keys. */
const KEY_REFETCH_COOLDOWN_MS = 1000;

const documentSchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url().optional(),
  jwks_uri: z.url(),
});

export interface Discovery extends z.infer<typeof documentSchema> {
  keys: JWTVerifyGetKey;
}

async function download(issuer: string): Promise<Discovery> {
  const response = await fetch(`${issuer}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  const document = documentSchema.parse(await response.json());
  const keys = createRemoteJWKSet(new URL(document.jwks_uri), {
    cooldownDuration: KEY_REFETCH_COOLDOWN_MS,
    timeoutDuration: PROVIDER_TIMEOUT_MS,
  });
  return { ...document, keys };
}

/** Reads the provider's OpenID document on first use, and again after a failure. */
export function lazyDiscovery(issuer: string): () => Promise<Discovery> {
  let pending: Promise<Discovery> | undefined;
  return () =>
    (pending ??= download(issuer).catch((error: unknown) => {
      pending = undefined;
      throw error;
    }));
}
