import type { ApiError } from "./client";

/** What the user reads for each failure of a request. */
export const ERROR_MESSAGES: Record<ApiError["code"], string> = {
  network_error: "Nightstop couldn't be reached. Check your connection and try again.",
  service_unavailable: "Nightstop is unavailable right now. Try again in a moment.",
  internal_error: "Something went wrong. Try again in a moment.",
  invalid_request: "Some of that couldn't be accepted. Check what you entered and try again.",
  rate_limited: "That was a lot at once. Wait a minute and try again.",
  not_found: "That's no longer there. It may have been removed.",
  session_invalid: "Your session ended. Sign in again; your trips and alarms are still here.",
  account_suspended: "This account is suspended. Contact support if you think that's a mistake.",
  identity_rejected: "That sign-in wasn't accepted. Try again or use another account.",
  crew_id_conflict: "This phone is set up for another account.",
  trial_used: "You've already used your free month. Contact support to keep your subscription going.",
};
