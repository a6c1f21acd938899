import { screen } from "@testing-library/react-native";

import { buildTripEvents } from "../../../dev/buildTripEvents";
import { enterText, openLayover, openSampleTrip, pressButton, pressControl } from "../../../test/interactions";
import { renderOnboardedApp, resumeApp } from "../../../test/renderApp";
import { buildSampleTripEvents } from "../../../test/sampleTrip";
import { getProfile } from "../profile/profileStore";

describe("Trip detail", () => {
  it("shows each time in its airport's zone", async () => {
    await renderOnboardedApp();

    await openSampleTrip();

    expect(screen.getByText("10:40 CST")).toBeOnTheScreen();
    expect(screen.getByText("12:25 MST")).toBeOnTheScreen();
  });

  it("labels a report that the calendar does not state as estimated", async () => {
    await renderOnboardedApp({
      dev: { calendarEvents: buildSampleTripEvents().map((event) => ({ ...event, notes: null })) },
    });

    await openSampleTrip();

    expect(screen.getByText("Wed, Feb 10 · Report 07:00 · estimated")).toBeOnTheScreen();
  });

  it("marks a deadhead", async () => {
    const [first, ...others] = buildSampleTripEvents();
    await renderOnboardedApp({ dev: { calendarEvents: [{ ...first, title: `D ${first.title}` }, ...others] } });

    await openSampleTrip();

    expect(screen.getByText("Deadhead")).toBeOnTheScreen();
  });

  it("says when the calendar drops the open trip", async () => {
    const { devStore } = await renderOnboardedApp();
    await openSampleTrip();
    devStore.setState({ calendarEvents: [] });

    await resumeApp();

    expect(await screen.findByText("No longer on your schedule")).toBeOnTheScreen();
  });
});

describe("Layover", () => {
  it("shows the attribution and the disclaimer", async () => {
    await renderOnboardedApp();

    await openLayover("Denver");

    expect(await screen.findByText("Test weather")).toBeOnTheScreen();
    expect(screen.getByText(/A planning aid only/)).toBeOnTheScreen();
  });

  it("marks the packing list as incomplete when weather is unavailable", async () => {
    await renderOnboardedApp({ failures: { "GET /weather": "service_unavailable" } });

    await openLayover("Denver");

    expect(await screen.findByText("Weather unavailable")).toBeOnTheScreen();
    expect(screen.getByText(/This list isn't complete/)).toBeOnTheScreen();
  });

  it("makes the airport of a long layover a home airport", async () => {
    const calendarEvents = buildTripEvents(
      [
        ["DL1", "ATL-PNS", 60, 70],
        ["DL2", "PNS-ATL", 48 * 60, 70],
      ],
      Date.parse("2027-02-09T12:05:00Z"),
    );
    await renderOnboardedApp({ dev: { calendarEvents } });
    await openLayover("Pensacola");
    await pressButton("I live here");

    await pressButton("Yes, it's home");

    expect(getProfile().homeAirports).toEqual(["ATL", "PNS"]);
  });
});

describe("a checked item", () => {
  async function renderWithCheckedCharger() {
    const app = await renderOnboardedApp();
    await pressButton(/Pack for this trip/);
    await pressControl("checkbox", /Charger/);
    return app;
  }

  it("is checked on every layover of the trip after a restart", async () => {
    const { restartApp } = await renderWithCheckedCharger();

    await restartApp();
    await openLayover("San Diego");

    expect(screen.getByRole("checkbox", { name: /Charger/ })).toBeChecked();
  });

  it.each([
    ["recreated events", [buildSampleTripEvents().map((event) => ({ ...event, id: `new ${event.id}` }))]],
    ["retimed legs", [buildSampleTripEvents({ denverDelayMinutes: 120 })]],
    ["a trip that vanishes and returns", [[], buildSampleTripEvents()]],
  ])("survives %s", async (_description, calendarVersions) => {
    const { devStore } = await renderWithCheckedCharger();

    for (const calendarEvents of calendarVersions) {
      devStore.setState({ calendarEvents });
      await resumeApp();
    }

    expect(await screen.findByRole("checkbox", { name: /Charger/ })).toBeChecked();
  });
});

describe("the user's own items", () => {
  async function addOwnItem(text) {
    await renderOnboardedApp({ profile: { customPackingItems: ["Passport"] } });
    await pressButton(/Pack for this trip/);
    await pressButton("Add your own items");
    await enterText("New item", text);
    await pressButton("Add item");
  }

  it("join the trip's list", async () => {
    await addOwnItem("  running   shoes ");

    await pressButton("Close");

    expect(screen.getByRole("checkbox", { name: "Running shoes, Your item" })).toBeOnTheScreen();
  });

  it("cannot be added twice", async () => {
    await addOwnItem("PASSPORT");

    expect(screen.getByText("That's already on your list.")).toBeOnTheScreen();
  });
});
