import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { z } from "zod";

import type { PickFormParams } from "../../navigation/routeParams";
import { createPersistedStore } from "../../storage/persistedStore";
import { PICK_CATEGORIES } from "./categories";
import { useCityPicks } from "./picksQuery";

const pickDraftSchema = z.object({
  /** Sent with every attempt, so that a retry never makes a second pick. */
  id: z.string(),
  category: z.enum(PICK_CATEGORIES),
  name: z.string(),
  note: z.string(),
  location: z.object({ area: z.string(), lat: z.number(), lon: z.number() }).nullable(),
});

export type PickDraft = z.infer<typeof pickDraftSchema>;

const usePickDraftStore = createPersistedStore({
  name: "pickDrafts",
  version: 1,
  schema: z.object({ draftsByKey: z.record(z.string(), pickDraftSchema.optional()) }),
  initialState: { draftsByKey: {} },
});

function createDraft({ category, pick }: PickFormParams): PickDraft {
  if (!pick) return { id: randomUUID(), category, name: "", note: "", location: null };
  const { id, name, note, area, lat, lon } = pick;
  return { id, category, name, note, location: { area, lat, lon } };
}

/** Holds one unsent pick per city, and one unsent edit per pick, across navigation, restarts and sign-in. */
export function usePickDraft(params: PickFormParams): {
  draft: PickDraft;
  isStored: boolean;
  updateDraft: (changes: Partial<PickDraft>) => void;
  deleteDraft: () => void;
} {
  const key = params.pick?.id ?? params.cityId;
  const [initialDraft] = useState(() => createDraft(params));
  const storedDraft = usePickDraftStore((state) => state.draftsByKey[key]);
  const { picks } = useCityPicks(params.cityId);
  // A post can succeed without its response arriving. Reusing that draft's ID would overwrite the posted pick.
  const isPosted = storedDraft?.id !== initialDraft.id && picks.some(({ id }) => id === storedDraft?.id);
  const draft = storedDraft && !isPosted ? storedDraft : initialDraft;

  return {
    draft,
    isStored: draft === storedDraft,
    updateDraft: (changes) =>
      usePickDraftStore.setState(({ draftsByKey }) => ({
        draftsByKey: { ...draftsByKey, [key]: { ...draft, ...changes } },
      })),
    deleteDraft: () =>
      usePickDraftStore.setState(({ draftsByKey }) => ({ draftsByKey: { ...draftsByKey, [key]: undefined } })),
  };
}
