import * as z from "zod/mini";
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
  /** Its goal or step was deleted, perhaps on another phone. */
  "deleted",
  "memberRemoved",
  "notAChild",
  "ageBandFixed",
  "teenHasSignIn",
  "organizerStays",
  "cannotRemoveSelf",
  "staysOnce",
  "staysRecurring",
  "dateLocked",
  "cannotMove",
  "movedTooFar",
  "dayTaken",
  "notTicked",
  "ownStep",
  "notYourWords",
  "tooManyMembers",
  "tooManyGoals",
  "tooManySteps",
  "tooManyStepsInGoal",
  "tooManyRests",
  "tooManyTreats",
  "monthFull",
  "familyTooLarge",
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** A code that a later server adds still reads as a refusal. */
export const refusalSchema = z.object({
  code: z.catch(z.enum(REFUSAL_CODES), "invalid"),
  problem: z.optional(
    z.object({
      field: z.string(),
      code: z.catch(z.enum(PROBLEM_CODES), "invalid"),
      max: z.optional(z.number()),
    }),
  ),
});
export type Refusal = z.infer<typeof refusalSchema>;
