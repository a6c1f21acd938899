import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { buildSampleSchedule } from "../../../dev/sampleSchedules";
import { START_TIME } from "../../../test/clock";
import { enterText, findButtonByContent, pressButton } from "../../../test/interactions";
import { renderOnboardedApp, resumeApp } from "../../../test/renderApp";
import { buildSampleTripEvents } from "../../../test/sampleTrip";
import { getProfile } from "../profile/profileStore";

const START_MS = Date.parse(START_TIME);

it("shows each layover's high and low", async () => {
  await renderOnboardedApp({ server: { weatherSample: { tempC: 8 } } });

  expect(await screen.findAllByText("8° / 8°")).toHaveLength(2);
});

it("shows stored trips and forecasts after a restart while every request hangs", async () => {
  const { server, restartApp } = await renderOnboardedApp();
  await screen.findAllByText("20° / 20°");
  server.failures["*"] = "timeout";

  await restartApp();

  expect(await findButtonByContent(/Denver.*20° \/ 20°/)).toBeOnTheScreen();
});

it("says when a distant trip's forecast starts", async () => {
  await renderOnboardedApp({ dev: { calendarEvents: buildSampleSchedule("trip tomorrow", START_MS) } });

  expect(screen.getByText("Tokyo · Forecast from Feb 12")).toBeOnTheScreen();
});

it("offers another calendar when this one has no trips", async () => {
  await renderOnboardedApp({ dev: { calendarEvents: [] } });
  expect(screen.getByText("No trips found in this calendar")).toBeOnTheScreen();

  await pressButton("Change calendar");

  expect(await screen.findByRole("radio", { name: /Personal/ })).toBeOnTheScreen();
});

it.each([
  [{ calendarMode: "deleted" }, "Your calendar is gone"],
  [{ calendarMode: "failing" }, "Couldn't read your calendar"],
  [{ calendarPermission: "denied" }, "Calendar access is off"],
])("keeps the trips after a read with %j", async (devState, expectedMessage) => {
  const { devStore } = await renderOnboardedApp();
  devStore.setState(devState);

  await resumeApp();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText("Feb 9 – 11")).toBeOnTheScreen();
});

it("writes no store when the calendar is unchanged", async () => {
  await renderOnboardedApp({ dev: { networkMode: "offline" } });
  await resumeApp();
  AsyncStorage.multiSet.mockClear();

  await resumeApp("2027-02-08T14:30:00Z");

  await screen.findByText("Checked just now");
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

it("lists an unrecognized flight with its cause", async () => {
  await renderOnboardedApp({ dev: { calendarEvents: buildSampleSchedule("trip tomorrow", START_MS) } });

  await pressButton("1 event not recognized");

  expect(screen.getByText(/An airport code isn't one that Nightstop knows/)).toBeOnTheScreen();
});

describe("the base prompt", () => {
  it("stores the inferred base when confirmed", async () => {
    await renderOnboardedApp({ profile: { homeAirports: [] } });

    await pressButton("Yes");

    expect(getProfile().homeAirports).toEqual(["ATL"]);
    expect(screen.queryByText("Is ATL your base?")).toBeNull();
  });

  it("accepts codes in any case, with spaces, or in ICAO form", async () => {
    await renderOnboardedApp({ profile: { homeAirports: [] } });
    await pressButton("No, change it");
    await enterText("Base", " msp ");
    await enterText("Home, if you commute", "kpns");

    await pressButton("Save");

    expect(getProfile().homeAirports).toEqual(["MSP", "PNS"]);
  });

  it("refuses an unknown code", async () => {
    await renderOnboardedApp({ profile: { homeAirports: [] } });
    await pressButton("No, change it");
    await enterText("Base", "QQX");

    await pressButton("Save");

    expect(await screen.findByText("Enter one airport code, such as ATL.")).toBeOnTheScreen();
  });
});

describe("the schedule changes card", () => {
  async function renderChangedSchedule(calendarEvents) {
    const { devStore } = await renderOnboardedApp();
    devStore.setState({ calendarEvents });
    await pressButton(/Check calendar/);
    await screen.findByText("Schedule changed");
  }

  it("strikes through the old time of a retimed leg", async () => {
    await renderChangedSchedule(buildSampleTripEvents({ denverDelayMinutes: 30 }));

    expect(screen.getByText("Departs 08:00 now 08:30")).toBeOnTheScreen();
    expect(screen.getByText("08:00")).toHaveStyle({ textDecorationLine: "line-through" });
  });

  it("names a new layover city", async () => {
    await renderChangedSchedule(buildSampleSchedule("rerouted", START_MS));

    expect(screen.getByText("New layover in Miami")).toBeOnTheScreen();
  });

  it("is dismissible", async () => {
    await renderChangedSchedule(buildSampleTripEvents({ denverDelayMinutes: 30 }));

    await pressButton("Dismiss");

    expect(screen.queryByText("Schedule changed")).toBeNull();
  });
});

it.each([
  ["2027-02-09T02:05:00Z", "Report in 10h", /Pack for this trip/],
  ["2027-02-09T11:20:00Z", "Report in 45m", /Read your briefing/],
  ["2027-02-09T18:25:00Z", "Lands in 1h", /Read your briefing/],
  ["2027-02-09T21:15:00Z", "Report in 17h", "Set your van time"],
  ["2027-02-11T21:00:00Z", "No trips ahead", /Found somewhere good/],
])("at %s, offline, leads with %j", async (now, expectedFigure, expectedAction) => {
  await renderOnboardedApp({ dev: { networkMode: "offline" } });

  await resumeApp(now);

  expect(screen.getByText(expectedFigure)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: expectedAction })).toBeOnTheScreen();
});
