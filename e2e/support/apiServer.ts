import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import { buildDatabaseUrl, dropDatabase } from "../../services/api/dev/databases";
import { createPool } from "../../services/api/src/db/pool";

const API_DIRECTORY = path.join(__dirname, "../../services/api");

async function spawnServer(options, environment) {
  const child = spawn(process.execPath, ["--import", "tsx", "dev/main.ts", ...options], {
    cwd: API_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });

  for await (const line of createInterface(child.stdout)) {
    const url = /listening at (?<url>\S+)$/.exec(line)?.groups.url;
    if (url) return { child, url };
  }
  throw new Error("The API exited before it started listening");
}

/** Starts the server's dev entry on a free port, with a database of its own. */
export async function startApiServer(environment) {
  const databaseName = `nightstop_e2e_${randomUUID()}`;
  const pool = createPool(buildDatabaseUrl(databaseName));
  let server;

  async function startProcess() {
    const port = server ? new URL(server.url).port : "0";
    server = await spawnServer(["--database", databaseName, "--port", port], environment);
    server.child.stdout.resume();
  }

  async function killProcess() {
    if (server.child.kill("SIGKILL")) await once(server.child, "exit");
  }

  await startProcess();
  return {
    url: server.url,
    pool,
    startProcess,
    killProcess,
    async setDelayFeed(delayPrograms) {
      const response = await fetch(`${server.url}/dev/delay-feed`, {
        method: "PUT",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ delayPrograms }),
      });
      if (!response.ok) throw new Error(`PUT /dev/delay-feed responded with status ${response.status}`);
    },
    async dispose() {
      await killProcess();
      await pool.end();
      await dropDatabase(databaseName);
    },
  };
}
