import * as z from "zod/mini";
import {
  daySchema,
  familyNameSchema,
  idSchema,
  instantSchema,
  jpegSchema,
  lineSchema,
  memberNameSchema,
} from "../model/values";
import { codeInLink } from "./invitations";
import { identityProofSchema } from "./signInWire";

/** Raise it whenever the words of the consent notice change. */
export const CONSENT_POLICY_VERSION = "1";
export const PURGE_AFTER_DAYS = 30;
export const CODE_HOURS = 48;
export const CODE_LENGTH = 8;
export const WRONG_CODES_PER_HOUR = 5;

export const consentFormSchema = z.object({
  agreed: z.boolean("required").check(z.refine(Boolean, "required")),
  signatureName: lineSchema(100),
});

export const consentRequestSchema = z.extend(consentFormSchema, {
  policyVersion: z.literal(CONSENT_POLICY_VERSION),
  proof: identityProofSchema,
});

export const consentRecordSchema = z.object({
  id: idSchema,
  familyId: idSchema,
  adultMemberId: idSchema,
  signatureName: z.string(),
  method: z.string(),
  policyVersion: z.string(),
  grantedAt: instantSchema,
});
export type ConsentRecord = z.infer<typeof consentRecordSchema>;

const childSchema = z.object({
  displayName: memberNameSchema,
  ageBand: z.enum(["Kid", "Teen"]),
  jpeg: z._default(z.nullable(jpegSchema), null),
});

export const familyStartSchema = z.object({
  familyName: familyNameSchema,
  displayName: memberNameSchema,
  /** Refused unless consent was given first. */
  firstChild: z.optional(childSchema),
});
export type FamilyStartRequest = z.output<typeof familyStartSchema>;

export const memberRefSchema = z.object({ memberId: idSchema });

export const codeRequestSchema = z.object({
  kind: z.enum(["teen", "adult"]),
  /** The teen. For an adult code, optionally an adult who is in the family without a sign-in. */
  targetMemberId: z._default(z.nullable(idSchema), null),
});
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const joinCodeSchema = z.object({
  code: z.string(),
  familyId: idSchema,
  kind: codeRequestSchema.shape.kind,
  targetMemberId: z.nullable(idSchema),
  issuedBy: idSchema,
  expiresAt: instantSchema,
  usedAt: z.nullable(instantSchema),
});
export type JoinCode = z.infer<typeof joinCodeSchema>;

/** People type codes in any case, with spaces or dashes, or paste the whole invitation. */
export const typedCodeSchema = z.string().check(
  z.maxLength(1000),
  z.overwrite((typed) =>
    (codeInLink(typed) ?? typed).replace(/[\s\u2010-\u2015-]/g, "").toUpperCase(),
  ),
  z.minLength(1, "required"),
);

export const joinRequestSchema = z.object({
  code: typedCodeSchema,
  deviceId: z.string().check(z.minLength(8), z.maxLength(100)),
  /** Asked for with the error `name_needed`, when the code adds a new adult. */
  displayName: z.optional(memberNameSchema),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

/** What a code gives, shown before it is used. */
export const codePreviewSchema = z.object({
  kind: joinCodeSchema.shape.kind,
  familyName: z.string(),
  /** The member whose sign-in it becomes. Null when it adds a new adult. */
  memberName: z.nullable(z.string()),
});
export type CodePreview = z.infer<typeof codePreviewSchema>;

export const accountDeletionSchema = z.object({
  /** Who takes over the adult's steps, in the same transaction. */
  heirId: z.optional(idSchema),
  /** The phone's local date. */
  day: z.optional(daySchema),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const groupedCode = (code: string): string =>
  `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
