import fc from "fast-check";
import { expect, it } from "vitest";

import { chatAckSchema } from "../../src/modules/chat/schemas.ts";
import { connectSocket, createChatTestApp } from "../chatTestApp.ts";
import { buildMessage, postPick, ROOM_ID } from "../posts.ts";
import { buildHttpRequest, SAMPLE_PICK, SAMPLE_REQUESTS } from "../sampleRequests.ts";
import { createTestApp } from "../testApp.ts";

const PROPERTY_OPTIONS = { seed: 20270209, numRuns: 200 };
const SAMPLE_MESSAGE = buildMessage();

/** Values that a schema can accept and PostgreSQL can refuse. */
const BOUNDARY_VALUES = [
  "a\0b",
  "a\ud800",
  "\ufdfa".repeat(80),
  "x".repeat(5_000),
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59.9999999Z",
  `2027-02-09T13:00:00.${"1".repeat(200)}Z`,
  `0000-01-01T00:00:00Z_${SAMPLE_PICK.id}`,
  Number.MIN_VALUE,
  Number.MAX_VALUE,
];

const arbitraryValue = fc.oneof(fc.constantFrom(...BOUNDARY_VALUES), fc.string({ unit: "binary" }), fc.jsonValue());

/** Generates copies of `value` in which one part, at any depth, is arbitrary. */
function generateMutations(value) {
  if (typeof value !== "object") return arbitraryValue;
  const fieldMutations = Object.keys(value).map((key) =>
    generateMutations(value[key]).map((field) => Object.assign(structuredClone(value), { [key]: field })),
  );
  return fc.oneof(arbitraryValue, ...fieldMutations);
}

function generateRequests(request) {
  const declaredParts = ["params", "query", "body"].filter((part) => part in request);
  const parts = declaredParts.length > 0 ? declaredParts : ["query", "body"];
  return fc.oneof(
    ...parts.map((part) => generateMutations(request[part]).map((value) => ({ ...request, [part]: value }))),
  );
}

it.each(SAMPLE_REQUESTS)("$operation never responds with a server error", async (sampleRequest) => {
  const { app, createTestAccounts } = await createTestApp();
  const [author, reporter] = await createTestAccounts(2);
  await postPick(author, SAMPLE_PICK);
  const { headers } = sampleRequest.operation === "POST /reports" ? reporter : author;

  const property = fc.asyncProperty(generateRequests(sampleRequest), async (request) => {
    expect((await app.inject(buildHttpRequest(request, headers))).statusCode).toBeLessThan(500);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  ["join", ROOM_ID],
  ["message", buildMessage()],
  ["report", { id: SAMPLE_MESSAGE.id, reason: "Spam" }],
])("the %s event is never acknowledged with a server error", async (eventName, samplePayload) => {
  const { createClient } = await createChatTestApp();
  await (await createClient()).sendMessage(SAMPLE_MESSAGE);
  const { socket } = await createClient();

  const property = fc.asyncProperty(generateMutations(samplePayload), async (payload) => {
    const { error } = chatAckSchema.parse(await socket.emitWithAck(eventName, payload));
    expect([undefined, "invalid_request", "not_found"]).toContain(error?.code);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it("a socket keeps working after arbitrary events with no acknowledgement callback", async () => {
  const client = await (await createChatTestApp()).createClient();
  const eventName = fc.constantFrom("join", "message", "report", "hidden", "error", "constructor");
  const eventArguments = fc.array(fc.oneof(arbitraryValue, fc.uint8Array()), { maxLength: 3 });

  for (const [name, values] of fc.sample(fc.tuple(eventName, eventArguments), PROPERTY_OPTIONS)) {
    client.socket.emit(name, ...values);
  }

  expect((await client.sendMessage()).ok).toBe(true);
});

it("a handshake with an arbitrary session token is refused as invalid", async () => {
  const { url } = await createChatTestApp();

  const property = fc.asyncProperty(arbitraryValue, async (sessionToken) => {
    await expect(connectSocket(url, { sessionToken })).rejects.toMatchObject({ data: { code: "session_invalid" } });
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
