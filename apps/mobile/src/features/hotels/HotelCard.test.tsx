import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { buildTripEvents } from "../../../dev/buildTripEvents";
import { DENVER_TRIP } from "../../../dev/sampleSchedules";
import { enterText, openLayover, pressButton, pressButtonByContent, setDenverAlarm } from "../../../test/interactions";
import { renderOnboardedApp, resumeApp } from "../../../test/renderApp";
import { buildSampleTripEvents } from "../../../test/sampleTrip";

const SHARED_HOTEL = {
  id: "details-1",
  hotelId: "hotel-1",
  name: "larkspur downtown",
  deskHours: "24 hours",
  gymHours: "05:00–23:00",
  breakfastHours: "7–10 am",
  phone: "",
  address: "",
  wifiName: "Larkspur_Guest",
  updatedAt: "2027-02-01T12:00:00Z",
  isOwn: false,
};

async function renderHotelCard(options) {
  const app = await renderOnboardedApp(options);
  await openLayover("Denver");
  return app;
}

async function saveHotelFields(fields, buttonName = "Edit hotel") {
  await pressButton(buttonName);
  for (const [label, text] of Object.entries(fields)) await enterText(label, text);
  await pressButton("Save");
}

it("fills what the user has not entered with crew's details", async () => {
  await renderHotelCard({ server: { hotels: [SHARED_HOTEL] } });

  await saveHotelFields({ "Gym hours": "Closed" });

  expect(await screen.findByText("Closed")).toBeOnTheScreen();
  expect(await screen.findByText("24 hours")).toBeOnTheScreen();
});

it("keeps the Wi-Fi password only in secure storage", async () => {
  const { devStore } = await renderHotelCard();

  await saveHotelFields({ "Wi-Fi password": "tulip 42" });

  await screen.findByText(/this phone only/);
  expect(Object.values(devStore.getState().secrets)).toContain("tulip 42");
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain("tulip 42");
});

it("reveals the Wi-Fi password on request", async () => {
  await renderHotelCard();
  await saveHotelFields({ "Wi-Fi password": "tulip 42" });

  await pressButton("Show password");

  expect(await screen.findByText("tulip 42")).toBeOnTheScreen();
});

it("keeps the form when secure storage fails", async () => {
  const { devStore } = await renderHotelCard();
  devStore.setState({ isSecureStorageFailing: true });

  await saveHotelFields({ "Wi-Fi password": "tulip 42" });

  await screen.findByText(/couldn't be stored securely/);
  expect(screen.getByLabelText("Wi-Fi password")).toHaveDisplayValue("tulip 42");
});

it("requires a name", async () => {
  await renderHotelCard();

  await saveHotelFields({ "Hotel name": "  " });

  expect(await screen.findByText("Enter the hotel's name.")).toBeOnTheScreen();
});

it("asks before discarding typed text", async () => {
  await renderHotelCard();
  await pressButton("Edit hotel");
  await enterText("Private notes", "Quiet side");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("shares only the previewed fields", async () => {
  const { server } = await renderHotelCard();
  await saveHotelFields({ "Gym hours": "24 hours", "Wi-Fi password": "tulip 42", "Private notes": "Quiet side" });
  await pressButton("Share with crew");
  await pressButton("Share these details");

  await pressButton("Agree and post");

  await screen.findByText(/You shared details/);
  expect(server.listRequestBodies("PUT /hotels")).toEqual([
    {
      city: "denver-den",
      name: "The Larkspur Downtown",
      deskHours: "",
      gymHours: "24 hours",
      breakfastHours: "",
      phone: "800-555-0164",
      address: "",
      wifiName: "",
    },
  ]);
});

it("shares again without a field that the user has emptied", async () => {
  const { server } = await renderHotelCard({ server: { hotels: [SHARED_HOTEL] } });
  await saveHotelFields({ "Wi-Fi name": "typed by mistake" });
  for (const label of ["Share with crew", "Share these details", "Agree and post"]) await pressButton(label);
  await saveHotelFields({ "Wi-Fi name": "" });

  for (const label of ["Share with crew", "Share these details"]) await pressButton(label);

  await waitFor(() =>
    expect(server.listRequestBodies("PUT /hotels")[1]).toMatchObject({ wifiName: "", deskHours: "24 hours" }),
  );
});

it("reuses the note on the next stay at the hotel", async () => {
  const { devStore, restartApp } = await renderHotelCard();
  await saveHotelFields({ "Private notes": "Quiet side" });
  await screen.findByText("Quiet side");
  devStore.setState({ calendarEvents: buildTripEvents(DENVER_TRIP, Date.parse("2027-02-16T12:05:00Z")) });

  await restartApp();
  await pressButton(/Feb 16 – 18/);
  await pressButtonByContent(/^Layover.*Denver/);

  expect(screen.getByText("Quiet side")).toBeOnTheScreen();
});

it("keeps an entered hotel when its trip vanishes and returns", async () => {
  const { devStore } = await renderOnboardedApp();
  await openLayover("San Diego");
  await saveHotelFields({ "Hotel name": "Harbor Inn" }, "Add your hotel");

  for (const calendarEvents of [[], buildSampleTripEvents({ denverDelayMinutes: 30 })]) {
    devStore.setState({ calendarEvents });
    await resumeApp();
  }

  expect(await screen.findByText("Harbor Inn")).toBeOnTheScreen();
});

it("says when breakfast opens after the van", async () => {
  await renderOnboardedApp({ server: { hotels: [SHARED_HOTEL] } });

  await setDenverAlarm("06:30");

  expect(await screen.findByText("Breakfast opens at 07:00, after the van.")).toBeOnTheScreen();
});
