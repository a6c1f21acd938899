import type { DateTime } from "luxon";

import { getAirport } from "../../geo/airports";
import {
  addMillis,
  DAY_MS,
  getDurationMs,
  HOUR_MS,
  isBefore,
  MINUTE_MS,
  toIsoString,
  toMillis,
} from "../../time/instant";
import { IMMEDIATE_RING_DELAY_MS, isAlarmActive, type Alarm } from "./alarm";
import type { AlarmTarget } from "./alarmTargets";
import { DEFAULT_VAN_OFFSET_MS } from "./vanTime";

const ALARM_RETENTION_MS = DAY_MS;
const MAX_REATTACH_DISTANCE_MS = 12 * HOUR_MS;

/** Finds the target that replaced the alarm's own, as when a trip is swapped or a reroute gains its next leg. */
function findReplacementTarget(alarm: Alarm, candidates: AlarmTarget[]): AlarmTarget | undefined {
  const cityId = alarm.airport && getAirport(alarm.airport).cityId;
  return candidates.find(
    ({ airport, reportAt }) =>
      getAirport(airport).cityId === cityId &&
      reportAt &&
      Math.abs(getDurationMs(alarm.vanAt, reportAt)) <= MAX_REATTACH_DISTANCE_MS,
  );
}

/** Returns how much earlier the van must be for `reportAt`, or a value of zero or less. */
function getRequiredAdvanceMs(alarm: Alarm, reportAt: string): number {
  if (alarm.reportAt) return getDurationMs(reportAt, alarm.reportAt);
  // The alarm was set before any report was known, so it moves only if its van would miss the report.
  return isBefore(alarm.vanAt, reportAt) ? 0 : getDurationMs(reportAt, alarm.vanAt) + DEFAULT_VAN_OFFSET_MS;
}

function getWakeTime({ vanAt, customLeadMin }: Alarm, wakeLeadMin: number): string {
  return addMillis(vanAt, -(customLeadMin ?? wakeLeadMin) * MINUTE_MS);
}

function applyEarlierReport(
  alarm: Alarm,
  { leg, reportAt }: AlarmTarget,
  wakeLeadMin: number,
  now: DateTime<true>,
): Alarm {
  if (!leg || !reportAt || !isBefore(now, leg.departAt)) return alarm;

  const advanceMs = getRequiredAdvanceMs(alarm, reportAt);
  if (advanceMs <= 0) return alarm.reportAt ? alarm : { ...alarm, reportAt };

  const moved: Alarm = {
    ...alarm,
    reportAt,
    vanAt: addMillis(alarm.vanAt, -advanceMs),
    state: "scheduled",
    snoozeCount: 0,
    wasMoved: true,
  };
  return {
    ...moved,
    fireAt: toIsoString(Math.max(toMillis(getWakeTime(moved, wakeLeadMin)), toMillis(now) + IMMEDIATE_RING_DELAY_MS)),
  };
}

/** A lead that would put the alarm in the past leaves it where it is. */
function applyWakeLead(alarm: Alarm, wakeLeadMin: number, now: DateTime<true>): Alarm {
  const fireAt = getWakeTime(alarm, wakeLeadMin);
  const isMovable = alarm.state === "scheduled" && isBefore(now, alarm.fireAt) && isBefore(now, fireAt);
  return isMovable && fireAt !== alarm.fireAt ? { ...alarm, fireAt } : alarm;
}

/** Applies the schedule and the wake lead. The schedule never cancels or delays an alarm. Unchanged alarms keep their identity. */
export function updateAlarms(
  alarms: Alarm[],
  targetsById: Map<string, AlarmTarget>,
  wakeLeadMin: number,
  now: DateTime<true>,
): Alarm[] {
  const freeTargetsById = new Map(targetsById);
  alarms.forEach(({ id }) => freeTargetsById.delete(id));

  function reattachAlarm(alarm: Alarm): Alarm {
    if (targetsById.has(alarm.id) || !isAlarmActive(alarm, now) || !isBefore(now, alarm.fireAt)) return alarm;
    const replacement = findReplacementTarget(alarm, [...freeTargetsById.values()]);
    if (!replacement) return alarm;
    freeTargetsById.delete(replacement.id);
    return { ...alarm, id: replacement.id };
  }

  return alarms
    .filter(({ vanAt }) => getDurationMs(vanAt, now) < ALARM_RETENTION_MS)
    .map(reattachAlarm)
    .map((alarm) => {
      const target = targetsById.get(alarm.id);
      return applyWakeLead(target ? applyEarlierReport(alarm, target, wakeLeadMin, now) : alarm, wakeLeadMin, now);
    });
}
