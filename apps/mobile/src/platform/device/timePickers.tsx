// The pickers edit a time on a fixed date in UTC, so the phone's zone and its clock changes never affect the value.
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";

import { Card, Figure, Text } from "../../design-system";
import { formatClockTime } from "../../format/formatter";
import { MINUTE_MS } from "../../time/instant";
import type { TimePickerProps } from "../interfaces";

function toPickerDate(minuteOfDay: number): Date {
  return new Date(Date.UTC(2020, 0, 1) + minuteOfDay * MINUTE_MS);
}

function toMinuteOfDay(date: Date): number {
  return date.getUTCHours() * 60 + date.getUTCMinutes();
}

export function IosTimePicker({ label, minuteOfDay, uses24HourClock, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      timeZoneName="UTC"
      // The iOS picker takes its clock format only from the locale.
      locale={uses24HourClock ? "en-GB" : "en-US"}
      value={toPickerDate(minuteOfDay)}
      onValueChange={(_event, date) => onChange(toMinuteOfDay(date))}
      style={{ alignSelf: "center" }}
    />
  );
}

export function AndroidTimePicker({ label, minuteOfDay, uses24HourClock, onChange }: TimePickerProps): ReactElement {
  const value = toPickerDate(minuteOfDay);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: "time",
      timeZoneName: "UTC",
      is24Hour: uses24HourClock,
      value,
      onValueChange: (_event, date) => onChange(toMinuteOfDay(date)),
    });
  }

  return (
    <Card onPress={openDialog} style={{ alignItems: "center", gap: 0 }}>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Figure variant="figure" value={formatClockTime(value.getTime(), "UTC", uses24HourClock)} />
      <Text variant="captionStrong" color="primary">
        Tap to change
      </Text>
    </Card>
  );
}
