import type { ReactElement, ReactNode } from "react";

import { Button, Card, Chip, MetricRow, Row, StatusLine, TextButton, useDisclosure } from "../../design-system";
import { formatTimeUntil } from "../../format/durations";
import { addMillis, HOUR_MS, isBefore, type Instant } from "../../time/instant";
import { NotificationAccessBanner } from "../notifications/NotificationAccessBanner";
import { useCanAlarmsRing } from "../notifications/notificationStatus";
import { useFormatter } from "../profile/profileStore";
import { TimeMetric } from "../schedule/TimeMetric";
import { isAlarmActive, type Alarm } from "./alarm";
import { AlarmSheet } from "./AlarmSheet";
import { useAlarms } from "./alarmStore";
import type { AlarmTarget } from "./alarmTargets";
import { describeClockChange } from "./describeClockChange";

const SLEEP_DURATION_MS = 8 * HOUR_MS;

interface AlarmCardProps {
  target: AlarmTarget;
  now: Instant;
  /** Further notes about the morning. */
  children?: ReactNode;
}

function describeReport({ leg }: AlarmTarget): string {
  if (!leg) return "Not known";
  return leg.reportAt ? `${leg.flight} to ${leg.to}` : "Estimated";
}

/** The wake, van and report times of one morning. */
export function AlarmCard({ target, now, children }: AlarmCardProps): ReactElement {
  const alarm = useAlarms().find(({ id }) => id === target.id);
  const canRing = useCanAlarmsRing();
  const sheet = useDisclosure();
  const { airport, leg, reportAt } = target;
  const hasDeparted = leg !== undefined && !isBefore(now, leg.departAt);

  return (
    <>
      <Card>
        <MetricRow>
          <TimeMetric label="Wake" instant={canRing ? alarm?.fireAt : undefined} airport={airport} />
          <TimeMetric label="Van" instant={alarm?.vanAt ?? leg?.vanAt} airport={airport} />
          <TimeMetric
            label="Report"
            instant={reportAt}
            airport={leg?.from ?? airport}
            caption={describeReport(target)}
          />
        </MetricRow>
        {!hasDeparted && !alarm && (
          <Button label="Set your van time" icon="alarm" variant="secondary" onPress={sheet.open} />
        )}
        {alarm && (!hasDeparted || isAlarmActive(alarm, now)) && (
          <>
            <Row gap="sm" justify="space-between">
              <AlarmStatusChip alarm={alarm} now={now} />
              <TextButton label="Change" accessibilityLabel="Change alarm" onPress={sheet.open} />
            </Row>
            {canRing && <NightNotes alarm={alarm} now={now} />}
          </>
        )}
        {!hasDeparted && children}
      </Card>
      {alarm && !sheet.isOpen && <NotificationAccessBanner />}
      {sheet.isOpen && <AlarmSheet target={target} onClose={sheet.close} />}
    </>
  );
}

function AlarmStatusChip({ alarm, now }: { alarm: Alarm; now: Instant }): ReactElement {
  const canRing = useCanAlarmsRing();
  if (!isAlarmActive(alarm, now)) return <Chip icon="checkmark-circle" label="Alarm finished" tone="muted" />;
  if (!canRing) return <Chip icon="notifications-off" label="Alarm can't ring" tone="warning" />;
  return (
    <Chip
      icon="alarm"
      label={`${alarm.state === "snoozed" ? "Snoozed" : "Alarm set"} · rings in ${formatTimeUntil(alarm.fireAt, now)}`}
      tone="success"
    />
  );
}

function NightNotes({ alarm: { fireAt, vanAt, timeZone }, now }: { alarm: Alarm; now: Instant }): ReactElement {
  const { formatTime } = useFormatter();
  const bedtime = addMillis(fireAt, -SLEEP_DURATION_MS);
  const clockChange = describeClockChange(vanAt, timeZone);

  return (
    <>
      {isBefore(now, bedtime) && (
        <StatusLine icon="moon-outline" text={`In bed by ${formatTime(bedtime, timeZone)} for eight hours.`} />
      )}
      {clockChange && <StatusLine icon="time-outline" text={clockChange} />}
    </>
  );
}
