import type * as z from "zod/mini";

export const PROBLEM_CODES = [
  "required",
  "tooLong",
  "badDate",
  "badTime",
  "badCount",
  "tooMany",
  "noWeekday",
  "badInterval",
  "badMonthDay",
  "badTimesPerWeek",
  "tooFewTurns",
  "takesNoTurns",
  "endsBeforeStart",
  "restTooLong",
  "restOverlapsItself",
  "notJpeg",
  "photoTooLarge",
  "invalid",
] as const;
export type ProblemCode = (typeof PROBLEM_CODES)[number];

/** What is wrong with one field. The app words it; `max` is the limit that was passed. */
export interface Problem {
  field: string;
  code: ProblemCode;
  max?: number;
}

const LONGEST_FIELD_NAME = 100;

/** Schemas carry a problem code in place of each message, so that forms and the server share them. */
export function problemsOf(error: z.core.$ZodError): Problem[] {
  return error.issues.map((issue) => {
    const path = issue.code === "unrecognized_keys" ? [...issue.path, issue.keys[0]] : issue.path;
    const max: unknown = issue.code === "custom" ? issue.params?.max : undefined;
    return {
      field: path.join(".").slice(0, LONGEST_FIELD_NAME),
      code: PROBLEM_CODES.find((code) => code === issue.message) ?? "invalid",
      ...(typeof max === "number" && { max }),
    };
  });
}
