import type { DateTime } from "luxon";
import { z } from "zod";

import { addMillis, isBefore, MINUTE_MS, toMillis, type Instant } from "../../time/instant";
import { airportCodeSchema } from "../schedule/types";

export const MAX_SNOOZE_COUNT = 3;

/** The delay of an alarm that must ring at once. The system rejects a time that is not in the future. */
export const IMMEDIATE_RING_DELAY_MS = 5_000;

/** An unanswered alarm ends this long after the van, or after its last ring if that is later. */
const RING_TIMEOUT_MS = 30 * MINUTE_MS;

export const alarmSchema = z.object({
  /** The ID of its `AlarmTarget`. */
  id: z.string(),
  /** Null for the test alarm. */
  airport: airportCodeSchema.nullable(),
  timeZone: z.string(),
  vanAt: z.iso.datetime(),
  /** The report time that `vanAt` was chosen for. */
  reportAt: z.iso.datetime().nullable(),
  /** Overrides the profile's `wakeLeadMin`. */
  customLeadMin: z.int().nullable(),
  fireAt: z.iso.datetime(),
  snoozeCount: z.int(),
  /** Ringing is derived from `fireAt`, because the app may not be running when it starts. */
  state: z.enum(["scheduled", "snoozed", "done"]),
  /** True once an earlier report has moved the alarm. */
  wasMoved: z.boolean(),
  /** The keys of each `AlarmNotice` that the user has answered. */
  acknowledgedNoticeKeys: z.array(z.string()),
  /** The keys of each `AlarmNotice` that a background sync has sent as a notification. */
  sentNoticeKeys: z.array(z.string()),
});

export type Alarm = z.infer<typeof alarmSchema>;

export function createAlarm(fields: Omit<Alarm, "snoozeCount" | "state" | "wasMoved" | `${string}NoticeKeys`>): Alarm {
  return {
    ...fields,
    snoozeCount: 0,
    state: "scheduled",
    wasMoved: false,
    acknowledgedNoticeKeys: [],
    sentNoticeKeys: [],
  };
}

/** Returns true if the alarm is ringing or will ring. */
export function isAlarmActive(alarm: Alarm, now: Instant): boolean {
  return (
    alarm.state !== "done" && isBefore(now, Math.max(toMillis(alarm.fireAt), toMillis(alarm.vanAt)) + RING_TIMEOUT_MS)
  );
}

export function isAlarmRinging(alarm: Alarm, now: Instant): boolean {
  return isAlarmActive(alarm, now) && !isBefore(now, alarm.fireAt);
}

/** Returns the active alarms, nearest first. */
export function listActiveAlarms(alarms: Alarm[], now: Instant): Alarm[] {
  return alarms.filter((alarm) => isAlarmActive(alarm, now)).sort((a, b) => toMillis(a.fireAt) - toMillis(b.fireAt));
}

/** Returns the alarm rescheduled to `now + snoozeMin`. Throws if no snooze is left. */
export function snoozeAlarm(alarm: Alarm, snoozeMin: number, now: DateTime<true>): Alarm {
  const snoozeCount = alarm.snoozeCount + 1;
  if (snoozeCount > MAX_SNOOZE_COUNT) throw new RangeError(`snoozeCount ${snoozeCount} exceeds ${MAX_SNOOZE_COUNT}`);
  return { ...alarm, state: "snoozed", snoozeCount, fireAt: addMillis(now, snoozeMin * MINUTE_MS) };
}

/** Returns the label of the snooze button when pressed at `pressedAt`, or null if no snooze is left. */
export function formatSnoozeLabel(alarm: Alarm, snoozeMin: number, pressedAt: Instant): string | null {
  const remainingCount = MAX_SNOOZE_COUNT - alarm.snoozeCount;
  if (remainingCount <= 0) return null;

  const isAfterVan = alarm.airport !== null && isBefore(alarm.vanAt, addMillis(pressedAt, snoozeMin * MINUTE_MS));
  return `Snooze ${snoozeMin} min · ${isAfterVan ? "rings after the van" : `${remainingCount} left`}`;
}
