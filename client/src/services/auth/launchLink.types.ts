export interface LaunchLink {
  /** Where the server sends a provider's answer. */
  returnUrl(): string;
  /** The local provider's key, if the app was opened with one. */
  takeLocalKey(): string | undefined;
  /** Gives the code of each invitation that the app is opened with, until it is stopped. */
  watchInvitations(onCode: (code: string) => void): () => void;
}
