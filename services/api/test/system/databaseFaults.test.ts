import { expect, it, onTestFinished } from "vitest";

import { createPool } from "../../src/db/pool.ts";
import { blockWrites } from "../blockWrites.ts";
import { connectSocket, createChatTestApp } from "../chatTestApp.ts";
import { postPick, putHotel } from "../posts.ts";
import { getClosedServerUrl } from "../startLoopbackServer.ts";
import { terminateConnections } from "../terminateConnections.ts";
import { createTestApp, databaseUrl, pool } from "../testApp.ts";

const APPLICATION_NAME = "instance-under-test";

/** Builds an instance with a pool of its own, whose connections a test can terminate. */
function createInstance(connectionString = databaseUrl) {
  const url = new URL(connectionString);
  url.searchParams.set("fallback_application_name", APPLICATION_NAME);
  const instancePool = createPool(url.href);
  onTestFinished(() => instancePool.end());
  return createChatTestApp({ pool: instancePool });
}

async function createInstanceWithoutDatabase() {
  return createInstance((await getClosedServerUrl()).replace("http://", "postgres://nightstop@"));
}

/** Posts picks from 8 clients while every connection is terminated 5 times, and returns the responses. */
async function postPicksDuringTerminations() {
  const author = await (await createInstance()).createTestAccount();
  const responses = [];
  const countCreated = () => responses.filter(({ statusCode }) => statusCode === 201).length;
  let isRunning = true;
  const clients = Array.from({ length: 8 }, async () => {
    while (isRunning) responses.push(await postPick(author));
  });

  try {
    for (let index = 0; index < 5; index++) {
      await terminateConnections(APPLICATION_NAME);
      await expect.poll(countCreated).toBeGreaterThan(countCreated() + 10);
    }
  } finally {
    isRunning = false;
    await Promise.all(clients);
  }
  return responses;
}

it("responds only 201 or 503 while connections are terminated under load", async () => {
  const responses = await postPicksDuringTerminations();

  expect(responses.map(({ statusCode }) => statusCode).filter((code) => code !== 201 && code !== 503)).toEqual([]);
});

it("keeps every acknowledged write while connections are terminated under load", async () => {
  const responses = await postPicksDuringTerminations();

  const ids = responses.filter(({ statusCode }) => statusCode === 201).map((response) => response.json().id);
  expect((await pool.query("SELECT FROM picks WHERE id = ANY ($1)", [ids])).rowCount).toBe(ids.length);
});

it("rolls back a transaction whose connection is terminated", async () => {
  const account = await (await createInstance()).createTestAccount();
  const { waitForBlockedWrite } = await blockWrites("LOCK subscription_periods IN SHARE MODE");
  const response = account.sendRequest("POST", "/subscription/trial");
  await waitForBlockedWrite();

  await terminateConnections(APPLICATION_NAME);

  expect((await response).statusCode).toBe(503);
  expect((await pool.query("SELECT trial_used FROM accounts")).rows).toEqual([{ trial_used: false }]);
});

it("acknowledges a message with an error when its connection is terminated", async () => {
  const client = await (await createInstance()).createClient();
  const { waitForBlockedWrite } = await blockWrites("LOCK messages IN SHARE MODE");
  const ack = client.sendMessage();
  await waitForBlockedWrite();

  await terminateConnections(APPLICATION_NAME);

  expect((await ack).error.code).toBe("service_unavailable");
});

it.each([
  ["a pick", postPick],
  ["hotel details", putHotel],
])("responds 401 when the account is deleted while it posts %s", async (_description, sendPost) => {
  const author = await (await createTestApp()).createTestAccount();
  const { waitForBlockedWrite, unblockWrites } = await blockWrites("DELETE FROM accounts");
  const response = sendPost(author);
  await waitForBlockedWrite();

  await unblockWrites();

  expect((await response).statusCode).toBe(401);
});

it.each([
  ["/health/live", 200],
  ["/health/ready", 503],
  ["/subscription", 503],
  ["/weather/DEN", 503],
])("while the database is down responds to %s with %i", async (url, expectedStatusCode) => {
  const { app } = await createInstanceWithoutDatabase();

  expect((await app.inject(url)).statusCode).toBe(expectedStatusCode);
});

it("while the database is down refuses a handshake as unavailable", async () => {
  const { url } = await createInstanceWithoutDatabase();

  await expect(connectSocket(url, {})).rejects.toMatchObject({ data: { code: "service_unavailable" } });
});
