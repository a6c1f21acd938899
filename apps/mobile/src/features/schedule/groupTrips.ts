import { findAirport, getAirport } from "../../geo/airports";
import { getDistanceKm } from "../../geo/distance";
import { getDurationMs, HOUR_MS } from "../../time/instant";
import type { ParsedLayover, ParsedLeg, ParsedTrip } from "./types";

/** A gap this long ends a duty period and, away from home, is a layover. */
export const MIN_REST_MS = 8 * HOUR_MS;
export const MAX_HOME_GAP_MS = 36 * HOUR_MS;
export const MAX_LAYOVER_MS = 96 * HOUR_MS;
const MAX_CONNECTION_DISTANCE_KM = 100;

/** Another airport of a home airport's city counts too. */
export function isHomeAirport(code: string, homeAirports: string[]): boolean {
  const { cityId } = getAirport(code);
  return homeAirports.some((homeCode) => findAirport(homeCode)?.cityId === cityId);
}

/** Airports within 100 km of each other count as one: in to LGA, out of EWR. */
export function isSameOrNearbyAirport(code: string, otherCode: string): boolean {
  return code === otherCode || getDistanceKm(getAirport(code), getAirport(otherCode)) <= MAX_CONNECTION_DISTANCE_KM;
}

function isSameTrip(previous: ParsedLeg, next: ParsedLeg, homeAirports: string[]): boolean {
  if (!isSameOrNearbyAirport(previous.to, next.from)) return false;

  const gapMs = getDurationMs(previous.arriveAt, next.departAt);
  if (gapMs < MIN_REST_MS) return true;
  if (!isHomeAirport(previous.to, homeAirports)) return gapMs <= MAX_LAYOVER_MS;

  const isOtherPairing =
    previous.pairingId !== undefined && next.pairingId !== undefined && previous.pairingId !== next.pairingId;
  return gapMs <= MAX_HOME_GAP_MS && next.reportAt === undefined && !isOtherPairing;
}

function buildLayover(inbound: ParsedLeg, outbound: ParsedLeg): ParsedLayover {
  const layover: ParsedLayover = { airport: inbound.to, startAt: inbound.arriveAt, endAt: outbound.departAt };
  if (inbound.hotel) layover.hotelName = inbound.hotel.name;
  if (inbound.hotel?.phone) layover.hotelPhone = inbound.hotel.phone;
  if (outbound.vanAt) layover.vanAt = outbound.vanAt;
  return layover;
}

/** `legs` must be sorted by departure. */
export function groupTrips<TripLeg extends ParsedLeg>(legs: TripLeg[], homeAirports: string[]): ParsedTrip<TripLeg>[] {
  const trips: ParsedTrip<TripLeg>[] = [];

  for (const leg of legs) {
    const trip = trips.at(-1);
    const previous = trip?.legs.at(-1);
    if (!trip || !previous || !isSameTrip(previous, leg, homeAirports)) {
      trips.push({ legs: [leg], layovers: [] });
      continue;
    }

    trip.legs.push(leg);
    if (getDurationMs(previous.arriveAt, leg.departAt) >= MIN_REST_MS && !isHomeAirport(previous.to, homeAirports)) {
      trip.layovers.push(buildLayover(previous, leg));
    }
  }
  return trips;
}
