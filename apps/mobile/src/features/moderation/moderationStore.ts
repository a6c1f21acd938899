import { z } from "zod";

import { showToast } from "../../design-system";
import { createPersistedStore } from "../../storage/persistedStore";

/** The server omits reported items too. This list only has to cover responses that are already stored. */
const MAX_REPORTED_ID_COUNT = 200;

export const useModerationStore = createPersistedStore({
  name: "moderation",
  version: 1,
  schema: z.object({
    hasAcceptedRules: z.boolean(),
    blockedCrewIds: z.array(z.string()),
    reportedIds: z.array(z.string()),
  }),
  initialState: { hasAcceptedRules: false, blockedCrewIds: [], reportedIds: [] },
});

export function markReported(targetId: string): void {
  useModerationStore.setState(({ reportedIds }) => ({
    reportedIds: [...reportedIds, targetId].slice(-MAX_REPORTED_ID_COUNT),
  }));
}

export function blockCrewId(crewId: string): void {
  useModerationStore.setState(({ blockedCrewIds }) => ({ blockedCrewIds: [...new Set([...blockedCrewIds, crewId])] }));
  showToast("Blocked. You can undo this in Settings.");
}

export function unblockCrewId(crewId: string): void {
  useModerationStore.setState(({ blockedCrewIds }) => ({
    blockedCrewIds: blockedCrewIds.filter((id) => id !== crewId),
  }));
}

/** Returns `items` without those that the user has reported or whose author the user has blocked. */
export function useVisibleItems<Item extends { id: string; crewId?: string }>(items: Item[] = []): Item[] {
  const { reportedIds, blockedCrewIds } = useModerationStore();
  return items.filter(({ id, crewId }) => !reportedIds.includes(id) && !blockedCrewIds.includes(crewId ?? ""));
}
