import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { getResponseBody } from "../../api/client";
import type { Schemas } from "../../api/types";
import { useServices } from "../../platform/services";
import { MINUTE_MS } from "../../time/instant";

/** Fetches all active programs each minute while the screen is focused, and when a push arrives. */
export function useDelayReport(): UseQueryResult<Schemas["DelayReport"]> {
  const { api, push } = useServices();
  const query = useQuery({
    queryKey: ["api", "delays"],
    queryFn: () => getResponseBody(api.GET("/delays")),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
  const { refetch } = query;

  useEffect(() => push.onMessage(() => void refetch()), [push, refetch]);
  return query;
}
