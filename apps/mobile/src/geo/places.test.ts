import { AIRPORTS, getAirport, getAirportCity } from "./airports";
import { getDistanceKm } from "./distance";
import { listNearbyPlaces, searchPlaces } from "./places";

const DENVER = getAirportCity("DEN");

describe("searchPlaces", () => {
  it("finds the nearby town among those that share a name", () => {
    const [glendale] = searchPlaces("glendale", DENVER, 5);

    expect(getDistanceKm(DENVER, glendale)).toBeLessThan(10);
  });

  it("finds a neighborhood", () => {
    expect(searchPlaces("harlem", getAirportCity("JFK"), 1)).toMatchObject([{ name: "Harlem", kind: "neighborhood" }]);
  });

  it("finds an accented name from plain letters", () => {
    expect(searchPlaces("CRETEIL", getAirportCity("CDG"), 1)).toMatchObject([{ name: "Créteil" }]);
  });

  it.each(["den", "KDEN"])("ranks the airport first for the code %s", (code) => {
    expect(searchPlaces(code, DENVER, 1)).toMatchObject([{ name: "Denver International Airport", kind: "airport" }]);
  });

  it.each(["PBI", "DJT"])("finds a renamed airport by the code %s", (code) => {
    expect(searchPlaces(code, getAirportCity("PBI"), 1)).toMatchObject([{ name: getAirport("PBI").name }]);
  });

  it("ranks the larger place first among equal matches", () => {
    expect(searchPlaces("bro", getAirportCity("JFK"), 1)).toMatchObject([{ name: "Brooklyn" }]);
  });

  it.each(["Pueblo", "ATL"])("omits %s, which is more than 150 km away", (query) => {
    expect(searchPlaces(query, DENVER, 5)).toEqual([]);
  });

  it("returns at most `limit` places", () => {
    expect(searchPlaces("c", DENVER, 3)).toHaveLength(3);
  });

  it("returns nothing for a blank query", () => {
    expect(searchPlaces(" ", DENVER, 5)).toEqual([]);
  });
});

describe("listNearbyPlaces", () => {
  it("lists places by ascending distance", () => {
    const distancesKm = listNearbyPlaces(DENVER, 30).map((place) => getDistanceKm(DENVER, place));

    expect(distancesKm).toEqual([...distancesKm].sort((a, b) => a - b));
  });

  it("gives the distance from the position", () => {
    const airport = getAirport("DEN");

    const [nearest] = listNearbyPlaces({ lat: airport.lat + 0.01, lon: airport.lon }, 1);

    expect(nearest).toMatchObject({ name: airport.name, distanceKm: expect.closeTo(1.11) });
  });

  it("widens the radius until it has `limit` places", () => {
    expect(listNearbyPlaces(getAirportCity("BZN"), 8)).toHaveLength(8);
  });

  it("finds places across the date line", () => {
    const places = listNearbyPlaces({ lat: -16.7, lon: 179.99 }, 1);

    expect(places).toMatchObject([{ name: getAirport("TVU").name }]);
  });

  it("lists an airport with two codes once", () => {
    const airport = getAirport("PBI");

    expect(listNearbyPlaces(airport, 5).filter(({ name }) => name === airport.name)).toHaveLength(1);
  });

  it("finds a place near every bundled airport", () => {
    const isolatedAirports = AIRPORTS.filter(
      ({ lat, lon }) => listNearbyPlaces({ lat: lat + 0.3, lon }, 1).length === 0,
    );

    expect(isolatedAirports).toEqual([]);
  });

  it("is empty in the middle of an ocean", () => {
    expect(listNearbyPlaces({ lat: -48, lon: -123 }, 5)).toEqual([]);
  });
});
