import { buildPick } from "../../../test/builders";
import { getAirport, getCity } from "../../geo/airports";
import { getDistanceKm } from "../../geo/distance";
import { listLocationsByDistance, searchLocations } from "./locationOptions";

const DENVER = getCity("denver-den");

it("sorts a nearby pick among the bundled places", () => {
  const [nearest] = listLocationsByDistance({ lat: 39.7501, lon: -104.9901 }, DENVER, [buildPick()]);

  expect(nearest).toMatchObject({ title: "Juniper Noodle Bar", location: { lat: 39.75, lon: -104.99 } });
});

it("lists the city's own places for a user in another city", () => {
  const options = listLocationsByDistance(getAirport("ATL"), DENVER, []);

  expect(Math.max(...options.map(({ location }) => getDistanceKm(location, DENVER)))).toBeLessThan(50);
});

it("finds a pick whatever its case and accents", () => {
  expect(searchLocations("CAFE ELAN", DENVER, [buildPick({ name: "Café Élan" })])).toMatchObject([
    { title: "Café Élan" },
  ]);
});
