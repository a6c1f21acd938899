import fc from "fast-check";
import { DateTime } from "luxon";

import { DAY_MS, toIsoString } from "./instant";
import { getLocalMinuteOfDay, resolveLocalTime } from "./wallClock";

it.each([
  ["a repeated time to the earlier instant", "2027-11-07", 90, "America/New_York", "2027-11-07T05:30:00Z"],
  ["a repeated time in the southern hemisphere", "2027-04-04", 150, "Australia/Sydney", "2027-04-03T15:30:00Z"],
  ["a skipped time to one hour later", "2027-03-14", 150, "America/New_York", "2027-03-14T07:30:00Z"],
  ["a time after the change with the new offset", "2027-03-14", 360, "America/New_York", "2027-03-14T10:00:00Z"],
])("resolves %s", (_description, date, minuteOfDay, timeZone, expectedInstant) => {
  expect(toIsoString(resolveLocalTime(Date.parse(date) / DAY_MS, minuteOfDay, timeZone))).toBe(expectedInstant);
});

it("agrees with luxon on the local time of any instant", () => {
  const instants = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
  const timeZones = fc.constantFrom("America/Denver", "Europe/London", "Asia/Kolkata", "Australia/Lord_Howe");

  fc.assert(
    fc.property(instants, timeZones, (epochMs, zone) => {
      const { hour, minute } = DateTime.fromMillis(epochMs, { zone });
      expect(getLocalMinuteOfDay(epochMs, zone)).toBe(hour * 60 + minute);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
