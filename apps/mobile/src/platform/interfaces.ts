import type { ComponentType } from "react";

import type { ApiClient, ApiClientOptions } from "../api/client";
import type { Coordinates } from "../geo/distance";

export type PermissionStatus = "granted" | "denied" | "undetermined";

export type Unsubscribe = () => void;

export interface AppConfig {
  apiUrl: string;
  supportEmail: string;
  termsUrl: string;
}

export interface CalendarEvent {
  id: string;
  title: string | null;
  notes: string | null;
  location: string | null;
  startDate: string;
  endDate: string;
  allDay: boolean;
  timeZone: string | null;
}

export interface DeviceCalendar {
  id: string;
  title: string;
  sourceName: string;
}

export interface CalendarReader {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Rejects if the calendar does not exist or cannot be read. */
  listEvents(calendarId: string, start: Date, end: Date): Promise<CalendarEvent[]>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

interface SystemSettings {
  openAppSettings(): Promise<void>;
}

export interface NetworkMonitor {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface IdentityCredential {
  provider: "apple" | "google";
  identityToken: string;
}

export interface IdentityProvider {
  SignInButton: ComponentType<{ onPress: () => void }>;
  /** Resolves to null if the user cancels. */
  requestCredential(): Promise<IdentityCredential | null>;
}

export interface Offer {
  monthlyPrice: string;
  isTrialEligible: boolean;
}

export type Entitlement = { status: "active"; expiresAt: string } | { status: "inactive" };

export interface Billing {
  getOffer(): Promise<Offer>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getPosition(): Promise<Coordinates>;
}

export interface NotificationRequest {
  id: string;
  fireAt: string;
  title: string;
  body: string;
}

export interface ReminderRequest extends NotificationRequest {
  /** What a tap opens: "trips", "briefing" or "packing/<tripId>". */
  link: string;
}

export interface AlarmRequest extends NotificationRequest {
  /** Null when no snooze is left. */
  snoozeLabel: string | null;
  /** How many notifications iOS posts in a row. Android loops one instead. */
  notificationCount: number;
}

export interface Scheduler<Request extends NotificationRequest> {
  /** Returns the requests that the system holds, including alarms that are ringing. */
  listPending(): Promise<Request[]>;
  schedule(request: Request): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface NotificationScheduler extends Scheduler<ReminderRequest> {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNow(notification: Omit<ReminderRequest, "fireAt">): Promise<void>;
  /** Reports taps on reminders and pushes, including the tap that launched the app. */
  onOpen(listener: (link: string) => void): Unsubscribe;
}

export interface AlarmResponse {
  alarmId: string;
  action: "snooze" | "dismiss";
}

export interface AlarmScheduler extends Scheduler<AlarmRequest> {
  /** False on Android without exact-alarm access, or with the alarm's notification channel blocked. */
  isAlarmAllowed(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  /** Registers the handler of the notification's buttons. Call it once, while the entry point loads. */
  onResponse(handler: (response: AlarmResponse) => Promise<void>): void;
}

export interface Push {
  register(): Promise<{ pushToken: string; platform: "ios" | "android" }>;
  /** Reports a push that arrives while the app is open. */
  onMessage(listener: () => void): Unsubscribe;
}

export interface TimePickerProps {
  label: string;
  /** A clock reading with no zone, from 0 to 1439. */
  minuteOfDay: number;
  uses24HourClock: boolean;
  onChange: (minuteOfDay: number) => void;
}

/** Everything that an entry point hands to the app. */
export interface Adapters {
  config: AppConfig;
  fetch: ApiClientOptions["fetch"];
  calendarReader: CalendarReader;
  identityProvider: IdentityProvider;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  alarmScheduler: AlarmScheduler;
  push: Push;
  TimePicker: ComponentType<TimePickerProps>;
  secureStorage: SecureStorage;
  systemSettings: SystemSettings;
  createBilling: (api: ApiClient) => Billing;
}
