import { geoDistance } from "d3-geo";

const EARTH_RADIUS_KM = 6371;

export interface Coordinates {
  lat: number;
  lon: number;
}

export function getDistanceKm(origin: Coordinates, destination: Coordinates): number {
  return geoDistance([origin.lon, origin.lat], [destination.lon, destination.lat]) * EARTH_RADIUS_KM;
}
