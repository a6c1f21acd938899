import type { Formatter } from "../../format/formatter";
import { getAirport, getAirportCity } from "../../geo/airports";
import type { LayoverForecast } from "../weather/layoverForecast";
import type { WeatherSample } from "../weather/samples";

const SWEATER_BELOW_C = 15;
const COAT_BELOW_C = 5;
const SHORTS_ABOVE_C = 24;
const SUNSCREEN_ABOVE_C = 27;
const UMBRELLA_MIN_PRECIP_PROB = 40;

export interface PackItem {
  /** The lowercase label, so that an item is checked across layovers and a custom item never duplicates a rule's. */
  id: string;
  label: string;
  reason: string;
}

interface LayoverHour {
  airport: string;
  time: string;
  feelsC: number;
  precipProb: number;
  isSunnyLayover: boolean;
}

/** Sunny is clear or mostly clear in at least half of the daylight hours. */
function isSunny(samples: WeatherSample[]): boolean {
  const daylight = samples.filter(({ isDay }) => isDay);
  const clearCount = daylight.filter(({ condition }) => condition === "clear" || condition === "mostly_clear").length;
  return daylight.length > 0 && clearCount * 2 >= daylight.length;
}

function listLayoverHours(forecast: LayoverForecast): LayoverHour[] {
  if (forecast.status !== "available") return [];
  const isSunnyLayover = isSunny(forecast.samples);
  return forecast.samples.map(({ time, feelsC, tempC, precipProb }) => ({
    airport: forecast.layover.airport,
    time,
    feelsC: feelsC ?? tempC,
    precipProb: precipProb ?? 0,
    isSunnyLayover,
  }));
}

function findPeakHour(hours: LayoverHour[], getValue: (hour: LayoverHour) => number): LayoverHour | undefined {
  const maxValue = Math.max(...hours.map(getValue));
  return hours.find((hour) => getValue(hour) === maxValue);
}

/** Returns one list for all of `forecasts`. With several layovers, each reason names the city that causes it. */
export function buildPackingList(
  forecasts: LayoverForecast[],
  customLabels: string[],
  formatter: Formatter,
): PackItem[] {
  const hours = forecasts.flatMap(listLayoverHours);
  const coldest = findPeakHour(hours, (hour) => -hour.feelsC);
  const warmest = findPeakHour(hours, (hour) => hour.feelsC);
  const wettest = findPeakHour(hours, (hour) => hour.precipProb);
  const warmestSunny = findPeakHour(
    hours.filter((hour) => hour.isSunnyLayover),
    (hour) => hour.feelsC,
  );
  const items: PackItem[] = [];

  function addItem(label: string, reason: string): void {
    const id = label.toLowerCase();
    if (!items.some((item) => item.id === id)) items.push({ id, label, reason });
  }

  function describeTemperature(prefix: string, { feelsC, airport }: LayoverHour): string {
    const reason = `${prefix} ${formatter.formatDegrees(feelsC)}`;
    return forecasts.length > 1 ? `${reason} in ${getAirportCity(airport).name}` : reason;
  }

  function describePrecipitation({ precipProb, airport, time }: LayoverHour): string {
    if (forecasts.length > 1) return `${precipProb}% chance in ${getAirportCity(airport).name}`;
    return `${precipProb}% chance at ${formatter.formatTime(time, getAirport(airport).timeZone)}`;
  }

  if (coldest && coldest.feelsC < COAT_BELOW_C) {
    addItem("Coat", describeTemperature("Feels like", coldest));
    addItem("Gloves", describeTemperature("Feels like", coldest));
  }
  if (coldest && coldest.feelsC < SWEATER_BELOW_C) addItem("Sweater", describeTemperature("Feels like", coldest));
  if (warmest && warmest.feelsC > SHORTS_ABOVE_C) addItem("Shorts", describeTemperature("Feels like", warmest));
  if (wettest && wettest.precipProb >= UMBRELLA_MIN_PRECIP_PROB) addItem("Umbrella", describePrecipitation(wettest));
  if (warmestSunny && warmestSunny.feelsC > SUNSCREEN_ABOVE_C)
    addItem("Sunscreen", describeTemperature("Sunny,", warmestSunny));
  addItem("Charger", "Always");
  customLabels.forEach((label) => addItem(label, "Your item"));
  return items;
}

/** Returns the names of the cities whose forecast is missing or incomplete. */
export function listCitiesWithoutForecast(forecasts: LayoverForecast[]): string[] {
  const incomplete = forecasts.filter((forecast) =>
    forecast.status === "available" ? forecast.isPartial : forecast.status !== "ended",
  );
  return [...new Set(incomplete.map(({ layover }) => getAirportCity(layover.airport).name))];
}
