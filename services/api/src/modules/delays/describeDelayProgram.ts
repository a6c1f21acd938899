import { DateTime, Duration } from "luxon";

import { findAirport } from "../../geo/airports.ts";
import type { DelayProgram } from "./schemas.ts";

const LOCALE = "en-US";
const REASON_CATEGORY_PATTERN = /^(weather|wx|volume|vol) ?[/:] ?/;

export interface AlertText {
  title: string;
  message: string;
}

function describeEnd({ airport, endAt }: DelayProgram, now: Date): string {
  // The feed can list a stop past its stated end.
  if (!endAt || new Date(endAt) <= now) return "";
  const zone = findAirport(airport)?.timeZone ?? "utc";
  return ` until ${DateTime.fromISO(endAt, { zone, locale: LOCALE }).toFormat("h:mm a ZZZZ")}`;
}

function describeAverageDelay({ averageDelayMinutes }: DelayProgram): string {
  if (!averageDelayMinutes) return "";
  const duration = Duration.fromObject({ minutes: averageDelayMinutes }, { locale: LOCALE }).rescale();
  return ` by ${duration.toHuman({ listStyle: "long" })} on average`;
}

function describeReason({ reason }: DelayProgram): string {
  const cause = reason?.toLowerCase().replace(REASON_CATEGORY_PATTERN, "");
  return cause && cause !== "other" ? ` Reason: ${cause}.` : "";
}

/** Returns the text of the push for `program`. */
export function describeDelayProgram(program: DelayProgram, now: Date): AlertText {
  const isGroundStop = program.type === "ground_stop";
  const effect = isGroundStop ? "held on the ground" : `delayed${describeAverageDelay(program)}`;
  return {
    title: `${isGroundStop ? "Ground stop" : "Ground delay"} at ${program.airport}`,
    message: `Flights to ${program.airport} are ${effect}${describeEnd(program, now)}.${describeReason(program)}`,
  };
}
