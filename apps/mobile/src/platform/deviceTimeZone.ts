import { getCalendars } from "expo-localization";

/** Asks the system each time, because Hermes caches the zone that it started in. */
export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}
