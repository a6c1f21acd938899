// Usage: npm run generate:towns -- <modules_directory>. See docs/bundled-data.md.
import { writeFileSync } from "node:fs";

import { AIRPORTS, CITIES } from "../apps/mobile/src/geo/airports";
import { getDistanceKm, type Coordinates } from "../apps/mobile/src/geo/distance";
import { groupByCell, listCellKeys } from "../apps/mobile/src/geo/grid";
import { serializeTowns, type Town, type TownTable } from "../apps/mobile/src/geo/townFormat";
import { listDestinations } from "./listDestinations";
import { readGeoNames } from "./readGeoNames";

const OUTPUT_PATH = "apps/mobile/assets/data/towns.json";

/** The GeoNames feature codes of historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = ["PPLH", "PPLCH", "PPLQ", "PPLW"];
const NEIGHBORHOOD_FEATURE_CODE = "PPLX";

const REGION = { radiusKm: 150, minPopulation: 15_000 };
const METRO_AREA = { radiusKm: 30, minPopulation: 2_000 };
const NEAREST_TOWN_COUNT = 5;
const DUPLICATE_RADIUS_KM = 5;

function readTowns(modulesDirectory: string): Town[] {
  return readGeoNames(modulesDirectory)
    .filter(({ featureCode }) => !EXCLUDED_FEATURE_CODES.includes(featureCode))
    .map(({ name, lat, lon, population, featureCode }) => ({
      name,
      // Rounded as in the output, so that a town is stored in the cell of its stored coordinates.
      lat: Number(lat.toFixed(3)),
      lon: Number(lon.toFixed(3)),
      population,
      isNeighborhood: featureCode === NEIGHBORHOOD_FEATURE_CODE,
    }));
}

function listRegionTowns(center: Coordinates, cells: Map<string, Town[]>): { town: Town; distanceKm: number }[] {
  return listCellKeys(center, REGION.radiusKm)
    .flatMap((cellKey) => cells.get(cellKey) ?? [])
    .map((town) => ({ town, distanceKm: getDistanceKm(center, town) }))
    .filter(({ distanceKm }) => distanceKm <= REGION.radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Returns the towns to bundle, by descending population. */
function selectTowns(towns: Town[]): Town[] {
  const cells = groupByCell(towns);
  const selectedTowns = new Set<Town>();

  for (const destination of listDestinations()) {
    for (const { town, distanceKm } of listRegionTowns(destination, cells)) {
      const isInMetroArea = distanceKm <= METRO_AREA.radiusKm;
      const { minPopulation } = isInMetroArea && destination.category !== "other" ? METRO_AREA : REGION;
      if (town.population >= minPopulation || (isInMetroArea && town.isNeighborhood)) {
        selectedTowns.add(town);
      }
    }
  }
  for (const position of [...AIRPORTS, ...CITIES]) {
    for (const { town } of listRegionTowns(position, cells).slice(0, NEAREST_TOWN_COUNT)) selectedTowns.add(town);
  }
  return [...selectedTowns].sort((a, b) => b.population - a.population);
}

/** GeoNames lists some places twice, as a municipality and as its seat. */
function removeDuplicates(towns: Town[]): Town[] {
  return towns.filter(
    (town) =>
      town === towns.find((other) => other.name === town.name && getDistanceKm(other, town) <= DUPLICATE_RADIUS_KM),
  );
}

function generateTowns(modulesDirectory: string): void {
  const table: TownTable = {};
  let townCount = 0;

  for (const [cellKey, cellTowns] of groupByCell(selectTowns(readTowns(modulesDirectory)))) {
    const towns = removeDuplicates(cellTowns);
    table[cellKey] = serializeTowns(towns);
    townCount += towns.length;
  }
  writeFileSync(OUTPUT_PATH, JSON.stringify(table));
  console.log(`Wrote ${townCount} towns in ${Object.keys(table).length} cells.`);
}

const modulesDirectory = process.argv[2];
if (!modulesDirectory) throw new Error("Missing argument: modules_directory");
generateTowns(modulesDirectory);
