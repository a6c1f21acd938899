import type { ReactElement } from "react";

import { ConfirmSheet, playSelectionHaptic } from "../../design-system";
import { formatWeekdayAndDate } from "../../format/dates";
import { useFormatter } from "../profile/profileStore";
import type { Alarm } from "./alarm";
import { deleteAlarm } from "./alarmStore";

interface CancelAlarmSheetProps {
  alarm: Alarm;
  onCancelled?: () => void;
  onClose: () => void;
}

export function CancelAlarmSheet({
  alarm: { id, fireAt, timeZone },
  onCancelled,
  onClose,
}: CancelAlarmSheetProps): ReactElement {
  const { formatTime } = useFormatter();

  function cancelAlarm(): void {
    deleteAlarm(id);
    playSelectionHaptic();
    onCancelled?.();
  }

  return (
    <ConfirmSheet
      title="Cancel this alarm?"
      message={`It won't ring at ${formatTime(fireAt, timeZone)} on ${formatWeekdayAndDate(fireAt, timeZone)}.`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep it"
      onConfirm={cancelAlarm}
      onClose={onClose}
    />
  );
}
