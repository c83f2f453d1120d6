import { defineConfig } from "@playwright/test";
import tests from "../../playwright.config";

export default defineConfig(tests, {
  testDir: ".",
  testMatch: "*.gallery.ts",
  outputDir: "../../test-results/gallery",
  timeout: 300_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
});
