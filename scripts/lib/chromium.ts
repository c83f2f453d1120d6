import { chromium, type LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import { aptInstall, findOnPath, isRootOnDebian } from "./programs";
import { runTool } from "./run";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

/** CHROMIUM_PATH, else the first Chromium on PATH, else the one that Playwright installed. */
function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  return [...NAMES.map(findOnPath), chromium.executablePath()].find(
    (file) => file && existsSync(file),
  );
}

/** The browser can look up no name but the loopback's. */
export function chromiumOptions(): LaunchOptions {
  const names = "MAP *.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1";
  return { executablePath: findChromium(), args: [`--host-resolver-rules=${names}`] };
}

export async function ensureChromium() {
  const found = findChromium();
  if (found && !existsSync(found)) throw new Error(`CHROMIUM_PATH names no file: ${found}`);
  if (found) return;
  console.log("Installing Chromium. Set CHROMIUM_PATH to use one that you already have.");
  if (!isRootOnDebian()) return runTool("playwright", ["install", "chromium", "--no-shell"]);
  aptInstall("chromium fonts-noto-color-emoji");
}
