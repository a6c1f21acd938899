import type { ReactElement } from "react";

import { hasErrorCode } from "../../api/client";
import { ErrorBanner } from "../../api/ErrorBanner";
import { useCityMutation } from "../../api/useCityMutation";
import {
  Button,
  Card,
  Chip,
  ConfirmSheet,
  ListRow,
  Row,
  RowGroup,
  ScrollContent,
  StatusLine,
  Text,
  useDisclosure,
} from "../../design-system";
import { getCity } from "../../geo/airports";
import type { ScreenProps } from "../../navigation/routeParams";
import { openInMaps } from "../../platform/openInMaps";
import { useNow } from "../../time/useNow";
import { PlaceMap } from "../map/PlaceMap";
import { blockCrewId } from "../moderation/moderationStore";
import { ReportSheet } from "../moderation/ReportSheet";
import { useProfile } from "../profile/profileStore";
import { CATEGORY_STYLES } from "./categories";
import { PickByline } from "./PickCard";
import type { SharedPick } from "./picksQuery";

export function PickScreen({ route, navigation }: ScreenProps<"Pick">): ReactElement {
  const { pick } = route.params;
  const now = useNow();
  const city = getCity(pick.city);
  const isOwn = useProfile((profile) => profile.crewId === pick.crewId);
  const reportSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const closeScreen = (): void => navigation.goBack();

  function blockAuthor(): void {
    blockCrewId(pick.crewId);
    closeScreen();
  }

  return (
    <ScrollContent>
      <Card>
        <Row wrap gap="sm">
          <Chip tone="primary" {...CATEGORY_STYLES[pick.category]} />
          <Chip icon="location" label={pick.area} />
        </Row>
        <Text role="heading" variant="headline">
          {pick.name}
        </Text>
        {pick.note !== "" && <Text selectable>{pick.note}</Text>}
        <PickByline pick={pick} now={now} />
      </Card>
      <Card isFlush>
        <PlaceMap center={pick} pin={pick} pinLabel={pick.area} height={240} />
      </Card>
      <StatusLine icon="information-circle-outline" text="The pin marks the area, not the door." />
      <Button
        label="Open in Maps"
        icon="navigate"
        onPress={() => openInMaps(`${pick.name}, ${city.name}, ${city.region}`)}
      />
      <RowGroup>
        {isOwn && (
          <ListRow
            title="Edit pick"
            onPress={() => navigation.navigate("PickForm", { cityId: pick.city, category: pick.category, pick })}
          />
        )}
        {isOwn && <ListRow title="Delete pick" titleColor="error" onPress={deleteSheet.open} />}
        {!isOwn && <ListRow title="Report this pick" onPress={reportSheet.open} />}
        {!isOwn && <ListRow title={`Block ${pick.crewId}`} onPress={blockAuthor} />}
      </RowGroup>
      {reportSheet.isOpen && (
        <ReportSheet targetType="pick" targetId={pick.id} onReported={closeScreen} onClose={reportSheet.close} />
      )}
      {deleteSheet.isOpen && <DeletePickSheet pick={pick} onDeleted={closeScreen} onClose={deleteSheet.close} />}
    </ScrollContent>
  );
}

function DeletePickSheet({
  pick,
  onDeleted,
  onClose,
}: {
  pick: SharedPick;
  onDeleted: () => void;
  onClose: () => void;
}): ReactElement {
  const { mutate, error, isPending } = useCityMutation({
    cityId: pick.city,
    sendRequest: (api) =>
      api.DELETE("/picks/{id}", { params: { path: { id: pick.id } } }).catch((deleteError: unknown) => {
        // A retry after a lost response finds the pick already deleted.
        if (!hasErrorCode(deleteError, "not_found")) throw deleteError;
      }),
    confirmation: "Pick deleted",
    onSuccess: onDeleted,
  });

  return (
    <ConfirmSheet
      title="Delete this pick?"
      message={`${pick.name} will be removed for all crew.`}
      confirmLabel="Yes, delete it"
      isLoading={isPending}
      onConfirm={mutate}
      onClose={onClose}
    >
      <ErrorBanner title="Couldn't delete" error={error} />
    </ConfirmSheet>
  );
}
