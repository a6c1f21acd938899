import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "../../design-system";
import { joinParts } from "../../format/text";
import type { LayoverForecast } from "../weather/layoverForecast";
import { listCitiesWithoutForecast } from "./buildPackingList";
import { usePackingList } from "./packingStore";

const MAX_PREVIEW_COUNT = 2;

/** Shows the trip's packing progress and opens its combined list. */
export function PackingSummaryRow({
  tripId,
  forecasts,
}: {
  tripId: string;
  forecasts: LayoverForecast[];
}): ReactElement {
  const navigation = useNavigation();
  const { items, checkedCount } = usePackingList(tripId, forecasts);
  const uncheckedIds = items.filter(({ isChecked }) => !isChecked).map(({ id }) => id);
  const preview =
    uncheckedIds.slice(0, MAX_PREVIEW_COUNT).join(", ") + (uncheckedIds.length > MAX_PREVIEW_COUNT ? "…" : "");
  const isComplete = listCitiesWithoutForecast(forecasts).length === 0;

  return (
    <ListRow
      icon="briefcase"
      title="Pack for this trip"
      subtitle={joinParts(`${checkedCount} of ${items.length} packed`, isComplete ? preview : "forecast to come")}
      onPress={() => navigation.navigate("TripPacking", { tripId })}
    />
  );
}
