import * as SecureStore from "expo-secure-store";
import type { SessionTokenStore } from "./sessionToken.types";

const KEY = "session-token";
// Background sync runs while the phone is locked, and a token must not travel in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let remembered: string | null | undefined;

export const sessionToken: SessionTokenStore = {
  transport: "bearer",
  async read() {
    remembered ??= await SecureStore.getItemAsync(KEY, OPTIONS);
    return remembered;
  },
  async save(token) {
    if (token === null) await SecureStore.deleteItemAsync(KEY, OPTIONS);
    else await SecureStore.setItemAsync(KEY, token, OPTIONS);
    remembered = token;
  },
};
