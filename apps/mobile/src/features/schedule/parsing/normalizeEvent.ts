import { DateTime } from "luxon";

import type { CalendarEvent } from "../../../platform/interfaces";
import { normalizeTypedFlight } from "./normalizeTypedFlight";
import { ParseError, type NormalizedEvent } from "./rows";

const MAX_NOTES_LENGTH = 20_000;
const MAX_FIELD_LENGTH = 500;
const MAX_EPOCH_MS = Date.UTC(3000, 0);

/** Soft hyphen, zero-width characters, direction marks and emoji variation selectors. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0e|\ufe0f/g;
/** Hyphens, dashes, horizontal arrows (also "->" and "=>") and the airplane glyph. */
const DASH_PATTERN = /=?[->\u2010-\u2015\u2212\ufe58\ufe63\uff0d→↔↦⇀⇄⇒⇢⇨⇾⟶⟹⭢⮕▶►›»✈\u2794\u2799-\u27be]+/g;
const LINE_BREAK_PATTERN = /[\r\u0085\u2028\u2029]/g;
/** The order of a schedule's times already implies these offsets. */
const DAY_OFFSET_PATTERN = / ?(?:[⁺⁻][¹²]|\(\+[12]\)|\/?\+[12]\b|\/-1\b)/g;
const LEADING_SYMBOLS_PATTERN = /^(?:[ *\-\u2000-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff])+/;

/** Calendar providers do not always honor the declared field types. */
function readString(value: unknown): string {
  return typeof value === "string" ? value : "";
}

function toDisplayText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, "")
    .replace(DASH_PATTERN, "-")
    .replace(LINE_BREAK_PATTERN, "\n")
    .replace(/[^\S\n]+/g, " ")
    .replace(/ ?\n\s*/g, "\n")
    .trim();
}

function toMatchText(displayText: string): string {
  return displayText.toUpperCase().replace(DAY_OFFSET_PATTERN, "").replace(/ ?- ?/g, "-").replace(/ ?: ?/g, ":");
}

function normalizeField(value: unknown): string {
  const text = readString(value).slice(0, MAX_FIELD_LENGTH);
  return text && toMatchText(toDisplayText(text).replaceAll("\n", " ")).replace(LEADING_SYMBOLS_PATTERN, "");
}

function parseEventDate(value: unknown, deviceTimeZone: string): number | undefined {
  const text = readString(value).slice(0, MAX_FIELD_LENGTH);
  // `Date.parse` is much faster than luxon, but would read a value without an offset in the process's zone.
  const epochMs = text.endsWith("Z") ? Date.parse(text) : DateTime.fromISO(text, { zone: deviceTimeZone }).toMillis();
  return epochMs >= 0 && epochMs < MAX_EPOCH_MS ? epochMs : undefined;
}

/** Throws a `ParseError` if the notes are over 20,000 characters. */
export function normalizeEvent(event: CalendarEvent, deviceTimeZone: string): NormalizedEvent {
  const rawNotes = readString(event.notes);
  if (rawNotes.length > MAX_NOTES_LENGTH) throw new ParseError("notes_too_long");

  const displayNotes = toDisplayText(rawNotes);
  const notes = toMatchText(displayNotes);
  return {
    id: readString(event.id),
    title: normalizeTypedFlight(normalizeField(event.title)),
    location: normalizeField(event.location),
    notes,
    lines: notes.split("\n"),
    displayLines: displayNotes.split("\n"),
    startMs: parseEventDate(event.startDate, deviceTimeZone),
    endMs: parseEventDate(event.endDate, deviceTimeZone),
    isAllDay: event.allDay === true,
    timeZone: readString(event.timeZone).slice(0, MAX_FIELD_LENGTH) || deviceTimeZone,
    deviceTimeZone,
  };
}
