import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  Card,
  CardHeader,
  CheckMark,
  Column,
  playSelectionHaptic,
  Row,
  sizes,
  spacing,
  StatusLine,
  Text,
  Touchable,
} from "../../design-system";
import type { LayoverForecast } from "../weather/layoverForecast";
import { listCitiesWithoutForecast } from "./buildPackingList";
import { togglePackItem, usePackingList } from "./packingStore";

interface PackingCardProps {
  title: string;
  tripId: string;
  forecasts: LayoverForecast[];
}

export function PackingCard({ title, tripId, forecasts }: PackingCardProps): ReactElement {
  const { items, checkedCount } = usePackingList(tripId, forecasts);
  const citiesWithoutForecast = listCitiesWithoutForecast(forecasts);

  function toggleItem(itemId: string): void {
    playSelectionHaptic();
    togglePackItem(tripId, itemId);
  }

  return (
    <Card style={styles.card}>
      <CardHeader
        title={title}
        accessory={<Text variant="caption" color="textSecondary">{`${checkedCount} of ${items.length}`}</Text>}
      />
      {citiesWithoutForecast.length > 0 && (
        <StatusLine
          icon="time-outline"
          text={`This list isn't complete. It's waiting on the forecast for ${citiesWithoutForecast.join(", ")}.`}
        />
      )}
      <Column>
        {items.map(({ id, label, reason, isChecked }) => (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={`${label}, ${reason}`}
            onPress={() => toggleItem(id)}
            style={styles.item}
          >
            <CheckMark isChecked={isChecked} />
            <Row fill wrap justify="space-between" style={styles.labels}>
              <Text variant="bodyStrong" color={isChecked ? "textSecondary" : "text"}>
                {label}
              </Text>
              <Text variant="caption" color="textSecondary">
                {reason}
              </Text>
            </Row>
          </Touchable>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 6,
  },
  labels: { columnGap: spacing.md },
});
