// Fails if a production bundle from `expo export` contains development code or is too large.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const DATA_DIRECTORY = "apps/mobile/assets/data";
const MAX_CODE_MEGABYTES = 7;

function getMegabytes(filePath: string): number {
  return statSync(filePath).size / 1e6;
}

// Hermes stores the tiles and towns as strings, which take about as much room as their files.
const lazyDataMegabytes = [
  "towns.json",
  ...readdirSync(`${DATA_DIRECTORY}/tiles`).map((name) => `tiles/${name}`),
].reduce((total, name) => total + getMegabytes(`${DATA_DIRECTORY}/${name}`), 0);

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

  const totalMegabytes = getMegabytes(bundlePath);
  const codeMegabytes = totalMegabytes - lazyDataMegabytes;
  console.log(`${platform}: ${totalMegabytes.toFixed(1)} MB, ${codeMegabytes.toFixed(1)} MB without tiles and towns`);
  assert(
    codeMegabytes <= MAX_CODE_MEGABYTES,
    `The ${platform} bundle exceeds ${MAX_CODE_MEGABYTES} MB without its data`,
  );
}
