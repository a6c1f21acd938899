import { ExpoCalendar, getCalendars } from "expo-calendar";

import { calendarReader } from "./calendarReader";

jest.mock("expo-calendar", () => ({
  EntityTypes: { EVENT: "event" },
  EventStatus: { CANCELED: "canceled" },
  ExpoCalendar: { get: jest.fn() },
  getCalendars: jest.fn(),
}));

const EVENT = {
  id: "1",
  startDate: "2027-02-09T13:00:00.000Z",
  endDate: new Date("2027-02-09T15:00:00Z"),
  allDay: false,
};

function listEventsOf(calendar) {
  ExpoCalendar.get.mockResolvedValueOnce(calendar);
  return calendarReader.listEvents("work", new Date(0), new Date(1));
}

it("lists event calendars with their source", async () => {
  getCalendars.mockResolvedValueOnce([{ id: "work", title: "Work", source: { name: "iCloud" } }]);

  expect(await calendarReader.listCalendars()).toEqual([{ id: "work", title: "Work", sourceName: "iCloud" }]);
  expect(getCalendars).toHaveBeenCalledWith("event");
});

it("gives missing text as null and dates as strings", async () => {
  expect(await listEventsOf({ listEvents: async () => [EVENT] })).toEqual([
    { ...EVENT, endDate: "2027-02-09T15:00:00.000Z", title: null, notes: null, location: null, timeZone: null },
  ]);
});

it("omits cancelled events", async () => {
  expect(await listEventsOf({ listEvents: async () => [{ ...EVENT, status: "canceled" }] })).toEqual([]);
});

it("rejects for a hidden calendar instead of returning no events", async () => {
  await expect(listEventsOf({ isVisible: false, listEvents: async () => [] })).rejects.toThrow("hidden");
});
