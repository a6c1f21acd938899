import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parseSchedule } from "../src/features/schedule/parseSchedule";

const FIXTURE_DIRECTORY = path.join(__dirname, "fixtures", "calendars");
const UNLABELLED_FIELDS = { leg: ["eventId", "pairingId", "hotel", "vanAt"], layover: ["hotelPhone"] };

export const CALENDAR_FIXTURES = readdirSync(FIXTURE_DIRECTORY).map((fileName) =>
  JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fileName), "utf8")),
);

function omitFields(item, fields) {
  return Object.fromEntries(Object.entries(item).filter(([field]) => !fields.includes(field)));
}

export function parseFixture({ events, homeBase, deviceTimeZone }) {
  return parseSchedule(events, { homeAirports: [homeBase], deviceTimeZone });
}

/** Returns the fixture's trips in the shape of its `expected.trips`. */
export function parseFixtureTrips(fixture) {
  return parseFixture(fixture).trips.map(({ legs, layovers }) => ({
    legs: legs.map((leg) => omitFields(leg, UNLABELLED_FIELDS.leg)),
    layovers: layovers.map((layover) => omitFields(layover, UNLABELLED_FIELDS.layover)),
  }));
}
