import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "../scripts/chromium";

export default defineConfig({
  outputDir: "test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "tests", testMatch: "{acceptance,journeys}/*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots/*.spec.ts", timeout: 600_000, use: { deviceScaleFactor: 2 } },
  ],
});
