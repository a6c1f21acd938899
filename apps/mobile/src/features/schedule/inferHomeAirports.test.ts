import { buildParsedLeg } from "../../../test/calendarEvents";
import { inferHomeAirports } from "./inferHomeAirports";

it("returns no airport without legs", () => {
  expect(inferHomeAirports([])).toEqual([]);
});

it("prefers the first origin on a tie", () => {
  expect(inferHomeAirports([buildParsedLeg("DL1 ATL-DEN", 0)])).toEqual(["ATL"]);
});

it("prefers both ends of a trip to its one long layover", () => {
  expect(inferHomeAirports([buildParsedLeg("DL1 ATL-HND", 0), buildParsedLeg("DL2 HND-ATL", 60)])).toEqual(["ATL"]);
});

it.each([
  [36, "DEN"],
  [37, "ATL"],
])("with %d hours in ATL after a read that starts mid-trip in DEN, returns %s", (gapHours, expectedAirport) => {
  const legs = [
    buildParsedLeg("DL1 DEN-ATL", 0),
    buildParsedLeg("DL2 ATL-MIA", 2 + gapHours),
    buildParsedLeg("DL3 MIA-ATL", 5 + gapHours),
  ];

  expect(inferHomeAirports(legs)).toEqual([expectedAirport]);
});
