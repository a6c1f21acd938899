import { execFileSync } from "node:child_process";

import { CALENDAR_FIXTURES, parseFixture, parseFixtureTrips } from "../../../test/calendarFixtures";

describe.each(CALENDAR_FIXTURES)("$id", (fixture) => {
  it("gives exactly the expected trips", () => {
    expect(parseFixtureTrips(fixture)).toStrictEqual(fixture.expected.trips);
  });

  it("lists no event as unparsed", () => {
    expect(parseFixture(fixture).unparsedEvents).toEqual([]);
  });
});

it.each(["UTC", "America/Los_Angeles", "Australia/Adelaide", "Pacific/Kiritimati"])(
  "gives every fixture's trips under plain Node with TZ=%s",
  (timeZone) => {
    const scriptPath = require.resolve("../../../test/printFixtureTrips");

    const output = execFileSync(process.execPath, ["--import", "tsx", scriptPath], {
      env: { ...process.env, TZ: timeZone },
      encoding: "utf8",
    });

    expect(JSON.parse(output)).toEqual({ timeZone, trips: CALENDAR_FIXTURES.map(({ expected }) => expected.trips) });
  },
);
