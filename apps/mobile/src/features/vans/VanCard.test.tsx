import { screen } from "@testing-library/react-native";

import { buildVan } from "../../../test/builders";
import { enterText, openLayover, pressButton, pressControl } from "../../../test/interactions";
import { renderOnboardedApp } from "../../../test/renderApp";

async function renderVanCard(vans, failures) {
  await renderOnboardedApp({ server: { vans }, failures });
  await openLayover("Denver");
}

async function postInstructions(text) {
  await pressButton("Add instructions for your group");
  await enterText("Where to catch the van", text);
  await pressButton("Post instructions");
}

it("labels another group's entry Updated by crew", async () => {
  await renderVanCard([buildVan()]);

  expect(await screen.findByText("Updated by crew")).toBeOnTheScreen();
});

it("prefers the user's group to a newer entry", async () => {
  await renderVanCard([buildVan(), buildVan({ id: "van-2", airline: "DL", text: "Door 507." })]);

  expect(await screen.findByText("Door 507.")).toBeOnTheScreen();
  expect(screen.queryByText("Updated by crew")).toBeNull();
});

it("ignores another hotel's entry", async () => {
  await renderVanCard([buildVan({ hotelName: "Other Hotel" })]);

  expect(await screen.findByText(/Nobody has said where/)).toBeOnTheScreen();
});

it("shows posted instructions under the user's group", async () => {
  await renderVanCard([buildVan()]);
  await postInstructions("Door 507.");

  await pressButton("Agree and post");

  expect(await screen.findByText("Delta · Pilot")).toBeOnTheScreen();
});

it("refuses blank instructions", async () => {
  await renderVanCard([]);

  await postInstructions("   ");

  expect(screen.getByText("Say where and how to catch the van.")).toBeOnTheScreen();
});

it("keeps the text when posting fails", async () => {
  await renderVanCard([], { "PUT /vans": "rate_limited" });
  await postInstructions("Door 507.");

  await pressButton("Agree and post");

  await screen.findByText(/Wait a minute and try again/);
  expect(screen.getByLabelText("Where to catch the van")).toHaveDisplayValue("Door 507.");
});

it("hides a reported entry at once", async () => {
  await renderVanCard([buildVan()]);
  await pressButton("Report van instructions");
  await pressControl("radio", "Wrong or out of date");

  await pressButton("Send report");

  expect(await screen.findByText(/Nobody has said where/)).toBeOnTheScreen();
});
