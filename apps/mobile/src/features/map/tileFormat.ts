/** The width and height of a tile in path units. */
export const TILE_EXTENT = 1024;
/** How far land extends past a tile's edge, in path units. */
export const LAND_BUFFER = 12;

/** Tiles at these zoom levels cover the world, except the polar regions at zoom 6. */
export const WORLD_TILE_ZOOMS = [0, 2, 4, 6] as const;
/** Tiles at this zoom level cover only airports and their cities. */
export const CITY_TILE_ZOOM = 9;

export type TileZoom = (typeof WORLD_TILE_ZOOMS)[number] | typeof CITY_TILE_ZOOM;

export const LAYER_NAMES = [
  "land",
  "lakes",
  "countryBoundaries",
  "stateBoundaries",
  "roads",
  "urbanAreas",
  "highways",
  "rivers",
] as const;

export type LayerName = (typeof LAYER_NAMES)[number];

export const LAYER_SEPARATOR = "|";

/**
 * The format of `assets/data/tiles/z<zoom>.json`, by tile key. A tile is one SVG path per layer, in the order of
 * `LAYER_NAMES` and without trailing empty layers. Every command is relative, starting from the tile's top left corner.
 */
export type TileTable = Record<string, string>;

export interface TileIndex {
  /** Outside the range from 0 to 2 ** zoom - 1 in the copies of the world beyond the date line. */
  column: number;
  row: number;
}

export function getTileKey(zoom: TileZoom, { column, row }: TileIndex): string {
  const columnCount = 2 ** zoom;
  return `${((column % columnCount) + columnCount) % columnCount}/${row}`;
}
