import { ParseError, type NormalizedEvent, type ResolvedEvent, type Row, type WrittenTime } from "./rows";
import { findAirport } from "../../../geo/airports";
import { DAY_MS, toIsoString } from "../../../time/instant";
import { resolveLocalTime } from "../../../time/wallClock";

function resolveTime(time: WrittenTime, airportCode: string, event: NormalizedEvent): number {
  const airport = findAirport(airportCode.toUpperCase());
  if (!airport) throw new ParseError("unknown_airport");
  if ("epochMs" in time) return time.epochMs;

  const epochDay = [0, -1, 1, 2]
    .map((dayOffset) => Math.floor(event.startMs / DAY_MS) + dayOffset)
    .find((candidate) => new Date(candidate * DAY_MS).getUTCDate() === time.dayOfMonth);
  if (epochDay === undefined) throw new ParseError("invalid_times");
  return resolveLocalTime(epochDay, time.minuteOfDay, airport.timeZone);
}

/** Converts the written times of one event's rows to instants. */
export function resolveRows(rows: Row[], event: NormalizedEvent): ResolvedEvent {
  const resolved: ResolvedEvent = { legs: [], annotations: [] };
  let arrivalMs = event.endMs;

  for (const row of rows) {
    if (row.type === "report") {
      resolved.annotations.push({ type: "report", epochMs: resolveTime(row.time, row.airport, event) });
    } else if (row.type === "hotel") {
      resolved.annotations.push({ ...row, epochMs: arrivalMs });
    } else {
      const departureMs = resolveTime(row.departure, row.from, event);
      arrivalMs = resolveTime(row.arrival, row.to, event);
      if (!(departureMs < arrivalMs)) throw new ParseError("invalid_times");
      if (row.from === row.to) continue;

      resolved.legs.push({
        eventId: event.id,
        flight: row.flight,
        from: row.from,
        to: row.to,
        departAt: toIsoString(departureMs),
        arriveAt: toIsoString(arrivalMs),
        ...(row.isDeadhead && { deadhead: true }),
      });
    }
  }
  return resolved;
}
