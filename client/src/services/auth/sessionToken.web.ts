import type { SessionTokenStore } from "./sessionToken.types";

/** The browser keeps the session in an httpOnly cookie, which scripts cannot read. */
export const sessionToken: SessionTokenStore = {
  transport: "cookie",
  read: () => Promise.resolve(null),
  save: () => Promise.resolve(),
};
