import { START_TIME } from "../../../test/clock";
import { getCurrentPrograms, getDelayStatus } from "./delayStatus";

it.each([
  ["ORD", [{ airport: "ORD" }], "active"],
  ["YUL", [{ airport: "YUL" }], "active"],
  ["ORD", [], "none"],
  ["SJU", [], "none"],
  ["ORD", null, "unavailable"],
  ["HND", [], "unsupported"],
])("gives %s with programs %j the status %s", (airport, programs, expectedStatus) => {
  expect(getDelayStatus(airport, programs)).toBe(expectedStatus);
});

it.each([
  ["2027-02-08T14:15:00Z", []],
  ["2027-02-08T14:16:00Z", null],
])("at %s reads a report from 14:00 as %j", (now, expectedPrograms) => {
  expect(getCurrentPrograms({ status: "ok", updatedAt: START_TIME, delayPrograms: [] }, now)).toEqual(expectedPrograms);
});
