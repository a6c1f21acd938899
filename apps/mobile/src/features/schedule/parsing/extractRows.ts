import { extractApaCalendarSync } from "./formats/apaCalendarSync";
import { extractChopeCrew } from "./formats/chopeCrew";
import { extractCondorCube } from "./formats/condorCube";
import { extractCrewAccessDuty } from "./formats/crewAccessDuty";
import { extractCrewAccessLeg } from "./formats/crewAccessLeg";
import { extractCrewHubTrip } from "./formats/crewHubTrip";
import { extractECrew } from "./formats/eCrew";
import { extractFlicaPairing } from "./formats/flicaPairing";
import { extractFlightCrewViewDuty } from "./formats/flightCrewViewDuty";
import { extractFlighty } from "./formats/flighty";
import { extractLufthansaMyTime } from "./formats/lufthansaMyTime";
import { extractMiCrewLeg } from "./formats/miCrewLeg";
import { extractMiCrewRotation } from "./formats/miCrewRotation";
import { extractMobileCci } from "./formats/mobileCci";
import { extractNavblueLeg } from "./formats/navblueLeg";
import { extractOffblock } from "./formats/offblock";
import { extractQantasRoster } from "./formats/qantasRoster";
import { extractRosterBusterDuty } from "./formats/rosterBusterDuty";
import { extractRosterBusterLeg } from "./formats/rosterBusterLeg";
import { extractSkedPlusPairing } from "./formats/skedPlusPairing";
import { extractSwissLeg } from "./formats/swissLeg";
import { extractTitleLeg } from "./formats/titleLeg";
import { extractTripIt } from "./formats/tripIt";
import { isFlightWithoutRoute, isRouteWithoutFlight } from "./parseTitle";
import { ParseError, type NormalizedEvent, type Row } from "./rows";

const CANCELLED_PATTERN = /\b(?:CANCELL?ED|CXLD|CNLD)\b/;

/** Ordered from the most specific format to the most general. */
const EXTRACTORS = [
  // Legs listed in the notes.
  extractMiCrewRotation,
  extractCrewAccessDuty,
  extractCrewHubTrip,
  extractECrew,
  extractFlicaPairing,
  extractFlightCrewViewDuty,
  extractRosterBusterDuty,
  extractSkedPlusPairing,
  // One leg, report or van per event.
  extractMiCrewLeg,
  extractCrewAccessLeg,
  extractFlighty,
  extractLufthansaMyTime,
  extractMobileCci,
  extractNavblueLeg,
  extractOffblock,
  extractQantasRoster,
  extractRosterBusterLeg,
  extractSwissLeg,
  extractTripIt,
  // A title leg whose notes hold no times.
  extractApaCalendarSync,
  extractChopeCrew,
  extractCondorCube,
  extractTitleLeg,
];

/** Returns the rows of the first format that recognizes `event`. Throws a `ParseError` for an incomplete flight. */
export function extractRows(event: NormalizedEvent): Row[] {
  if (CANCELLED_PATTERN.test(event.title)) return [];

  for (const extractFormat of EXTRACTORS) {
    const rows = extractFormat(event);
    if (rows.length > 0) return rows;
  }
  if (isFlightWithoutRoute(event)) throw new ParseError("missing_route");
  if (isRouteWithoutFlight(event)) throw new ParseError("missing_flight");
  return [];
}
