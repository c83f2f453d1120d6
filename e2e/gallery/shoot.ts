import type { Page } from "@playwright/test";
import { fileURLToPath } from "node:url";

export const galleryFile = (name: string) =>
  fileURLToPath(new URL(`../../gallery/${name}`, import.meta.url));

export async function shoot(page: Page, name: string) {
  // Long enough for the walker to land and for confetti to be in the air.
  await page.waitForTimeout(1100);
  await page.screenshot({ path: galleryFile(`${name}.png`), fullPage: true });
}

export const SCREENS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
};

/** Sets the browser's own text size, which the app reads as it starts. */
export async function setTextSize(page: Page, percent: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: (16 * percent) / 100 } });
  await page.reload();
}
