import { useEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { Column } from "../../design-system";
import { getDurationMs, MINUTE_MS } from "../../time/instant";
import { useNow } from "../../time/useNow";
import { isAlarmRinging, listActiveAlarms } from "./alarm";
import { useAlarms } from "./alarmStore";
import { RingingScreen } from "./RingingScreen";

/** Covers the whole app while an alarm rings. It is outside the navigator, so it needs no session or entitlement. */
export function AlarmOverlay({ children }: { children: ReactNode }): ReactElement {
  const currentMinute = useNow();
  const [nextAlarm] = listActiveAlarms(useAlarms(), currentMinute);
  const isImminent = nextAlarm !== undefined && getDurationMs(currentMinute, nextAlarm.fireAt) < 2 * MINUTE_MS;
  const now = useNow(isImminent ? 1_000 : MINUTE_MS);
  const isRinging = nextAlarm !== undefined && isAlarmRinging(nextAlarm, now);

  useEffect(() => {
    if (isRinging) Keyboard.dismiss();
  }, [isRinging]);

  return (
    <Column fill>
      <Column fill aria-hidden={isRinging}>
        {children}
      </Column>
      {isRinging && <RingingScreen alarm={nextAlarm} now={now} />}
    </Column>
  );
}
