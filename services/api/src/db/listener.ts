import type { FastifyBaseLogger } from "fastify";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { Client, escapeIdentifier, type ClientConfig, type Notification } from "pg";

export const LISTENER_APPLICATION_NAME = "nightstop-listener";
const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 15_000;

interface ListenerHandlers {
  /** Handlers of JSON payloads, by channel name. */
  channels: Record<string, (payload: unknown) => void>;
  /** Called when listening resumes. Notifications sent during the outage are lost. */
  onReconnect: () => void;
}

interface Listener {
  /** Resolves when the listener first receives notifications. */
  firstConnection: Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

/** Receives `NOTIFY` events on a dedicated connection, and reconnects until stopped. */
export function createListener(
  clientConfig: ClientConfig,
  log: FastifyBaseLogger,
  { channels, onReconnect }: ListenerHandlers,
): Listener {
  const controller = new AbortController();
  const { signal } = controller;
  let reconnectLoop: Promise<void> | undefined;
  let onConnect: () => void;
  const firstConnection = new Promise<void>((resolve) => (onConnect = resolve));

  function handleNotification({ channel, payload = "" }: Notification): void {
    try {
      channels[channel]?.(JSON.parse(payload));
    } catch (error) {
      log.error({ err: error, channel }, "Notification handler failed");
    }
  }

  async function listenUntilDisconnected(): Promise<void> {
    const client = new Client({ ...clientConfig, application_name: LISTENER_APPLICATION_NAME });
    client.on("error", () => undefined).on("notification", handleNotification);
    // An idle connection never learns that its peer is gone.
    const heartbeat = setInterval(() => void client.query("SELECT").catch(() => client.end()), HEARTBEAT_INTERVAL_MS);

    try {
      await client.connect();
      for (const channel of Object.keys(channels)) await client.query(`LISTEN ${escapeIdentifier(channel)}`);
      onConnect();
      onConnect = onReconnect;
      await once(client, "end", { signal });
    } finally {
      clearInterval(heartbeat);
      await client.end();
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilDisconnected().catch((error: unknown) => {
        if (!signal.aborted) log.warn({ err: error }, "Database listener disconnected");
      });
      await setTimeout(RECONNECT_DELAY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  return {
    firstConnection,
    start() {
      reconnectLoop = listenUntilStopped();
    },
    async stop() {
      controller.abort();
      await reconnectLoop;
    },
  };
}
