import { useState, type ReactElement } from "react";
import { Platform } from "react-native";

import {
  Banner,
  Button,
  Card,
  playSuccessHaptic,
  Sheet,
  StatusLine,
  Stepper,
  Text,
  TextButton,
  useDisclosure,
} from "../../design-system";
import { formatWeekday, formatWeekdayAndDate } from "../../format/dates";
import { formatDuration, formatTimeUntil } from "../../format/durations";
import { getAirport, getAirportCity } from "../../geo/airports";
import { useServices } from "../../platform/services";
import { addMillis, getDurationMs, HOUR_MS, MINUTE_MS, type Instant } from "../../time/instant";
import { useNow } from "../../time/useNow";
import { getLocalMinuteOfDay } from "../../time/wallClock";
import { useLayoverHotel } from "../hotels/hotelStore";
import { NotificationAccessBanner } from "../notifications/NotificationAccessBanner";
import { useHasAlarmAccess } from "../notifications/notificationStatus";
import { SETTING_RANGES, useFormatter, useProfile } from "../profile/profileStore";
import { createAlarm, isAlarmActive, type Alarm } from "./alarm";
import { saveAlarm, saveVanOffset, useAlarms, useAlarmStore } from "./alarmStore";
import type { AlarmTarget } from "./alarmTargets";
import { CancelAlarmSheet } from "./CancelAlarmSheet";
import { describeClockChange } from "./describeClockChange";
import { resolveVanTime, suggestVanMinuteOfDay, validateAlarmTimes } from "./vanTime";

/** A longer gap between van and report suggests a mistake, such as PM for AM. */
const MAX_USUAL_VAN_OFFSET_MS = 4 * HOUR_MS;

export function AlarmSheet({ target, onClose }: { target: AlarmTarget; onClose: () => void }): ReactElement {
  const { TimePicker } = useServices();
  const { wakeLeadMin, uses24HourClock } = useProfile();
  const { formatAirportTime } = useFormatter();
  const hasAlarmAccess = useHasAlarmAccess();
  const cancelSheet = useDisclosure();
  const now = useNow();
  const { id, airport, reportAt } = target;
  const { timeZone } = getAirport(airport);
  const hotelKey = useLayoverHotel(target.layover)?.key ?? airport;
  const lastOffsetMs = useAlarmStore((state) => state.vanOffsetsMsByHotelKey[hotelKey]);
  const savedAlarm = useAlarms().find((other) => other.id === id);

  const [minuteOfDay, setMinuteOfDay] = useState(
    savedAlarm ? getLocalMinuteOfDay(savedAlarm.vanAt, timeZone) : suggestVanMinuteOfDay(target, lastOffsetMs),
  );
  const [leadMin, setLeadMin] = useState(savedAlarm?.customLeadMin ?? wakeLeadMin);
  const vanAt = resolveVanTime(target, minuteOfDay, now);
  const alarm = createAlarm({
    id,
    airport,
    timeZone,
    vanAt,
    reportAt,
    customLeadMin: leadMin === wakeLeadMin ? null : leadMin,
    fireAt: addMillis(vanAt, -leadMin * MINUTE_MS),
  });

  function submitAlarm(): void {
    saveAlarm(alarm);
    if (reportAt) saveVanOffset(hotelKey, getDurationMs(vanAt, reportAt));
    playSuccessHaptic();
    onClose();
  }

  return (
    <Sheet title="Wake alarm" hasOwnGestures onClose={onClose}>
      <Text color="textSecondary">
        {getAirportCity(airport).name} time.{" "}
        {reportAt
          ? `Report is ${formatWeekday(reportAt, timeZone)} ${formatAirportTime(reportAt, getAirport(airport))}${target.leg?.reportAt ? "" : " (estimated)"}.`
          : "Your calendar has no next flight yet."}
      </Text>
      <NotificationAccessBanner />
      <TimePicker
        label={target.arriveAt ? "Van time" : "Time to leave"}
        minuteOfDay={minuteOfDay}
        uses24HourClock={uses24HourClock}
        onChange={setMinuteOfDay}
      />
      <Card>
        <Stepper
          value={leadMin}
          unit="min"
          caption="to get ready"
          range={SETTING_RANGES.wakeLeadMin}
          step={5}
          onChange={setLeadMin}
        />
      </Card>
      {hasAlarmAccess && <AlarmPreview alarm={alarm} target={target} now={now} />}
      {Platform.OS === "ios" && (
        <StatusLine
          icon="volume-mute-outline"
          text="The silent switch mutes this alarm. Turn the ringer on before you sleep."
        />
      )}
      <Button
        label="Set alarm"
        icon="alarm"
        isDisabled={!hasAlarmAccess || validateAlarmTimes(target, alarm, now) !== null}
        onPress={submitAlarm}
      />
      {savedAlarm && isAlarmActive(savedAlarm, now) && (
        <TextButton label="Cancel alarm" color="error" onPress={cancelSheet.open} />
      )}
      {savedAlarm && cancelSheet.isOpen && (
        <CancelAlarmSheet alarm={savedAlarm} onCancelled={onClose} onClose={cancelSheet.close} />
      )}
    </Sheet>
  );
}

/** Says when `alarm` would ring, or why it cannot be set. */
function AlarmPreview({ alarm, target, now }: { alarm: Alarm; target: AlarmTarget; now: Instant }): ReactElement {
  const { formatTime } = useFormatter();
  const { vanAt, fireAt, reportAt, timeZone } = alarm;
  const vanText = `${formatTime(vanAt, timeZone)} on ${formatWeekdayAndDate(vanAt, timeZone)}`;
  const errorCode = validateAlarmTimes(target, alarm, now);

  if (errorCode) {
    const messages = {
      van_in_past: `${vanText} has already passed, and the next one is after you depart.`,
      van_before_arrival: `${vanText} is before you land, and the next one is after you depart.`,
      wake_in_past: `It would ring at ${formatTime(fireAt, timeZone)}, which has already passed. Allow less time to get ready.`,
    };
    return <Banner tone="error" title="This alarm can't be set" message={messages[errorCode]} />;
  }

  const vanOffsetMs = reportAt ? getDurationMs(vanAt, reportAt) : 0;
  const clockChange = describeClockChange(vanAt, timeZone);
  return (
    <>
      <Banner
        tone="success"
        icon="alarm"
        title={`Wake at ${formatTime(fireAt, timeZone)}`}
        message={`${formatWeekdayAndDate(fireAt, timeZone)} · rings in ${formatTimeUntil(fireAt, now)}`}
      />
      {(vanOffsetMs < 0 || vanOffsetMs > MAX_USUAL_VAN_OFFSET_MS) && (
        <Banner
          tone="warning"
          title="Check the time"
          message={`${vanText} is ${formatDuration(Math.abs(vanOffsetMs))} ${vanOffsetMs < 0 ? "after" : "before"} report.`}
        />
      )}
      {clockChange && <StatusLine icon="time-outline" text={clockChange} />}
    </>
  );
}
