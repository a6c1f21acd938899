import type { ReactElement } from "react";

import { ListRow, useDisclosure } from "../../design-system";
import { formatTimeUntil } from "../../format/durations";
import type { Instant } from "../../time/instant";
import { useFormatter } from "../profile/profileStore";
import { AlarmSheet } from "./AlarmSheet";
import { useSetAlarm } from "./alarmStore";
import type { AlarmTarget } from "./alarmTargets";

/** Sets the alarm for a duty that starts from home. */
export function AlarmRow({ target, now }: { target: AlarmTarget; now: Instant }): ReactElement {
  const { formatTime } = useFormatter();
  const alarm = useSetAlarm(target.id, now);
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        icon="alarm"
        title={alarm ? `Wake at ${formatTime(alarm.fireAt, alarm.timeZone)}` : "Set a wake alarm"}
        subtitle={
          alarm &&
          `Leave at ${formatTime(alarm.vanAt, alarm.timeZone)} · rings in ${formatTimeUntil(alarm.fireAt, now)}`
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && <AlarmSheet target={target} onClose={sheet.close} />}
    </>
  );
}
