import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";

import {
  Card,
  CardHeader,
  Chip,
  RetryLine,
  Row,
  Skeleton,
  spacing,
  Text,
  TextButton,
  useDisclosure,
} from "../../design-system";
import { formatTimeSince } from "../../format/durations";
import { useServices } from "../../platform/services";
import type { Instant } from "../../time/instant";
import { useVisibleItems } from "../moderation/moderationStore";
import { ReportSheet } from "../moderation/ReportSheet";
import { formatCrewGroup } from "../profile/airlines";
import { useProfile } from "../profile/profileStore";
import { selectVanInstruction } from "./selectVanInstruction";
import { VanSheet } from "./VanSheet";
import { buildVansQuery } from "./vansQuery";

export function VanCard({ cityId, hotelName, now }: { cityId: string; hotelName: string; now: Instant }): ReactElement {
  const { data, isPending, isError, refetch } = useQuery(buildVansQuery(useServices().api, cityId));
  const { van, isOwnGroup } = selectVanInstruction(useVisibleItems(data), hotelName, useProfile());
  const editSheet = useDisclosure();
  const reportSheet = useDisclosure();

  return (
    <Card style={{ gap: spacing.sm, paddingBottom: spacing.sm }}>
      <CardHeader
        title="Van"
        accessory={
          van &&
          (isOwnGroup ? (
            <Chip tone="primary" label={formatCrewGroup(van)} />
          ) : (
            <Chip tone="warning" label="Updated by crew" />
          ))
        }
      />
      {isPending && <Skeleton label="Loading van instructions" />}
      {van && <Text>{van.text}</Text>}
      {van && (
        <Text variant="caption" color="textSecondary">
          Posted {formatTimeSince(van.updatedAt, now)}
        </Text>
      )}
      {data && !van && <Text color="textSecondary">Nobody has said where this hotel's van picks up.</Text>}
      {isError && <RetryLine text={`Couldn't ${data ? "update" : "load"} van instructions.`} onRetry={refetch} />}
      <Row wrap justify="space-between">
        <TextButton
          label={isOwnGroup ? "Edit instructions" : "Add instructions for your group"}
          onPress={editSheet.open}
        />
        {van && !van.isOwn && (
          <TextButton
            label="Report"
            accessibilityLabel="Report van instructions"
            variant="captionStrong"
            onPress={reportSheet.open}
          />
        )}
      </Row>
      {editSheet.isOpen && (
        <VanSheet
          cityId={cityId}
          hotelName={hotelName}
          initialText={van && isOwnGroup ? van.text : ""}
          onClose={editSheet.close}
        />
      )}
      {reportSheet.isOpen && van && <ReportSheet targetType="van" targetId={van.id} onClose={reportSheet.close} />}
    </Card>
  );
}
