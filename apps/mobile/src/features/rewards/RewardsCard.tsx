import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getResponseBody } from "../../api/client";
import type { Schemas } from "../../api/types";
import { Card, ListRow, radii, RetryLine, Row, Skeleton, spacing, useColors } from "../../design-system";
import { formatCount, joinParts } from "../../format/text";
import { useServices } from "../../platform/services";

const COUNT_PER_MONTH = 3;

function describeProgress({ progressCount, pendingCount, isYearlyLimitReached }: Schemas["Rewards"]): string {
  if (isYearlyLimitReached) return "You've reached the limit of six a year";
  return joinParts(
    `${progressCount} of ${COUNT_PER_MONTH} toward the next one`,
    pendingCount > 0 && `${pendingCount} pending`,
  );
}

export function RewardsCard({ onPress }: { onPress?: () => void }): ReactElement {
  const { api } = useServices();
  const colors = useColors();
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: ["api", "rewards"],
    queryFn: () => getResponseBody(api.GET("/rewards")),
  });
  if (isPending)
    return (
      <Card>
        <Skeleton label="Loading free months" />
      </Card>
    );

  return (
    <Card style={styles.card}>
      <ListRow
        icon="gift"
        title={data ? `${formatCount(data.monthsGranted, "free month")} earned` : "Free months"}
        subtitle={data && describeProgress(data)}
        onPress={onPress}
      />
      {data && (
        <Row gap="xs" style={styles.progress}>
          {Array.from({ length: COUNT_PER_MONTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: index < data.progressCount ? colors.primary : colors.surfaceVariant },
              ]}
            />
          ))}
        </Row>
      )}
      {isError && <RetryLine text={`Couldn't ${data ? "update" : "load"} your free months.`} onRetry={refetch} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  progress: { marginBottom: spacing.md },
  segment: { flex: 1, height: 8, borderRadius: radii.capsule },
});
