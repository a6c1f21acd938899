import { io } from "socket.io-client";
import { expect, onTestFinished } from "vitest";

import { buildMessage, ROOM_ID } from "./posts.ts";
import { createTestApp } from "./testApp.ts";

/** Resolves to a connected socket, or rejects with the handshake's error. */
export function connectSocket(url, auth) {
  const socket = io(url, { transports: ["websocket"], auth, forceNew: true, reconnection: false });
  onTestFinished(() => socket.close());
  return new Promise((resolve, reject) => socket.once("connect", () => resolve(socket)).once("connect_error", reject));
}

export function waitForDisconnect(socket) {
  return new Promise((resolve) => socket.once("disconnect", resolve));
}

/** Connects `account` to a room and records the events that it receives. */
async function connectClient(url, account, roomId) {
  const socket = await connectSocket(url, { sessionToken: account.sessionToken });
  const [messages, hiddenEvents] = [[], []];
  socket.on("message", (message) => messages.push(message)).on("hidden", (event) => hiddenEvents.push(event));
  await socket.emitWithAck("join", roomId);

  const sendMessage = (overrides) => socket.emitWithAck("message", buildMessage({ roomId, ...overrides }));

  /** Returns the texts received so far. Messages arrive in commit order, so none can follow the marker. */
  async function listReceivedTexts(currentRoomId = roomId) {
    const { message: marker } = await sendMessage({ roomId: currentRoomId });
    await expect.poll(() => messages.at(-1)).toEqual(marker);
    return messages.slice(0, -1).map(({ text }) => text);
  }

  return { ...account, socket, messages, hiddenEvents, sendMessage, listReceivedTexts };
}

/** Builds an instance that listens on a loopback port. */
export async function createChatTestApp(options) {
  const testApp = await createTestApp(options);
  const url = await testApp.app.listen({ host: "127.0.0.1", port: 0 });
  const createClient = async (roomId = ROOM_ID) => connectClient(url, await testApp.createTestAccount(), roomId);
  return { ...testApp, url, createClient };
}
