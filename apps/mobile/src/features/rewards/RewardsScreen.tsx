import type { ReactElement } from "react";

import { Button, ListRow, RowGroup, ScrollContent, SectionLabel } from "../../design-system";
import type { ScreenProps } from "../../navigation/routeParams";
import { RewardsCard } from "./RewardsCard";

export function RewardsScreen({ navigation }: ScreenProps<"Rewards">): ReactElement {
  return (
    <ScrollContent
      footer={
        <Button
          label="Recommend a place"
          icon="compass"
          onPress={() => navigation.popTo("Tabs", { screen: "Picks" })}
        />
      }
    >
      <RewardsCard />
      <SectionLabel>How it works</SectionLabel>
      <RowGroup>
        <ListRow
          icon="create"
          title="Share a place or hotel details"
          subtitle="Each place or hotel counts once. Edits and reposts add nothing"
        />
        <ListRow
          icon="time"
          title="It counts after 7 days"
          subtitle="Until then it's pending, and has to stay visible"
        />
        <ListRow
          icon="gift"
          title="Every three earn a month"
          subtitle="Added to the end of your subscription, up to six a year"
        />
      </RowGroup>
    </ScrollContent>
  );
}
