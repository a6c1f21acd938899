import { fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildPick, CREW_ID } from "../../../test/builders";
import { enterText, openLayover, openTab, pressButton, pressControl } from "../../../test/interactions";
import { renderOnboardedApp, resumeApp } from "../../../test/renderApp";

async function renderPicks(picks, options = {}) {
  const app = await renderOnboardedApp({ ...options, server: { picks, ...options.server } });
  await openTab("Picks");
  return app;
}

async function renderPickDetail(overrides) {
  await renderPicks([buildPick(overrides)]);
  await pressButton(/Juniper Noodle Bar/);
}

describe("the list", () => {
  it("shows the selected category of the next layover's city", async () => {
    await renderPicks([buildPick(), buildPick({ id: "pick-2", category: "do", name: "Cherry Creek Trail" })]);

    await pressControl("radio", "Do");

    expect(await screen.findByText("Cherry Creek Trail")).toBeOnTheScreen();
    expect(screen.queryByText("Juniper Noodle Bar")).toBeNull();
  });

  it("loads the next page at its end", async () => {
    await renderPicks([buildPick(), buildPick({ id: "pick-2", name: "Platte Street Diner" })], {
      server: { pageSize: 1 },
    });

    await fireEventAsync(await screen.findByText("Juniper Noodle Bar"), "endReached");

    expect(await screen.findByText("Platte Street Diner")).toBeOnTheScreen();
  });

  it("stays with a retry line when a read fails", async () => {
    const { server } = await renderPicks([buildPick()]);
    await screen.findByText("Juniper Noodle Bar");
    server.failures["GET /picks"] = "service_unavailable";

    await resumeApp("2027-02-08T15:00:00Z");

    expect(await screen.findByText("Couldn't update. Showing saved picks.")).toBeOnTheScreen();
    expect(screen.getByText("Juniper Noodle Bar")).toBeOnTheScreen();
  });

  it("switches to a searched city", async () => {
    await renderPicks([buildPick({ city: "portland-pwm", name: "Wharf Chowder" })]);
    await pressButton(/Change city/);
    await enterText("Search city or airport code", "PORTLAND");

    await pressButton(/Portland, ME/);

    expect(await screen.findByText("Wharf Chowder")).toBeOnTheScreen();
  });

  it("asks for a city when no layover is coming up", async () => {
    await renderPicks([], { dev: { calendarEvents: [] } });

    expect(screen.getByRole("button", { name: "Choose a city" })).toBeOnTheScreen();
  });
});

it("shows the city's picks on Layover", async () => {
  await renderOnboardedApp({ server: { picks: [buildPick()] } });

  await openLayover("Denver");

  expect(await screen.findByText("Eat · Downtown")).toBeOnTheScreen();
});

describe("the detail", () => {
  it("searches the maps app for the pick's name and city", async () => {
    Linking.openURL.mockResolvedValueOnce(true);
    await renderPickDetail();

    await pressButton("Open in Maps");

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringMatching(/\?q=Juniper%20Noodle%20Bar%2C%20Denver%2C%20CO$/),
    );
  });

  it("removes a reported pick from the list at once", async () => {
    await renderPickDetail();
    await pressButton("Report this pick");
    await pressControl("radio", "Spam or advertising");

    await pressButton("Send report");

    expect(await screen.findByText("No picks here yet")).toBeOnTheScreen();
  });

  it("removes a blocked author's picks from the list", async () => {
    await renderPickDetail();

    await pressButton("Block crew_otherpilot");

    expect(await screen.findByText("No picks here yet")).toBeOnTheScreen();
  });

  it("offers no edit for another crew ID's pick", async () => {
    await renderPickDetail();

    expect(screen.queryByText("Edit pick")).toBeNull();
  });

  it("edits the user's own pick", async () => {
    await renderPickDetail({ crewId: CREW_ID });
    await pressButton("Edit pick");
    await enterText("Note", "Closes at ten now.");
    await pressButton("Save changes");

    await pressButton("Agree and post");

    expect(await screen.findByText("Closes at ten now.")).toBeOnTheScreen();
  });

  it("deletes the user's own pick after asking", async () => {
    await renderPickDetail({ crewId: CREW_ID });
    await pressButton("Delete pick");

    await pressButton("Yes, delete it");

    expect(await screen.findByText("No picks here yet")).toBeOnTheScreen();
  });
});
