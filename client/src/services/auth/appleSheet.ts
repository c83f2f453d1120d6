import { isAvailableAsync, signInAsync } from "expo-apple-authentication";
import type { AppleSheet } from "./appleSheet.types";

export const appleSheet: AppleSheet = {
  isAvailable: isAvailableAsync,
  async ask(nonce) {
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [],
      });
      if (!identityToken) throw new Error("Apple gave no identity token.");
      return { idToken: identityToken, code: authorizationCode };
    } catch (error) {
      const closed = error instanceof Error && "code" in error;
      if (closed && error.code === "ERR_REQUEST_CANCELED") return null;
      throw error;
    }
  },
};
