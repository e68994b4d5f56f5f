-- Up Migration
CREATE TABLE course_books (
  id uuid PRIMARY KEY,
  campus_id uuid NOT NULL,
  course_key text NOT NULL,
  course_code text NOT NULL,
  title text NOT NULL,
  author text,
  edition text,
  isbn13 text
);
CREATE INDEX course_books_campus_id_course_key_idx ON course_books (campus_id, course_key);
CREATE INDEX course_books_campus_id_isbn13_idx ON course_books (campus_id, isbn13);

CREATE TABLE timetables (
  user_id uuid PRIMARY KEY,
  courses text[]
);

ALTER TABLE saved_searches ADD COLUMN area text, ADD COLUMN for_timetable boolean NOT NULL DEFAULT false;

ALTER TABLE favourites ADD COLUMN seen_cents integer, ADD COLUMN told_cents integer, ADD COLUMN seen_mode trade_mode;
UPDATE favourites f SET seen_cents = l.price_cents, told_cents = l.price_cents, seen_mode = l.mode
  FROM listings l WHERE l.id = f.listing_id;
ALTER TABLE favourites
  ALTER COLUMN seen_cents SET NOT NULL, ALTER COLUMN told_cents SET NOT NULL, ALTER COLUMN seen_mode SET NOT NULL;

-- A price drop that still waits in the queue is announced by the job that follows every save.
DO $$ BEGIN
  IF to_regclass('pgboss.job') IS NOT NULL THEN
    UPDATE favourites f SET seen_cents = dropped.cents, told_cents = dropped.cents FROM (
      SELECT (data #>> '{data,listingId}')::uuid AS listing_id, max((data #>> '{data,fromCents}')::int) AS cents
      FROM pgboss.job WHERE data ->> 'name' = 'price-dropped' GROUP BY 1
    ) dropped WHERE dropped.listing_id = f.listing_id;
    UPDATE pgboss.job SET data = jsonb_set(data, '{name}', '"listing-saved"') WHERE data ->> 'name' = 'price-dropped';
  END IF;
END $$;

CREATE TABLE word_counts (
  campus_id uuid PRIMARY KEY,
  listings integer NOT NULL,
  changes integer NOT NULL,
  due_at timestamptz(3) NOT NULL
);

-- The server indexes all of these again before it takes its first request.
TRUNCATE search_words;
ALTER TABLE search_words
  ADD COLUMN as_thing integer NOT NULL DEFAULT 0,
  ALTER COLUMN in_titles SET DEFAULT 1,
  ALTER COLUMN in_listings SET DEFAULT 1;
UPDATE saved_searches SET anchors = '{}';
UPDATE listings SET search = NULL;
CREATE INDEX listings_unindexed ON listings (id) WHERE search IS NULL;
INSERT INTO word_counts SELECT DISTINCT campus_id, 0, 0, 'epoch'::timestamptz FROM listings;
