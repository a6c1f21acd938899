import { focusManager } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { useStore } from "zustand";

import { Card, CardHeader, spacing, StatusLine } from "../../src/design-system";
import { useScheduleStore } from "../../src/features/schedule/scheduleStore";
import type { Services } from "../../src/platform/services";
import { BILLING_MODES, CALENDAR_MODES, NETWORK_MODES, TEST_LOGINS, type DevState, type DevStore } from "../devStore";
import { buildSampleSchedule, SCHEDULE_NAMES } from "../sampleSchedules";
import { DelayFeedCard } from "./DelayFeedCard";
import { NotificationsCard } from "./NotificationsCard";
import { OptionGroup } from "./OptionGroup";
import { PastedEventsField } from "./PastedEventsField";

const PERMISSION_STATUSES = ["undetermined", "granted", "denied"] as const;

const SETTINGS = [
  { key: "networkMode", label: "Network", options: NETWORK_MODES },
  { key: "billingMode", label: "Billing", options: BILLING_MODES },
  { key: "testLogin", label: "Test login", options: TEST_LOGINS },
  { key: "promptResponse", label: "Answer to prompts", options: ["granted", "denied"] },
  { key: "calendarPermission", label: "Calendar permission", options: PERMISSION_STATUSES },
  { key: "notificationPermission", label: "Notification permission", options: PERMISSION_STATUSES },
  { key: "locationPermission", label: "Location permission", options: PERMISSION_STATUSES },
  { key: "isAlarmAllowed", label: "Exact alarm access", options: [true, false] },
  { key: "isSchedulingFailing", label: "Scheduling fails", options: [false, true] },
  { key: "calendarMode", label: "Calendar", options: CALENDAR_MODES },
  { key: "isSecureStorageFailing", label: "Secure storage fails", options: [false, true] },
] as const;

export function DevPanel({ services, devStore }: { services: Services; devStore: DevStore }): ReactElement {
  const state = useStore(devStore);

  /** Applies `changes`, then does what returning to the app does. */
  function updateState(changes: Partial<DevState>): void {
    devStore.setState({ ...changes, openedSystemScreen: null });
    focusManager.onFocus();
    void services.syncSchedule();
  }

  function selectSchedule(name: (typeof SCHEDULE_NAMES)[number], nowMs: number): void {
    // These two change the current schedule. The others replace it, so its flown legs must not be kept.
    if (name !== "rerouted" && name !== "empty") useScheduleStore.setState(useScheduleStore.getInitialState());
    updateState({ calendarEvents: buildSampleSchedule(name, nowMs) });
  }

  return (
    <ScrollView contentContainerStyle={{ gap: spacing.sm, padding: spacing.sm }}>
      {state.openedSystemScreen && (
        <StatusLine
          icon="open-outline"
          text={`The app opened ${state.openedSystemScreen}. Change the permission below.`}
        />
      )}
      <Card>
        <CardHeader title="Schedule" />
        <OptionGroup
          label="Sample schedule"
          options={SCHEDULE_NAMES}
          onSelect={(name) => selectSchedule(name, Date.now())}
        />
        <PastedEventsField onPaste={(calendarEvents) => updateState({ calendarEvents })} />
      </Card>
      <NotificationsCard services={services} />
      <DelayFeedCard services={services} devStore={devStore} />
      <Card>
        <CardHeader title="Stand-ins" />
        {SETTINGS.map(({ key, label, options }) => (
          <OptionGroup<string | boolean>
            key={key}
            label={label}
            options={options}
            value={state[key]}
            onSelect={(option) => updateState({ [key]: option })}
          />
        ))}
      </Card>
    </ScrollView>
  );
}
