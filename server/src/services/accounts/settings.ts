import * as z from "zod";
import { tryOutPersonSchema } from "@family-trail/core/accounts";

const text = z.string().trim().min(1).optional();

const commaList = z
  .string()
  .default("")
  .transform((list) => list.split(",").flatMap((item) => item.trim() || []));

const demoPeople = commaList
  .transform((people) =>
    people.map((person) => {
      const [name, role] = person.split(":");
      return { name, role };
    }),
  )
  .pipe(z.array(tryOutPersonSchema));

export const accountSettingsShape = {
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  APP_RETURN_URLS: commaList,
  ANDROID_PACKAGE: text,
  ANDROID_CERT_SHA256: commaList,

  GOOGLE_CLIENT_ID: text,
  GOOGLE_CLIENT_SECRET: text,
  GOOGLE_ISSUER: z.url().default("https://accounts.google.com"),

  APPLE_SERVICES_ID: text,
  APPLE_BUNDLE_ID: text,
  APPLE_TEAM_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY: text,
  APPLE_ISSUER: z.url().default("https://appleid.apple.com"),

  LOCAL_SIGN_IN_KEY: z.string().min(16, "must have at least 16 characters").optional(),
  DEMO_PEOPLE: demoPeople,
  HOME_NETWORK_TRIAL: z.stringbool().default(false),
};

export type AccountSettings = z.output<z.ZodObject<typeof accountSettingsShape>>;
