import fc from "fast-check";
import { DateTime } from "luxon";

import { formatLeg, parseEventLegs } from "../../../../test/calendarEvents";
import { getAirport } from "../../../geo/airports";
import { addMillis, HOUR_MS, MINUTE_MS } from "../../../time/instant";

function listLegTimes(eventFields, options) {
  return parseEventLegs(eventFields, options).map(formatLeg);
}

it("prefers the times in the notes to the event's", () => {
  const event = { title: "DL12 : ATL - DEN", notes: ["Dep- 2330 16SEP", "Arr- 0045 17SEP"] };

  expect(listLegTimes(event)).toEqual(["DL12 ATL-DEN 09-17T03:30 09-17T06:45"]);
});

it("takes the date from a floating start that is 17 hours away", () => {
  const event = { title: "QF400 SYD-MEL 0700-0835", startDate: "2027-09-14T14:00:00Z" };

  expect(listLegTimes(event, { deviceTimeZone: "America/Los_Angeles" })).toEqual([
    "QF400 SYD-MEL 09-13T21:00 09-13T22:35",
  ]);
});

it("ignores an event zone that is not an IANA name", () => {
  const event = { title: "DL12 ATL-MCO 0900-1030", timeZone: "Eastern Daylight Time" };

  expect(listLegTimes(event)).toEqual(["DL12 ATL-MCO 09-14T13:00 09-14T14:30"]);
});

it("reads event times without an offset in the device's zone", () => {
  const event = { title: "DL12 ATL-MCO", startDate: "2027-09-14T09:00:00", endDate: "2027-09-14T10:30:00" };

  expect(listLegTimes(event, { deviceTimeZone: "America/New_York" })).toEqual(["DL12 ATL-MCO 09-14T13:00 09-14T14:30"]);
});

it.each([
  ["Android", "2027-09-14T00:00:00Z", "America/Los_Angeles"],
  ["iOS west of UTC", "2027-09-14T10:00:00Z", "Pacific/Honolulu"],
  ["iOS east of UTC", "2027-09-13T12:00:00Z", "Pacific/Auckland"],
])("takes the date of an all-day event on %s", (_, startDate, deviceTimeZone) => {
  const event = { notes: "12 - ATL (2200) - MCO (2330)", startDate, allDay: true };

  expect(listLegTimes(event, { deviceTimeZone })).toEqual(["12 ATL-MCO 09-15T02:00 09-15T03:30"]);
});

it("puts a report before midnight on the day before its dated departure", () => {
  const event = { notes: ["Report: 2330L", "SA01 12 ATL-MCO 0030-0200"], startDate: "2028-01-01T04:30:00Z" };

  expect(parseEventLegs(event)).toMatchObject([{ reportAt: "2028-01-01T04:30:00Z", departAt: "2028-01-01T05:30:00Z" }]);
});

it("resolves February 29 in a leap year", () => {
  const event = { notes: ["Rpt- 2200 29FEB", "DL12 ATL-MCO 23:00-00:30"], startDate: "2028-03-01T03:00:00Z" };

  expect(listLegTimes(event)).toEqual(["DL12 ATL-MCO 03-01T04:00 03-01T05:30"]);
});

it("arrives on the previous local date east across the date line", () => {
  const event = { notes: ["Rpt- 2300 14SEP", "DL180 HND-HNL 00:30-13:00"] };

  expect(listLegTimes(event)).toEqual(["DL180 HND-HNL 09-14T15:30 09-14T23:00"]);
});

it("uses the second occurrence of a repeated hour only when the first is before the departure", () => {
  const event = { notes: ["Rpt- 0030 07NOV", "DL12 ATL-SAV 01:30-01:25"], startDate: "2027-11-07T04:30:00Z" };

  expect(listLegTimes(event)).toEqual(["DL12 ATL-SAV 11-07T05:30 11-07T06:25"]);
});

