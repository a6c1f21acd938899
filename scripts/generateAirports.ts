// Usage: npm run generate:airports -- <modules_directory>. See docs/bundled-data.md.
import { readFileSync, writeFileSync } from "node:fs";

import type { AirportTables } from "../apps/mobile/src/geo/airports";
import { getDistanceKm } from "../apps/mobile/src/geo/distance";
import { readGeoNames, type GeoNamesRecord } from "./readGeoNames";
import { readSourceAirports, type SourceAirport } from "./readSourceAirports";

const APP_OUTPUT_PATH = "apps/mobile/assets/data/airports.json";
const API_OUTPUT_PATH = "services/api/data/airports.json";
const MAX_CITY_RADIUS_KM = 120;

/** The airports of one city. The first names the city's ID. */
type CityAirports = [SourceAirport, ...SourceAirport[]];

function groupAirportsByCity(airports: SourceAirport[]): CityAirports[] {
  const groups: CityAirports[] = [];
  const largestFirst = airports.toSorted(
    (a, b) => Number(b.isLarge) - Number(a.isLarge) || a.code.localeCompare(b.code),
  );

  for (const airport of largestFirst) {
    const group = groups.find(
      ([first]) =>
        first.cityName === airport.cityName &&
        first.country === airport.country &&
        getDistanceKm(first, airport) <= MAX_CITY_RADIUS_KM,
    );
    if (group) group.push(airport);
    else groups.push([airport]);
  }
  return groups;
}

function createCityId({ cityName, code }: SourceAirport): string {
  return `${cityName} ${code}`
    .normalize("NFD")
    .replace(/\p{Mark}/gu, "")
    .toLowerCase()
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .join("-");
}

function findCityCenter(airport: SourceAirport, towns: GeoNamesRecord[]): GeoNamesRecord | undefined {
  return towns.find(
    (town) =>
      town.country === airport.country &&
      (town.name === airport.cityName || town.alternateNames.includes(airport.cityName)) &&
      getDistanceKm(town, airport) <= MAX_CITY_RADIUS_KM,
  );
}

async function generateAirports(modulesDirectory: string): Promise<void> {
  // Stored picks, hotels and chat rooms refer to city IDs, so a city keeps the ID that it was released with.
  const released = JSON.parse(readFileSync(API_OUTPUT_PATH, "utf8")) as { code: string; cityId: string }[];
  const releasedCityIds = new Map(released.map(({ code, cityId }) => [code, cityId]));
  const towns = readGeoNames(modulesDirectory).toSorted((a, b) => b.population - a.population);
  const tables: AirportTables = { cities: [], airports: [] };

  for (const airports of groupAirportsByCity(await readSourceAirports(modulesDirectory))) {
    const [first] = airports;
    const cityId = airports.map(({ code }) => releasedCityIds.get(code)).find(Boolean) ?? createCityId(first);
    const center = findCityCenter(first, towns);
    const { lat, lon } = center ?? first;
    const region = first.country === "US" && center ? center.regionCode : first.country;

    tables.cities.push([cityId, first.cityName, region, first.country, Number(lat.toFixed(3)), Number(lon.toFixed(3))]);
    for (const { code, icaoCode, name, lat, lon, timeZone, isLarge } of airports) {
      tables.airports.push([code, icaoCode, name, cityId, lat, lon, timeZone, isLarge]);
    }
  }

  const apiRows = tables.airports.map(([code, , , cityId, lat, lon, timeZone]) => ({
    code,
    cityId,
    lat,
    lon,
    timeZone,
  }));
  writeFileSync(APP_OUTPUT_PATH, JSON.stringify(tables));
  writeFileSync(API_OUTPUT_PATH, JSON.stringify(apiRows));
  console.log(`Wrote ${tables.airports.length} airports in ${tables.cities.length} cities.`);
}

const modulesDirectory = process.argv[2];
if (!modulesDirectory) throw new Error("Missing argument: modules_directory");
void generateAirports(modulesDirectory);
