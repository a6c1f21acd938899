import type { ComponentType } from "react";

import type { ApiClient, ApiClientOptions } from "../api/client";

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

export interface SystemSettings {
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

/** Everything that an entry point hands to the app. */
export interface Adapters {
  config: AppConfig;
  fetch: ApiClientOptions["fetch"];
  calendarReader: CalendarReader;
  identityProvider: IdentityProvider;
  networkMonitor: NetworkMonitor;
  secureStorage: SecureStorage;
  systemSettings: SystemSettings;
  createBilling: (api: ApiClient) => Billing;
}