it("keeps a scheduled departure on its day when the inbound leg arrives after it", () => {
  const event = { notes: ["1 - ATL (A0910) - MCO (A1040)", "2 - MCO (1015) - ATL (1145)"] };

  expect(listLegTimes(event)[1]).toBe("2 MCO-ATL 09-14T14:15 09-14T15:45");
});

describe("a generated two-day trip between any zones", () => {
  const AIRPORT_CODES = ["ATL", "PHX", "HNL", "YYT", "GRU", "LHR", "DEL", "KTM", "HND", "ADL", "AKL", "PPT"];

  function toLocalTime(instant, code) {
    return DateTime.fromISO(instant, { zone: getAirport(code).timeZone, locale: "en-US" });
  }

  function buildLegTimes(from, to, reportAt, blockMinutes) {
    const departAt = addMillis(reportAt, HOUR_MS);
    return { from, to, reportAt, departAt, arriveAt: addMillis(departAt, blockMinutes * MINUTE_MS) };
  }

  function toLocalTimes({ from, to, reportAt, departAt, arriveAt }) {
    return [toLocalTime(reportAt, from), toLocalTime(departAt, from), toLocalTime(arriveAt, to)];
  }

  const tripArbitrary = fc
    .record({
      airports: fc.shuffledSubarray(AIRPORT_CODES, { minLength: 2, maxLength: 2 }),
      // Each is shortly before a clock change, or the end of a month or year.
      date: fc.constantFrom("2027-02-26", "2027-03-12", "2027-03-26", "2027-04-01", "2027-11-05", "2027-12-29"),
      startMinutes: fc.nat(48 * 60),
      blockMinutes: fc.integer({ min: 30, max: 18 * 60 }),
      restMinutes: fc.integer({ min: 8 * 60, max: 90 * 60 }),
    })
    .map(({ airports: [base, outstation], date, startMinutes, blockMinutes, restMinutes }) => {
      const outbound = buildLegTimes(base, outstation, addMillis(date, startMinutes * MINUTE_MS), blockMinutes);
      const reportAt = addMillis(outbound.arriveAt, restMinutes * MINUTE_MS);
      return [outbound, buildLegTimes(outstation, base, reportAt, blockMinutes)];
    })
    .filter((legs) => legs.flatMap(toLocalTimes).every((time) => time.getPossibleOffsets().length === 1));

  it.each([
    ["MiCrew", ({ from, to }) => ["'Rpt-' HHmm ddLLL\n", `'DL1 ${from}-${to}' HH:mm`, "-HH:mm"]],
    ["FLICA", ({ from, to }, weekday) => ["'Check In:' HH:mm\n", `'${weekday} 1 ${from}-${to}' HHmm`, " HHmm"]],
    [
      "Flight Crew View",
      ({ from, to }, weekday) => ["'Report:' HHmm'L'\n", `'${weekday}'dd '1 ${from}-${to}' HHmm`, "-HHmm"],
    ],
    ["CrewHub", ({ from, to }) => ["ccc LLL dd\n'Report' HH:mm\n", `'1 ${from}' HH:mm`, ` '${to}' HH:mm`]],
    ["SkedPlus+", ({ from, to }) => ["cccc LL-dd-yyyy 'Report:' HH:mm\n", `'1. 1 ${from} ${to}' HH:mm`, " HH:mm"]],
  ])("is read back from %s notes", (_, listTimeFormats) => {
    function formatDuty(leg) {
      const times = toLocalTimes(leg);
      const formats = listTimeFormats(leg, times[1].toFormat("ccc").slice(0, 2));
      return times.map((time, index) => time.toFormat(formats[index])).join("");
    }

    fc.assert(
      fc.property(tripArbitrary, (legs) => {
        expect(parseEventLegs({ notes: legs.map(formatDuty), startDate: legs[0].reportAt })).toMatchObject(legs);
      }),
      { seed: 20270914, numRuns: 300 },
    );
  });
});
