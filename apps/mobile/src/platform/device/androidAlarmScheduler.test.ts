import notifee, { AlarmType, AndroidNotificationSetting, EventType, TriggerType } from "@notifee/react-native";
import * as Notifications from "expo-notifications";

import { ALARM_REQUEST } from "../../../test/mockExpoNotifications";
import { androidAlarmScheduler } from "./androidAlarmScheduler";

jest.mock("expo-notifications", () => require("../../../test/mockExpoNotifications").mockExpoNotifications());
jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));

const DATA = { alarm: JSON.stringify(ALARM_REQUEST) };

it("schedules a looping, full-screen alarm clock", async () => {
  await androidAlarmScheduler.schedule(ALARM_REQUEST);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    {
      id: "alarm-1",
      title: "Time to get up",
      body: "You leave at 06:30.",
      data: DATA,
      android: {
        channelId: "wake-alarm",
        category: "alarm",
        importance: 4,
        visibility: 1,
        smallIcon: "notification_icon",
        sound: "wake_alarm",
        loopSound: true,
        lightUpScreen: true,
        ongoing: true,
        autoCancel: false,
        pressAction: { id: "default" },
        fullScreenAction: { id: "default" },
        actions: [
          { title: "Snooze 9 min · 3 left", pressAction: { id: "snooze" } },
          { title: "Dismiss", pressAction: { id: "dismiss" } },
        ],
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse(ALARM_REQUEST.fireAt),
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  );
});

it("creates its channel on the alarm audio stream", async () => {
  await androidAlarmScheduler.schedule(ALARM_REQUEST);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("wake-alarm", {
    name: "Wake alarm",
    importance: Notifications.AndroidImportance.MAX,
    sound: "wake_alarm.wav",
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
});

it("reports missing exact-alarm access", async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm: AndroidNotificationSetting.DISABLED } });

  expect(await androidAlarmScheduler.isAlarmAllowed()).toBe(false);
});

it("lists an alarm that is ringing", async () => {
  notifee.getDisplayedNotifications.mockResolvedValueOnce([{ notification: { data: DATA } }, { notification: {} }]);

  expect(await androidAlarmScheduler.listPending()).toEqual([ALARM_REQUEST]);
});

it("cancels by ID", async () => {
  await androidAlarmScheduler.cancel("alarm-1");

  expect(notifee.cancelNotification.mock.calls).toEqual([["alarm-1"]]);
});

it("handles an action while the app is closed", async () => {
  const handler = jest.fn();
  androidAlarmScheduler.onResponse(handler);
  const [handleEvent] = notifee.onBackgroundEvent.mock.calls[0];

  await handleEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification: { id: "alarm-1" }, pressAction: { id: "dismiss" } },
  });

  expect(handler).toHaveBeenCalledWith({ alarmId: "alarm-1", action: "dismiss" });
});

describe("with its channel blocked", () => {
  beforeEach(() => void notifee.isChannelBlocked.mockResolvedValueOnce(true));

  it("reports that alarms are not allowed", async () => {
    expect(await androidAlarmScheduler.isAlarmAllowed()).toBe(false);
  });

  it("opens the channel's settings", async () => {
    await androidAlarmScheduler.openAlarmSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledWith("wake-alarm");
  });
});
