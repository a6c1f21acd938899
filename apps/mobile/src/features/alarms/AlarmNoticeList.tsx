import type { ReactElement } from "react";

import { Banner, useDisclosure, type Action } from "../../design-system";
import { addMillis, getDurationMs, type Instant } from "../../time/instant";
import { useFormatter } from "../profile/profileStore";
import { useHomeAirports, useTrips } from "../schedule/scheduleStore";
import { listAlarmNotices, type AlarmNotice } from "./alarmNotices";
import { saveAlarm, useAlarms } from "./alarmStore";
import { indexAlarmTargets } from "./alarmTargets";
import { CancelAlarmSheet } from "./CancelAlarmSheet";
import { SetAlarmsCard } from "./SetAlarmsCard";

/** Asks about alarms that the schedule has changed under, and lists those that no trip shows. */
export function AlarmNoticeList({ now }: { now: Instant }): ReactElement {
  const targetsById = indexAlarmTargets(useTrips(), useHomeAirports());
  const notices = listAlarmNotices(useAlarms(), targetsById, useFormatter(), now);

  return (
    <>
      {notices.map((notice) => (
        <AlarmNoticeBanner key={notice.key} notice={notice} />
      ))}
      <SetAlarmsCard
        filter={(alarm) => !targetsById.has(alarm.id) && !notices.some((notice) => notice.alarm === alarm)}
      />
    </>
  );
}

function AlarmNoticeBanner({ notice }: { notice: AlarmNotice }): ReactElement {
  const { alarm, key, title, message } = notice;
  const { formatTime } = useFormatter();
  const cancelSheet = useDisclosure();

  const actions: Action[] = [
    {
      label: notice.type === "moved_earlier" ? "Got it" : "Keep alarm",
      onPress: () => saveAlarm({ ...alarm, wasMoved: false, acknowledgedNoticeKey: key }),
    },
  ];
  if (notice.type === "target_removed") actions.push({ label: "Cancel alarm", onPress: cancelSheet.open });
  if (notice.type === "report_later" && alarm.reportAt) {
    const delayMs = getDurationMs(alarm.reportAt, notice.reportAt);
    const moved = {
      ...alarm,
      reportAt: notice.reportAt,
      vanAt: addMillis(alarm.vanAt, delayMs),
      fireAt: addMillis(alarm.fireAt, delayMs),
      wasMoved: false,
      acknowledgedNoticeKey: null,
    };
    actions.push({ label: `Move to ${formatTime(moved.fireAt, alarm.timeZone)}`, onPress: () => saveAlarm(moved) });
  }

  return (
    <>
      <Banner tone="warning" icon="alarm" title={title} message={message} actions={actions} />
      {cancelSheet.isOpen && <CancelAlarmSheet alarm={alarm} onClose={cancelSheet.close} />}
    </>
  );
}
