-- Up Migration

CREATE TYPE checkout_status AS ENUM ('open', 'capturing', 'completed', 'declined', 'lost', 'changed', 'expired');
CREATE TYPE checkout_ending AS ENUM ('sold', 'removed', 'price_changed', 'details_changed', 'credit_spent', 'term_changed', 'card_declined', 'wrong_amount', 'timed_out', 'abandoned');
CREATE TYPE order_status AS ENUM ('paid', 'handed_off', 'completed', 'cancelled', 'disputed', 'payout_failed');
CREATE TYPE order_actor AS ENUM ('buyer', 'seller', 'admin', 'system');
CREATE TYPE refund_status AS ENUM ('pending', 'refunded', 'review', 'settled');
CREATE TYPE payout_status AS ENUM ('sending', 'pending', 'unclaimed', 'review', 'succeeded', 'failed', 'refused', 'cancelled');
CREATE TYPE dispute_reason AS ENUM ('not_received', 'not_as_described', 'buyer_wont_confirm', 'not_returned', 'chargeback', 'no_handoff');
CREATE TYPE resolution AS ENUM ('refund', 'release', 'resume', 'close_lost');

CREATE TABLE checkouts (
  id uuid PRIMARY KEY,
  buyer_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT ON UPDATE CASCADE,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE RESTRICT ON UPDATE CASCADE,
  listing_revision integer NOT NULL,
  type trade_mode NOT NULL,
  title text NOT NULL,
  photos uuid[] NOT NULL,
  details jsonb NOT NULL,
  rental_due_date date,
  item_cents integer NOT NULL,
  credit_applied_cents integer NOT NULL,
  charged_cents integer NOT NULL,
  platform_fee_cents integer NOT NULL,
  paypal_fee_cents integer NOT NULL,
  payout_cents integer NOT NULL,
  status checkout_status NOT NULL,
  ending checkout_ending,
  returns_to_app boolean NOT NULL,
  paypal_order_id text UNIQUE,
  approve_url text,
  capturing_at timestamptz(3),
  capture_id text UNIQUE,
  captured_cents integer,
  capture_fee_cents integer,
  next_check_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX checkouts_buyer_id_status_idx ON checkouts (buyer_id, status);
CREATE INDEX checkouts_listing_id_idx ON checkouts (listing_id);
CREATE INDEX checkouts_next_check_at_idx ON checkouts (next_check_at);
CREATE INDEX checkouts_status_expires_at_idx ON checkouts (status, expires_at);

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  checkout_id uuid NOT NULL UNIQUE REFERENCES checkouts ON DELETE RESTRICT ON UPDATE CASCADE,
  campus_id uuid NOT NULL REFERENCES campuses ON DELETE RESTRICT ON UPDATE CASCADE,
  listing_id uuid NOT NULL REFERENCES listings ON DELETE RESTRICT ON UPDATE CASCADE,
  buyer_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT ON UPDATE CASCADE,
  seller_id uuid NOT NULL REFERENCES users ON DELETE RESTRICT ON UPDATE CASCADE,
  type trade_mode NOT NULL,
  title text NOT NULL,
  photos uuid[] NOT NULL,
  details jsonb NOT NULL,
  item_cents integer NOT NULL,
  credit_applied_cents integer NOT NULL,
  charged_cents integer NOT NULL,
  platform_fee_cents integer NOT NULL,
  paypal_fee_cents integer NOT NULL,
  payout_cents integer NOT NULL,
  payment_ref text NOT NULL,
  payout_ref text,
  chat_id text NOT NULL UNIQUE,
  handoff_code text NOT NULL,
  wrong_codes integer NOT NULL DEFAULT 0,
  seller_dropped_at timestamptz(3),
  buyer_picked_at timestamptz(3),
  handed_off_at timestamptz(3),
  rental_due_date date,
  returned_at timestamptz(3),
  lost_at timestamptz(3),
  completed_at timestamptz(3),
  cancelled_at timestamptz(3),
  cancelled_by_id uuid,
  remind_at timestamptz(3),
  review_at timestamptz(3) NOT NULL,
  payout_due_at timestamptz(3),
  payout_failures integer NOT NULL DEFAULT 0,
  payout_stuck_at timestamptz(3),
  status order_status NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX orders_buyer_id_created_at_id_idx ON orders (buyer_id, created_at DESC, id DESC);
CREATE INDEX orders_seller_id_created_at_id_idx ON orders (seller_id, created_at DESC, id DESC);
CREATE INDEX orders_buyer_id_status_idx ON orders (buyer_id, status);
CREATE INDEX orders_seller_id_status_idx ON orders (seller_id, status);
CREATE INDEX orders_listing_id_idx ON orders (listing_id);
CREATE INDEX orders_status_review_at_idx ON orders (status, review_at);
CREATE INDEX orders_on_loan ON orders (review_at)
  WHERE status = 'completed' AND type = 'rent' AND returned_at IS NULL AND lost_at IS NULL;
CREATE INDEX orders_remind_at_idx ON orders (remind_at);
CREATE INDEX orders_payout_due_at_idx ON orders (payout_due_at);
CREATE INDEX orders_payout_stuck_at_idx ON orders (payout_stuck_at);

CREATE TABLE order_events (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders ON DELETE RESTRICT ON UPDATE CASCADE,
  kind text NOT NULL,
  actor order_actor NOT NULL,
  status order_status NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX order_events_order_id_idx ON order_events (order_id);

CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  checkout_id uuid NOT NULL UNIQUE REFERENCES checkouts ON DELETE RESTRICT ON UPDATE CASCADE,
  order_id uuid UNIQUE REFERENCES orders ON DELETE SET NULL ON UPDATE CASCADE,
  capture_id text NOT NULL UNIQUE,
  cents integer NOT NULL,
  status refund_status NOT NULL,
  refusals integer NOT NULL DEFAULT 0,
  paypal_refund_id text,
  detail text,
  next_check_at timestamptz(3),
  alerted_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  finished_at timestamptz(3)
);
CREATE INDEX refunds_next_check_at_idx ON refunds (next_check_at);
CREATE INDEX refunds_status_idx ON refunds (status);

CREATE TABLE payouts (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders ON DELETE RESTRICT ON UPDATE CASCADE,
  attempt integer NOT NULL,
  sender_batch_id text NOT NULL,
  receiver text NOT NULL,
  cents integer NOT NULL,
  status payout_status NOT NULL,
  unanswered_sends integer NOT NULL,
  batch_id text,
  fee_cents integer,
  detail text,
  created_at timestamptz(3) NOT NULL
);
CREATE UNIQUE INDEX payouts_order_id_attempt_key ON payouts (order_id, attempt);
CREATE INDEX payouts_batch_id_idx ON payouts (batch_id);
CREATE INDEX payouts_sender_batch_id_idx ON payouts (sender_batch_id);

CREATE TABLE disputes (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders ON DELETE RESTRICT ON UPDATE CASCADE,
  reason dispute_reason NOT NULL,
  opened_by_id uuid,
  text text NOT NULL,
  resolution resolution,
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3)
);
CREATE INDEX disputes_order_id_idx ON disputes (order_id);
CREATE INDEX disputes_closed_at_created_at_idx ON disputes (closed_at, created_at);

