import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, renderAsync, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { AppState } from "react-native";

import { createDevStore } from "../dev/devStore";
import { WORK_CALENDAR } from "../dev/standIns/calendarReader";
import { createStandInAdapters } from "../dev/standIns/createStandInAdapters";
import { App } from "../src/App";
import { createServices } from "../src/createServices";
import { useNotificationStatus } from "../src/features/notifications/notificationStatus";
import { useProfile } from "../src/features/profile/profileStore";
import { useCalendarStatus } from "../src/features/schedule/scheduleStore";
import { saveStores, useStorageStatus } from "../src/storage/persistedStore";
import { CREW_ID } from "./builders";
import { setNow } from "./clock";
import { startInMemoryServer } from "./inMemoryServer";
import { buildSampleTripEvents } from "./sampleTrip";

const TRIAL = { kind: "trial", startAt: "2027-02-01T14:00:00.000Z", endAt: "2027-03-01T14:00:00.000Z" };

const appStateListeners = new Set();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

/** Brings the app to the foreground, optionally at a later `instant`. */
export async function resumeApp(instant) {
  if (instant) setNow(instant);
  await act(async () => [...appStateListeners].forEach((listener) => listener("active")));
}

export function writeStore(name, state) {
  return AsyncStorage.setItem(`store.${name}`, JSON.stringify({ version: 1, state }));
}

let processCount = 0;

/** The stores are module state, so a response to an earlier simulated process must not reach them. */
function createProcessAdapters(devStore) {
  const processNumber = ++processCount;
  const adapters = createStandInAdapters(devStore);

  async function fetchWhileRunning(url, init) {
    const response = await adapters.fetch(url, init);
    const body = await response.text();
    if (processNumber !== processCount) throw new Error(`Process ${processNumber} has ended`);
    return new Response(body || null, { status: response.status });
  }

  return { ...adapters, fetch: fetchWhileRunning };
}

/** Launches the app as on a fresh install. `dev` sets the stand-ins' state, `server` and `failures` the server's. */
export async function renderApp({ dev = {}, server: serverState = {}, failures = {}, now } = {}) {
  if (now) setNow(now);
  const server = await startInMemoryServer(serverState);
  Object.assign(server.failures, failures);
  const devStore = createDevStore({ apiUrl: server.url, calendarEvents: buildSampleTripEvents(), ...dev });

  /** Ends the app's process and starts one without a user interface. Only storage and `devStore` carry over. */
  async function restartProcess() {
    await saveStores();
    for (const store of [useStorageStatus, useCalendarStatus, useNotificationStatus])
      store.setState(store.getInitialState());
    onlineManager.setOnline(true);
    return createServices(createProcessAdapters(devStore));
  }

  async function launchApp() {
    await renderAsync(<App services={await restartProcess()} />);
  }

  async function restartApp() {
    await screen.unmountAsync();
    await launchApp();
  }

  const listAlarmTimes = () => devStore.getState().pendingAlarms.map(({ fireAt }) => fireAt);

  await launchApp();
  return { server, devStore, listAlarmTimes, launchApp, restartApp, restartProcess };
}

/** Launches the app for a signed-in, entitled pilot whose calendar holds the sample trip, and waits for Trips. */
export async function renderOnboardedApp({ profile = {}, dev = {}, server = {}, ...options } = {}) {
  await writeStore("profile", {
    ...useProfile.getInitialState(),
    crewId: CREW_ID,
    isOnboarded: true,
    calendar: WORK_CALENDAR,
    homeAirports: ["ATL"],
    ...profile,
  });
  await writeStore("entitlement", { expiresAt: TRIAL.endAt });

  const app = await renderApp({
    ...options,
    dev: {
      calendarPermission: "granted",
      notificationPermission: "granted",
      secrets: { sessionToken: randomUUID() },
      ...dev,
    },
    server: {
      subscription: { monthlyPrice: "$2.99", isTrialEligible: false, expiresAt: TRIAL.endAt, periods: [TRIAL] },
      ...server,
    },
  });
  await screen.findByText("Checked just now");
  return app;
}
