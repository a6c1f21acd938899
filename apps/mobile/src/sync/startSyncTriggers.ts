import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import type { StoreApi } from "zustand";

import { subscribeToQueryData } from "../api/queryCache";
import { useSession } from "../features/account/sessionStore";
import { useAlarmStore } from "../features/alarms/alarmStore";
import { useProfile } from "../features/profile/profileStore";
import { useEntitlementStore } from "../features/subscription/entitlementStore";
import type { Unsubscribe } from "../platform/interfaces";
import type { Services } from "../platform/services";
import { areStoresLoaded, useStorageStatus } from "../storage/persistedStore";

/** Loading changes every store, and reacting to that would retry a failed load without end. */
function runIfLoaded(runTask: () => Promise<void>): void {
  if (areStoresLoaded()) void runTask();
}

function runOnChange<State>(
  store: StoreApi<State>,
  fields: (keyof State)[],
  runTask: () => Promise<void>,
): Unsubscribe {
  return store.subscribe((state, previous) => {
    if (fields.some((field) => state[field] !== previous[field])) runIfLoaded(runTask);
  });
}

/** Syncs now, and again whenever an input of the sync changes while the app is open. */
export function startSyncTriggers({
  hydrateState,
  syncSchedule,
  syncNotifications,
  networkMonitor,
  queryClient,
}: Services): Unsubscribe {
  /** A completed load starts a sync through the `loadState` trigger, so starting one here too would repeat it. */
  function loadOrSync(): void {
    void (areStoresLoaded() ? syncSchedule() : hydrateState());
  }

  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active");
    if (appState === "active") loadOrSync();
  });

  const unsubscribeFunctions = [
    () => appStateSubscription.remove(),
    networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    onlineManager.subscribe((isOnline) => isOnline && runIfLoaded(syncSchedule)),
    runOnChange(useStorageStatus, ["loadState"], syncSchedule),
    runOnChange(useSession, ["sessionToken"], syncSchedule),
    runOnChange(useEntitlementStore, ["expiresAt"], syncSchedule),
    runOnChange(useProfile, ["calendar", "homeAirports", "delayAlerts", "isOnboarded"], syncSchedule),
    // Alarms are restored without waiting for the calendar.
    runOnChange(useStorageStatus, ["loadState"], syncNotifications),
    runOnChange(useAlarmStore, ["alarms"], syncNotifications),
    useProfile.subscribe(() => runIfLoaded(syncNotifications)),
    subscribeToQueryData(queryClient, ({ queryKey }) => queryKey[1] === "weather" && runIfLoaded(syncNotifications)),
  ];

  loadOrSync();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
