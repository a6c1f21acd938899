import type { CalendarEvent } from "../../platform/interfaces";
import { toIsoString } from "../../time/instant";
import { groupTrips } from "./groupTrips";
import { inferHomeAirports } from "./inferHomeAirports";
import { attachAnnotations } from "./parsing/attachAnnotations";
import { deduplicateLegs } from "./parsing/deduplicateLegs";
import { extractRows } from "./parsing/extractRows";
import { normalizeEvent } from "./parsing/normalizeEvent";
import { resolveRows } from "./parsing/resolveRows";
import { ParseError, type ResolvedEvent, type ResolvedLeg } from "./parsing/rows";
import type { ParsedLeg, ParsedTrip, UnparsedEvent } from "./types";

interface ParseOptions {
  /** Inferred from the legs when empty. */
  homeAirports: string[];
  deviceTimeZone: string;
}

interface ParseResult {
  trips: ParsedTrip[];
  unparsedEvents: UnparsedEvent[];
  /** The home airports that `trips` were grouped with. */
  homeAirports: string[];
}

function toParsedLeg(leg: ResolvedLeg): ParsedLeg {
  const parsedLeg: ParsedLeg = {
    eventId: leg.eventId,
    flight: leg.flight.carrier + leg.flight.number,
    from: leg.from,
    to: leg.to,
    departAt: toIsoString(leg.departureMs),
    arriveAt: toIsoString(leg.arrivalMs),
  };
  if (leg.reportMs !== undefined) parsedLeg.reportAt = toIsoString(leg.reportMs);
  if (leg.isDeadhead) parsedLeg.deadhead = true;
  if (leg.pairingId) parsedLeg.pairingId = leg.pairingId;
  if (leg.vanMs !== undefined) parsedLeg.vanAt = toIsoString(leg.vanMs);
  if (leg.hotel) parsedLeg.hotel = leg.hotel;
  return parsedLeg;
}

/** Finds the trips in `events`, which may be in any order. `docs/calendar-formats.md` describes the steps. */
export function parseSchedule(events: CalendarEvent[], options: ParseOptions): ParseResult {
  const resolvedEvents: ResolvedEvent[] = [];
  const unparsedEvents: UnparsedEvent[] = [];

  for (const event of events.filter(Boolean)) {
    try {
      const normalizedEvent = normalizeEvent(event, options.deviceTimeZone);
      resolvedEvents.push(resolveRows(extractRows(normalizedEvent), normalizedEvent));
    } catch (error) {
      if (!(error instanceof ParseError)) throw error;
      unparsedEvents.push({ event, errorCode: error.code });
    }
  }

  const legs = attachAnnotations(
    deduplicateLegs(resolvedEvents.flatMap((event) => event.legs)),
    resolvedEvents.flatMap((event) => event.annotations),
  ).map(toParsedLeg);
  const homeAirports = options.homeAirports.length > 0 ? options.homeAirports : inferHomeAirports(legs);
  return { trips: groupTrips(legs, homeAirports), unparsedEvents, homeAirports };
}
