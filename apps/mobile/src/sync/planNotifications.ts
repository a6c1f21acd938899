import type { DateTime } from "luxon";

import { formatSnoozeLabel, listActiveAlarms, type Alarm } from "../features/alarms/alarm";
import { buildPackReminder } from "../features/packing/buildPackReminder";
import type { Profile } from "../features/profile/profileStore";
import { getReportTime } from "../features/schedule/duties";
import type { Trip } from "../features/schedule/types";
import { getLayoverForecast } from "../features/weather/layoverForecast";
import type { WeatherByAirport } from "../features/weather/samples";
import { createFormatter } from "../format/formatter";
import { getAirportCity } from "../geo/airports";
import type { AlarmRequest, ReminderRequest } from "../platform/interfaces";
import { addMillis, HOUR_MS, isBefore } from "../time/instant";

/** iOS keeps at most 64 pending notifications per app. */
const MAX_PENDING_COUNT = 64;
/** The nearest alarms repeat. Each later one holds a single notification until a sync finds it among the nearest. */
const REPEATING_ALARM_COUNT = 3;
const NOTIFICATIONS_PER_REPEATING_ALARM = 8;
const MAX_ALARM_COUNT = MAX_PENDING_COUNT - REPEATING_ALARM_COUNT * (NOTIFICATIONS_PER_REPEATING_ALARM - 1);

interface PlanInput {
  alarms: Alarm[];
  /** The trips whose reminder has not been sent, in order. */
  trips: Trip[];
  weatherByAirport: WeatherByAirport;
  profile: Pick<
    Profile,
    "units" | "distanceUnit" | "uses24HourClock" | "packLeadHours" | "snoozeMin" | "customPackingItems"
  >;
  now: DateTime<true>;
}

function planAlarms({ alarms, profile, now }: PlanInput): AlarmRequest[] {
  const { formatTime } = createFormatter(profile);

  return listActiveAlarms(alarms, now)
    .slice(0, MAX_ALARM_COUNT)
    .map((alarm, index) => ({
      id: alarm.id,
      fireAt: alarm.fireAt,
      title: alarm.airport ? "Time to get up" : "Test alarm",
      body: alarm.airport
        ? `You leave at ${formatTime(alarm.vanAt, alarm.timeZone)}, ${getAirportCity(alarm.airport).name} time.`
        : "This is how Nightstop wakes you.",
      snoozeLabel: formatSnoozeLabel(alarm, profile.snoozeMin, alarm.fireAt),
      notificationCount: index < REPEATING_ALARM_COUNT ? NOTIFICATIONS_PER_REPEATING_ALARM : 1,
    }));
}

function planReminders({ trips, weatherByAirport, profile, now }: PlanInput, maxCount: number): ReminderRequest[] {
  return trips
    .map((trip) => ({ trip, fireAt: addMillis(getReportTime(trip.legs[0]), -profile.packLeadHours * HOUR_MS) }))
    .filter(({ fireAt }) => isBefore(now, fireAt))
    .slice(0, maxCount)
    .map(({ trip, fireAt }) => {
      const forecasts = trip.layovers.map((layover) => getLayoverForecast(layover, weatherByAirport, now));
      return { ...buildPackReminder(trip, forecasts, profile.customPackingItems, createFormatter(profile)), fireAt };
    });
}

/** Returns what the system should hold: alarms first, then as many of the nearest reminders as fit. */
export function planNotifications(input: PlanInput): { alarms: AlarmRequest[]; reminders: ReminderRequest[] } {
  const alarms = planAlarms(input);
  const alarmNotificationCount = alarms.reduce((total, alarm) => total + alarm.notificationCount, 0);
  return { alarms, reminders: planReminders(input, MAX_PENDING_COUNT - alarmNotificationCount) };
}
