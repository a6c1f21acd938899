import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import { getResponseBody, type ApiClient } from "../../api/client";
import { buildPagedQuery, type PagedQueryOptions } from "../../api/pagination";
import type { Schemas } from "../../api/types";
import type { ChatMessage } from "./outboxStore";

type MessagePage = Schemas["MessagePage"];

function buildQueryKey(roomId: string): string[] {
  return ["api", "messages", roomId];
}

export function buildMessagesQuery(api: ApiClient, roomId: string): PagedQueryOptions<MessagePage> {
  return buildPagedQuery(buildQueryKey(roomId), (cursor) =>
    getResponseBody(api.GET("/rooms/{roomId}/messages", { params: { path: { roomId }, query: { cursor } } })),
  );
}

/** Fetches the loaded pages again, which adds missed messages and drops those hidden in the meantime. */
export async function refetchMessages(queryClient: QueryClient, roomId: string): Promise<void> {
  const filters = { queryKey: buildQueryKey(roomId) };
  // A request that started before the join can miss a message that the socket also missed.
  await queryClient.cancelQueries(filters);
  await queryClient.refetchQueries(filters);
}

/** `updatePages` must be idempotent. It runs again after a fetch in progress, whose response may predate the event. */
function applySocketEvent(
  queryClient: QueryClient,
  roomId: string,
  updatePages: (pages: MessagePage[]) => MessagePage[],
): void {
  const queryKey = buildQueryKey(roomId);
  const query = queryClient.getQueryCache().find({ queryKey });

  function updateCache(): void {
    queryClient.setQueryData<InfiniteData<MessagePage>>(
      queryKey,
      (data = { pages: [{ messages: [], nextCursor: null }], pageParams: [undefined] }) => ({
        ...data,
        pages: updatePages(data.pages),
      }),
    );
  }

  const { status, fetchStatus } = query?.state ?? {};
  updateCache();
  if (fetchStatus === "fetching") query?.promise?.then(updateCache, updateCache);
  // Writing to the cache clears the query's error, although the messages that it failed to load are still missing.
  else if (status === "error") void refetchMessages(queryClient, roomId);
}

export function addCachedMessage(queryClient: QueryClient, message: ChatMessage): void {
  applySocketEvent(queryClient, message.roomId, (pages) => {
    if (pages.some((page) => page.messages.some(({ id }) => id === message.id))) return pages;
    return pages.map((page, index) => (index === 0 ? { ...page, messages: [message, ...page.messages] } : page));
  });
}

export function removeCachedMessage(queryClient: QueryClient, { id, roomId }: Schemas["HiddenEvent"]): void {
  applySocketEvent(queryClient, roomId, (pages) =>
    pages.map((page) => ({ ...page, messages: page.messages.filter((message) => message.id !== id) })),
  );
}
