-- Up Migration

CREATE TABLE reports (
  target_type text NOT NULL CHECK (target_type IN ('pick', 'message', 'van', 'hotel')),
  target_id uuid NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  reason text NOT NULL,
  -- The post as the reporter saw it, since its author can edit it.
  reported_text text NOT NULL,
  created_at timestamptz NOT NULL,
  is_reviewed boolean NOT NULL DEFAULT false,
  -- These columns exist only so that a report is deleted with its post's row.
  pick_id uuid GENERATED ALWAYS AS (CASE target_type WHEN 'pick' THEN target_id END) STORED
    REFERENCES picks ON DELETE CASCADE,
  message_id uuid GENERATED ALWAYS AS (CASE target_type WHEN 'message' THEN target_id END) STORED
    REFERENCES messages ON DELETE CASCADE,
  van_instruction_id uuid GENERATED ALWAYS AS (CASE target_type WHEN 'van' THEN target_id END) STORED
    REFERENCES van_instructions ON DELETE CASCADE,
  hotel_details_id uuid GENERATED ALWAYS AS (CASE target_type WHEN 'hotel' THEN target_id END) STORED
    REFERENCES hotel_details ON DELETE CASCADE,
  PRIMARY KEY (account_id, target_type, target_id)
);
CREATE INDEX ON reports (target_id) WHERE NOT is_reviewed;
CREATE INDEX ON reports (pick_id);
CREATE INDEX ON reports (message_id);
CREATE INDEX ON reports (van_instruction_id);
CREATE INDEX ON reports (hotel_details_id);

-- Everything that can be reported, with its text.
CREATE VIEW posts AS
  SELECT 'pick' AS target_type, id AS target_id, crew_id, state, concat_ws(' | ', name, area, note) AS text
  FROM picks
  UNION ALL
  SELECT 'message', id, crew_id, state, text
  FROM messages
  UNION ALL
  SELECT 'van', van_instructions.id, crew_id, state, concat_ws(' | ', name, text)
  FROM van_instructions JOIN hotels ON hotels.id = hotel_id
  UNION ALL
  SELECT 'hotel', hotel_details.id, crew_id, state,
    concat_ws(' | ', name, desk_hours, gym_hours, breakfast_hours, phone, address, wifi_name)
  FROM hotel_details JOIN hotels ON hotels.id = hotel_id;

CREATE VIEW moderation_queue AS
  SELECT open_reports.*, post.*
  FROM (
    SELECT target_type, target_id, count(*)::integer AS report_count, min(created_at) AS first_reported_at,
      array_agg(DISTINCT reason) AS reasons, array_agg(DISTINCT reported_text) AS reported_texts
    FROM reports WHERE NOT is_reviewed GROUP BY target_type, target_id
  ) AS open_reports, LATERAL (
    -- LIMIT makes PostgreSQL look up each post by its key instead of scanning the union.
    SELECT text AS current_text, state, crew_id FROM posts
    WHERE posts.target_type = open_reports.target_type AND posts.target_id = open_reports.target_id LIMIT 1
  ) AS post;

-- Sets a post's state to 'hidden' or 'visible', and marks its reports as reviewed.
CREATE PROCEDURE review_post(post_type text, post_id uuid, new_state text) LANGUAGE plpgsql AS $$
BEGIN
  IF new_state NOT IN ('hidden', 'visible') THEN
    RAISE 'new_state must be hidden or visible, received %', new_state;
  END IF;
  IF NOT EXISTS (SELECT FROM posts WHERE target_type = post_type AND target_id = post_id) THEN
    RAISE 'No % has ID %', post_type, post_id;
  END IF;

  CASE post_type
    WHEN 'pick' THEN UPDATE picks SET state = new_state WHERE id = post_id AND state <> 'deleted';
    WHEN 'message' THEN UPDATE messages SET state = new_state WHERE id = post_id;
    WHEN 'van' THEN UPDATE van_instructions SET state = new_state WHERE id = post_id;
    WHEN 'hotel' THEN UPDATE hotel_details SET state = new_state WHERE id = post_id;
  END CASE;
  UPDATE reports SET is_reviewed = true WHERE target_type = post_type AND target_id = post_id AND NOT is_reviewed;
END
$$;
