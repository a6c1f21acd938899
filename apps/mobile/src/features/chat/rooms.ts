import { formatInZone } from "../../format/dates";
import { getAirport } from "../../geo/airports";
import { DAY_MS, type Instant } from "../../time/instant";
import { getLocalEpochDay } from "../../time/wallClock";
import { isLayoverInProgress } from "../schedule/tripQueries";
import type { Layover } from "../schedule/types";

export interface Room {
  /** `<cityId>_<yyyymmdd>` */
  id: string;
  airport: string;
  /** The local date, in days since 1970-01-01. */
  epochDay: number;
  isCurrent: boolean;
}

/** Returns one room for each local date of `layovers`, in order but with the current one first. */
export function listRooms(layovers: Layover[], now: Instant): Room[] {
  const roomsById = new Map<string, Room>();

  for (const layover of layovers) {
    const { cityId, timeZone } = getAirport(layover.airport);
    const today = getLocalEpochDay(now, timeZone);
    const lastDay = getLocalEpochDay(layover.endAt, timeZone);

    for (let epochDay = getLocalEpochDay(layover.startAt, timeZone); epochDay <= lastDay; epochDay++) {
      const id = `${cityId}_${formatInZone(epochDay * DAY_MS, "UTC", "yyyyLLdd")}`;
      const isCurrent = epochDay === today && isLayoverInProgress(layover, now);
      if (!roomsById.has(id)) roomsById.set(id, { id, airport: layover.airport, epochDay, isCurrent });
    }
  }
  return [...roomsById.values()].sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent));
}
