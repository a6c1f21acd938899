import Constants from "expo-constants";

import { createServices } from "../../src/createServices";
import { createDeviceAdapters } from "../../src/platform/device/createDeviceAdapters";
import type { Services } from "../../src/platform/services";
import { registerBackgroundHandlers } from "../../src/sync/registerBackgroundHandlers";
import type { DevStore } from "../devStore";
import { createStandInAdapters } from "../standIns/createStandInAdapters";
import { startPushDelivery } from "../standIns/push";

/** A development build keeps the phone's own adapters, and finds the API on the computer that serves the bundle. */
export function createDevServices(devStore: DevStore): Services {
  devStore.setState({ apiUrl: `http://${Constants.expoConfig?.hostUri?.split(":")[0]}:3000` });
  const { config, fetch, identityProvider, push, createBilling } = createStandInAdapters(devStore);
  const deviceAdapters = createDeviceAdapters({ ...config, googleWebClientId: "" });

  const services = createServices({ ...deviceAdapters, fetch, identityProvider, push, createBilling });
  registerBackgroundHandlers(services);
  startPushDelivery(devStore, services.notificationScheduler);
  return services;
}
