import type {
  BrowserFlow,
  CodeExchange,
  IdentityProof,
  IssuerName,
  Providers,
} from "@family-trail/core/accounts";
import { errors, jwtVerify } from "jose";
import * as z from "zod";
import type { ServerContext } from "../../../context";
import { HttpError, LaunchError } from "../../../lib/errors";
import { hashToken } from "../sessions";
import { localProvider, storedLocalKey } from "./localProvider";
import { appleSettingsOf, googleSettingsOf, usesLocalProvider } from "./providerSettings";
import {
  appleProvider,
  googleProvider,
  ProviderRefusal,
  type RemoteProvider,
} from "./remoteProvider";

const CLOCK_TOLERANCE_SECONDS = 30;
const MOST_TOKEN_AGE_SECONDS = 600;

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string() });

export const accountIdOf = (provider: IssuerName, subject: string): string =>
  hashToken(`${provider}:${subject}`).slice(0, 32);

const refused = (why: string) => new HttpError(401, "bad_id_token", `The ID token ${why}.`);

/** jose raises its base error for a failed key download, and a subclass for a bad token. */
function isTokensFault(error: unknown): error is errors.JOSEError {
  const downloadFailures = [errors.JOSEError.code, errors.JWKSTimeout.code];
  return error instanceof errors.JOSEError && !downloadFailures.includes(error.code);
}

export type Identity = ReturnType<typeof createIdentity>;

/** Everything that involves Apple, Google or their local stand-in. */
export function createIdentity({ settings, prisma, clock, logger }: ServerContext) {
  const [apple, google] = [appleSettingsOf(settings), googleSettingsOf(settings)];
  const issuers = {
    apple: apple && appleProvider(apple),
    google: google && googleProvider(google),
    local: usesLocalProvider(settings)
      ? localProvider(settings.LOCAL_SIGN_IN_KEY ?? storedLocalKey(settings.DATA_DIR), clock)
      : undefined,
  };
  if (!issuers.local && !settings.PUBLIC_URL) {
    throw new LaunchError("PUBLIC_URL is needed for Apple or Google sign-in.");
  }
  if (!issuers.local && settings.HOME_NETWORK_TRIAL) {
    throw new LaunchError("HOME_NETWORK_TRIAL cannot be used with Apple or Google sign-in.");
  }
  const callbackUrl = () => new URL("/auth/callback", settings.PUBLIC_URL).href;

  function issuerNamed<Name extends IssuerName>(name: Name) {
    const issuer = issuers[name];
    if (!issuer) throw new HttpError(400, "provider_off", `Sign-in with "${name}" is not set up.`);
    return issuer;
  }

  function unreachable(provider: IssuerName, error: unknown): HttpError {
    logger.warn({ provider, error }, "a sign-in provider does not answer");
    return new HttpError(503, "provider_unreachable", "The sign-in provider does not answer.");
  }

  function blameSettings(provider: IssuerName, reason: string): void {
    logger.error({ provider, reason }, "the sign-in settings look wrong: run family-trail check");
  }

  async function claimsOf(provider: IssuerName, idToken: string) {
    const issuer = issuerNamed(provider);
    const { payload } = await jwtVerify(idToken, issuer.keys, {
      issuer: issuer.issuers,
      audience: issuer.audiences,
      algorithms: issuer.algorithms,
      requiredClaims: ["exp"],
      maxTokenAge: MOST_TOKEN_AGE_SECONDS,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
      currentDate: new Date(clock()),
    }).catch((error: unknown) => {
      if (!isTokensFault(error)) throw unreachable(provider, error);
      if (error instanceof errors.JWTClaimValidationFailed && error.claim === "aud") {
        blameSettings(provider, "token_for_another_client");
      }
      throw refused(`was refused: ${error.message}`);
    });
    const claims = claimsSchema.safeParse(payload);
    if (!claims.success) throw refused("lacks a subject or a nonce");
    return claims.data;
  }

  async function flowOf(provider: RemoteProvider | undefined): Promise<BrowserFlow | null> {
    if (!provider) return null;
    try {
      const authorizationEndpoint = await provider.authorizationEndpoint();
      const clientId = provider.browserClientId;
      return { clientId, authorizationEndpoint, callbackUrl: callbackUrl() };
    } catch (error) {
      logger.warn({ error }, "a sign-in provider does not answer");
      return null;
    }
  }

  return {
    /** The local provider is offered beyond this machine only for a try-out. */
    loopbackOnly: issuers.local !== undefined && !settings.HOME_NETWORK_TRIAL,

    /** The address to open in a browser. A fragment is never sent, so the key reaches no log. */
    linkTo: (url: string): string =>
      issuers.local
        ? `${url}/#key=${encodeURIComponent(issuers.local.key)}`
        : (settings.PUBLIC_URL ?? url),

    async providers(): Promise<Providers> {
      const [apple, google] = await Promise.all([flowOf(issuers.apple), flowOf(issuers.google)]);
      return { apple, google, local: issuers.local ? { people: settings.DEMO_PEOPLE } : null };
    },

    issueLocalToken(key: string, name: string, secret: string): Promise<string> {
      const local = issuerNamed("local");
      if (local.accepts(key)) return local.issue(name, hashToken(secret));
      throw new HttpError(403, "wrong_key", "Open the link that the server printed at start.");
    },

    /** Swaps an authorization code for an ID token, which takes the client secret. */
    async exchange({ provider, code, codeVerifier, native }: CodeExchange): Promise<string> {
      const remote = issuerNamed(provider);
      const clientId = (native && remote.nativeClientId) || remote.browserClientId;
      const fields = {
        code,
        ...(!native && { redirect_uri: callbackUrl() }),
        ...(codeVerifier && { code_verifier: codeVerifier }),
      };
      const tokens = await remote.redeem(clientId, fields).catch((error: unknown) => {
        if (!(error instanceof ProviderRefusal)) throw unreachable(provider, error);
        if (error.blamesSettings) blameSettings(provider, error.code);
        else logger.warn({ provider, reason: error.code }, "a sign-in provider refused a code");
        throw new HttpError(401, "bad_code", "The provider refused the code.");
      });
      if (provider === "apple" && tokens.refresh_token) {
        const id = accountIdOf(provider, (await claimsOf(provider, tokens.id_token)).sub);
        const signedInAt = new Date(clock());
        const grant = { appleRefreshToken: tokens.refresh_token, appleClientId: clientId };
        const create = { id, provider, signedInAt, ...grant };
        await prisma.account.upsert({ where: { id }, create, update: grant });
      }
      return tokens.id_token;
    },

    /** Checks a proof, uses up its nonce, and gives the id of the account that it vouches for. */
    async verify({ provider, idToken, secret }: IdentityProof): Promise<string> {
      const { sub, nonce } = await claimsOf(provider, idToken);
      if (nonce !== hashToken(secret)) throw refused("was made for another sign-in");
      const lifetimeMs = (MOST_TOKEN_AGE_SECONDS + 2 * CLOCK_TOLERANCE_SECONDS) * 1000;
      const data = [{ nonce, expiresAt: new Date(clock() + lifetimeMs) }];
      const { count } = await prisma.usedNonce.createMany({ data, skipDuplicates: true });
      if (count === 0) throw refused("was already used");
      return accountIdOf(provider, sub);
    },

    revokeAppleToken: (clientId: string, token: string): Promise<void> =>
      issuerNamed("apple").revoke(clientId, token),
  };
}
