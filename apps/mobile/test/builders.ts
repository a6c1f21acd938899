import { DateTime } from "luxon";

import { createFormatter } from "../src/format/formatter";
import { addMillis, HOUR_MS } from "../src/time/instant";

export const celsiusFormatter = createFormatter({ units: "C", distanceUnit: "km", uses24HourClock: true });

export function parseInstant(instant) {
  return DateTime.fromISO(instant, { zone: "utc" });
}

export function buildLeg(overrides = {}) {
  return {
    id: "leg-1",
    eventId: "event-1",
    flight: "DL100",
    from: "ATL",
    to: "DEN",
    departAt: "2027-02-09T16:00:00Z",
    arriveAt: "2027-02-09T19:25:00Z",
    ...overrides,
  };
}

export function buildLayover(overrides = {}) {
  return {
    id: "layover-1",
    airport: "DEN",
    startAt: "2027-02-09T19:25:00Z",
    endAt: "2027-02-10T15:00:00Z",
    ...overrides,
  };
}

/** ATL–DEN–ATL, with one layover from Tuesday 12:25 to Wednesday 08:00 in Denver. */
export function buildTrip({ id = "trip-1", outbound = {}, inbound = {} } = {}) {
  const first = buildLeg({ id: `${id}-outbound`, ...outbound });
  const second = buildLeg({
    id: `${id}-inbound`,
    eventId: "event-2",
    flight: "DL101",
    from: first.to,
    to: first.from,
    departAt: "2027-02-10T15:00:00Z",
    arriveAt: "2027-02-10T18:00:00Z",
    ...inbound,
  });
  return {
    id,
    legs: [first, second],
    layovers: [
      buildLayover({ id: `${id}-layover`, airport: first.to, startAt: first.arriveAt, endAt: second.departAt }),
    ],
  };
}

export function buildWeatherSample(overrides = {}) {
  return {
    time: "2027-02-09T20:00:00Z",
    tempC: 20,
    feelsC: null,
    precipProb: 0,
    condition: "overcast",
    windKt: 6,
    gustKt: 9,
    visibilityM: 20_000,
    isDay: true,
    ...overrides,
  };
}

/** A forecast of `hourCount` hours from `startAt`. `getSample` overrides the fields of each hour. */
export function buildWeather({
  airport = "DEN",
  startAt = "2027-02-07T00:00:00Z",
  hourCount = 7 * 24,
  getSample = (_time) => ({}),
  ...overrides
} = {}) {
  const hourly = Array.from({ length: hourCount }, (_, index) => addMillis(startAt, index * HOUR_MS)).map((time) =>
    buildWeatherSample({ time, ...getSample(time) }),
  );
  return {
    airport,
    fetchedAt: startAt,
    attribution: { text: "Test weather", url: null },
    current: hourly[0],
    hourly,
    ...overrides,
  };
}
