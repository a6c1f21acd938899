// Fails if a production bundle from `expo export` contains development code.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

for (const platform of ["ios", "android"]) {
  const directory = `apps/mobile/dist/_expo/static/js/${platform}`;
  const bundleName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  assert(bundleName, `${directory} has no Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] };
  const appSources = sources.filter((source) => !source.includes("node_modules"));
  assert(
    appSources.some((source) => source.endsWith("src/App.tsx")),
    `The ${platform} source map does not list the app`,
  );
  assert.deepEqual(
    appSources.filter((source) => /(^|\/)(dev|test|bench)\/|\.test\./.test(source)),
    [],
    `The ${platform} bundle contains development code`,
  );

  console.log(
    `${platform}: ${appSources.length} app modules, none from dev/, ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB`,
  );
}
