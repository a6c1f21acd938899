import { Fragment, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column, HeroScrollContent, RowGroup, SectionLabel, sizes, spacing, Text } from "../../design-system";
import { formatWeekdayAndDate } from "../../format/dates";
import { formatDuration } from "../../format/durations";
import { joinParts } from "../../format/text";
import { getAirport, getAirportCity } from "../../geo/airports";
import type { ScreenProps } from "../../navigation/routeParams";
import { isBefore } from "../../time/instant";
import { useNow } from "../../time/useNow";
import { AlarmCard } from "../alarms/AlarmCard";
import { AlarmRow } from "../alarms/AlarmRow";
import { listAlarmTargets } from "../alarms/alarmTargets";
import { RouteMap } from "../map/RouteMap";
import { PackingSummaryRow } from "../packing/PackingSummaryRow";
import { useFormatter } from "../profile/profileStore";
import { getLastLeg, getReportTime, listDuties, type Duty } from "../schedule/duties";
import { formatTripDates, formatTripLength } from "../schedule/formatTrip";
import { useHomeAirports, useTrips } from "../schedule/scheduleStore";
import { getBlockTimeMs } from "../schedule/tripQueries";
import { useLayoverForecasts } from "../weather/useLayoverForecasts";
import { WeatherFooter } from "../weather/WeatherFooter";
import { LayoverCard } from "./LayoverCard";
import { LegRow } from "./LegRow";
import { RemovedFromSchedule } from "./RemovedFromSchedule";

const ROUTE_HEIGHT = 170;

export function TripScreen({ route }: ScreenProps<"Trip">): ReactElement {
  const now = useNow();
  const trip = useTrips().find(({ id }) => id === route.params.tripId);
  const { forecasts, isLoading, weatherByAirport } = useLayoverForecasts(trip?.layovers ?? [], now);
  const homeAirports = useHomeAirports();
  const topInset = useSafeAreaInsets().top + sizes.touchTarget;
  if (!trip) return <RemovedFromSchedule />;

  const blockMs = getBlockTimeMs(trip);
  const alarmTargets = listAlarmTargets(trip, homeAirports);
  const endTarget = alarmTargets.find(({ leg }) => !leg);
  const layoverAirports = trip.layovers.map(({ airport }) => airport);

  return (
    <HeroScrollContent
      title={formatTripDates(trip)}
      hero={
        <RouteMap
          legs={trip.legs}
          layoverAirports={layoverAirports}
          height={topInset + ROUTE_HEIGHT}
          topInset={topInset}
          isInteractive
        />
      }
    >
      <Column style={{ paddingTop: spacing.lg, paddingHorizontal: spacing.xs }}>
        <Text role="heading" variant="display">
          {formatTripDates(trip)}
        </Text>
        <Text color="textSecondary">
          {joinParts(formatTripLength(trip), blockMs > 0 && `${formatDuration(blockMs)} block`, "local times")}
        </Text>
      </Column>
      <RowGroup>
        <PackingSummaryRow tripId={trip.id} forecasts={forecasts} />
      </RowGroup>
      {listDuties(trip).map((duty) => {
        const forecast = forecasts.find(({ layover }) => layover.startAt === getLastLeg(duty).arriveAt);
        const homeTarget = alarmTargets.find(
          ({ leg, layover }) => leg === duty.legs[0] && !layover && isBefore(now, leg.departAt),
        );
        return (
          <Fragment key={duty.legs[0].id}>
            <DutyLabel duty={duty} />
            <RowGroup>
              {homeTarget && <AlarmRow target={homeTarget} now={now} />}
              {duty.legs.map((leg) => (
                <LegRow key={leg.id} leg={leg} />
              ))}
            </RowGroup>
            {forecast && <LayoverCard forecast={forecast} isLoading={isLoading} now={now} />}
          </Fragment>
        );
      })}
      {endTarget && (
        <>
          <SectionLabel>Ends in {getAirportCity(endTarget.airport).name}</SectionLabel>
          <AlarmCard target={endTarget} now={now} />
        </>
      )}
      <WeatherFooter weatherByAirport={weatherByAirport} />
    </HeroScrollContent>
  );
}

function DutyLabel({
  duty: {
    legs: [firstLeg],
  },
}: {
  duty: Duty;
}): ReactElement {
  const { formatTime } = useFormatter();
  const { timeZone } = getAirport(firstLeg.from);
  const reportAt = getReportTime(firstLeg);
  return (
    <SectionLabel>
      {joinParts(
        formatWeekdayAndDate(reportAt, timeZone),
        `Report ${formatTime(reportAt, timeZone)}`,
        !firstLeg.reportAt && "estimated",
      )}
    </SectionLabel>
  );
}
