import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  Button,
  Column,
  Figure,
  Gradient,
  Icon,
  Metric,
  MetricRow,
  playSuccessHaptic,
  radii,
  spacing,
  Text,
  useBottomInset,
  useColors,
} from "../../design-system";
import { formatDuration } from "../../format/durations";
import { formatCount, joinParts } from "../../format/text";
import { getAirportCity } from "../../geo/airports";
import type { AlarmResponse } from "../../platform/interfaces";
import { useServices } from "../../platform/services";
import { getDurationMs, MINUTE_MS, type Instant } from "../../time/instant";
import { useFormatter, useProfile } from "../profile/profileStore";
import { useHomeAirports, useTrips } from "../schedule/scheduleStore";
import { getConditionStyle } from "../weather/conditions";
import { findNearestSample } from "../weather/samples";
import { getCachedWeather } from "../weather/weatherQuery";
import { formatSnoozeLabel, type Alarm } from "./alarm";
import { applyAlarmResponse } from "./alarmStore";
import { indexAlarmTargets } from "./alarmTargets";

export function RingingScreen({ alarm, now }: { alarm: Alarm; now: Instant }): ReactElement {
  const { formatTime } = useFormatter();
  const snoozeLabel = formatSnoozeLabel(
    alarm,
    useProfile((profile) => profile.snoozeMin),
    now,
  );
  const insetStyle = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() + spacing.md };

  function respondToAlarm(action: AlarmResponse["action"]): void {
    playSuccessHaptic();
    applyAlarmResponse({ alarmId: alarm.id, action });
  }

  return (
    <Gradient
      name="night"
      role="alertdialog"
      aria-modal
      aria-label="Alarm"
      style={[StyleSheet.absoluteFill, styles.screen, insetStyle]}
    >
      <StatusBar style="light" />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Column align="center">
          <Icon name="alarm" size={44} color="accent" />
          <Figure variant="clock" color="onGradient" value={formatTime(now, alarm.timeZone)} />
        </Column>
        {alarm.airport ? (
          <MorningSummary alarm={alarm} airport={alarm.airport} now={now} />
        ) : (
          <Text role="heading" variant="headline" color="onGradient" align="center">
            Test alarm
          </Text>
        )}
      </ScrollView>
      <Button
        label={snoozeLabel ?? "No snoozes left"}
        variant="accent"
        isDisabled={!snoozeLabel}
        onPress={() => respondToAlarm("snooze")}
        style={styles.snoozeButton}
      />
      <Button
        label="I'm up"
        variant={snoozeLabel ? "onGradient" : "accent"}
        onPress={() => respondToAlarm("dismiss")}
        style={styles.dismissButton}
      />
    </Gradient>
  );
}

function formatVanCountdown(vanLabel: string, durationMs: number): string {
  if (durationMs <= 0) return "Time to go";
  const minutes = Math.ceil(durationMs / MINUTE_MS);
  return `${vanLabel} in ${minutes <= 90 ? formatCount(minutes, "minute") : formatDuration(durationMs)}`;
}

function MorningSummary({ alarm, airport, now }: { alarm: Alarm; airport: string; now: Instant }): ReactElement {
  const { formatTime, formatTemperature } = useFormatter();
  const backgroundColor = useColors().gradientHighlight;
  const target = indexAlarmTargets(useTrips(), useHomeAirports()).get(alarm.id);
  const sample = findNearestSample(getCachedWeather(useServices())[airport], now);
  const weatherText =
    sample &&
    `${getConditionStyle(sample).label.toLowerCase()}, ${formatTemperature(sample.tempC)}, feels like ${formatTemperature(sample.feelsC ?? sample.tempC)}`;
  const vanLabel = target && !target.arriveAt ? "Leave" : "Van";

  return (
    <Column gap="xs">
      <Text role="heading" variant="headline" color="onGradient" align="center">
        {formatVanCountdown(vanLabel, getDurationMs(now, alarm.vanAt))}
      </Text>
      {alarm.wasMoved && (
        <Text variant="bodyStrong" color="accent" align="center">
          Your report moved earlier
        </Text>
      )}
      <Text color="onGradientSecondary" align="center">
        {joinParts(getAirportCity(airport).name, weatherText)}
      </Text>
      <View style={[styles.times, { backgroundColor }]}>
        <MetricRow>
          <Metric variant="onGradient" label={vanLabel} value={formatTime(alarm.vanAt, alarm.timeZone)} />
          {target?.reportAt && (
            <Metric
              variant="onGradient"
              label={target.leg?.reportAt ? "Report" : "Est. report"}
              value={formatTime(target.reportAt, alarm.timeZone)}
            />
          )}
          {target?.leg && (
            <Metric
              variant="onGradient"
              label={target.leg.flight}
              value={formatTime(target.leg.departAt, alarm.timeZone)}
            />
          )}
        </MetricRow>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { gap: spacing.md, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, justifyContent: "center" },
  times: { marginTop: spacing.xl, padding: spacing.lg, borderRadius: radii.card },
  snoozeButton: { minHeight: 72 },
  dismissButton: { minHeight: 60 },
});
