import { formatDate } from "../../format/dates";
import { getConditionStyle } from "./conditions";
import type { LayoverForecast } from "./layoverForecast";

/** Returns the conditions, or why there are none. */
export function describeForecast(forecast: LayoverForecast, isLoading: boolean): string {
  switch (forecast.status) {
    case "available":
      return getConditionStyle(forecast).label;
    case "beyond_horizon":
      return `Forecast from ${formatDate(forecast.availableAt, "UTC")}`;
    case "ended":
      return "Layover ended";
    case "unavailable":
      return isLoading ? "Loading forecast" : "Weather unavailable";
  }
}
