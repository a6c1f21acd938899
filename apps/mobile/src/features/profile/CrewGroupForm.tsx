import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  CheckMark,
  Chip,
  IconBadge,
  ListRow,
  radii,
  RadioRow,
  Row,
  RowGroup,
  SectionLabel,
  Sheet,
  spacing,
  Text,
  Touchable,
  useColors,
  useDisclosure,
  type IconName,
} from "../../design-system";
import { AIRLINES, CREW_ROLES, findAirline, ROLE_LABELS, type CrewRole } from "./airlines";
import { updateProfile, useProfile } from "./profileStore";

const ROLE_ICONS: Record<CrewRole, IconName> = { pilot: "airplane", fa: "people" };

/** Edits the profile's airline and role. */
export function CrewGroupForm(): ReactElement {
  const airlineCode = useProfile((profile) => profile.airline);
  const airline = findAirline(airlineCode);
  const airlineSheet = useDisclosure();

  return (
    <>
      <SectionLabel>Your airline</SectionLabel>
      <RowGroup>
        <ListRow title={airline?.name ?? airlineCode} onPress={airlineSheet.open} />
      </RowGroup>
      <SectionLabel>Your role</SectionLabel>
      <Row role="radiogroup" aria-label="Your role" gap="md" align="stretch">
        {CREW_ROLES.map((role) => (
          <RoleCard key={role} role={role} isSupported={airline?.supportedRoles.includes(role) ?? false} />
        ))}
      </Row>
      {airlineSheet.isOpen && <AirlineSheet onClose={airlineSheet.close} />}
    </>
  );
}

function RoleCard({ role, isSupported }: { role: CrewRole; isSupported: boolean }): ReactElement {
  const colors = useColors();
  const isSelected = useProfile((profile) => profile.role === role);
  const stateStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.surface }
    : { borderColor: colors.divider };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={!isSupported}
      onPress={() => updateProfile({ role })}
      style={[styles.roleCard, stateStyle]}
    >
      <Row wrap gap="xs" justify="space-between">
        <IconBadge name={ROLE_ICONS[role]} tone={isSupported ? "primary" : "muted"} />
        {isSupported ? (
          <CheckMark isChecked={isSelected} />
        ) : (
          <Text variant="label" color="textSecondary">
            Coming soon
          </Text>
        )}
      </Row>
      <Text variant="title" color={isSupported ? "text" : "textSecondary"}>
        {ROLE_LABELS[role]}
      </Text>
    </Touchable>
  );
}

function AirlineSheet({ onClose }: { onClose: () => void }): ReactElement {
  const profile = useProfile();

  function selectAirline(airline: string): void {
    updateProfile({ airline });
    onClose();
  }

  return (
    <Sheet title="Your airline" onClose={onClose}>
      <RowGroup>
        {AIRLINES.map(({ code, name, supportedRoles }) => {
          const isSupported = supportedRoles.includes(profile.role);
          return (
            <RadioRow
              key={code}
              title={name}
              isChecked={code === profile.airline}
              isDisabled={!isSupported}
              accessory={isSupported ? undefined : <Chip label="Coming soon" tone="muted" />}
              onPress={() => selectAirline(code)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  roleCard: { flex: 1, gap: spacing.sm, padding: spacing.lg, borderWidth: 2, borderRadius: radii.card },
});
