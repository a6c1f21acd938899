import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
} from "@notifee/react-native";
import * as Notifications from "expo-notifications";

import type { AlarmRequest, AlarmScheduler } from "../interfaces";
import { getTriggerTimeMs, readStoredRequest } from "./notificationData";

const CHANNEL_ID = "wake-alarm";

/** notifee cannot set a channel's audio usage, and only the alarm stream sounds in silent mode. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Wake alarm",
    importance: Notifications.AndroidImportance.MAX,
    sound: "wake_alarm.wav",
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
}

export const androidAlarmScheduler: AlarmScheduler = {
  cancel: (id) => notifee.cancelNotification(id),

  async openAlarmSettings() {
    if (await notifee.isChannelBlocked(CHANNEL_ID)) await notifee.openNotificationSettings(CHANNEL_ID);
    else await notifee.openAlarmPermissionSettings();
  },

  async isAlarmAllowed() {
    const { android } = await notifee.getNotificationSettings();
    return android.alarm !== AndroidNotificationSetting.DISABLED && !(await notifee.isChannelBlocked(CHANNEL_ID));
  },

  async listPending() {
    const entries = [...(await notifee.getTriggerNotifications()), ...(await notifee.getDisplayedNotifications())];
    return entries.flatMap(({ notification }) => readStoredRequest<AlarmRequest>(notification.data, "alarm"));
  },

  async schedule(request) {
    const { id, title, body, snoozeLabel } = request;
    const snoozeActions = snoozeLabel ? [{ title: snoozeLabel, pressAction: { id: "snooze" } }] : [];

    await createChannel();
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        data: { alarm: JSON.stringify(request) },
        android: {
          channelId: CHANNEL_ID,
          category: AndroidCategory.ALARM,
          importance: AndroidImportance.HIGH,
          visibility: AndroidVisibility.PUBLIC,
          smallIcon: "notification_icon",
          sound: "wake_alarm",
          loopSound: true,
          lightUpScreen: true,
          ongoing: true,
          autoCancel: false,
          pressAction: { id: "default" },
          fullScreenAction: { id: "default" },
          actions: [...snoozeActions, { title: "Dismiss", pressAction: { id: "dismiss" } }],
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: getTriggerTimeMs(request),
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      },
    );
  },

  onResponse(handler) {
    async function handleEvent({ type, detail }: Event): Promise<void> {
      const alarmId = detail.notification?.id;
      const action = detail.pressAction?.id;
      if (type === EventType.ACTION_PRESS && alarmId && (action === "snooze" || action === "dismiss"))
        await handler({ alarmId, action });
    }

    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent((event) => void handleEvent(event));
  },
};
