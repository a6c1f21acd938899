// Usage: npm run generate:tiles -- <shapefile_directory>. See docs/bundled-data.md.
import type { Feature } from "geojson";
import geojsonvt from "geojson-vt";
import { mkdirSync, writeFileSync } from "node:fs";

import { createBox, getBoundingBox, type Point } from "../apps/mobile/src/features/map/geometry";
import { getWorldWidthKm, listTileIndexes, projectCoordinates } from "../apps/mobile/src/features/map/mercator";
import {
  CITY_TILE_ZOOM,
  getTileKey,
  LAND_BUFFER,
  LAYER_NAMES,
  LAYER_SEPARATOR,
  TILE_EXTENT,
  WORLD_TILE_ZOOMS,
  type LayerName,
  type TileIndex,
  type TileTable,
  type TileZoom,
} from "../apps/mobile/src/features/map/tileFormat";
import { listDestinations } from "./listDestinations";
import { readNaturalEarth } from "./readNaturalEarth";

const OUTPUT_DIRECTORY = "apps/mobile/assets/data/tiles";
const MAX_POLAR_ZOOM = 4;
const NON_POLAR_BOX = getBoundingBox(
  [
    { lat: 66.5, lon: -180 },
    { lat: -55, lon: 180 },
  ].map(projectCoordinates),
);
const COVERAGE_RADII_KM = { large: 22, domestic: 6, other: 1 };

/** All lengths are in path units. */
interface LayerOptions {
  minZoom: TileZoom;
  /** The maximum error of simplification. */
  tolerance: number;
  /** How far geometry extends past the tile's edge. Smallest for land, so that other layers cover its cut edge. */
  buffer: number;
  /** Rings whose width and height are both smaller are dropped. */
  minRingSize: number;
}

const LAYER_OPTIONS: Record<LayerName, LayerOptions> = {
  land: { minZoom: 0, tolerance: 2.5, buffer: LAND_BUFFER, minRingSize: 6 },
  lakes: { minZoom: 0, tolerance: 3, buffer: 16, minRingSize: 16 },
  countryBoundaries: { minZoom: 0, tolerance: 2.5, buffer: 16, minRingSize: 1 },
  stateBoundaries: { minZoom: 2, tolerance: 2, buffer: 16, minRingSize: 1 },
  roads: { minZoom: 9, tolerance: 4, buffer: 16, minRingSize: 4 },
  urbanAreas: { minZoom: 9, tolerance: 5, buffer: 16, minRingSize: 32 },
  highways: { minZoom: 9, tolerance: 2, buffer: 16, minRingSize: 1 },
  rivers: { minZoom: 9, tolerance: 4, buffer: 16, minRingSize: 1 },
};

function getRingSize(ring: Point[]): number {
  const { left, top, right, bottom } = getBoundingBox(ring);
  return Math.max(right - left, bottom - top);
}

/** Returns one relative "m" command per ring: SVG reads the pairs after the first as line segments. */
function serializePath(rings: Point[][]): string {
  let cursor = { x: 0, y: 0 };
  let path = "";

  for (const ring of rings) {
    const offsets: number[] = [];
    for (const point of ring) {
      const isRepeated = offsets.length > 0 && point.x === cursor.x && point.y === cursor.y;
      if (!isRepeated) offsets.push(point.x - cursor.x, point.y - cursor.y);
      cursor = point;
    }
    path += `m${offsets.join(" ").replaceAll(" -", "-")}`;
  }
  return path;
}

function createLayerSerializer(
  features: Feature[],
  zoom: TileZoom,
  options: LayerOptions,
): (index: TileIndex) => string {
  const { minZoom, tolerance, buffer, minRingSize } = options;
  const tileSource = geojsonvt(
    { type: "FeatureCollection", features: zoom >= minZoom ? features : [] },
    // geojson-vt does not simplify at `maxZoom`.
    { maxZoom: zoom + 1, extent: TILE_EXTENT, tolerance, buffer },
  );

  return ({ column, row }) => {
    // The library's types describe the geometry of points only. Lines and polygons have one more level of nesting.
    const tileFeatures: { geometry: unknown[] }[] = tileSource.getTile(zoom, column, row)?.features ?? [];
    const rings = tileFeatures
      .flatMap(({ geometry }) => geometry as [number, number][][])
      .map((ring) => ring.map(([x, y]) => ({ x, y })));
    return serializePath(rings.filter((ring) => getRingSize(ring) >= minRingSize));
  };
}

function listCoveredTiles(zoom: TileZoom): TileIndex[] {
  if (zoom <= MAX_POLAR_ZOOM) return listTileIndexes({ left: 0, top: 0, right: 1, bottom: 1 }, zoom);
  if (zoom !== CITY_TILE_ZOOM) return listTileIndexes(NON_POLAR_BOX, zoom);

  return listDestinations().flatMap((destination) => {
    const diameter = (2 * COVERAGE_RADII_KM[destination.category]) / getWorldWidthKm(destination.lat);
    return listTileIndexes(createBox(projectCoordinates(destination), diameter), zoom);
  });
}

async function generateTiles(shapefileDirectory: string): Promise<void> {
  const layers = await readNaturalEarth(shapefileDirectory);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  for (const zoom of [...WORLD_TILE_ZOOMS, CITY_TILE_ZOOM] as const) {
    const serializers = LAYER_NAMES.map((name) => createLayerSerializer(layers[name], zoom, LAYER_OPTIONS[name]));
    const table: TileTable = {};

    for (const index of listCoveredTiles(zoom)) {
      const paths = serializers.map((serializeLayer) => serializeLayer(index));
      table[getTileKey(zoom, index)] = paths.slice(0, paths.findLastIndex(Boolean) + 1).join(LAYER_SEPARATOR);
    }

    const json = JSON.stringify(table);
    writeFileSync(`${OUTPUT_DIRECTORY}/z${zoom}.json`, json);
    console.log(`Wrote ${Object.keys(table).length} tiles at zoom ${zoom} (${json.length} bytes).`);
  }
}

const shapefileDirectory = process.argv[2];
if (!shapefileDirectory) throw new Error("Missing argument: shapefile_directory");
void generateTiles(shapefileDirectory);
