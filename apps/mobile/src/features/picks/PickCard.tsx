import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Card, Chip, Row, spacing, Text } from "../../design-system";
import { formatInZone } from "../../format/dates";
import { formatTimeSince } from "../../format/durations";
import { joinParts } from "../../format/text";
import { getDeviceTimeZone } from "../../platform/deviceTimeZone";
import { DAY_MS, getDurationMs, type Instant } from "../../time/instant";
import { useProfile } from "../profile/profileStore";
import type { SharedPick } from "./picksQuery";

function formatPickAge({ createdAt }: SharedPick, now: Instant): string {
  const ageDays = getDurationMs(createdAt, now) / DAY_MS;
  return ageDays < 7
    ? formatTimeSince(createdAt, now)
    : formatInZone(createdAt, getDeviceTimeZone(), ageDays < 300 ? "LLL d" : "LLL yyyy");
}

export function PickByline({ pick, now }: { pick: SharedPick; now: Instant }): ReactElement {
  const isOwn = useProfile((profile) => profile.crewId === pick.crewId);
  return (
    <Text variant="caption" color="textSecondary">
      {joinParts(isOwn ? "You" : pick.crewId, formatPickAge(pick, now))}
    </Text>
  );
}

export function PickCard({ pick, now }: { pick: SharedPick; now: Instant }): ReactElement {
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate("Pick", { pick })} style={{ gap: spacing.sm }}>
      <Row gap="sm" justify="space-between">
        <Text variant="title" numberOfLines={2} style={{ flex: 1 }}>
          {pick.name}
        </Text>
        <View style={{ maxWidth: "48%" }}>
          <Chip icon="location" label={pick.area} numberOfLines={1} />
        </View>
      </Row>
      {pick.note !== "" && <Text numberOfLines={3}>{pick.note}</Text>}
      <PickByline pick={pick} now={now} />
    </Card>
  );
}
