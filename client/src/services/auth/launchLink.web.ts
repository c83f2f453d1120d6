import type { LaunchLink } from "./launchLink.types";

let key: string | undefined;

export const launchLink: LaunchLink = {
  returnUrl: () => `${location.origin}/signed-in.html`,
  takeLocalKey() {
    const given = new URLSearchParams(location.hash.slice(1)).get("key");
    if (given) {
      key = given;
      // Keeps the key out of screenshots and shared addresses.
      history.replaceState(history.state, "", location.pathname);
    }
    return key;
  },
};
