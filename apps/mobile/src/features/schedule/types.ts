import { z } from "zod";

import { findAirport } from "../../geo/airports";
import type { CalendarEvent } from "../../platform/interfaces";

export const airportCodeSchema = z.string().refine((code) => findAirport(code) !== undefined);

export const legSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  flight: z.string(),
  from: airportCodeSchema,
  to: airportCodeSchema,
  departAt: z.iso.datetime(),
  arriveAt: z.iso.datetime(),
  // The remaining fields are present only when the calendar states them.
  reportAt: z.iso.datetime().optional(),
  deadhead: z.literal(true).optional(),
  pairingId: z.string().optional(),
  /** The van before this leg. */
  vanAt: z.iso.datetime().optional(),
  /** The hotel after this leg. */
  hotel: z.object({ name: z.string(), phone: z.string().optional() }).optional(),
});

const layoverSchema = z.object({
  id: z.string(),
  airport: airportCodeSchema,
  startAt: z.iso.datetime(),
  endAt: z.iso.datetime(),
  hotelName: z.string().optional(),
  hotelPhone: z.string().optional(),
  vanAt: z.iso.datetime().optional(),
});

const tripSchema = z.object({
  id: z.string(),
  legs: z.tuple([legSchema], legSchema),
  layovers: z.array(layoverSchema),
});

export const scheduleSchema = z.object({
  trips: z.array(tripSchema),
  // What the calendar dropped recently, kept so that it regains its ID, and so its edits, if it returns.
  removedTrips: z.array(z.object({ item: tripSchema, removedAt: z.iso.datetime() })),
  removedLayovers: z.array(z.object({ item: layoverSchema, removedAt: z.iso.datetime() })),
});

export type NonEmptyArray<Item> = [Item, ...Item[]];

export type Leg = z.infer<typeof legSchema>;
export type Layover = z.infer<typeof layoverSchema>;
export type Trip = z.infer<typeof tripSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;

export type ParsedLeg = Omit<Leg, "id">;
export type ParsedLayover = Omit<Layover, "id">;

export interface ParsedTrip<TripLeg extends ParsedLeg = ParsedLeg> {
  legs: NonEmptyArray<TripLeg>;
  layovers: ParsedLayover[];
}

export type ParseErrorCode =
  "unknown_airport" | "missing_flight" | "missing_route" | "missing_times" | "invalid_times" | "notes_too_long";

export interface UnparsedEvent {
  event: CalendarEvent;
  errorCode: ParseErrorCode;
}
