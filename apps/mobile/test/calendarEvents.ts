import { parseSchedule } from "../src/features/schedule/parseSchedule";
import { addMillis, HOUR_MS } from "../src/time/instant";

/** A three-hour event on Tuesday, September 14, 2027. `notes` can be an array of lines. */
export function buildEvent({ notes = null, startDate = "2027-09-14T12:00:00Z", ...overrides } = {}) {
  return {
    id: "event-1",
    title: null,
    notes: Array.isArray(notes) ? notes.join("\n") : notes,
    location: null,
    startDate,
    endDate: addMillis(startDate, 3 * HOUR_MS),
    allDay: false,
    timeZone: null,
    ...overrides,
  };
}

/** The default device zone is far from every airport that the tests use. */
export function parseEvents(events, options = {}) {
  return parseSchedule(events, { homeAirports: [], deviceTimeZone: "Asia/Kathmandu", ...options });
}

export function parseLegs(events, options = {}) {
  return parseEvents(events, options).trips.flatMap((trip) => trip.legs);
}

export function parseEventLegs(eventFields, options = {}) {
  return parseLegs([buildEvent(eventFields)], options);
}

/** "DL100 ATL-DEN 09-14T12:00 09-14T15:00", in UTC. */
export function formatLeg({ flight, from, to, departAt, arriveAt }) {
  return `${flight} ${from}-${to} ${departAt.slice(5, 16)} ${arriveAt.slice(5, 16)}`;
}

/** Returns the instant `hourCount` hours after 2027-09-14T00:00:00Z. */
export function getInstantAtHour(hourCount) {
  return addMillis("2027-09-14T00:00:00Z", Math.round(hourCount * HOUR_MS));
}

/** A two-hour leg from `description` ("DL100 ATL-DEN"), in an event of its own. */
export function buildParsedLeg(description, departureHour, overrides = {}) {
  const [flight, from, to] = description.split(/[ -]/);
  return {
    eventId: `${description} ${departureHour}`,
    flight,
    from,
    to,
    departAt: getInstantAtHour(departureHour),
    arriveAt: getInstantAtHour(departureHour + 2),
    ...overrides,
  };
}
