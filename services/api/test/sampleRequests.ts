import { buildWatch } from "./delayTestApp.ts";
import { buildHotel, buildPick, buildVan, ROOM_ID } from "./posts.ts";

export const SAMPLE_PICK = buildPick();
const { id, city, ...pickChanges } = SAMPLE_PICK;

/** A well-formed request for each operation in the OpenAPI document. */
export const SAMPLE_REQUESTS = [
  { operation: "GET /health/live", isPublic: true },
  { operation: "GET /health/ready", isPublic: true },
  {
    operation: "POST /sessions",
    isPublic: true,
    body: { provider: "apple", identityToken: "signed-token", crewId: "crew_0123456789" },
  },
  { operation: "GET /subscription" },
  { operation: "POST /subscription/trial" },
  { operation: "GET /weather/{airport}", params: { airport: "DEN" } },
  { operation: "GET /delays" },
  { operation: "PUT /delaywatch", body: { pushToken: "push-token", platform: "ios", watches: [buildWatch()] } },
  { operation: "DELETE /delaywatch", body: { pushToken: "push-token" } },
  { operation: "GET /picks", query: { city, category: "eat", cursor: `2027-03-01T00:00:00.000Z_${id}` } },
  { operation: "POST /picks", body: SAMPLE_PICK },
  { operation: "POST /reports", body: { targetType: "pick", targetId: id, reason: "Spam" } },
  { operation: "PATCH /picks/{id}", params: { id }, body: pickChanges },
  { operation: "DELETE /picks/{id}", params: { id } },
  { operation: "GET /hotels", query: { city } },
  { operation: "PUT /hotels", body: buildHotel() },
  { operation: "GET /vans", query: { city } },
  { operation: "PUT /vans", body: buildVan() },
  { operation: "GET /rewards" },
  { operation: "GET /rooms/{roomId}/messages", params: { roomId: ROOM_ID } },
  { operation: "DELETE /sessions/current" },
  { operation: "DELETE /account" },
];

function formatUrlValue(value) {
  return (typeof value === "string" ? value : JSON.stringify(value ?? null)).toWellFormed();
}

/** Converts an entry of `SAMPLE_REQUESTS` to options for `fetch` or `app.inject`. */
export function buildHttpRequest({ operation, params, query, body }, headers = {}) {
  const [method, pattern] = operation.split(" ");
  const path = pattern.replace(/\{(\w+)\}/, (_match, name) => encodeURIComponent(formatUrlValue(params?.[name])));
  const queryEntries = Object.entries(query ?? {}).map(([name, value]) => [name, formatUrlValue(value)]);
  const url = `${path}?${new URLSearchParams(queryEntries)}`;

  if (body === undefined) return { method, url, headers };
  return { method, url, headers: { ...headers, "content-type": "application/json" }, body: JSON.stringify(body) };
}
