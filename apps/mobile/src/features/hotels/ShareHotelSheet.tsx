import type { ReactElement } from "react";

import { ErrorBanner } from "../../api/ErrorBanner";
import { useCityMutation } from "../../api/useCityMutation";
import { Button, ListRow, RowGroup, Sheet, StatusLine, Text } from "../../design-system";
import type { City } from "../../geo/airports";
import { useCommunityRules } from "../moderation/CommunityRules";
import { DETAIL_FIELDS, DETAIL_LABELS, type HotelDetails } from "./hotelDetails";
import { updateHotelNote, type LayoverHotel } from "./hotelStore";

interface ShareHotelSheetProps {
  city: City;
  hotel: LayoverHotel;
  details: HotelDetails;
  onClose: () => void;
}

export function ShareHotelSheet({ city, hotel: { key, name }, details, onClose }: ShareHotelSheetProps): ReactElement {
  const { mutate, error, isPending } = useCityMutation({
    cityId: city.id,
    sendRequest: (api) => api.PUT("/hotels", { body: { city: city.id, name, ...details } }),
    // Crew's details that filled the preview become part of the user's own entry.
    updateStores: () => updateHotelNote(key, details),
    confirmation: "Shared with crew",
    onSuccess: onClose,
  });
  const { submitAfterAccepting, rulesSheet } = useCommunityRules(mutate);

  return (
    <Sheet title="Share with crew" onClose={onClose}>
      <Text color="textSecondary">This is everything that will be sent. Crew won't see your crew ID beside it.</Text>
      <RowGroup>
        <ListRow title="Hotel" value={`${name}, ${city.name}`} />
        {DETAIL_FIELDS.filter((field) => details[field]).map((field) => (
          <ListRow key={field} title={DETAIL_LABELS[field]} value={details[field]} />
        ))}
      </RowGroup>
      <StatusLine icon="lock-closed" text="Your Wi-Fi password, notes and dates stay on this phone." />
      <ErrorBanner title="Couldn't share" error={error} />
      <Button label="Share these details" isLoading={isPending} onPress={submitAfterAccepting} />
      {rulesSheet}
    </Sheet>
  );
}
