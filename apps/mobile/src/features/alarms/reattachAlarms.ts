import { getAirport } from "../../geo/airports";
import { getDurationMs, HOUR_MS, isBefore, type Instant } from "../../time/instant";
import { MAX_LAYOVER_MS } from "../schedule/groupTrips";
import { isAlarmActive, type Alarm } from "./alarm";
import type { AlarmTarget } from "./alarmTargets";

const MAX_REATTACH_DISTANCE_MS = 12 * HOUR_MS;

export function isInSameCity(alarm: Alarm, target: AlarmTarget): boolean {
  return alarm.airport !== null && getAirport(alarm.airport).cityId === getAirport(target.airport).cityId;
}

/** True for a duty that reports near the van, and for a trip that now ends shortly before it. */
function canReplaceTarget({ vanAt }: Alarm, { reportAt, arriveAt = vanAt }: AlarmTarget): boolean {
  if (reportAt) return Math.abs(getDurationMs(vanAt, reportAt)) <= MAX_REATTACH_DISTANCE_MS;
  return isBefore(arriveAt, vanAt) && getDurationMs(arriveAt, vanAt) <= MAX_LAYOVER_MS;
}

/** Moves each alarm to the target that now stands for its morning, when trips are swapped, joined or cut short. */
export function reattachAlarms(alarms: Alarm[], targetsById: Map<string, AlarmTarget>, now: Instant): Alarm[] {
  const freeTargetsById = new Map(targetsById);
  alarms.forEach(({ id }) => freeTargetsById.delete(id));

  return alarms.map((alarm) => {
    const ownTarget = targetsById.get(alarm.id);
    const isPending = isAlarmActive(alarm, now) && isBefore(now, alarm.fireAt);
    if (!isPending || ownTarget?.reportAt === alarm.reportAt) return alarm;

    const candidates = [...freeTargetsById.values()].filter((target) => isInSameCity(alarm, target));
    const sameReportTarget = candidates.find(({ reportAt }) => reportAt !== null && reportAt === alarm.reportAt);
    const target = sameReportTarget ?? ownTarget ?? candidates.find((candidate) => canReplaceTarget(alarm, candidate));
    if (!target || target === ownTarget) return alarm;

    freeTargetsById.delete(target.id);
    return { ...alarm, id: target.id };
  });
}
