import { captureScreen } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { buildSchedule } from "../support/schedules";

const LONG_SENTENCE = "Ask for the back room, order the green chile, and leave time for the walk to the hotel. ";

test("Picks", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();
  await phone.openTab("Picks");
  await captureScreen(phone, "picks");
  await phone.pressButton("Juniper Noodle Bar");
  await captureScreen(phone, "pick");
  await phone.pressButton("Report this pick");
  await captureScreen(phone, "pick-report");
  await phone.page.clock.fastForward("05:00");
  await phone.restartApp({ networkMode: "offline" });
  await phone.openTab("Picks");
  await captureScreen(phone, "picks-stale");
  await phone.setDevState({ networkMode: "online" });
  await phone.pressButton("Change city");
  await captureScreen(phone, "city-picker");
  await phone.enterText("Search city or airport code", "qqxz");
  await captureScreen(phone, "city-picker-no-results");
  await phone.enterText("Search city or airport code", "portland");
  await captureScreen(phone, "city-picker-results");
  await phone.pressButton("Portland, ME");
  await captureScreen(phone, "picks-empty");
});

test("Add place", async ({ launchOnboardedPhone }) => {
  const phone = await launchOnboardedPhone();
  await phone.setDevState({ promptResponse: "denied" });
  await phone.openTab("Picks");
  await phone.pressButton("Add place");
  await captureScreen(phone, "pick-form");
  await phone.pressButton("Post pick");
  await captureScreen(phone, "pick-form-errors");
  await phone.enterText("Name", "The Original Second Rail Market Hall, Taproom and Late-Night Noodle Counter");
  await phone.enterText("Note", LONG_SENTENCE.repeat(5));
  await phone.pressButton("Choose a location");
  await captureScreen(phone, "pick-location-prompt");
  await phone.pressButton("Use my location");
  await captureScreen(phone, "pick-location-denied");
  await phone.setDevState({ locationPermission: "granted" });
  await phone.resumeApp();
  await captureScreen(phone, "pick-location-near-you");
  await phone.enterText("Search neighborhoods", "denver international");
  await phone.pressButton("Denver International Airport");
  await phone.pressButton("Post pick");
  await phone.pressButton("Agree and post");
  await phone.getText("You · just now").waitFor();
  await captureScreen(phone, "picks-long-text");
  await phone.pressButton("The Original");
  await captureScreen(phone, "pick-long-text");
  await phone.pressButton("Delete pick");
  await captureScreen(phone, "pick-delete");
});

test("Chat", async ({ launchOnboardedPhone, api }) => {
  const phone = await launchOnboardedPhone({ calendarEvents: buildSchedule("on layover") });
  await phone.openTab("Chat");
  await captureScreen(phone, "chat");
  await phone.pressButton("Boston");
  await phone.getText("Say hello").waitFor();
  await captureScreen(phone, "room-empty");
  await phone.pressButton("Back");
  await phone.openFirstRoom();
  await phone.sendMessage("In. Lobby at 18:00?");
  await phone.pressButton("Agree and post");
  await captureScreen(phone, "room");
  await phone
    .getText(/^crew_/)
    .first()
    .locator("+ button")
    .click({ delay: 900 });
  await captureScreen(phone, "room-message-actions");
  await phone.pressButton("Close");

  const client = await api.pool.connect();
  await client.query("BEGIN; LOCK messages");
  await phone.sendMessage("Running five minutes late");
  await api.killProcess();
  client.release(true);
  await phone.getText("Not sent").waitFor();
  await captureScreen(phone, "room-reconnecting");
  await phone.enterText("Message", LONG_SENTENCE.repeat(12));
  await captureScreen(phone, "room-long-text");
});
