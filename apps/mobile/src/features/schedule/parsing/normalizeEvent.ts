import { ParseError, type NormalizedEvent } from "./rows";
import type { CalendarEvent } from "../../../platform/interfaces";

const MAX_NOTES_LENGTH = 20_000;

function normalizeEventText(text: string | null): string {
  return (text ?? "")
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\ufeff]/g, "")
    .replace(/[\u2010-\u2015\u2212→]/g, "-")
    .replace(/[^\S\n]+/g, " ")
    .replace(/ ?\n\s*/g, "\n")
    .trim();
}

export function normalizeEvent(event: CalendarEvent): NormalizedEvent {
  if (event.notes && event.notes.length > MAX_NOTES_LENGTH) throw new ParseError("notes_too_long");

  return {
    id: event.id,
    title: normalizeEventText(event.title),
    notes: normalizeEventText(event.notes),
    startMs: Date.parse(event.startDate),
    endMs: Date.parse(event.endDate),
  };
}
