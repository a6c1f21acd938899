import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import path from "node:path";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const LAYOUT_DELAY_MS = 350;

const DEVICES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
];

async function expectNoSeriousAxeFinding(page, description) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().include("#root").analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(findings, description).toEqual([]);
}

/** Saves the current screen at both sizes in both themes, and checks it with axe. */
export async function captureScreen({ page }, name) {
  const session = await page.context().newCDPSession(page);

  for (const { viewport, insets } of DEVICES) {
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize(viewport);
    for (const colorScheme of ["dark", "light"]) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${viewport.width}-${colorScheme}`, `${name}.png`) });
      if (viewport.width === 390) await expectNoSeriousAxeFinding(page, `${name}, ${colorScheme}`);
    }
  }
}
