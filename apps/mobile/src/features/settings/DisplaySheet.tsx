import type { ReactElement } from "react";

import { Button, SectionLabel, SegmentedControl, Sheet, spacing } from "../../design-system";
import { updateProfile, useProfile } from "../profile/profileStore";

const TEMPERATURE_OPTIONS = [
  { value: "F", label: "°F" },
  { value: "C", label: "°C" },
] as const;
const DISTANCE_OPTIONS = [
  { value: "mi", label: "Miles" },
  { value: "km", label: "Kilometers" },
] as const;
const CLOCK_OPTIONS = [
  { value: true, label: "24-hour" },
  { value: false, label: "12-hour" },
];

export function DisplaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const profile = useProfile();

  return (
    <Sheet title="Display" onClose={onClose}>
      <SectionLabel>Temperature</SectionLabel>
      <SegmentedControl
        label="Temperature"
        options={TEMPERATURE_OPTIONS}
        value={profile.units}
        onChange={(units) => updateProfile({ units })}
      />
      <SectionLabel>Distance</SectionLabel>
      <SegmentedControl
        label="Distance"
        options={DISTANCE_OPTIONS}
        value={profile.distanceUnit}
        onChange={(distanceUnit) => updateProfile({ distanceUnit })}
      />
      <SectionLabel>Clock</SectionLabel>
      <SegmentedControl
        label="Clock"
        options={CLOCK_OPTIONS}
        value={profile.uses24HourClock}
        onChange={(uses24HourClock) => updateProfile({ uses24HourClock })}
      />
      <Button label="Done" onPress={onClose} style={{ marginTop: spacing.md }} />
    </Sheet>
  );
}
