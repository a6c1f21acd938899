import { io, type Socket } from "socket.io-client";

import { ApiError, handleErrorResponse, REQUEST_TIMEOUT_MS, type ApiClientOptions } from "./client";
import type { Schemas } from "./types";

const MAX_RECONNECT_DELAY_MS = 10_000;
const REFUSAL_RETRY_DELAY_MS = 3_000;

type Acknowledge = (acknowledgement: Schemas["ChatAck"]) => void;

interface ServerEvents {
  message: (message: Schemas["ChatMessage"]) => void;
  hidden: (event: Schemas["HiddenEvent"]) => void;
}

interface ClientEvents {
  join: (roomId: string, acknowledge: Acknowledge) => void;
  message: (request: Schemas["ChatMessageRequest"], acknowledge: Acknowledge) => void;
  report: (request: Schemas["ChatReportRequest"], acknowledge: Acknowledge) => void;
}

export interface RoomListeners {
  /** Called after the first join and after each rejoin. Events may have been missed before it. */
  onJoin: () => void;
  onDisconnect: () => void;
  onMessage: ServerEvents["message"];
  onHidden: ServerEvents["hidden"];
}

/** The requests reject with `ApiError` on a refusal, a disconnect or a timeout. */
export interface RoomConnection {
  sendMessage(request: Schemas["ChatMessageRequest"]): Promise<void>;
  reportMessage(request: Schemas["ChatReportRequest"]): Promise<void>;
  close(): void;
}

/** Joins `roomId` and stays joined, reconnecting with backoff, until it is closed. */
export function connectToRoom(options: ApiClientOptions, roomId: string, listeners: RoomListeners): RoomConnection {
  const sessionToken = options.getSessionToken();
  const socket: Socket<ServerEvents, ClientEvents> = io(options.baseUrl, {
    auth: { sessionToken },
    transports: ["websocket"],
    forceNew: true,
    ackTimeout: REQUEST_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function waitForAcknowledgement(request: Promise<Schemas["ChatAck"]>): Promise<void> {
    const acknowledgement = await request.catch((error: Error) => {
      throw new ApiError("network_error", error.message);
    });
    if (!acknowledgement.ok) throw handleErrorResponse(acknowledgement.error, sessionToken, options);
    if (acknowledgement.message) listeners.onMessage(acknowledgement.message);
  }

  function handleDisconnect(): void {
    listeners.onDisconnect();
    // Socket.IO reconnects by itself after a network failure, but not after a refusal.
    if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  }

  socket.on("connect", () => {
    waitForAcknowledgement(socket.emitWithAck("join", roomId)).then(
      listeners.onJoin,
      () => socket.connected && socket.disconnect(),
    );
  });
  socket.on("connect_error", (error: Error & { data?: Schemas["ErrorBody"] }) => {
    if (error.data) handleErrorResponse(error.data, sessionToken, options);
    handleDisconnect();
  });
  socket.on("disconnect", handleDisconnect);
  socket.on("message", listeners.onMessage);
  socket.on("hidden", listeners.onHidden);

  return {
    sendMessage: (request) => waitForAcknowledgement(socket.emitWithAck("message", request)),
    reportMessage: (request) => waitForAcknowledgement(socket.emitWithAck("report", request)),
    close() {
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
  };
}
