import type { ReactElement } from "react";

import { Banner, useDisclosure, type Action } from "../../design-system";
import type { Instant } from "../../time/instant";
import { useFormatter, useProfile } from "../profile/profileStore";
import { useScheduleStore } from "../schedule/scheduleStore";
import { describeAlarmNotice, listAlarmNotices, type AlarmNotice } from "./alarmNotices";
import { AlarmSheet } from "./AlarmSheet";
import { recordNoticeKey, saveAlarm, useAlarms } from "./alarmStore";
import { indexAlarmTargets } from "./alarmTargets";
import { CancelAlarmSheet } from "./CancelAlarmSheet";
import { SetAlarmsCard } from "./SetAlarmsCard";
import { postponeAlarm } from "./updateAlarms";

/** Asks about alarms that a schedule change affects, and lists those that no trip shows. */
export function AlarmNoticeList({ now }: { now: Instant }): ReactElement {
  const { schedule, homeAirports, changes } = useScheduleStore();
  const targetsById = indexAlarmTargets(schedule.trips, homeAirports);
  const notices = listAlarmNotices(useAlarms(), targetsById, changes, now);

  return (
    <>
      {notices.map((notice) => (
        <AlarmNoticeBanner key={notice.alarm.id + notice.key} notice={notice} />
      ))}
      <SetAlarmsCard
        filter={(alarm) => !targetsById.has(alarm.id) && !notices.some((notice) => notice.alarm === alarm)}
      />
    </>
  );
}

function AlarmNoticeBanner({ notice }: { notice: AlarmNotice }): ReactElement {
  const { alarm, key } = notice;
  const formatter = useFormatter();
  const wakeLeadMin = useProfile((profile) => profile.wakeLeadMin);
  const sheet = useDisclosure();
  const acknowledgeNotice = (): void => recordNoticeKey(alarm.id, "acknowledgedNoticeKeys", key);

  function listActions(): Action[] {
    switch (notice.type) {
      case "moved_earlier":
        return [{ label: "Got it", onPress: acknowledgeNotice }];
      case "duty_added":
        return [
          { label: "Set an alarm", onPress: sheet.open },
          { label: "Not needed", onPress: acknowledgeNotice },
        ];
      case "target_removed":
        return [
          { label: "Keep alarm", onPress: acknowledgeNotice },
          { label: "Cancel alarm", onPress: sheet.open },
        ];
      case "report_later": {
        const postponed = postponeAlarm(alarm, notice.reportAt, wakeLeadMin);
        return [
          { label: "Keep alarm", onPress: acknowledgeNotice },
          {
            label: `Move to ${formatter.formatTime(postponed.fireAt, alarm.timeZone)}`,
            onPress: () => saveAlarm(postponed),
          },
        ];
      }
    }
  }

  return (
    <>
      <Banner tone="warning" icon="alarm" {...describeAlarmNotice(notice, formatter)} actions={listActions()} />
      {sheet.isOpen &&
        (notice.type === "duty_added" ? (
          <AlarmSheet target={notice.target} onClose={sheet.close} />
        ) : (
          <CancelAlarmSheet alarm={alarm} onClose={sheet.close} />
        ))}
    </>
  );
}
