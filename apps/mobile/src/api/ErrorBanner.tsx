import type { ReactElement } from "react";

import { Banner } from "../design-system";
import { ApiError } from "./client";

const DEFAULT_MESSAGE = "Something went wrong. Try again in a moment.";

/** What the user reads for each failure of a request. */
export const ERROR_MESSAGES: Record<ApiError["code"], string> = {
  network_error: "Nightstop couldn't be reached. Check your connection and try again.",
  service_unavailable: "Nightstop is unavailable right now. Try again in a moment.",
  internal_error: DEFAULT_MESSAGE,
  invalid_request: "Some of that couldn't be accepted. Check what you entered and try again.",
  rate_limited: "That was a lot at once. Wait a minute and try again.",
  not_found: "That's no longer there. It may have been removed.",
  session_invalid: "Your session ended. Sign in again; your trips and alarms are still here.",
  account_suspended: "This account is suspended. Contact support if you think that's a mistake.",
  identity_rejected: "That sign-in wasn't accepted. Try again or use another account.",
  crew_id_conflict: "This phone is set up for another account.",
  trial_used: "You've already used your free month. Contact support to keep your subscription going.",
};

/** Shows what failed (`title`) and what to do next. Renders nothing while `error` is null. */
export function ErrorBanner({ title, error }: { title: string; error: Error | null }): ReactElement | null {
  if (!error) return null;
  const message = error instanceof ApiError ? ERROR_MESSAGES[error.code] : undefined;
  return <Banner tone="error" title={title} message={message ?? DEFAULT_MESSAGE} />;
}
