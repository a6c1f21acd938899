import type { Coordinates } from "./distance";

const KM_PER_DEGREE = 111.19;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the key of the 1° × 1° cell that contains the position. `lon` may lie outside ±180. */
function getCellKey({ lat, lon }: Coordinates): string {
  return `${Math.floor(lat)},${((Math.floor(lon) % 360) + 360) % 360}`;
}

/** Returns the keys of the cells that cover the circle of `radiusKm` around `center`, each once. */
export function listCellKeys(center: Coordinates, radiusKm: number): string[] {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const maxAbsoluteLat = Math.min(90, Math.abs(center.lat) + latRadius);
  const lonRadius = Math.min(180, latRadius / Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE));
  const minLon = Math.floor(center.lon - lonRadius);
  const maxLon = Math.min(center.lon + lonRadius, minLon + 359);
  const cellKeys: string[] = [];

  for (let lat = Math.floor(center.lat - latRadius); lat <= center.lat + latRadius; lat++) {
    for (let lon = minLon; lon <= maxLon; lon++) cellKeys.push(getCellKey({ lat, lon }));
  }
  return cellKeys;
}

export function groupByCell<Item extends Coordinates>(items: Item[]): Map<string, Item[]> {
  const itemsByCellKey = new Map<string, Item[]>();
  for (const item of items) {
    const cellKey = getCellKey(item);
    const cellItems = itemsByCellKey.get(cellKey);
    if (cellItems) cellItems.push(item);
    else itemsByCellKey.set(cellKey, [item]);
  }
  return itemsByCellKey;
}
