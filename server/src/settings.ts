import { homedir } from "node:os";
import path from "node:path";
import * as z from "zod";
import { firstIssueOf, LaunchError } from "./lib/errors";
import { WEB_BUILD_DIR } from "./paths";
import { accountSettingsShape } from "./services/accounts/settings";

function wholeNumber(least: number, most: number) {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(least, { error }).max(most, { error });
}

export const usualDataDir = (): string => path.join(homedir(), ".family-trail");

export const settingsSchema = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default(usualDataDir),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres:// or postgresql://")
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  WEB_DIR: z.string().default(WEB_BUILD_DIR),
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  FAMILY_CACHE_MB: wholeNumber(1, 100_000).default(128),
  SYNC_REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(1200),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("warn"),
  PRIVACY_POLICY_URL: z.url({ protocol: /^https?$/ }).optional(),
  ...accountSettingsShape,
});

export type Settings = z.output<typeof settingsSchema>;

/** Reads the settings from environment variables. An empty one counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new LaunchError(`Bad setting ${firstIssueOf(parsed.error)}.`);
  return parsed.data;
}
