// WebKit blocks a pop-up that opens after any wait, so a browser goes to the provider and back.
import type { ProviderPage } from "./providerPage.types";

const KEY = "sign-in:pending";

function takeReturn(): ReturnType<ProviderPage["cameBackFrom"]> {
  const pending = sessionStorage.getItem(KEY);
  sessionStorage.removeItem(KEY);
  const answerUrl = new URLSearchParams(location.hash.slice(1)).has("state") ? location.href : null;
  if (answerUrl) history.replaceState(history.state, "", location.pathname);
  return pending ? { pending: JSON.parse(pending), answerUrl } : null;
}

const returned = takeReturn();

export const providerPage: ProviderPage = {
  open(url, pending) {
    sessionStorage.setItem(KEY, JSON.stringify(pending));
    location.assign(url);
    // Back can bring this very page to life again.
    return new Promise((resolve) =>
      addEventListener("pageshow", () => resolve(takeReturn()?.answerUrl ?? null), { once: true }),
    );
  },
  cameBackFrom: () => returned,
};
