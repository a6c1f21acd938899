import {
  EntityTypes,
  EventStatus,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
} from "expo-calendar";

import type { CalendarReader } from "../interfaces";

export const calendarReader: CalendarReader = {
  getPermission: async () => (await getCalendarPermissions()).status,
  requestPermission: async () => (await requestCalendarPermissions()).status,

  async listCalendars() {
    const calendars = await getCalendars(EntityTypes.EVENT);
    return calendars.map(({ id, title, source }) => ({ id, title, sourceName: source.name }));
  },

  async listEvents(calendarId, start, end) {
    // `get` throws for a deleted calendar, whereas the module's `listEvents` may then read every calendar.
    const calendar = await ExpoCalendar.get(calendarId);
    // Android returns no events for a hidden calendar, which would look like an empty schedule.
    if (calendar.isVisible === false) throw new Error(`Calendar ${calendarId} is hidden`);

    const events = await calendar.listEvents(start, end);
    return events
      .filter((event) => event.status !== EventStatus.CANCELED)
      .map((event) => ({
        id: event.id,
        title: event.title ?? null,
        notes: event.notes ?? null,
        location: event.location ?? null,
        startDate: serializeDate(event.startDate),
        endDate: serializeDate(event.endDate),
        allDay: event.allDay,
        timeZone: event.timeZone ?? null,
      }));
  },
};

function serializeDate(date: string | Date): string {
  return date instanceof Date ? date.toISOString() : date;
}
