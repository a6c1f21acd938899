import { DateTime } from "luxon";
import { z } from "zod";

import { getDeviceTimeZone } from "../../platform/deviceTimeZone";
import type { AlarmResponse } from "../../platform/interfaces";
import { createPersistedStore } from "../../storage/persistedStore";
import { addMillis, type Instant } from "../../time/instant";
import { useCanAlarmsRing } from "../notifications/notificationStatus";
import { getProfile } from "../profile/profileStore";
import {
  alarmSchema,
  createAlarm,
  isAlarmActive,
  isAlarmRinging,
  MAX_SNOOZE_COUNT,
  snoozeAlarm,
  type Alarm,
} from "./alarm";

export const TEST_ALARM_DELAY_SECONDS = 10;

export const useAlarmStore = createPersistedStore({
  name: "alarms",
  version: 1,
  schema: z.object({
    alarms: z.array(alarmSchema),
    /** How long before report the van left on the last stay. */
    vanOffsetsMsByHotelKey: z.record(z.string(), z.number()),
  }),
  initialState: { alarms: [], vanOffsetsMsByHotelKey: {} },
});

export function useAlarms(): Alarm[] {
  return useAlarmStore((state) => state.alarms);
}

/** Returns the target's alarm only if it is going to ring. */
export function useSetAlarm(targetId: string, now: Instant): Alarm | undefined {
  const alarm = useAlarms().find(({ id }) => id === targetId);
  return useCanAlarmsRing() && alarm && isAlarmActive(alarm, now) ? alarm : undefined;
}

export function saveAlarm(alarm: Alarm): void {
  useAlarmStore.setState(({ alarms }) => ({ alarms: [...alarms.filter(({ id }) => id !== alarm.id), alarm] }));
}

export function recordNoticeKey(
  alarmId: string,
  field: "acknowledgedNoticeKeys" | "sentNoticeKeys",
  key: string,
): void {
  const alarm = useAlarmStore.getState().alarms.find(({ id }) => id === alarmId);
  if (alarm) saveAlarm({ ...alarm, [field]: [...alarm[field], key] });
}

export function deleteAlarm(alarmId: string): void {
  useAlarmStore.setState(({ alarms }) => ({ alarms: alarms.filter(({ id }) => id !== alarmId) }));
}

export function saveVanOffset(hotelKey: string, offsetMs: number): void {
  useAlarmStore.setState((state) => ({
    vanOffsetsMsByHotelKey: { ...state.vanOffsetsMsByHotelKey, [hotelKey]: offsetMs },
  }));
}

export function saveTestAlarm(): void {
  const fireAt = addMillis(Date.now(), TEST_ALARM_DELAY_SECONDS * 1000);
  saveAlarm(
    createAlarm({
      id: "test",
      airport: null,
      timeZone: getDeviceTimeZone(),
      vanAt: fireAt,
      reportAt: null,
      customLeadMin: 0,
      fireAt,
    }),
  );
}

/** Ignores a response to an alarm that is not ringing, such as a second tap or a tap on an old notification. */
export function applyAlarmResponse({ alarmId, action }: AlarmResponse): void {
  const now = DateTime.utc();
  const alarm = useAlarmStore.getState().alarms.find(({ id }) => id === alarmId);
  if (!alarm || !isAlarmRinging(alarm, now)) return;

  if (action === "dismiss") saveAlarm({ ...alarm, state: "done" });
  else if (alarm.snoozeCount < MAX_SNOOZE_COUNT) saveAlarm(snoozeAlarm(alarm, getProfile().snoozeMin, now));
}
