import { formatCalendarHotelName, mergeHotelDetails, normalizeHotelName } from "./hotelDetails";

it.each(["THE CAFÉ INN & SUITES", " cafe  inn and suites ", "Café Inn&Suites."])("normalizes %j", (name) => {
  expect(normalizeHotelName(name)).toBe("cafe inn and suites");
});

it.each([
  ["THE COPPER WREN", "The Copper Wren"],
  ["citizenM LaSalle", "citizenM LaSalle"],
])("formats %j as %j", (name, expectedName) => {
  expect(formatCalendarHotelName(name)).toBe(expectedName);
});

it("leaves a note's private fields out of the shareable details", () => {
  const details = mergeHotelDetails({ wifiName: "Guest", wifiPasswordKey: "wifi.1", notes: "Room 412" });

  expect(Object.values(details).filter(Boolean)).toEqual(["Guest"]);
});
