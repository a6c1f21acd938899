import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Icon, Row, spacing, Text, useColors } from "../../design-system";
import { formatDuration } from "../../format/durations";
import { getAirport } from "../../geo/airports";
import { getDurationMs } from "../../time/instant";
import { useFormatter } from "../profile/profileStore";
import { formatArrivalDayOffset } from "../schedule/formatTrip";
import type { Leg } from "../schedule/types";

export function LegRow({ leg }: { leg: Leg }): ReactElement {
  const { formatAirportTime } = useFormatter();
  const lineStyle = [styles.line, { backgroundColor: useColors().divider }];
  const dayOffset = formatArrivalDayOffset(leg);

  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <Column style={styles.end}>
        <Text variant="headline">{leg.from}</Text>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatAirportTime(leg.departAt, getAirport(leg.from))}
        </Text>
      </Column>
      <Column fill style={styles.flight}>
        <Row gap="xs">
          <View style={lineStyle} />
          <Icon name={leg.deadhead ? "airplane-outline" : "airplane"} size={18} color="primary" />
          <View style={lineStyle} />
        </Row>
        <Row wrap justify="center" style={styles.facts}>
          <Text variant="captionStrong" color="textSecondary">
            {leg.flight}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDuration(getDurationMs(leg.departAt, leg.arriveAt))}
          </Text>
          {leg.deadhead && (
            <Text variant="captionStrong" color="primary">
              Deadhead
            </Text>
          )}
        </Row>
      </Column>
      <Column align="flex-end" style={styles.end}>
        <Text variant="headline">{leg.to}</Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.time}>
          {formatAirportTime(leg.arriveAt, getAirport(leg.to))}
        </Text>
        {dayOffset !== "" && <Text variant="captionStrong">{dayOffset} day</Text>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  end: { minWidth: 72, maxWidth: "34%" },
  time: { fontVariant: ["tabular-nums"] },
  flight: { gap: 6, paddingTop: 6 },
  line: { flex: 1, height: 1 },
  facts: { columnGap: 6 },
});
