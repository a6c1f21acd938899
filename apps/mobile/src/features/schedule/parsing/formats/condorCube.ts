import { findAirport } from "../../../../geo/airports";
import { parseHotel } from "../parseHotel";
import { findTitleLeg } from "../parseTitle";
import type { NormalizedEvent, Row } from "../rows";

/**
 * Condor, one event per leg. Check-in and pickup are events titled "C/I" and "P/U", with the airport as location.
 *
 *     DE2116 FRA-CUN
 *     CP 000000A CREW, ONE (FRA)
 *     Hotel
 *     Laguna Azul Resort
 *     +52 998 555 0100
 */
export function extractCondorCube(event: NormalizedEvent): Row[] {
  if (event.title === "C/I" || event.title === "P/U") {
    return [{ type: event.title === "C/I" ? "report" : "van", airport: findAirport(event.location)?.code }];
  }

  const headingIndex = event.lines.indexOf("HOTEL");
  const row = headingIndex >= 0 && findTitleLeg(event);
  return row ? [{ ...row, hotel: parseHotel(event.displayLines.slice(headingIndex + 1)) }] : [];
}
