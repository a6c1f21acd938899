import type { Platform } from "./schemas.ts";

export const MAX_PUSH_BATCH_SIZE = 100;

export interface PushMessage {
  /** Unique within a batch. */
  id: string;
  pushToken: string;
  platform: Platform;
  title: string;
  message: string;
  data: { link: string };
  expiresAt: Date;
}

/** A `rejected` message was certainly not delivered. An `unknown` one may have been, so it is never sent again. */
export type PushOutcome = "accepted" | "rejected" | "invalid_token" | "unknown";

export interface Push {
  /** Sends at most `MAX_PUSH_BATCH_SIZE` messages and returns their outcomes by `id`. A failure is an outcome. */
  sendMessages(messages: PushMessage[]): Promise<Map<string, PushOutcome>>;
}
