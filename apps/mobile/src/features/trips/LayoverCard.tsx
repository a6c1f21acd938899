import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  Chip,
  Column,
  Divider,
  Gradient,
  Icon,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from "../../design-system";
import { formatDuration } from "../../format/durations";
import { getAirportCity } from "../../geo/airports";
import { type Instant, getDurationMs } from "../../time/instant";
import { useSetAlarm } from "../alarms/alarmStore";
import { useLayoverHotel } from "../hotels/hotelStore";
import { buildPackingList } from "../packing/buildPackingList";
import { useFormatter } from "../profile/profileStore";
import { getConditionStyle } from "../weather/conditions";
import { describeForecast } from "../weather/describeForecast";
import type { LayoverForecast } from "../weather/layoverForecast";
import { WeatherIcon } from "../weather/WeatherIcon";

export function LayoverCard({
  forecast,
  isLoading,
  now,
}: {
  forecast: LayoverForecast;
  isLoading: boolean;
  now: Instant;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { layover } = forecast;
  const hotel = useLayoverHotel(layover);
  const alarm = useSetAlarm(layover.id, now);
  const isAvailable = forecast.status === "available";

  return (
    <Touchable onPress={() => navigation.navigate("Layover", { layoverId: layover.id })}>
      <Gradient name={isAvailable ? getConditionStyle(forecast).gradient : "night"} style={styles.card}>
        <Row wrap gap="sm" justify="space-between">
          <Column style={styles.shrink}>
            <Text variant="overline" color="onGradientSecondary">
              Layover · {formatDuration(getDurationMs(layover.startAt, layover.endAt))}
            </Text>
            <Text variant="headline" color="onGradient">
              {getAirportCity(layover.airport).name}
            </Text>
          </Column>
          <Row gap="sm" style={styles.shrink}>
            {isAvailable && <WeatherIcon sky={forecast} size={30} isOnGradient />}
            <Column align="flex-end" style={styles.shrink}>
              {isAvailable && (
                <Text variant="metric" color="onGradient">
                  {formatter.formatHighAndLow(forecast)}
                </Text>
              )}
              <Text variant="caption" color="onGradientSecondary">
                {describeForecast(forecast, isLoading)}
              </Text>
            </Column>
          </Row>
        </Row>
        {isAvailable && (
          <Row wrap gap="sm">
            {buildPackingList([forecast], [], formatter).map(({ id, label }) => (
              <Chip key={id} label={label} tone="onGradient" />
            ))}
          </Row>
        )}
        <Divider color="gradientHighlight" />
        <Row gap="sm">
          <Icon name={hotel ? "bed" : "add-circle-outline"} color="onGradient" />
          <Text color="onGradient" numberOfLines={2} style={styles.hotelName}>
            {hotel?.name ?? "Add your hotel"}
          </Text>
          {alarm && <Icon name="alarm" size={16} color="onGradient" />}
          {alarm && (
            <Text variant="bodyStrong" color="onGradient">
              {formatter.formatTime(alarm.fireAt, alarm.timeZone)}
            </Text>
          )}
          <Icon name="chevron-forward" size={18} color="onGradient" />
        </Row>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: sizes.cardPadding, borderRadius: radii.card },
  hotelName: { flex: 1 },
  shrink: { flexShrink: 1 },
});
