import { onlineManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import type { RoomConnection } from "../../api/chatSocket";
import { useServices } from "../../platform/services";
import { addCachedMessage, refetchMessages, removeCachedMessage } from "./messagesQuery";

export type ConnectionState =
  { status: "connecting" } | { status: "reconnecting" } | { status: "connected"; connection: RoomConnection };

/** Stays in the room while mounted and online, and applies its events to the stored messages. */
export function useRoomConnection(roomId: string): ConnectionState {
  const { connectToRoom, queryClient } = useServices();
  const [state, setState] = useState<ConnectionState>({
    status: onlineManager.isOnline() ? "connecting" : "reconnecting",
  });

  useEffect(() => {
    function openConnection(): RoomConnection {
      const connection = connectToRoom(roomId, {
        onJoin() {
          setState({ status: "connected", connection });
          void refetchMessages(queryClient, roomId);
        },
        onDisconnect: () => setState({ status: "reconnecting" }),
        onMessage: (message) => addCachedMessage(queryClient, message),
        onHidden: (event) => removeCachedMessage(queryClient, event),
      });
      return connection;
    }

    // The system reports a lost or restored network sooner than the socket's heartbeat and backoff find it.
    let currentConnection = onlineManager.isOnline() ? openConnection() : undefined;
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      currentConnection?.close();
      currentConnection = isOnline ? openConnection() : undefined;
      setState({ status: "reconnecting" });
    });

    return () => {
      unsubscribe();
      currentConnection?.close();
    };
  }, [connectToRoom, queryClient, roomId]);

  return state;
}
