import { AIRPORTS, getCity } from "../apps/mobile/src/geo/airports";
import type { Coordinates } from "../apps/mobile/src/geo/distance";

interface Destination extends Coordinates {
  /** Most layovers are at large airports and at smaller US ones, so these get more detail. */
  category: "large" | "domestic" | "other";
}

/** Returns the position of every city center, and of every large or US airport. */
export function listDestinations(): Destination[] {
  return AIRPORTS.flatMap((airport) => {
    const city = getCity(airport.cityId);
    const smallAirportCategory = city.country === "US" ? "domestic" : "other";
    const category = airport.isLarge ? "large" : smallAirportCategory;
    const positions = category === "other" ? [city] : [airport, city];
    return positions.map(({ lat, lon }) => ({ lat, lon, category }));
  });
}
