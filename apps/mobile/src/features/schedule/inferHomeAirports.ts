import { getDurationMs } from "../../time/instant";
import { MAX_HOME_GAP_MS } from "./groupTrips";
import type { ParsedLeg } from "./types";

/**
 * Returns the airport with the most gaps over 36 hours. The first origin and the last destination each count
 * as one gap, and the first origin wins ties. `legs` must be sorted by departure.
 */
export function inferHomeAirports(legs: ParsedLeg[]): string[] {
  const [firstLeg] = legs;
  if (!firstLeg) return [];

  const gapCounts = new Map([[firstLeg.from, 1]]);
  legs.forEach((leg, index) => {
    const nextLeg = legs[index + 1];
    if (!nextLeg || getDurationMs(leg.arriveAt, nextLeg.departAt) > MAX_HOME_GAP_MS) {
      gapCounts.set(leg.to, (gapCounts.get(leg.to) ?? 0) + 1);
    }
  });

  const maxGapCount = Math.max(...gapCounts.values());
  return [...gapCounts.keys()].filter((code) => gapCounts.get(code) === maxGapCount).slice(0, 1);
}
