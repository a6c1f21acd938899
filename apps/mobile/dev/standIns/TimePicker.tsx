import { useState, type ReactElement } from "react";

import { Card, IconButton, Input, Row, Text, typography } from "../../src/design-system";
import { formatClockTime } from "../../src/format/formatter";
import type { TimePickerProps } from "../../src/platform/interfaces";
import { MINUTE_MS } from "../../src/time/instant";
import { parseMinuteOfDay } from "../../src/time/parseMinuteOfDay";

const MINUTES_PER_DAY = 24 * 60;

export function TimePickerStandIn({ label, minuteOfDay, uses24HourClock, onChange }: TimePickerProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const isInvalid = typedText !== null && parseMinuteOfDay(typedText) === undefined;

  function handleText(text: string): void {
    setTypedText(text);
    onChange(parseMinuteOfDay(text) ?? minuteOfDay);
  }

  function addMinutes(minutes: number): void {
    setTypedText(null);
    onChange((minuteOfDay + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);
  }

  return (
    <Card style={{ gap: 0 }}>
      <Text variant="overline" color="textSecondary" align="center">
        {label}
      </Text>
      <Row>
        <IconButton label="5 minutes earlier" icon="chevron-down" variant="secondary" onPress={() => addMinutes(-5)} />
        <Input
          aria-label={label}
          value={typedText ?? formatClockTime(minuteOfDay * MINUTE_MS, "UTC", uses24HourClock)}
          onChangeText={handleText}
          onBlur={() => setTypedText(null)}
          style={[typography.display, { textAlign: "center", paddingHorizontal: 0, paddingVertical: 0 }]}
        />
        <IconButton label="5 minutes later" icon="chevron-up" variant="secondary" onPress={() => addMinutes(5)} />
      </Row>
      {isInvalid && (
        <Text variant="caption" color="error" align="center">
          Enter a time such as 06:30 or 6:30 am.
        </Text>
      )}
    </Card>
  );
}
