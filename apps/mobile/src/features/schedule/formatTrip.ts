import { formatDate } from "../../format/dates";
import { formatCount, joinParts } from "../../format/text";
import { getAirport } from "../../geo/airports";
import { listRouteCodes } from "../../geo/listRouteCodes";
import { DAY_MS } from "../../time/instant";
import { getLocalEpochDay } from "../../time/wallClock";
import { getLastLeg, getReportTime } from "./duties";
import type { Leg, Trip } from "./types";

/** Returns the local dates of the first report and the last arrival, as epoch days. */
function getTripDays(trip: Trip): { firstDay: number; lastDay: number } {
  const [firstLeg] = trip.legs;
  const lastLeg = getLastLeg(trip);
  const firstDay = getLocalEpochDay(getReportTime(firstLeg), getAirport(firstLeg.from).timeZone);
  return { firstDay, lastDay: Math.max(firstDay, getLocalEpochDay(lastLeg.arriveAt, getAirport(lastLeg.to).timeZone)) };
}

/** "Feb 9", "Feb 9 – 11" or "Feb 26 – Mar 1" */
export function formatTripDates(trip: Trip): string {
  const { firstDay, lastDay } = getTripDays(trip);
  const firstDate = formatDate(firstDay * DAY_MS, "UTC");
  const lastDate = formatDate(lastDay * DAY_MS, "UTC");
  if (firstDay === lastDay) return firstDate;

  const [lastMonth = "", lastDayOfMonth] = lastDate.split(" ");
  return `${firstDate} – ${firstDate.startsWith(lastMonth) ? lastDayOfMonth : lastDate}`;
}

/** "3 days · 5 legs" */
export function formatTripLength(trip: Trip): string {
  const { firstDay, lastDay } = getTripDays(trip);
  return joinParts(formatCount(lastDay - firstDay + 1, "day"), formatCount(trip.legs.length, "leg"));
}

/** "ATL · ORD · DEN" */
export function formatTripRoute(trip: Trip): string {
  return joinParts(...listRouteCodes(trip.legs));
}

/** Returns "+1" or "−1" if the leg arrives on another local date than it departs, otherwise "". */
export function formatArrivalDayOffset({ from, to, departAt, arriveAt }: Leg): string {
  const dayOffset =
    getLocalEpochDay(arriveAt, getAirport(to).timeZone) - getLocalEpochDay(departAt, getAirport(from).timeZone);
  if (dayOffset === 0) return "";
  return dayOffset > 0 ? `+${dayOffset}` : `−${-dayOffset}`;
}
