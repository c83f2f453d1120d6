import Constants from "expo-constants";
import { Platform } from "react-native";

const DEFAULT_PORT = 3000;

const isServedPage = Platform.OS === "web" && !__DEV__;

function findServerUrl(): string {
  if (isServedPage) return window.location.origin;
  // In development the server is taken to run beside the bundler.
  const bundlerHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  const url = process.env.EXPO_PUBLIC_SERVER_URL || `http://${bundlerHost}:${DEFAULT_PORT}`;
  return url.replace(/\/+$/, "");
}

/** The setting `EXPO_PUBLIC_SERVER_URL`. The web build talks to the server that served it. */
export const serverUrl = findServerUrl();

const ENCRYPTED_OR_LOOPBACK =
  /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

/** A release build for a phone sends nothing across a network in the clear. A page's server decides for it. */
export const mayTalkTo = (url: string): boolean =>
  __DEV__ || isServedPage || ENCRYPTED_OR_LOOPBACK.test(url);
