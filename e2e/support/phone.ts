import { expect } from "@playwright/test";

/** Drives the app in one browser context. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** Returns the visible control. A string `name` matches the start of the accessible name. */
  getControl(role, name) {
    const pattern =
      typeof name === "string" ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}(?![\\w])`) : name;
    return this.page.getByRole(role, { name: pattern });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  pressButton(name) {
    return this.getControl("button", name).last().click();
  }

  openTab(name) {
    return this.getControl("tab", name).click();
  }

  enterText(label, text) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  getDevState() {
    return this.page.evaluate(() => window.devStore.getState());
  }

  setDevState(changes) {
    return this.page.evaluate((state) => window.devStore.setState(state), changes);
  }

  /** Brings the app to the foreground, which starts a sync. */
  resumeApp() {
    return this.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange", { bubbles: true })));
  }

  /** Moves the phone's clock forward and fires the timers that are due. The server's clock does not move. */
  async advanceClockTo(epochMs) {
    await this.page.clock.fastForward(epochMs - (await this.page.evaluate(() => Date.now())));
  }

  async signIn() {
    await this.pressButton("Continue");
    await this.pressButton("Sign in with test login");
  }

  async requestCalendarAccess() {
    await this.signIn();
    await this.pressButton("Start free month");
    await this.pressButton("Allow calendar access");
  }

  async completeOnboarding() {
    await this.requestCalendarAccess();
    await this.pressButton("Use this calendar");
    await expect(this.getText("Checked just now")).toBeVisible();
  }

  openNextTrip() {
    return this.getControl("button", /[A-Z]{3} · [A-Z]{3}/)
      .first()
      .click();
  }

  async openLayover(cityName) {
    await this.openNextTrip();
    await this.pressButton(new RegExp(`^Layover.*${cityName}`, "i"));
  }
}
