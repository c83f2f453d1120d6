import * as z from "zod/mini";
import { idSchema, memberNameSchema } from "../model/values";

export const PROVIDERS = ["apple", "google"] as const;
export type Provider = (typeof PROVIDERS)[number];

/** Who vouched for an account. "local" stands in for both providers until one is set up. */
export const issuerNameSchema = z.enum([...PROVIDERS, "local"]);
export type IssuerName = z.infer<typeof issuerNameSchema>;

/** The server's explicit word that a phone must forget its family. Sent as 410 error codes. */
export const WIPE_REASONS = [
  "family_deleted",
  "member_removed",
  "account_deleted",
  "sign_in_unlinked",
] as const;
export type WipeReason = (typeof WIPE_REASONS)[number];

export const tryOutPersonSchema = z.object({
  name: memberNameSchema,
  role: z.enum(["parent", "guardian", "teen"]),
});

const browserFlowSchema = z.object({
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  callbackUrl: z.string(),
});
export type BrowserFlow = z.infer<typeof browserFlowSchema>;

/** A provider is null when it is not set up or does not answer. */
const providersSchema = z.object({
  apple: z.nullable(browserFlowSchema),
  google: z.nullable(browserFlowSchema),
  local: z.nullable(z.object({ people: z.array(tryOutPersonSchema) })),
});
export type Providers = z.infer<typeof providersSchema>;

export const signInOptionsSchema = z.extend(providersSchema, {
  /** The request carried a session token, which a browser's scripts cannot see for themselves. */
  hasToken: z.boolean(),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

/** An OAuth `state` is a random part, this mark, and the address to return to. */
export const STATE_SEPARATOR = "~";

export const idTokenSchema = z.object({
  idToken: z.string().check(z.minLength(1), z.maxLength(8192)),
});

const secretSchema = z.string().check(z.minLength(32), z.maxLength(200));

/** The server derives the nonce here: a page on the home network has no SHA-256 of its own. */
export const localTokenRequestSchema = z.object({
  key: z.string().check(z.maxLength(200)),
  name: memberNameSchema,
  secret: secretSchema,
});

export const codeExchangeSchema = z.object({
  provider: z.enum(PROVIDERS),
  code: z.string().check(z.minLength(1), z.maxLength(2048)),
  codeVerifier: z.optional(z.string().check(z.maxLength(128))),
  /** The code came from Apple's own sheet on iOS rather than from a browser. */
  native: z._default(z.boolean(), false),
});
export type CodeExchange = z.output<typeof codeExchangeSchema>;

/** The token's nonce is the SHA-256 of `secret`, so a token caught on its way is of no use. */
export const identityProofSchema = z.object({
  provider: issuerNameSchema,
  ...idTokenSchema.shape,
  secret: secretSchema,
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

export const sessionRequestSchema = z.extend(identityProofSchema, {
  transport: z._default(z.enum(["bearer", "cookie"]), "bearer"),
});

export const accountSchema = z.object({
  accountId: z.string(),
  provider: issuerNameSchema,
  membership: z.nullable(z.object({ familyId: idSchema, memberId: idSchema })),
  /** Consent was given and waits for the family that this account is about to start. */
  consentPending: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

/** The token is null when it travels as a cookie. */
export const sessionSchema = z.object({ token: z.nullable(z.string()), account: accountSchema });
