import { createServices } from "../../src/createServices";
import type { Services } from "../../src/platform/services";
import type { DevState, DevStore } from "../devStore";
import { createStandInAdapters } from "../standIns/createStandInAdapters";
import { startNotificationDelivery } from "../standIns/notifications";
import { startPushDelivery } from "../standIns/push";
import { fillBrowserGaps } from "./fillBrowserGaps";

const DEV_STATE_KEY = "dev.state";

/** The browser preview uses every stand-in, and keeps the simulated phone's state across reloads. */
export function createDevServices(devStore: DevStore): Services {
  fillBrowserGaps();
  devStore.setState(JSON.parse(localStorage.getItem(DEV_STATE_KEY) ?? "{}") as Partial<DevState>);
  devStore.subscribe((state) => localStorage.setItem(DEV_STATE_KEY, JSON.stringify(state)));
  // The end-to-end tests and the browser console control the stand-ins through this global.
  Object.assign(window, { devStore });

  const services = createServices(createStandInAdapters(devStore));
  startNotificationDelivery(devStore);
  startPushDelivery(devStore, services.notificationScheduler);
  return services;
}
