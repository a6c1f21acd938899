import { useState, type ReactElement, type ReactNode } from "react";

import {
  Card,
  CardHeader,
  Column,
  Icon,
  Row,
  Text,
  TextButton,
  type ColorName,
  type IconName,
} from "../../design-system";
import { formatWeekdayAndDate, formatDate, isSameLocalDay } from "../../format/dates";
import { joinParts } from "../../format/text";
import { getAirport, getAirportCity } from "../../geo/airports";
import { isBefore, type Instant } from "../../time/instant";
import { buildPackingList } from "../packing/buildPackingList";
import { useFormatter } from "../profile/profileStore";
import type { LegChange } from "../schedule/scheduleChanges";
import { dismissScheduleChanges, useScheduleStore, useTrips } from "../schedule/scheduleStore";
import type { Leg } from "../schedule/types";
import { describeForecast } from "../weather/describeForecast";
import { useLayoverForecasts } from "../weather/useLayoverForecasts";

const COLLAPSED_LEG_COUNT = 4;

const LEG_CHANGE_STYLES = {
  leg_added: { icon: "add-circle", color: "success", verb: "added" },
  leg_dropped: { icon: "remove-circle", color: "error", verb: "dropped" },
  leg_changed: { icon: "time", color: "warning", verb: "retimed" },
} as const;

export function ScheduleChangesCard({ now }: { now: Instant }): ReactElement | null {
  const changes = useScheduleStore((state) => state.changes);
  const [isExpanded, setIsExpanded] = useState(false);
  const legChanges = changes
    .filter((change) => change.type !== "layover_added")
    .filter(({ leg }) => isBefore(now, leg.arriveAt));
  const shownLegChanges = isExpanded ? legChanges : legChanges.slice(0, COLLAPSED_LEG_COUNT);
  if (legChanges.length === 0) return null;

  return (
    <Card>
      <CardHeader title="Schedule changed" action={{ label: "Dismiss", onPress: dismissScheduleChanges }} />
      {shownLegChanges.map((change) => (
        <LegChangeRow key={change.leg.id} change={change} />
      ))}
      {changes.map(
        (change) =>
          change.type === "layover_added" && (
            <NewLayoverRow key={change.layoverId} layoverId={change.layoverId} now={now} />
          ),
      )}
      {shownLegChanges.length < legChanges.length && (
        <TextButton
          label={`Show ${legChanges.length - shownLegChanges.length} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

function ChangeRow({
  icon,
  color,
  title,
  caption,
  children,
}: {
  icon: IconName;
  color: ColorName;
  title: string;
  caption: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} size={22} color={color} />
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

function LegChangeRow({ change }: { change: LegChange }): ReactElement {
  const { leg } = change;
  const { verb, ...iconProps } = LEG_CHANGE_STYLES[change.type];
  const previousLeg = change.type === "leg_changed" ? change.previousLeg : leg;
  const isRerouted = previousLeg.to !== leg.to;
  const caption = joinParts(
    leg.flight,
    formatWeekdayAndDate(leg.departAt, getAirport(leg.from).timeZone),
    isRerouted && `was to ${previousLeg.to}`,
  );

  return (
    <ChangeRow {...iconProps} title={`${leg.from}–${leg.to} ${isRerouted ? "rerouted" : verb}`} caption={caption}>
      <TimeChange label="Report" field="reportAt" previousLeg={previousLeg} leg={leg} />
      <TimeChange label="Departs" field="departAt" previousLeg={previousLeg} leg={leg} />
      {!isRerouted && <TimeChange label="Arrives" field="arriveAt" previousLeg={previousLeg} leg={leg} />}
    </ChangeRow>
  );
}

interface TimeChangeProps {
  label: string;
  field: "reportAt" | "departAt" | "arriveAt";
  previousLeg: Leg;
  leg: Leg;
}

function TimeChange({ label, field, previousLeg, leg }: TimeChangeProps): ReactElement | null {
  const { formatTime } = useFormatter();
  const { timeZone } = getAirport(field === "arriveAt" ? leg.to : leg.from);
  const [previousAt, currentAt] = [previousLeg[field], leg[field]];
  if (previousAt === currentAt) return null;

  const isOtherDay = previousAt && currentAt && !isSameLocalDay(previousAt, currentAt, timeZone);
  const [oldText, newText] = [previousAt, currentAt].map((instant) => {
    if (!instant) return "not stated";
    return isOtherDay
      ? `${formatDate(instant, timeZone)} ${formatTime(instant, timeZone)}`
      : formatTime(instant, timeZone);
  });

  return (
    <Text variant="caption">
      {label}{" "}
      <Text variant="caption" color="textSecondary" style={{ textDecorationLine: "line-through" }}>
        {oldText}
      </Text>{" "}
      now <Text variant="captionStrong">{newText}</Text>
    </Text>
  );
}

function NewLayoverRow({ layoverId, now }: { layoverId: string; now: Instant }): ReactElement | null {
  const formatter = useFormatter();
  const trip = useTrips().find(({ layovers }) => layovers.some(({ id }) => id === layoverId));
  const { forecasts, isLoading } = useLayoverForecasts(trip?.layovers ?? [], now);
  const forecast = forecasts.find(({ layover }) => layover.id === layoverId);
  if (!forecast) return null;

  const otherItemIds = buildPackingList(
    forecasts.filter((other) => other !== forecast),
    [],
    formatter,
  ).map(({ id }) => id);
  const addedItemIds = buildPackingList([forecast], [], formatter)
    .map(({ id }) => id)
    .filter((id) => !otherItemIds.includes(id));
  const packingText = addedItemIds.length > 0 ? `Adds to your bag: ${addedItemIds.join(", ")}` : "Nothing more to pack";

  return (
    <ChangeRow
      icon="bed"
      color="primary"
      title={`New layover in ${getAirportCity(forecast.layover.airport).name}`}
      caption={forecast.status === "available" ? packingText : describeForecast(forecast, isLoading)}
    />
  );
}
