import type { ReactElement } from "react";

import { Banner } from "../design-system";
import { ApiError } from "./client";
import { ERROR_MESSAGES } from "./errorMessages";

/** Shows what failed (`title`) and what to do next. Renders nothing while `error` is null. */
export function ErrorBanner({ title, error }: { title: string; error: Error | null }): ReactElement | null {
  if (!error) return null;
  const message = error instanceof ApiError ? ERROR_MESSAGES[error.code] : undefined;
  return <Banner tone="error" title={title} message={message ?? ERROR_MESSAGES.internal_error} />;
}
