import * as z from "zod";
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
  apple: browserFlowSchema.nullable(),
  google: browserFlowSchema.nullable(),
  local: z.object({ people: z.array(tryOutPersonSchema) }).nullable(),
});
export type Providers = z.infer<typeof providersSchema>;

export const signInOptionsSchema = providersSchema.extend({
  /** The request carried a session token, which a browser's scripts cannot see for themselves. */
  hasToken: z.boolean(),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

/** An OAuth `state` is a random part, this mark, and the address to return to. */
export const STATE_SEPARATOR = "~";

export const idTokenSchema = z.object({ idToken: z.string().min(1).max(8192) });

const secretSchema = z.string().min(32).max(200);

/** The server derives the nonce here: a page on the home network has no SHA-256 of its own. */
export const localTokenRequestSchema = z.object({
  key: z.string().max(200),
  name: memberNameSchema,
  secret: secretSchema,
});

export const codeExchangeSchema = z.object({
  provider: z.enum(PROVIDERS),
  code: z.string().min(1).max(2048),
  codeVerifier: z.string().max(128).optional(),
  /** The code came from Apple's own sheet on iOS rather than from a browser. */
  native: z.boolean().default(false),
});
export type CodeExchange = z.output<typeof codeExchangeSchema>;

/** The token's nonce is the SHA-256 of `secret`, so a token caught on its way is of no use. */
export const identityProofSchema = z.object({
  provider: issuerNameSchema,
  ...idTokenSchema.shape,
  secret: secretSchema,
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

export const sessionRequestSchema = identityProofSchema.extend({
  transport: z.enum(["bearer", "cookie"]).default("bearer"),
});

export const accountSchema = z.object({
  accountId: z.string(),
  provider: issuerNameSchema,
  membership: z.object({ familyId: idSchema, memberId: idSchema }).nullable(),
  /** Consent was given and waits for the family that this account is about to start. */
  consentPending: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

/** The token is null when it travels as a cookie. */
export const sessionSchema = z.object({ token: z.string().nullable(), account: accountSchema });
