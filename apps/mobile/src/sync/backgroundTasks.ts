import { describeAlarmNotice, listAlarmNotices, type AlarmNotice } from "../features/alarms/alarmNotices";
import { applyAlarmResponse, recordNoticeKey, useAlarmStore } from "../features/alarms/alarmStore";
import { indexAlarmTargets } from "../features/alarms/alarmTargets";
import { getProfile } from "../features/profile/profileStore";
import { useScheduleStore } from "../features/schedule/scheduleStore";
import { createFormatter } from "../format/formatter";
import type { AlarmResponse } from "../platform/interfaces";
import type { Services } from "../platform/services";

function listUnsentNotices(): AlarmNotice[] {
  const { schedule, homeAirports, changes } = useScheduleStore.getState();
  const targetsById = indexAlarmTargets(schedule.trips, homeAirports);
  const notices = listAlarmNotices(useAlarmStore.getState().alarms, targetsById, changes, Date.now());
  return notices.filter(({ key, alarm }) => !alarm.sentNoticeKeys.includes(key));
}

/** Runs a whole sync, and notifies the user of each change that affects an alarm. Resolves to whether it could run. */
export async function runBackgroundSync(services: Services): Promise<boolean> {
  if (!(await services.hydrateState())) return false;

  await services.syncSchedule();
  for (const notice of listUnsentNotices()) {
    const { alarm, key } = notice;
    const { title, message } = describeAlarmNotice(notice, createFormatter(getProfile()));
    await services.notificationScheduler.showNow({ id: `${alarm.id} ${key}`, title, body: message, link: "trips" });
    recordNoticeKey(alarm.id, "sentNoticeKeys", key);
  }

  // The system suspends the app when this resolves, so the network steps and their effect on reminders are awaited.
  await services.syncServerData();
  await services.syncNotifications();
  return true;
}

export async function handleAlarmResponse(services: Services, response: AlarmResponse): Promise<void> {
  if (await services.hydrateState()) {
    applyAlarmResponse(response);
    await services.syncNotifications();
  } else if (response.action === "dismiss") {
    await services.alarmScheduler.cancel(response.alarmId);
  }
}
