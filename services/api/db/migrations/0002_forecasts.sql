-- Up Migration

CREATE TABLE forecasts (
  airport text PRIMARY KEY,
  fetched_at timestamptz NOT NULL,
  forecast json NOT NULL
);
