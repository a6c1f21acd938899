import { getDurationMs, toIsoString, toMillis } from "../../../time/instant";
import { MIN_REST_MS } from "../groupTrips";
import type { ParsedLeg } from "../types";
import type { Annotation } from "./rows";

/** Gives each report to the next departure and each hotel to its arrival. `legs` must be sorted by departure. */
export function attachAnnotations(legs: ParsedLeg[], annotations: Annotation[]): ParsedLeg[] {
  const annotatedLegs = legs.map((leg) => ({ ...leg }));

  for (const annotation of annotations) {
    const { epochMs } = annotation;
    if (annotation.type === "report") {
      const leg = annotatedLegs.find(({ departAt }) => toMillis(departAt) >= epochMs);
      if (leg && getDurationMs(epochMs, leg.departAt) < MIN_REST_MS) leg.reportAt = toIsoString(epochMs);
    } else {
      const leg = annotatedLegs.find(({ arriveAt }) => toMillis(arriveAt) === epochMs);
      if (leg) leg.hotel = { name: annotation.name, phone: annotation.phone };
    }
  }
  return annotatedLegs;
}
