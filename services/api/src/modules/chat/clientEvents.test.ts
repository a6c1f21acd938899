import { describe, expect, it } from "vitest";

import { connectSocket, createChatTestApp } from "../../../test/chatTestApp.ts";
import { buildMessage, listMessages, ROOM_ID } from "../../../test/posts.ts";
import { MINUTE_MS, pool, START_TIME } from "../../../test/testApp.ts";

async function createSingleClient() {
  return (await createChatTestApp()).createClient();
}

describe("handshake", () => {
  it.each([{}, { sessionToken: "unknown" }, { sessionToken: 42 }])("refuses the auth %j", async (auth) => {
    const { url } = await createChatTestApp();

    await expect(connectSocket(url, auth)).rejects.toMatchObject({ data: { code: "session_invalid" } });
  });

  it("refuses a suspended account", async () => {
    const { url, createTestAccount } = await createChatTestApp();
    const { sessionToken } = await createTestAccount();
    await pool.query("UPDATE accounts SET suspended = true");

    await expect(connectSocket(url, { sessionToken })).rejects.toMatchObject({ data: { code: "account_suspended" } });
  });
});

describe("join", () => {
  it.each(["denver-den", "atlantis-atl_20270209", "denver-den_20270230", "", null, {}])(
    "refuses the room ID %j",
    async (roomId) => {
      const { socket } = await createSingleClient();

      const ack = await socket.emitWithAck("join", roomId);

      expect(ack).toMatchObject({ ok: false, error: { code: "invalid_request", field: "roomId" } });
    },
  );

  it("leaves the previous room", async () => {
    const client = await createSingleClient();
    await client.socket.emitWithAck("join", "tokyo-hnd_20270209");

    await client.sendMessage({ roomId: ROOM_ID });

    expect(await client.listReceivedTexts("tokyo-hnd_20270209")).toEqual([]);
  });
});

describe("message", () => {
  it("is stored when it is acknowledged", async () => {
    const client = await createSingleClient();
    const request = buildMessage();

    const ack = await client.sendMessage(request);

    const message = { ...request, crewId: client.crewId, createdAt: START_TIME };
    expect([ack, await listMessages(client)]).toEqual([{ ok: true, message }, [message]]);
  });

  it("normalizes the room ID and trims the text", async () => {
    const client = await createSingleClient();

    const { message } = await client.sendMessage({ roomId: ROOM_ID.toUpperCase(), text: " Hello \n" });

    expect(message).toMatchObject({ roomId: ROOM_ID, text: "Hello" });
  });

  it("acknowledges a retry with the stored message", async () => {
    const { createClient, clock } = await createChatTestApp();
    const client = await createClient();
    const firstAck = await client.sendMessage();
    clock.advanceBy(MINUTE_MS);

    expect(await client.sendMessage({ id: firstAck.message.id })).toEqual(firstAck);
  });

  it("acknowledges a retry of a hidden message without the message", async () => {
    const client = await createSingleClient();
    const { message } = await client.sendMessage();
    await pool.query("UPDATE messages SET state = 'hidden'");

    expect(await client.sendMessage({ id: message.id })).toEqual({ ok: true });
  });

  it("refuses another crew ID's message ID", async () => {
    const { createClient } = await createChatTestApp();
    const { message } = await (await createClient()).sendMessage();

    const ack = await (await createClient()).sendMessage({ id: message.id });

    expect(ack.error.code).toBe("not_found");
  });

  it.each([
    ["blank text", buildMessage({ text: " \n" }), "text"],
    ["long text", buildMessage({ text: "x".repeat(1001) }), "text"],
    ["U+0000", buildMessage({ text: "a\0b" }), "text"],
    ["an unknown field", buildMessage({ crewId: "crew_0123456789" }), "crewId"],
    ["a bare string", "Hello", "payload"],
  ])("refuses %s", async (_description, payload, field) => {
    const { socket } = await createSingleClient();

    expect((await socket.emitWithAck("message", payload)).error).toMatchObject({ code: "invalid_request", field });
  });

  it.each([
    ["sign-out", (client) => client.sendRequest("DELETE", "/sessions/current"), "session_invalid"],
    ["suspension", () => pool.query("UPDATE accounts SET suspended = true"), "account_suspended"],
  ])("is refused on an open socket after %s", async (_description, endSession, expectedCode) => {
    const client = await createSingleClient();
    await endSession(client);

    expect((await client.sendMessage()).error.code).toBe(expectedCode);
  });
});

describe("rate limit", () => {
  async function sendFlood() {
    const testApp = await createChatTestApp({ environment: { WRITE_LIMIT_PER_MINUTE: "2" } });
    const client = await testApp.createClient();
    const acks = await Promise.all([client.sendMessage(), client.sendMessage(), client.sendMessage()]);
    return { ...testApp, client, acks };
  }

  it("refuses messages beyond the limit", async () => {
    const { acks } = await sendFlood();

    expect(acks).toMatchObject([{ ok: true }, { ok: true }, { error: { code: "rate_limited" } }]);
  });

  it("applies to the account's other sockets", async () => {
    const { url, client } = await sendFlood();
    const socket = await connectSocket(url, { sessionToken: client.sessionToken });

    expect((await socket.emitWithAck("message", buildMessage())).error.code).toBe("rate_limited");
  });

  it("resets after one minute", async () => {
    const { clock, client } = await sendFlood();
    clock.advanceBy(MINUTE_MS);

    expect((await client.sendMessage()).ok).toBe(true);
  });
});
