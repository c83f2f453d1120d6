import { codeInLink } from "@family-trail/core/accounts";
import { makeRedirectUri } from "expo-auth-session";
import { Linking } from "react-native";
import type { LaunchLink } from "./launchLink.types";

export const launchLink: LaunchLink = {
  returnUrl: () => makeRedirectUri({ scheme: "familytrail", path: "signed-in" }),
  takeLocalKey: () => process.env.EXPO_PUBLIC_LOCAL_SIGN_IN_KEY,
  watchInvitations(onCode) {
    function read(url: string | null) {
      const code = url && codeInLink(url);
      if (code) onCode(code);
    }
    void Linking.getInitialURL().then(read);
    const listener = Linking.addEventListener("url", ({ url }) => read(url));
    return () => listener.remove();
  },
};
