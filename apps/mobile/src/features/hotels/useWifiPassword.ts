import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "../../platform/services";

/** Resolves to "" if `passwordKey` is null. The password is dropped from memory when no view uses it. */
export function useWifiPassword(passwordKey: string | null): UseQueryResult<string> {
  const { secureStorage } = useServices();
  return useQuery({
    queryKey: ["device", "wifiPassword", passwordKey],
    queryFn: async () => (passwordKey && (await secureStorage.getItem(passwordKey))) ?? "",
    gcTime: 0,
  });
}
