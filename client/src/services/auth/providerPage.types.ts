import type { Provider } from "@family-trail/core/accounts";

/** What the app must remember while the person is on a provider's page. */
export interface PendingSignIn {
  provider: Provider;
  state: string;
  secret: string;
  codeVerifier?: string;
  /** The consent form's name, when the sign-in is there to confirm it. */
  signatureName?: string;
}

export interface ProviderPage {
  /** Gives the address that the provider answers with, or null. In a browser it leaves the app. */
  open(url: string, pending: PendingSignIn): Promise<string | null>;
  /** The sign-in that this launch came back from, if any. A phone's app never leaves. */
  cameBackFrom(): { pending: PendingSignIn; answerUrl: string | null } | null;
}
