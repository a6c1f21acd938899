import { execFile } from "node:child_process";
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, expect, it } from "vitest";

import packageJson from "../../package.json";
import { testIssuer } from "../../dev/testIssuer.ts";
import { API_DIRECTORY, spawnNode } from "../apiProcess.ts";
import { buildProductionEnvironment } from "../productionEnvironment.ts";
import { startLoopbackServer } from "../startLoopbackServer.ts";
import { databaseUrl } from "../testApp.ts";

const BUILD_TIMEOUT_MS = 180_000;

const releaseDirectory = await mkdtemp(path.join(tmpdir(), "nightstop-release-"));
const outputDirectory = path.join(releaseDirectory, "dist");

// Only production dependencies are linked, so an import of any other package fails.
beforeAll(async () => {
  await promisify(execFile)("npm", ["run", "build", "--", "--outDir", outputDirectory], { cwd: API_DIRECTORY });
  for (const name of ["package.json", "db", "data"]) {
    await cp(path.join(API_DIRECTORY, name), path.join(releaseDirectory, name), { recursive: true });
  }
  for (const name of Object.keys(packageJson.dependencies)) {
    const linkPath = path.join(releaseDirectory, "node_modules", name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.join(API_DIRECTORY, "node_modules", name), linkPath);
  }
}, BUILD_TIMEOUT_MS);

afterAll(() => rm(releaseDirectory, { recursive: true }));

async function startCompiledServer() {
  const serviceUrl = await startLoopbackServer((_request, response) => response.writeHead(503).end());
  const environment = { ...buildProductionEnvironment(databaseUrl, serviceUrl), PORT: "0" };
  return spawnNode([path.join(outputDirectory, "main.js")], environment).waitForUrl();
}

it("becomes ready", async () => {
  const url = await startCompiledServer();

  expect((await fetch(`${url}/health/ready`)).status).toBe(200);
});

it("has no route that issues test logins", async () => {
  const url = await startCompiledServer();

  expect((await fetch(`${url}/dev/identity-tokens`, { method: "POST" })).status).toBe(404);
});

it("does not contain the test issuer", async () => {
  const fileNames = (await readdir(outputDirectory, { recursive: true })).filter((name) => name.endsWith(".js"));

  const sources = await Promise.all(fileNames.map((name) => readFile(path.join(outputDirectory, name), "utf8")));

  expect(sources.join()).not.toContain(testIssuer.issuer);
});

it("migrates with DATABASE_URL alone", async () => {
  const { exitCode } = spawnNode([path.join(outputDirectory, "migrate.js")], { DATABASE_URL: databaseUrl });

  expect(await exitCode).toBe(0);
});

it("exits and names the missing variables", async () => {
  const { exitCode, getOutput } = spawnNode([path.join(outputDirectory, "main.js")], {});

  expect([await exitCode, getOutput()]).toEqual([1, expect.stringMatching(/DATABASE_URL.*PUSH_GATEWAY_URL/s)]);
});
