import { test as base, expect } from "@playwright/test";
import path from "node:path";
import sirv from "sirv";

import { startApiServer } from "./apiServer";
import { startLoopbackServer } from "./loopbackServer";
import { Phone } from "./phone";
import { createWeatherSourceHandler } from "./weatherSource";

const PREVIEW_DIRECTORY = path.join(__dirname, "../../apps/mobile/dev/dist");

// The browser itself logs refused and failed requests, which tests of error states cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

async function emulateSafeArea(page) {
  const hasNotch = page.viewportSize().height > 800;
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: hasNotch ? { top: 47, bottom: 24 } : { top: 20 },
  });
}

export { expect };

export const test = base.extend({
  /** When set, the API reads this weather from a loopback source instead of its sample data. */
  weather: [null, { option: true }],
  isPanelEnabled: [true, { option: true }],

  async api({ weather }, provideFixture) {
    const weatherSource = weather && (await startLoopbackServer(createWeatherSourceHandler(weather)));
    const api = await startApiServer({ WEATHER_SOURCE_URL: weatherSource?.url });
    await provideFixture(api);
    await api.dispose();
    weatherSource?.close();
  },

  /** Opens the app as a fresh install on a new phone. A console error on any phone fails the test. */
  async launchPhone({ browser, api, isPanelEnabled }, provideFixture) {
    const preview = await startLoopbackServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
    const contexts = [];
    const consoleErrors = [];

    await provideFixture(async (devState = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript(
        (json) => localStorage.getItem("dev.state") ?? localStorage.setItem("dev.state", json),
        JSON.stringify({ apiUrl: api.url, isPanelEnabled, ...devState }),
      );

      const page = await context.newPage();
      page.on("pageerror", (error) => consoleErrors.push(error.stack));
      page.on("console", (message) => message.type() === "error" && consoleErrors.push(message.text()));
      if (!isPanelEnabled) await emulateSafeArea(page);
      await page.clock.install();
      await page.goto(preview.url);
      return new Phone(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    preview.close();
    expect(consoleErrors.filter((text) => !NETWORK_LOG_PATTERN.test(text))).toEqual([]);
  },

  /** Launches a phone that allows notifications, and completes onboarding. */
  async launchOnboardedPhone({ launchPhone }, provideFixture) {
    await provideFixture(async (devState) => {
      const phone = await launchPhone({ notificationPermission: "granted", ...devState });
      await phone.completeOnboarding();
      return phone;
    });
  },
});
