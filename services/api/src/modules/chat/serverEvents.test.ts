import { describe, expect, it } from "vitest";

import { createChatTestApp, waitForDisconnect } from "../../../test/chatTestApp.ts";
import { buildMessage, ROOM_ID } from "../../../test/posts.ts";
import { terminateConnections } from "../../../test/terminateConnections.ts";
import { pool } from "../../../test/testApp.ts";
import { LISTENER_APPLICATION_NAME } from "../../db/listener.ts";

/** Connects a sender and a receiver to different instances. */
async function createTwoInstances(receiverRoomId = ROOM_ID) {
  const [first, second] = [await createChatTestApp(), await createChatTestApp()];
  return { ...first, sender: await first.createClient(), receiver: await second.createClient(receiverRoomId) };
}

describe("message", () => {
  it("reaches the room on both instances", async () => {
    const { sender, receiver } = await createTwoInstances();

    const { message } = await sender.sendMessage();

    await expect.poll(() => [sender.messages, receiver.messages]).toEqual([[message], [message]]);
  });

  it("does not reach another room", async () => {
    const { sender, receiver } = await createTwoInstances("denver-den_20270210");

    await sender.sendMessage();

    expect(await receiver.listReceivedTexts()).toEqual([]);
  });

  it("is not repeated for a retry", async () => {
    const { sender, receiver } = await createTwoInstances();
    const request = buildMessage();
    await sender.sendMessage(request);

    await sender.sendMessage(request);

    expect(await receiver.listReceivedTexts()).toEqual([request.text]);
  });

  it("keeps the order in which one socket sent", async () => {
    const { sender, receiver } = await createTwoInstances();
    const texts = Array.from({ length: 20 }, (_, index) => `Message ${index}`);

    await Promise.all(texts.map((text) => sender.sendMessage({ text })));

    expect(await receiver.listReceivedTexts()).toEqual(texts);
  });

  it("carries the text with the longest JSON encoding", async () => {
    const { sender, receiver } = await createTwoInstances();
    const text = "x".padEnd(1000, "\u0001");

    await sender.sendMessage({ text });

    expect(await receiver.listReceivedTexts()).toEqual([text]);
  });
});

describe("hidden", () => {
  it("follows the third report", async () => {
    const { sender, receiver, createClient } = await createTwoInstances();
    const { id } = (await sender.sendMessage()).message;
    const reporters = await Promise.all([createClient(), createClient(), createClient()]);

    await Promise.all(reporters.map(({ socket }) => socket.emitWithAck("report", { id, reason: "Spam" })));

    await expect.poll(() => receiver.hiddenEvents).toEqual([{ id, roomId: ROOM_ID }]);
  });

  it.each([
    ["a moderator's UPDATE", () => pool.query("UPDATE messages SET state = 'hidden'")],
    ["the deletion of the author's account", (sender) => sender.sendRequest("DELETE", "/account")],
  ])("follows %s", async (_description, removeMessage) => {
    const { sender, receiver } = await createTwoInstances();
    const { id } = (await sender.sendMessage()).message;

    await removeMessage(sender);

    await expect.poll(() => receiver.hiddenEvents).toEqual([{ id, roomId: ROOM_ID }]);
  });
});

describe("after the database listener loses its connection", () => {
  async function interruptListener() {
    const { createClient } = await createChatTestApp();
    const disconnect = waitForDisconnect((await createClient()).socket);
    await terminateConnections(LISTENER_APPLICATION_NAME);
    return { createClient, disconnectReason: await disconnect };
  }

  it("sockets are closed in the way that makes a client reconnect", async () => {
    expect((await interruptListener()).disconnectReason).toBe("transport close");
  });

  it("messages are delivered again", async () => {
    const client = await (await interruptListener()).createClient();

    const { message } = await client.sendMessage();

    await expect.poll(() => client.messages).toEqual([message]);
  });
});
