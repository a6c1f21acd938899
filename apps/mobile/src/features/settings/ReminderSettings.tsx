import type { ReactElement } from "react";

import {
  Button,
  Card,
  ListRow,
  RowGroup,
  SegmentedControl,
  Sheet,
  showToast,
  Stepper,
  SwitchRow,
  Text,
  useDisclosure,
} from "../../design-system";
import { formatCount } from "../../format/text";
import { saveTestAlarm, TEST_ALARM_DELAY_SECONDS } from "../alarms/alarmStore";
import { NotificationAccessBanner } from "../notifications/NotificationAccessBanner";
import { useHasAlarmAccess, useNotificationStatus } from "../notifications/notificationStatus";
import { CustomItemsSheet } from "../packing/CustomItemsSheet";
import { SETTING_RANGES, updateProfile, useProfile } from "../profile/profileStore";
import { SheetRow } from "./SheetRow";

const DURATION_SETTINGS = {
  packLeadHours: {
    title: "Pack reminder",
    unit: "h",
    caption: "before report",
    step: 1,
    presets: [6, 12, 24, 48],
    description: "One notification per trip, with highs, lows and what to bring.",
  },
  wakeLeadMin: {
    title: "Wake alarm",
    unit: "min",
    caption: "before van",
    step: 5,
    presets: [30, 45, 60, 90],
    description: "Alarms that you've already set with your usual lead move too.",
  },
  snoozeMin: {
    title: "Snooze",
    unit: "min",
    caption: "each",
    step: 1,
    presets: [5, 9, 10, 15],
    description: "You can snooze an alarm three times.",
  },
};

export function ReminderSettings(): ReactElement {
  const { delayAlerts, customPackingItems } = useProfile();
  const hasAlarmAccess = useHasAlarmAccess();
  const hasPermission = useNotificationStatus((status) => status.permission === "granted");

  function startTestAlarm(): void {
    saveTestAlarm();
    showToast(`Rings in ${TEST_ALARM_DELAY_SECONDS} seconds. Lock your phone to hear it as you would at night.`);
  }

  return (
    <>
      <NotificationAccessBanner />
      <RowGroup>
        <DurationRow setting="packLeadHours" />
        <DurationRow setting="wakeLeadMin" />
        <DurationRow setting="snoozeMin" />
        <SwitchRow
          title="Delay alerts"
          isChecked={delayAlerts && hasPermission}
          isDisabled={!hasPermission}
          onPress={() => updateProfile({ delayAlerts: !delayAlerts })}
        />
        <SheetRow
          title="Your packing items"
          value={customPackingItems.length > 0 ? formatCount(customPackingItems.length, "item") : "None"}
          sheet={CustomItemsSheet}
        />
        <ListRow title="Test alarm" isDisabled={!hasAlarmAccess} onPress={startTestAlarm} />
      </RowGroup>
    </>
  );
}

function DurationRow({ setting }: { setting: keyof typeof DURATION_SETTINGS }): ReactElement {
  const { title, unit, caption, step, presets, description } = DURATION_SETTINGS[setting];
  const value = useProfile((profile) => profile[setting]);
  const sheet = useDisclosure();
  const setValue = (newValue: number): void => updateProfile({ [setting]: newValue });

  return (
    <>
      <ListRow title={title} value={`${value} ${unit} ${caption}`} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <Text color="textSecondary">{description}</Text>
          <Card>
            <Stepper
              value={value}
              unit={unit}
              caption={caption}
              range={SETTING_RANGES[setting]}
              step={step}
              onChange={setValue}
            />
          </Card>
          <SegmentedControl
            label="Common values"
            options={presets.map((preset) => ({ value: preset, label: `${preset} ${unit}` }))}
            value={value}
            onChange={setValue}
          />
          <Button label="Done" onPress={sheet.close} />
        </Sheet>
      )}
    </>
  );
}
