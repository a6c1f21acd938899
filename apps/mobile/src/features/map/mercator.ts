// World coordinates are Web Mercator, scaled to a unit square: x grows eastward from 180° W, and y southward.
import type { Coordinates } from "../../geo/distance";
import type { Box, Point } from "./geometry";
import type { TileIndex } from "./tileFormat";

const MAX_LATITUDE = 85.05;
const EQUATOR_LENGTH_KM = 40_030;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectCoordinates({ lat, lon }: Coordinates): Point {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI) };
}

/** Returns a longitude within ±180, also for a point in a copy of the world beyond the date line. */
export function unprojectPoint({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** Projects `coordinates` into the copy of the world that is nearest to `referenceX`. */
export function projectNear(coordinates: Coordinates, referenceX: number): Point {
  const { x, y } = projectCoordinates(coordinates);
  return { x: x + Math.round(referenceX - x), y };
}

/** Returns the tiles at `zoom` that intersect `worldBox`. */
export function listTileIndexes(worldBox: Box, zoom: number): TileIndex[] {
  const rowCount = 2 ** zoom;
  const endRow = Math.min(1, worldBox.bottom) * rowCount;
  const indexes: TileIndex[] = [];

  for (let row = Math.floor(Math.max(0, worldBox.top) * rowCount); row < endRow; row++) {
    for (let column = Math.floor(worldBox.left * rowCount); column < worldBox.right * rowCount; column++) {
      indexes.push({ column, row });
    }
  }
  return indexes;
}

/** Returns the ground distance that one world unit spans at `lat`. */
export function getWorldWidthKm(lat: number): number {
  return EQUATOR_LENGTH_KM * Math.cos(lat * RADIANS_PER_DEGREE);
}
