import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Column, radii, Row, temperatureGradients, Text, useColors } from "../../design-system";
import { formatWeekday } from "../../format/dates";
import { DAY_MS, type Instant } from "../../time/instant";
import { getLocalEpochDay } from "../../time/wallClock";
import { useFormatter } from "../profile/profileStore";
import { getConditionStyle } from "./conditions";
import { summarizeDays, type ForecastSummary } from "./layoverForecast";
import { WeatherIcon } from "./WeatherIcon";

function selectGradient({ lowC, highC }: ForecastSummary): readonly [string, string] {
  if (highC < 12) return temperatureGradients.cold;
  return lowC > 17 ? temperatureGradients.warm : temperatureGradients.mild;
}

/** One row per local date, with that day's range drawn within the range of the whole stay. */
export function DailyForecast({
  stay,
  timeZone,
  now,
}: {
  stay: ForecastSummary;
  timeZone: string;
  now: Instant;
}): ReactElement {
  const { formatDegrees } = useFormatter();
  const backgroundColor = useColors().surfaceVariant;
  const { fontScale } = useWindowDimensions();
  const columnScale = Math.min(fontScale, 1.4);

  return (
    <Column gap="sm">
      {summarizeDays(stay.samples, timeZone).map((day) => {
        const dayName =
          day.epochDay === getLocalEpochDay(now, timeZone) ? "Today" : formatWeekday(day.epochDay * DAY_MS, "UTC");
        const [low, high] = [day.lowC, day.highC].map(formatDegrees);
        return (
          <Row
            key={day.epochDay}
            gap="sm"
            accessible
            role="img"
            aria-label={`${dayName}, ${getConditionStyle(day).label}, low ${low}, high ${high}`}
          >
            <Text variant="bodyStrong" style={{ minWidth: 52 * columnScale }}>
              {dayName}
            </Text>
            <WeatherIcon sky={day} size={22} />
            <Text color="textSecondary" align="right" style={{ minWidth: 38 * columnScale }}>
              {low}
            </Text>
            <Row fill style={[styles.bar, { backgroundColor }]}>
              <View style={{ flexGrow: day.lowC - stay.lowC }} />
              <LinearGradient
                colors={selectGradient(day)}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
                style={[styles.bar, { flexGrow: Math.max(1, day.highC - day.lowC) }]}
              />
              <View style={{ flexGrow: stay.highC - day.highC }} />
            </Row>
            <Text variant="bodyStrong" align="right" style={{ minWidth: 38 * columnScale }}>
              {high}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.capsule } });
