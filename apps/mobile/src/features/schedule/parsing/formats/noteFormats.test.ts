import { formatLeg, parseEventLegs } from "../../../../../test/calendarEvents";

describe("MiCrew rotation", () => {
  const event = {
    title: "N3120 NYC",
    notes: [
      "Rpt- 0800 14SEP",
      "G 0000       JFK-EWR     08:15-09:30",
      "DD 9E5012    EWR-DTW     11:00-12:50   CR9",
      "LAYOVER   30:10/DTW",
      "MOTOR ROW HOTEL:\t\t\t800-555-0133",
      "DL96         DTW-CDG     20:15-10:20   339",
    ],
  };

  it("skips ground transport and dates a leg without a report by the layover's length", () => {
    expect(parseEventLegs(event).map(formatLeg)).toEqual([
      "9E5012 EWR-DTW 09-14T15:00 09-14T16:50",
      "DL96 DTW-CDG 09-16T00:15 09-16T08:20",
    ]);
  });

  it("gives the report before ground transport to the first flight", () => {
    expect(parseEventLegs(event)[0].reportAt).toBe("2027-09-14T12:00:00Z");
  });

  it("reads the deadhead marker, pairing ID and hotel", () => {
    expect(parseEventLegs(event)[0]).toMatchObject({
      deadhead: true,
      pairingId: "N3120",
      hotel: { name: "MOTOR ROW HOTEL", phone: "800-555-0133" },
    });
  });

  it("gives the hotel after ground transport to the last flight", () => {
    const notes = [
      "Rpt- 0700 14SEP",
      "DL1 ATL-LGA 08:00-10:10",
      "G 0000 LGA-EWR 10:40-11:50",
      "LAYOVER 18:00/EWR",
      "IRONBOUND INN:",
    ];

    expect(parseEventLegs({ notes })[0].hotel).toStrictEqual({ name: "IRONBOUND INN" });
  });
});

describe("FLICA", () => {
  it("skips a training row and a day without flying", () => {
    const notes = [
      "Tu 611 Las-Den 0700 0955 0155",
      "We sim Den-Den 0800 1200 0400",
      "Fr UA0412 Den-Las 0600 0700 0200[Dh]",
    ];

    expect(parseEventLegs({ title: "L3305", notes })).toMatchObject([
      { flight: "611", departAt: "2027-09-14T14:00:00Z", pairingId: "L3305" },
      { flight: "UA412", departAt: "2027-09-17T12:00:00Z", deadhead: true },
    ]);
  });
});

describe("Flight Crew View duty", () => {
  const legLine = "TU14 4410 DTW-BUF 1015-1122";

  it("keeps the hotel's case and punctuation, and its phone number", () => {
    const [leg] = parseEventLegs({ notes: [legLine, "McKinley Inn - Lake & 5th", "(800) 555-0177"] });

    expect(leg.hotel).toEqual({ name: "McKinley Inn - Lake & 5th", phone: "(800) 555-0177" });
  });

  it.each([
    "Created by the Flight Crew View App.",
    "CA Crew One",
    "End: 1137L",
    "(800) 555-0177",
    "TU14 SBY BUF-BUF 1200-1400",
  ])("does not take '%s' for a hotel", (line) => {
    expect(parseEventLegs({ notes: [legLine, line] })[0]).not.toHaveProperty("hotel");
  });
});

