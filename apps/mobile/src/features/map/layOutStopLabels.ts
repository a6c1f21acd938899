import type { RouteStop } from "./buildRoute";
import {
  containsBox,
  containsPoint,
  createBox,
  getBoundingBox,
  getBoxCenter,
  intersectsBox,
  type Box,
  type Point,
} from "./geometry";
import { estimateLabelSize } from "./labelSize";

const MARKER_SIZE = 13;
/** The distance from a marker's center to the edge of its label. */
const LABEL_OFFSET = 9;
/** Contains every candidate label of a marker at its center. */
const SEARCH_AREA_SIZE = 100;

/** In order of preference, for a stop in the lower half of the route. The y values are negated in the upper half. */
const LABEL_DIRECTIONS: Point[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0.8, y: 0.9 },
  { x: -0.8, y: 0.9 },
  { x: 0.8, y: -0.9 },
  { x: -0.8, y: -0.9 },
];

/** In screen coordinates. */
interface StopLabelInput {
  /** By descending priority. */
  stops: RouteStop[];
  lines: Point[][];
  bounds: Box;
  obstacles: Box[];
}

interface StopLabel {
  code: string;
  box: Box;
}

function listCandidateBoxes(stop: RouteStop, routeCenter: Point): Box[] {
  const { width, height } = estimateLabelSize(stop.code, "label");
  const offsetX = LABEL_OFFSET + width / 2;
  const offsetY = (LABEL_OFFSET + height / 2) * (stop.y > routeCenter.y ? 1 : -1);
  return LABEL_DIRECTIONS.map(({ x, y }) =>
    createBox({ x: stop.x + x * offsetX, y: stop.y + y * offsetY }, width, height),
  );
}

/** Returns the first of the boxes that contain the fewest `points`. `boxes` must not be empty. */
function selectEmptiestBox(boxes: Box[], points: Point[]): Box {
  return boxes
    .map((box) => ({ box, pointCount: points.filter((point) => containsPoint(box, point)).length }))
    .reduce((best, candidate) => (candidate.pointCount < best.pointCount ? candidate : best)).box;
}

/**
 * Positions each airport code inside `bounds`, clear of markers, obstacles and other codes, and over as little of the
 * route as possible. Omits a code that has no such position.
 */
export function layOutStopLabels({ stops, lines, bounds, obstacles }: StopLabelInput): StopLabel[] {
  const linePoints = lines.flat();
  const routeCenter = getBoxCenter(getBoundingBox(linePoints));
  const occupiedBoxes = [...obstacles, ...stops.map((stop) => createBox(stop, MARKER_SIZE))];
  const labels: StopLabel[] = [];

  for (const stop of stops) {
    const freeBoxes = listCandidateBoxes(stop, routeCenter).filter(
      (box) => containsBox(bounds, box) && !occupiedBoxes.some((occupiedBox) => intersectsBox(occupiedBox, box)),
    );
    if (freeBoxes.length === 0) continue;

    const searchArea = createBox(stop, SEARCH_AREA_SIZE);
    const nearbyPoints = linePoints.filter((point) => containsPoint(searchArea, point));
    const box = selectEmptiestBox(freeBoxes, nearbyPoints);
    labels.push({ code: stop.code, box });
    occupiedBoxes.push(box);
  }
  return labels;
}
