import { z } from "zod";
import { create } from "zustand";

import { createPersistedStore } from "../../storage/persistedStore";
import { scheduleChangeSchema } from "./scheduleChanges";
import { airportCodeSchema, scheduleSchema, type Trip, type UnparsedEvent } from "./types";

export const useScheduleStore = createPersistedStore({
  name: "schedule",
  version: 1,
  schema: z.object({
    schedule: scheduleSchema,
    /** The calendar that `schedule` was read from. */
    calendarId: z.string().nullable(),
    /** The profile's home airports, or the inferred one until the user confirms it. */
    homeAirports: z.array(airportCodeSchema),
    /** Changes that the user has not dismissed. */
    changes: z.array(scheduleChangeSchema),
  }),
  initialState: {
    schedule: { trips: [], removedTrips: [], removedLayovers: [] },
    calendarId: null,
    homeAirports: [],
    changes: [],
  },
});

export type CalendarErrorCode = "not_selected" | "permission_denied" | "calendar_missing" | "read_failed";

interface CalendarStatus {
  checkedAt: string | null;
  errorCode: CalendarErrorCode | null;
  unparsedEvents: UnparsedEvent[];
}

/** The outcome of the latest calendar read. It is not stored, because every launch reads the calendar. */
export const useCalendarStatus = create<CalendarStatus>(() => ({
  checkedAt: null,
  errorCode: null,
  unparsedEvents: [],
}));

export function useTrips(): Trip[] {
  return useScheduleStore((state) => state.schedule.trips);
}

export function getTrips(): Trip[] {
  return useScheduleStore.getState().schedule.trips;
}

export function useHomeAirports(): string[] {
  return useScheduleStore((state) => state.homeAirports);
}

export function dismissScheduleChanges(): void {
  useScheduleStore.setState({ changes: [] });
}
