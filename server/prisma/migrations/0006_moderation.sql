-- Up Migration
CREATE TYPE report_status AS ENUM ('open', 'closed');

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  reported_id uuid NOT NULL,
  order_id uuid REFERENCES orders (id) ON UPDATE CASCADE ON DELETE SET NULL,
  listing_id uuid REFERENCES listings (id) ON UPDATE CASCADE ON DELETE SET NULL,
  title text NOT NULL,
  description text,
  reason text NOT NULL,
  text text NOT NULL,
  status report_status NOT NULL DEFAULT 'open',
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT reports_has_subject CHECK (order_id IS NOT NULL OR listing_id IS NOT NULL)
);
CREATE INDEX reports_status_created_at_id_idx ON reports (status, created_at DESC, id DESC);
CREATE INDEX reports_reported_id_idx ON reports (reported_id);
CREATE INDEX reports_order_id_idx ON reports (order_id);

CREATE TABLE admin_sessions (
  token_hash text PRIMARY KEY,
  email text NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE admin_actions (
  id uuid PRIMARY KEY,
  admin_email text NOT NULL,
  summary text NOT NULL,
  note text NOT NULL,
  path text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX admin_actions_created_at_id_idx ON admin_actions (created_at DESC, id DESC);

CREATE TABLE dismissed_flags (
  key text PRIMARY KEY,
  latest_order_id uuid
);

CREATE TABLE term_warnings (
  campus_id uuid NOT NULL,
  end_date date NOT NULL,
  PRIMARY KEY (campus_id, end_date)
);
