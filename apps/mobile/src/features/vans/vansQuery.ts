import type { UseQueryOptions } from "@tanstack/react-query";

import { getResponseBody, type ApiClient } from "../../api/client";
import type { Schemas } from "../../api/types";

export function buildVansQuery(api: ApiClient, cityId: string): UseQueryOptions<Schemas["VanInstruction"][]> {
  return {
    queryKey: ["api", "city", cityId, "vans"],
    queryFn: async () => (await getResponseBody(api.GET("/vans", { params: { query: { city: cityId } } }))).vans,
  };
}
