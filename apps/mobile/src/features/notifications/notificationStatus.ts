import { create } from "zustand";

import type { PermissionStatus } from "../../platform/interfaces";

interface NotificationStatus {
  /** Null until the first sync has asked the system. */
  permission: PermissionStatus | null;
  isAlarmAllowed: boolean;
  /** True if the system refused an alarm in the last sync. */
  hasAlarmError: boolean;
}

export const useNotificationStatus = create<NotificationStatus>(() => ({
  permission: null,
  isAlarmAllowed: true,
  hasAlarmError: false,
}));

export function useHasAlarmAccess(): boolean {
  return useNotificationStatus((status) => status.permission === "granted" && status.isAlarmAllowed);
}

/** Returns false if a stored alarm might not ring, in which case it must not be shown as set. */
export function useCanAlarmsRing(): boolean {
  const hasAlarmError = useNotificationStatus((status) => status.hasAlarmError);
  return useHasAlarmAccess() && !hasAlarmError;
}
