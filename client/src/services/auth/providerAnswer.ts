import type { IdentityProof } from "@family-trail/core/accounts";
import { accountApi } from "./accountApi";
import type { PendingSignIn } from "./providerPage.types";

const DECLINED = ["access_denied", "user_cancelled_authorize"];

/** Swaps the code in a provider's answer for an ID token. Null when the person cancelled. */
export async function proofFromAnswer(
  { provider, state, secret, codeVerifier }: PendingSignIn,
  answerUrl: string | null,
): Promise<IdentityProof | null> {
  if (!answerUrl) return null;
  const answer = new URLSearchParams(answerUrl.split("#")[1]);
  if (DECLINED.includes(answer.get("error") ?? "")) return null;
  const code = answer.get("code");
  if (!code || answer.get("state") !== state) throw new Error("The provider gave no code.");
  const { idToken } = await accountApi.exchangeCode({
    provider,
    code,
    codeVerifier,
    native: false,
  });
  return { provider, idToken, secret };
}
