import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    globalSetup: "test/createTemplateDatabase.ts",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    // Each worker has its own pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
  },
});
