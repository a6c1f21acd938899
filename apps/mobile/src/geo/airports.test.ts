import { findAirport, getAirportCity } from "./airports";

it("keeps the two Portlands apart", () => {
  expect([getAirportCity("PDX").id, getAirportCity("PWM").id]).toEqual(["portland-pdx", "portland-pwm"]);
});

it.each([
  ["JFK", "EWR"],
  ["HND", "NRT"],
  ["PBI", "DJT"],
])("gives %s and %s one city", (code, otherCode) => {
  expect(getAirportCity(code)).toBe(getAirportCity(otherCode));
});

it("finds an airport by its ICAO code", () => {
  expect(findAirport("EDDH").code).toBe("HAM");
});
