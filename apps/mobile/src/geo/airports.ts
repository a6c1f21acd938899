import airportData from "../../assets/data/airports.json";
import type { Coordinates } from "./distance";

export interface City extends Coordinates {
  id: string;
  name: string;
  /** The state code in the US, otherwise the country code. */
  region: string;
  country: string;
}

export interface Airport extends Coordinates {
  /** The IATA code. */
  code: string;
  icaoCode: string;
  name: string;
  cityId: string;
  timeZone: string;
  isLarge: boolean;
}

/** The format of `assets/data/airports.json`. */
export interface AirportTables {
  cities: [id: string, name: string, region: string, country: string, lat: number, lon: number][];
  airports: [
    code: string,
    icaoCode: string,
    name: string,
    cityId: string,
    lat: number,
    lon: number,
    timeZone: string,
    isLarge: boolean,
  ][];
}

const tables = airportData as AirportTables;

export const CITIES: City[] = tables.cities.map(([id, name, region, country, lat, lon]) => ({
  id,
  name,
  region,
  country,
  lat,
  lon,
}));

export const AIRPORTS: Airport[] = tables.airports.map(
  ([code, icaoCode, name, cityId, lat, lon, timeZone, isLarge]) => ({
    code,
    icaoCode,
    name,
    cityId,
    lat,
    lon,
    timeZone,
    isLarge,
  }),
);

const citiesById = new Map(CITIES.map((city) => [city.id, city]));
const airportsByCode = new Map(AIRPORTS.map((airport) => [airport.code, airport]));
const airportsByIcaoCode = new Map(AIRPORTS.map((airport) => [airport.icaoCode, airport]));

/** Looks up an uppercase IATA or ICAO code. */
export function findAirport(code: string): Airport | undefined {
  return code.length === 4 ? airportsByIcaoCode.get(code) : airportsByCode.get(code);
}

/** Looks up a code that has already been validated. Throws if it is unknown. */
export function getAirport(code: string): Airport {
  const airport = findAirport(code);
  if (!airport) throw new RangeError(`Unknown airport code "${code}"`);
  return airport;
}

/** Throws if `cityId` is unknown. */
export function getCity(cityId: string): City {
  const city = citiesById.get(cityId);
  if (!city) throw new RangeError(`Unknown cityId "${cityId}"`);
  return city;
}

export function getAirportCity(code: string): City {
  return getCity(getAirport(code).cityId);
}

export function listCityAirports(cityId: string): Airport[] {
  return AIRPORTS.filter((airport) => airport.cityId === cityId);
}
