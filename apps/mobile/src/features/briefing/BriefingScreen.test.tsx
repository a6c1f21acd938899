import { act, screen } from "@testing-library/react-native";

import { openTab } from "../../../test/interactions";
import { renderOnboardedApp, resumeApp } from "../../../test/renderApp";

const GROUND_STOP = {
  airport: "ORD",
  type: "ground_stop",
  reason: "low ceilings",
  endAt: "2027-02-09T14:30:00Z",
  averageDelayMinutes: null,
};

async function renderBriefing(options) {
  const app = await renderOnboardedApp({ now: "2027-02-09T09:18:00Z", ...options });
  await openTab("Briefing");
  return app;
}

it("describes the forecast at each of the user's times", async () => {
  await renderBriefing({ server: { weatherSample: { tempC: 11, condition: "light_rain" } } });

  expect(await screen.findByText("Light rain, 11°C at your 08:05 departure.")).toBeOnTheScreen();
  expect(await screen.findByText("Light rain, 11°C at your 12:25 arrival.")).toBeOnTheScreen();
});

it("makes no new weather request within 30 minutes", async () => {
  const { server } = await renderBriefing();
  await screen.findByText(/at your 08:05 departure/);

  await resumeApp("2027-02-09T09:46:00Z");

  expect(server.requests.filter(({ parameter }) => parameter === "ATL")).toHaveLength(1);
});

it("stamps stored conditions with their time while offline", async () => {
  const { devStore } = await renderBriefing();
  await screen.findByText(/at your 08:05 departure/);
  devStore.setState({ networkMode: "offline" });

  await resumeApp("2027-02-09T11:18:00Z");

  expect(screen.getByText("As of 04:18: overcast, 20°C, wind 6 kt")).toBeOnTheScreen();
});

it("says when weather is unavailable", async () => {
  await renderBriefing({ dev: { networkMode: "offline" } });

  expect(await screen.findByText("08:05 departure: Weather unavailable.")).toBeOnTheScreen();
});

it("says when no duty is coming up", async () => {
  await renderBriefing({ dev: { calendarEvents: [] } });

  expect(screen.getByText("No duty coming up")).toBeOnTheScreen();
});

it("shows a ground stop with its reason and local end time", async () => {
  await renderBriefing({ server: { delayPrograms: [GROUND_STOP] } });

  expect(await screen.findByText("Ground stop at ORD")).toBeOnTheScreen();
  expect(screen.getByText("Low ceilings. Until 08:30 CST.")).toBeOnTheScreen();
});

it.each([
  ["DEN", "DL2217 to DEN may be held before it leaves ORD."],
  ["ATL", "Flights into ATL are held, so the aircraft for DL1184 may arrive late."],
])("words a program at %s as %j", async (airport, expectedText) => {
  await renderBriefing({ server: { delayPrograms: [{ ...GROUND_STOP, airport }] } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("ignores programs at other airports", async () => {
  await renderBriefing({ server: { delayPrograms: [{ ...GROUND_STOP, airport: "JFK" }] } });

  expect(await screen.findByText(/No ground stop or ground delay at ATL, ORD, DEN/)).toBeOnTheScreen();
});

it("says when delays could not be checked", async () => {
  await renderBriefing({ failures: { "GET /delays": "service_unavailable" } });

  expect(await screen.findByText("Could not check for ground stops.")).toBeOnTheScreen();
});

it("opens when a push is tapped", async () => {
  const { devStore } = await renderOnboardedApp();

  await act(async () => devStore.setState({ openedLink: "briefing" }));

  expect(screen.getByRole("tab", { name: "Briefing" })).toBeSelected();
});
