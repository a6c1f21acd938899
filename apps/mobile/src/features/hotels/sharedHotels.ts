import { useQuery, type UseQueryOptions } from "@tanstack/react-query";

import { getResponseBody, type ApiClient } from "../../api/client";
import type { Schemas } from "../../api/types";
import { getAirport } from "../../geo/airports";
import { useServices } from "../../platform/services";
import { useVisibleItems } from "../moderation/moderationStore";
import type { Layover } from "../schedule/types";
import { mergeHotelDetails, normalizeHotelName, type HotelDetails } from "./hotelDetails";
import { useLayoverHotel, type LayoverHotel } from "./hotelStore";

type SharedHotel = Schemas["SharedHotel"];

export function buildHotelsQuery(api: ApiClient, cityId: string): UseQueryOptions<SharedHotel[]> {
  return {
    queryKey: ["api", "city", cityId, "hotels"],
    queryFn: async () => (await getResponseBody(api.GET("/hotels", { params: { query: { city: cityId } } }))).hotels,
  };
}

export interface HotelView {
  hotel?: LayoverHotel;
  cityHotels: SharedHotel[];
  sharedHotel?: SharedHotel;
  /** The user's own details, with crew's filling the rest. */
  details: HotelDetails;
  isError: boolean;
  refetch: () => unknown;
}

/** Downloads all of the city's shared hotels and matches on the phone, so that reading never reveals the hotel. */
export function useHotelView(layover: Layover): HotelView {
  const hotel = useLayoverHotel(layover);
  const { data, isError, refetch } = useQuery(buildHotelsQuery(useServices().api, getAirport(layover.airport).cityId));
  const cityHotels = useVisibleItems(data);
  const normalizedName = hotel && normalizeHotelName(hotel.name);
  const sharedHotel = cityHotels.find(({ name }) => normalizeHotelName(name) === normalizedName);

  return {
    hotel,
    cityHotels,
    sharedHotel,
    // The user's own shared copy must not refill a field that they have since emptied.
    details: mergeHotelDetails(
      hotel?.note,
      { phone: hotel?.calendarPhone },
      sharedHotel?.isOwn && hotel?.note ? undefined : sharedHotel,
    ),
    isError,
    refetch,
  };
}
