import { compilePattern, DEADHEAD_WORDS, matchGroups, type Groups } from "./patterns";
import type { ClockTime, Flight, LegRow, PartialDate } from "./rows";

const MONTHS = ["JAN", "FEB", "MAR", "APR", "MAY", "JUN", "JUL", "AUG", "SEP", "OCT", "NOV", "DEC"];
const WEEKDAYS = ["SUN", "MON", "TUE", "WED", "THU", "FRI", "SAT"];
const DUTY_CODES = ["OFF", "DAY", "SBY", "SIM", "RES", "RSV", "RAP", "FLT", "HTL", "STD", "STA", "VAC", "CBT", "TRN"];
const ROSTER_WORDS = new Set([...MONTHS, ...WEEKDAYS, ...DUTY_CODES]);

const FLIGHT_PATTERN = /^(?<carrier>[A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])? ?0*(?<number>\d+[A-Z]?)$/;
const TIME_PATTERN = /^(?<hour>[01]?\d|2[0-3]|24(?=:?00)):?(?<minute>[0-5]\d) ?(?<meridiem>[AP]M)?$/;
const DEADHEAD_PATTERN = compilePattern`(?:^|[^A-Z])(?:${DEADHEAD_WORDS})\b|[(\[][DO][)\]]|^ ?[DO](?: |$)`;
const PASSENGER_COUNT_PATTERN = /[ (]\d{1,3} PAX\b|\bPAX[ :]\d{1,3}\b/;
const PAIRING_ID_PATTERN = /(?:^| )(?<pairingId>(?=[A-Z]{0,7}\d)[A-Z\d]{3,8})(?: |$)/;

/** Many of these words are also airport codes: DAY is Dayton and SAT is San Antonio. */
export function isRosterWord(word: string): boolean {
  return ROSTER_WORDS.has(word);
}

/** True for "SAT-SUN" and "JAN-MAR". */
export function isDateRange(from: string, to: string): boolean {
  return [WEEKDAYS, MONTHS].some((names) => names.includes(from) && names.includes(to));
}

/** `text` must exclude the flight and route, because DD is also a carrier and PAX an airport. */
export function hasDeadheadMarker(text: string | undefined): boolean {
  return text !== undefined && DEADHEAD_PATTERN.test(text.replace(PASSENGER_COUNT_PATTERN, ""));
}

/** Returns the first word of `title` that has 3 to 8 characters, including a digit. */
export function findPairingId(title: string): string | undefined {
  return matchGroups(PAIRING_ID_PATTERN, title)?.pairingId;
}

/** Returns undefined for ground transport ("0000") and duty codes ("SIM320"). */
export function parseFlight(text = ""): Flight | undefined {
  const { carrier = "", number } = matchGroups(FLIGHT_PATTERN, text) ?? {};
  return number && number !== "0" && !isRosterWord(carrier) ? { carrier, number } : undefined;
}

/** `minuteOfDay` is NaN for an impossible time such as "2575", which resolution then rejects. */
export function parseLocalTime(text: string | undefined, date?: PartialDate): ClockTime | undefined {
  if (text === undefined) return undefined;

  const { hour, minute, meridiem } = matchGroups(TIME_PATTERN, text) ?? {};
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem === "PM" ? 12 : 0) : Number(hour);
  return { minuteOfDay: hourOfDay * 60 + Number(minute), date };
}

export function parseUtcTime(text: string | undefined, date?: PartialDate): ClockTime | undefined {
  const time = parseLocalTime(text, date);
  return time && { ...time, utcOffsetMinutes: 0 };
}

/** Reads the groups `year`, `month` ("FEB" or "02"), `day` and `weekday` ("TU" or "TUE"). */
export function parseDate({ year, month, day, weekday }: Groups): PartialDate {
  const date: PartialDate = {};
  if (year) date.year = Number(year);
  if (month) date.monthIndex = MONTHS.includes(month) ? MONTHS.indexOf(month) : Number(month) - 1;
  if (day) date.dayOfMonth = Number(day);
  if (weekday) date.weekdayIndex = WEEKDAYS.findIndex((name) => name.startsWith(weekday));
  return date;
}

/**
 * Reads the groups `flight`, `from`, `to`, `departure` and `arrival`, and the departure's `weekday` and `day`. The
 * leg is a deadhead if `marker` matched or `suffix` holds a marker.
 */
export function parseLegRow(groups: Groups, parseTime = parseLocalTime): LegRow {
  return {
    type: "leg",
    flight: parseFlight(groups.flight),
    from: groups.from ?? "",
    to: groups.to ?? "",
    departure: parseTime(groups.departure, groups.weekday ? parseDate(groups) : undefined),
    arrival: parseTime(groups.arrival),
    isDeadhead: groups.marker !== undefined || hasDeadheadMarker(groups.suffix),
  };
}
