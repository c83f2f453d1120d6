import Constants from "expo-constants";
import { Platform } from "react-native";

const DEFAULT_PORT = 3000;

function findServerUrl(): string {
  if (Platform.OS === "web" && !__DEV__) return window.location.origin;
  // In development the server is taken to run beside the bundler.
  const bundlerHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  const url = process.env.EXPO_PUBLIC_SERVER_URL || `http://${bundlerHost}:${DEFAULT_PORT}`;
  return url.replace(/\/+$/, "");
}

/** The setting `EXPO_PUBLIC_SERVER_URL`. The web build talks to the server that served it. */
export const serverUrl = findServerUrl();

const ENCRYPTED_OR_LOOPBACK =
  /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

/** A release build never sends a family's data across a network in the clear. */
export const mayTalkTo = (url: string): boolean => __DEV__ || ENCRYPTED_OR_LOOPBACK.test(url);
