import { useEffect, useState, type ReactElement } from "react";

import { Button, Card, CardHeader, ListRow, Text } from "../../src/design-system";
import { listActiveAlarms, type Alarm } from "../../src/features/alarms/alarm";
import { saveAlarm, useAlarms } from "../../src/features/alarms/alarmStore";
import { formatInZone } from "../../src/format/dates";
import { getDeviceTimeZone } from "../../src/platform/deviceTimeZone";
import type { NotificationRequest } from "../../src/platform/interfaces";
import type { Services } from "../../src/platform/services";
import { addMillis } from "../../src/time/instant";
import { useNow } from "../../src/time/useNow";

/** A sync would move a scheduled alarm back to its wake time, so it is marked as snoozed. */
function ringAlarm(alarm: Alarm): void {
  saveAlarm({ ...alarm, state: "snoozed", fireAt: addMillis(Date.now(), 2_000) });
}

/** Lists what the schedulers hold, whether they are stand-ins or the phone's own. */
export function NotificationsCard({ services }: { services: Services }): ReactElement {
  const now = useNow(1_000);
  const [requests, setRequests] = useState<NotificationRequest[]>([]);
  const [nextAlarm] = listActiveAlarms(useAlarms(), now);

  useEffect(() => {
    void Promise.all([services.alarmScheduler.listPending(), services.notificationScheduler.listPending()]).then(
      (lists) => setRequests(lists.flat().sort((a, b) => a.fireAt.localeCompare(b.fireAt))),
    );
  }, [services, now]);

  return (
    <Card>
      <CardHeader title="Scheduled notifications" />
      {requests.length === 0 && <Text color="textSecondary">None</Text>}
      {requests.map(({ id, title, body, fireAt }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={body}
          value={formatInZone(fireAt, getDeviceTimeZone(), "LLL d, HH:mm")}
        />
      ))}
      <Button
        label="Ring next alarm"
        variant="secondary"
        isDisabled={!nextAlarm}
        onPress={() => nextAlarm && ringAlarm(nextAlarm)}
      />
    </Card>
  );
}
