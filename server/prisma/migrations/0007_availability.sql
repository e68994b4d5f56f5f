-- Up Migration
ALTER TABLE campuses ADD COLUMN areas text[] DEFAULT ARRAY[]::text[];

ALTER TABLE users
  ADD COLUMN pickup_area text,
  ADD COLUMN pickup_times jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN last_day date,
  ADD COLUMN away_until date,
  ADD COLUMN last_seen_at timestamptz(3);

CREATE TYPE pause_reason AS ENUM ('seller', 'away', 'last_day', 'silent', 'quiet');
ALTER TABLE listings
  ADD COLUMN paused_for pause_reason[] DEFAULT ARRAY[]::pause_reason[],
  ADD COLUMN previous_price_cents integer;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  blocked_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id);
