import type { NotificationRequest } from "../interfaces";

const MIN_TRIGGER_DELAY_MS = 2_000;

/** Returns the request stored as JSON under `key` in a notification's `data`, as a list of one or none. */
export function readStoredRequest<Request extends NotificationRequest>(
  data: Record<string, unknown> | undefined,
  key: "reminder" | "alarm",
): Request[] {
  const json = data?.[key];
  return typeof json === "string" ? [JSON.parse(json) as Request] : [];
}

/** Both libraries reject a past time, and `fireAt` can pass between planning and scheduling. */
export function getTriggerTimeMs({ fireAt }: NotificationRequest): number {
  return Math.max(Date.parse(fireAt), Date.now() + MIN_TRIGGER_DELAY_MS);
}
