import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import {
  Banner,
  EmptyState,
  ListRow,
  RetryLine,
  RowGroup,
  ScrollContent,
  SearchField,
  SectionLabel,
  SkeletonCards,
  StatusLine,
  Text,
} from "../../design-system";
import { getCity, type City } from "../../geo/airports";
import type { ScreenProps } from "../../navigation/routeParams";
import { useServices } from "../../platform/services";
import { useFormatter } from "../profile/profileStore";
import { listLocationsByDistance, searchLocations, type LocationOption } from "./locationOptions";
import { usePickDraft } from "./pickDraft";
import { useCityPicks, type SharedPick } from "./picksQuery";

type SelectOption = (option: LocationOption) => void;

export function PickLocationScreen({ route: { params }, navigation }: ScreenProps<"PickLocation">): ReactElement {
  const city = getCity(params.cityId);
  const { picks } = useCityPicks(city.id);
  const { updateDraft } = usePickDraft(params);
  const [query, setQuery] = useState("");
  const results = query.trim() === "" ? null : searchLocations(query, city, picks);

  function selectOption({ location }: LocationOption): void {
    updateDraft({ location });
    navigation.goBack();
  }

  return (
    <ScrollContent>
      <SearchField label="Search neighborhoods" value={query} onChangeText={setQuery} />
      {results === null && <NearYou city={city} picks={picks} onSelect={selectOption} />}
      {results !== null && results.length > 0 && <LocationList options={results} onSelect={selectOption} />}
      {results?.length === 0 && (
        <EmptyState
          icon="search"
          title={`Not found near ${city.name}`}
          message="Search covers neighborhoods, towns and airports, not street addresses."
          action={{ label: "Use the map", onPress: () => navigation.goBack() }}
        />
      )}
    </ScrollContent>
  );
}

function NearYou({ city, picks, onSelect }: { city: City; picks: SharedPick[]; onSelect: SelectOption }): ReactElement {
  const { locationProvider, systemSettings } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ["device", "position"],
    async queryFn() {
      const permission = await locationProvider.getPermission();
      return { permission, position: permission === "granted" ? await locationProvider.getPosition() : null };
    },
    staleTime: 0,
    gcTime: 0,
  });

  if (isError) return <RetryLine text="Couldn't find your position. Search still works." onRetry={refetch} />;
  if (!data) return <SkeletonCards label="Finding places near you" />;
  if (data.permission === "undetermined") {
    const action = {
      label: "Use my location",
      onPress: () => void locationProvider.requestPermission().then(() => refetch()),
    };
    return (
      <Banner
        tone="primary"
        icon="navigate"
        title="See what's near you"
        message="Your location stays on this phone."
        actions={[action]}
      />
    );
  }
  if (!data.position) {
    const action = { label: "Open Settings", onPress: () => void systemSettings.openAppSettings() };
    return (
      <Banner
        tone="neutral"
        icon="navigate"
        title="Location is off"
        message="Search above, or allow location to see what's near you."
        actions={[action]}
      />
    );
  }

  return (
    <>
      <SectionLabel>Near you</SectionLabel>
      <LocationList options={listLocationsByDistance(data.position, city, picks)} onSelect={onSelect} />
      <StatusLine icon="lock-closed" text="Your location stays on this phone." />
    </>
  );
}

function LocationList({ options, onSelect }: { options: LocationOption[]; onSelect: SelectOption }): ReactElement {
  const { formatDistance } = useFormatter();
  return (
    <RowGroup>
      {options.map((option) => (
        <ListRow
          key={option.id}
          title={option.title}
          subtitle={option.subtitle}
          accessory={
            option.distanceKm === undefined ? undefined : (
              <Text variant="captionStrong">{formatDistance(option.distanceKm)}</Text>
            )
          }
          onPress={() => onSelect(option)}
        />
      ))}
    </RowGroup>
  );
}
