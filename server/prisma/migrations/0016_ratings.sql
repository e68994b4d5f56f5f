-- Up Migration
ALTER TABLE users ADD COLUMN pickup_asked boolean NOT NULL DEFAULT false;

CREATE TYPE thumb AS ENUM ('up', 'down');

CREATE TABLE ratings (
  chat_id text NOT NULL,
  rater_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  rated_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  thumb thumb NOT NULL,
  tags text[],
  public_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (chat_id, rater_id)
);
CREATE INDEX ratings_rated_id_idx ON ratings (rated_id);
