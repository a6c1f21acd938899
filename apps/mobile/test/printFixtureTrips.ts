// Runs in a child process, because a change to TZ inside Jest does not reach `Date`.
import { CALENDAR_FIXTURES, parseFixtureTrips } from "./calendarFixtures";

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
console.log(JSON.stringify({ timeZone, trips: CALENDAR_FIXTURES.map(parseFixtureTrips) }));
