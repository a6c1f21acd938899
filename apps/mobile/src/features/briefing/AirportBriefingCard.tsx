import type { ReactElement } from "react";

import { Card, Column, Row, Skeleton, spacing, Text } from "../../design-system";
import { capitalizeText } from "../../format/text";
import { getAirport, getAirportCity } from "../../geo/airports";
import type { Instant } from "../../time/instant";
import { useFormatter } from "../profile/profileStore";
import { getConditionStyle } from "../weather/conditions";
import { hasTemperature, isWeatherStale, type AirportWeather } from "../weather/samples";
import { WeatherIcon } from "../weather/WeatherIcon";
import type { AirportBriefing, Movement } from "./buildBriefing";

interface AirportBriefingCardProps {
  briefing: AirportBriefing;
  isLoading: boolean;
  now: Instant;
}

export function AirportBriefingCard({
  briefing: { airport, weather, movements },
  isLoading,
  now,
}: AirportBriefingCardProps): ReactElement {
  const { formatDegrees } = useFormatter();
  const { timeZone } = getAirport(airport);
  const firstSample = movements[0]?.sample;

  return (
    <Card style={{ gap: spacing.sm }}>
      <Row gap="sm">
        <Text role="heading" variant="headline">
          {airport}
        </Text>
        <Text color="textSecondary" style={{ flex: 1 }}>
          {getAirportCity(airport).name}
        </Text>
        {firstSample && <WeatherIcon sky={firstSample} size={28} />}
        {firstSample && <Text variant="metric">{formatDegrees(firstSample.tempC)}</Text>}
      </Row>
      {!weather && isLoading ? (
        <Skeleton
          label={`Loading ${airport} weather`}
          bars={[
            { width: "95%", height: 20 },
            { width: "55%", height: 16 },
          ]}
        />
      ) : (
        movements.map((movement) => (
          <MovementSentence
            key={movement.type + movement.time}
            movement={movement}
            timeZone={timeZone}
            missingText={weather ? "No forecast for this time" : "Weather unavailable"}
          />
        ))
      )}
      {weather && <CurrentConditions weather={weather} timeZone={timeZone} now={now} />}
    </Card>
  );
}

function MovementSentence({
  movement,
  timeZone,
  missingText,
}: {
  movement: Movement;
  timeZone: string;
  missingText: string;
}): ReactElement {
  const { formatTime, formatTemperature } = useFormatter();
  const { type, time, dayOffset, sample, hazards } = movement;
  const timeText = <Text variant="bodyStrong">{`${formatTime(time, timeZone)} ${dayOffset}`.trim()}</Text>;
  if (!sample)
    return (
      <Text color="textSecondary">
        {timeText} {type}: {missingText}.
      </Text>
    );

  return (
    <Column>
      <Text>
        {getConditionStyle(sample).label}, {formatTemperature(sample.tempC)} at your {timeText} {type}.
      </Text>
      {hazards.length > 0 && (
        <Text variant="bodyStrong" color="warning">
          {hazards.join(" ")}
        </Text>
      )}
    </Column>
  );
}

function CurrentConditions({
  weather,
  timeZone,
  now,
}: {
  weather: AirportWeather;
  timeZone: string;
  now: Instant;
}): ReactElement | null {
  const { formatAsOf, formatTemperature } = useFormatter();
  const { current, fetchedAt } = weather;
  if (!hasTemperature(current)) return null;

  const label = isWeatherStale(weather, now) ? capitalizeText(formatAsOf(fetchedAt, timeZone, now)) : "Now";
  const wind = current.windKt === null ? "" : `, wind ${Math.round(current.windKt)} kt`;
  return (
    <Text
      variant="caption"
      color="textSecondary"
    >{`${label}: ${getConditionStyle(current).label.toLowerCase()}, ${formatTemperature(current.tempC)}${wind}`}</Text>
  );
}
