import type { DateTime } from "luxon";
import { shallow } from "zustand/shallow";

import { getSessionToken } from "../features/account/sessionStore";
import type { Alarm } from "../features/alarms/alarm";
import { useAlarmStore } from "../features/alarms/alarmStore";
import { indexAlarmTargets } from "../features/alarms/alarmTargets";
import { updateAlarms } from "../features/alarms/updateAlarms";
import { useNotificationStatus } from "../features/notifications/notificationStatus";
import { usePackingStore } from "../features/packing/packingStore";
import { getProfile } from "../features/profile/profileStore";
import { getTrips, useScheduleStore } from "../features/schedule/scheduleStore";
import { isEntitled, useEntitlementStore } from "../features/subscription/entitlementStore";
import { getCachedWeather } from "../features/weather/weatherQuery";
import type { NotificationScheduler, ReminderRequest } from "../platform/interfaces";
import type { Clients } from "../platform/services";
import { getDurationMs, HOUR_MS, isBefore } from "../time/instant";
import { planNotifications } from "./planNotifications";
import { reconcileNotifications } from "./reconcileNotifications";

const MAX_DELIVERY_DELAY_MS = HOUR_MS;

function updateStoredAlarms(now: DateTime<true>): Alarm[] {
  const { schedule, homeAirports } = useScheduleStore.getState();
  const previousAlarms = useAlarmStore.getState().alarms;
  const alarms = updateAlarms(
    previousAlarms,
    indexAlarmTargets(schedule.trips, homeAirports),
    getProfile().wakeLeadMin,
    now,
  );
  if (!shallow(alarms, previousAlarms)) useAlarmStore.setState({ alarms });
  return alarms;
}

/** Android can deliver a reminder some minutes after `fireAt`, so one that has just become due is left pending. */
async function reconcileReminders(
  scheduler: NotificationScheduler,
  planned: ReminderRequest[],
  now: DateTime<true>,
): Promise<void> {
  const dueReminders = (await scheduler.listPending()).filter(
    ({ fireAt }) => !isBefore(now, fireAt) && getDurationMs(fireAt, now) < MAX_DELIVERY_DELAY_MS,
  );
  await reconcileNotifications(scheduler, [...dueReminders, ...planned], now);
}

function hasSucceeded(operation: Promise<void>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

/** Plans alarms and reminders from the stores, and reconciles them with the system. A failed step runs again in the next sync. */
export async function updateNotifications(clients: Clients, now: DateTime<true>): Promise<void> {
  const { notificationScheduler, alarmScheduler } = clients;
  const permission = await notificationScheduler.getPermission();
  const isAlarmAllowed = await alarmScheduler.isAlarmAllowed();

  const previousTimes = usePackingStore.getState().reminderTimesByTripId;
  const sentTimes = Object.fromEntries(Object.entries(previousTimes).filter(([, fireAt]) => !isBefore(now, fireAt)));
  const canRemind =
    permission === "granted" && getSessionToken() !== null && isEntitled(useEntitlementStore.getState(), now);
  const plan = planNotifications({
    alarms: updateStoredAlarms(now),
    trips: canRemind ? getTrips().filter(({ id }) => !sentTimes[id]) : [],
    weatherByAirport: getCachedWeather(clients),
    profile: getProfile(),
    now,
  });

  // Reminders go first, so that those that no longer fit make room for alarms.
  if (await hasSucceeded(reconcileReminders(notificationScheduler, plan.reminders, now))) {
    const reminderTimesByTripId = {
      ...sentTimes,
      ...Object.fromEntries(plan.reminders.map(({ id, fireAt }) => [id, fireAt])),
    };
    if (!shallow(reminderTimesByTripId, previousTimes)) usePackingStore.setState({ reminderTimesByTripId });
  }
  const hasAlarmError = !(await hasSucceeded(reconcileNotifications(alarmScheduler, plan.alarms, now)));

  const status = { permission, isAlarmAllowed, hasAlarmError };
  if (!shallow(status, useNotificationStatus.getState())) useNotificationStatus.setState(status);
}
