import { text } from "node:stream/consumers";
import { beforeAll, describe, expect, it } from "vitest";
import { startTool } from "../lib/run";

let ios;
let manifest;
let config;

beforeAll(async () => {
  const args = ["config", "--type", "introspect", "--json"];
  const expo = startTool("expo", args, { stdio: ["ignore", "pipe", "inherit"] });
  config = JSON.parse(await text(expo.stdout));
  ios = config._internal.modResults.ios;
  manifest = config._internal.modResults.android.manifest.manifest;
});

const androidPermissions = ({ removed }) =>
  manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
    .map(({ $ }) => $["android:name"].split(".").at(-1));

describe("the iOS app", () => {
  it("asks for the photo library and nothing else", () => {
    const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(reasons).toEqual(["NSPhotoLibraryUsageDescription"]);
    expect(ios.infoPlist.NSPhotoLibraryUsageDescription).toContain("avatar");
  });

  it("is entitled to Apple's sign-in, and not to its push service", () => {
    expect(Object.keys(ios.entitlements)).toEqual(["com.apple.developer.applesignin"]);
  });

  it("has a scene, without which iOS 27 ends it at launch", () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
  });

  it("runs its periodic task in the background, and plays no sound there", () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain("processing");
    expect(ios.infoPlist.UIBackgroundModes).not.toContain("audio");
  });

  it("declares no tracking", () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = config.ios.privacyManifests;
    expect(NSPrivacyTracking).toBe(false);
    expect(NSPrivacyCollectedDataTypes.filter((d) => d.NSPrivacyCollectedDataTypeTracking)).toEqual(
      [],
    );
    expect(ios.infoPlist).not.toHaveProperty("SKAdNetworkItems");
  });

  it("refuses plain HTTP on the internet", () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it("keeps the family's data out of backups", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it("opens our links", () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("familytrail");
  });
});

describe("the Android app", () => {
  it("adds only the network, sound, vibration and exact alarms to its libraries' permissions", () => {
    expect(androidPermissions({ removed: false }).sort()).toEqual([
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  it("strips the camera, microphone, advertising id, storage and overlay permissions", () => {
    expect(androidPermissions({ removed: true }).sort()).toEqual([
      "AD_ID",
      "CAMERA",
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("stays out of backups and refuses plain HTTP", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:usesCleartextTraffic": "false",
    });
  });

  it("opens our links", () => {
    const filters = manifest.application[0].activity[0]["intent-filter"];
    expect(filters.flatMap((filter) => filter.data ?? [])).toEqual([
      { $: { "android:scheme": "familytrail" } },
    ]);
  });
});

it("is laid out left to right on a phone that is set to Arabic or Hebrew", () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(config._internal.modResults.android.strings.resources.string).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: "ExpoLocalization_supportsRTL" }),
      _: "false",
    }),
  );
});
