import { readFileSync } from "node:fs";

export interface Airport {
  code: string;
  cityId: string;
  lat: number;
  lon: number;
  timeZone: string;
}

const airports = JSON.parse(readFileSync(new URL("../../data/airports.json", import.meta.url), "utf8")) as Airport[];
const airportsByCode = new Map(airports.map((airport) => [airport.code, airport]));
const cityIds = new Set(airports.map((airport) => airport.cityId));

export function isKnownCity(cityId: string): boolean {
  return cityIds.has(cityId);
}

export function findAirport(code: string): Airport | undefined {
  return airportsByCode.get(code);
}
