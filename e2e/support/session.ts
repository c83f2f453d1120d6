import type { BrowserContext } from "@playwright/test";
import { createRequire } from "node:module";
import type { Prefs } from "@/src/store/prefsSlice";
import { sessionCookieName } from "../../server/src/services/accounts/sessions";
import type * as Storage from "../../simulation/memoryStorage";

// It loads the client's files, which Node takes for CommonJS and an import cannot read by name.
const { storedPrefs }: typeof Storage = createRequire(import.meta.url)(
  "../../simulation/memoryStorage",
);

export async function giveSession(browser: BrowserContext, url: string, token: string) {
  const name = sessionCookieName({ host: new URL(url).host });
  await browser.addCookies([{ name, value: token, url, httpOnly: true }]);
}

/** Writes the phone's preferences before its first launch; later launches keep what it saved. */
export async function givePrefs(browser: BrowserContext, prefs: Partial<Prefs>) {
  await browser.addInitScript(
    (saved) => {
      if (location.protocol !== "http:" || localStorage.getItem("prefsGiven")) return;
      for (const [key, value] of saved) localStorage.setItem(key, value);
      localStorage.setItem("prefsGiven", "true");
    },
    await storedPrefs(prefs),
  );
}
