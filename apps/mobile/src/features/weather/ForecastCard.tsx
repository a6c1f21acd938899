import type { ReactElement } from "react";

import { Card, CardHeader, Divider, RetryLine, Skeleton, StatusLine } from "../../design-system";
import { getAirport } from "../../geo/airports";
import type { Instant } from "../../time/instant";
import { useFormatter } from "../profile/profileStore";
import { DailyForecast } from "./DailyForecast";
import { describeForecast } from "./describeForecast";
import { HourlyChart } from "./HourlyChart";
import type { LayoverForecast } from "./layoverForecast";
import { isWeatherStale } from "./samples";
import type { WeatherState } from "./weatherQuery";

interface ForecastCardProps {
  forecast: LayoverForecast;
  weatherState: WeatherState;
  now: Instant;
}

export function ForecastCard(props: ForecastCardProps): ReactElement {
  return (
    <Card>
      <CardHeader title="Forecast for your stay" />
      <ForecastBody {...props} />
    </Card>
  );
}

function ForecastBody({ forecast, weatherState, now }: ForecastCardProps): ReactElement {
  const { formatAsOf } = useFormatter();
  const { code, timeZone } = getAirport(forecast.layover.airport);
  const weather = weatherState.weatherByAirport[code];

  if (forecast.status === "unavailable" && weatherState.isLoading) {
    return (
      <Skeleton
        label="Loading forecast"
        bars={[
          { width: "100%", height: 160 },
          { width: "100%", height: 22 },
          { width: "100%", height: 22 },
        ]}
      />
    );
  }
  if (forecast.status === "unavailable") return <RetryLine text="Weather unavailable" onRetry={weatherState.refetch} />;
  if (forecast.status !== "available")
    return <StatusLine icon="time-outline" text={describeForecast(forecast, false)} />;

  return (
    <>
      <HourlyChart samples={forecast.samples} timeZone={timeZone} />
      <Divider />
      <DailyForecast stay={forecast} timeZone={timeZone} now={now} />
      {forecast.isPartial && (
        <StatusLine icon="time-outline" text="The forecast doesn't reach the end of your stay yet." />
      )}
      {weather && isWeatherStale(weather, now) && (
        <RetryLine text={`Forecast ${formatAsOf(weather.fetchedAt, timeZone, now)}`} onRetry={weatherState.refetch} />
      )}
    </>
  );
}
