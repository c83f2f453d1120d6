import type { JWTVerifyGetKey } from "jose";

/** What is needed to check one provider's ID tokens. */
export interface TokenIssuer {
  issuers: string[];
  audiences: string[];
  algorithms: string[];
  keys: JWTVerifyGetKey;
}
