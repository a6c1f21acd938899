import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import type { StoreApi } from "zustand";

import { useSession } from "../features/account/sessionStore";
import { useProfile } from "../features/profile/profileStore";
import { useEntitlementStore } from "../features/subscription/entitlementStore";
import type { Unsubscribe } from "../platform/interfaces";
import type { Services } from "../platform/services";
import { useStorageStatus } from "../storage/persistedStore";

function subscribeToFields<State>(store: StoreApi<State>, fields: (keyof State)[], listener: () => void): Unsubscribe {
  return store.subscribe((state, previous) => {
    if (fields.some((field) => state[field] !== previous[field])) listener();
  });
}

/** Syncs now, and again whenever an input of the sync changes while the app is open. */
export function startSyncTriggers(services: Services): Unsubscribe {
  function syncSchedule(): void {
    // Loading changes every store. Reacting to that would retry a failed load without end.
    if (useStorageStatus.getState().loadState === "loaded") void services.syncSchedule();
  }

  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active");
    if (appState === "active") void services.syncSchedule();
  });

  const unsubscribeFunctions = [
    () => appStateSubscription.remove(),
    services.networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    onlineManager.subscribe((isOnline) => isOnline && syncSchedule()),
    subscribeToFields(useStorageStatus, ["loadState"], syncSchedule),
    subscribeToFields(useSession, ["sessionToken"], syncSchedule),
    subscribeToFields(useEntitlementStore, ["expiresAt"], syncSchedule),
    subscribeToFields(useProfile, ["calendar", "homeAirports", "delayAlerts", "isOnboarded"], syncSchedule),
  ];

  void services.syncSchedule();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
