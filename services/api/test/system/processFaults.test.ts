import { once } from "node:events";
import { connect } from "node:net";
import { describe, expect, it } from "vitest";

import { startApiProcess } from "../apiProcess.ts";
import { blockWrites } from "../blockWrites.ts";
import { connectSocket, waitForDisconnect } from "../chatTestApp.ts";
import { buildMessage, buildPick } from "../posts.ts";
import { pool } from "../testApp.ts";

async function listMessageIds() {
  return (await pool.query("SELECT id FROM messages")).rows.map(({ id }) => id);
}

it.each(["/socket.io/", "/chat"])("survives a WebSocket upgrade at %s whose connection is reset", async (path) => {
  const api = await startApiProcess();
  const connection = connect(new URL(api.url).port, "127.0.0.1").on("error", () => undefined);
  await once(connection, "connect");
  connection.write(`GET ${path} HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n`);
  await api.sendRequest({ operation: "GET /health/ready" });

  connection.resetAndDestroy();
  await api.sendRequest({ operation: "GET /health/ready" });

  expect(await api.stopProcess("SIGTERM")).toBe(0);
});

describe("SIGKILL", () => {
  /** Sends 100 messages and kills the process at the 20th acknowledgement. */
  async function killDuringWrites() {
    const api = await startApiProcess();
    const { sessionToken } = await api.signIn();
    const socket = await connectSocket(api.url, { sessionToken });
    const messages = Array.from({ length: 100 }, () => buildMessage());
    const acks = messages.map((message) => socket.emitWithAck("message", message).catch(() => undefined));
    await acks[19];
    await api.stopProcess("SIGKILL");
    return { sessionToken, messages, acks: (await Promise.all(acks)).filter(Boolean) };
  }

  it("loses no acknowledged message", async () => {
    const { acks } = await killDuringWrites();

    expect(acks.length).toBeGreaterThanOrEqual(20);
    expect(await listMessageIds()).toEqual(expect.arrayContaining(acks.map(({ message }) => message.id)));
  });

  it("duplicates no message that is retried after a restart", async () => {
    const { sessionToken, messages } = await killDuringWrites();
    const socket = await connectSocket((await startApiProcess()).url, { sessionToken });

    await Promise.all(messages.map((message) => socket.emitWithAck("message", message)));

    expect(await listMessageIds()).toHaveLength(messages.length);
  });

  it("does not use up a trial whose period was not stored", async () => {
    const api = await startApiProcess();
    const { headers } = await api.signIn();
    const { waitForBlockedWrite, unblockWrites } = await blockWrites("LOCK subscription_periods IN SHARE MODE");
    const response = api.sendRequest({ operation: "POST /subscription/trial" }, headers).catch(() => undefined);
    await waitForBlockedWrite();

    await Promise.all([api.stopProcess("SIGKILL"), response]);
    await unblockWrites();

    expect((await pool.query("SELECT trial_used FROM accounts FOR UPDATE")).rows).toEqual([{ trial_used: false }]);
  });
});

describe("SIGTERM", () => {
  it("finishes the request in progress before a clean exit", async () => {
    const api = await startApiProcess();
    const { sessionToken, headers } = await api.signIn();
    const shutdownStart = waitForDisconnect(await connectSocket(api.url, { sessionToken }));
    const { waitForBlockedWrite, unblockWrites } = await blockWrites("LOCK picks IN SHARE MODE");
    const response = api.sendRequest({ operation: "POST /picks", body: buildPick() }, headers);
    await waitForBlockedWrite();

    const exitCode = api.stopProcess("SIGTERM");
    await shutdownStart;
    await unblockWrites();

    expect([(await response).statusCode, await exitCode]).toEqual([201, 0]);
  });

  it("exits cleanly when a chat client has stopped responding", async () => {
    const api = await startApiProcess();
    const socket = await connectSocket(api.url, await api.signIn());
    socket.io.engine.transport.ws.pause();

    expect(await api.stopProcess("SIGTERM")).toBe(0);
  });
});
