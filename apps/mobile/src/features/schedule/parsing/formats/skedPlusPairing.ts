import { extractLineRows, type LineFormat } from "../extractLineRows";
import { findPairingId, parseDate, parseLegRow, parseLocalTime } from "../parseFields";
import { compilePattern, FLIGHT, MARKER, TIME } from "../patterns";
import type { NormalizedEvent, Row } from "../rows";

const AIRCRAFT = String.raw`(?<aircraft>(?: \S{1,8}){0,3})`;
const STATIONS_AND_TIMES = `(?<from>[A-Z]{3}) (?<to>[A-Z]{3}) (?<departure>${TIME}) (?<arrival>${TIME})`;

const FORMAT: LineFormat = {
  leg: {
    pattern: compilePattern`^\d\d?\. ${MARKER}\*?${FLIGHT}\*?${AIRCRAFT} ${STATIONS_AND_TIMES}(?<suffix>.*)`,
    parseLine: (groups, { title }) => ({
      ...parseLegRow({ ...groups, suffix: `${groups.aircraft}${groups.suffix}` }),
      pairingId: findPairingId(title),
    }),
  },
  headers: [
    {
      pattern: compilePattern`^[A-Z]{3,6}DAY (?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>20\d\d)(?: REPORT:(?<time>${TIME}))?`,
      parseLine: (groups) => ({ date: parseDate(groups), report: parseLocalTime(groups.time) }),
    },
  ],
};

/**
 * SkyWest SkedPlus+, one event per pairing, in local times. A duty stays under its day header past midnight. An
 * asterisk before the flight number is not a deadhead marker.
 *
 *     S2207 CR9
 *     Monday 09-13-2027   Report: 06:20
 *     1. 4102  CR9  N000SK  SLC  BZN  07:05  08:25  Block: 1:20
 *     2. *4103  CR9  N000SK  BZN  SLC  09:05  10:30  Block: 1:25
 */
export function extractSkedPlusPairing(event: NormalizedEvent): Row[] {
  return extractLineRows(event, FORMAT);
}
