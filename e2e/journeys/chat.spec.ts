import { expect, test } from "../support/fixtures";

async function startConversation(launchOnboardedPhone) {
  const captain = await launchOnboardedPhone({ testLogin: "captain" });
  const firstOfficer = await launchOnboardedPhone({ testLogin: "first-officer" });
  await captain.openFirstRoom();
  await firstOfficer.openFirstRoom();
  await captain.sendMessage("Dinner at seven?");
  await captain.pressButton("Agree and post");
  await expect(firstOfficer.getText("Dinner at seven?")).toBeVisible();
  return { captain, firstOfficer };
}

test("two logins talk to each other", async ({ launchOnboardedPhone }) => {
  const { captain, firstOfficer } = await startConversation(launchOnboardedPhone);

  await firstOfficer.sendMessage("<b>Count me in</b>");
  await firstOfficer.pressButton("Agree and post");

  await expect(captain.getText("<b>Count me in</b>")).toBeVisible();
});

test("a message with three reports vanishes for its author and its readers", async ({ launchOnboardedPhone }) => {
  const { captain, firstOfficer } = await startConversation(launchOnboardedPhone);
  const reporters = [firstOfficer];
  for (const testLogin of ["relief-pilot", "check-pilot"]) {
    reporters.push(await launchOnboardedPhone({ testLogin }));
    await reporters.at(-1).openFirstRoom();
  }

  for (const reporter of reporters) {
    await reporter.longPressText("Dinner at seven?");
    await reporter.pressButton("Report message");
    await reporter.sendReport();
  }

  await expect(captain.getText("Dinner at seven?")).toHaveCount(0);
  await expect(firstOfficer.getText("Dinner at seven?")).toHaveCount(0);
});

test("restarting the API loses and duplicates no message", async ({ launchOnboardedPhone, api }) => {
  const { captain, firstOfficer } = await startConversation(launchOnboardedPhone);

  await api.killProcess();
  await expect(captain.getText("Reconnecting")).toBeVisible();
  await api.startProcess();
  await captain.sendMessage("Dinner at eight?");

  for (const phone of [firstOfficer, captain]) {
    await expect(phone.getText(/^Dinner at/)).toHaveText(["Dinner at eight?", "Dinner at seven?"]);
  }
});
