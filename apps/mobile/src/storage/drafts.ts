import { z } from "zod";

import { createPersistedStore } from "./persistedStore";

const useDraftStore = createPersistedStore({
  name: "drafts",
  version: 1,
  schema: z.object({ textsByKey: z.record(z.string(), z.string().optional()) }),
  initialState: { textsByKey: {} },
});

/** Holds unsent text across navigation, restarts and sign-in. Setting undefined deletes the draft. */
export function useDraft(key: string): [string | undefined, (text: string | undefined) => void] {
  return [
    useDraftStore((state) => state.textsByKey[key]),
    (text) => useDraftStore.setState(({ textsByKey }) => ({ textsByKey: { ...textsByKey, [key]: text } })),
  ];
}
