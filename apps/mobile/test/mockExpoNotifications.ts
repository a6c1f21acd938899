/** A factory for `jest.mock("expo-notifications")` that keeps the library's own enums. */
export function mockExpoNotifications() {
  const createSubscription = () => ({ remove: jest.fn() });

  return {
    ...jest.requireActual("expo-notifications/build/Notifications.types"),
    ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
    addNotificationReceivedListener: jest.fn(createSubscription),
    addNotificationResponseReceivedListener: jest.fn(createSubscription),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(async () => []),
    scheduleNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}

export const ALARM_REQUEST = {
  id: "alarm-1",
  fireAt: "2099-02-10T12:30:00Z",
  title: "Time to get up",
  body: "You leave at 06:30.",
  snoozeLabel: "Snooze 9 min · 3 left",
  notificationCount: 2,
};
