import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Column, EmptyState, RowGroup, Screen, SectionLabel, StatusLine, VirtualList } from "../../design-system";
import { getAirportCity } from "../../geo/airports";
import { useNow } from "../../time/useNow";
import { formatTripDates } from "../schedule/formatTrip";
import { useTrips } from "../schedule/scheduleStore";
import { listUpcomingLayovers } from "../schedule/tripQueries";
import { RoomRow } from "./RoomRow";
import { listRooms } from "./rooms";

export function RoomListScreen(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const sections = useTrips()
    .map((trip) => ({ id: trip.id, trip, rooms: listRooms(listUpcomingLayovers([trip], now), now) }))
    .filter(({ rooms }) => rooms.length > 0);

  return (
    <Screen title="Chat">
      <VirtualList
        items={sections}
        header={
          sections.length > 0 && (
            <StatusLine
              icon="shield-checkmark-outline"
              text="A room for each layover day. Crew see only your crew ID."
            />
          )
        }
        placeholder={
          <EmptyState
            icon="chatbubbles"
            title="No layovers, no rooms"
            message="Each layover gets a room where you can talk to other crew in town."
            action={{ label: "See your trips", onPress: () => navigation.navigate("Tabs", { screen: "Trips" }) }}
          />
        }
        renderItem={({ trip, rooms }) => (
          <Column gap="md">
            <SectionLabel>Trip · {formatTripDates(trip)}</SectionLabel>
            <RowGroup>
              {rooms.map((room) => (
                <RoomRow key={room.id} room={room} title={getAirportCity(room.airport).name} />
              ))}
            </RowGroup>
          </Column>
        )}
      />
    </Screen>
  );
}
