import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./scripts/lib/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  // Generous, because a server and several browsers share what may be two busy cores.
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 20_000,
    serviceWorkers: "block",
    screenshot: "only-on-failure",
  },
});
