import { formatWeekday } from "../../format/dates";
import type { Formatter } from "../../format/formatter";
import { getAirportCity } from "../../geo/airports";
import { getDurationMs, isBefore, type Instant } from "../../time/instant";
import { MAX_LAYOVER_MS } from "../schedule/groupTrips";
import type { ScheduleChange } from "../schedule/scheduleChanges";
import { listActiveAlarms, type Alarm } from "./alarm";
import type { AlarmTarget } from "./alarmTargets";
import { isInSameCity } from "./reattachAlarms";

export const REMOVAL_NOTICE_KEY = "removed";

/** A schedule change that affects an alarm. `key` tells it from the same alarm's earlier notices. */
export type AlarmNotice = { key: string; alarm: Alarm } & (
  | { type: "moved_earlier" | "target_removed" }
  | { type: "report_later"; reportAt: string }
  | { type: "duty_added"; reportAt: string; target: AlarmTarget }
);

function listNotices(
  alarm: Alarm,
  ownTarget: AlarmTarget | undefined,
  addedTargets: AlarmTarget[],
  now: Instant,
): AlarmNotice[] {
  const reportAt = ownTarget?.reportAt;
  const notices: AlarmNotice[] = [];

  for (const target of addedTargets) {
    if (!target.reportAt || !isInSameCity(alarm, target) || !isBefore(now, target.reportAt)) continue;
    const leadMs = getDurationMs(target.reportAt, alarm.vanAt);
    if (leadMs > 0 && leadMs <= MAX_LAYOVER_MS)
      notices.push({ type: "duty_added", key: `added ${target.id}`, alarm, target, reportAt: target.reportAt });
  }

  if (!ownTarget || (alarm.reportAt && !reportAt)) {
    notices.push({ type: "target_removed", key: REMOVAL_NOTICE_KEY, alarm });
  } else if (reportAt && alarm.reportAt && isBefore(alarm.reportAt, reportAt)) {
    notices.push({ type: "report_later", key: `later ${reportAt}`, alarm, reportAt });
  } else if (alarm.wasMoved) {
    notices.push({ type: "moved_earlier", key: `earlier ${reportAt}`, alarm });
  }
  return notices;
}

/** Returns the notices that the user has not answered. */
export function listAlarmNotices(
  alarms: Alarm[],
  targetsById: Map<string, AlarmTarget>,
  changes: ScheduleChange[],
  now: Instant,
): AlarmNotice[] {
  const addedLegIds = new Set(changes.flatMap((change) => (change.type === "leg_added" ? change.leg.id : [])));
  const addedTargets = [...targetsById.values()].filter(
    ({ id, leg }) => leg && addedLegIds.has(leg.id) && !alarms.some((alarm) => alarm.id === id),
  );

  return listActiveAlarms(alarms, now)
    .filter(({ airport }) => airport !== null)
    .flatMap((alarm) => listNotices(alarm, targetsById.get(alarm.id), addedTargets, now))
    .filter(({ key, alarm }) => !alarm.acknowledgedNoticeKeys.includes(key));
}

export function describeAlarmNotice(
  notice: AlarmNotice,
  { formatTime }: Formatter,
): { title: string; message: string } {
  const { airport, timeZone, fireAt, vanAt } = notice.alarm;
  const cityName = airport && getAirportCity(airport).name;
  const formatDayAndTime = (instant: string): string =>
    `${formatWeekday(instant, timeZone)} ${formatTime(instant, timeZone)}`;
  const fireText = formatDayAndTime(fireAt);

  switch (notice.type) {
    case "target_removed":
      return {
        title: `Keep your ${cityName} alarm?`,
        message: `What it was set for is no longer in your calendar. It still rings ${fireText}.`,
      };
    case "report_later":
      return {
        title: `Report in ${cityName} is later`,
        message: `It's now ${formatDayAndTime(notice.reportAt)}. Your alarm still rings ${fireText}.`,
      };
    case "moved_earlier":
      return {
        title: `Report in ${cityName} is earlier`,
        message: `Your alarm moved to ${fireText}, for a ${formatTime(vanAt, timeZone)} van. Confirm the van time.`,
      };
    case "duty_added":
      return {
        title: `New report in ${cityName}`,
        message: `You now also report ${formatDayAndTime(notice.reportAt)}, and no alarm is set for that. Yours rings ${fireText}.`,
      };
  }
}
