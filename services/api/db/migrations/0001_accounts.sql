-- Up Migration

-- Every table that holds an account's data references accounts or crew_ids with ON DELETE CASCADE.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  subject_hash bytea NOT NULL UNIQUE,
  trial_used boolean NOT NULL DEFAULT false,
  suspended boolean NOT NULL DEFAULT false
);

CREATE TABLE crew_ids (
  crew_id text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX ON crew_ids (account_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  crew_id text NOT NULL REFERENCES crew_ids ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (crew_id);

CREATE TABLE subscription_periods (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('trial', 'reward', 'paid')),
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL CHECK (end_at > start_at)
);
CREATE INDEX ON subscription_periods (account_id, start_at);
