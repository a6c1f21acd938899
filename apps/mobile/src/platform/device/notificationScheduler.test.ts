import * as Notifications from "expo-notifications";

import { createNotificationScheduler } from "./notificationScheduler";

jest.mock("expo-notifications", () => require("../../../test/mockExpoNotifications").mockExpoNotifications());

const REQUEST = {
  id: "trip-1",
  fireAt: "2099-02-08T23:00:00Z",
  title: "Pack",
  body: "Bring: coat.",
  link: "packing/trip-1",
};

it("schedules a reminder with a date trigger", async () => {
  await createNotificationScheduler().schedule(REQUEST);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "trip-1",
    content: {
      title: "Pack",
      body: "Bring: coat.",
      sound: true,
      data: { link: "packing/trip-1", reminder: JSON.stringify(REQUEST) },
    },
    trigger: { type: "date", date: Date.parse(REQUEST.fireAt), channelId: "trip-updates" },
  });
});

it("lists reminders and not alarms", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { content: { data: { reminder: JSON.stringify(REQUEST) } } },
    { content: { data: { alarm: "{}" } } },
  ]);

  expect(await createNotificationScheduler().listPending()).toEqual([REQUEST]);
});

it.each([
  ["its data", { content: { data: { link: "briefing" } }, trigger: null }],
  ["the payload of an iOS push", { content: { data: null }, trigger: { type: "push", payload: { link: "briefing" } } }],
])("reads the link of the notification that launched the app from %s", (_description, request) => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  createNotificationScheduler().onOpen(listener);

  expect(listener).toHaveBeenCalledWith("briefing");
});

it.each([
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
])("reads the permission %j as %s", async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await createNotificationScheduler().getPermission()).toBe(expectedStatus);
});
