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
