import { useMutation } from "@tanstack/react-query";

import { showToast } from "../design-system";
import { useServices } from "../platform/services";
import type { ApiClient } from "./client";

interface CityMutationOptions<Result> {
  cityId: string;
  sendRequest: (api: ApiClient) => Promise<Result>;
  confirmation: string;
  /** Called after every successful write, for example to delete its draft. */
  updateStores?: () => void;
  /** Not called if the user has left the form in the meantime. */
  onSuccess: (result: Result) => void;
}

/** Writes shared content, then reloads the city's lists so that they show the change. */
export function useCityMutation<Result>({
  cityId,
  sendRequest,
  confirmation,
  updateStores,
  onSuccess,
}: CityMutationOptions<Result>): { mutate: () => void; error: Error | null; isPending: boolean } {
  const { api, queryClient } = useServices();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => sendRequest(api),
    async onSuccess() {
      void queryClient.invalidateQueries({ queryKey: ["api", "rewards"] });
      await queryClient.invalidateQueries({ queryKey: ["api", "city", cityId], refetchType: "all" });
      updateStores?.();
      showToast(confirmation);
    },
  });

  return { mutate: () => mutate(undefined, { onSuccess: (result) => onSuccess(result) }), error, isPending };
}
