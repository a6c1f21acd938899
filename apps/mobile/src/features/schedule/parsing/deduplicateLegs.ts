import { getDurationMs } from "../../../time/instant";
import type { ParsedLeg } from "../types";

/** Returns the distinct legs, sorted by departure. */
export function deduplicateLegs(legs: ParsedLeg[]): ParsedLeg[] {
  const legsByKey = new Map(legs.map((leg) => [`${leg.flight} ${leg.from} ${leg.departAt}`, leg]));
  return [...legsByKey.values()].sort((a, b) => getDurationMs(b.departAt, a.departAt));
}
