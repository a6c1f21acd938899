import type { ReactElement } from "react";

import { Metric } from "../../design-system";
import { formatWeekday } from "../../format/dates";
import { formatZoneAbbreviation } from "../../format/zoneAbbreviation";
import { getAirport } from "../../geo/airports";
import { useFormatter } from "../profile/profileStore";

interface TimeMetricProps {
  label: string;
  instant: string | null | undefined;
  airport: string;
  /** Replaces the weekday and zone. */
  caption?: string;
}

/** A time in the zone of `airport`. */
export function TimeMetric({ label, instant, airport, caption }: TimeMetricProps): ReactElement {
  const { formatTime } = useFormatter();
  if (!instant) return <Metric label={label} value="--:--" caption={caption ?? "Not set"} />;

  const { timeZone } = getAirport(airport);
  return (
    <Metric
      label={label}
      value={formatTime(instant, timeZone)}
      caption={
        caption ?? `${formatWeekday(instant, timeZone)}, ${formatZoneAbbreviation(instant, getAirport(airport))}`
      }
    />
  );
}
