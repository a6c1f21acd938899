import { formatInZone } from "../src/format/dates";
import { getAirport } from "../src/geo/airports";
import type { CalendarEvent } from "../src/platform/interfaces";
import { MINUTE_MS, toIsoString } from "../src/time/instant";

/** A leg, with times in minutes from the previous arrival (for the first leg, from the trip's report). */
export type LegTemplate = [
  flight: string,
  route: string,
  groundMinutes: number,
  blockMinutes: number,
  hotelName?: string,
];

const LAYOVER_REPORT_LEAD_MS = 45 * MINUTE_MS;

function formatMiCrewTime(epochMs: number, airport: string): string {
  return formatInZone(epochMs, getAirport(airport).timeZone, "HHmm ddLLL").toUpperCase();
}

/** Writes a trip as Delta's MiCrew does: one event per leg, with report and hotel lines in the notes. */
export function buildTripEvents(legs: LegTemplate[], reportMs: number): CalendarEvent[] {
  let arrivalMs = reportMs;

  return legs.map(([flight, route, groundMinutes, blockMinutes, hotelName], index) => {
    const [from = "", to = ""] = route.split("-");
    const departureMs = arrivalMs + groundMinutes * MINUTE_MS;
    arrivalMs = departureMs + blockMinutes * MINUTE_MS;

    const lines = [`Dep- ${formatMiCrewTime(departureMs, from)}`, `Arr- ${formatMiCrewTime(arrivalMs, to)}`];
    if (index === 0) lines.unshift(`Rpt- ${formatMiCrewTime(reportMs, from)}`);
    if (groundMinutes >= 8 * 60) lines.unshift(`Rpt- ${formatMiCrewTime(departureMs - LAYOVER_REPORT_LEAD_MS, from)}`);
    if (hotelName) lines.push(`LAYOVER   18:00/${to}\n${hotelName}:\t\t\t800-555-0164`);

    return {
      id: `${flight} ${route} ${departureMs}`,
      title: `${flight} : ${from} - ${to}`,
      notes: lines.join("\n\n"),
      location: null,
      startDate: toIsoString(departureMs),
      endDate: toIsoString(arrivalMs),
      allDay: false,
      timeZone: "America/New_York",
    };
  });
}
