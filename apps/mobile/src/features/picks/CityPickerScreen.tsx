import { useState, type ReactElement } from "react";

import {
  EmptyState,
  ListRow,
  Paragraph,
  RowGroup,
  ScrollContent,
  SearchField,
  SectionLabel,
} from "../../design-system";
import { formatWeekdayAndDate } from "../../format/dates";
import { getAirport, getAirportCity, listCityAirports, type City } from "../../geo/airports";
import { searchCities } from "../../geo/searchCities";
import type { ScreenProps } from "../../navigation/routeParams";
import { useNow } from "../../time/useNow";
import { useTrips } from "../schedule/scheduleStore";
import { listUpcomingLayovers } from "../schedule/tripQueries";

const MAX_RESULT_COUNT = 20;

export function CityPickerScreen({ navigation }: ScreenProps<"CityPicker">): ReactElement {
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";
  const layoverOptions = listUpcomingLayovers(useTrips(), useNow())
    .map(({ airport, startAt }) => ({
      city: getAirportCity(airport),
      subtitle: formatWeekdayAndDate(startAt, getAirport(airport).timeZone),
    }))
    .filter(({ city }, index, all) => all.findIndex((other) => other.city === city) === index);
  const options = isSearching
    ? searchCities(query, MAX_RESULT_COUNT).map((city) => ({
        city,
        subtitle: listCityAirports(city.id)
          .map(({ code }) => code)
          .join(" · "),
      }))
    : layoverOptions;

  function selectCity({ id }: City): void {
    navigation.popTo("Tabs", { screen: "Picks", params: { cityId: id } });
  }

  return (
    <ScrollContent>
      <SearchField label="Search city or airport code" value={query} onChangeText={setQuery} />
      {options.length > 0 && (
        <>
          <SectionLabel>{isSearching ? "Cities" : "Your layovers"}</SectionLabel>
          <RowGroup>
            {options.map(({ city, subtitle }) => (
              <ListRow
                key={city.id}
                icon={isSearching ? "location" : "bed"}
                title={`${city.name}, ${city.region}`}
                subtitle={subtitle}
                onPress={() => selectCity(city)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {options.length === 0 && !isSearching && (
        <Paragraph>You have no layovers coming up. Search for any city with an airport.</Paragraph>
      )}
      {options.length === 0 && isSearching && (
        <EmptyState
          icon="search"
          title="No city found"
          message="Check the spelling, or try the airport code."
          action={{ label: "Clear search", onPress: () => setQuery("") }}
        />
      )}
    </ScrollContent>
  );
}
