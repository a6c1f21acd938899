import { screen } from "@testing-library/react-native";

import { buildPick } from "../../../test/builders";
import { setNow } from "../../../test/clock";
import { enterText, findButtonByContent, openTab, pressButton } from "../../../test/interactions";
import { renderOnboardedApp } from "../../../test/renderApp";

async function openForm() {
  await openTab("Picks");
  await screen.findByText("No picks here yet");
  await pressButton("Add place");
}

async function renderForm(options) {
  const app = await renderOnboardedApp(options);
  await openForm();
  return app;
}

async function submitValidPick() {
  await enterText("Name", "Second Rail Market");
  await pressButton(/Choose a location/);
  await enterText("Search neighborhoods", "AURÓRA");
  await pressButton("Aurora");
  await pressButton("Post pick");
  await pressButton("Agree and post");
}

it("posts a pick found by search while location is denied", async () => {
  await renderForm({ dev: { locationPermission: "denied" } });

  await submitValidPick();

  expect(await findButtonByContent(/Second Rail Market.*Aurora/)).toBeOnTheScreen();
});

it("shows each field's error", async () => {
  await renderForm();
  await enterText("Note", "x".repeat(501));

  await pressButton("Post pick");

  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "Enter the name of the place.",
    "Use 500 characters or fewer.",
    "Choose a location, or tap the map.",
  ]);
});

it("repeats the same pick ID when a failed post is retried", async () => {
  const { server } = await renderForm({ failures: { "POST /picks": "service_unavailable" } });
  await submitValidPick();
  await screen.findByText("Couldn't post");
  delete server.failures["POST /picks"];

  await pressButton("Post pick");

  await screen.findByText("You · just now");
  const [firstBody, secondBody] = server.listRequestBodies("POST /picks");
  expect(secondBody).toEqual(firstBody);
});

it("keeps a draft across a restart", async () => {
  const { restartApp } = await renderForm();
  await enterText("Name", "Second Rail");

  await restartApp();
  await openForm();

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Second Rail");
});

it("lists places near the user by ascending distance in the user's unit", async () => {
  await renderForm({ profile: { distanceUnit: "mi" } });
  await pressButton(/Choose a location/);

  await pressButton("Use my location");

  const distances = (await screen.findAllByText(/^[\d.]+ mi$/)).map((text) => parseFloat(text.props.children));
  expect(distances).toHaveLength(20);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
});

it("says when the position cannot be found", async () => {
  await renderForm({ dev: { locationPermission: "granted", position: null } });

  await pressButton(/Choose a location/);

  expect(await screen.findByText("Couldn't find your position. Search still works.")).toBeOnTheScreen();
});

it("starts a new draft once a pick whose response was lost is listed", async () => {
  const { server, restartApp } = await renderForm({ failures: { "POST /picks": "service_unavailable" } });
  await submitValidPick();
  await screen.findByText("Couldn't post");
  server.state.picks = server.listRequestBodies("POST /picks").map(buildPick);
  setNow("2027-02-08T15:00:00Z");
  await restartApp();
  await openTab("Picks");
  await screen.findByText("Second Rail Market");

  await pressButton("Add place");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});
