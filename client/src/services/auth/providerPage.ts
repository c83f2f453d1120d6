import { openAuthSessionAsync } from "expo-web-browser";
import { launchLink } from "./launchLink";
import type { ProviderPage } from "./providerPage.types";

export const providerPage: ProviderPage = {
  // `promptAsync` would wait for the server's callback address, not the one that it forwards to.
  async open(url) {
    const visit = await openAuthSessionAsync(url, launchLink.returnUrl());
    return visit.type === "success" ? visit.url : null;
  },
  cameBackFrom: () => null,
};
