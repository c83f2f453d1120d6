import type { IdentityProof, IssuerName, Providers } from "@family-trail/core/accounts";
import { accountApi } from "./accountApi";
import { ProviderUnavailable } from "./failures";
import { askLocalProvider } from "./localProof";
import { providerProof } from "./providerProof";
import { withRetries } from "./retry";

/** A fresh ID token from whoever stands behind a button. Null when the person cancels. */
export async function proofFrom(
  providers: Providers,
  provider: IssuerName,
  signatureName?: string,
): Promise<IdentityProof | null> {
  if (providers.local) return askLocalProvider(true);
  const flow = provider !== "local" && providers[provider];
  if (!flow) throw new ProviderUnavailable();
  return providerProof(provider, flow, signatureName);
}

/** A fresh ID token from the provider that the signed-in account uses, to confirm a consent. */
export async function ownProof(signatureName: string): Promise<IdentityProof | null> {
  const [providers, account] = await withRetries(() =>
    Promise.all([accountApi.signInOptions(), accountApi.account()]),
  );
  return proofFrom(providers, account.provider, signatureName);
}
