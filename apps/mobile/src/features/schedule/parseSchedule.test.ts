import { buildSampleSchedule, SCHEDULE_NAMES } from "../../../dev/sampleSchedules";
import { buildEvent, formatLeg, parseEventLegs, parseEvents, parseLegs } from "../../../test/calendarEvents";

describe("a title", () => {
  it("gives a leg without the optional fields that it does not state", () => {
    expect(parseEventLegs({ title: "DL1234 ATL-DEN", startDate: "2027-09-14T12:00:00.000Z" })).toStrictEqual([
      {
        eventId: "event-1",
        flight: "DL1234",
        from: "ATL",
        to: "DEN",
        departAt: "2027-09-14T12:00:00Z",
        arriveAt: "2027-09-14T15:00:00Z",
      },
    ]);
  });

  it.each([
    "Dl 1234 atl-den",
    "DL-1234 ATL-DEN",
    "DL #1234 ATL-DEN",
    "Delta 1234 ATL-DEN",
    "ATL to DEN (DL 1234)",
    "DL1234 ATL DEN",
    "DL1234 ATL/DEN",
    "DL1234 (ATL-DEN)",
    "DL1234 - ATL => DEN",
    "DL1234 KATL-KDEN",
    "Flight: DL 1234 ATL to DEN",
    "🛫 DL1234 ATL✈️DEN",
    "ATL-DEN DL1234",
    "DL1234 ATL-DEN Gate D",
    "DL1234 ATL-DEN 150 pax",
    "DL1234 from ATL to DEN",
    "[DL1234] ATL-DEN",
  ])("%s reads like DL1234 ATL-DEN", (title) => {
    expect(parseEventLegs({ title })).toEqual(parseEventLegs({ title: "DL1234 ATL-DEN" }));
  });

  it.each([
    ["9E 5126", "9E5126"],
    ["B60015", "B615"],
    ["G74418", "G74418"],
    ["NK 0707", "NK707"],
    ["DAL88", "DAL88"],
    ["LH400A", "LH400A"],
    ["0412", "412"],
  ])("with flight %s gives %s", (text, flight) => {
    expect(parseEventLegs({ title: `${text} ATL-DEN` })).toMatchObject([{ flight }]);
  });

  describe.each(["DH", "(DH)", "[Dh]", "D", "DD", "O", "(D)", "PAX", "MEP", "Deadhead", "Positioning"])(
    "with the marker %s",
    (marker) => {
      it.each([`${marker} DL12 ATL-DEN`, `DL12 ${marker} ATL-DEN`, `DL12 ATL-DEN ${marker}`])(
        "is a deadhead: %s",
        (title) => {
          expect(parseEventLegs({ title })).toMatchObject([{ flight: "DL12", from: "ATL", deadhead: true }]);
        },
      );
    },
  );

  it.each([
    ["WN210 SAT-DAY", "SAT"],
    ["MX210 RAP-DEN", "RAP"],
    ["7H41 ANC-ENA", "ANC"],
  ])("%s is a leg, although its airports are small or also words", (title, from) => {
    expect(parseEventLegs({ title })).toMatchObject([{ from }]);
  });

  it.each([
    "DAY-OFF",
    "R12 SBY-RES",
    "SIM320 DEN-DEN",
    "SIM1 ATL-DEN",
    "MAY 14 SAT-SUN",
    "HTL STD",
    "U21 Sat-Sun",
    "G 0000 : JFK - EWR",
    "DL12 ATL-ATL",
    "DL12 : ATL - DEN (cancelled)",
    "AA 12 step meeting",
    "Pick up Mom DL12 ATL-DEN",
    "Pickup Zoe",
    "Flight 101 ground school",
  ])("%s is ignored silently", (title) => {
    expect(parseEvents([buildEvent({ title })])).toMatchObject({ trips: [], unparsedEvents: [] });
  });
});

