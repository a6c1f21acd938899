import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import {
  copyText,
  Icon,
  ListRow,
  openUrl,
  RowGroup,
  Screen,
  ScrollContent,
  SectionLabel,
  Sheet,
  spacing,
  Text,
} from "../../design-system";
import { joinParts } from "../../format/text";
import { useServices } from "../../platform/services";
import { DeleteAccountSheet, SignOutSheet } from "../account/accountSheets";
import { BlockedCrewSheet } from "../moderation/BlockedCrewSheet";
import { CommunityRulesSheet } from "../moderation/CommunityRules";
import { formatCrewGroup } from "../profile/airlines";
import { CrewGroupForm } from "../profile/CrewGroupForm";
import { useProfile } from "../profile/profileStore";
import { RewardsCard } from "../rewards/RewardsCard";
import { HomeAirportsSheet } from "../schedule/HomeAirportsSheet";
import { useHomeAirports } from "../schedule/scheduleStore";
import { DISCLAIMER } from "../weather/WeatherFooter";
import { DisplaySheet } from "./DisplaySheet";
import { ReminderSettings } from "./ReminderSettings";
import { SheetRow } from "./SheetRow";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { config } = useServices();
  const profile = useProfile();
  const homeAirports = useHomeAirports();
  const crewId = profile.crewId ?? "";

  return (
    <Screen title="Settings">
      <ScrollContent>
        <RewardsCard onPress={() => navigation.navigate("Rewards")} />

        <SectionLabel>Schedule</SectionLabel>
        <RowGroup>
          <SheetRow title="Airline and role" value={formatCrewGroup(profile)} sheet={CrewGroupSheet} />
          <SheetRow title="Home base" value={joinParts(...homeAirports) || "Not set"} sheet={HomeAirportsSheet} />
          <ListRow
            title="Calendar"
            value={profile.calendar?.title ?? "Not set"}
            onPress={() => navigation.navigate("Calendar")}
          />
        </RowGroup>

        <SectionLabel>Reminders</SectionLabel>
        <ReminderSettings />

        <SectionLabel>Display</SectionLabel>
        <RowGroup>
          <SheetRow title="Units" value={joinParts(`°${profile.units}`, profile.distanceUnit)} sheet={DisplaySheet} />
          <SheetRow title="Clock" value={profile.uses24HourClock ? "24-hour" : "12-hour"} sheet={DisplaySheet} />
        </RowGroup>

        <SectionLabel>Account</SectionLabel>
        <RowGroup>
          <ListRow
            title="Crew ID"
            value={crewId}
            accessory={<Icon name="copy-outline" size={18} />}
            onPress={() => copyText(crewId, "Crew ID copied")}
          />
          <ListRow title="Manage subscription" onPress={() => navigation.navigate("Subscription")} />
          <SheetRow title="Blocked crew" sheet={BlockedCrewSheet} />
          <SheetRow title="Sign out" sheet={SignOutSheet} />
          <SheetRow title="Delete account" titleColor="error" sheet={DeleteAccountSheet} />
        </RowGroup>

        <SectionLabel>About</SectionLabel>
        <RowGroup>
          <ListRow title="What leaves your phone" onPress={() => navigation.navigate("Privacy")} />
          <SheetRow title="Community rules" sheet={CommunityRulesSheet} />
          <ListRow title="Credits" onPress={() => navigation.navigate("Credits")} />
          <ListRow role="link" title="Terms" onPress={() => openUrl(config.termsUrl)} />
          <ListRow
            role="link"
            title="Support"
            subtitle={config.supportEmail}
            onPress={() => openUrl(`mailto:${config.supportEmail}`)}
          />
        </RowGroup>
        <Text variant="caption" color="textSecondary" align="center" style={{ padding: spacing.sm }}>
          {DISCLAIMER}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function CrewGroupSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title="Airline and role" onClose={onClose}>
      <CrewGroupForm />
    </Sheet>
  );
}
