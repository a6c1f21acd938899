import { z } from "zod";

import { getAirport } from "../../geo/airports";
import { createPersistedStore } from "../../storage/persistedStore";
import type { Layover } from "../schedule/types";
import { formatCalendarHotelName, normalizeHotelName } from "./hotelDetails";

const hotelNoteSchema = z.object({
  cityId: z.string(),
  name: z.string(),
  deskHours: z.string(),
  gymHours: z.string(),
  breakfastHours: z.string(),
  phone: z.string(),
  address: z.string(),
  wifiName: z.string(),
  /** The password's key in secure storage, or null if there is no password. */
  wifiPasswordKey: z.string().nullable(),
  notes: z.string(),
});

export type HotelNote = z.infer<typeof hotelNoteSchema>;

export const useHotelStore = createPersistedStore({
  name: "hotels",
  version: 1,
  schema: z.object({
    /** Keyed by city and normalized name, so that the next stay at a hotel finds its note. */
    notesByHotelKey: z.record(z.string(), hotelNoteSchema),
    /** The hotel that the user entered, and the one that the calendar named at that time. */
    choicesByLayoverId: z.record(z.string(), z.object({ name: z.string(), calendarName: z.string().nullable() })),
  }),
  initialState: { notesByHotelKey: {}, choicesByLayoverId: {} },
});

export function updateHotelNote(hotelKey: string, changes: Partial<HotelNote>): void {
  const { notesByHotelKey } = useHotelStore.getState();
  const note = notesByHotelKey[hotelKey];
  if (note) useHotelStore.setState({ notesByHotelKey: { ...notesByHotelKey, [hotelKey]: { ...note, ...changes } } });
}

export interface LayoverHotel {
  key: string;
  name: string;
  note?: HotelNote;
  calendarPhone?: string;
}

export function buildHotelKey(layover: Layover, hotelName: string): string {
  return `${getAirport(layover.airport).cityId}:${normalizeHotelName(hotelName)}`;
}

/** Returns the hotel that the user entered, unless the calendar has named another one since. */
export function useLayoverHotel(layover: Layover | undefined): LayoverHotel | undefined {
  const { notesByHotelKey, choicesByLayoverId } = useHotelStore();
  if (!layover) return undefined;

  const { hotelName, hotelPhone } = layover;
  const choice = choicesByLayoverId[layover.id];
  const name = hotelName && hotelName !== choice?.calendarName ? formatCalendarHotelName(hotelName) : choice?.name;
  if (!name) return undefined;

  const key = buildHotelKey(layover, name);
  const note = notesByHotelKey[key];
  return {
    key,
    name: note?.name ?? name,
    note,
    calendarPhone: key === buildHotelKey(layover, hotelName ?? "") ? hotelPhone : undefined,
  };
}
