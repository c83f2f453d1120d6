import { createPrivateKey, type KeyObject } from "node:crypto";
import { LaunchError } from "../../../lib/errors";
import type { AccountSettings } from "../settings";

export interface GoogleSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
}

export interface AppleSettings {
  issuer: string;
  servicesId: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

type TextSetting = Extract<keyof AccountSettings, `${"APPLE" | "GOOGLE"}_${string}`>;

const GOOGLE_SETTINGS = ["GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET"] as const;
const APPLE_SETTINGS = [
  "APPLE_SERVICES_ID",
  "APPLE_BUNDLE_ID",
  "APPLE_TEAM_ID",
  "APPLE_KEY_ID",
  "APPLE_PRIVATE_KEY",
] as const;

/** One setting of a provider is enough to turn the local one off. */
export function usesLocalProvider(settings: AccountSettings): boolean {
  return [...GOOGLE_SETTINGS, ...APPLE_SETTINGS].every((name) => settings[name] === undefined);
}

function required(settings: AccountSettings, name: TextSetting, provider: string): string {
  const value = settings[name];
  if (value === undefined) throw new LaunchError(`${name} is needed for ${provider} sign-in.`);
  return value;
}

export function googleSettingsOf(settings: AccountSettings): GoogleSettings | undefined {
  if (!GOOGLE_SETTINGS.some((name) => settings[name])) return undefined;
  return {
    issuer: settings.GOOGLE_ISSUER,
    clientId: required(settings, "GOOGLE_CLIENT_ID", "Google"),
    clientSecret: required(settings, "GOOGLE_CLIENT_SECRET", "Google"),
  };
}

function readPrivateKey(pem: string): KeyObject {
  try {
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    throw new LaunchError("APPLE_PRIVATE_KEY must be the text of the .p8 file from Apple.");
  }
}

export function appleSettingsOf(settings: AccountSettings): AppleSettings | undefined {
  if (!APPLE_SETTINGS.some((name) => settings[name])) return undefined;
  return {
    issuer: settings.APPLE_ISSUER,
    servicesId: required(settings, "APPLE_SERVICES_ID", "Apple"),
    bundleId: required(settings, "APPLE_BUNDLE_ID", "Apple"),
    teamId: required(settings, "APPLE_TEAM_ID", "Apple"),
    keyId: required(settings, "APPLE_KEY_ID", "Apple"),
    privateKey: readPrivateKey(required(settings, "APPLE_PRIVATE_KEY", "Apple")),
  };
}
