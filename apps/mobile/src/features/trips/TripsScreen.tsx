import type { ReactElement } from "react";

import { Column, Screen, SectionLabel, VirtualList } from "../../design-system";
import { formatInZone } from "../../format/dates";
import { getAirport } from "../../geo/airports";
import { useServices } from "../../platform/services";
import type { Instant } from "../../time/instant";
import { useNow } from "../../time/useNow";
import { AlarmNoticeList } from "../alarms/AlarmNoticeList";
import { useAlarms } from "../alarms/alarmStore";
import { NotificationAccessBanner } from "../notifications/NotificationAccessBanner";
import { useProfile } from "../profile/profileStore";
import { getReportTime } from "../schedule/duties";
import { HomeBasePrompt } from "../schedule/HomeBasePrompt";
import { useHomeAirports, useTrips } from "../schedule/scheduleStore";
import type { Trip } from "../schedule/types";
import { UnparsedEventsLine } from "../schedule/UnparsedEventsLine";
import { CalendarErrorBanner, CheckCalendarButton, NoTrips } from "./calendarStatusViews";
import { CurrentTripCard } from "./CurrentTripCard";
import { ScheduleChangesCard } from "./ScheduleChangesCard";
import { TripCard } from "./TripCard";
import { getTripPhase } from "./tripPhase";

function formatMonthLabel({ legs: [firstLeg] }: Trip, now: Instant): string {
  const { timeZone } = getAirport(firstLeg.from);
  const month = formatInZone(getReportTime(firstLeg), timeZone, "LLLL");
  return month === formatInZone(now, timeZone, "LLLL") ? "Later this month" : month;
}

export function TripsScreen(): ReactElement {
  const { syncSchedule } = useServices();
  const now = useNow();
  const trips = useTrips();
  const homeAirports = useHomeAirports();
  const packLeadHours = useProfile((profile) => profile.packLeadHours);
  const phase = getTripPhase({ trips, alarms: useAlarms(), homeAirports, packLeadHours, now });
  const laterTrips = phase ? trips.slice(trips.indexOf(phase.trip) + 1) : [];
  const monthLabels = laterTrips.map((trip) => formatMonthLabel(trip, now));

  const header = (
    <>
      {phase && <CalendarErrorBanner />}
      <AlarmNoticeList now={now} />
      <ScheduleChangesCard now={now} />
      {phase && (
        <>
          <CurrentTripCard phase={phase} now={now} />
          <NotificationAccessBanner />
          <HomeBasePrompt />
        </>
      )}
    </>
  );

  return (
    <Screen title="Trips" accessory={<CheckCalendarButton now={now} />}>
      <VirtualList
        items={laterTrips}
        header={header}
        footer={<UnparsedEventsLine />}
        placeholder={phase ? undefined : <NoTrips />}
        onRefresh={syncSchedule}
        renderItem={(trip, index) => (
          <Column gap="md">
            {monthLabels[index] !== monthLabels[index - 1] && <SectionLabel>{monthLabels[index]}</SectionLabel>}
            <TripCard trip={trip} now={now} />
          </Column>
        )}
      />
    </Screen>
  );
}
