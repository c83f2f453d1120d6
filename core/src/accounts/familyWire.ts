import * as z from "zod";
import {
  daySchema,
  familyNameSchema,
  idSchema,
  instantSchema,
  jpegSchema,
  lineSchema,
  memberNameSchema,
} from "../model/values";
import { identityProofSchema } from "./signInWire";

/** Raise it whenever the words of the consent notice change. */
export const CONSENT_POLICY_VERSION = "1";
export const PURGE_AFTER_DAYS = 30;
export const CODE_HOURS = 48;
export const CODE_LENGTH = 8;
export const WRONG_CODES_PER_HOUR = 5;

export const consentFormSchema = z.object({
  agreed: z.boolean("required").refine(Boolean, "required"),
  signatureName: lineSchema(100),
});

export const consentRequestSchema = consentFormSchema.extend({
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
  jpeg: jpegSchema.nullable().default(null),
});

export const familyStartSchema = z.object({
  familyName: familyNameSchema,
  displayName: memberNameSchema,
  /** Refused unless consent was given first. */
  firstChild: childSchema.optional(),
});
export type FamilyStartRequest = z.output<typeof familyStartSchema>;

export const memberRefSchema = z.object({ memberId: idSchema });

export const codeRequestSchema = z.object({
  kind: z.enum(["teen", "adult"]),
  /** The teen. For an adult code, optionally an adult who is in the family without a sign-in. */
  targetMemberId: idSchema.nullable().default(null),
});
export type CodeRequest = z.output<typeof codeRequestSchema>;

export const joinCodeSchema = z.object({
  code: z.string(),
  familyId: idSchema,
  kind: codeRequestSchema.shape.kind,
  targetMemberId: idSchema.nullable(),
  issuedBy: idSchema,
  expiresAt: instantSchema,
  usedAt: instantSchema.nullable(),
});
export type JoinCode = z.infer<typeof joinCodeSchema>;

export const INVITATION_PATH = "/join";

/** The code follows the "#", which no browser sends to a server, so it stays out of logs. */
export const invitationLink = (serverUrl: string, code: string): string =>
  `${serverUrl}${INVITATION_PATH}#${code}`;

export const codeInLink = (link: string): string | undefined =>
  new RegExp(`${INVITATION_PATH}/?#([\\w-]{1,20})`).exec(link)?.[1];

/** People type codes in any case, with spaces or dashes, or paste the whole invitation. */
export const typedCodeSchema = z
  .string()
  .max(1000)
  .overwrite((typed) =>
    (codeInLink(typed) ?? typed).replace(/[\s\u2010-\u2015-]/g, "").toUpperCase(),
  )
  .min(1, "required");

export const joinRequestSchema = z.object({
  code: typedCodeSchema,
  deviceId: z.string().min(8).max(100),
  /** Asked for with the error `name_needed`, when the code adds a new adult. */
  displayName: memberNameSchema.optional(),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

/** What a code gives, shown before it is used. */
export const codePreviewSchema = z.object({
  kind: joinCodeSchema.shape.kind,
  familyName: z.string(),
  /** The member whose sign-in it becomes. Null when it adds a new adult. */
  memberName: z.string().nullable(),
});
export type CodePreview = z.infer<typeof codePreviewSchema>;

export const accountDeletionSchema = z.object({
  /** Who takes over the adult's steps, in the same transaction. */
  heirId: idSchema.optional(),
  /** The phone's local date. */
  day: daySchema.optional(),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const groupedCode = (code: string): string =>
  `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
