import { findAirport, type Airport } from "../../../geo/airports";
import { HOUR_MS, MINUTE_MS } from "../../../time/instant";
import { MAX_ANNOTATION_GAP_MS } from "./attachAnnotations";
import { resolveFirstTime, resolveTimeAfter, resolveTimeBefore } from "./resolveTime";
import {
  ParseError,
  type Annotation,
  type AnnotationRow,
  type LegRow,
  type NormalizedEvent,
  type ResolvedEvent,
  type ResolvedLeg,
  type Row,
} from "./rows";

const MAX_BLOCK_MS = 23 * HOUR_MS;
/** A late actual arrival can be after the next scheduled departure, which is then not a day later. */
const MAX_OVERLAP_MS = 3 * HOUR_MS;

function getEventTime(event: NormalizedEvent, field: "startMs" | "endMs"): number {
  const epochMs = event[field];
  if (event.isAllDay) throw new ParseError("missing_times");
  if (epochMs === undefined) throw new ParseError("invalid_times");
  return epochMs;
}

function resolveDeparture(row: LegRow, timeZone: string, event: NormalizedEvent, previousArrivalMs?: number): number {
  const { departure, report, restMinutes = 0 } = row;
  if (!departure) return getEventTime(event, "startMs");

  // An undated departure takes its date from the report, which can be on the day before.
  const firstTime = report && !departure.date ? report : departure;
  const firstTimeMs =
    previousArrivalMs === undefined
      ? resolveFirstTime(firstTime, timeZone, event)
      : resolveTimeAfter(firstTime, timeZone, previousArrivalMs + restMinutes * MINUTE_MS, MAX_OVERLAP_MS);
  return firstTime === departure ? firstTimeMs : resolveTimeAfter(departure, timeZone, firstTimeMs, MAX_OVERLAP_MS);
}

/** Returns undefined if the stated report is after the departure, or too early to belong to it. */
function resolveReport({ report }: LegRow, timeZone: string, departureMs: number): number | undefined {
  if (!report) return undefined;
  const reportMs = resolveTimeBefore(report, timeZone, departureMs);
  return reportMs <= departureMs && departureMs - reportMs <= MAX_ANNOTATION_GAP_MS ? reportMs : undefined;
}

function getTimeSource(row: LegRow): ResolvedLeg["timeSource"] {
  if (row.hasActualTimes) return "actual";
  return row.departure ? "written" : "event";
}

/** Ground transport and air returns are not legs, but their report and hotel belong to the legs around them. */
function listNonFlightAnnotations({ hotel, pairingId }: LegRow, departureMs: number, reportMs?: number): Annotation[] {
  const annotations: Annotation[] = [];
  if (reportMs !== undefined) annotations.push({ type: "report", epochMs: reportMs, pairingId });
  if (hotel) annotations.push({ type: "hotel", epochMs: departureMs, hotel });
  return annotations;
}

function resolveAnnotationRow(row: AnnotationRow, event: NormalizedEvent): Annotation {
  const airport = row.airport === undefined ? undefined : resolveAirport(row.airport);
  const epochMs =
    row.time && airport ? resolveFirstTime(row.time, airport.timeZone, event) : getEventTime(event, "startMs");
  return { type: row.type, epochMs, airport: airport?.code, pairingId: row.pairingId };
}

function resolveAirport(code: string): Airport {
  const airport = findAirport(code);
  if (!airport) throw new ParseError("unknown_airport");
  return airport;
}

function isFlightRow(row: Row): row is LegRow & Pick<ResolvedLeg, "flight"> {
  return row.type === "leg" && row.flight !== undefined && row.from !== row.to;
}

function resolveRowsInOrder(rows: Row[], event: NormalizedEvent): ResolvedEvent {
  const legs: ResolvedLeg[] = [];
  const annotations: Annotation[] = [];
  let previousArrivalMs: number | undefined;

  for (const row of rows) {
    if (row.type !== "leg") {
      annotations.push(resolveAnnotationRow(row, event));
      continue;
    }
    // A hotel or training center can have a station code that is not an airport's.
    if (!isFlightRow(row) && !(findAirport(row.from) && findAirport(row.to))) continue;

    const origin = resolveAirport(row.from);
    const destination = resolveAirport(row.to);
    const departureMs = resolveDeparture(row, origin.timeZone, event, previousArrivalMs);
    const reportMs = resolveReport(row, origin.timeZone, departureMs);
    const arrivalMs = row.arrival
      ? resolveTimeAfter(row.arrival, destination.timeZone, departureMs)
      : getEventTime(event, "endMs");
    previousArrivalMs = arrivalMs;

    if (!isFlightRow(row)) {
      annotations.push(...listNonFlightAnnotations(row, departureMs, reportMs));
      continue;
    }
    if (!(departureMs < arrivalMs && arrivalMs - departureMs <= MAX_BLOCK_MS)) throw new ParseError("invalid_times");

    legs.push({
      eventId: event.id,
      flight: row.flight,
      from: origin.code,
      to: destination.code,
      departureMs,
      arrivalMs,
      timeSource: getTimeSource(row),
      isDeadhead: row.isDeadhead,
      reportMs,
      hotel: row.hotel,
      pairingId: row.pairingId,
    });
  }
  return { legs, annotations };
}

/** Converts one event's rows to airports and instants. Throws a `ParseError` only if the event holds a flight. */
export function resolveRows(rows: Row[], event: NormalizedEvent): ResolvedEvent {
  try {
    return resolveRowsInOrder(rows, event);
  } catch (error) {
    if (error instanceof ParseError && !rows.some(isFlightRow)) return { legs: [], annotations: [] };
    throw error;
  }
}
