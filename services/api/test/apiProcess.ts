import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished } from "vitest";

import { buildHttpRequest } from "./sampleRequests.ts";
import { createCrewId, databaseName, databaseUrl } from "./testApp.ts";

export const API_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const LISTENING_PATTERN = /listening at (http:\/\/127\.0\.0\.1:\d+)\D/;

/** Runs Node until the test ends. The process inherits no variables, so it can reach only what the test names. */
export function spawnNode(nodeArguments, environment) {
  const child = spawn(process.execPath, nodeArguments, { cwd: API_DIRECTORY, env: environment });
  const exitCode = once(child, "close").then(([code]) => code);
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));

  function stopProcess(signal) {
    child.kill(signal);
    return exitCode;
  }

  async function waitForUrl() {
    await expect.poll(() => output).toMatch(LISTENING_PATTERN);
    return LISTENING_PATTERN.exec(output)[1];
  }

  onTestFinished(() => stopProcess("SIGKILL"));
  return { exitCode, stopProcess, waitForUrl, getOutput: () => output };
}

/** Starts the dev entry on the test file's database. */
export async function startApiProcess(environment = {}) {
  const apiProcess = spawnNode(
    ["--import", "tsx", "dev/main.ts", "--port", "0", "--database", databaseName, "--no-seed"],
    { DATABASE_URL: databaseUrl, WRITE_LIMIT_PER_MINUTE: "100000", ...environment },
  );
  const baseUrl = await apiProcess.waitForUrl();

  async function sendRequest(request, headers) {
    const { url, ...options } = buildHttpRequest(request, headers);
    const response = await fetch(baseUrl + url, options);
    return { statusCode: response.status, body: JSON.parse((await response.text()) || "null") };
  }

  async function signIn() {
    const { body } = await sendRequest({ operation: "POST /dev/identity-tokens", body: { subject: randomUUID() } });
    const signInBody = { ...body, provider: "apple", crewId: createCrewId() };
    const { sessionToken } = (await sendRequest({ operation: "POST /sessions", body: signInBody })).body;
    return { sessionToken, headers: { authorization: `Bearer ${sessionToken}` } };
  }

  return { ...apiProcess, url: baseUrl, sendRequest, signIn };
}
