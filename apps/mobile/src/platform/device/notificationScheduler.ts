import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationScheduler, PermissionStatus, ReminderRequest } from "../interfaces";
import { getTriggerTimeMs, readStoredRequest } from "./notificationData";
import { subscribeToResponses } from "./notificationResponses";

/** Also the `defaultChannel` for pushes in app.config.ts. */
const CHANNEL_ID = "trip-updates";

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders and delay alerts",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 and later report "denied" before the first prompt, and only `canAskAgain` tells the two apart. */
function toPermissionStatus({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  return canAskAgain && !granted ? "undetermined" : status;
}

function parseLink({ notification: { request } }: Notifications.NotificationResponse): string | undefined {
  // On iOS, the custom keys of a push are in the trigger's payload and not in `content.data`.
  const pushPayload = request.trigger && "payload" in request.trigger ? request.trigger.payload : undefined;
  const link = request.content.data?.link ?? pushPayload?.link;
  return typeof link === "string" ? link : undefined;
}

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, notifications are dropped while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    onOpen: (listener) => subscribeToResponses(parseLink, listener),

    async requestPermission() {
      // Android shows the prompt only after a channel exists.
      await createChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },

    async listPending() {
      const notifications = await Notifications.getAllScheduledNotificationsAsync();
      return notifications.flatMap(({ content }) => readStoredRequest<ReminderRequest>(content.data, "reminder"));
    },

    async schedule(request) {
      const { id, title, body, link } = request;
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { link, reminder: JSON.stringify(request) } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: getTriggerTimeMs(request),
          channelId: CHANNEL_ID,
        },
      });
    },

    async showNow({ id, title, body, link }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { link } },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
