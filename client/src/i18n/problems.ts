import { problemsOf, type Problem } from "@family-trail/core";
import { t } from "i18next";
import type * as z from "zod/mini";

export function problemText({ code, max }: Pick<Problem, "code" | "max">): string {
  return t(`common.problems.${code}`, { max });
}

/** The first message for each field of a failed parse, in the shape that formik's `validate` returns. */
export function fieldErrors(error: z.core.$ZodError | undefined): Record<string, string> {
  const problems = error ? problemsOf(error).reverse() : [];
  return Object.fromEntries(problems.map((problem) => [problem.field, problemText(problem)]));
}
