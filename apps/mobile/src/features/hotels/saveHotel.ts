import { z } from "zod";

import { buildTextSchema } from "../../api/textSchema";
import { getAirport } from "../../geo/airports";
import type { SecureStorage } from "../../platform/interfaces";
import { createRandomId } from "../../storage/ids";
import type { Layover } from "../schedule/types";
import { normalizeHotelName } from "./hotelDetails";
import { buildHotelKey, useHotelStore, type HotelNote } from "./hotelStore";

export const hotelFormSchema = z.object({
  name: buildTextSchema(120).refine(normalizeHotelName, "Enter the hotel's name."),
  deskHours: buildTextSchema(60),
  gymHours: buildTextSchema(60),
  breakfastHours: buildTextSchema(60),
  phone: buildTextSchema(40),
  address: buildTextSchema(200),
  wifiName: buildTextSchema(64),
  // Not trimmed, because spaces can be part of a password.
  wifiPassword: z.string().max(128, "Use 128 characters or fewer."),
  notes: buildTextSchema(2000),
});

export type HotelFormValues = z.infer<typeof hotelFormSchema>;

/** Returns the key that now holds `password`, or null if it is empty. */
async function storeWifiPassword(
  secureStorage: SecureStorage,
  previousKey: string | null,
  password: string,
): Promise<string | null> {
  // A new key for each password makes every view of the old one reload.
  const key = password === "" ? null : `wifi.${createRandomId(8)}`;
  if (key) await secureStorage.setItem(key, password);
  if (previousKey) await secureStorage.deleteItem(previousKey);
  return key;
}

/**
 * Makes `values.name` the hotel of `layover`. A hotel that already has a note receives only the fields that differ
 * from `initialValues`, so that typing its name into an empty form does not erase the note.
 */
export async function saveHotel(
  secureStorage: SecureStorage,
  layover: Layover,
  values: HotelFormValues,
  initialValues: HotelFormValues,
): Promise<void> {
  const hotelKey = buildHotelKey(layover, values.name);
  const existingNote = useHotelStore.getState().notesByHotelKey[hotelKey];
  const { wifiPassword, ...fields } = values;
  const editedFields = Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== initialValues[field as keyof HotelFormValues]),
  );

  let wifiPasswordKey = existingNote?.wifiPasswordKey ?? null;
  if (!existingNote || wifiPassword !== initialValues.wifiPassword)
    wifiPasswordKey = await storeWifiPassword(secureStorage, wifiPasswordKey, wifiPassword);

  const note: HotelNote = {
    ...fields,
    ...existingNote,
    ...editedFields,
    cityId: getAirport(layover.airport).cityId,
    wifiPasswordKey,
  };
  useHotelStore.setState(({ notesByHotelKey, choicesByLayoverId }) => ({
    notesByHotelKey: { ...notesByHotelKey, [hotelKey]: note },
    choicesByLayoverId: {
      ...choicesByLayoverId,
      [layover.id]: { name: values.name, calendarName: layover.hotelName ?? null },
    },
  }));
}
