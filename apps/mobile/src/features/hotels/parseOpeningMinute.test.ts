import { parseOpeningMinute } from "./parseOpeningMinute";

it.each([
  "06:30–10:00",
  "6:30-10",
  "0630-1000",
  "630 to 10",
  "6.30 AM - 10 AM",
  "6:30a.m.—10a.m.",
  "6h30-10h",
  "From 6:30",
  "Mon–Fri 6:30-10, Sat–Sun 7-11",
  "Floor 2, 6:30-10",
  "Level 2 6:30-10",
])("reads %j as 06:30", (hours) => {
  expect(parseOpeningMinute(hours)).toBe(6 * 60 + 30);
});

it.each(["", "24 hours", "None", "Until 10", "$15 voucher"])("finds no opening time in %j", (hours) => {
  expect(parseOpeningMinute(hours)).toBeUndefined();
});