CREATE TABLE meetups (
  order_id uuid PRIMARY KEY REFERENCES orders ON DELETE RESTRICT ON UPDATE CASCADE,
  place text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  proposed_by_id uuid NOT NULL,
  agreed boolean NOT NULL,
  revision integer NOT NULL,
  remind_at timestamptz(3)
);
CREATE INDEX meetups_remind_at_idx ON meetups (remind_at);

CREATE TABLE webhook_events (
  id text PRIMARY KEY,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX webhook_events_created_at_idx ON webhook_events (created_at);

-- With these, a race or a mistake in the locking fails instead of moving money twice.
CREATE UNIQUE INDEX checkouts_one_unfinished_per_buyer ON checkouts (listing_id, buyer_id)
  WHERE status IN ('open', 'capturing');
CREATE UNIQUE INDEX orders_one_live_per_listing ON orders (listing_id)
  WHERE cancelled_at IS NULL AND returned_at IS NULL AND lost_at IS NULL;
CREATE UNIQUE INDEX payouts_one_paying_per_order ON payouts (order_id)
  WHERE status IN ('sending', 'pending', 'unclaimed', 'review', 'succeeded');
CREATE UNIQUE INDEX disputes_one_open_per_order ON disputes (order_id) WHERE closed_at IS NULL;
