import type { ReactElement } from "react";

import { Screen } from "../../design-system";
import { updateProfile } from "../profile/profileStore";
import { CalendarPicker } from "../schedule/CalendarPicker";

function finishOnboarding(): void {
  updateProfile({ isOnboarded: true });
}

export function CalendarSetupScreen(): ReactElement {
  return (
    <Screen title="Your calendar">
      <CalendarPicker onSelected={finishOnboarding} skipAction={{ label: "Not now", onPress: finishOnboarding }} />
    </Screen>
  );
}
