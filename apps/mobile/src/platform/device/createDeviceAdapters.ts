import { Linking, Platform } from "react-native";

import { createApiBilling } from "../apiBilling";
import type { Adapters } from "../interfaces";
import { appleIdentityProvider } from "./appleIdentityProvider";
import type { BuildConfig } from "./buildConfig";
import { calendarReader } from "./calendarReader";
import { networkMonitor } from "./networkMonitor";
import { secureStorage } from "./secureStorage";

function createPlatformAdapters({ googleWebClientId }: BuildConfig): Pick<Adapters, "identityProvider"> {
  if (Platform.OS === "ios") return { identityProvider: appleIdentityProvider };

  // These libraries are not linked on iOS, where importing them throws.
  const android = require("./androidAdapters") as typeof import("./androidAdapters");
  return { identityProvider: android.createGoogleIdentityProvider(googleWebClientId) };
}

export function createDeviceAdapters(config: BuildConfig): Adapters {
  return {
    config,
    fetch: (url, init) => fetch(url, init),
    calendarReader,
    networkMonitor,
    secureStorage,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    createBilling: createApiBilling,
    ...createPlatformAdapters(config),
  };
}
