import { buildEvent, formatLeg, parseEventLegs, parseLegs } from "../../../../../test/calendarEvents";

it.each([
  [
    "MiCrew",
    { title: "O KE36 : ATL - ICN", notes: ["Dep- 1325 14SEP", "Arr- 1750 15SEP +13hr"] },
    "KE36 ATL-ICN 09-14T17:25 09-15T08:50",
  ],
  [
    "APA Calendar Sync",
    { title: "AA 38 MIA-LHR  (17:05L - 06:50L)", notes: "SEQ: 30418." },
    "AA38 MIA-LHR 09-14T21:05 09-15T05:50",
  ],
  ["Flight Crew View", { title: "4410(DH): DTW-MSN(1015-1022)" }, "4410 DTW-MSN 09-14T14:15 09-14T15:22"],
  [
    "Flighty",
    { title: "✈ BOI→SEA • AS 2231", notes: ["↗ 12:10 PM MDT", "↘ 12:48 PM PDT"] },
    "AS2231 BOI-SEA 09-14T18:10 09-14T19:48",
  ],
  [
    "TripIt",
    {
      title: "B6615 BOS to SAN",
      notes: ["5:40 PM EDT", "[Flight] BOS to SAN", "9:05 PM PDT", "Arrive San Diego (SAN)"],
    },
    "B6615 BOS-SAN 09-14T21:40 09-15T04:05",
  ],
  [
    "NAVBLUE",
    { title: "PD651 YYZ-LAX", notes: ["STD 2300Z / 1900L", "STA 0420Z / 2120L"] },
    "PD651 YYZ-LAX 09-14T23:00 09-15T04:20",
  ],
  [
    "Qantas",
    { title: "QF11 SYD-LAX", notes: ["Depart: 2110", "Arrive: 1755"] },
    "QF11 SYD-LAX 09-14T11:10 09-15T00:55",
  ],
  [
    "RosterBuster",
    { title: "✈️ IAD - ORD", location: "(2310Z-0115Z) G74490" },
    "G74490 IAD-ORD 09-14T23:10 09-15T01:15",
  ],
  [
    "RosterBuster without UTC times",
    { title: "✈️ IAD - ORD", location: "G74490", notes: "(1010L-1115L)" },
    "G74490 IAD-ORD 09-14T14:10 09-14T16:15",
  ],
  ["SWISS without notes", { title: "LX92 ZRH 2240 GRU 0525 77W [FO]" }, "LX92 ZRH-GRU 09-14T20:40 09-15T08:25"],
  [
    "Mobile CCI without a UTC line",
    {
      title: "FLT 2204",
      notes: ["Stations: LAX→MIA", "Local Time: Tue, Sep 14, 2027 22:00 - Wed, Sep 15, 2027 06:05"],
    },
    "2204 LAX-MIA 09-15T05:00 09-15T10:05",
  ],
])("reads the written times of a leg from %s, whatever the event's times", (_, event, expectedLeg) => {
  expect(parseEventLegs(event).map(formatLeg)).toEqual([expectedLeg]);
});

it.each([
  ["Crew Access", { title: "Flight: DEL→SHJ", notes: "Flight Number: IX 0135" }, "IX135 DEL-SHJ"],
  ["offblock", { title: "EW 9460: EDDL ✈ EGLL" }, "EW9460 DUS-LHR"],
  ["ChopeCREW", { title: "AF1750 | CDG - CPH | 321" }, "AF1750 CDG-CPH"],
  ["MiCrew without notes", { title: "DL2871 : SEA - SLC" }, "DL2871 SEA-SLC"],
])("uses the event's times for a leg from %s", (_, event, expectedFlight) => {
  expect(parseEventLegs(event).map(formatLeg)).toEqual([`${expectedFlight} 09-14T12:00 09-14T15:00`]);
});

