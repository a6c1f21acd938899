import { getFlightProgress } from "./flightProgress";

const WESTBOUND_LINE = [
  { x: 50, y: 0 },
  { x: 0, y: 0 },
];
const EAST_THEN_SOUTH_LINE = [
  { x: 0, y: 0 },
  { x: 10, y: 0 },
  { x: 10, y: 10 },
];
const LINES = [WESTBOUND_LINE, EAST_THEN_SOUTH_LINE];

it.each([
  [-1, { x: 0, y: 0 }],
  [0.75, { x: 10, y: 5 }],
  [1, { x: 10, y: 10 }],
  [2, { x: 10, y: 10 }],
])("positions the airplane on its leg at fraction %d", (fraction, expectedPoint) => {
  expect(getFlightProgress(LINES, { legIndex: 1, fraction }).point).toEqual(expectedPoint);
});

it("points the airplane along its current segment", () => {
  expect(getFlightProgress(LINES, { legIndex: 1, fraction: 0.75 }).angleDegrees).toBe(90);
});

it("counts the route up to the airplane as flown", () => {
  const { flownLines } = getFlightProgress(LINES, { legIndex: 1, fraction: 0.25 });

  expect(flownLines).toEqual([WESTBOUND_LINE, [EAST_THEN_SOUTH_LINE[0], { x: 5, y: 0 }]]);
});

it("returns undefined for a leg index outside the route", () => {
  expect(getFlightProgress(LINES, { legIndex: 2, fraction: 0.5 })).toBeUndefined();
});
