import type { DateTime } from "luxon";
import { shallow } from "zustand/shallow";

import { getDeviceTimeZone } from "../../platform/deviceTimeZone";
import type { CalendarReader } from "../../platform/interfaces";
import { createRandomId } from "../../storage/ids";
import { toIsoString } from "../../time/instant";
import { getProfile } from "../profile/profileStore";
import { mergeSchedule } from "./mergeSchedule";
import { parseSchedule } from "./parseSchedule";
import { listScheduleChanges } from "./scheduleChanges";
import { useCalendarStatus, useScheduleStore, type CalendarErrorCode } from "./scheduleStore";

const LOOKBACK_DAYS = 14;
const LOOKAHEAD_DAYS = 90;

type ParseResult = ReturnType<typeof parseSchedule>;

export async function parseCalendar(
  calendarReader: CalendarReader,
  calendarId: string,
  now: DateTime<true>,
): Promise<ParseResult> {
  const events = await calendarReader.listEvents(
    calendarId,
    now.minus({ days: LOOKBACK_DAYS }).toJSDate(),
    now.plus({ days: LOOKAHEAD_DAYS }).toJSDate(),
  );
  return parseSchedule(events, { homeAirports: getProfile().homeAirports, deviceTimeZone: getDeviceTimeZone() });
}

function storeSchedule(calendarId: string, result: ParseResult, now: DateTime<true>): void {
  const previous = useScheduleStore.getState();
  const isSameCalendar = previous.calendarId === calendarId;
  // An empty read infers no home airport.
  const homeAirports = result.homeAirports.length > 0 ? result.homeAirports : previous.homeAirports;
  const schedule = mergeSchedule(previous.schedule, result.trips, { homeAirports, now, createId: createRandomId });
  if (isSameCalendar && schedule === previous.schedule && shallow(homeAirports, previous.homeAirports)) return;

  const changes = isSameCalendar
    ? listScheduleChanges({ trips: previous.schedule.trips, changes: previous.changes }, schedule.trips, now)
    : [];
  useScheduleStore.setState({ schedule, calendarId, homeAirports, changes });
}

async function readSelectedCalendar(
  calendarReader: CalendarReader,
  now: DateTime<true>,
): Promise<CalendarErrorCode | null> {
  const { calendar } = getProfile();
  if ((await calendarReader.getPermission()) !== "granted") return "permission_denied";
  if (!calendar) return "not_selected";
  if (!(await calendarReader.listCalendars()).some(({ id }) => id === calendar.id)) return "calendar_missing";

  const result = await parseCalendar(calendarReader, calendar.id, now);
  // The selection can change, or the phone's data be cleared, during the read.
  if (getProfile().calendar?.id !== calendar.id) return null;

  storeSchedule(calendar.id, result, now);
  useCalendarStatus.setState({ checkedAt: toIsoString(now), unparsedEvents: result.unparsedEvents });
  return null;
}

/** Reads the selected calendar into the schedule store. A failed read changes only the calendar status. */
export async function readCalendar(calendarReader: CalendarReader, now: DateTime<true>): Promise<void> {
  const errorCode = await readSelectedCalendar(calendarReader, now).catch(() => "read_failed" as const);
  useCalendarStatus.setState({ errorCode });
}
