-- Up Migration
CREATE TYPE points_reason AS ENUM ('buy', 'sell', 'redeem', 'reversal');
CREATE TYPE credit_reason AS ENUM ('redeem', 'spend', 'refund');

CREATE TABLE points_entries (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  position integer NOT NULL,
  order_id uuid REFERENCES orders (id) ON UPDATE CASCADE ON DELETE SET NULL,
  delta integer NOT NULL,
  balance_after integer NOT NULL,
  reason points_reason NOT NULL,
  request_key text,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT points_entries_sign CHECK (delta <> 0 AND (delta > 0) = (reason IN ('buy', 'sell')))
);
CREATE UNIQUE INDEX points_entries_user_id_position_key ON points_entries (user_id, position);
CREATE UNIQUE INDEX points_entries_order_id_user_id_reason_key ON points_entries (order_id, user_id, reason);
CREATE UNIQUE INDEX points_entries_request_key_user_id_key ON points_entries (request_key, user_id);
CREATE INDEX points_entries_user_id_created_at_idx ON points_entries (user_id, created_at);

CREATE TABLE credit_entries (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  position integer NOT NULL,
  order_id uuid REFERENCES orders (id) ON UPDATE CASCADE ON DELETE SET NULL,
  checkout_id uuid,
  delta_cents integer NOT NULL,
  balance_after_cents integer NOT NULL CHECK (balance_after_cents >= 0),
  reason credit_reason NOT NULL,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT credit_entries_sign CHECK (delta_cents <> 0 AND (delta_cents < 0) = (reason = 'spend'))
);
CREATE UNIQUE INDEX credit_entries_user_id_position_key ON credit_entries (user_id, position);
CREATE UNIQUE INDEX credit_entries_checkout_id_reason_key ON credit_entries (checkout_id, reason);

CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: correct it with a new entry', TG_TABLE_NAME;
END
$$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON points_entries
  FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON credit_entries
  FOR EACH ROW EXECUTE FUNCTION refuse_ledger_change();
