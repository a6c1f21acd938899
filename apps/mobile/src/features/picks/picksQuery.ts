import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";

import { getResponseBody, type ApiClient } from "../../api/client";
import { buildPagedQuery, type PagedQueryOptions } from "../../api/pagination";
import type { Schemas } from "../../api/types";
import { useServices } from "../../platform/services";
import { getDurationMs } from "../../time/instant";
import { useVisibleItems } from "../moderation/moderationStore";
import type { PickCategory } from "./categories";

export type SharedPick = Schemas["SharedPick"];

export function buildPicksQuery(
  api: ApiClient,
  cityId: string,
  category: PickCategory,
): PagedQueryOptions<Schemas["PickPage"]> {
  return buildPagedQuery(["api", "city", cityId, "picks", category], (cursor) =>
    getResponseBody(api.GET("/picks", { params: { query: { city: cityId, category, cursor } } })),
  );
}

interface PickList {
  picks: SharedPick[];
  isPending: boolean;
  isError: boolean;
  hasNextPage: boolean;
  refetch: () => Promise<unknown>;
}

export function useCategoryPicks(cityId: string, category: PickCategory): PickList & { loadNextPage: () => void } {
  const { data, isPending, isError, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    ...buildPicksQuery(useServices().api, cityId, category),
    // A tab stays mounted, so this is what refreshes the list on return.
    subscribed: useIsFocused(),
  });
  const picks = useVisibleItems(data?.pages.flatMap((page) => page.picks));

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return { picks, isPending, isError, hasNextPage, refetch: () => refetch(), loadNextPage };
}

/** Returns the downloaded picks of every category, newest first. */
export function useCityPicks(cityId: string): PickList {
  const lists = [useCategoryPicks(cityId, "eat"), useCategoryPicks(cityId, "see"), useCategoryPicks(cityId, "do")];

  return {
    picks: lists.flatMap((list) => list.picks).sort((a, b) => getDurationMs(a.createdAt, b.createdAt)),
    isPending: lists.some((list) => list.isPending),
    isError: lists.some((list) => list.isError),
    hasNextPage: lists.some((list) => list.hasNextPage),
    refetch: () => Promise.all(lists.map((list) => list.refetch())),
  };
}
