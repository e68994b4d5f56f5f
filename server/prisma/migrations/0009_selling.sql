-- Up Migration
ALTER TABLE photos
  ADD COLUMN hidden boolean NOT NULL DEFAULT false,
  ADD COLUMN held_by uuid[] DEFAULT ARRAY[]::uuid[];
CREATE INDEX photos_owner_id_idx ON photos (owner_id);

-- A photo of a draft, which no listing has had yet, was unused from the moment it was made.
UPDATE photos p SET hidden = true
WHERE (SELECT deleted FROM users WHERE id = p.owner_id)
  OR (p.unused_since IS DISTINCT FROM p.created_at AND NOT EXISTS (
    SELECT FROM listings l WHERE l.seller_id = p.owner_id AND l.status <> 'removed' AND p.id = ANY (l.photos)));

ALTER TABLE listings
  ADD COLUMN floor integer,
  ADD COLUMN lift boolean NOT NULL DEFAULT false,
  ADD COLUMN helps_carry boolean NOT NULL DEFAULT false,
  ADD COLUMN first_price_cents integer,
  ADD COLUMN draft_digest text,
  ADD COLUMN asked_at timestamptz(3);
CREATE INDEX listings_by_quiet ON listings (updated_at) WHERE status = 'active' AND paused_for = '{}';
CREATE INDEX listings_sold_by_isbn ON listings (campus_id, isbn13)
  WHERE status IN ('reserved', 'sold', 'rented') AND isbn13 IS NOT NULL;
CREATE INDEX listings_sold_by_word ON listings USING gin (search) WITH (gin_pending_list_limit = 256)
  WHERE status IN ('sold', 'rented');

CREATE INDEX users_away ON users (away_until) WHERE away_until IS NOT NULL;
CREATE INDEX users_leaving ON users (last_day) WHERE last_day IS NOT NULL;

CREATE TABLE course_list_uploads (
  campus_id uuid PRIMARY KEY,
  id uuid NOT NULL,
  books jsonb NOT NULL
);
