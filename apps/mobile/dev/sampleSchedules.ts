import type { CalendarEvent } from "../src/platform/interfaces";
import { HOUR_MS, MINUTE_MS, toIsoString } from "../src/time/instant";
import { getLocalEpochDay, resolveLocalTime } from "../src/time/wallClock";
import { buildTripEvents, type LegTemplate } from "./buildTripEvents";

const BASE_TIME_ZONE = "America/New_York";

export const DENVER_TRIP: LegTemplate[] = [
  ["DL1184", "ATL-ORD", 60, 130],
  ["DL2217", "ORD-DEN", 85, 165, "The Larkspur Downtown"],
  ["DL903", "DEN-SFO", 1175, 170],
  ["DL1460", "SFO-SAN", 90, 95],
  ["DL772", "SAN-ATL", 1100, 250],
];

const REROUTED_TRIP: LegTemplate[] = [
  ["DL1184", "ATL-ORD", 60, 130],
  ["DL2217", "ORD-DEN", 115, 165, "The Larkspur Downtown"],
  ["DL618", "DEN-MIA", 1265, 230, "Coral Lantern Hotel"],
  ["DL1377", "MIA-ATL", 1020, 115],
];

const BOSTON_TRIP: LegTemplate[] = [
  ["DL412", "ATL-BOS", 60, 155, "Beacon Tidewater Inn"],
  ["D DL1590", "BOS-MSP", 1010, 195],
  ["DL2044", "MSP-AUS", 75, 165, "Hotel Bluebonnet"],
  ["DL1255", "AUS-ATL", 930, 135],
];

const TOKYO_TRIP: LegTemplate[] = [
  ["DL295", "ATL-HND", 90, 860, "Shiokaze Bay Hotel"],
  ["DL294", "HND-ATL", 3000, 755],
];

const ORLANDO_TURN: LegTemplate[] = [
  ["DL1702", "ATL-MCO", 60, 90],
  ["DL1703", "MCO-ATL", 70, 95],
];

export const SCHEDULE_NAMES = [
  "trip tomorrow",
  "rerouted",
  "before report",
  "in flight",
  "on layover",
  "in Tokyo",
  "just home",
  "empty",
] as const;

type ScheduleName = (typeof SCHEDULE_NAMES)[number];

function getBaseTime(nowMs: number, dayOffset: number, hour: number, minute: number): number {
  return resolveLocalTime(getLocalEpochDay(nowMs, BASE_TIME_ZONE) + dayOffset, hour * 60 + minute, BASE_TIME_ZONE);
}

function buildOtherEvent(title: string, startMs: number): CalendarEvent {
  const [startDate, endDate] = [toIsoString(startMs), toIsoString(startMs + 2 * HOUR_MS)];
  return { id: title, title, notes: null, location: null, startDate, endDate, allDay: false, timeZone: BASE_TIME_ZONE };
}

function buildFirstTripEvents(name: Exclude<ScheduleName, "empty">, nowMs: number): CalendarEvent[] {
  const roundedNowMs = nowMs - (nowMs % (5 * MINUTE_MS));
  switch (name) {
    case "trip tomorrow":
      return buildTripEvents(DENVER_TRIP, getBaseTime(nowMs, 1, 7, 5));
    case "rerouted":
      return buildTripEvents(REROUTED_TRIP, getBaseTime(nowMs, 1, 7, 5));
    case "before report":
      return buildTripEvents(DENVER_TRIP, roundedNowMs + 45 * MINUTE_MS);
    case "in flight":
      return buildTripEvents(DENVER_TRIP, roundedNowMs - 6 * HOUR_MS);
    case "on layover":
      return buildTripEvents(DENVER_TRIP, roundedNowMs - 9 * HOUR_MS);
    case "in Tokyo":
      return buildTripEvents(TOKYO_TRIP, roundedNowMs - 18 * HOUR_MS);
    case "just home":
      return buildTripEvents(DENVER_TRIP, roundedNowMs - 55.5 * HOUR_MS);
  }
}

/** Returns a month of an Atlanta pilot's calendar. `name` says where the first trip stands at `nowMs`. */
export function buildSampleSchedule(name: ScheduleName, nowMs: number): CalendarEvent[] {
  if (name === "empty") return [];

  return [
    ...buildTripEvents(ORLANDO_TURN, getBaseTime(nowMs, -6, 9, 30)),
    ...buildFirstTripEvents(name, nowMs),
    ...buildTripEvents(BOSTON_TRIP, getBaseTime(nowMs, 7, 13, 20)),
    ...buildTripEvents(ORLANDO_TURN, getBaseTime(nowMs, 13, 9, 30)),
    ...buildTripEvents(TOKYO_TRIP, getBaseTime(nowMs, 18, 9, 15)),
    ...buildTripEvents(DENVER_TRIP, getBaseTime(nowMs, 27, 7, 5)),
    buildOtherEvent("SC", getBaseTime(nowMs, 5, 8, 0)),
    buildOtherEvent("Dentist", getBaseTime(nowMs, 11, 10, 0)),
    buildOtherEvent("DL8842 : ATL - QQX", getBaseTime(nowMs, 15, 11, 0)),
  ];
}
