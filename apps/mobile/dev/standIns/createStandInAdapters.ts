import type { Adapters } from "../../src/platform/interfaces";
import type { DevStore } from "../devStore";
import { createBillingStandIn } from "./billing";
import { createCalendarReaderStandIn } from "./calendarReader";
import { createIdentityProviderStandIn } from "./identityProvider";
import { createLocationProviderStandIn } from "./locationProvider";
import { createFetchStandIn, createNetworkMonitorStandIn } from "./network";
import { createAlarmSchedulerStandIn, createNotificationSchedulerStandIn } from "./notifications";
import { createPushStandIn } from "./push";
import { createSecureStorageStandIn } from "./secureStorage";
import { TimePickerStandIn } from "./TimePicker";

export function createStandInAdapters(devStore: DevStore): Adapters {
  return {
    config: {
      apiUrl: devStore.getState().apiUrl,
      supportEmail: "support@nightstop.example",
      termsUrl: "https://nightstop.example/terms",
    },
    fetch: createFetchStandIn(devStore),
    calendarReader: createCalendarReaderStandIn(devStore),
    identityProvider: createIdentityProviderStandIn(devStore),
    networkMonitor: createNetworkMonitorStandIn(devStore),
    locationProvider: createLocationProviderStandIn(devStore),
    notificationScheduler: createNotificationSchedulerStandIn(devStore),
    alarmScheduler: createAlarmSchedulerStandIn(devStore),
    push: createPushStandIn(devStore),
    TimePicker: TimePickerStandIn,
    secureStorage: createSecureStorageStandIn(devStore),
    systemSettings: { openAppSettings: async () => devStore.setState({ openedSystemScreen: "app settings" }) },
    createBilling: (api) => createBillingStandIn(devStore, api),
  };
}
