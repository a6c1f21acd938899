import { formatDuration } from "../../format/durations";
import type { Formatter } from "../../format/formatter";
import { capitalizeText } from "../../format/text";
import { getAirport } from "../../geo/airports";
import { isBefore, MINUTE_MS, type Instant } from "../../time/instant";
import type { Leg } from "../schedule/types";
import type { DelayProgram } from "./delayStatus";

/** "Low ceilings. Average delay 41m. Until 08:30 CST." */
export function describeProgram(
  { airport, reason, averageDelayMinutes, endAt }: DelayProgram,
  formatter: Formatter,
): string {
  const sentences = [
    reason ? capitalizeText(reason).replace(/\.$/, "") : "No reason given",
    averageDelayMinutes !== null && `Average delay ${formatDuration(averageDelayMinutes * MINUTE_MS)}`,
    endAt && `Until ${formatter.formatAirportTime(endAt, getAirport(airport))}`,
  ];
  return `${sentences.filter(Boolean).join(". ")}.`;
}

/** A program holds flights bound for its airport, so it affects an arrival directly and a departure indirectly. */
export function describeProgramEffect({ airport }: DelayProgram, legs: Leg[], now: Instant): string {
  const remainingLegs = legs.filter(({ arriveAt }) => isBefore(now, arriveAt));
  const inbound = remainingLegs.find(({ to }) => to === airport);
  if (inbound) return `${inbound.flight} to ${airport} may be held before it leaves ${inbound.from}.`;

  const outbound = remainingLegs.find(({ from }) => from === airport);
  return outbound
    ? `Flights into ${airport} are held, so the aircraft for ${outbound.flight} may arrive late.`
    : `Flights into ${airport} are held.`;
}
