import {
  STATE_SEPARATOR,
  type BrowserFlow,
  type IdentityProof,
  type Provider,
} from "@family-trail/core/accounts";
import { AuthRequest } from "expo-auth-session";
import { freshSecret, newId } from "@/src/services/ids";
import { sha256Hex } from "@/src/services/sha256";
import { accountApi } from "./accountApi";
import { appleSheet } from "./appleSheet";
import { launchLink } from "./launchLink";
import { proofFromAnswer } from "./providerAnswer";
import { providerPage } from "./providerPage";

const REQUESTS = {
  // No scope: neither a name nor an address is wanted. Apple does not document PKCE.
  apple: { scopes: [], usePKCE: false, extraParams: { response_mode: "query" } },
  // Google documents `openid` only together with `profile` or `email`. The server keeps neither.
  google: {
    scopes: ["openid", "profile"],
    usePKCE: true,
    extraParams: { prompt: "select_account" },
  },
};

/** The provider sees only the nonce. The secret behind it is shown to our server alone. */
const nonceOf = sha256Hex;

async function proofFromBrowser(provider: Provider, flow: BrowserFlow, signatureName?: string) {
  const secret = freshSecret();
  const { extraParams, ...config } = REQUESTS[provider];
  const request = new AuthRequest({
    ...config,
    clientId: flow.clientId,
    redirectUri: flow.callbackUrl,
    state: newId() + STATE_SEPARATOR + launchLink.returnUrl(),
    extraParams: { ...extraParams, nonce: nonceOf(secret) },
  });
  const url = await request.makeAuthUrlAsync(flow);
  const { state, codeVerifier } = request;
  const pending = { provider, state, secret, codeVerifier, signatureName };
  return proofFromAnswer(pending, await providerPage.open(url, pending));
}

async function proofFromAppleSheet(): Promise<IdentityProof | null> {
  const secret = freshSecret();
  const answer = await appleSheet.ask(nonceOf(secret));
  // The server needs the code only so that it can revoke the sign-in when the account is deleted.
  if (answer?.code) {
    const exchange = { provider: "apple", code: answer.code, native: true } as const;
    await accountApi.exchangeCode(exchange).catch(() => undefined);
  }
  return answer && { provider: "apple", idToken: answer.idToken, secret };
}

/** Takes the person through Apple's or Google's sign-in. Null when they cancel. */
export async function providerProof(
  provider: Provider,
  flow: BrowserFlow,
  signatureName?: string,
): Promise<IdentityProof | null> {
  const hasOwnSheet = provider === "apple" && (await appleSheet.isAvailable());
  return hasOwnSheet ? proofFromAppleSheet() : proofFromBrowser(provider, flow, signatureName);
}
