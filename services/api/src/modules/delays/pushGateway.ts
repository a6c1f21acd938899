import { z } from "zod";

import type { Push, PushMessage, PushOutcome } from "./push.ts";

const DEFAULT_TIMEOUT_MS = 10_000;
const PLATFORM_CODES = { ios: 1, android: 2 };
const INVALID_TOKEN_PATTERN = /Unregistered|BadDeviceToken|NotRegistered|Requested entity was not found/;
/** A proxy can respond with these after it has forwarded the request. */
const AMBIGUOUS_STATUS_CODES = [502, 504];

/** Matches the errors that `fetch` throws before it has sent a request: DNS, connection and certificate failures. */
const connectErrorSchema = z.object({
  cause: z.object({ code: z.string().regex(/ENOTFOUND|EAI_AGAIN|ECONNREFUSED|UNREACH|CONNECT_TIMEOUT|CERT/) }),
});

const replySchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string().nullish() })).nullish(),
});

type OutcomeEntry = [id: string, outcome: PushOutcome];

function buildNotification(pushMessage: PushMessage, iosBundleId: string): object {
  const { id, pushToken, platform, title, message, data, expiresAt } = pushMessage;
  return {
    notif_id: id,
    tokens: [pushToken],
    platform: PLATFORM_CODES[platform],
    // On Android, `topic` would address every subscriber of that topic.
    topic: platform === "ios" ? iosBundleId : undefined,
    title,
    message,
    priority: "high",
    sound: "default",
    expiration: Math.floor(expiresAt.getTime() / 1000),
    data,
  };
}

function parseOutcomes(reply: unknown, messages: PushMessage[]): OutcomeEntry[] {
  const { counts, logs } = replySchema.parse(reply);

  return messages.map(({ id }) => {
    const failure = logs?.find((log) => log.type === "failed-push" && log.notif_id === id);
    if (failure) return [id, INVALID_TOKEN_PATTERN.test(failure.error ?? "") ? "invalid_token" : "rejected"];
    if (counts === 0) return [id, "rejected"];
    return [id, counts >= messages.length ? "accepted" : "unknown"];
  });
}

/** Sends through the gorush gateway at `baseUrl`, which must run in sync mode. */
export function createPushGateway(baseUrl: string, iosBundleId: string, timeoutMs = DEFAULT_TIMEOUT_MS): Push {
  async function postMessages(messages: PushMessage[]): Promise<OutcomeEntry[]> {
    if (messages.length === 0) return [];
    const assignToAll = (outcome: PushOutcome): OutcomeEntry[] => messages.map(({ id }) => [id, outcome]);

    try {
      const response = await fetch(`${baseUrl}/api/push`, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ notifications: messages.map((message) => buildNotification(message, iosBundleId)) }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.ok) return parseOutcomes(await response.json(), messages);
      return assignToAll(AMBIGUOUS_STATUS_CODES.includes(response.status) ? "unknown" : "rejected");
    } catch (error) {
      return assignToAll(connectErrorSchema.safeParse(error).success ? "rejected" : "unknown");
    }
  }

  return {
    // The gateway omits a disabled platform from `counts` without a log entry, so each platform has its own request.
    async sendMessages(messages) {
      const requests = Object.keys(PLATFORM_CODES).map((platform) =>
        postMessages(messages.filter((message) => message.platform === platform)),
      );
      return new Map((await Promise.all(requests)).flat());
    },
  };
}
