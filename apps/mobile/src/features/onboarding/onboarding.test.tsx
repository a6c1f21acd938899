import { screen } from "@testing-library/react-native";

import { pressButton, pressControl } from "../../../test/interactions";
import { renderApp } from "../../../test/renderApp";

async function renderCalendarSetup(options) {
  const app = await renderApp(options);
  await pressButton("Continue");
  await pressButton("Sign in with test login");
  await pressButton("Start free month");
  await pressButton("Allow calendar access");
  return app;
}

describe("Welcome", () => {
  it("disables the flight attendant role", async () => {
    await renderApp();

    expect(await screen.findByRole("radio", { name: /Flight attendant/ })).toBeDisabled();
  });

  it("disables an airline that is coming soon", async () => {
    await renderApp();

    await pressButton("Delta Air Lines");

    expect(screen.getByRole("radio", { name: "United Airlines" })).toBeDisabled();
  });

  it("selects a supported airline", async () => {
    await renderApp();
    await pressButton("Delta Air Lines");

    await pressControl("radio", "Qantas");

    expect(screen.getByRole("button", { name: "Qantas" })).toBeOnTheScreen();
  });
});

describe("Calendar setup", () => {
  it("lists the calendar with the most trips first", async () => {
    await renderCalendarSetup();

    const [firstCalendar] = await screen.findAllByRole("radio");

    expect(firstCalendar).toHaveTextContent(/Work schedule1 trip/);
  });

  it("shows the trips of the selected calendar", async () => {
    await renderCalendarSetup();

    await pressButton("Use this calendar");

    expect(await screen.findByText("ATL · ORD · DEN · SFO · SAN · ATL")).toBeOnTheScreen();
  });

  it("opens the system settings after a denial", async () => {
    const { devStore } = await renderCalendarSetup({ dev: { promptResponse: "denied" } });

    await pressButton("Open Settings");

    expect(devStore.getState().openedSystemScreen).toBe("app settings");
  });

  it("lists the calendars when access is granted after a denial", async () => {
    const { devStore } = await renderCalendarSetup({ dev: { promptResponse: "denied" } });
    await screen.findByText("Calendar access is off");
    devStore.setState({ calendarPermission: "granted" });

    await pressButton("Try again");

    expect(await screen.findByText("Work schedule")).toBeOnTheScreen();
  });

  it("reaches an empty Trips tab after a denial", async () => {
    await renderCalendarSetup({ dev: { promptResponse: "denied" } });

    await pressButton("Not now");

    expect(await screen.findByRole("button", { name: "Connect calendar" })).toBeOnTheScreen();
  });
});
