import type { ReactElement } from "react";

import { StatusLine } from "../../design-system";
import { getAirport } from "../../geo/airports";
import { MINUTE_MS } from "../../time/instant";
import { getLocalMinuteOfDay } from "../../time/wallClock";
import { useFormatter } from "../profile/profileStore";
import type { Layover } from "../schedule/types";
import { parseOpeningMinute } from "./parseOpeningMinute";
import { useHotelView } from "./sharedHotels";

/** Warns when the hotel's breakfast has not opened by `vanAt`. */
export function BreakfastNote({ layover, vanAt }: { layover: Layover; vanAt: string }): ReactElement | null {
  const { formatTime } = useFormatter();
  const openingMinute = parseOpeningMinute(useHotelView(layover).details.breakfastHours);
  const vanMinute = getLocalMinuteOfDay(vanAt, getAirport(layover.airport).timeZone);
  if (openingMinute === undefined || openingMinute < vanMinute) return null;

  return (
    <StatusLine
      icon="cafe-outline"
      text={`Breakfast opens at ${formatTime(openingMinute * MINUTE_MS, "UTC")}, ${openingMinute === vanMinute ? "as the van leaves" : "after the van"}.`}
    />
  );
}
