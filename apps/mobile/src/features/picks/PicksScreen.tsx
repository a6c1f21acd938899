import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import {
  Button,
  Card,
  EmptyState,
  Icon,
  radii,
  RetryLine,
  Screen,
  ScrollContent,
  SegmentedControl,
  shadows,
  sizes,
  Skeleton,
  SkeletonCards,
  spacing,
  Text,
  Touchable,
  useBottomInset,
  useColors,
  VirtualList,
} from "../../design-system";
import { getAirport, getCity, type City } from "../../geo/airports";
import type { TabParams } from "../../navigation/routeParams";
import { useNow } from "../../time/useNow";
import { useTrips } from "../schedule/scheduleStore";
import { listUpcomingLayovers } from "../schedule/tripQueries";
import { CATEGORY_OPTIONS, CATEGORY_STYLES, type PickCategory } from "./categories";
import { PickCard } from "./PickCard";
import { useCategoryPicks } from "./picksQuery";

export function PicksScreen({ route, navigation }: BottomTabScreenProps<TabParams, "Picks">): ReactElement {
  const rootNavigation = useNavigation();
  const [nextLayover] = listUpcomingLayovers(useTrips(), useNow());
  const { cityId = nextLayover && getAirport(nextLayover.airport).cityId, category = "eat" } = route.params ?? {};
  const openCityPicker = (): void => rootNavigation.navigate("CityPicker");

  if (!cityId) {
    return (
      <Screen title="Picks">
        <ScrollContent>
          <EmptyState
            icon="compass"
            title="Where are you headed?"
            message="See what other crew recommend in any layover city."
            action={{ label: "Choose a city", onPress: openCityPicker }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen title="Picks" accessory={<CityButton city={getCity(cityId)} onPress={openCityPicker} />}>
      <View style={styles.categories}>
        <SegmentedControl
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={(value) => navigation.setParams({ category: value })}
        />
      </View>
      <PickList key={cityId + category} city={getCity(cityId)} category={category} />
    </Screen>
  );
}

function CityButton({ city, onPress }: { city: City; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={`Change city. ${city.name}, ${city.region}`}
      onPress={onPress}
      style={[styles.cityButton, { backgroundColor: useColors().primaryContainer }]}
    >
      <Icon name="location" size={16} color="onPrimaryContainer" />
      <Text variant="bodyStrong" color="onPrimaryContainer" numberOfLines={1}>
        {city.name}
      </Text>
      <Icon name="chevron-down" size={16} color="onPrimaryContainer" />
    </Touchable>
  );
}

function PickList({ city, category }: { city: City; category: PickCategory }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const bottom = useBottomInset();
  const { picks, isPending, isError, hasNextPage, refetch, loadNextPage } = useCategoryPicks(city.id, category);
  const addAction = {
    label: "Add place",
    onPress: () => navigation.navigate("PickForm", { cityId: city.id, category }),
  };
  const hasPicks = picks.length > 0;

  function renderPlaceholder(): ReactElement {
    if (isPending) return <SkeletonCards label="Loading picks" />;
    if (isError)
      return (
        <EmptyState
          icon="cloud-offline"
          title="Couldn't load picks"
          message="Check your connection and try again."
          action={{ label: "Retry", onPress: () => void refetch() }}
        />
      );
    return (
      <EmptyState
        icon={CATEGORY_STYLES[category].icon}
        title="No picks here yet"
        message={`Be the first to tell crew what to ${category} in ${city.name}.`}
        action={addAction}
      />
    );
  }

  const footer = (
    <View style={styles.footer}>
      {hasNextPage &&
        (isError ? (
          <RetryLine text="Couldn't load more." onRetry={loadNextPage} />
        ) : (
          <Card>
            <Skeleton label="Loading more picks" />
          </Card>
        ))}
    </View>
  );

  return (
    <>
      <VirtualList
        items={picks}
        renderItem={(pick) => <PickCard pick={pick} now={now} />}
        header={isError && hasPicks && <RetryLine text="Couldn't update. Showing saved picks." onRetry={refetch} />}
        footer={hasPicks ? footer : undefined}
        placeholder={renderPlaceholder()}
        onRefresh={refetch}
        onEndReached={loadNextPage}
      />
      {hasPicks && <Button icon="add" {...addAction} style={[styles.addButton, { bottom }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  categories: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  cityButton: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.capsule,
  },
  footer: { paddingBottom: sizes.touchTarget },
  addButton: { position: "absolute", right: spacing.lg, boxShadow: shadows.floating },
});
