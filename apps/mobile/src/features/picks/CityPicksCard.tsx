import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button, Card, CardHeader, Column, ListRow, RetryLine, Skeleton, spacing, Text } from "../../design-system";
import { joinParts } from "../../format/text";
import type { City } from "../../geo/airports";
import { CATEGORY_STYLES } from "./categories";
import { useCityPicks } from "./picksQuery";

const PREVIEW_COUNT = 3;

export function CityPicksCard({ city }: { city: City }): ReactElement {
  const navigation = useNavigation();
  const { picks, isPending, isError, hasNextPage, refetch } = useCityPicks(city.id);
  const seeAllAction = {
    label: hasNextPage ? "See all" : `See all ${picks.length}`,
    onPress: () =>
      navigation.navigate(
        "Tabs",
        { screen: "Picks", params: { cityId: city.id, category: picks[0]?.category } },
        { pop: true },
      ),
  };

  return (
    <Card style={{ gap: spacing.sm }}>
      <CardHeader title="Crew picks" action={picks.length > 0 ? seeAllAction : undefined} />
      {picks.length > 0 && (
        <Column>
          {picks.slice(0, PREVIEW_COUNT).map((pick) => {
            const { icon, label } = CATEGORY_STYLES[pick.category];
            return (
              <ListRow
                key={pick.id}
                icon={icon}
                title={pick.name}
                subtitle={joinParts(label, pick.area)}
                onPress={() => navigation.navigate("Pick", { pick })}
              />
            );
          })}
        </Column>
      )}
      {picks.length === 0 && isPending && <Skeleton label="Loading picks" />}
      {picks.length === 0 && !isPending && !isError && (
        <>
          <Text color="textSecondary">No picks in {city.name} yet. Know somewhere good?</Text>
          <Button
            label="Add place"
            icon="add"
            variant="secondary"
            onPress={() => navigation.navigate("PickForm", { cityId: city.id, category: "eat" })}
          />
        </>
      )}
      {isError && <RetryLine text={`Couldn't ${picks.length > 0 ? "update" : "load"} picks.`} onRetry={refetch} />}
    </Card>
  );
}
