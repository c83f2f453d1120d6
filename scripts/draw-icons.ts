import { chromium } from "@playwright/test";
import path from "node:path";
import { chromiumOptions } from "./lib/chromium";
import { CLIENT_DIR } from "./lib/paths";
import { command } from "./lib/run";

const TEAL = "#0f766e";
const PATH = "M29 80 H65 a10.5 10.5 0 0 0 0 -21 H39 a10.5 10.5 0 0 1 0 -21 H64";

/** A winding trail with stones and a flag, in a 100 × 100 box. */
function mark({ trail = "#fdf0d0", stone = "#14b8a6", flag = "#fbbf24" } = {}) {
  return `<g stroke-linecap="round" stroke-linejoin="round">
    <path d="${PATH}" fill="none" stroke="${trail}" stroke-width="12"/>
    <path d="${PATH}" fill="none" stroke="${stone}" stroke-width="5.5" stroke-dasharray="0 17.4"/>
    <path d="M64 38 V14" stroke="${trail}" stroke-width="3"/>
    <path d="M64 14 L81 20 L64 26 Z" fill="${flag}" stroke="${flag}" stroke-width="3"/></g>`;
}

const scaled = (drawing: string, by: number) =>
  `<g transform="translate(50 50) scale(${by}) translate(-52 -49)">${drawing}</g>`;

const tile = (radius: number, markSize = 0.92) => `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#14b8a6"/><stop offset="1" stop-color="${TEAL}"/></linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#sky)"/>${scaled(mark(), markSize)}`;

const silhouette = mark({ trail: "#fff", stone: "#fff", flag: "#fff" });

// Android masks an adaptive icon down to its middle two thirds.
const PICTURES = [
  { file: "assets/icon.png", size: 1024, drawing: tile(0) },
  { file: "assets/adaptive-icon.png", size: 1024, drawing: scaled(mark(), 0.62) },
  { file: "assets/monochrome-icon.png", size: 1024, drawing: scaled(silhouette, 0.62) },
  { file: "assets/notification-icon.png", size: 96, drawing: scaled(silhouette, 1.2) },
  { file: "assets/splash.png", size: 640, drawing: tile(50) },
  { file: "public/icon.png", size: 512, drawing: tile(22) },
  { file: "public/icon-192.png", size: 192, drawing: tile(22) },
  { file: "public/icon-maskable.png", size: 512, drawing: tile(0, 0.8) },
];

command(async () => {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const { file, size, drawing } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${drawing}</svg>`,
    );
    await page.screenshot({ path: path.join(CLIENT_DIR, file), omitBackground: true });
  }
  await browser.close();
});
