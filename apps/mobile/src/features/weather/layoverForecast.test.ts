import { buildLayover, buildWeather } from "../../../test/builders";
import { START_TIME } from "../../../test/clock";
import { describeForecast } from "./describeForecast";
import { getLayoverForecast, listForecastAirports, summarizeDays } from "./layoverForecast";

const DISTANT_LAYOVER = buildLayover({ startAt: "2027-02-27T06:00:00Z", endAt: "2027-03-01T08:00:00Z" });

function getForecast(weatherOptions) {
  return getLayoverForecast(buildLayover(), { DEN: buildWeather(weatherOptions) }, START_TIME);
}

it("does not read a null temperature as zero", () => {
  expect(getForecast({ getSample: (time) => time === "2027-02-10T04:00:00Z" && { tempC: null } }).lowC).toBe(20);
});

it("is unavailable when every temperature is null", () => {
  expect(getForecast({ getSample: () => ({ tempC: null }) }).status).toBe("unavailable");
});

it("is partial when the forecast ends during the layover", () => {
  expect(getForecast({ hourCount: 3 * 24 }).isPartial).toBe(true);
});

it("splits days at midnight in the airport's zone", () => {
  const days = summarizeDays(getForecast().samples, "America/Denver");

  expect(days.map(({ samples }) => samples[0].time)).toEqual(["2027-02-09T20:00:00Z", "2027-02-10T07:00:00Z"]);
});

it("says when the forecast of a distant layover starts", () => {
  expect(describeForecast(getLayoverForecast(DISTANT_LAYOVER, {}, START_TIME), false)).toBe("Forecast from Feb 12");
});

it("requests no forecast beyond the horizon", () => {
  expect(listForecastAirports([DISTANT_LAYOVER], START_TIME)).toEqual([]);
});
