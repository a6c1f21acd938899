import { useHotelStore } from "../features/hotels/hotelStore";
import { usePackingStore } from "../features/packing/packingStore";
import { useScheduleStore } from "../features/schedule/scheduleStore";

/** Deletes the edits of trips and layovers that the schedule no longer holds, even among its removed ones. */
export function deleteOrphanedEdits(): void {
  const { trips, removedTrips, removedLayovers } = useScheduleStore.getState().schedule;
  const items = [
    ...trips,
    ...trips.flatMap((trip) => trip.layovers),
    ...[...removedTrips, ...removedLayovers].map(({ item }) => item),
  ];
  const knownIds = new Set(items.map(({ id }) => id));

  function pruneRecord<Value>(
    valuesById: Record<string, Value>,
    saveRecord: (pruned: Record<string, Value>) => void,
  ): void {
    const entries = Object.entries(valuesById);
    const knownEntries = entries.filter(([id]) => knownIds.has(id));
    if (knownEntries.length < entries.length) saveRecord(Object.fromEntries(knownEntries));
  }

  const packing = usePackingStore.getState();
  pruneRecord(packing.checkedItemIdsByTripId, (pruned) => usePackingStore.setState({ checkedItemIdsByTripId: pruned }));
  pruneRecord(packing.reminderTimesByTripId, (pruned) => usePackingStore.setState({ reminderTimesByTripId: pruned }));
  pruneRecord(useHotelStore.getState().choicesByLayoverId, (pruned) =>
    useHotelStore.setState({ choicesByLayoverId: pruned }),
  );
}
