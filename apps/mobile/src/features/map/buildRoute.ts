import { geoInterpolate } from "d3-geo";

import { findAirport } from "../../geo/airports";
import { getDistanceKm, type Coordinates } from "../../geo/distance";
import { convertToScreen, fitCamera, type Camera, type Viewport, type ZoomRange } from "./camera";
import { getBoundingBox, type Point, type Size } from "./geometry";
import { projectNear } from "./mercator";

/** The maximum stays below the zoom at which city tiles load. */
export const ROUTE_ZOOM_RANGE: ZoomRange = { min: -1, max: 7 };

const MIN_SEGMENT_COUNT = 40;
const MAX_SEGMENT_LENGTH_KM = 100;
/** Leaves room for an airport code above or below each marker. */
const ROUTE_PADDING = { x: 34, y: 28 };
const WORLD_CAMERA: Camera = { x: 0.5, y: 0.42, zoom: 0.6 };

export interface RouteLeg {
  from: string;
  to: string;
}

export interface RouteStop extends Point {
  code: string;
}

export interface Route {
  /** One line per leg. Empty for a leg with an unknown airport. */
  lines: Point[][];
  /** One stop per airport, except that a route around the world has its first airport at both ends. */
  stops: RouteStop[];
}

/** Starts in the copy of the world that is nearest to `startX`. */
function sampleGreatCircle(origin: Coordinates, destination: Coordinates, startX: number): Point[] {
  const interpolate = geoInterpolate([origin.lon, origin.lat], [destination.lon, destination.lat]);
  const segmentCount = Math.max(
    MIN_SEGMENT_COUNT,
    Math.ceil(getDistanceKm(origin, destination) / MAX_SEGMENT_LENGTH_KM),
  );
  const points: Point[] = [];

  for (let index = 0; index <= segmentCount; index++) {
    const [lon, lat] = interpolate(index / segmentCount);
    points.push(projectNear({ lat, lon }, points.at(-1)?.x ?? startX));
  }
  return points;
}

/** Returns world coordinates, with x continuing outside the range from 0 to 1 beyond the date line. */
export function buildRoute(legs: RouteLeg[]): Route {
  const stopsByKey = new Map<string, RouteStop>();
  let previousX = WORLD_CAMERA.x;

  function addStop(code: string, point: Point | undefined): void {
    if (!point) return;
    stopsByKey.set(`${code} ${Math.floor(point.x)}`, { code, ...point });
    previousX = point.x;
  }

  const lines = legs.map(({ from, to }) => {
    const origin = findAirport(from);
    const destination = findAirport(to);
    const line = origin && destination ? sampleGreatCircle(origin, destination, previousX) : [];
    addStop(from, line[0]);
    addStop(to, line.at(-1));
    return line;
  });
  return { lines, stops: [...stopsByKey.values()] };
}

/** Returns the camera that shows all of `route`, clear of `insets`. */
export function fitRouteCamera(route: Route, size: Size, insets: { top: number; right: number }): Camera {
  if (route.stops.length === 0) return WORLD_CAMERA;

  const screenBox = {
    left: ROUTE_PADDING.x,
    top: insets.top + ROUTE_PADDING.y,
    right: size.width - Math.max(ROUTE_PADDING.x, insets.right + ROUTE_PADDING.x / 2),
    bottom: size.height - ROUTE_PADDING.y,
  };
  return fitCamera(getBoundingBox(route.lines.flat()), screenBox, size, ROUTE_ZOOM_RANGE);
}

export function convertRouteToScreen({ lines, stops }: Route, viewport: Viewport): Route {
  return {
    lines: lines.map((line) => line.map((point) => convertToScreen(viewport, point))),
    stops: stops.map((stop) => ({ code: stop.code, ...convertToScreen(viewport, stop) })),
  };
}
