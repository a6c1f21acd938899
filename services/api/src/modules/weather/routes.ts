import type { App, Dependencies } from "../../dependencies.ts";
import { findAirport } from "../../geo/airports.ts";
import { ApiError } from "../../plugins/errors.ts";
import { sendSerializedJson } from "../../plugins/sendSerializedJson.ts";
import { airportWeatherSchema, weatherParamsSchema } from "./schemas.ts";
import { createWeatherCache } from "./weatherCache.ts";

export function registerWeatherRoutes(app: App, dependencies: Dependencies): void {
  const weatherCache = createWeatherCache(dependencies, app.log);

  app.get(
    "/weather/:airport",
    { schema: { params: weatherParamsSchema, response: { 200: airportWeatherSchema } } },
    async (request, reply) => {
      const airport = findAirport(request.params.airport);
      if (!airport) throw new ApiError("not_found", `Unknown airport "${request.params.airport}"`, "airport");

      const body = await weatherCache.getBody(airport);
      if (!body) throw new ApiError("service_unavailable", "The weather source is unavailable");

      reply.header("vary", "accept-encoding");
      if (!request.headers["accept-encoding"]?.includes("gzip")) return sendSerializedJson(reply, body.json);
      return sendSerializedJson(reply.header("content-encoding", "gzip"), body.gzip);
    },
  );
}
