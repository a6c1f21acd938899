import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";

test("Welcome and Sign-in", async ({ launchPhone }) => {
  const phone = await launchPhone({ testLogin: "refused" });
  await phone.getText("Your airline").waitFor();
  await captureScreen(phone, "welcome");
  await phone.pressButton("Delta Air Lines");
  await captureScreen(phone, "welcome-airlines", "Qantas");
  await phone.pressButton("Close");
  await phone.pressButton("Continue");
  await captureScreen(phone, "sign-in");
  await phone.pressButton("Sign in with test login");
  await phone.getText(/wasn't accepted/).waitFor();
  await captureScreen(phone, "sign-in-refused");
  await phone.setDevState({ networkMode: "offline", testLogin: "captain" });
  await phone.pressButton("Try again");
  await captureScreen(phone, "sign-in-offline");
  await phone.setDevState({ networkMode: "stalled" });
  await phone.pressButton("Try again");
  await captureScreen(phone, "sign-in-loading");
});

test("Paywall", async ({ launchPhone }) => {
  const phone = await launchPhone();
  await phone.signIn();
  await phone.getText("Start free month").waitFor();
  await captureScreen(phone, "paywall");
  await phone.pressButton("Restore purchase");
  await captureScreen(phone, "paywall-nothing-to-restore", "Nothing to restore");
  await phone.setDevState({ billingMode: "failing" });
  await phone.pressButton("Start free month");
  await captureScreen(phone, "paywall-failed", "Couldn't start your free month");
  await phone.restartApp({ billingMode: "server", networkMode: "stalled" });
  await captureScreen(phone, "paywall-loading", "Restore purchase");
  await phone.restartApp({ networkMode: "offline" });
  await captureScreen(phone, "paywall-offline", "Couldn't load the plan");
});

test("Calendar setup", async ({ launchPhone }) => {
  const phone = await launchPhone({ promptResponse: "denied" });
  await phone.signIn();
  await phone.pressButton("Start free month");
  await phone.getText("Connect your schedule").waitFor();
  await captureScreen(phone, "calendar-prompt");
  await phone.pressButton("Allow calendar access");
  await captureScreen(phone, "calendar-denied");
  await phone.restartApp({ calendarPermission: "granted", calendarMode: "stalled" });
  await captureScreen(phone, "calendar-loading");
  await phone.restartApp({ calendarMode: "readable" });
  await captureScreen(phone, "calendar-list");
  await phone.restartApp({ calendarPermission: "denied" });
  await phone.pressButton("Not now");
  await captureScreen(phone, "trips-denied");
});

test("Signed out and recovery", async ({ launchOnboardedPhone, api }) => {
  const phone = await launchOnboardedPhone();
  await phone.openLayover("Denver");
  await phone.setVanTime("06:30");
  await phone.restartApp({ billingMode: "trial used" });
  await phone.getText("Contact support").waitFor();
  await captureScreen(phone, "paywall-lapsed");
  await api.pool.query("DELETE FROM sessions");
  await phone.restartApp({ billingMode: "server", testLogin: "first-officer" });
  await captureScreen(phone, "sign-in-session-ended", "You're signed out");
  await phone.pressButton("Sign in with test login");
  await phone.getText("Use a different account?").waitFor();
  await captureScreen(phone, "sign-in-other-account");
  await phone.page.evaluate(() => localStorage.setItem("store.packing", "{"));
  await phone.restartApp();
  await captureScreen(phone, "recovery-load-error");
  await phone.pressButton("Reset saved data");
  await captureScreen(phone, "recovery-reset");
});

test("A failed write and a render error", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();
  await phone.pressButton("Pack for this trip");
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = (key) => {
      if (key.startsWith("store.")) throw new Error("Quota exceeded");
    };
  });
  await phone.getControl("checkbox", "Charger").click();
  await captureScreen(phone, "recovery-write-error");

  await phone.restartApp();
  await phone.page.route("**/delays", (route) =>
    route.fulfill({ json: { status: "ok", updatedAt: new Date(), delayPrograms: [null] } }),
  );
  // React logs the render error that this test causes.
  await phone.page.evaluate(() => (console.error = () => undefined));
  await phone.openTab("Briefing");
  await phone.getText("Something went wrong").waitFor();
  await captureScreen(phone, "recovery-render-error");
});
