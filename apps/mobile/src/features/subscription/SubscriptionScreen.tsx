import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { getResponseBody } from "../../api/client";
import {
  Button,
  Card,
  Chip,
  Column,
  ListRow,
  openUrl,
  Paragraph,
  RetryLine,
  Row,
  RowGroup,
  ScrollContent,
  SectionLabel,
  Skeleton,
  Text,
} from "../../design-system";
import { formatInZone } from "../../format/dates";
import { getDeviceTimeZone } from "../../platform/deviceTimeZone";
import { useServices } from "../../platform/services";
import { useEntitlementStore } from "./entitlementStore";

const PERIOD_STYLES = {
  trial: { title: "Free trial", icon: "sparkles" },
  reward: { title: "Earned month", icon: "gift" },
  paid: { title: "Paid", icon: "card" },
} as const;

function formatFullDate(instant: string): string {
  return formatInZone(instant, getDeviceTimeZone(), "LLL d, yyyy");
}

export function SubscriptionScreen(): ReactElement {
  const { api, config } = useServices();
  const { expiresAt } = useEntitlementStore();
  const { data, isPending, isError, refetch } = useQuery({
    queryKey: ["api", "subscription"],
    queryFn: () => getResponseBody(api.GET("/subscription")),
    staleTime: 0,
  });
  const endAt = data?.expiresAt ?? expiresAt;

  return (
    <ScrollContent>
      <Card>
        <Row>
          <Chip tone="success" icon="checkmark-circle" label="Active" />
        </Row>
        <Column>
          {endAt && <Text variant="headline">Until {formatFullDate(endAt)}</Text>}
          <Text color="textSecondary">Monthly plan{data && ` · ${data.monthlyPrice} a month`}</Text>
        </Column>
      </Card>
      <SectionLabel>Your months</SectionLabel>
      {isPending && (
        <Card>
          <Skeleton label="Loading your months" />
        </Card>
      )}
      {isError && <RetryLine text={`Couldn't ${data ? "update" : "load"} your months.`} onRetry={refetch} />}
      {data && data.periods.length > 0 && (
        <RowGroup>
          {data.periods.map(({ kind, startAt, endAt }) => (
            <ListRow
              key={kind + startAt}
              {...PERIOD_STYLES[kind]}
              subtitle={`${formatFullDate(startAt)} – ${formatFullDate(endAt)}`}
            />
          ))}
        </RowGroup>
      )}
      <Paragraph>
        Nothing renews or is charged by itself, because the app can't take payments yet. Earn free months, or contact
        support to continue.
      </Paragraph>
      <Button label="Contact support" variant="secondary" onPress={() => openUrl(`mailto:${config.supportEmail}`)} />
    </ScrollContent>
  );
}
