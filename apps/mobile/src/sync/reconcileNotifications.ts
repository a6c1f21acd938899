import type { DateTime } from "luxon";
import { shallow } from "zustand/shallow";

import type { NotificationRequest, Scheduler } from "../platform/interfaces";
import { isBefore } from "../time/instant";

/**
 * Makes `scheduler` hold the `planned` requests, changing only what differs. A planned request that is already due
 * is ringing, and is neither cancelled nor sent again. If one change fails, the others are still made.
 */
export async function reconcileNotifications<Request extends NotificationRequest>(
  scheduler: Scheduler<Request>,
  planned: Request[],
  now: DateTime<true>,
): Promise<void> {
  const pendingById = new Map((await scheduler.listPending()).map((request) => [request.id, request]));
  const plannedIds = new Set(planned.map(({ id }) => id));
  const obsoleteIds = [...pendingById.keys()].filter((id) => !plannedIds.has(id));
  const changedRequests = planned.filter(
    (request) => isBefore(now, request.fireAt) && !shallow(request, pendingById.get(request.id)),
  );

  async function replaceRequest(request: Request): Promise<void> {
    if (pendingById.has(request.id)) await scheduler.cancel(request.id);
    await scheduler.schedule(request);
  }

  const cancelResults = await Promise.allSettled(obsoleteIds.map((id) => scheduler.cancel(id)));
  const replaceResults = await Promise.allSettled(changedRequests.map(replaceRequest));
  const failure = [...cancelResults, ...replaceResults].find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
}
