import type { DateTime } from "luxon";

import { getLastLeg } from "./duties";
import { groupTrips } from "./groupTrips";
import type { Layover, Leg, ParsedLayover, ParsedLeg, ParsedTrip, Schedule } from "./types";
import { getAirport } from "../../geo/airports";
import { DAY_MS, getDurationMs, HOUR_MS, isBefore, toIsoString } from "../../time/instant";

const MAX_RETIME_MS = 12 * HOUR_MS;
const REMOVED_RETENTION_MS = 14 * DAY_MS;

interface MergeOptions {
  homeAirports: string[];
  now: DateTime<true>;
  createId: () => string;
}

interface Removed<Item> {
  item: Item;
  removedAt: string;
}

function isSameLeg(known: Leg, leg: ParsedLeg): boolean {
  if (known.from !== leg.from) return false;
  if (known.eventId === leg.eventId && known.to === leg.to) return true;
  return known.flight === leg.flight && Math.abs(getDurationMs(known.departAt, leg.departAt)) <= MAX_RETIME_MS;
}

function isSameLayover(known: Layover, layover: ParsedLayover): boolean {
  const isSameCity = getAirport(known.airport).cityId === getAirport(layover.airport).cityId;
  return isSameCity && isBefore(known.startAt, layover.endAt) && isBefore(layover.startAt, known.endAt);
}

/** Removes the first match from `candidates` and returns its ID. */
function claimId<Item extends { id: string }>(
  candidates: Item[],
  isMatch: (item: Item) => boolean,
): string | undefined {
  const index = candidates.findIndex(isMatch);
  return index < 0 ? undefined : candidates.splice(index, 1)[0]?.id;
}

function listRemoved<Item>(unclaimedItems: Item[], previous: Removed<Item>[], now: DateTime<true>): Removed<Item>[] {
  return unclaimedItems
    .map((item) => previous.find((removed) => removed.item === item) ?? { item, removedAt: toIsoString(now) })
    .filter(({ removedAt }) => getDurationMs(removedAt, now) <= REMOVED_RETENTION_MS);
}

/** Gives `parsedTrips` the IDs that they had in `previous`. Returns `previous` itself if nothing changed. */
export function mergeSchedule(
  previous: Schedule,
  parsedTrips: ParsedTrip[],
  { homeAirports, now, createId }: MergeOptions,
): Schedule {
  const knownTrips = [...previous.trips, ...previous.removedTrips.map(({ item }) => item)];
  const knownLayovers = [
    ...previous.trips.flatMap((trip) => trip.layovers),
    ...previous.removedLayovers.map(({ item }) => item),
  ];
  const knownLegs = knownTrips.flatMap((trip) => trip.legs);

  const legs = parsedTrips
    .flatMap((trip) => trip.legs)
    .map((leg) => ({ id: claimId(knownLegs, (known) => isSameLeg(known, leg)) ?? createId(), ...leg }));
  const currentTrip = previous.trips.find((trip) => isBefore(now, getLastLeg(trip).arriveAt));
  const droppedFlownLegs =
    currentTrip?.legs.filter((leg) => knownLegs.includes(leg) && isBefore(leg.arriveAt, now)) ?? [];
  const allLegs = [...droppedFlownLegs, ...legs].sort((a, b) => getDurationMs(b.departAt, a.departAt));

  const trips = groupTrips(allLegs, homeAirports).map((trip) => ({
    id:
      claimId(knownTrips, (known) => known.legs.some(({ id }) => trip.legs.some((leg) => leg.id === id))) ?? createId(),
    legs: trip.legs,
    layovers: trip.layovers.map((layover) => ({
      id: claimId(knownLayovers, (known) => isSameLayover(known, layover)) ?? createId(),
      ...layover,
    })),
  }));

  const merged = {
    trips,
    removedTrips: listRemoved(knownTrips, previous.removedTrips, now),
    removedLayovers: listRemoved(knownLayovers, previous.removedLayovers, now),
  };
  return JSON.stringify(merged) === JSON.stringify(previous) ? previous : merged;
}
