import { json } from "node:stream/consumers";
import { expect, it } from "vitest";

import { getClosedServerUrl, startLoopbackServer } from "../../../test/startLoopbackServer.ts";
import { createPushGateway } from "./pushGateway.ts";

const BUNDLE_ID = "com.example.nightstop";

function buildMessage(overrides = {}) {
  return {
    id: "1",
    pushToken: "token-1",
    platform: "ios",
    title: "Ground stop at ORD",
    message: "Flights are held.",
    data: { link: "briefing" },
    expiresAt: new Date(1_800_000_000_000),
    ...overrides,
  };
}

async function sendThroughGateway(sendReply, messages = [buildMessage()]) {
  const notifications = [];
  const url = await startLoopbackServer(async (request, response) => {
    const body = await json(request);
    notifications.push(...body.notifications);
    sendReply(response, body.notifications);
  });
  const outcomes = await createPushGateway(url, BUNDLE_ID).sendMessages(messages);
  return { notifications, outcomes: Object.fromEntries(outcomes) };
}

function createJsonReply(counts, logs = []) {
  return (response) => response.end(JSON.stringify({ success: "ok", counts, logs }));
}

it("sends an iOS notification with the bundle ID as its topic", async () => {
  const { notifications } = await sendThroughGateway(createJsonReply(1));

  expect(notifications).toEqual([
    {
      notif_id: "1",
      tokens: ["token-1"],
      platform: 1,
      topic: BUNDLE_ID,
      title: "Ground stop at ORD",
      message: "Flights are held.",
      priority: "high",
      sound: "default",
      expiration: 1_800_000_000,
      data: { link: "briefing" },
    },
  ]);
});

it("sends an Android notification without a topic", async () => {
  const { notifications } = await sendThroughGateway(createJsonReply(1), [buildMessage({ platform: "android" })]);

  expect([notifications[0].platform, notifications[0].topic]).toEqual([2, undefined]);
});

it.each([
  ["Unregistered", "invalid_token"],
  ["BadDeviceToken", "invalid_token"],
  ["NotRegistered", "invalid_token"],
  ["Requested entity was not found.", "invalid_token"],
  ["TooManyRequests", "rejected"],
])("maps the logged error %s to %s for that message alone", async (error, expectedOutcome) => {
  const sendReply = createJsonReply(2, [{ notif_id: "2", type: "failed-push", error }]);

  const { outcomes } = await sendThroughGateway(sendReply, [buildMessage(), buildMessage({ id: "2" })]);

  expect(outcomes).toEqual({ 1: "accepted", 2: expectedOutcome });
});

it("rejects only the messages of a platform that the gateway has disabled", async () => {
  const sendReply = (response, [{ platform }]) => createJsonReply(platform === 1 ? 1 : 0)(response);
  const messages = [buildMessage(), buildMessage({ id: "2", platform: "android" })];

  expect((await sendThroughGateway(sendReply, messages)).outcomes).toEqual({ 1: "accepted", 2: "rejected" });
});

it.each([
  ["status 400", "rejected", (response) => response.writeHead(400).end()],
  ["status 503", "rejected", (response) => response.writeHead(503).end()],
  ["status 504", "unknown", (response) => response.writeHead(504).end()],
  ["a reply that is not JSON", "unknown", (response) => response.end("<html></html>")],
  ["a connection closed after the request", "unknown", (response) => response.destroy()],
])("maps %s to %s", async (_description, expectedOutcome, sendReply) => {
  expect((await sendThroughGateway(sendReply)).outcomes).toEqual({ 1: expectedOutcome });
});

it("maps a timeout to unknown", async () => {
  const gateway = createPushGateway(await startLoopbackServer(() => undefined), BUNDLE_ID, 50);

  expect((await gateway.sendMessages([buildMessage()])).get("1")).toBe("unknown");
});

it("maps a refused connection to rejected", async () => {
  const gateway = createPushGateway(await getClosedServerUrl(), BUNDLE_ID);

  expect((await gateway.sendMessages([buildMessage()])).get("1")).toBe("rejected");
});
