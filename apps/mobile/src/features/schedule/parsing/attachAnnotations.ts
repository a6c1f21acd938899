import { HOUR_MS } from "../../../time/instant";
import { isSameOrNearbyAirport } from "../groupTrips";
import type { Annotation, ResolvedLeg } from "./rows";

/** A report, van or hotel further than this from a leg does not belong to it. */
export const MAX_ANNOTATION_GAP_MS = 12 * HOUR_MS;

function attachAnnotation(annotation: Annotation, previousLeg?: ResolvedLeg, nextLeg?: ResolvedLeg): void {
  const { epochMs } = annotation;
  if (annotation.type === "hotel") {
    if (previousLeg && epochMs - previousLeg.arrivalMs <= MAX_ANNOTATION_GAP_MS) previousLeg.hotel ??= annotation.hotel;
    return;
  }

  if (!nextLeg || nextLeg.departureMs - epochMs > MAX_ANNOTATION_GAP_MS) return;
  if (annotation.airport && !isSameOrNearbyAirport(annotation.airport, nextLeg.from)) return;

  if (annotation.type === "van") nextLeg.vanMs ??= epochMs;
  else nextLeg.reportMs ??= epochMs;
  nextLeg.pairingId ??= annotation.pairingId;
}

/**
 * Gives each report and van to the next departure, and each hotel to the previous one. What a leg's own event
 * states wins, then the earliest annotation. `legs` must be sorted by departure.
 */
export function attachAnnotations(legs: ResolvedLeg[], annotations: Annotation[]): ResolvedLeg[] {
  const annotatedLegs = legs.map((leg) => ({ ...leg }));
  let nextIndex = 0;

  for (const annotation of [...annotations].sort((a, b) => a.epochMs - b.epochMs)) {
    while ((annotatedLegs[nextIndex]?.departureMs ?? Infinity) < annotation.epochMs) nextIndex += 1;
    attachAnnotation(annotation, annotatedLegs[nextIndex - 1], annotatedLegs[nextIndex]);
  }
  return annotatedLegs;
}
