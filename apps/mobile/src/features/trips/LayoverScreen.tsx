import type { ReactElement } from "react";

import { HeroScrollContent, RowGroup } from "../../design-system";
import { getAirportCity } from "../../geo/airports";
import type { ScreenProps } from "../../navigation/routeParams";
import { useNow } from "../../time/useNow";
import { AlarmCard } from "../alarms/AlarmCard";
import { useAlarms } from "../alarms/alarmStore";
import { indexAlarmTargets } from "../alarms/alarmTargets";
import { RoomRow } from "../chat/RoomRow";
import { listRooms } from "../chat/rooms";
import { BreakfastNote } from "../hotels/BreakfastNote";
import { HotelCard } from "../hotels/HotelCard";
import { useLayoverHotel } from "../hotels/hotelStore";
import { PackingCard } from "../packing/PackingCard";
import { CityPicksCard } from "../picks/CityPicksCard";
import { LiveHerePrompt } from "../schedule/LiveHerePrompt";
import { useHomeAirports, useTrips } from "../schedule/scheduleStore";
import { VanCard } from "../vans/VanCard";
import { ForecastCard } from "../weather/ForecastCard";
import { useLayoverForecasts } from "../weather/useLayoverForecasts";
import { WeatherFooter } from "../weather/WeatherFooter";
import { LayoverHeader } from "./LayoverHeader";
import { RemovedFromSchedule } from "./RemovedFromSchedule";

export function LayoverScreen({ route }: ScreenProps<"Layover">): ReactElement {
  const now = useNow();
  const { layoverId } = route.params;
  const trip = useTrips().find(({ layovers }) => layovers.some(({ id }) => id === layoverId));
  const weatherState = useLayoverForecasts(trip?.layovers.filter(({ id }) => id === layoverId) ?? [], now);
  const [forecast] = weatherState.forecasts;
  const hotel = useLayoverHotel(forecast?.layover);
  const alarmTarget = indexAlarmTargets(trip ? [trip] : [], useHomeAirports()).get(layoverId);
  const vanAt = useAlarms().find(({ id }) => id === layoverId)?.vanAt ?? forecast?.layover.vanAt;
  if (!trip || !forecast || !alarmTarget) return <RemovedFromSchedule />;

  const { layover } = forecast;
  const city = getAirportCity(layover.airport);
  const [room] = listRooms([layover], now);

  return (
    <HeroScrollContent
      isHeroDark
      title={city.name}
      hero={<LayoverHeader forecast={forecast} weatherState={weatherState} now={now} />}
    >
      <AlarmCard target={alarmTarget} now={now}>
        {vanAt && <BreakfastNote layover={layover} vanAt={vanAt} />}
      </AlarmCard>
      <ForecastCard forecast={forecast} weatherState={weatherState} now={now} />
      {forecast.status !== "ended" && <PackingCard title="Packing" tripId={trip.id} forecasts={[forecast]} />}
      <HotelCard layover={layover} now={now} />
      {hotel && <VanCard cityId={city.id} hotelName={hotel.name} now={now} />}
      <CityPicksCard city={city} />
      {room && (
        <RowGroup>
          <RoomRow room={room} title={`${city.name} crew chat`} />
        </RowGroup>
      )}
      <LiveHerePrompt layover={layover} />
      <WeatherFooter weatherByAirport={weatherState.weatherByAirport} />
    </HeroScrollContent>
  );
}
