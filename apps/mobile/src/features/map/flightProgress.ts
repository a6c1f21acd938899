import type { Point } from "./geometry";

export interface FlightPosition {
  legIndex: number;
  /** The flown part of the leg, from 0 to 1. */
  fraction: number;
}

interface FlightProgress {
  point: Point;
  /** The direction of flight, clockwise from the x axis. */
  angleDegrees: number;
  flownLines: Point[][];
}

/** Returns undefined if `legIndex` has no line. The segments of a line must all span the same ground distance. */
export function getFlightProgress(
  lines: Point[][],
  { legIndex, fraction }: FlightPosition,
): FlightProgress | undefined {
  const line = lines[legIndex] ?? [];
  const segmentCount = line.length - 1;
  const flownSegmentCount = Math.max(0, Math.min(1, fraction)) * segmentCount;
  const segmentIndex = Math.min(Math.floor(flownSegmentCount), segmentCount - 1);
  const start = line[segmentIndex];
  const end = line[segmentIndex + 1];
  if (!start || !end) return undefined;

  const segmentFraction = flownSegmentCount - segmentIndex;
  const point = { x: start.x + (end.x - start.x) * segmentFraction, y: start.y + (end.y - start.y) * segmentFraction };
  return {
    point,
    angleDegrees: (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI,
    flownLines: [...lines.slice(0, legIndex), [...line.slice(0, segmentIndex + 1), point]],
  };
}
