import {
  STATE_SEPARATOR,
  type BrowserFlow,
  type IdentityProof,
  type Provider,
} from "@family-trail/core/accounts";
import { AuthRequest } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";
import { newId } from "@/src/services/ids";
import { accountApi } from "./accountApi";
import { appleSheet } from "./appleSheet";
import { launchLink } from "./launchLink";
import { freshSecret, nonceOf } from "./nonce";

const REQUESTS = {
  // No scope: neither a name nor an address is wanted. Apple does not document PKCE.
  apple: { scopes: [], usePKCE: false, extraParams: { response_mode: "query" } },
  google: { scopes: ["openid"], usePKCE: true, extraParams: { prompt: "select_account" } },
};

const DECLINED = ["access_denied", "user_cancelled_authorize"];

async function tokenFromBrowser(provider: Provider, flow: BrowserFlow, nonce: string) {
  const returnUrl = launchLink.returnUrl();
  const { extraParams, ...config } = REQUESTS[provider];
  const request = new AuthRequest({
    ...config,
    clientId: flow.clientId,
    redirectUri: flow.callbackUrl,
    state: newId() + STATE_SEPARATOR + returnUrl,
    extraParams: { ...extraParams, nonce },
  });
  // `promptAsync` would wait for the server's callback address, not the one that it forwards to.
  const visit = await openAuthSessionAsync(await request.makeAuthUrlAsync(flow), returnUrl);
  if (visit.type !== "success") return null;
  const result = request.parseReturnUrl(visit.url);
  const params = "params" in result ? result.params : {};
  if (DECLINED.includes(params.error ?? "")) return null;
  if (result.type !== "success" || !params.code) throw new Error("The provider gave no code.");
  const { codeVerifier } = request;
  const exchange = { provider, code: params.code, codeVerifier, native: false };
  return (await accountApi.exchangeCode(exchange)).idToken;
}

async function tokenFromAppleSheet(nonce: string) {
  const answer = await appleSheet.ask(nonce);
  // The server needs the code only so that it can revoke the sign-in when the account is deleted.
  if (answer?.code) {
    const exchange = { provider: "apple", code: answer.code, native: true } as const;
    await accountApi.exchangeCode(exchange).catch(() => undefined);
  }
  return answer?.idToken;
}

/** Takes the person through Apple's or Google's sign-in. Null when they cancel. */
export async function providerProof(
  provider: Provider,
  flow: BrowserFlow,
): Promise<IdentityProof | null> {
  const secret = freshSecret();
  const nonce = nonceOf(secret);
  const idToken =
    provider === "apple" && (await appleSheet.isAvailable())
      ? await tokenFromAppleSheet(nonce)
      : await tokenFromBrowser(provider, flow, nonce);
  return idToken ? { provider, idToken, secret } : null;
}
