import type { CalendarReader } from "../../src/platform/interfaces";
import type { DevStore } from "../devStore";
import { waitForMode } from "./delay";
import { createPermissionStandIn } from "./permission";

export const WORK_CALENDAR = { id: "work", title: "Work schedule", sourceName: "MiCrew" };

const OTHER_CALENDARS = [
  { id: "personal", title: "Personal", sourceName: "On this phone" },
  { id: "family", title: "Family", sourceName: "Shared" },
];

export function createCalendarReaderStandIn(devStore: DevStore): CalendarReader {
  return {
    ...createPermissionStandIn(devStore, "calendarPermission"),
    listCalendars: async () =>
      devStore.getState().calendarMode === "deleted" ? OTHER_CALENDARS : [...OTHER_CALENDARS, WORK_CALENDAR],

    async listEvents(calendarId, start, end) {
      const { calendarMode, calendarEvents } = devStore.getState();
      if (calendarId !== WORK_CALENDAR.id) return [];
      await waitForMode(devStore, "calendarMode");
      if (calendarMode === "failing" || calendarMode === "deleted")
        throw new Error(`calendarMode is "${calendarMode}"`);
      return calendarEvents.filter(
        ({ startDate, endDate }) => new Date(endDate) >= start && new Date(startDate) <= end,
      );
    },
  };
}
