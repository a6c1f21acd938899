import { getDurationMs, HOUR_MS, isBefore, toMillis } from "../../../time/instant";
import type { Leg, ParsedLeg } from "../types";
import { appendToIndex, matchByOverlap, type KeyedInterval } from "./matchByOverlap";

const MAX_RETIME_MS = 12 * HOUR_MS;
/** A leg whose departure has passed can turn out to be delayed overnight, but not moved to another week. */
const MAX_DEPARTED_RETIME_MS = 36 * HOUR_MS;

type LegIds = Map<ParsedLeg, string>;
type MatchRule = (knownLegs: Leg[], legs: ParsedLeg[]) => LegIds;

function getEventKey({ eventId, from, to }: ParsedLeg): string {
  return `${eventId} ${from} ${to}`;
}

function getFlightKey({ flight, from }: ParsedLeg): string {
  return `${flight} ${from}`;
}

function getBlockInterval({ from, departAt, arriveAt }: ParsedLeg): KeyedInterval {
  return { key: from, startMs: toMillis(departAt), endMs: toMillis(arriveAt) };
}

/** Matches legs with equal keys whose departures are at most `maxShiftMs` apart, nearest first. */
function createDepartureRule(getKey: (leg: ParsedLeg) => string, maxShiftMs: number): MatchRule {
  return (knownLegs, legs) =>
    matchByOverlap(knownLegs, legs, (leg) => {
      const departureMs = toMillis(leg.departAt);
      return { key: getKey(leg), startMs: departureMs, endMs: departureMs + maxShiftMs };
    });
}

function indexByEventKey<Item extends ParsedLeg>(legs: Item[]): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const leg of legs) appendToIndex(index, getEventKey(leg), leg);
  return index;
}

/**
 * Matches an event that moved by any amount, if its ID and route name exactly one leg before and after. The
 * instances of a recurring event share an ID, and a trip's event can hold a route twice.
 */
function createMovedEventRule(allKnownLegs: Leg[], allLegs: ParsedLeg[], nowMs: number): MatchRule {
  return (knownLegs, legs) => {
    const knownLegsByKey = indexByEventKey(allKnownLegs);
    const legsByKey = indexByEventKey(allLegs);
    const unmatchedLegsByKey = new Map(legs.map((leg) => [getEventKey(leg), leg]));
    const legIds: LegIds = new Map();

    for (const known of knownLegs) {
      const key = getEventKey(known);
      const leg = unmatchedLegsByKey.get(key);
      if (!leg || knownLegsByKey.get(key)?.length !== 1 || legsByKey.get(key)?.length !== 1) continue;

      const shiftMs = Math.abs(getDurationMs(known.departAt, leg.departAt));
      if (isBefore(nowMs, known.departAt) || shiftMs <= MAX_DEPARTED_RETIME_MS) legIds.set(leg, known.id);
    }
    return legIds;
  };
}

/** Matches a departed leg that the calendar rewrote under another event and flight, by origin and block time. */
function createRewrittenLegRule(nowMs: number): MatchRule {
  return (knownLegs, legs) => {
    const departedLegs = knownLegs.filter(({ departAt }) => isBefore(departAt, nowMs));
    return matchByOverlap(departedLegs, legs, getBlockInterval);
  };
}

/** Returns the known ID of each of `legs` that has one. Each rule runs over all legs before the next rule does. */
export function matchLegs(knownLegs: Leg[], legs: ParsedLeg[], nowMs: number): LegIds {
  const rules = [
    createDepartureRule(getEventKey, MAX_RETIME_MS),
    // A flight that is still there at the same minute did not move: a sync tool gave its event ID to another leg.
    createDepartureRule(getFlightKey, 0),
    createMovedEventRule(knownLegs, legs, nowMs),
    createDepartureRule(getFlightKey, MAX_RETIME_MS),
    createRewrittenLegRule(nowMs),
  ];
  const legIds: LegIds = new Map();
  const claimedIds = new Set<string>();

  for (const applyRule of rules) {
    const unmatchedKnownLegs = knownLegs.filter(({ id }) => !claimedIds.has(id));
    const unmatchedLegs = legs.filter((leg) => !legIds.has(leg));
    if (unmatchedKnownLegs.length === 0 || unmatchedLegs.length === 0) break;

    applyRule(unmatchedKnownLegs, unmatchedLegs).forEach((id, leg) => {
      legIds.set(leg, id);
      claimedIds.add(id);
    });
  }
  return legIds;
}
