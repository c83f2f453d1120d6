import type { IdentityProof, IssuerName, Providers } from "@family-trail/core/accounts";
import { accountApi } from "./accountApi";
import { askLocalProvider } from "./localProof";
import { providerProof } from "./providerProof";
import { withRetries } from "./retry";

export class ProviderUnavailable extends Error {}

/** A fresh ID token from whoever stands behind a button. Null when the person cancels. */
export async function proofFrom(
  providers: Providers,
  provider: IssuerName,
  suggestName = true,
): Promise<IdentityProof | null> {
  if (providers.local) return askLocalProvider(suggestName);
  const flow = provider !== "local" && providers[provider];
  if (!flow) throw new ProviderUnavailable();
  return providerProof(provider, flow);
}

/** A fresh ID token from the provider that the signed-in account uses. */
export async function ownProof(suggestName: boolean): Promise<IdentityProof | null> {
  const [providers, account] = await withRetries(() =>
    Promise.all([accountApi.signInOptions(), accountApi.account()]),
  );
  return proofFrom(providers, account.provider, suggestName);
}
