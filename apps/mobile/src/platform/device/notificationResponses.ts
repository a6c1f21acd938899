import * as Notifications from "expo-notifications";

import type { Unsubscribe } from "../interfaces";

/** Calls `listener` for each response that `parseResponse` recognizes, starting with the one that launched the app. */
export function subscribeToResponses<Value>(
  parseResponse: (response: Notifications.NotificationResponse) => Value | undefined,
  listener: (value: Value) => void,
): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const value = response ? parseResponse(response) : undefined;
    if (value === undefined) return;
    Notifications.clearLastNotificationResponse();
    listener(value);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
