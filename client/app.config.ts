import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";
import { version } from "./package.json";

const appId = process.env.APP_ID ?? "app.familytrail";
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
/** The app opens its own server's invitations, if that server has a public HTTPS name. */
const linkHosts = serverUrl?.startsWith("https://") ? [new URL(serverUrl).hostname] : [];
const photosReason = "Family Trail opens your photo library only when you choose an avatar.";

const collectedForTheApp = (dataType: string, linked = true) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
});

const accessedApi = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

/** expo-notifications asks for Apple's push service, but all of our notices are local. */
const withoutPushEntitlement: ConfigPlugin = (expoConfig) =>
  withEntitlementsPlist(expoConfig, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });

const config: ExpoConfig = {
  name: "Family Trail",
  slug: "family-trail",
  version,
  scheme: "familytrail",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.length ? linkHosts.map((host) => `applinks:${host}`) : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      // Plain HTTP is left to a development build that talks to a computer on the home network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [
        collectedForTheApp("Name"),
        collectedForTheApp("UserID"),
        collectedForTheApp("DeviceID"),
        collectedForTheApp("PhotosorVideos"),
        collectedForTheApp("OtherUserContent"),
        collectedForTheApp("CrashData", false),
      ],
      // The reasons that React Native and the Expo modules give in their own manifests.
      NSPrivacyAccessedAPITypes: [
        accessedApi("UserDefaults", "CA92.1"),
        accessedApi("FileTimestamp", "C617.1", "0A2A.1", "3B52.1"),
        accessedApi("SystemBootTime", "35F9.1"),
        accessedApi("DiskSpace", "E174.1", "85F4.1"),
      ],
    },
  },
  android: {
    package: appId,
    // The cache and the scheduled notices hold children's names.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#0f766e",
    },
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: { scheme: "https", host, path: "/join" },
    })),
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.gms.permission.AD_ID",
    ],
  },
  web: { output: "single", favicon: "./public/icon.png" },
  plugins: [
    "expo-apple-authentication",
    "expo-background-fetch",
    "expo-background-task",
    // The app speaks English only. Mirrored, a trail's stones would leave their painted path.
    ["expo-localization", { supportsRTL: false }],
    "expo-web-browser",
    "@react-native-community/datetimepicker",
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-build-properties",
      // iOS 27 ends an app without scenes at launch.
      { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } },
    ],
    [
      "expo-image-picker",
      { photosPermission: photosReason, cameraPermission: false, microphonePermission: false },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#0f766e" }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#111827" },
      },
    ],
  ],
};

export default withoutPushEntitlement(config);
