-- Up Migration
CREATE TABLE site_texts (
  id serial PRIMARY KEY,
  page text NOT NULL,
  markdown text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

ALTER TABLE users ADD COLUMN terms_accepted_at timestamptz(3);

ALTER TABLE reports ALTER COLUMN reporter_id DROP NOT NULL;
