import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from "@tanstack/react-query";

type Cursor = string | undefined;

export type PagedQueryOptions<Page> = UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, Cursor>;

/** Returns the options of a list that the API pages with `cursor` and `nextCursor`. */
export function buildPagedQuery<Page extends { nextCursor: string | null }>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page>,
): PagedQueryOptions<Page> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}
