import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient, type Query } from "@tanstack/react-query";

import { DAY_MS, MINUTE_MS } from "../time/instant";
import { createQueryStorage, QUERY_KEY_PREFIX } from "./queryStorage";

/** Change this when a response changes shape, so that stored responses are discarded. */
const CACHE_FORMAT_VERSION = "1";

export interface QueryCache {
  queryClient: QueryClient;
  restoreQueries: () => Promise<void>;
  clearQueries: () => Promise<void>;
}

/** Calls `listener` whenever a query receives data, from a fetch or from `setQueryData`. */
export function subscribeToQueryData(queryClient: QueryClient, listener: (query: Query) => void): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success") listener(event.query as Query);
  });
}

/** Queries whose key starts with "api" are stored on the phone. Storage failures only cost a refetch. */
export function createQueryCache(): QueryCache {
  const queryClient = new QueryClient({
    defaultOptions: {
      // In the default network mode an offline request never settles.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
        staleTime: MINUTE_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  const storage = createQueryStorage();
  const persister = experimental_createQueryPersister({
    storage,
    prefix: QUERY_KEY_PREFIX,
    maxAge: 14 * DAY_MS,
    buster: CACHE_FORMAT_VERSION,
  });
  let isRestored = false;

  subscribeToQueryData(queryClient, (query) => {
    if (isRestored && query.queryKey[0] === "api") persister.persistQuery(query).catch(() => undefined);
  });

  return {
    queryClient,
    async restoreQueries() {
      await persister.restoreQueries(queryClient).catch(() => undefined);
      isRestored = true;
    },
    async clearQueries() {
      queryClient.removeQueries();
      await storage.clear();
    },
  };
}
