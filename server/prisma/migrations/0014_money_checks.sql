-- Up Migration

CREATE TYPE payout_wait AS ENUM ('checking', 'platform', 'suspended', 'limit');
CREATE TYPE limit_kind AS ENUM ('card_payments', 'cancels', 'payouts', 'listings');
CREATE TYPE discrepancy_kind AS ENUM ('taken_back', 'paid_unrecorded', 'payout', 'capture', 'refund');

ALTER TABLE orders
  ADD COLUMN payout_wait payout_wait,
  ADD COLUMN payout_overrides text[] DEFAULT ARRAY[]::text[];
CREATE INDEX orders_waiting_payouts ON orders (payout_wait) WHERE payout_wait IS NOT NULL;

ALTER TABLE payouts ADD COLUMN seller_id uuid;
UPDATE payouts p SET seller_id = o.seller_id FROM orders o WHERE o.id = p.order_id;
ALTER TABLE payouts ALTER COLUMN seller_id SET NOT NULL;
CREATE INDEX payouts_seller_id_created_at_idx ON payouts (seller_id, created_at);
CREATE INDEX payouts_receiver_created_at_idx ON payouts (receiver, created_at);

-- Payouts that an empty balance had stopped, or worn out, now resume with the funds.
UPDATE orders o SET payout_wait = 'platform', payout_due_at = p.created_at, payout_stuck_at = NULL, payout_failures = 0
FROM (SELECT DISTINCT ON (order_id) * FROM payouts ORDER BY order_id, attempt DESC) p
WHERE p.order_id = o.id AND o.status = 'payout_failed' AND p.status = 'refused' AND p.detail = 'INSUFFICIENT_FUNDS';

CREATE INDEX checkouts_card_payments ON checkouts (buyer_id, capturing_at) WHERE capturing_at IS NOT NULL;

CREATE TABLE limit_lifts (
  user_id uuid NOT NULL,
  kind limit_kind NOT NULL,
  PRIMARY KEY (user_id, kind)
);

CREATE TABLE chargebacks (
  id uuid PRIMARY KEY,
  case_id text NOT NULL UNIQUE,
  capture_ids text[],
  buyer_id uuid,
  reason text NOT NULL,
  status text NOT NULL,
  outcome text,
  cents integer NOT NULL,
  refunded_cents integer,
  reply_due_at timestamptz(3),
  remind_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3)
);
CREATE INDEX chargebacks_buyer_id_idx ON chargebacks (buyer_id);
CREATE INDEX chargebacks_capture_ids_idx ON chargebacks USING gin (capture_ids);

CREATE TABLE discrepancies (
  id uuid PRIMARY KEY,
  kind discrepancy_kind NOT NULL,
  reference text NOT NULL,
  capture_id text,
  order_id uuid,
  cents integer NOT NULL,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3)
);
CREATE UNIQUE INDEX discrepancies_kind_reference_key ON discrepancies (kind, reference);
CREATE INDEX discrepancies_capture_id_idx ON discrepancies (capture_id);
CREATE INDEX discrepancies_order_id_idx ON discrepancies (order_id);

CREATE TABLE reconciliation (
  id integer PRIMARY KEY,
  home text,
  gap_ends_at timestamptz(3),
  compared_through timestamptz(3),
  tried_at timestamptz(3),
  problem text
);
INSERT INTO reconciliation (id) VALUES (1);
