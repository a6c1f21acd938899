import { buildTripEvents } from "../dev/buildTripEvents";
import { DENVER_TRIP } from "../dev/sampleSchedules";

/**
 * The calendar events of the trip that screen tests use, in local times:
 *
 *     Tue Feb 9   report 07:05  ATL 08:05 – ORD 09:15, ORD 10:40 – DEN 12:25  The Larkspur Downtown
 *     Wed Feb 10  report 07:15  DEN 08:00 – SFO 09:50, SFO 11:20 – SAN 12:55
 *     Thu Feb 11  report 06:30  SAN 07:15 – ATL 14:25
 *
 * `denverDelayMinutes` moves everything after the Denver layover.
 */
export function buildSampleTripEvents({ denverDelayMinutes = 0 } = {}) {
  const legs = DENVER_TRIP.map(([flight, route, groundMinutes, ...rest]) => [
    flight,
    route,
    groundMinutes + (route === "DEN-SFO" ? denverDelayMinutes : 0),
    ...rest,
  ]);
  return buildTripEvents(legs, Date.parse("2027-02-09T12:05:00Z"));
}
