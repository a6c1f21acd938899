import { normalizeText } from "../../format/text";

/** The fields that can be shared. Nothing else of a hotel note leaves the phone. */
export const DETAIL_LABELS = {
  deskHours: "Front desk",
  gymHours: "Gym",
  breakfastHours: "Breakfast",
  phone: "Phone",
  address: "Address",
  wifiName: "Wi-Fi name",
};

export type HotelDetails = Record<keyof typeof DETAIL_LABELS, string>;

export const DETAIL_FIELDS = Object.keys(DETAIL_LABELS) as (keyof HotelDetails)[];

/** Returns, for each shareable field, the first non-empty value in `sources`. */
export function mergeHotelDetails(...sources: (Partial<HotelDetails> | undefined)[]): HotelDetails {
  const entries = DETAIL_FIELDS.map((field) => [field, sources.map((source) => source?.[field]).find(Boolean) ?? ""]);
  return Object.fromEntries(entries) as HotelDetails;
}

/** Must agree with the server's rule for when two names are one hotel. */
export function normalizeHotelName(name: string): string {
  return normalizeText(name.replaceAll("&", " and ")).replace(/^the /, "");
}

/** Scheduling systems write names in capitals: "THE COPPER WREN" gives "The Copper Wren". */
export function formatCalendarHotelName(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.toLowerCase().replace(/(^|[\s(/-])\S/g, (initial) => initial.toUpperCase());
}
