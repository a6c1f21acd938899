import { formatWeekday } from "../../format/dates";
import type { Formatter } from "../../format/formatter";
import { getAirportCity } from "../../geo/airports";
import { isBefore, type Instant } from "../../time/instant";
import { listActiveAlarms, type Alarm } from "./alarm";
import type { AlarmTarget } from "./alarmTargets";

/** A schedule change that affects an alarm and that the user has not answered. */
export type AlarmNotice = { key: string; alarm: Alarm; title: string; message: string } & (
  { type: "moved_earlier" } | { type: "report_later"; reportAt: string } | { type: "target_removed" }
);

function buildNotice(
  alarm: Alarm,
  target: AlarmTarget | undefined,
  { formatTime }: Formatter,
): AlarmNotice | undefined {
  if (alarm.airport === null) return undefined;
  const cityName = getAirportCity(alarm.airport).name;
  const formatDayAndTime = (instant: string): string =>
    `${formatWeekday(instant, alarm.timeZone)} ${formatTime(instant, alarm.timeZone)}`;
  const fireText = formatDayAndTime(alarm.fireAt);

  if (!target) {
    return {
      type: "target_removed",
      key: `${alarm.id} removed`,
      alarm,
      title: `Keep your ${cityName} alarm?`,
      message: `What it was set for is no longer in your calendar. It still rings ${fireText}.`,
    };
  }
  const { reportAt } = target;
  if (reportAt && alarm.reportAt && isBefore(alarm.reportAt, reportAt)) {
    return {
      type: "report_later",
      key: `${alarm.id} later ${reportAt}`,
      alarm,
      reportAt,
      title: `Report in ${cityName} is later`,
      message: `It's now ${formatDayAndTime(reportAt)}. Your alarm still rings ${fireText}.`,
    };
  }
  if (alarm.wasMoved) {
    return {
      type: "moved_earlier",
      key: `${alarm.id} earlier ${reportAt}`,
      alarm,
      title: `Report in ${cityName} is earlier`,
      message: `Your alarm moved to ${fireText}, for a ${formatTime(alarm.vanAt, alarm.timeZone)} van. Confirm the van time.`,
    };
  }
  return undefined;
}

export function listAlarmNotices(
  alarms: Alarm[],
  targetsById: Map<string, AlarmTarget>,
  formatter: Formatter,
  now: Instant,
): AlarmNotice[] {
  return listActiveAlarms(alarms, now)
    .flatMap((alarm) => buildNotice(alarm, targetsById.get(alarm.id), formatter) ?? [])
    .filter(({ key, alarm }) => key !== alarm.acknowledgedNoticeKey);
}
