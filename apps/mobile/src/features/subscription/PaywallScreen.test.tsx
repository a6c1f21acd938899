import { screen, waitFor } from "@testing-library/react-native";

import { openTab, pressButton } from "../../../test/interactions";
import { renderOnboardedApp, resumeApp } from "../../../test/renderApp";

const NO_SUBSCRIPTION = { monthlyPrice: "$2.99", isTrialEligible: true, expiresAt: null, periods: [] };

async function renderPaywall(subscription = {}) {
  const app = await renderOnboardedApp();
  app.server.state.subscription = { ...NO_SUBSCRIPTION, ...subscription };
  await resumeApp();
  await screen.findByText("$2.99 a month");
  return app;
}

it.each(["Briefing", "Picks", "Chat", "Settings"])("replaces the %s tab without entitlement", async (tabName) => {
  await renderPaywall();

  await openTab(tabName);

  expect(screen.getAllByRole("heading")[0]).toHaveTextContent("Ready for every trip");
});

it("stops delay alerts without entitlement", async () => {
  const { server } = await renderPaywall();

  await waitFor(() => expect(server.listRequestBodies("DELETE /delaywatch")).toHaveLength(1));
});

it("unlocks the tabs when the trial starts", async () => {
  await renderPaywall();

  await pressButton("Start free month");

  expect(await screen.findByText("Feb 9 – 11")).toBeOnTheScreen();
});

it("shows a busy button during a slow purchase", async () => {
  const { server } = await renderPaywall();
  server.failures["POST /subscription"] = "timeout";

  await pressButton("Start free month");

  expect(await screen.findByRole("button", { name: "Start free month", busy: true })).toBeDisabled();
});

it("stays up when the purchase fails", async () => {
  const { server } = await renderPaywall();
  server.failures["POST /subscription"] = "service_unavailable";

  await pressButton("Start free month");

  expect(await screen.findByText("Couldn't start your free month")).toBeOnTheScreen();
});

it("says when there is nothing to restore", async () => {
  await renderPaywall();

  await pressButton("Restore purchase");

  expect(await screen.findByText("Nothing to restore")).toBeOnTheScreen();
});

it("offers no second trial", async () => {
  await renderPaywall({ isTrialEligible: false });

  expect(screen.getByText(/Your free month is used/)).toBeOnTheScreen();
  expect(screen.queryByText("Start free month")).toBeNull();
});

it("appears offline once the stored entitlement has expired", async () => {
  await renderOnboardedApp({ dev: { networkMode: "offline" } });

  await resumeApp("2027-03-01T14:00:00Z");

  expect(await screen.findByText("Couldn't load the plan")).toBeOnTheScreen();
});
