-- Up Migration

-- One row per place or hotel that has counted for an account. It outlives the post, so a repost adds nothing.
CREATE TABLE reward_credits (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  place_key text NOT NULL,
  PRIMARY KEY (account_id, place_key)
);

-- One row per free month.
CREATE TABLE reward_grants (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  granted_at timestamptz NOT NULL
);
CREATE INDEX ON reward_grants (account_id, granted_at);

CREATE INDEX ON picks (crew_id, created_at) WHERE is_reward_pending AND state = 'visible';

-- The visible posts that the rewards job has not evaluated yet.
CREATE VIEW pending_reward_posts AS
  SELECT account_id, id AS post_id, city || '/' || normalized_name AS place_key, created_at
  FROM picks JOIN crew_ids USING (crew_id) WHERE is_reward_pending AND state = 'visible'
  UNION ALL
  SELECT account_id, id, hotel_id::text, created_at
  FROM hotel_details WHERE is_reward_pending AND state = 'visible';
