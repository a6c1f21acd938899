import type { ParsedLeg, ParseErrorCode } from "../types";

export class ParseError extends Error {
  constructor(readonly code: ParseErrorCode) {
    super(`The event could not be parsed: ${code}`);
  }
}

export interface NormalizedEvent {
  id: string;
  title: string;
  notes: string;
  startMs: number;
  endMs: number;
}

/** A time as the calendar gives it: an instant, or a reading of the airport's clock. */
export type WrittenTime = { epochMs: number } | { minuteOfDay: number; dayOfMonth: number };

/** One fact that a format's extractor reads from an event. */
export type Row =
  | {
      type: "leg";
      flight: string;
      from: string;
      to: string;
      departure: WrittenTime;
      arrival: WrittenTime;
      isDeadhead: boolean;
    }
  | { type: "report"; airport: string; time: WrittenTime }
  | { type: "hotel"; name: string; phone?: string };

/** A fact that belongs to the leg next to `epochMs`, which may come from another event. */
export type Annotation =
  { type: "report"; epochMs: number } | { type: "hotel"; epochMs: number; name: string; phone?: string };

export interface ResolvedEvent {
  legs: ParsedLeg[];
  annotations: Annotation[];
}
