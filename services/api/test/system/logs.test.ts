import { expect, it } from "vitest";

import { startApiProcess } from "../apiProcess.ts";
import { connectSocket } from "../chatTestApp.ts";
import { buildMessage } from "../posts.ts";
import { SAMPLE_PICK, SAMPLE_REQUESTS } from "../sampleRequests.ts";
import { pool } from "../testApp.ts";

// PostgreSQL's errors for these constraints quote the failing row.
await pool.query("ALTER TABLE messages ADD CHECK (false); ALTER TABLE van_instructions ADD CHECK (false)");

async function captureLogs() {
  const api = await startApiProcess({ LOG_LEVEL: "debug" });
  const { sessionToken, headers } = await api.signIn();
  await (await connectSocket(api.url, { sessionToken })).emitWithAck("message", buildMessage());
  const unroutableRequests = [{ operation: "GET /cities/denver-den" }, { operation: "GET /weather/denver%E0" }];
  for (const request of [...unroutableRequests, ...SAMPLE_REQUESTS]) await api.sendRequest(request, headers);
  await api.stopProcess("SIGTERM");
  return { logs: api.getOutput(), sessionToken };
}

it("logs route patterns and server errors", async () => {
  const { logs } = await captureLogs();

  expect(logs).toContain('"route":"/rooms/:roomId/messages"');
  expect(logs.match(/"msg":"Request failed"/g)).toHaveLength(2);
});

it("logs no URL, token or body", async () => {
  const { logs, sessionToken } = await captureLogs();

  const tokens = [sessionToken, "signed-token", "push-token", "crew_"];
  const content = ["denver", "/DEN", SAMPLE_PICK.id, SAMPLE_PICK.name, "Larkspur", "Door 505", "Dinner"];
  expect([...tokens, ...content].filter((value) => logs.includes(value))).toEqual([]);
});
