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

  async enterText(label, text) {
    const field = this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
    // Unlike `fill`, `click` waits for a sheet to stop moving.
    await field.click();
    await field.fill(text);
  }

  getDevState() {
    return this.page.evaluate(() => window.devStore.getState());
  }

  setDevState(changes) {
    return this.page.evaluate((state) => window.devStore.setState(state), changes);
  }

  /** Reloads the app with `devState` applied to the stand-ins. */
  async restartApp(devState = {}) {
    await this.setDevState(devState);
    await this.page.reload();
    await this.page.getByRole("heading").first().waitFor();
  }

  deleteStoredData(...keyPrefixes) {
    return this.page.evaluate((prefixes) => {
      for (const key of Object.keys(localStorage)) {
        if (prefixes.some((prefix) => key.startsWith(prefix))) localStorage.removeItem(key);
      }
    }, keyPrefixes);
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
    await this.getControl("radio", "Work schedule").click();
    await this.pressButton("Use this calendar");
    await expect(this.getText("Checked just now")).toBeVisible();
  }

  openNextTrip() {
    return this.getControl("button", /[A-Z]{3} · [A-Z]{3}/)
      .first()
      .click();
  }

  /** Replaces the calendar's events and syncs. */
  async setCalendarEvents(calendarEvents) {
    await this.setDevState({ calendarEvents });
    await this.resumeApp();
  }

  async setVanTime(time) {
    await this.pressButton("Set your van time");
    await this.enterText("Van time", time);
    await this.pressButton("Set alarm");
  }

  async sendReport() {
    await this.getControl("radio", "Spam or advertising").click();
    await this.pressButton("Send report");
    await expect(this.getText(/^Reported\./)).toBeVisible();
  }

  async openFirstRoom() {
    await this.openTab("Chat");
    await this.getControl("button", "Denver").first().click();
  }

  async sendMessage(text) {
    await this.enterText("Message", text);
    await this.pressButton("Send");
  }

  longPressText(text) {
    return this.getText(text).click({ delay: 900 });
  }

  async openLayover(cityName) {
    await this.openNextTrip();
    await this.pressButton(new RegExp(`^Layover.*${cityName}`, "i"));
  }
}
