import type { Adapters } from "../../src/platform/interfaces";
import type { DevStore } from "../devStore";
import { createBillingStandIn } from "./billing";
import { createCalendarReaderStandIn } from "./calendarReader";
import { createIdentityProviderStandIn } from "./identityProvider";
import { createFetchStandIn, createNetworkMonitorStandIn } from "./network";
import { createSecureStorageStandIn } from "./secureStorage";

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
    secureStorage: createSecureStorageStandIn(devStore),
    systemSettings: { openAppSettings: async () => devStore.setState({ openedSystemScreen: "app settings" }) },
    createBilling: (api) => createBillingStandIn(devStore, api),
  };
}
