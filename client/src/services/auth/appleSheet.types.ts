export interface AppleSheet {
  isAvailable(): Promise<boolean>;
  /** Null when the person closes the sheet. */
  ask(nonce: string): Promise<{ idToken: string; code: string | null } | null>;
}
