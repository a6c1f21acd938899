import type { ReactElement } from "react";

import { EmptyState, TextButton } from "../../design-system";
import { useServices } from "../../platform/services";

interface CalendarAccessPromptProps {
  isDenied: boolean;
  onRequested: () => unknown;
}

export function CalendarAccessPrompt({ isDenied, onRequested }: CalendarAccessPromptProps): ReactElement {
  const { calendarReader, systemSettings } = useServices();

  function requestAccess(): void {
    void calendarReader.requestPermission().then(() => onRequested());
  }

  if (!isDenied) {
    return (
      <EmptyState
        icon="calendar"
        title="Connect your schedule"
        message="Nightstop finds your trips in the calendar that your crew schedule syncs to. Your schedule stays on this phone."
        action={{ label: "Allow calendar access", onPress: requestAccess }}
      />
    );
  }

  return (
    <EmptyState
      icon="lock-closed"
      title="Calendar access is off"
      message="Nightstop can't find your trips without it. Allow calendar access in Settings, then try again."
      action={{ label: "Open Settings", onPress: () => void systemSettings.openAppSettings() }}
    >
      <TextButton label="Try again" onPress={requestAccess} />
    </EmptyState>
  );
}
