import * as Notifications from "expo-notifications";

import { push } from "./push";

jest.mock("expo-notifications", () => require("../../../test/mockExpoNotifications").mockExpoNotifications());

it("registers the device's own token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: "android", data: "device-token" });

  expect(await push.register()).toEqual({ pushToken: "device-token", platform: "android" });
});

it.each([
  ["push", 1],
  ["date", 0],
])("reports a notification with a %s trigger %i times", (type, expectedCallCount) => {
  const listener = jest.fn();
  push.onMessage(listener);

  Notifications.addNotificationReceivedListener.mock.calls[0][0]({ request: { trigger: { type } } });

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});