describe("CrewHub", () => {
  it("reads Havana's CDT in Havana's zone under the heading LOCAL", () => {
    const notes = ["LOCAL", "Tue Sep 14", "Report 08:00 EDT", "3952 TPA 09:00 EDT   HAV 10:15 CDT"];

    expect(parseEventLegs({ notes }).map(formatLeg)).toEqual(["3952 TPA-HAV 09-14T13:00 09-14T14:15"]);
  });

  it("follows the abbreviations when every time is in one zone", () => {
    const notes = ["Tue Sep 14", "Report 08:00 CDT", "DH 905 BWI 09:00 CDT   LAS 14:05 CDT"];

    expect(parseEventLegs({ notes })).toMatchObject([
      { reportAt: "2027-09-14T13:00:00Z", departAt: "2027-09-14T14:00:00Z", arriveAt: "2027-09-14T19:05:00Z" },
    ]);
  });

  describe("without report and hotel lines", () => {
    const event = {
      location: "Trip: HBQX",
      notes: [
        "LOCAL",
        "Tue Sep 14",
        "905 HOU 14:10 CDT LAS 15:15 PDT",
        "Layover 39hr 0m",
        "Thu Sep 16",
        "906 LAS 07:00 PDT HOU 12:00 CDT",
      ],
    };

    it("dates each leg by its day header", () => {
      expect(parseEventLegs(event).map(formatLeg)).toEqual([
        "905 HOU-LAS 09-14T19:10 09-14T22:15",
        "906 LAS-HOU 09-16T14:00 09-16T17:00",
      ]);
    });

    it("does not take the next day header for a hotel", () => {
      expect(parseEventLegs(event)[0]).not.toHaveProperty("hotel");
    });
  });
});

describe("SkedPlus+", () => {
  it("reads a deadhead without a tail number", () => {
    const notes = ["Tuesday 09-14-2027   Report: 06:20", "1. DH DL2210  319  SLC  BZN  07:05  08:25  Block: 0:00"];

    expect(parseEventLegs({ title: "ADD S2207 CR9", notes })).toMatchObject([
      { flight: "DL2210", from: "SLC", departAt: "2027-09-14T13:05:00Z", deadhead: true, pairingId: "S2207" },
    ]);
  });
});

describe("eCrew", () => {
  it("reads actual and estimated UTC times across midnight", () => {
    const notes = ["Reporting time : 2050", "2205  - MAN  (A2158) - FAO  (E0055⁺¹)", "* All times in UTC"];

    const legs = parseEventLegs({ title: "2205  MAN-FAO", notes, startDate: "2027-09-14T20:50:00Z" });

    expect(legs.map(formatLeg)).toEqual(["2205 MAN-FAO 09-14T21:58 09-15T00:55"]);
  });

  it("recognizes UTC times by the location when the UTC line is missing", () => {
    const legs = parseEventLegs({ notes: "2205  - MAN  (1300) - AMS  (1420)", location: "(1300Z-1420Z) MAN" });

    expect(legs.map(formatLeg)).toEqual(["2205 MAN-AMS 09-14T13:00 09-14T14:20"]);
  });

  it("takes a leg's deadhead marker from the title", () => {
    const legs = parseEventLegs({ title: "DH 2205  MAN-AMS", notes: "2205  - MAN  (1300) - AMS  (1520)" });

    expect(legs).toMatchObject([{ deadhead: true }]);
  });

  it("does not take a leg's flight number for a pairing ID", () => {
    const [leg] = parseEventLegs({ title: "2205  MAN-AMS", notes: "2205  - MAN  (1300) - AMS  (1520)" });

    expect(leg).not.toHaveProperty("pairingId");
  });
});

describe("Crew Access duty", () => {
  const lines = ["Tue, 14 Sep 2027", "Check-in  23:20  DEL", "135  00:35/+1  04:15/+1  DEL - SHJ  FO"];

  it.each([
    ["All times are in UTC", "135 DEL-SHJ 09-15T00:35 09-15T04:15"],
    ["All times are in local time", "135 DEL-SHJ 09-14T19:05 09-15T00:15"],
  ])("departs on the day after the check-in with the footer '%s'", (footer, expectedLeg) => {
    expect(parseEventLegs({ notes: [...lines, footer] }).map(formatLeg)).toEqual([expectedLeg]);
  });
});

describe("RosterBuster duty", () => {
  it("marks only the positioning leg of a duty whose title says (DH)", () => {
    const notes = [
      "1300Z-1410Z 1600L-1710L (AYT-ADB) Positioning PC2310",
      "1500Z-1805Z 1800L-2005L ADB-STR XQ970 TCXXX",
    ];

    const legs = parseEventLegs({ title: "✈️ (DH) AYT ADB STR", notes });

    expect(legs.map(({ flight, deadhead }) => [flight, deadhead])).toEqual([
      ["PC2310", true],
      ["XQ970", undefined],
    ]);
  });
});
