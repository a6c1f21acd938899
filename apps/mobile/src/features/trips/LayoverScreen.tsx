import type { ReactElement } from "react";

import { LayoverHeader } from "./LayoverHeader";
import { RemovedFromSchedule } from "./RemovedFromSchedule";
import { HeroScrollContent } from "../../design-system";
import { getAirportCity } from "../../geo/airports";
import type { ScreenProps } from "../../navigation/routeParams";
import { useNow } from "../../time/useNow";
import { PackingCard } from "../packing/PackingCard";
import { LiveHerePrompt } from "../schedule/LiveHerePrompt";
import { useTrips } from "../schedule/scheduleStore";
import { ForecastCard } from "../weather/ForecastCard";
import { useLayoverForecasts } from "../weather/useLayoverForecasts";
import { WeatherFooter } from "../weather/WeatherFooter";

export function LayoverScreen({ route }: ScreenProps<"Layover">): ReactElement {
  const now = useNow();
  const { layoverId } = route.params;
  const trip = useTrips().find(({ layovers }) => layovers.some(({ id }) => id === layoverId));
  const weatherState = useLayoverForecasts(trip?.layovers.filter(({ id }) => id === layoverId) ?? [], now);
  const [forecast] = weatherState.forecasts;
  if (!trip || !forecast) return <RemovedFromSchedule />;

  const { layover } = forecast;
  const city = getAirportCity(layover.airport);

  return (
    <HeroScrollContent
      isHeroDark
      title={city.name}
      hero={<LayoverHeader forecast={forecast} weatherState={weatherState} now={now} />}
    >
      <ForecastCard forecast={forecast} weatherState={weatherState} now={now} />
      {forecast.status !== "ended" && <PackingCard title="Packing" tripId={trip.id} forecasts={[forecast]} />}
      <LiveHerePrompt layover={layover} />
      <WeatherFooter weatherByAirport={weatherState.weatherByAirport} />
    </HeroScrollContent>
  );
}
