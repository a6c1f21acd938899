import type { Feature, Position } from "geojson";

/** Returns the lines of a line feature, or the rings of a polygon feature. */
function listLines({ geometry }: Feature): Position[][] {
  switch (geometry.type) {
    case "LineString":
      return [geometry.coordinates];
    case "MultiLineString":
    case "Polygon":
      return geometry.coordinates;
    case "MultiPolygon":
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

function createLineFeature(coordinates: Position[]): Feature {
  return { type: "Feature", properties: {}, geometry: { type: "LineString", coordinates } };
}

/** Joins lines that share an endpoint. Simplification keeps every endpoint, so it removes more from longer lines. */
export function mergeLines(features: Feature[]): Feature[] {
  const unmergedLines = new Set(features.flatMap(listLines));
  const linesByEndpoint = new Map<string, Position[][]>();
  for (const line of unmergedLines) {
    for (const endpoint of [String(line[0]), String(line.at(-1))]) {
      linesByEndpoint.set(endpoint, [...(linesByEndpoint.get(endpoint) ?? []), line]);
    }
  }

  function extendLine(line: Position[]): Position[] {
    const endpoint = String(line.at(-1));
    const nextLine = linesByEndpoint.get(endpoint)?.find((candidate) => unmergedLines.has(candidate));
    if (!nextLine) return line;

    unmergedLines.delete(nextLine);
    const continuation = String(nextLine[0]) === endpoint ? nextLine : nextLine.toReversed();
    return extendLine(line.concat(continuation.slice(1)));
  }

  const mergedLines: Position[][] = [];
  for (const line of unmergedLines) {
    unmergedLines.delete(line);
    mergedLines.push(extendLine(extendLine(line).toReversed()));
  }
  return mergedLines.map(createLineFeature);
}

/** Returns each edge that two of `polygons` share once, which leaves out coasts and lake shores. */
export function extractSharedEdges(polygons: Feature[]): Feature[] {
  const visitedEdgeKeys = new Set<string>();
  const lines: Position[][] = [];

  for (const ring of polygons.flatMap(listLines)) {
    ring.forEach((end, index) => {
      const start = ring[index - 1];
      if (!start) return;

      const edgeKey = [String(start), String(end)].sort().join(" ");
      const lastLine = lines.at(-1);
      if (!visitedEdgeKeys.has(edgeKey)) visitedEdgeKeys.add(edgeKey);
      else if (lastLine?.at(-1) === start) lastLine.push(end);
      else lines.push([start, end]);
    });
  }
  return lines.map(createLineFeature);
}
