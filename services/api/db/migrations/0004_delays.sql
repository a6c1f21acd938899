-- Up Migration

-- Formats an instant as JavaScript's toISOString does, for JSON that is built in SQL.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text LANGUAGE sql STABLE AS $$
  SELECT to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- At most one row. updated_at is null if the poll failed.
CREATE TABLE last_delay_poll (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  polled_at timestamptz NOT NULL,
  updated_at timestamptz,
  delay_programs json NOT NULL
);

-- Has no account reference, since airports and times reveal a schedule.
CREATE TABLE delay_watches (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  push_token text NOT NULL,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  airports text[] NOT NULL,
  window_start timestamptz NOT NULL,
  window_end timestamptz NOT NULL CHECK (window_end > window_start)
);
CREATE INDEX ON delay_watches (push_token);
CREATE INDEX ON delay_watches (window_start);
CREATE INDEX ON delay_watches (window_end);

-- The last window in which a token was alerted to an airport and program type. A row outlives its watch.
CREATE TABLE delay_deliveries (
  push_token text NOT NULL,
  airport text NOT NULL,
  type text NOT NULL,
  window_start timestamptz NOT NULL,
  window_end timestamptz NOT NULL,
  PRIMARY KEY (push_token, airport, type)
);
CREATE INDEX ON delay_deliveries (window_end);
