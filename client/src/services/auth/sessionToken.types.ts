export interface SessionTokenStore {
  /** How the server is asked to hand the session over. */
  transport: "bearer" | "cookie";
  read(): Promise<string | null>;
  save(token: string | null): Promise<void>;
}
