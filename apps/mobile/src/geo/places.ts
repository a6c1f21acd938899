import { findAirport } from "./airports";
import { getDistanceKm, type Coordinates } from "./distance";
import { createNameMatcher, createSearchKey, MATCH_RANKS, normalizeName } from "./matchName";
import { getAirportPlaceId, listPlaceRecords, type Place, type PlaceRecord } from "./placeIndex";

export type { Place };

export const SEARCH_RADIUS_KM = 150;
/** Tried in order until one holds enough places, so that a dense city parses few grid cells. */
const NEARBY_RADII_KM = [15, 50, SEARCH_RADIUS_KM];
/** Added to every population, so that distance decides between small places and those of unknown size. */
const BASE_POPULATION = 20_000;
const LARGE_AIRPORT_POPULATION = 500_000;
/** Added to every distance, so that size decides between places in the same city center. */
const BASE_DISTANCE_KM = 10;

function getRelevance({ population, airport }: PlaceRecord, distanceKm: number): number {
  const weight = airport?.isLarge ? LARGE_AIRPORT_POPULATION : population + BASE_POPULATION;
  return Math.sqrt(weight) / (distanceKm + BASE_DISTANCE_KM);
}

/**
 * Finds places within 150 km of `near` by name or airport code, best match first.
 * Among equal matches, larger and nearer places come first.
 */
export function searchPlaces(query: string, near: Coordinates, limit: number): Place[] {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === "") return [];

  const matchName = createNameMatcher(normalizedQuery);
  const airport = findAirport(normalizedQuery.toUpperCase());
  const airportPlaceId = airport && getAirportPlaceId(airport);
  const matches: { place: Place; rank: number; relevance: number }[] = [];

  for (const record of listPlaceRecords(near, SEARCH_RADIUS_KM)) {
    const { place } = record;
    record.searchKey ??= createSearchKey(place.name);
    const rank = place.id === airportPlaceId ? MATCH_RANKS.code : matchName(record.searchKey);
    if (rank === undefined) continue;

    const distanceKm = getDistanceKm(near, place);
    if (distanceKm <= SEARCH_RADIUS_KM) matches.push({ place, rank, relevance: getRelevance(record, distanceKm) });
  }

  return matches
    .sort((a, b) => a.rank - b.rank || b.relevance - a.relevance)
    .slice(0, limit)
    .map(({ place }) => place);
}

/** Returns the `limit` places nearest to `position` and within 150 km of it, by ascending distance. */
export function listNearbyPlaces(position: Coordinates, limit: number): (Place & { distanceKm: number })[] {
  let matches: { place: Place; distanceKm: number }[] = [];

  for (const radiusKm of NEARBY_RADII_KM) {
    matches = listPlaceRecords(position, radiusKm)
      .map(({ place }) => ({ place, distanceKm: getDistanceKm(position, place) }))
      .filter(({ distanceKm }) => distanceKm <= radiusKm);
    if (matches.length >= limit) break;
  }

  return matches
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .slice(0, limit)
    .map(({ place, distanceKm }) => ({ ...place, distanceKm }));
}
