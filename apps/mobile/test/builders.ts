import { DateTime } from "luxon";

import { createAlarm } from "../src/features/alarms/alarm";
import { createFormatter } from "../src/format/formatter";
import { addMillis, HOUR_MS } from "../src/time/instant";

export const CREW_ID = "crew_testpilot1";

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

function buildWeatherSample(overrides = {}) {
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

/** Wakes at 05:15 in Denver for a 06:15 van and the estimated 07:00 report of `buildTrip`. */
export function buildAlarm(overrides = {}) {
  const times = { fireAt: "2027-02-10T12:15:00Z", vanAt: "2027-02-10T13:15:00Z", reportAt: "2027-02-10T14:00:00Z" };
  return {
    ...createAlarm({ id: "trip-1-layover", airport: "DEN", timeZone: "America/Denver", customLeadMin: null, ...times }),
    ...overrides,
  };
}

export function buildPick(overrides = {}) {
  return {
    id: "pick-1",
    crewId: "crew_otherpilot",
    city: "denver-den",
    category: "eat",
    name: "Juniper Noodle Bar",
    note: "Open until midnight.",
    area: "Downtown",
    lat: 39.75,
    lon: -104.99,
    createdAt: "2027-02-06T12:00:00Z",
    ...overrides,
  };
}

export function buildVan(overrides = {}) {
  return {
    id: "van-1",
    hotelId: "hotel-1",
    hotelName: "Larkspur Downtown",
    airline: "AA",
    role: "pilot",
    text: "Level 5, island 3.",
    updatedAt: "2027-01-20T12:00:00Z",
    isOwn: false,
    ...overrides,
  };
}

export function buildMessage(overrides = {}) {
  return {
    id: "message-1",
    roomId: "denver-den_20270209",
    crewId: "crew_otherpilot",
    text: "Noodles at six?",
    createdAt: "2027-02-08T13:31:00Z",
    ...overrides,
  };
}
