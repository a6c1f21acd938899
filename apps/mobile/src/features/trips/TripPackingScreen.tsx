import type { ReactElement } from "react";

import { Button, ListRow, RowGroup, ScrollContent, Text, useDisclosure } from "../../design-system";
import { getAirportCity } from "../../geo/airports";
import type { ScreenProps } from "../../navigation/routeParams";
import { useNow } from "../../time/useNow";
import { CustomItemsSheet } from "../packing/CustomItemsSheet";
import { PackingCard } from "../packing/PackingCard";
import { useFormatter } from "../profile/profileStore";
import { formatTripDates } from "../schedule/formatTrip";
import { useTrips } from "../schedule/scheduleStore";
import { getConditionStyle } from "../weather/conditions";
import { describeForecast } from "../weather/describeForecast";
import { useLayoverForecasts } from "../weather/useLayoverForecasts";
import { WeatherFooter } from "../weather/WeatherFooter";
import { RemovedFromSchedule } from "./RemovedFromSchedule";

export function TripPackingScreen({ route }: ScreenProps<"TripPacking">): ReactElement {
  const { formatHighAndLow } = useFormatter();
  const trip = useTrips().find(({ id }) => id === route.params.tripId);
  const { forecasts, isLoading, weatherByAirport } = useLayoverForecasts(trip?.layovers ?? [], useNow());
  const customItemsSheet = useDisclosure();
  if (!trip) return <RemovedFromSchedule />;

  return (
    <ScrollContent>
      <PackingCard title={`One bag for ${formatTripDates(trip)}`} tripId={trip.id} forecasts={forecasts} />
      <Button label="Add your own items" icon="add" variant="secondary" onPress={customItemsSheet.open} />
      {forecasts.length > 0 && (
        <RowGroup>
          {forecasts.map((forecast) => {
            const isAvailable = forecast.status === "available";
            return (
              <ListRow
                key={forecast.layover.id}
                icon={isAvailable ? getConditionStyle(forecast).icon : "time"}
                title={getAirportCity(forecast.layover.airport).name}
                subtitle={describeForecast(forecast, isLoading)}
                accessory={isAvailable && <Text variant="metric">{formatHighAndLow(forecast)}</Text>}
              />
            );
          })}
        </RowGroup>
      )}
      <WeatherFooter weatherByAirport={weatherByAirport} />
      {customItemsSheet.isOpen && <CustomItemsSheet onClose={customItemsSheet.close} />}
    </ScrollContent>
  );
}
