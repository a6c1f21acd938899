import { formatTimeUntil } from "../../format/durations";
import { joinParts } from "../../format/text";
import { getAirportCity } from "../../geo/airports";
import type { Instant } from "../../time/instant";
import { getReportTime } from "../schedule/duties";
import type { TripPhase } from "./tripPhase";

/** Returns the small label and the large figure of the top card on Trips. */
export function describeTripPhase(phase: TripPhase, now: Instant): { label: string; figure: string } {
  const formatCountdown = (subject: string, instant: string): string =>
    `${subject} in ${formatTimeUntil(instant, now)}`;

  switch (phase.type) {
    case "upcoming":
      return { label: "Next trip", figure: formatCountdown("Report", getReportTime(phase.leg)) };
    case "packing":
      return { label: "Time to pack", figure: formatCountdown("Report", getReportTime(phase.leg)) };
    case "report":
      return {
        label: `${phase.leg.flight} to ${getAirportCity(phase.leg.to).name}`,
        figure: formatCountdown("Report", getReportTime(phase.leg)),
      };
    case "departure":
      return {
        label: joinParts(`${phase.leg.flight} to ${phase.leg.to}`, "scheduled"),
        figure: formatCountdown("Departs", phase.leg.departAt),
      };
    case "in_flight":
      return {
        label: joinParts(`${phase.leg.flight} to ${phase.leg.to}`, "scheduled"),
        figure: formatCountdown("Lands", phase.leg.arriveAt),
      };
    case "layover": {
      const { airport, reportAt } = phase.target;
      return {
        label: `Layover in ${getAirportCity(airport).name}`,
        figure: reportAt ? formatCountdown("Report", reportAt) : "No next flight yet",
      };
    }
    case "van":
      return {
        label: `Layover in ${getAirportCity(phase.target.airport).name}`,
        figure: formatCountdown("Van", phase.alarm.vanAt),
      };
    case "home":
      return {
        label: "Welcome home",
        figure: phase.nextTrip ? formatCountdown("Next trip", getReportTime(phase.nextTrip.legs[0])) : "No trips ahead",
      };
  }
}
