import type { NotificationScheduler, Push } from "../../src/platform/interfaces";
import { createSerialTask } from "../../src/storage/createSerialTask";
import { createRandomId } from "../../src/storage/ids";
import type { DevStore } from "../devStore";
import { callDevRoute } from "./network";

const POLL_INTERVAL_MS = 2_000;

interface RecordedPush {
  title: string;
  message: string;
  data: { link: string };
}

export function createPushStandIn(devStore: DevStore): Push {
  return {
    async register() {
      const pushToken = devStore.getState().pushToken ?? createRandomId();
      devStore.setState({ pushToken });
      return { pushToken, platform: "ios" };
    },
    onMessage: (listener) =>
      devStore.subscribe((state, previous) => state.receivedPushCount > previous.receivedPushCount && listener()),
  };
}

/** Polls the pushes that the dev server has recorded for this phone, and shows each new one as a notification. */
export function startPushDelivery(devStore: DevStore, notificationScheduler: NotificationScheduler): void {
  const deliverPushes = createSerialTask(async () => {
    const { pushToken, networkMode, receivedPushCount } = devStore.getState();
    if (pushToken === null || networkMode === "offline") return;

    const { pushes } = await callDevRoute<{ pushes: RecordedPush[] }>(
      devStore,
      "GET",
      `/pushes?pushToken=${pushToken}`,
    );
    for (const { title, message, data } of pushes.slice(receivedPushCount)) {
      await notificationScheduler.showNow({ id: createRandomId(), title, body: message, link: data.link });
    }
    if (pushes.length !== receivedPushCount) devStore.setState({ receivedPushCount: pushes.length });
  });

  // A failed poll, while the dev server is stopped, is repeated by the next one.
  setInterval(() => void deliverPushes().catch(() => undefined), POLL_INTERVAL_MS);
}
