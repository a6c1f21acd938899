import { getAirportCity } from "../../geo/airports";
import { listDutyAirports, type Duty } from "../schedule/duties";
import { formatArrivalDayOffset } from "../schedule/formatTrip";
import {
  findNearestSample,
  type AirportWeather,
  type WeatherByAirport,
  type WeatherCondition,
  type WeatherSample,
} from "../weather/samples";

const METERS_PER_MILE = 1609.344;
const LOW_VISIBILITY_M = 3 * METERS_PER_MILE;
const STRONG_GUST_KT = 25;

const CONDITION_HAZARDS: Partial<Record<WeatherCondition, string>> = {
  thunderstorms: "Thunderstorms in the area.",
  freezing_drizzle: "Freezing precipitation.",
  freezing_rain: "Freezing precipitation.",
  snow: "Snow: allow for deicing.",
  snow_showers: "Snow: allow for deicing.",
};

export interface Movement {
  type: "departure" | "arrival";
  time: string;
  /** "+1" or "−1" for an arrival on another local date, otherwise "". */
  dayOffset: string;
  /** Absent if no forecast hour is within 90 minutes. */
  sample?: WeatherSample;
  hazards: string[];
}

export interface AirportBriefing {
  airport: string;
  weather?: AirportWeather;
  movements: Movement[];
}

/** Uses the unit that the airport's own reports use: statute miles in the US and Canada, meters elsewhere. */
function formatVisibility(visibilityM: number, airport: string): string {
  const usesMiles = ["US", "CA"].includes(getAirportCity(airport).country);
  return usesMiles
    ? `${Math.floor((visibilityM / METERS_PER_MILE) * 10) / 10}\u00a0SM`
    : `${Math.floor(visibilityM / 50) * 50}\u00a0m`;
}

function listHazards({ condition, visibilityM, gustKt }: WeatherSample, airport: string): string[] {
  const conditionHazard = condition && CONDITION_HAZARDS[condition];
  const hazards = conditionHazard ? [conditionHazard] : [];
  if (visibilityM !== null && visibilityM < LOW_VISIBILITY_M)
    hazards.push(`Low visibility, ${formatVisibility(visibilityM, airport)}.`);
  if (gustKt !== null && gustKt >= STRONG_GUST_KT) hazards.push(`Gusts to ${Math.round(gustKt)} kt.`);
  return hazards;
}

/** Returns each airport of `duty` in the order flown, with the forecast at each departure and arrival there. */
export function buildBriefing(duty: Duty, weatherByAirport: WeatherByAirport): AirportBriefing[] {
  return listDutyAirports(duty).map((airport) => {
    const weather = weatherByAirport[airport];
    const movements: Movement[] = [];

    function addMovement(type: Movement["type"], time: string, dayOffset: string): void {
      const sample = findNearestSample(weather, time);
      movements.push({ type, time, dayOffset, sample, hazards: sample ? listHazards(sample, airport) : [] });
    }

    for (const leg of duty.legs) {
      if (leg.from === airport) addMovement("departure", leg.departAt, "");
      if (leg.to === airport) addMovement("arrival", leg.arriveAt, formatArrivalDayOffset(leg));
    }
    return { airport, weather, movements };
  });
}
