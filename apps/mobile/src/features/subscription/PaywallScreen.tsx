import type { ReactElement } from "react";

import {
  Column,
  ListRow,
  Row,
  Screen,
  ScrollContent,
  TextButton,
  useDisclosure,
  useIsCompact,
} from "../../design-system";
import { DeleteAccountSheet, SignOutSheet } from "../account/accountSheets";
import { LegalLinks } from "../account/LegalLinks";
import { SetAlarmsCard } from "../alarms/SetAlarmsCard";
import { PurchasePanel } from "./PurchasePanel";

export function PaywallScreen(): ReactElement {
  const isCompact = useIsCompact();
  const signOutSheet = useDisclosure();
  const deleteAccountSheet = useDisclosure();

  return (
    <Screen title="Ready for every trip">
      <ScrollContent>
        <SetAlarmsCard />
        {isCompact && <PurchasePanel />}
        <Column style={{ flexGrow: 1 }}>
          <ListRow icon="briefcase" title="Pack once, pack right" subtitle="One reminder with highs, lows and a list" />
          <ListRow
            icon="partly-sunny"
            title="A briefing before you report"
            subtitle="Every airport, at your times, in plain words"
          />
          <ListRow icon="warning" title="Ground stop alerts" subtitle="Only for your airports, only on duty" />
          <ListRow icon="alarm" title="Never miss the van" subtitle="An alarm in the layover's own time zone" />
          <ListRow icon="gift" title="Earn free months" subtitle="Share three places or hotel details to get one" />
        </Column>
        <Column>
          {!isCompact && <PurchasePanel />}
          <LegalLinks />
          <Row wrap gap="lg" justify="center">
            <TextButton label="Sign out" variant="caption" color="textSecondary" onPress={signOutSheet.open} />
            <TextButton
              label="Delete account"
              variant="caption"
              color="textSecondary"
              onPress={deleteAccountSheet.open}
            />
          </Row>
        </Column>
      </ScrollContent>
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
      {deleteAccountSheet.isOpen && <DeleteAccountSheet onClose={deleteAccountSheet.close} />}
    </Screen>
  );
}
