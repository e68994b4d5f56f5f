-- Up Migration
CREATE TYPE category AS ENUM ('clothing', 'furniture', 'books');
CREATE TYPE trade_mode AS ENUM ('sale', 'rent');
CREATE TYPE condition AS ENUM ('new', 'like_new', 'good', 'fair');
CREATE TYPE listing_status AS ENUM ('active', 'reserved', 'sold', 'rented', 'removed');

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  thumbhash text NOT NULL,
  unused_since timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX photos_unused_since_idx ON photos (unused_since);

CREATE TABLE listings (
  id uuid PRIMARY KEY,
  seller_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  campus_id uuid NOT NULL REFERENCES campuses (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  category category NOT NULL,
  mode trade_mode NOT NULL,
  condition condition NOT NULL,
  status listing_status NOT NULL DEFAULT 'active',
  price_cents integer NOT NULL CHECK (price_cents BETWEEN 100 AND 200000),
  revision integer NOT NULL DEFAULT 1,
  search tsvector,
  title text NOT NULL,
  card_detail text,
  cover_thumbhash text NOT NULL,
  photos uuid[] CHECK (cardinality(photos) BETWEEN 1 AND 6),
  size_key text,
  isbn text,
  isbn13 text,
  author text,
  edition text,
  course_code text COLLATE "C",
  brand text,
  size text,
  dimensions text,
  description text NOT NULL,
  draft_id uuid,
  CONSTRAINT listings_rent_only_books CHECK (mode = 'sale' OR category = 'books')
);
-- MAIN keeps the terms in the row when a long description is moved out: a search reads them in every row it passes.
ALTER TABLE listings ALTER COLUMN search SET STORAGE MAIN;
CREATE UNIQUE INDEX listings_draft_id_seller_id_key ON listings (draft_id, seller_id);
CREATE INDEX listings_seller_id_created_at_id_idx ON listings (seller_id, created_at, id);

-- Only active rows are indexed, so a sale leaves the feed and the search in the transaction that makes it.
CREATE INDEX listings_by_date ON listings (campus_id, created_at, id) WHERE status = 'active';
CREATE INDEX listings_by_price ON listings (campus_id, price_cents, id) WHERE status = 'active';
CREATE INDEX listings_by_category_date ON listings (campus_id, category, created_at, id) WHERE status = 'active';
CREATE INDEX listings_by_category_price ON listings (campus_id, category, price_cents, id) WHERE status = 'active';
CREATE INDEX listings_by_size ON listings (campus_id, size_key, created_at, id)
  WHERE status = 'active' AND size_key IS NOT NULL;
CREATE INDEX listings_by_course ON listings (campus_id, course_code)
  WHERE status = 'active' AND course_code IS NOT NULL;
CREATE INDEX listings_by_isbn ON listings (campus_id, isbn13) WHERE status = 'active' AND isbn13 IS NOT NULL;
-- With fastupdate on, every search would also read a list of pending entries from end to end.
CREATE INDEX listings_by_word ON listings USING gin (search) WITH (fastupdate = off) WHERE status = 'active';

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  listing_id uuid NOT NULL REFERENCES listings (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, listing_id)
);
CREATE INDEX favourites_listing_id_idx ON favourites (listing_id);

CREATE TABLE search_words (
  campus_id uuid NOT NULL,
  word text COLLATE "C" NOT NULL,
  in_titles integer NOT NULL,
  in_listings integer NOT NULL,
  spellings integer[],
  PRIMARY KEY (campus_id, word)
) WITH (fillfactor = 85);
CREATE INDEX search_words_spellings_idx ON search_words USING gin (spellings) WITH (fastupdate = off);

CREATE TABLE saved_searches (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users (id) ON UPDATE CASCADE ON DELETE RESTRICT,
  campus_id uuid NOT NULL,
  q text NOT NULL,
  category category,
  mode trade_mode,
  condition text,
  size text,
  min_cents integer,
  max_cents integer,
  size_key text,
  label text NOT NULL,
  is_course boolean NOT NULL,
  tsquery text,
  anchors text[],
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX saved_searches_user_id_idx ON saved_searches (user_id);
CREATE INDEX saved_searches_campus_id_is_course_idx ON saved_searches (campus_id, is_course);
CREATE INDEX saved_searches_anchors_idx ON saved_searches USING gin (anchors);
