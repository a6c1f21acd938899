import type { AlarmScheduler, NotificationScheduler, Scheduler } from "../../src/platform/interfaces";
import { isBefore } from "../../src/time/instant";
import type { DevState, DevStore } from "../devStore";
import { createPermissionStandIn } from "./permission";

function createSchedulerStandIn<Key extends "pendingReminders" | "pendingAlarms">(
  devStore: DevStore,
  key: Key,
): Scheduler<DevState[Key][number]> {
  return {
    listPending: async () => devStore.getState()[key],
    cancel: async (id) => devStore.setState((state) => ({ [key]: state[key].filter((request) => request.id !== id) })),
    async schedule(request) {
      if (devStore.getState().isSchedulingFailing) throw new Error("isSchedulingFailing is true");
      devStore.setState((state) => ({ [key]: [...state[key], request] }));
    },
  };
}

export function createNotificationSchedulerStandIn(devStore: DevStore): NotificationScheduler {
  return {
    ...createSchedulerStandIn(devStore, "pendingReminders"),
    ...createPermissionStandIn(devStore, "notificationPermission"),
    showNow: async (notification) =>
      devStore.setState((state) => ({ deliveredNotifications: [...state.deliveredNotifications, notification] })),

    onOpen(listener) {
      function reportOpenedLink({ openedLink }: DevState): void {
        if (openedLink === null) return;
        devStore.setState({ openedLink: null });
        listener(openedLink);
      }

      reportOpenedLink(devStore.getState());
      return devStore.subscribe(reportOpenedLink);
    },
  };
}

/** A due alarm stays pending until it is cancelled, as a ringing one does. It is answered on the app's own screen. */
export function createAlarmSchedulerStandIn(devStore: DevStore): AlarmScheduler {
  return {
    ...createSchedulerStandIn(devStore, "pendingAlarms"),
    isAlarmAllowed: async () => devStore.getState().isAlarmAllowed,
    openAlarmSettings: async () => devStore.setState({ openedSystemScreen: "alarm settings" }),
    onResponse: () => undefined,
  };
}

/** Delivers each reminder when it is due. */
export function startNotificationDelivery(devStore: DevStore): void {
  setInterval(() => {
    const { pendingReminders, deliveredNotifications } = devStore.getState();
    const dueReminders = pendingReminders.filter(({ fireAt }) => !isBefore(Date.now(), fireAt));
    if (dueReminders.length === 0) return;

    devStore.setState({
      pendingReminders: pendingReminders.filter((reminder) => !dueReminders.includes(reminder)),
      deliveredNotifications: [...deliveredNotifications, ...dueReminders],
    });
  }, 1_000);
}
