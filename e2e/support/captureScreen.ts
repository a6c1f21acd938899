import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import path from "node:path";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const SETTLE_DELAY_MS = 300;

function scrollToTop(element) {
  let container = element;
  while (getComputedStyle(container).overflowY !== "auto") container = container.parentElement;
  container.scrollTop += element.getBoundingClientRect().top - 140;
}

async function expectNoSeriousAxeFinding(page, description) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().include("#root").analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(findings, description).toEqual([]);
}

/** Saves the current screen in both themes, scrolled to `topText` if given, and checks it with axe. */
export async function captureScreen(phone, name, topText) {
  const { page } = phone;
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (topText) await phone.getText(topText).last().evaluate(scrollToTop);

  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await expectNoSeriousAxeFinding(page, `${name}, ${colorScheme}`);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${page.viewportSize().width}-${colorScheme}`, `${name}.png`),
    });
  }
}
