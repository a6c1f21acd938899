import { readdirSync, statSync } from "node:fs";
import path from "node:path";

import { CITIES, getAirportCity } from "../../geo/airports";
import { projectCoordinates } from "./mercator";
import { loadTileGroups } from "./tiles";

function loadGroupsAt(center, zoom, size = 1) {
  return loadTileGroups({ camera: { ...projectCoordinates(center), zoom }, width: size, height: size });
}

it.each([
  [-1, 0],
  [2.5, 2],
  [4, 4],
  [7, 6],
  [11, 9],
])("draws camera zoom %d from tile zoom %d", (cameraZoom, expectedTileZoom) => {
  expect(loadGroupsAt(getAirportCity("DEN"), cameraZoom)).toMatchObject([{ zoom: expectedTileZoom }]);
});

it("has a city tile at every city center", () => {
  expect(CITIES.filter((city) => loadGroupsAt(city, 11)[0].zoom !== 9)).toEqual([]);
});

it("falls back to the parent tile in the Sahara", () => {
  expect(loadGroupsAt({ lat: 21, lon: -5 }, 10)).toMatchObject([{ zoom: 6, layerPaths: { land: expect.any(String) } }]);
});

it("falls back two levels in northern Greenland", () => {
  expect(loadGroupsAt({ lat: 78, lon: -40 }, 10)).toMatchObject([{ zoom: 4 }]);
});

it("draws fallback tiles beneath city tiles", () => {
  expect(loadGroupsAt(getAirportCity("ASP"), 8, 400).map(({ zoom }) => zoom)).toEqual([6, 9]);
});

it("repeats tiles beyond the date line", () => {
  const [expectedGroup] = loadGroupsAt({ lat: 36, lon: 140 }, 4);

  const [group] = loadGroupsAt({ lat: 36, lon: 140 - 360 }, 4);

  expect(group.layerPaths.land).toContain(expectedGroup.layerPaths.land);
});

it("bundles at most 6 MB of tiles", () => {
  const directory = path.join(__dirname, "../../../assets/data/tiles");

  const sizes = readdirSync(directory).map((fileName) => statSync(path.join(directory, fileName)).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(6_000_000);
});
