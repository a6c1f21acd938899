import { createContext, use } from "react";

import type { RoomConnection, RoomListeners } from "../api/chatSocket";
import type { ApiClient } from "../api/client";
import type { QueryCache } from "../api/queryCache";
import type { Adapters, Billing } from "./interfaces";

/** The adapters and the clients built on them. */
export interface Clients extends Adapters, QueryCache {
  api: ApiClient;
  billing: Billing;
  connectToRoom: (roomId: string, listeners: RoomListeners) => RoomConnection;
}

export interface SyncTasks {
  /** Loads stored data once and resolves to whether it is usable. After a failure, the next call tries again. */
  hydrateState: () => Promise<boolean>;
  /** Resolves when the local steps are done. The network steps continue on their own. */
  syncSchedule: () => Promise<void>;
  /** The step of `syncSchedule` that brings the system's alarms and reminders in line with the stores. */
  syncNotifications: () => Promise<void>;
  /** The network steps of `syncSchedule`. */
  syncServerData: () => Promise<void>;
}

export type Services = Clients & SyncTasks;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
