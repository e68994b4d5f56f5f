-- Up Migration
CREATE TYPE offer_status AS ENUM ('open', 'agreed', 'paid', 'declined', 'withdrawn', 'expired', 'sold', 'ended');

CREATE TABLE offers (
  id uuid PRIMARY KEY,
  listing_id uuid NOT NULL,
  buyer_id uuid NOT NULL,
  seller_id uuid NOT NULL,
  item jsonb NOT NULL,
  listing_revision integer NOT NULL,
  cents integer NOT NULL CHECK (cents >= 100),
  status offer_status NOT NULL,
  moves jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX offers_buyer_id_created_at_idx ON offers (buyer_id, created_at);
CREATE UNIQUE INDEX offers_one_live_per_buyer ON offers (listing_id, buyer_id) WHERE status IN ('open', 'agreed');
CREATE INDEX offers_live_by_seller ON offers (seller_id) WHERE status IN ('open', 'agreed');

CREATE TABLE offer_terms (
  listing_id uuid PRIMARY KEY,
  firm boolean NOT NULL,
  auto_accept_cents integer,
  listed_cents integer NOT NULL
);

CREATE TABLE bag_items (
  user_id uuid NOT NULL,
  listing_id uuid NOT NULL,
  seen jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, listing_id)
);
