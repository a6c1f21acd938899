import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  Button,
  Card,
  Chip,
  Column,
  Divider,
  ListRow,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useDisclosure,
  useIsCompact,
} from "../../design-system";
import { getAirport } from "../../geo/airports";
import type { Instant } from "../../time/instant";
import { AlarmSheet } from "../alarms/AlarmSheet";
import type { AlarmTarget } from "../alarms/alarmTargets";
import { RouteMap } from "../map/RouteMap";
import { PackingSummaryRow } from "../packing/PackingSummaryRow";
import { formatTripDates, formatTripRoute } from "../schedule/formatTrip";
import type { Trip } from "../schedule/types";
import { useLayoverForecasts } from "../weather/useLayoverForecasts";
import { describeTripPhase } from "./describeTripPhase";
import { PhaseDetails } from "./PhaseDetails";
import type { TripPhase } from "./tripPhase";

/** The top card on Trips: one large figure and one action for the current phase. */
export function CurrentTripCard({ phase, now }: { phase: TripPhase; now: Instant }): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { trip } = phase;
  const { label, figure } = describeTripPhase(phase, now);

  return (
    <Card isFlush>
      <Touchable onPress={() => navigation.navigate("Trip", { tripId: trip.id })}>
        <RouteMap
          legs={trip.legs}
          layoverAirports={trip.layovers.map(({ airport }) => airport)}
          height={isCompact ? 110 : 150}
          flightPosition={phase.type === "in_flight" ? phase : undefined}
        />
        <Column gap="md" style={styles.body}>
          <Column gap="xs">
            <Row gap="sm" justify="space-between">
              <Text variant="overline" color="primary" style={styles.label}>
                {label}
              </Text>
              <Chip tone="primary" label={formatTripDates(trip)} />
            </Row>
            <Text variant={isCompact ? "headline" : "display"}>{figure}</Text>
            <Text variant={isCompact ? "caption" : "body"} color="textSecondary">
              {formatTripRoute(trip)}
            </Text>
          </Column>
          <PhaseDetails phase={phase} now={now} />
        </Column>
      </Touchable>
      <Column gap="xs" style={styles.action}>
        <Divider />
        <PhaseAction phase={phase} now={now} />
      </Column>
    </Card>
  );
}

function PhaseAction({ phase, now }: { phase: TripPhase; now: Instant }): ReactElement {
  const navigation = useNavigation();

  switch (phase.type) {
    case "upcoming":
    case "packing":
      return <PackingAction trip={phase.trip} now={now} />;
    case "report":
    case "departure":
    case "in_flight":
      return (
        <ListRow
          icon="partly-sunny"
          title="Read your briefing"
          subtitle="Weather and ground stops"
          onPress={() => navigation.navigate("Tabs", { screen: "Briefing" })}
        />
      );
    case "layover":
      return <VanTimeButton label="Set your van time" target={phase.target} />;
    case "van": {
      const { layover } = phase.target;
      if (!layover) return <VanTimeButton label="Change your van time" target={phase.target} />;
      return (
        <ListRow
          icon="bed"
          title="Open your layover"
          subtitle="Hotel, van, picks and chat"
          onPress={() => navigation.navigate("Layover", { layoverId: layover.id })}
        />
      );
    }
    case "home":
      return (
        <ListRow
          icon="compass"
          title="Found somewhere good?"
          subtitle="Share a pick with the next crew"
          onPress={() =>
            navigation.navigate("Tabs", { screen: "Picks", params: { cityId: getLastLayoverCityId(phase.trip) } })
          }
        />
      );
  }
}

function PackingAction({ trip, now }: { trip: Trip; now: Instant }): ReactElement {
  const { forecasts } = useLayoverForecasts(trip.layovers, now);
  return <PackingSummaryRow tripId={trip.id} forecasts={forecasts} />;
}

function getLastLayoverCityId({ layovers }: Trip): string | undefined {
  const layover = layovers.at(-1);
  return layover && getAirport(layover.airport).cityId;
}

function VanTimeButton({ label, target }: { label: string; target: AlarmTarget }): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <Button label={label} icon="alarm" onPress={sheet.open} style={styles.button} />
      {sheet.isOpen && <AlarmSheet target={target} onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  body: { paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md },
  action: { paddingHorizontal: sizes.cardPadding, paddingBottom: spacing.sm },
  button: { marginVertical: spacing.md },
});
