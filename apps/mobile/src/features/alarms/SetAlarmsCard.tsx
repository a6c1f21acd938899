import type { ReactElement } from "react";

import { ListRow, RowGroup, TextButton, useDisclosure } from "../../design-system";
import { formatWeekdayAndDate } from "../../format/dates";
import { joinParts } from "../../format/text";
import { getAirportCity } from "../../geo/airports";
import { useNow } from "../../time/useNow";
import { useCanAlarmsRing } from "../notifications/notificationStatus";
import { useFormatter } from "../profile/profileStore";
import { listActiveAlarms, type Alarm } from "./alarm";
import { useAlarms } from "./alarmStore";
import { CancelAlarmSheet } from "./CancelAlarmSheet";

/** Lists active alarms, so that they can be cancelled where their own screens cannot be reached. */
export function SetAlarmsCard({ filter = () => true }: { filter?: (alarm: Alarm) => boolean }): ReactElement | null {
  const alarms = listActiveAlarms(useAlarms(), useNow()).filter(filter);
  if (alarms.length === 0) return null;
  return (
    <RowGroup>
      {alarms.map((alarm) => (
        <CancellableAlarmRow key={alarm.id} alarm={alarm} />
      ))}
    </RowGroup>
  );
}

function CancellableAlarmRow({ alarm }: { alarm: Alarm }): ReactElement {
  const { fireAt, timeZone, airport } = alarm;
  const { formatTime } = useFormatter();
  const canRing = useCanAlarmsRing();
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        icon="alarm"
        title={canRing ? `Alarm at ${formatTime(fireAt, timeZone)}` : "Alarm can't ring"}
        subtitle={joinParts(formatWeekdayAndDate(fireAt, timeZone), airport && getAirportCity(airport).name)}
        accessory={<TextButton label="Cancel" accessibilityLabel="Cancel alarm" onPress={sheet.open} />}
      />
      {sheet.isOpen && <CancelAlarmSheet alarm={alarm} onClose={sheet.close} />}
    </>
  );
}
