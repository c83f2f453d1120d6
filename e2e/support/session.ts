import type { BrowserContext } from "@playwright/test";
import { createRequire } from "node:module";
import type * as Disk from "@/src/services/storage/disk";
import type { Prefs } from "@/src/store/prefsSlice";
import { sessionCookieName } from "../../server/src/services/accounts/sessionToken";
import { memoryStorage } from "./memoryStorage";

// To Node the client's files are CommonJS, whose names an import cannot find.
const { openDisk }: typeof Disk = createRequire(import.meta.url)("@/src/services/storage/disk");

export async function giveSession(browser: BrowserContext, url: string, token: string) {
  const name = sessionCookieName({ host: new URL(url).host });
  await browser.addCookies([{ name, value: token, url, httpOnly: true }]);
}

/** Writes the phone's preferences before its first launch; later launches keep what it saved. */
export async function givePrefs(browser: BrowserContext, prefs: Partial<Prefs>) {
  const entries = new Map<string, string>();
  const disk = await openDisk(memoryStorage(entries));
  await disk.save({ ...disk.state, prefs: { ...disk.state.prefs, ...prefs } });
  await browser.addInitScript(
    (saved) => {
      if (location.protocol !== "http:" || localStorage.getItem("prefsGiven")) return;
      for (const [key, value] of saved) localStorage.setItem(key, value);
      localStorage.setItem("prefsGiven", "true");
    },
    [...entries],
  );
}
