import { expect, it } from "vitest";

import { buildProductionEnvironment } from "../test/productionEnvironment.ts";
import { parseConfig, productionConfigSchema } from "./config.ts";

const ENVIRONMENT = buildProductionEnvironment("postgres://database.invalid", "https://service.invalid/");

it.each(Object.keys(ENVIRONMENT))("has no default for %s", (name) => {
  expect(() => parseConfig(productionConfigSchema, { ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it.each([
  ["ACCOUNT_HASH_KEY", "short"],
  ["PORT", "70000"],
  ["PUSH_GATEWAY_URL", "gateway:8088"],
  ["WRITE_LIMIT_PER_MINUTE", "0"],
  ["LOG_LEVEL", "verbose"],
])("refuses %s=%s", (name, value) => {
  expect(() => parseConfig(productionConfigSchema, { ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it("removes the trailing slash from base URLs alone", () => {
  expect(parseConfig(productionConfigSchema, ENVIRONMENT)).toMatchObject({
    PUSH_GATEWAY_URL: "https://service.invalid",
    DELAY_FEED_URL: "https://service.invalid/",
  });
});
