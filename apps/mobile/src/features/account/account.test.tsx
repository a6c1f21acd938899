import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { CREW_ID } from "../../../test/builders";
import { openTab, pressButton } from "../../../test/interactions";
import { renderApp, renderOnboardedApp, resumeApp } from "../../../test/renderApp";
import { getProfile } from "../profile/profileStore";

async function attemptFirstSignIn(options) {
  const app = await renderApp(options);
  await pressButton("Continue");
  await pressButton("Sign in with test login");
  return app;
}

async function confirmInSettings(rowTitle, confirmLabel) {
  await openTab("Settings");
  await pressButton(rowTitle);
  await pressButton(confirmLabel);
}

describe("first sign-in", () => {
  it("creates a random crew ID", async () => {
    await attemptFirstSignIn();

    await screen.findByText("Ready for every trip");
    expect(getProfile().crewId).toMatch(/^crew_[a-z0-9]{10}$/);
  });

  it("offers Try again and creates nothing when the server is unavailable", async () => {
    await attemptFirstSignIn({ failures: { "POST /sessions": "service_unavailable" } });

    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
    expect(getProfile().crewId).toBeNull();
  });

  it("stays on Sign-in with a message when the server refuses", async () => {
    await attemptFirstSignIn({ failures: { "POST /sessions": "identity_rejected" } });

    expect(await screen.findByText(/That sign-in wasn't accepted/)).toBeOnTheScreen();
  });

  it("discards secrets that survived a reinstall", async () => {
    const { devStore } = await renderApp({ dev: { secrets: { sessionToken: "old-token" } } });

    await screen.findByText("Your airline");
    expect(devStore.getState().secrets).toEqual({});
  });
});

it.each([
  ["session_invalid", /Your session ended/],
  ["account_suspended", /This account is suspended/],
])("goes to Sign-in after %s", async (errorCode, expectedMessage) => {
  const { server } = await renderOnboardedApp();
  server.failures["*"] = errorCode;

  await resumeApp();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe("sign-out", () => {
  it("deletes the delay watches before the session", async () => {
    const { server } = await renderOnboardedApp();
    await waitFor(() => expect(server.listRequestBodies("PUT /delaywatch")).toHaveLength(1));

    await confirmInSettings("Sign out", "Yes, sign out");

    await screen.findByText("Sign in with test login");
    expect(server.requests.map(({ route }) => route).filter((route) => route.startsWith("DELETE"))).toEqual([
      "DELETE /delaywatch",
      "DELETE /sessions",
    ]);
  });

  it("can be forced while offline", async () => {
    await renderOnboardedApp({ dev: { networkMode: "offline" } });
    await confirmInSettings("Sign out", "Yes, sign out");

    await pressButton("Sign out anyway");

    expect(await screen.findByText("Sign in with test login")).toBeOnTheScreen();
  });

  it("keeps the crew ID and trips for the same account", async () => {
    await renderOnboardedApp();
    await confirmInSettings("Sign out", "Yes, sign out");

    await pressButton("Sign in with test login");

    expect(await screen.findByText("Feb 9 – 11")).toBeOnTheScreen();
    expect(getProfile().crewId).toBe(CREW_ID);
  });

  it("clears the phone's data for another account after asking", async () => {
    const { server } = await renderOnboardedApp({ failures: { "POST /sessions": "crew_id_conflict" } });
    await confirmInSettings("Sign out", "Yes, sign out");
    await pressButton("Sign in with test login");
    await screen.findByText("Use a different account?");
    delete server.failures["POST /sessions"];

    await pressButton("Clear and continue");

    await screen.findByText("Your calendar");
    expect(getProfile()).toMatchObject({ calendar: null, crewId: expect.not.stringMatching(CREW_ID) });
  });
});

describe("account deletion", () => {
  it("removes the schedule from storage", async () => {
    await renderOnboardedApp();

    await confirmInSettings("Delete account", "Delete my account");

    await screen.findByText("Your airline");
    expect(await AsyncStorage.getItem("store.schedule")).not.toContain("DL1184");
  });

  it("cancels pending notifications", async () => {
    const { devStore } = await renderOnboardedApp();
    await waitFor(() => expect(devStore.getState().pendingReminders).toHaveLength(1));

    await confirmInSettings("Delete account", "Delete my account");

    await waitFor(() => expect(devStore.getState().pendingReminders).toEqual([]));
  });

  it("keeps the phone's data when the request fails", async () => {
    await renderOnboardedApp({ failures: { "DELETE /account": "service_unavailable" } });

    await confirmInSettings("Delete account", "Delete my account");

    await screen.findByText("Couldn't delete your account");
    expect(getProfile().crewId).toBe(CREW_ID);
  });
});
