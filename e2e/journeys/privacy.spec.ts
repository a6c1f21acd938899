import { expect, test } from "../support/fixtures";
import { buildOvernightTripEvents } from "../support/schedules";

const PRIVATE_VALUES = [
  "DL2217",
  "DL903",
  "Rpt-",
  "Quillfeather",
  "800-555-0164",
  "tulip-4242",
  "Room 1412",
  "39.7481",
  "104.9956",
];

function recordRequests(page) {
  const requests = [];
  page.on("request", (request) =>
    requests.push(
      `${request.method()} ${decodeURIComponent(request.url())} ${JSON.stringify(request.headers())} ${request.postData()}`,
    ),
  );
  page.on("websocket", (socket) => socket.on("framesent", ({ payload }) => requests.push(String(payload))));
  return requests;
}

test("a full journey sends no flight number, event text, private note, Wi-Fi password or position", async ({
  launchPhone,
}) => {
  const phone = await launchPhone({
    calendarEvents: buildOvernightTripEvents("Quillfeather Inn"),
    position: { lat: 39.74817, lon: -104.99563 },
  });
  const requests = recordRequests(phone.page);

  await phone.completeOnboarding();
  await phone.pressButton("Turn on notifications");
  await phone.openLayover("Denver");
  await phone.setVanTime("07:00");
  await phone.pressButton("Edit hotel");
  await phone.enterText("Hotel name", "Summit Lodge");
  await phone.enterText("Gym hours", "24 hours");
  await phone.enterText("Wi-Fi password", "tulip-4242");
  await phone.enterText("Private notes", "Room 1412");
  await phone.pressButton("Save");
  await phone.pressButton("Share with crew");
  await phone.pressButton("Share these details");
  await phone.pressButton("Agree and post");
  await phone.pressButton("See all");
  await phone.pressButton("Add place");
  await phone.enterText("Name", "Corner Bakery");
  await phone.pressButton("Choose a location");
  await phone.pressButton("Use my location");
  await phone
    .getText(/^[\d.]+ mi$/)
    .first()
    .click();
  await phone.pressButton("Post pick");
  await phone.openTab("Briefing");
  await phone.openFirstRoom();
  await phone.sendMessage("Hello Denver");

  for (const expectedText of ["pushToken", "Summit Lodge", "Corner Bakery", "Hello Denver"]) {
    await expect.poll(() => requests.join("\n")).toContain(expectedText);
  }
  expect(requests.filter((request) => PRIVATE_VALUES.some((value) => request.includes(value)))).toEqual([]);
});
