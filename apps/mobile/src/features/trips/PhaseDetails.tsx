import type { ReactElement } from "react";

import { Icon, Metric, MetricRow, Row, Text } from "../../design-system";
import { formatDuration } from "../../format/durations";
import { getAirportCity } from "../../geo/airports";
import type { Instant } from "../../time/instant";
import type { Alarm } from "../alarms/alarm";
import type { AlarmTarget } from "../alarms/alarmTargets";
import { useLayoverHotel } from "../hotels/hotelStore";
import { useCanAlarmsRing } from "../notifications/notificationStatus";
import { useFormatter } from "../profile/profileStore";
import { getReportTime } from "../schedule/duties";
import { TimeMetric } from "../schedule/TimeMetric";
import { getBlockTimeMs } from "../schedule/tripQueries";
import type { Leg, Trip } from "../schedule/types";
import { getConditionStyle } from "../weather/conditions";
import { describeForecast } from "../weather/describeForecast";
import { findNearestSample } from "../weather/samples";
import { useLayoverForecasts } from "../weather/useLayoverForecasts";
import { useWeather } from "../weather/weatherQuery";
import type { TripPhase } from "./tripPhase";

const HIGH_AND_LOW_WIDTH = 100;

/** The secondary figures of the top card on Trips. */
export function PhaseDetails({ phase, now }: { phase: TripPhase; now: Instant }): ReactElement {
  switch (phase.type) {
    case "upcoming":
    case "packing":
      return <TripOutlook trip={phase.trip} now={now} />;
    case "report":
      return (
        <MetricRow>
          <ReportMetric leg={phase.leg} />
          <TimeMetric label="Departs" instant={phase.leg.departAt} airport={phase.leg.from} />
          <WeatherMetric label={`At ${phase.leg.from}`} airport={phase.leg.from} instant={phase.leg.departAt} />
        </MetricRow>
      );
    case "departure":
    case "in_flight":
      return (
        <MetricRow>
          <TimeMetric label={phase.leg.from} instant={phase.leg.departAt} airport={phase.leg.from} />
          <TimeMetric label={phase.leg.to} instant={phase.leg.arriveAt} airport={phase.leg.to} />
          <WeatherMetric label="On arrival" airport={phase.leg.to} instant={phase.leg.arriveAt} />
        </MetricRow>
      );
    case "layover":
      return <LayoverDetails target={phase.target} now={now} />;
    case "van":
      return <LayoverDetails target={phase.target} alarm={phase.alarm} now={now} />;
    case "home":
      return (
        <MetricRow>
          <Metric label="Legs" value={String(phase.trip.legs.length)} minWidth={48} />
          <Metric label="Layovers" value={String(phase.trip.layovers.length)} />
          <Metric label="Block" value={formatDuration(getBlockTimeMs(phase.trip))} minWidth={HIGH_AND_LOW_WIDTH} />
        </MetricRow>
      );
  }
}

function ReportMetric({ leg }: { leg: Leg }): ReactElement {
  return (
    <TimeMetric
      label="Report"
      instant={getReportTime(leg)}
      airport={leg.from}
      caption={leg.reportAt ? undefined : "Estimated"}
    />
  );
}

function WeatherMetric({
  label,
  airport,
  instant,
}: {
  label: string;
  airport: string;
  instant: Instant;
}): ReactElement {
  const { formatDegrees } = useFormatter();
  const sample = findNearestSample(useWeather([airport]).weatherByAirport[airport], instant);
  return (
    <Metric
      label={label}
      value={sample ? formatDegrees(sample.tempC) : "–"}
      caption={sample ? getConditionStyle(sample).label : "No forecast"}
    />
  );
}

function TripOutlook({ trip, now }: { trip: Trip; now: Instant }): ReactElement {
  const { formatHighAndLow } = useFormatter();
  const { forecasts, isLoading } = useLayoverForecasts(trip.layovers, now);

  return (
    <MetricRow>
      <ReportMetric leg={trip.legs[0]} />
      {forecasts.map((forecast) => (
        <Metric
          key={forecast.layover.id}
          label={getAirportCity(forecast.layover.airport).name}
          value={forecast.status === "available" ? formatHighAndLow(forecast) : "– / –"}
          caption={describeForecast(forecast, isLoading)}
          minWidth={HIGH_AND_LOW_WIDTH}
        />
      ))}
    </MetricRow>
  );
}

function LayoverDetails({
  target: { airport, layover, leg },
  alarm,
  now,
}: {
  target: AlarmTarget;
  alarm?: Alarm;
  now: Instant;
}): ReactElement {
  const hotel = useLayoverHotel(layover);
  const canRing = useCanAlarmsRing();

  return (
    <>
      {hotel && (
        <Row gap="sm">
          <Icon name="bed" color="primary" />
          <Text variant="bodyStrong">{hotel.name}</Text>
        </Row>
      )}
      <MetricRow>
        {alarm && <TimeMetric label="Wake" instant={canRing ? alarm.fireAt : undefined} airport={airport} />}
        <TimeMetric label="Van" instant={alarm?.vanAt ?? leg?.vanAt} airport={airport} />
        {!alarm && leg && <ReportMetric leg={leg} />}
        <WeatherMetric label="Now" airport={airport} instant={now} />
      </MetricRow>
    </>
  );
}
