import type { BrowserContext } from "@playwright/test";
import { sessionCookieName } from "../../server/src/services/accounts/sessionToken";

export async function giveSession(browser: BrowserContext, url: string, token: string) {
  const name = sessionCookieName({ host: new URL(url).host });
  await browser.addCookies([{ name, value: token, url, httpOnly: true }]);
}

/** Writes the phone's preferences before its first launch; later launches keep what it saved. */
export async function givePrefs(browser: BrowserContext, prefs: object) {
  await browser.addInitScript(
    ({ key, saved }) => {
      if (location.protocol === "http:" && !localStorage.getItem(key)) {
        localStorage.setItem(key, saved);
      }
    },
    { key: "prefs", saved: JSON.stringify(prefs) },
  );
}
