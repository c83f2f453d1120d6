import * as z from "zod";
import { PROBLEM_CODES } from "./problems";

const REFUSAL_CODES = [
  /** The change is malformed; `problem` says how. */
  "invalid",
  "notAMember",
  "adultsOnly",
  "notYourStep",
  "tooLongAgo",
  "notYet",
  "consentNeeded",
  /** It names a record that this family does not have, perhaps not yet. */
  "unknownRecord",
  "purged",
  "memberRemoved",
  "notAChild",
  "ageBandFixed",
  "teenHasSignIn",
  "organizerStays",
  "cannotRemoveSelf",
  "staysOnce",
  "staysRecurring",
  "notTicked",
  "ownStep",
  "tooManyMembers",
  "tooManyGoals",
  "tooManySteps",
  "tooManyStepsInGoal",
  "tooManyRests",
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export const refusalSchema = z.object({
  code: z.enum(REFUSAL_CODES),
  problem: z
    .object({ field: z.string(), code: z.enum(PROBLEM_CODES), max: z.number().optional() })
    .optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
