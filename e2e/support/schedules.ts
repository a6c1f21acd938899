import { buildTripEvents } from "../../apps/mobile/dev/buildTripEvents";
import { buildSampleSchedule } from "../../apps/mobile/dev/sampleSchedules";
import { getLocalEpochDay, resolveLocalTime } from "../../apps/mobile/src/time/wallClock";

export const NEW_YORK = "America/New_York";
export const DENVER = "America/Denver";

/** Returns the instant of `time` ("06:15") in `timeZone`, `dayOffset` days after today's date in New York. */
export function getLocalTimeMs(dayOffset, time, timeZone) {
  const [hour, minute] = time.split(":").map(Number);
  return resolveLocalTime(getLocalEpochDay(Date.now(), NEW_YORK) + dayOffset, hour * 60 + minute, timeZone);
}

/** Reports in Atlanta tomorrow at 06:00, lands in Denver at 08:15 and leaves the next day at 08:30. */
export function buildOvernightTripEvents(hotelName) {
  const legs = [
    ["DL2217", "ATL-DEN", 60, 195, hotelName],
    ["DL903", "DEN-ATL", (getLocalTimeMs(2, "08:30", DENVER) - getLocalTimeMs(1, "08:15", DENVER)) / 60_000, 170],
  ];
  return buildTripEvents(legs, getLocalTimeMs(1, "06:00", NEW_YORK));
}

export function buildSchedule(name) {
  return buildSampleSchedule(name, Date.now());
}
