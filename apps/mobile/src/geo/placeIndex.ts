import { AIRPORTS, type Airport } from "./airports";
import type { Coordinates } from "./distance";
import { groupByCell, listCellKeys } from "./grid";
import type { SearchKey } from "./matchName";
import { parseTowns, type TownTable } from "./townFormat";

export interface Place extends Coordinates {
  id: string;
  name: string;
  kind: "neighborhood" | "town" | "airport";
}

export interface PlaceRecord {
  place: Place;
  /** 0 for an airport, and for a town or neighborhood of unknown size. */
  population: number;
  airport?: Airport;
  /** Set by the first search that reads the record. */
  searchKey?: SearchKey;
}

const recordsByCellKey = new Map<string, PlaceRecord[]>();
let airportsByCellKey: Map<string, Airport[]> | undefined;

/** Uses coordinates rather than the code, so that a renamed airport with two codes is one place. */
export function getAirportPlaceId({ lat, lon }: Airport): string {
  return `airport:${lat},${lon}`;
}

function loadTownRecords(cellKey: string): PlaceRecord[] {
  const text = (require("../../assets/data/towns.json") as TownTable)[cellKey];
  if (text === undefined) return [];

  return parseTowns(text).map(({ name, lat, lon, population, isNeighborhood }, index) => ({
    place: { id: `town:${cellKey}:${index}`, name, kind: isNeighborhood ? "neighborhood" : "town", lat, lon },
    population,
  }));
}

function createAirportRecords(airports: Airport[]): PlaceRecord[] {
  const airportsByPlaceId = new Map(airports.map((airport) => [getAirportPlaceId(airport), airport]));
  return [...airportsByPlaceId].map(([id, airport]) => ({
    place: { id, name: airport.name, kind: "airport", lat: airport.lat, lon: airport.lon },
    population: 0,
    airport,
  }));
}

function loadCell(cellKey: string): PlaceRecord[] {
  airportsByCellKey ??= groupByCell(AIRPORTS);
  const records = [...createAirportRecords(airportsByCellKey.get(cellKey) ?? []), ...loadTownRecords(cellKey)];
  recordsByCellKey.set(cellKey, records);
  return records;
}

/** Returns the places of every grid cell within `radiusKm` of `center`, so some lie farther than `radiusKm`. */
export function listPlaceRecords(center: Coordinates, radiusKm: number): PlaceRecord[] {
  return listCellKeys(center, radiusKm).flatMap((cellKey) => recordsByCellKey.get(cellKey) ?? loadCell(cellKey));
}
