import { createStore, type StoreApi } from "zustand";

import type { Coordinates } from "../src/geo/distance";
import type { AlarmRequest, CalendarEvent, PermissionStatus, ReminderRequest } from "../src/platform/interfaces";
import { buildSampleSchedule } from "./sampleSchedules";

export const TEST_LOGINS = ["captain", "first-officer", "relief-pilot", "check-pilot", "refused"] as const;
export const BILLING_MODES = ["server", "active", "inactive", "trial used", "slow", "failing"] as const;
export const NETWORK_MODES = ["online", "offline", "slow", "stalled", "failing"] as const;
export const CALENDAR_MODES = ["readable", "stalled", "failing", "deleted"] as const;

/** The state of the simulated phone. The dev panel and the tests change it; the stand-ins read it. */
export interface DevState {
  isPanelEnabled: boolean;
  apiUrl: string;
  testLogin: (typeof TEST_LOGINS)[number];
  billingMode: (typeof BILLING_MODES)[number];
  networkMode: (typeof NETWORK_MODES)[number];
  calendarMode: (typeof CALENDAR_MODES)[number];
  /** How the simulated user answers a permission prompt. */
  promptResponse: "granted" | "denied";
  calendarPermission: PermissionStatus;
  calendarEvents: CalendarEvent[];
  locationPermission: PermissionStatus;
  /** Null makes the position request fail. */
  position: Coordinates | null;
  notificationPermission: PermissionStatus;
  isAlarmAllowed: boolean;
  isSchedulingFailing: boolean;
  pendingReminders: ReminderRequest[];
  pendingAlarms: AlarmRequest[];
  deliveredNotifications: Omit<ReminderRequest, "fireAt">[];
  /** The link of a tapped notification, until the app has received it. */
  openedLink: string | null;
  pushToken: string | null;
  receivedPushCount: number;
  secrets: Record<string, string | undefined>;
  isSecureStorageFailing: boolean;
  /** The last system screen that the app opened. */
  openedSystemScreen: string | null;
}

export type DevStore = StoreApi<DevState>;

export function createDevStore(overrides: Partial<DevState> = {}): DevStore {
  return createStore<DevState>(() => ({
    isPanelEnabled: true,
    apiUrl: "http://127.0.0.1:3000",
    testLogin: "captain",
    billingMode: "server",
    networkMode: "online",
    calendarMode: "readable",
    promptResponse: "granted",
    calendarPermission: "undetermined",
    calendarEvents: buildSampleSchedule("trip tomorrow", Date.now()),
    locationPermission: "undetermined",
    position: { lat: 39.74817, lon: -104.99563 },
    notificationPermission: "undetermined",
    isAlarmAllowed: true,
    isSchedulingFailing: false,
    pendingReminders: [],
    pendingAlarms: [],
    deliveredNotifications: [],
    openedLink: null,
    pushToken: null,
    receivedPushCount: 0,
    secrets: {},
    isSecureStorageFailing: false,
    openedSystemScreen: null,
    ...overrides,
  }));
}
