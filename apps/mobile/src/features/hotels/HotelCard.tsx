import { useState, type ReactElement } from "react";

import {
  Button,
  Card,
  CardHeader,
  Column,
  Divider,
  ListRow,
  Metric,
  MetricRow,
  openUrl,
  RetryLine,
  StatusLine,
  Text,
} from "../../design-system";
import { formatTimeSince } from "../../format/durations";
import { getAirportCity } from "../../geo/airports";
import { openInMaps } from "../../platform/openInMaps";
import type { Instant } from "../../time/instant";
import { ReportSheet } from "../moderation/ReportSheet";
import type { Layover } from "../schedule/types";
import { DETAIL_FIELDS, DETAIL_LABELS, type HotelDetails } from "./hotelDetails";
import { HotelSheet } from "./HotelSheet";
import type { LayoverHotel } from "./hotelStore";
import { useHotelView } from "./sharedHotels";
import { ShareHotelSheet } from "./ShareHotelSheet";
import { WifiRow } from "./WifiRow";

const HOURS_FIELDS = ["deskHours", "gymHours", "breakfastHours"] as const;
const HOURS_COLUMN_WIDTH = 92;

export function HotelCard({ layover, now }: { layover: Layover; now: Instant }): ReactElement {
  const view = useHotelView(layover);
  const { hotel, sharedHotel, details } = view;
  const [activeSheet, setActiveSheet] = useState<"edit" | "share" | "report" | null>(null);
  const closeSheet = (): void => setActiveSheet(null);
  const city = getAirportCity(layover.airport);
  const hasUnsharedDetails =
    DETAIL_FIELDS.some((field) => details[field]) &&
    DETAIL_FIELDS.some(
      (field) => (hotel?.note?.[field] || sharedHotel?.isOwn) && details[field] !== sharedHotel?.[field],
    );

  return (
    <Card>
      {hotel ? (
        <>
          <CardHeader
            title={hotel.name}
            action={{ label: "Edit", accessibilityLabel: "Edit hotel", onPress: () => setActiveSheet("edit") }}
          />
          <HotelFacts hotel={hotel} details={details} cityName={city.name} />
        </>
      ) : (
        <>
          <CardHeader title="Hotel" />
          <Text color="textSecondary">
            Add where you're staying to see its hours, Wi-Fi and van instructions. It stays on this phone.
          </Text>
          <Button label="Add your hotel" icon="bed" variant="secondary" onPress={() => setActiveSheet("edit")} />
        </>
      )}
      {sharedHotel && (
        <StatusLine
          icon="people-outline"
          text={`${sharedHotel.isOwn ? "You" : "Crew"} shared details ${formatTimeSince(sharedHotel.updatedAt, now)}`}
          action={
            sharedHotel.isOwn
              ? undefined
              : { label: "Report", accessibilityLabel: "Report hotel details", onPress: () => setActiveSheet("report") }
          }
        />
      )}
      {hotel && view.isError && <RetryLine text="Couldn't update crew's hotel details." onRetry={view.refetch} />}
      {hasUnsharedDetails && (
        <Button label="Share with crew" icon="people" variant="secondary" onPress={() => setActiveSheet("share")} />
      )}

      {activeSheet === "edit" && <HotelSheet layover={layover} view={view} onClose={closeSheet} />}
      {activeSheet === "share" && hotel && (
        <ShareHotelSheet city={city} hotel={hotel} details={details} onClose={closeSheet} />
      )}
      {activeSheet === "report" && sharedHotel && (
        <ReportSheet targetType="hotel" targetId={sharedHotel.id} onClose={closeSheet} />
      )}
    </Card>
  );
}

function HotelFacts({
  hotel,
  details,
  cityName,
}: {
  hotel: LayoverHotel;
  details: HotelDetails;
  cityName: string;
}): ReactElement {
  const { phone, address, wifiName } = details;
  const { wifiPasswordKey = null, notes = "" } = hotel.note ?? {};
  const hasWifi = wifiName !== "" || wifiPasswordKey !== null;

  return (
    <>
      {HOURS_FIELDS.some((field) => details[field]) ? (
        <MetricRow>
          {HOURS_FIELDS.map((field) => (
            <Metric
              key={field}
              variant="compact"
              minWidth={HOURS_COLUMN_WIDTH}
              label={DETAIL_LABELS[field]}
              value={details[field] || "Not known"}
            />
          ))}
        </MetricRow>
      ) : (
        <Text color="textSecondary">No hours yet. Add them once and they're here on your next stay.</Text>
      )}
      {(hasWifi || phone + address + notes !== "") && (
        <Column>
          <Divider />
          {hasWifi && <WifiRow wifiName={wifiName} passwordKey={wifiPasswordKey} />}
          {phone !== "" && (
            <ListRow
              role="link"
              icon="call"
              title={phone}
              subtitle="Call the front desk"
              onPress={() => openUrl(`tel:${encodeURIComponent(phone.replace(/[\s().-]/g, ""))}`)}
            />
          )}
          {address !== "" && (
            <ListRow
              role="link"
              icon="location"
              title={address}
              subtitle="Open in Maps"
              onPress={() => openInMaps(`${address}, ${cityName}`)}
            />
          )}
          {notes !== "" && <ListRow icon="lock-closed" title="Private notes" subtitle={notes} />}
        </Column>
      )}
    </>
  );
}
