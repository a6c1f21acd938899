// Writes openapi.json from the route schemas. With --check, fails if the committed file differs.
import { readFileSync, writeFileSync } from "node:fs";
import { Pool } from "pg";

import { createDevDependencies } from "../dev/createDevDependencies.ts";
import { buildApp } from "../src/app.ts";
import { systemClock } from "../src/clock.ts";

const outputUrl = new URL("../openapi.json", import.meta.url);

const app = await buildApp(createDevDependencies(new Pool(), systemClock));
await app.ready();
const document = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await app.close();

if (!process.argv.includes("--check")) {
  writeFileSync(outputUrl, document);
} else if (readFileSync(outputUrl, "utf8") !== document) {
  console.error("openapi.json differs from the route schemas. Run `npm run generate:api` in the repository root.");
  process.exitCode = 1;
}
