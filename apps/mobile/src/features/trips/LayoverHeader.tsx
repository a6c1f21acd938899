import { useHeaderHeight } from "@react-navigation/elements";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column, Gradient, radii, Row, sizes, spacing, Text } from "../../design-system";
import { formatDuration } from "../../format/durations";
import { capitalizeText, joinParts } from "../../format/text";
import { getAirportCity } from "../../geo/airports";
import { getDurationMs, type Instant } from "../../time/instant";
import { useFormatter } from "../profile/profileStore";
import { useHomeAirports } from "../schedule/scheduleStore";
import { isLayoverInProgress } from "../schedule/tripQueries";
import { getConditionStyle } from "../weather/conditions";
import type { LayoverForecast } from "../weather/layoverForecast";
import { findNearestSample } from "../weather/samples";
import type { WeatherState } from "../weather/weatherQuery";
import { describeTimeDifference } from "./describeTimeDifference";

/** Longer names do not fit beside the temperature at display size. */
const MAX_DISPLAY_NAME_LENGTH = 10;

interface LayoverHeaderProps {
  forecast: LayoverForecast;
  weatherState: WeatherState;
  now: Instant;
}

export function LayoverHeader({ forecast, weatherState, now }: LayoverHeaderProps): ReactElement {
  const { layover } = forecast;
  const cityName = getAirportCity(layover.airport).name;
  const { formatDegrees } = useFormatter();
  const paddingTop = useHeaderHeight() + spacing.xs;
  const isInProgress = isLayoverInProgress(layover, now);
  const shownAt = isInProgress ? now : layover.startAt;
  const sample = findNearestSample(weatherState.weatherByAirport[layover.airport], shownAt);
  const conditionStyle =
    forecast.status === "available" ? getConditionStyle(isInProgress && sample ? sample : forecast) : undefined;
  const timeDifference = describeTimeDifference(layover.airport, useHomeAirports(), shownAt);

  return (
    <Gradient name={conditionStyle?.gradient ?? "night"} style={[styles.header, { paddingTop }]}>
      <Row gap="md" align="flex-end">
        <Column fill>
          <Text variant="overline" color="onGradientSecondary">
            {layover.airport} · {formatDuration(getDurationMs(layover.startAt, layover.endAt))} layover
          </Text>
          <Text
            role="heading"
            variant={cityName.length > MAX_DISPLAY_NAME_LENGTH ? "headline" : "display"}
            color="onGradient"
          >
            {cityName}
          </Text>
          <Text color="onGradientSecondary">{capitalizeText(joinParts(conditionStyle?.label, timeDifference))}</Text>
        </Column>
        {forecast.status === "available" && (
          <Column align="flex-end">
            {sample && (
              <>
                <Text variant="overline" color="onGradientSecondary">
                  {isInProgress ? "Now" : "On arrival"}
                </Text>
                <Text variant="figure" color="onGradient">
                  {formatDegrees(sample.tempC)}
                </Text>
              </>
            )}
            <Text color="onGradientSecondary">
              H {formatDegrees(forecast.highC)} · L {formatDegrees(forecast.lowC)}
            </Text>
          </Column>
        )}
      </Row>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the first card overlap the gradient.
  header: { paddingHorizontal: sizes.cardPadding, paddingBottom: radii.card + spacing.lg, marginBottom: -radii.card },
});
