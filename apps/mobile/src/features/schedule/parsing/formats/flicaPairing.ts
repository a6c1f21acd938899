import { extractLineRows, type LineFormat } from "../extractLineRows";
import { findPairingId, parseLegRow, parseLocalTime } from "../parseFields";
import { compilePattern, FLIGHT, MARKER, ROUTE, TIME, WEEKDAY } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const FORMAT: LineFormat = {
  leg: {
    pattern: compilePattern`^${WEEKDAY} ${MARKER}${FLIGHT} ${ROUTE} (?<departure>${TIME}) (?<arrival>${TIME})(?<suffix>.*)`,
    parseLine: (groups, { title }) => ({ ...parseLegRow(groups), pairingId: findPairingId(title) }),
  },
  headers: [
    {
      pattern: compilePattern`^CHECK[ -]IN:(?<time>${TIME})`,
      parseLine: ({ time }) => ({ report: parseLocalTime(time) }),
    },
  ],
};

/**
 * FLICA, one event per pairing. A leg has its weekday, local departure and arrival, and block time.
 *
 *     D3305
 *     Check In: 13:15
 *     Mo 611 Den-Sna 1415 1540 0225
 *     Tu 612 Sna-Den 0805 1125 0220Dh
 */
export function extractFlicaPairing(event: NormalizedEvent): Row[] {
  return extractLineRows(event, FORMAT);
}
