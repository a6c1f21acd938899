import { expect, test } from "../support/fixtures";

test("another group's van instructions show as Updated by crew", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();

  await phone.openLayover("Denver");

  await expect(phone.getText("Updated by crew")).toBeVisible();
});

test("Near you lists places by ascending distance with their unit", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();
  await phone.openTab("Picks");
  await phone.pressButton("Add place");
  await phone.pressButton("Choose a location");

  await phone.pressButton("Use my location");

  await expect(phone.getText(/^[\d.]+ mi$/)).toHaveCount(20);
  const distances = (await phone.getText(/^[\d.]+ mi$/).allTextContents()).map(parseFloat);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
});

test("a pick with three reports disappears for all users", async ({ launchOnboardedPhone }) => {
  const observer = await launchOnboardedPhone({ testLogin: "check-pilot" });
  await observer.openTab("Picks");
  await expect(observer.getText("Juniper Noodle Bar")).toBeVisible();

  for (const testLogin of ["captain", "first-officer", "relief-pilot"]) {
    const reporter = await launchOnboardedPhone({ testLogin });
    await reporter.openTab("Picks");
    await reporter.pressButton("Juniper Noodle Bar");
    await reporter.pressButton("Report this pick");
    await reporter.sendReport();
  }
  await observer.page.clock.fastForward("02:00");
  await observer.resumeApp();

  await expect(observer.getText("Juniper Noodle Bar")).toHaveCount(0);
});
