import { parseHotel } from "../parseHotel";
import { findTitleLeg } from "../parseTitle";
import type { NormalizedEvent, Row } from "../rows";

/** The circumflex can be precomposed, combining or absent. */
const HOTEL_LABEL_PATTERN = /^H(?:Ô|O\u0302?)TEL ?: ?/im;

/**
 * ChopeCREW (Air France), one event per leg. "MEP" in place of the aircraft type marks a deadhead.
 *
 *     AF1750 | CDG - CPH | 321
 *     Hôtel : Havnelys Hus
 */
export function extractChopeCrew(event: NormalizedEvent): Row[] {
  const row = HOTEL_LABEL_PATTERN.test(event.notes) && findTitleLeg(event);
  if (!row) return [];

  const hotelIndex = event.lines.findIndex((line) => HOTEL_LABEL_PATTERN.test(line));
  const hotelLines = event.displayLines.slice(hotelIndex).map((line) => line.replace(HOTEL_LABEL_PATTERN, ""));
  return [{ ...row, hotel: parseHotel(hotelLines) }];
}
