import { useState, type ReactElement } from "react";
import { z } from "zod";

import { getResponseBody, type ApiClient } from "../../api/client";
import { ErrorBanner } from "../../api/ErrorBanner";
import { buildTextSchema } from "../../api/textSchema";
import { useCityMutation } from "../../api/useCityMutation";
import {
  Button,
  Card,
  ConfirmSheet,
  ListRow,
  RowGroup,
  ScrollContent,
  SegmentedControl,
  spacing,
  StatusLine,
  Text,
  TextField,
  useDisclosure,
} from "../../design-system";
import { getCity } from "../../geo/airports";
import type { Coordinates } from "../../geo/distance";
import { listNearbyPlaces } from "../../geo/places";
import type { ScreenProps } from "../../navigation/routeParams";
import { PlaceMap } from "../map/PlaceMap";
import { useCommunityRules } from "../moderation/CommunityRules";
import { CATEGORY_OPTIONS } from "./categories";
import { usePickDraft } from "./pickDraft";
import type { SharedPick } from "./picksQuery";

const MAX_NOTE_LENGTH = 500;

const formSchema = z.object({
  name: buildTextSchema(80, "Enter the name of the place."),
  note: buildTextSchema(MAX_NOTE_LENGTH),
  location: z.object({ area: z.string(), lat: z.number(), lon: z.number() }, "Choose a location, or tap the map."),
});

export function PickFormScreen({ route: { params }, navigation }: ScreenProps<"PickForm">): ReactElement {
  const city = getCity(params.cityId);
  const { draft, isStored, updateDraft, deleteDraft } = usePickDraft(params);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const discardSheet = useDisclosure();
  const validation = formSchema.safeParse(draft);
  const fieldErrors = isSubmitted && validation.error ? z.flattenError(validation.error).fieldErrors : {};

  function resetForm(): void {
    deleteDraft();
    setIsSubmitted(false);
    discardSheet.close();
  }

  function savePick(api: ApiClient): Promise<SharedPick> {
    const { id, category } = draft;
    const { location, ...text } = formSchema.parse(draft);
    const body = { category, ...text, ...location };
    return getResponseBody(
      params.pick
        ? api.PATCH("/picks/{id}", { params: { path: { id } }, body })
        : api.POST("/picks", { body: { id, city: city.id, ...body } }),
    );
  }

  const { mutate, error, isPending } = useCityMutation({
    cityId: city.id,
    sendRequest: savePick,
    updateStores: resetForm,
    confirmation: params.pick ? "Pick updated" : "Pick posted",
    onSuccess: (pick) =>
      params.pick
        ? navigation.popTo("Pick", { pick })
        : navigation.popTo("Tabs", { screen: "Picks", params: { cityId: pick.city, category: pick.category } }),
  });
  const { submitAfterAccepting, rulesSheet } = useCommunityRules(mutate);

  function submitForm(): void {
    setIsSubmitted(true);
    if (validation.success) submitAfterAccepting();
  }

  function setPin(point: Coordinates): void {
    updateDraft({
      location: { area: listNearbyPlaces(point, 1)[0]?.name ?? city.name, lat: point.lat, lon: point.lon },
    });
  }

  const footer = (
    <>
      {isSubmitted && !validation.success && (
        <Text variant="captionStrong" color="error" align="center">
          Check the fields marked in red.
        </Text>
      )}
      <ErrorBanner title="Couldn't post" error={error} />
      <Button label={params.pick ? "Save changes" : "Post pick"} isLoading={isPending} onPress={submitForm} />
    </>
  );

  return (
    <ScrollContent footer={footer}>
      <TextField
        label="Name"
        placeholder={`A place in ${city.name}`}
        autoCapitalize="words"
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        errorMessage={fieldErrors.name?.[0]}
      />
      <SegmentedControl
        label="Category"
        options={CATEGORY_OPTIONS}
        value={draft.category}
        onChange={(category) => updateDraft({ category })}
      />
      <TextField
        label="Note"
        placeholder="What should crew know?"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
        errorMessage={fieldErrors.note?.[0]}
      />
      <RowGroup>
        <ListRow
          icon="location"
          title={draft.location?.area ?? "Choose a location"}
          titleColor={fieldErrors.location && "error"}
          subtitle="Search, near you, or tap the map"
          onPress={() => navigation.navigate("PickLocation", params)}
        />
      </RowGroup>
      {fieldErrors.location && (
        <Text role="alert" variant="caption" color="error" style={{ paddingHorizontal: spacing.sm }}>
          {fieldErrors.location[0]}
        </Text>
      )}
      <Card isFlush>
        <PlaceMap
          center={draft.location ?? city}
          pin={draft.location ?? undefined}
          height={220}
          onSelectPoint={setPin}
        />
      </Card>
      <StatusLine
        icon="shield-checkmark-outline"
        text="Posted under your crew ID, not your name."
        action={isStored ? { label: "Discard draft", onPress: discardSheet.open } : undefined}
      />
      {rulesSheet}
      {discardSheet.isOpen && (
        <ConfirmSheet
          title="Discard this draft?"
          message="What you've entered here will be lost."
          confirmLabel="Yes, discard it"
          onConfirm={resetForm}
          onClose={discardSheet.close}
        />
      )}
    </ScrollContent>
  );
}
