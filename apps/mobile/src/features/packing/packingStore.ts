import { z } from "zod";

import { createPersistedStore } from "../../storage/persistedStore";
import { useFormatter, useProfile } from "../profile/profileStore";
import type { LayoverForecast } from "../weather/layoverForecast";
import { buildPackingList, type PackItem } from "./buildPackingList";

export const usePackingStore = createPersistedStore({
  name: "packing",
  version: 1,
  schema: z.object({
    checkedItemIdsByTripId: z.record(z.string(), z.array(z.string())),
    /** When each trip's reminder was last scheduled for. A time in the past means that it was sent. */
    reminderTimesByTripId: z.record(z.string(), z.iso.datetime()),
  }),
  initialState: { checkedItemIdsByTripId: {}, reminderTimesByTripId: {} },
});

export function togglePackItem(tripId: string, itemId: string): void {
  usePackingStore.setState(({ checkedItemIdsByTripId }) => {
    const itemIds = checkedItemIdsByTripId[tripId] ?? [];
    const toggledIds = itemIds.includes(itemId) ? itemIds.filter((id) => id !== itemId) : [...itemIds, itemId];
    return { checkedItemIdsByTripId: { ...checkedItemIdsByTripId, [tripId]: toggledIds } };
  });
}

export function usePackingList(
  tripId: string,
  forecasts: LayoverForecast[],
): { items: (PackItem & { isChecked: boolean })[]; checkedCount: number } {
  const checkedItemIds = usePackingStore((state) => state.checkedItemIdsByTripId[tripId]);
  const customLabels = useProfile((profile) => profile.customPackingItems);
  const items = buildPackingList(forecasts, customLabels, useFormatter()).map((item) => ({
    ...item,
    isChecked: checkedItemIds?.includes(item.id) ?? false,
  }));
  return { items, checkedCount: items.filter(({ isChecked }) => isChecked).length };
}
