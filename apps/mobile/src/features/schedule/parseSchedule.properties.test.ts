import fc from "fast-check";

import { buildEvent, parseEventLegs, parseLegs } from "../../../test/calendarEvents";
import { CALENDAR_FIXTURES, parseFixtureTrips } from "../../../test/calendarFixtures";
import { legSchema } from "./types";

const SEED = 20270914;
const TEXT_FIELDS = ["title", "notes", "location"];
const FIXTURE_EVENTS = CALENDAR_FIXTURES.flatMap(({ events }) => events);

function mapEventText(events, transformText) {
  return events.map((event) => ({
    ...event,
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, event[field] && transformText(event[field])])),
  }));
}

/** Returns an arbitrary of `events` in which each match of `pattern` is one of `listReplacements(match)`. */
function replaceRandomly(events, pattern, listReplacements) {
  return fc.array(fc.nat(1000), { minLength: 1, maxLength: 30 }).map((choices) => {
    let matchCount = 0;
    return mapEventText(events, (text) =>
      text.replace(pattern, (match) => {
        const replacements = listReplacements(match);
        return replacements[choices[matchCount++ % choices.length] % replacements.length];
      }),
    );
  });
}

function assertForEachFixture(createEventsArbitrary, assertTrips) {
  for (const fixture of CALENDAR_FIXTURES) {
    const property = fc.property(createEventsArbitrary(fixture.events), (events) => {
      assertTrips(parseFixtureTrips({ ...fixture, events }), fixture.expected.trips);
    });
    fc.assert(property, { seed: SEED, numRuns: 20 });
  }
}

function assertValidLegs(eventArbitrary) {
  const property = fc.property(eventArbitrary, (event) => {
    const invalidLegs = parseLegs([event]).filter(
      (leg) => !legSchema.safeParse({ id: "leg", ...leg }).success || leg.arriveAt <= leg.departAt,
    );
    expect(invalidLegs).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 3000 });
}

it.each([
  ["event order", (events) => fc.shuffledSubarray(events, { minLength: events.length })],
  [
    "duplicated events",
    (events) => fc.subarray(events).map((copies) => [...events, ...copies.map((event) => ({ ...event, id: "copy" }))]),
  ],
  ["changed IDs", (events) => fc.tuple(...events.map((event) => fc.string().map((id) => ({ ...event, id }))))],
  ["line endings", (events) => replaceRandomly(events, /\r?\n/g, () => ["\r\n", "\r", "\n\n", " \r\n "])],
  ["extra spaces", (events) => replaceRandomly(events, /^| |$/g, () => [" ", "   ", "\t", "\u00a0", " \u202f"])],
  [
    "spaces around dashes",
    (events) => replaceRandomly(events, /(?<=[A-Z])[-→]/gi, (dash) => [` ${dash} `, `${dash} `]),
  ],
  ["zero-width characters", (events) => replaceRandomly(events, /\b/g, () => ["", "\u200b", "\u200e", "\ufeff"])],
  [
    "other dashes and arrows",
    (events) => replaceRandomly(events, /[-→]/g, () => ["-", "‐", "‑", "–", "—", "−", "→", "➔", "⟶", "➡️", "->", ">"]),
  ],
])("gives the same trips despite %s", (_, createEventsArbitrary) => {
  assertForEachFixture(createEventsArbitrary, (trips, expectedTrips) => expect(trips).toStrictEqual(expectedTrips));
});

it("gives the same trips, apart from the case of hotel names, in any letter case", () => {
  assertForEachFixture(
    (events) => replaceRandomly(events, /[a-zô]/gi, (letter) => [letter.toLowerCase(), letter.toUpperCase()]),
    (trips, expectedTrips) => expect(toUpperCaseJson(trips)).toEqual(toUpperCaseJson(expectedTrips)),
  );
});

function toUpperCaseJson(value) {
  return JSON.parse(JSON.stringify(value), (_, field) => (typeof field === "string" ? field.toUpperCase() : field));
}

it.each(["Pacific/Honolulu", "Europe/London", "Asia/Tokyo", "Pacific/Auckland"])(
  "gives the same trips on a phone in %s",
  (deviceTimeZone) => {
    const trips = CALENDAR_FIXTURES.map((fixture) => parseFixtureTrips({ ...fixture, deviceTimeZone }));

    expect(trips).toEqual(CALENDAR_FIXTURES.map(({ expected }) => expected.trips));
  },
);

it("returns only valid legs when arbitrary text is spliced into an event", () => {
  const insertion = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[\d:A-Z -]{1,4}$/));

  assertValidLegs(
    fc
      .tuple(fc.constantFrom(...FIXTURE_EVENTS), fc.constantFrom(...TEXT_FIELDS), fc.nat(1000), insertion)
      .map(([event, field, offset, text]) => {
        const original = event[field] ?? "";
        const index = offset % (original.length + 1);
        return { ...event, [field]: original.slice(0, index) + text + original.slice(index + text.length) };
      }),
  );
});

it("returns only valid legs when a field has an arbitrary value", () => {
  const value = fc.oneof(
    fc.anything(),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  );

  assertValidLegs(
    fc
      .tuple(fc.constantFrom(...FIXTURE_EVENTS), fc.constantFrom(...Object.keys(buildEvent())), value)
      .map(([event, field, fieldValue]) => ({ ...event, [field]: fieldValue })),
  );
});

it("never turns a personal event into a leg", () => {
  const subject = fc.constantFrom("", "Dentist", "Pick up Sam", "Gym", "Call", "Book flight", "Soccer", "Check in");
  const code = fc.constantFrom(
    "",
    "U12",
    "Q1 2027",
    "FY27",
    "Rm 4",
    "Wk 12",
    "CS101",
    "B737",
    "Apt 3B",
    "1200",
    "May 5",
  );
  const details = fc.constantFrom(
    ...["", "Sat-Sun", "Mon to Fri", "Jan-Mar", "day-off", "DAY OFF", "tax due", "SIM-CBT", "Bob-Ann", "Bob/Ann"],
    ...["art-gym", "pre-op", "home-away", "and the kids", "10:00-11:30", "car wash", "Tom to Amy"],
  );
  const text = fc
    .tuple(subject, code, details)
    .chain((parts) => fc.shuffledSubarray(parts, { minLength: 3 }))
    .map((parts) => parts.join(" "));

  fc.assert(
    fc.property(fc.record({ title: text, notes: text, location: text }), (fields) => {
      expect(parseEventLegs(fields)).toEqual([]);
    }),
    { seed: SEED, numRuns: 5000 },
  );
});
