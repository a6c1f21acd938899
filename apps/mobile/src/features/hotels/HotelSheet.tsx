import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Banner, Button, ChipButton, FormField, Row, Sheet, sizes, spacing, StatusLine } from "../../design-system";
import { getAirport } from "../../geo/airports";
import { useServices } from "../../platform/services";
import type { Layover } from "../schedule/types";
import { mergeHotelDetails, normalizeHotelName } from "./hotelDetails";
import { useHotelStore } from "./hotelStore";
import { hotelFormSchema, saveHotel, type HotelFormValues } from "./saveHotel";
import type { HotelView } from "./sharedHotels";
import { useWifiPassword } from "./useWifiPassword";

const MAX_SUGGESTION_COUNT = 4;
const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" } as const;

interface HotelSheetProps {
  layover: Layover;
  view: HotelView;
  onClose: () => void;
}

export function HotelSheet(props: HotelSheetProps): ReactElement | null {
  const { data: wifiPassword = "", isPending } = useWifiPassword(props.view.hotel?.note?.wifiPasswordKey ?? null);
  return isPending ? null : <HotelForm {...props} wifiPassword={wifiPassword} />;
}

function HotelForm({
  layover,
  view: { hotel, details, cityHotels },
  wifiPassword,
  onClose,
}: HotelSheetProps & { wifiPassword: string }): ReactElement {
  const { secureStorage } = useServices();
  const [initialValues] = useState<HotelFormValues>({
    ...mergeHotelDetails(hotel?.note),
    name: hotel?.name ?? "",
    notes: hotel?.note?.notes ?? "",
    wifiPassword,
  });
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(hotelFormSchema),
    defaultValues: initialValues,
  });
  const { mutate, isError, isPending } = useMutation({
    mutationFn: (values: HotelFormValues) => saveHotel(secureStorage, layover, values, initialValues),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit((values) => mutate(values));

  const ownHotels = Object.values(useHotelStore((state) => state.notesByHotelKey)).filter(
    ({ cityId }) => cityId === getAirport(layover.airport).cityId,
  );
  const suggestions = listNameSuggestions([...cityHotels, ...ownHotels], useWatch({ control, name: "name" }));
  const hasFieldError = Object.keys(formState.errors).length > 0;

  return (
    <Sheet
      title="Your hotel"
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      headerAccessory={
        <Button
          label="Save"
          isLoading={isPending}
          onPress={() => void submitForm()}
          style={{ minHeight: sizes.touchTarget }}
        />
      }
      notice={
        (isError || hasFieldError) && (
          <Banner
            tone="error"
            title="Couldn't save"
            message={
              hasFieldError ? "Check the fields marked in red." : "The password couldn't be stored securely. Try again."
            }
          />
        )
      }
    >
      <StatusLine icon="lock-closed" text="Private until you share it. Crew's details fill what you leave empty." />
      <FormField control={control} name="name" label="Hotel name" autoCapitalize="words" />
      {suggestions.length > 0 && (
        <Row wrap style={{ columnGap: spacing.sm }}>
          {suggestions.map((name) => (
            <ChipButton
              key={name}
              label={name}
              icon="bed"
              tone="primary"
              onPress={() => setValue("name", name, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <FormField
        control={control}
        name="deskHours"
        label="Front desk hours"
        placeholder={details.deskHours || "Such as 24 hours"}
      />
      <FormField
        control={control}
        name="gymHours"
        label="Gym hours"
        placeholder={details.gymHours || "Such as 05:00–23:00"}
      />
      <FormField
        control={control}
        name="breakfastHours"
        label="Breakfast hours"
        placeholder={details.breakfastHours || "Such as 06:00–10:00"}
      />
      <FormField
        control={control}
        name="wifiName"
        label="Wi-Fi name"
        placeholder={details.wifiName}
        {...VERBATIM_INPUT_PROPS}
      />
      <FormField
        control={control}
        name="wifiPassword"
        label="Wi-Fi password"
        hint="Never shared."
        secureTextEntry
        {...VERBATIM_INPUT_PROPS}
      />
      <FormField control={control} name="phone" label="Phone" placeholder={details.phone} inputMode="tel" />
      <FormField
        control={control}
        name="address"
        label="Address"
        placeholder={details.address}
        autoCapitalize="words"
      />
      <FormField control={control} name="notes" label="Private notes" hint="Never shared." multiline />
    </Sheet>
  );
}

function listNameSuggestions(hotels: { name: string }[], typedName: string): string[] {
  const query = normalizeHotelName(typedName);
  const namesByKey = new Map(hotels.map(({ name }) => [normalizeHotelName(name), name]));
  return [...namesByKey]
    .filter(([key]) => key !== query && key.includes(query))
    .map(([, name]) => name)
    .slice(0, MAX_SUGGESTION_COUNT);
}
