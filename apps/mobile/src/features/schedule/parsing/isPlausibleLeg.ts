import { findAirport } from "../../../geo/airports";
import { getDistanceKm } from "../../../geo/distance";
import { HOUR_MS } from "../../../time/instant";
import { findAirline } from "../../profile/airlines";
import { isDateRange, isRosterWord } from "./parseFields";
import type { Flight, LegRow, NormalizedEvent } from "./rows";

const MAX_GROUND_SPEED_KMH = 1300;
/** The longest plausible route between two airports of which neither is large. */
const MAX_REGIONAL_DISTANCE_KM = 2500;

export function isListedAirline(flight: Flight | undefined): boolean {
  return flight !== undefined && findAirline(flight.carrier) !== undefined;
}

/**
 * Tells a flight from a personal title of the same shape, such as "U12 SAT-SUN" or "RM 4 BOB-ART". A route with one
 * unknown airport is plausible, so that the user is told about it.
 */
export function isPlausibleLeg({ flight, from, to, departure }: LegRow, event: NormalizedEvent): boolean {
  if (!flight || isDateRange(from, to)) return false;

  const origin = findAirport(from);
  const destination = findAirport(to);
  if (isRosterWord(from) && isRosterWord(to)) return isListedAirline(flight) && Boolean(origin && destination);
  if (isListedAirline(flight)) return true;

  if (!origin) return destination?.isLarge === true && !isRosterWord(from);
  if (!destination) return origin.isLarge && !isRosterWord(to);
  if (origin.isLarge && destination.isLarge) return true;

  const distanceKm = getDistanceKm(origin, destination);
  if (!origin.isLarge && !destination.isLarge && distanceKm > MAX_REGIONAL_DISTANCE_KM) return false;

  const { startMs = 0, endMs = 0 } = event;
  return departure !== undefined || distanceKm <= ((endMs - startMs) / HOUR_MS) * MAX_GROUND_SPEED_KMH;
}
