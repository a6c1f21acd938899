// notifee's iOS trigger is a wall-clock time with no zone, which rings hours late after a flight west.
// The DATE trigger of expo-notifications is an interval, so it does not depend on the phone's zone.
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import type { AlarmRequest, AlarmResponse, AlarmScheduler } from "../interfaces";
import { getTriggerTimeMs, readStoredRequest } from "./notificationData";
import { subscribeToResponses } from "./notificationResponses";

/** iOS plays a notification's sound for at most 30 seconds. */
const REPEAT_INTERVAL_MS = 30_000;

/** An action reaches a terminated app only if it opens the app. */
const ACTION_OPTIONS = { opensAppToForeground: true };

async function listAlarmNotifications(): Promise<{ identifier: string; request: AlarmRequest }[]> {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  const presented = await Notifications.getPresentedNotificationsAsync();
  return [...scheduled, ...presented.map(({ request }) => request)].flatMap(({ identifier, content }) =>
    readStoredRequest<AlarmRequest>(content.data, "alarm").map((request) => ({ identifier, request })),
  );
}

/** A category fixes its button titles, so each `snoozeLabel` needs its own. Returns the category's identifier. */
async function registerCategory(snoozeLabel: string | null): Promise<string> {
  const identifier = `alarm${snoozeLabel?.replace(/\W/g, "") ?? ""}`;
  const snoozeActions = snoozeLabel
    ? [{ identifier: "snooze", buttonTitle: snoozeLabel, options: ACTION_OPTIONS }]
    : [];
  await Notifications.setNotificationCategoryAsync(identifier, [
    ...snoozeActions,
    { identifier: "dismiss", buttonTitle: "Dismiss", options: ACTION_OPTIONS },
  ]);
  return identifier;
}

function parseAlarmResponse({
  actionIdentifier: action,
  notification,
}: Notifications.NotificationResponse): AlarmResponse | undefined {
  const [request] = readStoredRequest<AlarmRequest>(notification.request.content.data, "alarm");
  return request && (action === "snooze" || action === "dismiss") ? { alarmId: request.id, action } : undefined;
}

export const iosAlarmScheduler: AlarmScheduler = {
  isAlarmAllowed: async () => true,
  openAlarmSettings: () => Linking.openSettings(),

  onResponse(handler) {
    subscribeToResponses(parseAlarmResponse, (response) => void handler(response));
  },

  async listPending() {
    // The real count makes an alarm that has lost a repeat differ from its plan.
    const requestsById = new Map<string, AlarmRequest>();
    for (const { request } of await listAlarmNotifications()) {
      requestsById.set(request.id, {
        ...request,
        notificationCount: (requestsById.get(request.id)?.notificationCount ?? 0) + 1,
      });
    }
    return [...requestsById.values()];
  },

  async schedule(request) {
    const content: Notifications.NotificationContentInput = {
      title: request.title,
      body: request.body,
      sound: "wake_alarm.wav",
      interruptionLevel: "timeSensitive",
      categoryIdentifier: await registerCategory(request.snoozeLabel),
      data: { alarm: JSON.stringify(request) },
    };
    const firstTimeMs = getTriggerTimeMs(request);

    for (let index = 0; index < request.notificationCount; index++) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${request.id}.${index}`,
        content,
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: firstTimeMs + index * REPEAT_INTERVAL_MS,
        },
      });
    }
  },

  async cancel(id) {
    for (const { identifier, request } of await listAlarmNotifications()) {
      if (request.id !== id) continue;
      await Notifications.cancelScheduledNotificationAsync(identifier);
      await Notifications.dismissNotificationAsync(identifier);
    }
  },
};
