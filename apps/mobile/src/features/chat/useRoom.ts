import { useInfiniteQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";

import type { RoomConnection } from "../../api/chatSocket";
import { ApiError } from "../../api/client";
import { ERROR_MESSAGES } from "../../api/errorMessages";
import { showToast } from "../../design-system";
import { useServices } from "../../platform/services";
import { toIsoString } from "../../time/instant";
import { useVisibleItems } from "../moderation/moderationStore";
import { useProfile } from "../profile/profileStore";
import { buildMessagesQuery } from "./messagesQuery";
import { addToOutbox, removeFromOutbox, useOutboxStore, type ChatMessage } from "./outboxStore";
import { useRoomConnection, type ConnectionState } from "./useRoomConnection";

export type RoomMessage = ChatMessage & { isOwn: boolean; delivery: "sent" | "sending" | "failed" };

export interface RoomState {
  connectionStatus: ConnectionState["status"];
  /** Newest first. */
  messages: RoomMessage[];
  isPending: boolean;
  isError: boolean;
  refetch: () => unknown;
  loadOlderMessages: () => void;
  sendText: (text: string) => void;
  retryMessage: (message: ChatMessage) => void;
  reportMessage: (id: string, reason: string) => Promise<void>;
}

export function useRoom(roomId: string): RoomState {
  const connectionState = useRoomConnection(roomId);
  const crewId = useProfile((profile) => profile.crewId ?? "");
  const { data, isPending, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery(
    buildMessagesQuery(useServices().api, roomId),
  );
  const [sendingIds, setSendingIds] = useState<string[]>([]);
  const sentMessages = useVisibleItems(data?.pages.flatMap((page) => page.messages));
  const unsentMessages = useOutboxStore((state) => state.messages).filter(
    (message) => message.roomId === roomId && !sentMessages.some(({ id }) => id === message.id),
  );

  // A message can be stored although its acknowledgement was lost.
  useEffect(() => removeFromOutbox(data?.pages.flatMap((page) => page.messages.map(({ id }) => id)) ?? []), [data]);

  function getConnection(): RoomConnection {
    if (connectionState.status !== "connected")
      throw new ApiError("network_error", `The connection is ${connectionState.status}`);
    return connectionState.connection;
  }

  async function deliverMessage({ id, text }: ChatMessage): Promise<void> {
    setSendingIds((ids) => [...ids, id]);
    try {
      await getConnection().sendMessage({ id, roomId, text });
      removeFromOutbox([id]);
    } catch (error) {
      if (error instanceof ApiError && error.code !== "network_error") showToast(ERROR_MESSAGES[error.code]);
    }
    setSendingIds((ids) => ids.filter((other) => other !== id));
  }

  return {
    connectionStatus: connectionState.status,
    messages: [
      ...unsentMessages.reverse().map((message): RoomMessage => ({
        ...message,
        isOwn: true,
        delivery: sendingIds.includes(message.id) ? "sending" : "failed",
      })),
      ...sentMessages.map((message): RoomMessage => ({
        ...message,
        isOwn: message.crewId === crewId,
        delivery: "sent",
      })),
    ],
    isPending,
    isError,
    refetch: () => refetch(),
    retryMessage: (message) => void deliverMessage(message),
    reportMessage: async (id, reason) => getConnection().reportMessage({ id, reason }),
    loadOlderMessages() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    sendText(text) {
      const message = { id: randomUUID(), roomId, crewId, text, createdAt: toIsoString(Date.now()) };
      addToOutbox(message);
      void deliverMessage(message);
    },
  };
}
