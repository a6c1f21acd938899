-- Up Migration

CREATE TABLE job_runs (
  name text PRIMARY KEY,
  period_start timestamptz NOT NULL
);
