import { spawn } from "node:child_process";
import { Builder, By, until, type WebDriver } from "selenium-webdriver";
import { waitForServer } from "selenium-webdriver/http/util.js";
import { findFreePort } from "selenium-webdriver/net/portprober.js";

const PATIENCE_MS = 60_000;

/** A real WebKit, driven through WebDriver, with the few moves that a person makes. */
export async function openWebKit() {
  const port = await findFreePort("127.0.0.1");
  const service = spawn("WebKitWebDriver", [`--port=${port}`], { stdio: "ignore" });
  process.on("exit", () => service.kill());
  const address = `http://127.0.0.1:${port}`;
  await waitForServer(address, PATIENCE_MS);
  const driver: WebDriver = await new Builder()
    .usingServer(address)
    .withCapabilities({ browserName: "MiniBrowser" })
    .build();

  const find = (selector: string) =>
    driver.wait(until.elementLocated(By.css(selector)), PATIENCE_MS);
  /** Tries until the control is there and nothing covers it. */
  async function act(selector: string, action) {
    let obstacle;
    const attempt = () =>
      driver
        .findElement(By.css(selector))
        .then(action)
        .then(
          () => true,
          (error) => void (obstacle = error),
        );
    await driver.wait(attempt, PATIENCE_MS, () => `${selector}: ${obstacle}`);
  }
  return {
    driver,
    find,
    press: (label: string) =>
      act(`[role][aria-label^="${label}"]:not([aria-disabled=true])`, (control) => control.click()),
    type: (label: string, text: string) =>
      act(`input[aria-label="${label}"]`, (input) => input.sendKeys(text)),
    waitFor: (check: () => Promise<unknown>, what: string) => driver.wait(check, PATIENCE_MS, what),
    close: () => driver.quit().finally(() => service.kill()),
  };
}
