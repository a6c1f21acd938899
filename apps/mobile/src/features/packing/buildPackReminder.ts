import type { Formatter } from "../../format/formatter";
import { getAirportCity } from "../../geo/airports";
import type { ReminderRequest } from "../../platform/interfaces";
import { formatTripDates } from "../schedule/formatTrip";
import type { Trip } from "../schedule/types";
import type { LayoverForecast } from "../weather/layoverForecast";
import { buildPackingList, listCitiesWithoutForecast } from "./buildPackingList";

export function buildPackReminder(
  trip: Trip,
  forecasts: LayoverForecast[],
  customLabels: string[],
  formatter: Formatter,
): Omit<ReminderRequest, "fireAt"> {
  const sentences = forecasts
    .filter((forecast) => forecast.status === "available")
    .map(
      ({ layover, highC, lowC }) =>
        `${getAirportCity(layover.airport).name}: high ${formatter.formatTemperature(highC)}, low ${formatter.formatTemperature(lowC)}.`,
    );
  const citiesWithoutForecast = listCitiesWithoutForecast(forecasts);
  const itemList = buildPackingList(forecasts, customLabels, formatter)
    .map(({ id }) => id)
    .join(", ");

  if (forecasts.length === 0) sentences.push("No layover on this trip.");
  if (citiesWithoutForecast.length === 0) sentences.push(`Bring: ${itemList}.`);
  else
    sentences.push(
      `No forecast yet for ${citiesWithoutForecast.join(", ")}; open Nightstop for the full list. So far: ${itemList}.`,
    );

  return {
    id: trip.id,
    title: `Pack for ${formatTripDates(trip)}`,
    body: sentences.join(" "),
    link: `packing/${trip.id}`,
  };
}