it.each([
  ["MiCrew", { title: "Rotation Report FRA 0412", notes: "Rpt- 1245 14SEP\t\t\tTAFB- 50:21" }],
  ["Lufthansa myTime", { title: "12:45 LT Briefing FRA" }],
  ["Qantas", { title: "Duty: 7215B2", notes: "Report: FRA 1245" }],
  ["Condor", { title: "C/I", location: "FRA", startDate: "2027-09-14T10:45:00Z" }],
  ["Crew Access", { title: "Check In at FRA", startDate: "2027-09-14T10:45:00Z" }],
  ["Flight Crew View", { title: "Report: 1245L", startDate: "2027-09-14T10:45:00Z" }],
  ["offblock", { title: "Briefing: LH1166", startDate: "2027-09-14T10:45:00Z" }],
])("gives a report event from %s to the next departure", (_, reportFields) => {
  const legs = parseLegs([buildEvent({ title: "LH 1166: FRA-LIS" }), buildEvent(reportFields)]);

  expect(legs).toMatchObject([{ reportAt: "2027-09-14T10:45:00Z" }]);
});

it("reads a MiCrew report for the base NYC, which is not an airport code", () => {
  const report = buildEvent({
    title: "Rotation Report NYC 0412",
    notes: "Rpt- 0700 14SEP",
    startDate: "2027-09-14T11:00:00Z",
  });

  expect(parseLegs([report, buildEvent({ title: "DL12 : LGA - MIA" })])).toMatchObject([
    { reportAt: "2027-09-14T11:00:00Z" },
  ]);
});

it.each([
  ["Lufthansa myTime", { title: "11:10 LT Pickup LIS" }],
  ["Condor", { title: "P/U", startDate: "2027-09-14T10:10:00Z" }],
])("gives a pickup event from %s to the next departure", (_, pickupFields) => {
  const legs = parseLegs([buildEvent({ title: "LH 1167: LIS-FRA" }), buildEvent(pickupFields)]);

  expect(legs).toMatchObject([{ vanAt: "2027-09-14T10:10:00Z" }]);
});

it("gives the report of a MiCrew air return to the second attempt", () => {
  const airReturn = buildEvent({
    title: "DL12 : ATL - ATL",
    notes: ["Rpt- 0500 14SEP", "Dep- 0600 14SEP", "Arr- 0630 14SEP"],
  });

  expect(parseLegs([airReturn, buildEvent({ title: "DL12 : ATL - DEN" })])).toMatchObject([
    { reportAt: "2027-09-14T09:00:00Z" },
  ]);
});

it.each([
  [
    "MiCrew",
    ["LAYOVER   19:35/CPH", "Hotel 71 Nord:\t\t\t011-45-5550-0100"],
    { name: "Hotel 71 Nord", phone: "011-45-5550-0100" },
  ],
  [
    "MiCrew with an extension",
    ["LAYOVER   19:35/CPH", "NORD INN:\t800-555-0100 x12"],
    { name: "NORD INN", phone: "800-555-0100 x12" },
  ],
  ["MiCrew without a hotel line", ["LAYOVER   19:35/CPH"], undefined],
  ["ChopeCREW", ["Hôtel : Hôtel de l'Étoile"], { name: "Hôtel de l'Étoile" }],
  [
    "Condor",
    ["CP 000000A CREW, ONE (FRA)", "Hotel", "Straßenhof", "12 Example Road", "+45 55 50 01 00"],
    { name: "Straßenhof", phone: "+45 55 50 01 00" },
  ],
])("reads the hotel from %s", (_, notes, expectedHotel) => {
  const [leg] = parseEventLegs({ title: "AF1750 CDG-CPH", notes });

  expect(leg.hotel).toStrictEqual(expectedHotel);
});

it.each([
  ["APA Calendar Sync", { title: "AA 38 MIA-DFW", notes: "SEQ: 30418." }],
  [
    "Mobile CCI",
    {
      title: "FLT 38",
      notes: [
        "SEQ#: 30418",
        "Stations: MIA→DFW",
        "UTC Time: Tue, Sep 14, 2027 12:00 UTC - Tue, Sep 14, 2027 15:15 UTC",
      ],
    },
  ],
])("reads the sequence number from %s as the pairing ID", (_, event) => {
  expect(parseEventLegs(event)).toMatchObject([{ pairingId: "30418" }]);
});

it("reads a Qantas deadhead from the notes alone", () => {
  const notes = ["Depart: 2010", "Arrive: 2220", "Type: Passive (Positioning)"];

  expect(parseEventLegs({ title: "QF609 MEL-BNE", notes })).toMatchObject([{ deadhead: true }]);
});
