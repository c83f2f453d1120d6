import * as z from "zod/mini";

const KNOWN_ERROR_TYPES = [
  "Error",
  "AggregateError",
  "AxiosError",
  "EvalError",
  "RangeError",
  "ReferenceError",
  "SyntaxError",
  "TypeError",
  "URIError",
  "ZodError",
] as const;

const MOST_FRAMES = 30;
const versionSchema = z.string().check(z.regex(/^\d{1,6}(\.\d{1,6}){0,3}$/));
const positionSchema = z.int().check(z.minimum(0), z.maximum(1e9));

/** Every field is a number, a version or one of a fixed list, so no text can ride along. */
export const crashReportSchema = z.strictObject({
  errorType: z.enum([...KNOWN_ERROR_TYPES, "Other"]),
  source: z.enum(["render", "global", "promise"]),
  frames: z
    .array(z.strictObject({ line: positionSchema, column: positionSchema }))
    .check(z.maxLength(MOST_FRAMES)),
  platform: z.enum(["ios", "android", "web"]),
  appVersion: z.nullable(versionSchema),
  systemVersion: z.nullable(versionSchema),
});
export type CrashReport = z.infer<typeof crashReportSchema>;

export interface CrashContext {
  source: CrashReport["source"];
  platform: CrashReport["platform"];
  appVersion: string | undefined;
  systemVersion: string | undefined;
}

/** Positions in the app's one bundle, which its source map turns back into functions. */
function framesOf(error: Error): CrashReport["frames"] {
  // The stack starts with the message, and a line of a message can look like a frame.
  const stack = (error.stack ?? "").replace(`: ${error.message}`, "");
  const positions = stack.matchAll(/\.(?:js|hbc|[a-z]*bundle)\S*?:(\d{1,9}):(\d{1,9})\)?$/gm);
  return [...positions]
    .slice(0, MOST_FRAMES)
    .map(([, line, column]) => ({ line: Number(line), column: Number(column) }));
}

export function buildCrashReport(thrown: unknown, context: CrashContext): CrashReport {
  const error = thrown instanceof Error ? thrown : undefined;
  const name = error?.name.replace("$ZodError", "ZodError");
  return {
    errorType: KNOWN_ERROR_TYPES.find((type) => type === name) ?? "Other",
    source: context.source,
    frames: error ? framesOf(error) : [],
    platform: context.platform,
    appVersion: versionSchema.safeParse(context.appVersion).data ?? null,
    systemVersion: versionSchema.safeParse(context.systemVersion).data ?? null,
  };
}
