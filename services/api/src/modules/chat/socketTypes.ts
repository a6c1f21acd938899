import type { Server, Socket } from "socket.io";

import type { ChatMessage, HiddenEvent } from "./schemas.ts";

/** Arguments come from the client, so their types are unknown until validated. */
type ClientEvents = Record<string, (...eventArguments: unknown[]) => void>;

interface ServerEvents {
  message: (message: ChatMessage) => void;
  hidden: (event: HiddenEvent) => void;
}

interface SocketData {
  sessionToken: string;
  accountId: string;
  roomId?: string;
}

export type ChatServer = Server<ClientEvents, ServerEvents, Record<string, never>, SocketData>;
export type ChatSocket = Socket<ClientEvents, ServerEvents, Record<string, never>, SocketData>;
