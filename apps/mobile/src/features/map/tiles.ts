import { getWorldBox, type Viewport } from "./camera";
import type { Point } from "./geometry";
import { listTileIndexes } from "./mercator";
import {
  getTileKey,
  LAND_BUFFER,
  LAYER_NAMES,
  LAYER_SEPARATOR,
  TILE_EXTENT,
  type LayerName,
  type TileIndex,
  type TileTable,
  type TileZoom,
} from "./tileFormat";

/** The camera zoom from which the map shows roads and urban areas. */
export const MIN_CITY_ZOOM = 8;

interface TileLevel {
  zoom: TileZoom;
  minCameraZoom: number;
  loadTable: () => TileTable;
}

/** Most detailed first. A level's data is evaluated when it is first drawn. */
const TILE_LEVELS: TileLevel[] = [
  { zoom: 9, minCameraZoom: MIN_CITY_ZOOM, loadTable: () => require("../../../assets/data/tiles/z9.json") },
  { zoom: 6, minCameraZoom: 5, loadTable: () => require("../../../assets/data/tiles/z6.json") },
  { zoom: 4, minCameraZoom: 3, loadTable: () => require("../../../assets/data/tiles/z4.json") },
  { zoom: 2, minCameraZoom: 1, loadTable: () => require("../../../assets/data/tiles/z2.json") },
  { zoom: 0, minCameraZoom: -Infinity, loadTable: () => require("../../../assets/data/tiles/z0.json") },
];

/** The tiles of one zoom level, merged into one SVG path per layer so that no seam shows between them. */
export interface TileGroup {
  zoom: TileZoom;
  /** The world coordinates of the paths' origin. Near the viewport, because native paths have 32-bit precision. */
  origin: Point;
  /** The area that the tiles cover. */
  coveragePath: string;
  /** The lines along which each tile's land was cut. */
  cutPath: string;
  layerPaths: Partial<Record<LayerName, string>>;
}

function createTileOutline(buffer: number): string {
  const size = TILE_EXTENT + 2 * buffer;
  return `m${-buffer} ${-buffer}h${size}v${size}h${-size}z`;
}

function mergeTiles(zoom: TileZoom, table: TileTable, indexes: TileIndex[], originIndex: TileIndex): TileGroup {
  const origin = { x: originIndex.column / 2 ** zoom, y: originIndex.row / 2 ** zoom };
  const layerPaths: TileGroup["layerPaths"] = {};
  let coveragePath = "";
  let cutPath = "";

  for (const index of indexes) {
    const moveToCorner = `M${(index.column - originIndex.column) * TILE_EXTENT} ${(index.row - originIndex.row) * TILE_EXTENT}`;
    const tilePaths = table[getTileKey(zoom, index)]?.split(LAYER_SEPARATOR);
    coveragePath += moveToCorner + createTileOutline(0);
    cutPath += moveToCorner + createTileOutline(LAND_BUFFER);
    LAYER_NAMES.forEach((name, layerIndex) => {
      const path = tilePaths?.[layerIndex];
      if (path) layerPaths[name] = (layerPaths[name] ?? "") + moveToCorner + path;
    });
  }
  return { zoom, origin, coveragePath, cutPath, layerPaths };
}

function isAncestor(ancestor: TileIndex, descendant: TileIndex, zoomDifference: number): boolean {
  const scale = 2 ** zoomDifference;
  return (
    Math.floor(descendant.column / scale) === ancestor.column && Math.floor(descendant.row / scale) === ancestor.row
  );
}

/** Returns the tiles that cover `viewport`, in drawing order. A missing tile falls back to its nearest ancestor. */
export function loadTileGroups(viewport: Viewport): TileGroup[] {
  const worldBox = getWorldBox(viewport);
  const groups: TileGroup[] = [];
  let missingTiles: (TileIndex & { zoom: number })[] | undefined;

  for (const { zoom, minCameraZoom, loadTable } of TILE_LEVELS) {
    if (viewport.camera.zoom < minCameraZoom) continue;

    const requiredIndexes = listTileIndexes(worldBox, zoom).filter(
      (index) => !missingTiles || missingTiles.some((tile) => isAncestor(index, tile, tile.zoom - zoom)),
    );
    if (requiredIndexes.length === 0) break;

    const table = loadTable();
    const isBundled = (index: TileIndex): boolean => getTileKey(zoom, index) in table;
    const bundledIndexes = requiredIndexes.filter(isBundled);
    if (bundledIndexes[0]) groups.unshift(mergeTiles(zoom, table, bundledIndexes, bundledIndexes[0]));
    missingTiles = requiredIndexes.filter((index) => !isBundled(index)).map((index) => ({ ...index, zoom }));
  }
  return groups;
}
