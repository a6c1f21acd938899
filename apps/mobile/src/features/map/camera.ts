import { createBox, getBoxCenter, type Box, type Point, type Size } from "./geometry";

/** The width of the world at zoom 0, in layout points. */
const BASE_WORLD_SIZE = 256;

/** `x` and `y` are the world coordinates at the center of the map. */
export type Camera = { x: number; y: number; zoom: number };

export interface Viewport extends Size {
  camera: Camera;
}

export interface ZoomRange {
  min: number;
  max: number;
}

type ViewTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

export function getWorldSize(zoom: number): number {
  "worklet";
  return BASE_WORLD_SIZE * 2 ** zoom;
}

export function clampZoom(zoom: number, { min, max }: ZoomRange): number {
  "worklet";
  return Math.max(min, Math.min(max, zoom));
}

/** Returns the camera after the map has been dragged by `offset`, in layout points. */
export function panCamera({ x, y, zoom }: Camera, offset: Point): Camera {
  "worklet";
  const worldSize = getWorldSize(zoom);
  return { x: x - offset.x / worldSize, y: Math.max(0, Math.min(1, y - offset.y / worldSize)), zoom };
}

/** Returns the camera at `zoom` that keeps the point at `focalOffset` from the map's center stationary. */
export function zoomCamera(camera: Camera, zoom: number, focalOffset: Point): Camera {
  "worklet";
  const growth = 2 ** (zoom - camera.zoom) - 1;
  return panCamera({ ...camera, zoom }, { x: -focalOffset.x * growth, y: -focalOffset.y * growth });
}

/** Returns the transform, about the map's center, that shows a drawing made for `source` as `target` sees it. */
export function getViewTransform(source: Camera, target: Camera): ViewTransform {
  "worklet";
  const worldSize = getWorldSize(target.zoom);
  return [
    { translateX: (source.x - target.x) * worldSize },
    { translateY: (source.y - target.y) * worldSize },
    { scale: 2 ** (target.zoom - source.zoom) },
  ];
}

export function convertToScreen({ camera, width, height }: Viewport, worldPoint: Point): Point {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (worldPoint.x - camera.x) * worldSize + width / 2,
    y: (worldPoint.y - camera.y) * worldSize + height / 2,
  };
}

export function convertToWorld({ camera, width, height }: Viewport, screenPoint: Point): Point {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (screenPoint.x - width / 2) / worldSize,
    y: camera.y + (screenPoint.y - height / 2) / worldSize,
  };
}

export function getWorldBox({ camera, width, height }: Viewport): Box {
  const worldSize = getWorldSize(camera.zoom);
  return createBox(camera, width / worldSize, height / worldSize);
}

/** Returns the camera that centers `worldBox` in `screenBox`, as large as fits within `zoomRange`. */
export function fitCamera(worldBox: Box, screenBox: Box, size: Size, zoomRange: ZoomRange): Camera {
  const worldSize = Math.min(
    Math.max(1, screenBox.right - screenBox.left) / (worldBox.right - worldBox.left),
    Math.max(1, screenBox.bottom - screenBox.top) / (worldBox.bottom - worldBox.top),
  );
  const zoom = clampZoom(Math.log2(worldSize / BASE_WORLD_SIZE), zoomRange);
  const screenCenter = getBoxCenter(screenBox);
  return panCamera(
    { ...getBoxCenter(worldBox), zoom },
    { x: screenCenter.x - size.width / 2, y: screenCenter.y - size.height / 2 },
  );
}
