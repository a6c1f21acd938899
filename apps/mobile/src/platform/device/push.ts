import { addNotificationReceivedListener, getDevicePushTokenAsync } from "expo-notifications";

import type { Push } from "../interfaces";
import { withTimeout } from "./withTimeout";

/** Without a network, iOS never answers the token request. */
const TOKEN_TIMEOUT_MS = 10_000;

export const push: Push = {
  async register() {
    const { type, data } = await withTimeout(getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
    return { pushToken: String(data), platform: type === "ios" ? "ios" : "android" };
  },

  onMessage(listener) {
    const subscription = addNotificationReceivedListener(({ request: { trigger } }) => {
      if (trigger && "type" in trigger && trigger.type === "push") listener();
    });
    return () => subscription.remove();
  },
};
