import { test } from "@playwright/test";
import { build } from "esbuild";
import { fileURLToPath } from "node:url";
import { shoot } from "./shoot";

test("every companion and keepsake", async ({ page }) => {
  // Playwright takes the app's files for CommonJS, so they are bundled for the page.
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL("drawingSheets.ts", import.meta.url))],
    bundle: true,
    write: false,
    globalName: "sheets",
  });
  await page.addScriptTag({ content: outputFiles[0].text });
  await page.setViewportSize({ width: 1980, height: 600 });
  for (const name of ["companions", "keepsakes", "globes"]) {
    for (const scheme of ["light", "dark"]) {
      await page.evaluate(`document.body.innerHTML = sheets.sheetHtml("${name}", "${scheme}")`);
      await shoot(page, `${name}-${scheme}`);
    }
  }
});
