import { z } from "zod";

import type { Schemas } from "../../api/types";
import { createPersistedStore } from "../../storage/persistedStore";

export type ChatMessage = Schemas["ChatMessage"];

/** Messages that the server has not acknowledged. A retry reuses the ID, so it never duplicates. */
export const useOutboxStore = createPersistedStore<{ messages: ChatMessage[] }>({
  name: "outbox",
  version: 1,
  schema: z.object({
    messages: z.array(
      z.object({
        id: z.string(),
        roomId: z.string(),
        crewId: z.string(),
        text: z.string(),
        createdAt: z.iso.datetime(),
      }),
    ),
  }),
  initialState: { messages: [] },
});

export function addToOutbox(message: ChatMessage): void {
  useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function removeFromOutbox(messageIds: string[]): void {
  const { messages } = useOutboxStore.getState();
  const remaining = messages.filter(({ id }) => !messageIds.includes(id));
  if (remaining.length < messages.length) useOutboxStore.setState({ messages: remaining });
}
