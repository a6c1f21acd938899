import { replaceEqualDeep } from "@tanstack/react-query";
import type { DateTime } from "luxon";

import { getAirport } from "../../geo/airports";
import { DAY_MS, getDurationMs, toIsoString, toMillis } from "../../time/instant";
import { groupTrips } from "./groupTrips";
import { appendToIndex, matchByOverlap, type KeyedInterval } from "./merging/matchByOverlap";
import { matchLegs } from "./merging/matchLegs";
import { restoreFlownLegs } from "./merging/restoreFlownLegs";
import type { Layover, Leg, ParsedLayover, ParsedTrip, Schedule, Trip } from "./types";

const REMOVED_RETENTION_MS = 14 * DAY_MS;

interface MergeOptions {
  homeAirports: string[];
  now: DateTime<true>;
  createId: () => string;
}

/** An item whose ID can be reused, with the `removedAt` that it is stored with if nothing matches it. */
interface Known<Item> {
  item: Item;
  removedAt: string;
}

/** Returns the current items, followed by those removed in the last 14 days, latest first. */
function listKnown<Item>(currentItems: Item[], removedItems: Known<Item>[], nowMs: number): Known<Item>[] {
  const removedAt = toIsoString(nowMs);
  return [
    ...currentItems.map((item) => ({ item, removedAt })),
    ...removedItems.filter((removed) => getDurationMs(removed.removedAt, nowMs) <= REMOVED_RETENTION_MS),
  ];
}

/** A trip that was joined to another shares its legs with it. The latest version of each leg is returned. */
function listKnownLegs(knownTrips: Known<Trip>[]): Leg[] {
  const legsById = new Map<string, Leg>();
  for (const leg of knownTrips.flatMap(({ item }) => item.legs)) {
    if (!legsById.has(leg.id)) legsById.set(leg.id, leg);
  }
  return [...legsById.values()];
}

/** `endAt` is excluded, so that layovers which only touch do not match. */
function getLayoverInterval({ airport, startAt, endAt }: ParsedLayover): KeyedInterval {
  return { key: getAirport(airport).cityId, startMs: toMillis(startAt), endMs: toMillis(endAt) - 1 };
}

function assignTripAndLayoverIds(
  trips: ParsedTrip<Leg>[],
  knownTrips: Known<Trip>[],
  knownLayovers: Known<Layover>[],
  createId: () => string,
): Trip[] {
  const layoverIds = matchByOverlap(
    knownLayovers.map(({ item }) => item),
    trips.flatMap((trip) => trip.layovers),
    getLayoverInterval,
  );
  // `knownTrips` lists current trips before removed ones, so the lowest index is the best match.
  const knownTripsByLegId = new Map<string, { id: string; index: number }[]>();
  knownTrips.forEach(({ item }, index) => {
    for (const leg of item.legs) appendToIndex(knownTripsByLegId, leg.id, { id: item.id, index });
  });

  const claimedTripIds = new Set<string>();
  return trips.map(({ legs, layovers }) => {
    const candidates = legs.flatMap((leg) => knownTripsByLegId.get(leg.id) ?? []).sort((a, b) => a.index - b.index);
    const id = candidates.find((candidate) => !claimedTripIds.has(candidate.id))?.id ?? createId();
    claimedTripIds.add(id);
    return {
      id,
      legs,
      layovers: layovers.map((layover) => ({ ...layover, id: layoverIds.get(layover) ?? createId() })),
    };
  });
}

function collectIds(items: { id: string }[]): Set<string> {
  return new Set(items.map(({ id }) => id));
}

/** A trip that lost only some of its legs is listed with just those legs, so that they too can regain their IDs. */
function listRemovedTrips(knownTrips: Known<Trip>[], trips: Trip[]): Known<Trip>[] {
  const tripIds = collectIds(trips);
  const legIds = collectIds(trips.flatMap((trip) => trip.legs));

  return knownTrips.flatMap(({ item, removedAt }): Known<Trip>[] => {
    if (!tripIds.has(item.id)) return [{ item, removedAt }];
    const [firstLeg, ...laterLegs] = item.legs.filter(({ id }) => !legIds.has(id));
    return firstLeg ? [{ item: { id: item.id, legs: [firstLeg, ...laterLegs], layovers: [] }, removedAt }] : [];
  });
}

/**
 * Gives `parsedTrips`, which must be sorted by departure, the IDs that they had in `previous`. Returns `previous`
 * itself if nothing changed.
 */
export function mergeSchedule(
  previous: Schedule,
  parsedTrips: ParsedTrip[],
  { homeAirports, now, createId }: MergeOptions,
): Schedule {
  const nowMs = now.toMillis();
  const knownTrips = listKnown(previous.trips, previous.removedTrips, nowMs);
  const previousLayovers = previous.trips.flatMap((trip) => trip.layovers);
  const knownLayovers = listKnown(previousLayovers, previous.removedLayovers, nowMs);

  const parsedLegs = parsedTrips.flatMap((trip) => trip.legs);
  const legIds = matchLegs(listKnownLegs(knownTrips), parsedLegs, nowMs);
  const calendarLegs = parsedLegs.map((leg) => ({ ...leg, id: legIds.get(leg) ?? createId() }));
  const legs = restoreFlownLegs(calendarLegs, previous, homeAirports, nowMs);

  const trips = assignTripAndLayoverIds(groupTrips(legs, homeAirports), knownTrips, knownLayovers, createId);
  const layoverIds = collectIds(trips.flatMap((trip) => trip.layovers));

  // Reuses every part of `previous` that is equal in value, whatever the order of its keys.
  return replaceEqualDeep(previous, {
    trips,
    removedTrips: listRemovedTrips(knownTrips, trips),
    removedLayovers: knownLayovers.filter(({ item }) => !layoverIds.has(item.id)),
  });
}
