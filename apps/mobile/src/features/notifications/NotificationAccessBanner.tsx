import type { ReactElement } from "react";

import { Banner } from "../../design-system";
import { useServices } from "../../platform/services";
import { useNotificationStatus } from "./notificationStatus";

/** Explains what keeps alarms, reminders and alerts from working, and leads to the fix. */
export function NotificationAccessBanner(): ReactElement | null {
  const { notificationScheduler, alarmScheduler, systemSettings, syncSchedule } = useServices();
  const { permission, isAlarmAllowed, hasAlarmError } = useNotificationStatus();

  if (permission === "undetermined") {
    const action = {
      label: "Turn on notifications",
      onPress: () => void notificationScheduler.requestPermission().then(syncSchedule),
    };
    return (
      <Banner
        tone="primary"
        icon="notifications"
        title="Get your wake-up call"
        message="Alarms, pack reminders and delay alerts need notifications."
        actions={[action]}
      />
    );
  }
  if (permission === "denied") {
    const action = { label: "Open Settings", onPress: () => void systemSettings.openAppSettings() };
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Notifications are off"
        message="Alarms, pack reminders and delay alerts can't be set."
        actions={[action]}
      />
    );
  }
  if (!isAlarmAllowed) {
    const action = { label: "Allow alarms", onPress: () => void alarmScheduler.openAlarmSettings() };
    return (
      <Banner
        tone="warning"
        icon="alarm"
        title="Alarms are off"
        message="A system setting keeps Nightstop from waking you on time."
        actions={[action]}
      />
    );
  }
  if (hasAlarmError) {
    const action = { label: "Try again", onPress: () => void syncSchedule() };
    return (
      <Banner
        tone="error"
        icon="alarm"
        title="This phone refused your alarm"
        message="Use another alarm until this clears."
        actions={[action]}
      />
    );
  }
  return null;
}
