import type { Page } from "@playwright/test";
import { expect } from "./support";

export async function openAlbum(page: Page, name = "Mia") {
  await page.getByRole("tab", { name: "Goals" }).click();
  await page.getByRole("button", { name: `${name}'s album` }).click();
  await expect(page.getByRole("heading", { name: `${name}'s album` })).toBeVisible();
}

/** Presses a button, and opens in a new tab the document that it sends to the print dialog. */
export async function printedBy(page: Page, button: string | RegExp): Promise<Page> {
  const dialog = await page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      const intercept = ({ target }: Event) => {
        const frame = (target as HTMLIFrameElement).contentWindow;
        if (frame) frame.print = () => resolve(frame.document.documentElement.outerHTML);
      };
      document.addEventListener("load", intercept, true);
    }),
  }));
  await page.getByRole("button", { name: button }).click();
  const html = await dialog.evaluate((opened) => opened.html);
  const paper = await page.context().newPage();
  // On the app's own origin, where the page's typeface is.
  const address = new URL("/printed", page.url()).href;
  await paper.route(address, (route) =>
    route.fulfill({ contentType: "text/html", body: `<!doctype html>${html}` }),
  );
  await paper.setViewportSize({ width: 720, height: 930 });
  await paper.goto(address);
  await paper.evaluate(() => document.fonts.ready);
  return paper;
}
