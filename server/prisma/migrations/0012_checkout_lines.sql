-- Up Migration
ALTER TYPE checkout_ending ADD VALUE 'seller_unavailable';
ALTER TYPE checkout_ending ADD VALUE 'not_allowed';

CREATE TABLE checkout_lines (
  id uuid PRIMARY KEY,
  checkout_id uuid NOT NULL REFERENCES checkouts ON DELETE CASCADE ON UPDATE CASCADE,
  position integer NOT NULL,
  listing_id uuid NOT NULL,
  seller_id uuid NOT NULL,
  open_for uuid,
  listing_revision integer NOT NULL,
  type trade_mode NOT NULL,
  title text NOT NULL,
  photos uuid[] NOT NULL,
  details jsonb NOT NULL,
  rental_due_date date,
  agreed_cents integer,
  item_cents integer NOT NULL,
  credit_applied_cents integer NOT NULL,
  charged_cents integer NOT NULL,
  platform_fee_cents integer NOT NULL,
  paypal_fee_cents integer NOT NULL,
  payout_cents integer NOT NULL,
  ending checkout_ending
);
CREATE UNIQUE INDEX checkout_lines_checkout_id_position_key ON checkout_lines (checkout_id, position);
CREATE UNIQUE INDEX checkout_lines_one_unfinished_per_buyer ON checkout_lines (open_for, listing_id)
  WHERE open_for IS NOT NULL;

INSERT INTO checkout_lines
SELECT coalesce(o.id, c.id), c.id, 0, c.listing_id, l.seller_id,
  CASE WHEN c.status IN ('open', 'capturing') THEN c.buyer_id END,
  c.listing_revision, c.type, c.title, c.photos, c.details, c.rental_due_date, NULL, c.item_cents,
  c.credit_applied_cents, c.charged_cents, c.platform_fee_cents, c.paypal_fee_cents, c.payout_cents, c.ending
FROM checkouts c JOIN listings l ON l.id = c.listing_id LEFT JOIN orders o ON o.checkout_id = c.id;

ALTER TABLE checkouts
  DROP COLUMN listing_id,
  DROP COLUMN listing_revision,
  DROP COLUMN type,
  DROP COLUMN photos,
  DROP COLUMN details,
  DROP COLUMN rental_due_date,
  DROP COLUMN platform_fee_cents,
  DROP COLUMN paypal_fee_cents,
  DROP COLUMN payout_cents,
  ADD COLUMN from_bag boolean NOT NULL DEFAULT false,
  ADD COLUMN refusal text;

ALTER TABLE orders DROP CONSTRAINT orders_checkout_id_key;
CREATE INDEX orders_checkout_id_idx ON orders (checkout_id);

-- An earlier refund keeps its request id and gets no invoice id: it asked for the whole capture, and goes on doing so.
ALTER TABLE refunds RENAME COLUMN refusals TO attempt;
ALTER TABLE refunds
  DROP CONSTRAINT refunds_checkout_id_key,
  DROP CONSTRAINT refunds_capture_id_key,
  ADD COLUMN line_id uuid UNIQUE REFERENCES checkout_lines ON DELETE RESTRICT ON UPDATE CASCADE,
  ADD COLUMN invoice_id text;
UPDATE refunds SET line_id = order_id;
CREATE INDEX refunds_checkout_id_idx ON refunds (checkout_id);
CREATE INDEX refunds_capture_id_idx ON refunds (capture_id);
CREATE UNIQUE INDEX refunds_one_whole_per_capture ON refunds (capture_id) WHERE line_id IS NULL;

ALTER TABLE credit_entries ADD COLUMN line_id uuid UNIQUE;
DROP INDEX credit_entries_checkout_id_reason_key;
CREATE INDEX credit_entries_checkout_id_idx ON credit_entries (checkout_id);
CREATE UNIQUE INDEX credit_entries_one_whole_per_checkout ON credit_entries (checkout_id, reason)
  WHERE line_id IS NULL;
