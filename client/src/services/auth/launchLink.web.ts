import { codeInLink } from "@family-trail/core/accounts";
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
  watchInvitations(onCode) {
    const code = codeInLink(location.href);
    if (code) {
      history.replaceState(history.state, "", "/");
      onCode(code);
    }
    // Another link loads the page afresh.
    return () => {};
  },
};
