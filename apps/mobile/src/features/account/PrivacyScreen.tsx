import type { ReactElement } from "react";

import { ListRow, Paragraph, RowGroup, ScrollContent, SectionLabel } from "../../design-system";

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollContent>
      <Paragraph>Your account has no name and no email. Other crew see only your random crew ID.</Paragraph>
      <SectionLabel>Never leaves this phone</SectionLabel>
      <RowGroup>
        <ListRow icon="calendar" title="Your schedule" subtitle="Flight numbers and the text of calendar events" />
        <ListRow
          icon="bed"
          title="Your hotel and notes"
          subtitle="Hotel details go out only when you share them. Private notes and Wi-Fi passwords never do"
        />
        <ListRow icon="navigate" title="Your location" subtitle="Distances are worked out on the phone" />
      </RowGroup>
      <SectionLabel>Sent to Nightstop</SectionLabel>
      <RowGroup>
        <ListRow icon="partly-sunny" title="Airport codes" subtitle="For forecasts, up to 16 days ahead" />
        <ListRow
          icon="compass"
          title="Layover cities"
          subtitle="For picks, hotels and vans, 7 days ahead or when you open one"
        />
        <ListRow icon="chatbubbles" title="A chat room's city and date" subtitle="Only when you open the room" />
        <ListRow
          icon="warning"
          title="Delay alerts"
          subtitle="A push token, your phone's platform, airport codes and duty hours. Not linked to your account, and deleted within two days of the duty"
        />
        <ListRow
          icon="create"
          title="What you post"
          subtitle="Picks, messages, hotel details and van instructions, which include your airline and role. Messages are deleted after 30 days"
        />
      </RowGroup>
      <Paragraph>Posts stay when you delete the app. To remove them, delete your account or contact support.</Paragraph>
    </ScrollContent>
  );
}
