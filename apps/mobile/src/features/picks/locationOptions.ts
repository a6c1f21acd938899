import { normalizeText } from "../../format/text";
import type { City } from "../../geo/airports";
import { getDistanceKm, type Coordinates } from "../../geo/distance";
import { listNearbyPlaces, SEARCH_RADIUS_KM, searchPlaces, type Place } from "../../geo/places";
import type { SharedPick } from "./picksQuery";

const MAX_OPTION_COUNT = 20;
/** Many picks share one area, and would otherwise fill the list. */
const MAX_NEARBY_PICK_COUNT = 8;

const KIND_LABELS: Record<Place["kind"], string> = { neighborhood: "Neighborhood", town: "Area", airport: "Airport" };

export interface LocationOption {
  id: string;
  title: string;
  subtitle: string;
  location: Coordinates & { area: string };
  distanceKm?: number;
}

function buildPlaceOption({ id, name, kind, lat, lon }: Place): LocationOption {
  return { id, title: name, subtitle: KIND_LABELS[kind], location: { area: name, lat, lon } };
}

function buildPickOption({ id, name, area, lat, lon }: SharedPick): LocationOption {
  return { id, title: name, subtitle: `Crew pick · ${area}`, location: { area, lat, lon } };
}

export function searchLocations(query: string, city: City, picks: SharedPick[]): LocationOption[] {
  const normalizedQuery = normalizeText(query);
  const matchingPicks = picks.filter(({ name, area }) => normalizeText(`${name} ${area}`).includes(normalizedQuery));
  return [
    ...searchPlaces(query, city, MAX_OPTION_COUNT).map(buildPlaceOption),
    ...matchingPicks.slice(0, MAX_OPTION_COUNT).map(buildPickOption),
  ];
}

/**
 * Returns bundled places and `picks`, nearest to `position` first. Outside the city it lists the city's own places,
 * so that a pick is never located where its author happens to be.
 */
export function listLocationsByDistance(position: Coordinates, city: City, picks: SharedPick[]): LocationOption[] {
  const origin = getDistanceKm(position, city) <= SEARCH_RADIUS_KM ? position : city;

  function listNearest(options: LocationOption[], maxCount: number): LocationOption[] {
    return options
      .map((option) => ({ ...option, distanceKm: getDistanceKm(position, option.location) }))
      .sort((a, b) => a.distanceKm - b.distanceKm)
      .slice(0, maxCount);
  }

  const nearestPicks = listNearest(picks.map(buildPickOption), MAX_NEARBY_PICK_COUNT);
  return listNearest(
    [...listNearbyPlaces(origin, MAX_OPTION_COUNT).map(buildPlaceOption), ...nearestPicks],
    MAX_OPTION_COUNT,
  );
}
