import { databaseConfigSchema, parseConfig } from "./config.ts";
import { runMigrations } from "./db/runMigrations.ts";

const appliedCount = await runMigrations(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
console.log(`Applied ${appliedCount} migrations.`);