describe("an unparsed event", () => {
  const rotationLines = ["Rpt- 0700 14SEP", "DL1 ATL-MCO 08:00-09:30"];

  it.each([
    ["unknown_airport", { title: "DL12 ATL-QQX" }],
    ["unknown_airport", { title: "NK12 QQX-ATL" }],
    ["unknown_airport", { notes: [...rotationLines, "DL2 MCO-QQX 10:30-12:00"].join("\n") }],
    ["missing_flight", { title: "ATL - DEN" }],
    ["missing_route", { title: "DL1234" }],
    ["missing_route", { title: "DL1234 ATL" }],
    ["missing_route", { title: "DL1234 Atlanta to Denver" }],
    ["missing_route", { title: "DL1234 to Denver" }],
    ["missing_route", { title: "FLT 2204", notes: "Flight#: 2204" }],
    ["missing_times", { title: "DL12 ATL-DEN", allDay: true }],
    ["missing_times", { title: "DL12 ATL-MCO-ATL" }],
    ["missing_times", { title: "FLT 2204", notes: "Stations: MIA→DFW" }],
    ["missing_times", { notes: [...rotationLines, "DL2 MCO-ATL"].join("\n") }],
    ["invalid_times", { title: "DL12 ATL-DEN", startDate: "tomorrow" }],
    ["invalid_times", { title: "DL12 ATL-DEN", endDate: null }],
    ["invalid_times", { title: "DL12 ATL-DEN", endDate: "2027-09-14T11:00:00Z" }],
    ["invalid_times", { title: "DL12 ATL-DEN", endDate: "2027-09-16T12:00:00Z" }],
    ["invalid_times", { title: "DL12 : ATL - DEN", notes: "Dep- 2575 14SEP" }],
    ["invalid_times", { title: "DL12 : ATL - DEN", notes: "Dep- 0800 31SEP" }],
    ["invalid_times", { title: "DL12 : ATL - DEN", notes: "Dep- 0800 14XYZ" }],
  ])("is listed as %s and gives no trip: %j", (errorCode, fields) => {
    const event = { ...buildEvent(), ...fields };

    expect(parseEvents([event])).toMatchObject({ trips: [], unparsedEvents: [{ event, errorCode }] });
  });

  it.each([
    [20_000, []],
    [20_001, [{ errorCode: "notes_too_long" }]],
  ])("with notes of %d characters is listed as %j", (length, expectedEvents) => {
    const event = buildEvent({ title: "DL12 ATL-DEN", notes: "x".repeat(length) });

    expect(parseEvents([event]).unparsedEvents).toMatchObject(expectedEvents);
  });

  it.each([[null], [{}], [{ title: 12, notes: {}, location: [], startDate: NaN }]])("%j costs only itself", (event) => {
    expect(parseLegs([event, buildEvent({ title: "DL12 ATL-DEN" })])).toMatchObject([{ flight: "DL12" }]);
  });
});

it("reads a leg at the start of a title of a million characters", () => {
  expect(parseEventLegs({ title: "DL12 ATL-DEN".padEnd(1_000_000, " x") })).toMatchObject([{ flight: "DL12" }]);
});

it("ignores an itinerary in the notes of a personal event", () => {
  expect(parseEventLegs({ title: "Mom visits", notes: "DL12 DEN-ATL 08:00-13:00" })).toEqual([]);
});

describe("copies of a leg", () => {
  it("become one leg with the later times", () => {
    const events = ["12:40", "12:00"].map((time) =>
      buildEvent({ title: "DL12 ATL-DEN", startDate: `2027-09-14T${time}:00Z` }),
    );

    expect(parseLegs(events).map(formatLeg)).toEqual(["DL12 ATL-DEN 09-14T12:40 09-14T15:40"]);
  });

  it("take actual times even when those are earlier", () => {
    const events = ["12 - ATL (A0755) - MCO (A0921)", "12 - ATL (0800) - MCO (0930)"].map((notes) =>
      buildEvent({ notes }),
    );

    expect(parseLegs(events).map(formatLeg)).toEqual(["12 ATL-MCO 09-14T11:55 09-14T13:21"]);
  });

  it("combine what a duty event and a leg event state", () => {
    const duty = buildEvent({ notes: ["Report: 0700L", "TU14 12 ATL-DEN 0800-0900", "Aspen Court"] });

    expect(parseLegs([duty, buildEvent({ title: "DH DL12 ATL-DEN" })])).toMatchObject([
      { flight: "DL12", deadhead: true, reportAt: "2027-09-14T11:00:00Z", hotel: { name: "Aspen Court" } },
    ]);
  });

  it("stay apart when a return flight lies between them", () => {
    const notes = ["Rpt- 0700 14SEP", "DL1 LGA-BOS 08:00-09:00", "DL1 BOS-LGA 10:00-11:00", "DL1 LGA-BOS 12:00-13:00"];

    expect(parseEventLegs({ notes })).toHaveLength(3);
  });
});

describe("a report event", () => {
  it.each([
    ["at another airport", { title: "Check In at MIA", startDate: "2027-09-14T11:00:00Z" }],
    ["on the day before", { title: "Check In at ATL", startDate: "2027-09-13T11:00:00Z" }],
    ["after the departure", { title: "Check In at ATL", startDate: "2027-09-14T12:30:00Z" }],
  ])("%s is not attached to a leg", (_, fields) => {
    const [leg] = parseLegs([buildEvent(fields), buildEvent({ title: "DL12 ATL-DEN" })]);

    expect(leg).not.toHaveProperty("reportAt");
  });
});

it("returns the inferred home airport when none is given", () => {
  expect(parseEvents([buildEvent({ title: "DL12 ATL-DEN" })]).homeAirports).toEqual(["ATL"]);
});

it.each(SCHEDULE_NAMES.filter((name) => name !== "empty"))("reads every leg of the sample schedule '%s'", (name) => {
  const events = buildSampleSchedule(name, Date.parse("2027-03-10T15:00:00Z"));
  const expectedDepartures = events.filter(({ notes }) => notes?.includes("Dep-")).map(({ startDate }) => startDate);

  expect(parseLegs(events).map(({ departAt }) => departAt)).toEqual(expectedDepartures.sort());
});
