import * as Notifications from "expo-notifications";

import { ALARM_REQUEST } from "../../../test/mockExpoNotifications";
import { iosAlarmScheduler } from "./iosAlarmScheduler";

jest.mock("expo-notifications", () => require("../../../test/mockExpoNotifications").mockExpoNotifications());

const FIRE_TIME_MS = Date.parse(ALARM_REQUEST.fireAt);
const DATA = { alarm: JSON.stringify(ALARM_REQUEST) };
const DISMISS_ACTION = { identifier: "dismiss", buttonTitle: "Dismiss", options: { opensAppToForeground: true } };

it("schedules time-sensitive notifications 30 seconds apart with the bundled sound", async () => {
  const content = {
    title: "Time to get up",
    body: "You leave at 06:30.",
    sound: "wake_alarm.wav",
    interruptionLevel: "timeSensitive",
    categoryIdentifier: "alarmSnooze9min3left",
    data: DATA,
  };

  await iosAlarmScheduler.schedule(ALARM_REQUEST);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [{ identifier: "alarm-1.0", content, trigger: { type: "date", date: FIRE_TIME_MS } }],
    [{ identifier: "alarm-1.1", content, trigger: { type: "date", date: FIRE_TIME_MS + 30_000 } }],
  ]);
});

it("registers Snooze and Dismiss actions that open the app", async () => {
  await iosAlarmScheduler.schedule(ALARM_REQUEST);

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith("alarmSnooze9min3left", [
    { identifier: "snooze", buttonTitle: "Snooze 9 min · 3 left", options: { opensAppToForeground: true } },
    DISMISS_ACTION,
  ]);
});

it("registers only Dismiss when no snooze is left", async () => {
  await iosAlarmScheduler.schedule({ ...ALARM_REQUEST, snoozeLabel: null });

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith("alarm", [DISMISS_ACTION]);
});

it("never passes a past date", async () => {
  const startMs = Date.now();

  await iosAlarmScheduler.schedule({ ...ALARM_REQUEST, fireAt: "2020-01-01T00:00:00Z" });

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger.date).toBeGreaterThan(startMs);
});

it("lists an alarm with the number of notifications that remain", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: "alarm-1.1", content: { data: DATA } },
  ]);

  expect(await iosAlarmScheduler.listPending()).toEqual([{ ...ALARM_REQUEST, notificationCount: 1 }]);
});

it("cancels an alarm's pending and presented notifications and no others", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: "alarm-1.1", content: { data: DATA } },
    { identifier: "trip-1", content: { data: { reminder: "{}" } } },
  ]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: { identifier: "alarm-1.0", content: { data: DATA } } },
  ]);

  await iosAlarmScheduler.cancel("alarm-1");

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["alarm-1.1"], ["alarm-1.0"]]);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("alarm-1.0");
});

it("handles the action that launched the app", () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: "snooze",
    notification: { request: { content: { data: DATA } } },
  });

  iosAlarmScheduler.onResponse(handler);

  expect(handler).toHaveBeenCalledWith({ alarmId: "alarm-1", action: "snooze" });
});
