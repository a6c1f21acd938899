import { listPlaceRecords, type Place, type PlaceRecord } from "../../geo/placeIndex";
import { convertToScreen, getWorldSize, type Viewport } from "./camera";
import { containsBox, containsPoint, createBox, intersectsBox, type Box, type Point } from "./geometry";
import { estimateLabelSize, type LabelVariant } from "./labelSize";
import { getWorldWidthKm, projectNear, unprojectPoint } from "./mercator";

/** The width that an airport's icon adds to the left of its code. */
export const AIRPORT_ICON_WIDTH = 20;

/** The minimum gap between labels. A large airport needs none, so that it shows beside its city. */
const LABEL_MARGIN = { x: 14, y: 16 };
/** Keeps labels out of a card's rounded corners. */
const EDGE_MARGIN = 7;
const MIN_CITY_POPULATION = 250_000;
/** The populations of the towns that airports rank with. */
const AIRPORT_PRIORITIES = { large: 400_000, other: 50_000 };
const NEIGHBORHOOD_PRIORITY_FACTOR = 0.5;

export interface PlaceLabel {
  place: Place;
  text: string;
  variant: LabelVariant;
  box: Box;
}

function getPriority({ place, population, airport }: PlaceRecord): number {
  if (airport) return airport.isLarge ? AIRPORT_PRIORITIES.large : AIRPORT_PRIORITIES.other;
  return place.kind === "neighborhood" ? population * NEIGHBORHOOD_PRIORITY_FACTOR : population;
}

/** Returns the places inside `bounds` with their screen coordinates, by descending priority. */
function listVisiblePlaces(viewport: Viewport, bounds: Box): { record: PlaceRecord; point: Point }[] {
  const { camera, width, height } = viewport;
  const center = unprojectPoint(camera);
  const radiusKm = (Math.max(width, height) / 2 / getWorldSize(camera.zoom)) * getWorldWidthKm(center.lat);

  return listPlaceRecords(center, radiusKm)
    .map((record) => ({ record, point: convertToScreen(viewport, projectNear(record.place, camera.x)) }))
    .filter(({ point }) => containsPoint(bounds, point))
    .sort((a, b) => getPriority(b.record) - getPriority(a.record));
}

/** Centers a label on each place, omitting those that would be clipped or would crowd a more important label. */
export function layOutPlaceLabels(viewport: Viewport, obstacles: Box[]): PlaceLabel[] {
  const bounds = {
    left: EDGE_MARGIN,
    top: EDGE_MARGIN,
    right: viewport.width - EDGE_MARGIN,
    bottom: viewport.height - EDGE_MARGIN,
  };
  const labels: PlaceLabel[] = [];

  for (const { record, point } of listVisiblePlaces(viewport, bounds)) {
    const { place, population, airport } = record;
    const text = airport?.code ?? place.name;
    const variant = place.kind === "town" && population >= MIN_CITY_POPULATION ? "captionStrong" : "label";
    const { width: textWidth, height } = estimateLabelSize(text, variant);
    const width = textWidth + (airport ? AIRPORT_ICON_WIDTH : 0);
    const box = createBox(point, width, height);
    const marginBox = airport?.isLarge
      ? box
      : createBox(point, width + 2 * LABEL_MARGIN.x, height + 2 * LABEL_MARGIN.y);

    const isVisible = containsBox(bounds, box) && !obstacles.some((obstacle) => intersectsBox(obstacle, box));
    if (isVisible && !labels.some((label) => intersectsBox(label.box, marginBox))) {
      labels.push({ place, text, variant, box });
    }
  }
  return labels;
}
