import { Fragment, type ReactElement } from "react";

import { LayoverCard } from "./LayoverCard";
import { LegRow } from "./LegRow";
import { RemovedFromSchedule } from "./RemovedFromSchedule";
import { Column, HeroScrollContent, RowGroup, SectionLabel, spacing, Text } from "../../design-system";
import { formatWeekdayAndDate } from "../../format/dates";
import { formatDuration } from "../../format/durations";
import { joinParts } from "../../format/text";
import { getAirport } from "../../geo/airports";
import type { ScreenProps } from "../../navigation/routeParams";
import { getDurationMs } from "../../time/instant";
import { useNow } from "../../time/useNow";
import { PackingSummaryRow } from "../packing/PackingSummaryRow";
import { useFormatter } from "../profile/profileStore";
import { getLastLeg, getReportTime, listDuties, type Duty } from "../schedule/duties";
import { formatTripDates, formatTripLength } from "../schedule/formatTrip";
import { useTrips } from "../schedule/scheduleStore";
import { useLayoverForecasts } from "../weather/useLayoverForecasts";
import { WeatherFooter } from "../weather/WeatherFooter";

export function TripScreen({ route }: ScreenProps<"Trip">): ReactElement {
  const now = useNow();
  const trip = useTrips().find(({ id }) => id === route.params.tripId);
  const { forecasts, isLoading, weatherByAirport } = useLayoverForecasts(trip?.layovers ?? [], now);
  if (!trip) return <RemovedFromSchedule />;

  const blockMs = trip.legs
    .filter((leg) => !leg.deadhead)
    .reduce((totalMs, leg) => totalMs + getDurationMs(leg.departAt, leg.arriveAt), 0);

  return (
    <HeroScrollContent title={formatTripDates(trip)} hero={<Column style={{ height: 100 }} />}>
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
        return (
          <Fragment key={duty.legs[0].id}>
            <DutyLabel duty={duty} />
            <RowGroup>
              {duty.legs.map((leg) => (
                <LegRow key={leg.id} leg={leg} />
              ))}
            </RowGroup>
            {forecast && <LayoverCard forecast={forecast} isLoading={isLoading} />}
          </Fragment>
        );
      })}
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
