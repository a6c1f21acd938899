import type { DateTime } from "luxon";

import { addMillis, DAY_MS, getDurationMs, isBefore, MINUTE_MS, toIsoString, toMillis } from "../../time/instant";
import { createAlarm, IMMEDIATE_RING_DELAY_MS, isAlarmActive, type Alarm } from "./alarm";
import { REMOVAL_NOTICE_KEY } from "./alarmNotices";
import type { AlarmTarget } from "./alarmTargets";
import { reattachAlarms } from "./reattachAlarms";
import { DEFAULT_VAN_OFFSET_MS } from "./vanTime";

const ALARM_RETENTION_MS = DAY_MS;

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
  const hasLeft = !isAlarmActive(alarm, now) && !isBefore(now, alarm.vanAt);
  if (!leg || !reportAt || hasLeft || !isBefore(now, leg.departAt)) return alarm;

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

/** Makes a second removal of the alarm's target ask and notify again. */
function clearRemovalNotice(alarm: Alarm): Alarm {
  const { acknowledgedNoticeKeys, sentNoticeKeys } = alarm;
  if (![...acknowledgedNoticeKeys, ...sentNoticeKeys].includes(REMOVAL_NOTICE_KEY)) return alarm;

  const omitRemovalKey = (keys: string[]): string[] => keys.filter((key) => key !== REMOVAL_NOTICE_KEY);
  return {
    ...alarm,
    acknowledgedNoticeKeys: omitRemovalKey(acknowledgedNoticeKeys),
    sentNoticeKeys: omitRemovalKey(sentNoticeKeys),
  };
}

/** Applies the schedule and the wake lead. Unchanged alarms keep their identity. */
export function updateAlarms(
  alarms: Alarm[],
  targetsById: Map<string, AlarmTarget>,
  wakeLeadMin: number,
  now: DateTime<true>,
): Alarm[] {
  const recentAlarms = alarms.filter(({ vanAt }) => getDurationMs(vanAt, now) < ALARM_RETENTION_MS);

  return reattachAlarms(recentAlarms, targetsById, now).map((alarm) => {
    const target = targetsById.get(alarm.id);
    const updated = target?.reportAt ? applyEarlierReport(clearRemovalNotice(alarm), target, wakeLeadMin, now) : alarm;
    return applyWakeLead(updated, wakeLeadMin, now);
  });
}

/** Returns the alarm moved by as much as report has moved to the later `reportAt`, with its snoozes restored. */
export function postponeAlarm(alarm: Alarm, reportAt: string, wakeLeadMin: number): Alarm {
  const moved = createAlarm({
    ...alarm,
    reportAt,
    vanAt: addMillis(alarm.vanAt, getDurationMs(alarm.reportAt ?? reportAt, reportAt)),
  });
  const wakeAt = getWakeTime(moved, wakeLeadMin);
  return isBefore(alarm.fireAt, wakeAt) ? { ...moved, fireAt: wakeAt } : moved;
}
