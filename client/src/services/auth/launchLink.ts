import { makeRedirectUri } from "expo-auth-session";
import type { LaunchLink } from "./launchLink.types";

export const launchLink: LaunchLink = {
  returnUrl: () => makeRedirectUri({ scheme: "familytrail", path: "signed-in" }),
  takeLocalKey: () => process.env.EXPO_PUBLIC_LOCAL_SIGN_IN_KEY,
};
