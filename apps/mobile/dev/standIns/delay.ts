const SLOW_RESPONSE_MS = 8_000;

export function waitForSlowResponse(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
}
