import { Linking, Platform } from "react-native";

import { createApiBilling } from "../apiBilling";
import type { Adapters } from "../interfaces";
import { appleIdentityProvider } from "./appleIdentityProvider";
import type { BuildConfig } from "./buildConfig";
import { calendarReader } from "./calendarReader";
import { iosAlarmScheduler } from "./iosAlarmScheduler";
import { locationProvider } from "./locationProvider";
import { networkMonitor } from "./networkMonitor";
import { createNotificationScheduler } from "./notificationScheduler";
import { push } from "./push";
import { secureStorage } from "./secureStorage";
import { AndroidTimePicker, IosTimePicker } from "./timePickers";

function createPlatformAdapters({
  googleWebClientId,
}: BuildConfig): Pick<Adapters, "identityProvider" | "alarmScheduler" | "TimePicker"> {
  if (Platform.OS === "ios")
    return { identityProvider: appleIdentityProvider, alarmScheduler: iosAlarmScheduler, TimePicker: IosTimePicker };

  // These libraries are not linked on iOS, where importing them throws.
  const android = require("./androidAdapters") as typeof import("./androidAdapters");
  return {
    identityProvider: android.createGoogleIdentityProvider(googleWebClientId),
    alarmScheduler: android.androidAlarmScheduler,
    TimePicker: AndroidTimePicker,
  };
}

export function createDeviceAdapters(config: BuildConfig): Adapters {
  return {
    config,
    fetch: (url, init) => fetch(url, init),
    calendarReader,
    locationProvider,
    networkMonitor,
    notificationScheduler: createNotificationScheduler(),
    push,
    secureStorage,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    createBilling: createApiBilling,
    ...createPlatformAdapters(config),
  };
}
