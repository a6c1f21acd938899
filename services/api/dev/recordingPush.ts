import type { Push, PushMessage } from "../src/modules/delays/push.ts";

export interface RecordingPush extends Push {
  /** Oldest first. */
  sentMessages: PushMessage[];
}

export function createRecordingPush(): RecordingPush {
  const sentMessages: PushMessage[] = [];

  return {
    sentMessages,
    sendMessages(messages) {
      sentMessages.push(...messages);
      return Promise.resolve(new Map(messages.map(({ id }) => [id, "accepted"])));
    },
  };
}
