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
    ...[
      { width: 390, height: 844 },
      { width: 320, height: 568 },
    ].map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testMatch: "screenshots/*.spec.ts",
      timeout: 600_000,
      use: { viewport, deviceScaleFactor: 2, isPanelEnabled: false },
    })),
  ],
});
