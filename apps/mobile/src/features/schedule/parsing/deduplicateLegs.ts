import { HOUR_MS } from "../../../time/instant";
import type { ResolvedLeg } from "./rows";

const MAX_DELAY_MS = 12 * HOUR_MS;
const TIME_SOURCE_RANKS = { event: 0, written: 1, actual: 2 };

function getTieBreakKey({ flight, from, to, reportMs, hotel, pairingId, eventId }: ResolvedLeg): string {
  return [from, to, flight.number, flight.carrier, reportMs, hotel?.name, hotel?.phone, pairingId, eventId].join();
}

/** Orders by time, then by content, so that the order of the events never affects the result. */
function compareLegs(a: ResolvedLeg, b: ResolvedLeg): number {
  return a.departureMs - b.departureMs || a.arrivalMs - b.arrivalMs || (getTieBreakKey(a) < getTieBreakKey(b) ? -1 : 1);
}

/** The better time source wins. Between equal sources the later copy does, since flights slip later, not earlier. */
function mergeCopies(earlier: ResolvedLeg, later: ResolvedLeg): ResolvedLeg {
  const isEarlierPreferred = TIME_SOURCE_RANKS[earlier.timeSource] > TIME_SOURCE_RANKS[later.timeSource];
  const [preferred, other] = isEarlierPreferred ? [earlier, later] : [later, earlier];
  return {
    ...preferred,
    flight: preferred.flight.carrier ? preferred.flight : other.flight,
    isDeadhead: preferred.isDeadhead || other.isDeadhead,
    reportMs: preferred.reportMs ?? other.reportMs,
    hotel: preferred.hotel ?? other.hotel,
    pairingId: preferred.pairingId ?? other.pairingId,
  };
}

/** `inbound` is the latest leg to their origin. If it fits between the two, the flight was really flown twice. */
function isCopy(earlier: ResolvedLeg, later: ResolvedLeg, inbound: ResolvedLeg | undefined): boolean {
  const hasReturned = inbound && inbound.departureMs >= earlier.arrivalMs && inbound.arrivalMs <= later.departureMs;
  return !hasReturned && later.departureMs - earlier.departureMs <= MAX_DELAY_MS;
}

/** Merges legs that share a flight number and route and depart within 12 hours. The result is sorted by departure. */
export function deduplicateLegs(legs: ResolvedLeg[]): ResolvedLeg[] {
  const distinctLegs = new Set<ResolvedLeg>();
  const latestLegsByFlight = new Map<string, ResolvedLeg>();
  const latestLegsByDestination = new Map<string, ResolvedLeg>();

  for (let leg of [...legs].sort(compareLegs)) {
    const flightKey = `${leg.flight.number} ${leg.from} ${leg.to}`;
    const earlier = latestLegsByFlight.get(flightKey);
    if (earlier && isCopy(earlier, leg, latestLegsByDestination.get(leg.from))) {
      distinctLegs.delete(earlier);
      leg = mergeCopies(earlier, leg);
    }
    distinctLegs.add(leg);
    latestLegsByFlight.set(flightKey, leg);
    latestLegsByDestination.set(leg.to, leg);
  }
  return [...distinctLegs].sort(compareLegs);
}
