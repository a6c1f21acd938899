// Renders the app icon, the splash mark and the notification icon.
import { chromium } from "@playwright/test";

import { AIRPLANE_PATH, CRESCENT_PATH } from "../apps/mobile/src/design-system/shapes";
import { gradients, lightColors } from "../apps/mobile/src/design-system/tokens";
import { getChromiumLaunchOptions } from "./chromium";

const { accent, onGradient } = lightColors;

const BACKGROUND = `
  <linearGradient id="night" x1="0.3" x2="0.7" y2="1">
    ${gradients.night.map((color, index) => `<stop offset="${[0, 0.7, 1][index]}" stop-color="${color}"/>`).join("")}
  </linearGradient>
  <rect width="100" height="100" fill="url(#night)"/>`;

const MARK = `
  <path d="${CRESCENT_PATH}" transform="translate(22 26) scale(0.52)" fill="${accent}" stroke="${accent}" stroke-width="5" stroke-linejoin="round"/>
  <path d="M45 52 Q51 44 59 39" fill="none" stroke="${onGradient}" stroke-width="1.8" stroke-linecap="round" stroke-dasharray="1 4.4"/>
  <path d="${AIRPLANE_PATH}" transform="translate(70.5 32.5) rotate(-29) scale(0.58)" fill="${onGradient}"/>`;

const IMAGES = [
  { name: "icon", size: 1024, svg: BACKGROUND + MARK },
  // Android crops an adaptive icon to its central two thirds.
  { name: "mark", size: 1024, svg: `<g transform="translate(16 16) scale(0.68)">${MARK}</g>` },
  {
    name: "notification",
    size: 96,
    svg: `<path d="${CRESCENT_PATH}" transform="translate(10 10) scale(0.8)" fill="${onGradient}"/>`,
  },
];

async function generateAppImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { name, size, svg } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 100 100" style="display: block">${svg}</svg>`);
    await page.screenshot({ path: `apps/mobile/assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateAppImages();
