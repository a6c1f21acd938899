import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Card, Chip, Column, Row, Text } from "../../design-system";
import { joinParts } from "../../format/text";
import { getAirportCity } from "../../geo/airports";
import type { Instant } from "../../time/instant";
import { useFormatter } from "../profile/profileStore";
import { formatTripDates, formatTripLength, formatTripRoute } from "../schedule/formatTrip";
import type { Trip } from "../schedule/types";
import { getConditionStyle } from "../weather/conditions";
import { describeForecast } from "../weather/describeForecast";
import { useLayoverForecasts } from "../weather/useLayoverForecasts";

export function TripCard({ trip, now }: { trip: Trip; now: Instant }): ReactElement {
  const navigation = useNavigation();
  const { formatHighAndLow } = useFormatter();
  const { forecasts, isLoading } = useLayoverForecasts(trip.layovers, now);

  return (
    <Card onPress={() => navigation.navigate("Trip", { tripId: trip.id })}>
      <Column>
        <Row wrap justify="space-between">
          <Text variant="title">{formatTripDates(trip)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatTripLength(trip)}
          </Text>
        </Row>
        <Text color="textSecondary">{formatTripRoute(trip)}</Text>
      </Column>
      <Row wrap gap="sm">
        {forecasts.length === 0 && <Chip label="No layover" tone="muted" />}
        {forecasts.map((forecast) => {
          const { id, airport } = forecast.layover;
          const cityName = getAirportCity(airport).name;
          if (forecast.status !== "available")
            return <Chip key={id} label={joinParts(cityName, describeForecast(forecast, isLoading))} />;

          const { icon, color } = getConditionStyle(forecast);
          return <Chip key={id} icon={icon} iconColor={color} label={`${cityName} ${formatHighAndLow(forecast)}`} />;
        })}
      </Row>
    </Card>
  );
}
