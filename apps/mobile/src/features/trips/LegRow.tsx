import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Icon, Row, spacing, Text, useColors } from "../../design-system";
import { formatDuration } from "../../format/durations";
import { joinParts } from "../../format/text";
import { getAirport } from "../../geo/airports";
import { getDurationMs } from "../../time/instant";
import { useFormatter } from "../profile/profileStore";
import { formatArrivalDayOffset } from "../schedule/formatTrip";
import type { Leg } from "../schedule/types";

export function LegRow({ leg }: { leg: Leg }): ReactElement {
  const { formatAirportTime } = useFormatter();
  const lineStyle = [styles.line, { backgroundColor: useColors().divider }];
  const arrivalText = `${formatAirportTime(leg.arriveAt, getAirport(leg.to))} ${formatArrivalDayOffset(leg)}`.trim();

  return (
    <Column accessible style={styles.row}>
      <Row gap="lg">
        <Text variant="headline" style={styles.code}>
          {leg.from}
        </Text>
        <Row fill gap="xs">
          <View style={lineStyle} />
          <Icon name={leg.deadhead ? "airplane-outline" : "airplane"} size={18} color="primary" />
          {leg.deadhead && (
            <Text variant="label" color="primary">
              Deadhead
            </Text>
          )}
          <View style={lineStyle} />
        </Row>
        <Text variant="headline" align="right" style={styles.code}>
          {leg.to}
        </Text>
      </Row>
      <Row gap="xs" align="flex-start">
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatAirportTime(leg.departAt, getAirport(leg.from))}
        </Text>
        <Text variant="caption" color="textSecondary" align="center" style={styles.flight}>
          {joinParts(leg.flight, formatDuration(getDurationMs(leg.departAt, leg.arriveAt)))}
        </Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.time}>
          {arrivalText}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  code: { minWidth: 62, flexShrink: 0 },
  line: { flex: 1, height: 1 },
  time: { flex: 1, fontVariant: ["tabular-nums"] },
  flight: { maxWidth: "45%" },
});
