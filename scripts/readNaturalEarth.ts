import type { Feature } from "geojson";
import path from "node:path";
import { read as readShapefile } from "shapefile";

import type { LayerName } from "../apps/mobile/src/features/map/tileFormat";
import { extractSharedEdges, mergeLines } from "./lineGeometry";

/** Countries whose states are large enough to read at the scale of a route. */
const STATE_BOUNDARY_COUNTRIES = ["USA", "CAN", "AUS", "BRA"];
const HIGHWAY_TYPES = ["Freeway", "Tollway", "Major Highway", "Beltway", "Bypass"];
const ROAD_TYPES = ["Primary", "Secondary", "Other Paved", "Paved", "Secondary Highway", "Road", "Unknown"];
/** Countries that `ne_10m_roads_north_america` covers in more detail than `ne_10m_roads`. */
const DETAILED_ROAD_COUNTRIES = ["USA", "CAN", "MEX"];

function hasPropertyValue(feature: Feature, propertyName: string, values: string[]): boolean {
  // Some of the attribute tables pad their strings with U+0000.
  return values.includes(String(feature.properties?.[propertyName]).replaceAll("\0", ""));
}

function isHighway(road: Feature): boolean {
  return hasPropertyValue(road, "type", HIGHWAY_TYPES) || hasPropertyValue(road, "expressway", ["1"]);
}

/** Reads the 1:10m layers from `shapefileDirectory`, which contains `physical/` and `cultural/`. */
export async function readNaturalEarth(shapefileDirectory: string): Promise<Record<LayerName, Feature[]>> {
  async function readFeatures(name: string): Promise<Feature[]> {
    return (await readShapefile(path.join(shapefileDirectory, `${name}.shp`))).features;
  }

  const land = await readFeatures("physical/ne_10m_land");
  const states = await readFeatures("cultural/ne_10m_admin_1_states_provinces_lakes");
  const worldRoads = await readFeatures("cultural/ne_10m_roads");
  const roads = [
    ...worldRoads.filter((road) => !hasPropertyValue(road, "sov_a3", DETAILED_ROAD_COUNTRIES)),
    ...(await readFeatures("cultural/ne_10m_roads_north_america")),
  ];

  return {
    land: land.filter((feature) => !hasPropertyValue(feature, "featurecla", ["Null island"])),
    lakes: await readFeatures("physical/ne_10m_lakes"),
    countryBoundaries: await readFeatures("cultural/ne_10m_admin_0_boundary_lines_land"),
    stateBoundaries: extractSharedEdges(
      states.filter((state) => hasPropertyValue(state, "adm0_a3", STATE_BOUNDARY_COUNTRIES)),
    ),
    roads: mergeLines(roads.filter((road) => hasPropertyValue(road, "type", ROAD_TYPES) && !isHighway(road))),
    urbanAreas: await readFeatures("cultural/ne_10m_urban_areas"),
    highways: mergeLines(roads.filter(isHighway)),
    rivers: await readFeatures("physical/ne_10m_rivers_lake_centerlines"),
  };
}
