import type { ParsedLeg, ParseErrorCode } from "../types";

/** Carries no event text, because notes can name colleagues. */
export class ParseError extends Error {
  constructor(readonly code: ParseErrorCode) {
    super(`The event could not be parsed: ${code}`);
  }
}

/**
 * `title`, `location`, `notes` and `lines` are in the form that patterns match: uppercase, single spaces, every
 * dash or arrow as "-", no space around "-" or ":", no blank lines and no day offsets such as "+1".
 */
export interface NormalizedEvent {
  id: string;
  title: string;
  location: string;
  notes: string;
  lines: string[];
  /** `lines` in their written case and spacing, for text that the user sees. */
  displayLines: string[];
  /** Undefined if the calendar's value is not a valid date. */
  startMs: number | undefined;
  endMs: number | undefined;
  isAllDay: boolean;
  /** Not always an IANA name on iOS. */
  timeZone: string;
  deviceTimeZone: string;
}

export interface PartialDate {
  year?: number;
  /** 0 is January. */
  monthIndex?: number;
  dayOfMonth?: number;
  /** 0 is Sunday. */
  weekdayIndex?: number;
}

/** A time as written. It is local to its airport unless it has `utcOffsetMinutes`. */
export interface ClockTime {
  minuteOfDay: number;
  date?: PartialDate;
  utcOffsetMinutes?: number;
}

export interface Flight {
  /** Empty if the calendar gives none. */
  carrier: string;
  number: string;
}

export type Hotel = NonNullable<ParsedLeg["hotel"]>;

/** One line of a schedule, with its airports and times as written. */
export interface LegRow {
  type: "leg";
  /** Undefined for ground transport, reserve and training. */
  flight: Flight | undefined;
  from: string;
  to: string;
  /** Defaults to the event's start. */
  departure?: ClockTime;
  /** Defaults to the event's end. */
  arrival?: ClockTime;
  /** The calendar marks a time as actual or estimated, not scheduled. */
  hasActualTimes?: boolean;
  isDeadhead: boolean;
  report?: ClockTime;
  /** The stated length of the layover before this row. */
  restMinutes?: number;
  /** The hotel after this row. */
  hotel?: Hotel;
  pairingId?: string;
}

/** A report or van that has an event of its own. */
export interface AnnotationRow {
  type: "report" | "van";
  airport?: string;
  /** Defaults to the event's start. */
  time?: ClockTime;
  pairingId?: string;
}

export type Row = LegRow | AnnotationRow;

export interface ResolvedLeg {
  eventId: string;
  flight: Flight;
  from: string;
  to: string;
  departureMs: number;
  arrivalMs: number;
  timeSource: "event" | "written" | "actual";
  isDeadhead: boolean;
  reportMs?: number;
  vanMs?: number;
  hotel?: Hotel;
  pairingId?: string;
}

/** A fact that belongs to the leg next to `epochMs`, which may come from another event. */
export type Annotation =
  | { type: "report" | "van"; epochMs: number; airport?: string; pairingId?: string }
  | { type: "hotel"; epochMs: number; hotel: Hotel };

export interface ResolvedEvent {
  legs: ResolvedLeg[];
  annotations: Annotation[];
}
