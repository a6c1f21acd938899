import { groupTrips } from "./groupTrips";
import { inferHomeAirports } from "./inferHomeAirports";
import { attachAnnotations } from "./parsing/attachAnnotations";
import { deduplicateLegs } from "./parsing/deduplicateLegs";
import { extractRows } from "./parsing/extractRows";
import { normalizeEvent } from "./parsing/normalizeEvent";
import { resolveRows } from "./parsing/resolveRows";
import { ParseError, type ResolvedEvent } from "./parsing/rows";
import type { ParsedTrip, UnparsedEvent } from "./types";
import type { CalendarEvent } from "../../platform/interfaces";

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

export function parseSchedule(events: CalendarEvent[], options: ParseOptions): ParseResult {
  const resolvedEvents: ResolvedEvent[] = [];
  const unparsedEvents: UnparsedEvent[] = [];

  for (const event of events) {
    try {
      const normalizedEvent = normalizeEvent(event);
      resolvedEvents.push(resolveRows(extractRows(normalizedEvent), normalizedEvent));
    } catch (error) {
      if (!(error instanceof ParseError)) throw error;
      unparsedEvents.push({ event, errorCode: error.code });
    }
  }

  const legs = attachAnnotations(
    deduplicateLegs(resolvedEvents.flatMap((event) => event.legs)),
    resolvedEvents.flatMap((event) => event.annotations),
  );
  const homeAirports = options.homeAirports.length > 0 ? options.homeAirports : inferHomeAirports(legs);
  return { trips: groupTrips(legs, homeAirports), unparsedEvents, homeAirports };
}
