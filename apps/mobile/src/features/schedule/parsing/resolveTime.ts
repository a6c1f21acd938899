// The one place where written times and partial dates become instants.
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../time/instant";
import { getLocalEpochDay, getLocalMinuteOfDay, resolveLocalTime } from "../../../time/wallClock";
import { ParseError, type ClockTime, type NormalizedEvent, type PartialDate } from "./rows";

const HALF_DAY_MS = DAY_MS / 2;

/** Returns undefined for a date that does not exist, such as February 30. */
function toEpochDay(year: number, monthIndex: number, dayOfMonth: number): number | undefined {
  const epochMs = Date.UTC(year, monthIndex, dayOfMonth);
  return new Date(epochMs).getUTCDate() === dayOfMonth ? epochMs / DAY_MS : undefined;
}

/** Returns the epoch day nearest to `referenceDay` that matches `date`. */
function resolveDate({ year, monthIndex, dayOfMonth, weekdayIndex }: PartialDate, referenceDay: number): number {
  const reference = new Date(referenceDay * DAY_MS);
  if (dayOfMonth === undefined) {
    if (weekdayIndex === undefined) return referenceDay;
    // A layover spans at most five dates, so a weekday six days ahead means the day before.
    const daysAhead = (weekdayIndex - reference.getUTCDay() + 7) % 7;
    return referenceDay + (daysAhead === 6 ? -1 : daysAhead);
  }
  if (monthIndex !== undefined && (monthIndex < 0 || monthIndex > 11)) throw new ParseError("invalid_times");

  const [nearestDay] = [0, 1, -1]
    .map((offset) =>
      monthIndex === undefined
        ? toEpochDay(reference.getUTCFullYear(), reference.getUTCMonth() + offset, dayOfMonth)
        : toEpochDay(year ?? reference.getUTCFullYear() + offset, monthIndex, dayOfMonth),
    )
    .filter((epochDay) => epochDay !== undefined)
    .sort((a, b) => Math.abs(a - referenceDay) - Math.abs(b - referenceDay));
  if (nearestDay === undefined) throw new ParseError("invalid_times");
  return nearestDay;
}

/** Returns the date at `epochMs` on the clock that `time` is written in. */
function getClockEpochDay(time: ClockTime, timeZone: string, epochMs: number): number {
  if (time.utcOffsetMinutes === undefined) return getLocalEpochDay(epochMs, timeZone);
  return Math.floor((epochMs + time.utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

/** A local time that a clock change repeats gives the earlier instant, unless that is before `previousMs`. */
function resolveOnDay(time: ClockTime, timeZone: string, epochDay: number, previousMs = -Infinity): number {
  const { minuteOfDay, utcOffsetMinutes } = time;
  if (Number.isNaN(minuteOfDay)) throw new ParseError("invalid_times");
  if (utcOffsetMinutes !== undefined) return epochDay * DAY_MS + (minuteOfDay - utcOffsetMinutes) * MINUTE_MS;

  const epochMs = resolveLocalTime(epochDay, minuteOfDay, timeZone);
  const isSecondOccurrence = epochMs < previousMs && getLocalMinuteOfDay(epochMs + HOUR_MS, timeZone) === minuteOfDay;
  return isSecondOccurrence ? epochMs + HOUR_MS : epochMs;
}

/** Resolves a time that follows `previousMs`. Without a date, it is the first from `previousMs - toleranceMs`. */
export function resolveTimeAfter(time: ClockTime, timeZone: string, previousMs: number, toleranceMs = 0): number {
  if (time.date) {
    const epochDay = resolveDate(time.date, getClockEpochDay(time, timeZone, previousMs));
    return resolveOnDay(time, timeZone, epochDay, previousMs);
  }

  const earliestMs = previousMs - toleranceMs;
  const epochDay = getClockEpochDay(time, timeZone, earliestMs);
  const epochMs = resolveOnDay(time, timeZone, epochDay, previousMs);
  return epochMs >= earliestMs ? epochMs : resolveOnDay(time, timeZone, epochDay + 1, previousMs);
}

/** Resolves a time that precedes `nextMs`. Without a date, it is the last one up to `nextMs`. */
export function resolveTimeBefore(time: ClockTime, timeZone: string, nextMs: number): number {
  const epochDay = getClockEpochDay(time, timeZone, nextMs);
  if (time.date) return resolveOnDay(time, timeZone, resolveDate(time.date, epochDay));

  const epochMs = resolveOnDay(time, timeZone, epochDay);
  return epochMs <= nextMs ? epochMs : resolveOnDay(time, timeZone, epochDay - 1);
}

/** An all-day event starts at UTC midnight on Android and at the device's midnight on iOS. */
function getAllDayEpochDay(startMs: number, deviceTimeZone: string): number {
  return startMs % DAY_MS === 0 ? startMs / DAY_MS : getLocalEpochDay(startMs + HALF_DAY_MS, deviceTimeZone);
}

/** Resolves the first time written in `event`. The event's start supplies only what the date leaves out. */
export function resolveFirstTime(time: ClockTime, timeZone: string, event: NormalizedEvent): number {
  const { startMs, deviceTimeZone } = event;
  if (startMs === undefined) throw new ParseError("invalid_times");

  if (event.isAllDay) {
    return resolveOnDay(time, timeZone, resolveDate(time.date ?? {}, getAllDayEpochDay(startMs, deviceTimeZone)));
  }
  if (time.date) return resolveOnDay(time, timeZone, resolveDate(time.date, getClockEpochDay(time, timeZone, startMs)));

  // A floating start shows the right date and local time in the wrong zone, which can be over 12 hours away.
  if (time.utcOffsetMinutes === undefined) {
    const startZone = [timeZone, event.timeZone, deviceTimeZone, "UTC"].find(
      (zone) => getLocalMinuteOfDay(startMs, zone) === time.minuteOfDay,
    );
    if (startZone) return resolveOnDay(time, timeZone, getLocalEpochDay(startMs, startZone), startMs);
  }
  return resolveTimeBefore(time, timeZone, startMs + HALF_DAY_MS);
}
