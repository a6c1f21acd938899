-- Up Migration

-- A deleted pick keeps its row without its content, so that its ID cannot be posted again.
CREATE TABLE picks (
  id uuid PRIMARY KEY,
  crew_id text NOT NULL REFERENCES crew_ids ON DELETE CASCADE,
  city text NOT NULL,
  category text NOT NULL CHECK (category IN ('eat', 'see', 'do')),
  name text NOT NULL,
  normalized_name text NOT NULL,
  note text NOT NULL,
  area text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  created_at timestamptz(3) NOT NULL,
  state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'hidden', 'deleted')),
  is_reward_pending boolean NOT NULL DEFAULT true
);
CREATE INDEX ON picks (city, created_at, id) WHERE state = 'visible';
CREATE INDEX ON picks (city, category, created_at, id) WHERE state = 'visible';
CREATE INDEX ON picks (crew_id);

CREATE TABLE hotels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  city text NOT NULL,
  normalized_name text NOT NULL,
  name text NOT NULL,
  UNIQUE (city, normalized_name)
);

-- Details and van instructions are unique per account rather than per crew ID,
-- so that posting again after a reinstall keeps the row's state and reports.
CREATE TABLE hotel_details (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hotel_id uuid NOT NULL REFERENCES hotels ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  crew_id text NOT NULL,
  desk_hours text NOT NULL,
  gym_hours text NOT NULL,
  breakfast_hours text NOT NULL,
  phone text NOT NULL,
  address text NOT NULL,
  wifi_name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'hidden')),
  is_reward_pending boolean NOT NULL DEFAULT true,
  UNIQUE (account_id, hotel_id)
);
CREATE INDEX ON hotel_details (hotel_id, updated_at, id);

CREATE TABLE van_instructions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hotel_id uuid NOT NULL REFERENCES hotels ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  crew_id text NOT NULL,
  airline text NOT NULL,
  role text NOT NULL CHECK (role IN ('pilot', 'fa')),
  text text NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'hidden')),
  UNIQUE (account_id, hotel_id, airline, role)
);
CREATE INDEX ON van_instructions (hotel_id, airline, role, updated_at DESC, id DESC);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  room_id text NOT NULL,
  crew_id text NOT NULL REFERENCES crew_ids ON DELETE CASCADE,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'hidden'))
);
CREATE INDEX ON messages (room_id, created_at, id) WHERE state = 'visible';
CREATE INDEX ON messages (created_at);
CREATE INDEX ON messages (crew_id);
