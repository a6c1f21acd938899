import type { ReactElement } from "react";

import { CalendarErrorBanner, CheckCalendarButton, NoTrips } from "./calendarStatusViews";
import { ScheduleChangesCard } from "./ScheduleChangesCard";
import { TripCard } from "./TripCard";
import { Column, Screen, SectionLabel, VirtualList } from "../../design-system";
import { formatInZone } from "../../format/dates";
import { getAirport } from "../../geo/airports";
import { useServices } from "../../platform/services";
import type { Instant } from "../../time/instant";
import { useNow } from "../../time/useNow";
import { getReportTime } from "../schedule/duties";
import { HomeBasePrompt } from "../schedule/HomeBasePrompt";
import { useHomeAirports, useTrips } from "../schedule/scheduleStore";
import { listUpcomingTrips } from "../schedule/tripQueries";
import type { Trip } from "../schedule/types";
import { UnparsedEventsLine } from "../schedule/UnparsedEventsLine";

function formatMonthLabel({ legs: [firstLeg] }: Trip, now: Instant): string {
  const { timeZone } = getAirport(firstLeg.from);
  const month = formatInZone(getReportTime(firstLeg), timeZone, "LLLL");
  return month === formatInZone(now, timeZone, "LLLL") ? "Later this month" : month;
}

export function TripsScreen(): ReactElement {
  const { syncSchedule } = useServices();
  const now = useNow();
  const [nextTrip, ...laterTrips] = listUpcomingTrips(useTrips(), useHomeAirports(), now);
  const monthLabels = laterTrips.map((trip) => formatMonthLabel(trip, now));

  const header = (
    <>
      {nextTrip && <CalendarErrorBanner />}
      <ScheduleChangesCard now={now} />
      {nextTrip && <TripCard trip={nextTrip} now={now} />}
      {nextTrip && <HomeBasePrompt />}
    </>
  );

  return (
    <Screen title="Trips" accessory={<CheckCalendarButton now={now} />}>
      <VirtualList
        items={laterTrips}
        header={header}
        footer={<UnparsedEventsLine />}
        placeholder={nextTrip ? undefined : <NoTrips />}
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
